import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { FeedService } from './feed.service.js';
import { JobRankingService } from './job-ranking.service.js';
import { SearchController } from './search.controller.js';
import { SearchService } from './search.service.js';
import { SpellingService } from './spelling.service.js';

@Module({
  imports: [CatalogModule, JobsModule],
  controllers: [SearchController],
  providers: [FeedService, JobRankingService, SearchService, SpellingService],
})
export class SearchModule {}
