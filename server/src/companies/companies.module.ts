import { Module } from '@nestjs/common';
import { FilesModule } from '../files/files.module.js';
import { MatchingModule } from '../matching/matching.module.js';
import { CompaniesController } from './companies.controller.js';
import { CompaniesService } from './companies.service.js';
import { ResponseStatsService } from './response-stats.service.js';

@Module({
  imports: [FilesModule, MatchingModule],
  controllers: [CompaniesController],
  providers: [CompaniesService, ResponseStatsService],
  exports: [ResponseStatsService],
})
export class CompaniesModule {}
