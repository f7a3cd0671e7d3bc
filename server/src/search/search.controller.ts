import { Controller, Get, Query } from '@nestjs/common';
import { CurrentUserId, Roles } from '../common/access.decorators.js';
import { JsonResponse } from '../common/route.decorators.js';
import { type MatchedJobPage, matchedJobPageSchema } from '../jobs/jobs.schemas.js';
import { FeedService } from './feed.service.js';
import {
  type FeedQuery,
  feedQuerySchema,
  type SearchPage,
  searchPageSchema,
  type SearchQuery,
  searchQuerySchema,
} from './search.schemas.js';
import { SearchService } from './search.service.js';

@Controller()
@Roles('seeker')
export class SearchController {
  constructor(
    private readonly feedService: FeedService,
    private readonly searchService: SearchService,
  ) {}

  @Get('feed')
  @JsonResponse(matchedJobPageSchema)
  getFeed(
    @CurrentUserId() seekerId: string,
    @Query({ schema: feedQuerySchema }) query: FeedQuery,
  ): Promise<MatchedJobPage> {
    return this.feedService.getFeed(seekerId, query);
  }

  @Get('jobs')
  @JsonResponse(searchPageSchema)
  searchJobs(
    @CurrentUserId() seekerId: string,
    @Query({ schema: searchQuerySchema }) query: SearchQuery,
  ): Promise<SearchPage> {
    return this.searchService.searchJobs(seekerId, query);
  }
}
