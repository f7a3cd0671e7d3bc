import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns';
import { and, eq, gte, sql } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import type { Page } from '../common/pagination.js';
import { Database } from '../database/database.js';
import { bindValue } from '../database/query-helpers.js';
import { jobs, type ProfileRow } from '../database/tables/index.js';
import { MatchedJobsService } from '../jobs/matched-jobs.service.js';
import { bindSeeker } from '../matching/match-score.js';
import { getProfileRow } from '../profiles/profile-rows.js';
import { JobRankingService } from './job-ranking.service.js';
import type { SearchPage, SearchQuery } from './search.schemas.js';
import { SpellingService } from './spelling.service.js';

export const MAX_TOTAL_COUNT = 500;

type JobIdPage = Page<string> & Pick<SearchPage, 'totalCount' | 'isTotalCountCapped'>;

@Injectable()
export class SearchService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly jobRankingService: JobRankingService,
    private readonly matchedJobsService: MatchedJobsService,
    private readonly spellingService: SpellingService,
  ) {}

  async searchJobs(seekerId: string, query: SearchQuery): Promise<SearchPage> {
    const profile = await getProfileRow(this.database, seekerId);
    const page = await this.findJobIds(profile, query);

    const correctedKeyword =
      page.totalCount === 0 && query.keyword ? await this.spellingService.correctKeyword(query.keyword) : null;
    if (correctedKeyword) {
      const correctedPage = await this.findJobIds(profile, { ...query, keyword: correctedKeyword });
      if (correctedPage.totalCount > 0) {
        return this.loadPage(profile, correctedPage, correctedKeyword);
      }
    }
    return this.loadPage(profile, page, null);
  }

  async findJobIds(profile: ProfileRow, query: SearchQuery): Promise<JobIdPage> {
    const condition = and(
      await this.jobRankingService.buildCondition(query),
      query.companyId ? eq(jobs.companyId, query.companyId) : undefined,
      query.postedWithinDays ? gte(jobs.postedAt, subHours(this.clock.now(), query.postedWithinDays * 24)) : undefined,
    );
    const matchIds = await this.jobRankingService.findUnorderedIds(condition, MAX_TOTAL_COUNT + 1);
    const isTotalCountCapped = matchIds.length > MAX_TOTAL_COUNT;

    // With few matches, walking the newest-first index could read every job before it fills a page.
    const pageCondition = isTotalCountCapped ? condition : sql`${jobs.id} = any(${bindValue(matchIds, 'uuid[]')})`;
    const page =
      query.sortBy === 'newest'
        ? await this.jobRankingService.findNewest(pageCondition, query)
        : await this.jobRankingService.findBestMatches(bindSeeker(profile), pageCondition, query);
    return { ...page, totalCount: Math.min(matchIds.length, MAX_TOTAL_COUNT), isTotalCountCapped };
  }

  private async loadPage(profile: ProfileRow, page: JobIdPage, correctedKeyword: string | null): Promise<SearchPage> {
    return { ...page, items: await this.matchedJobsService.loadMatchedJobs(profile, page.items), correctedKeyword };
  }
}
