import { Injectable } from '@nestjs/common';
import { and, eq, inArray, notInArray, or, sql } from 'drizzle-orm';
import type { Page } from '../common/pagination.js';
import { Database } from '../database/database.js';
import { applications, jobs, type ProfileRow } from '../database/tables/index.js';
import type { MatchedJobPage } from '../jobs/jobs.schemas.js';
import { MatchedJobsService } from '../jobs/matched-jobs.service.js';
import { bindSeeker } from '../matching/match-score.js';
import { getProfileRow } from '../profiles/profile-rows.js';
import { JobRankingService } from './job-ranking.service.js';
import type { FeedQuery } from './search.schemas.js';

@Injectable()
export class FeedService {
  constructor(
    private readonly database: Database,
    private readonly jobRankingService: JobRankingService,
    private readonly matchedJobsService: MatchedJobsService,
  ) {}

  async getFeed(seekerId: string, query: FeedQuery): Promise<MatchedJobPage> {
    const profile = await getProfileRow(this.database, seekerId);
    const { items: jobIds, nextCursor } = await this.findJobIds(profile, query);
    return { items: await this.matchedJobsService.loadMatchedJobs(profile, jobIds), nextCursor };
  }

  async findJobIds(profile: ProfileRow, query: FeedQuery): Promise<Page<string>> {
    const seeker = bindSeeker(profile);
    const appliedJobIds = this.database
      .select({ id: applications.jobId })
      .from(applications)
      .where(eq(applications.seekerId, profile.userId));
    const condition = and(
      await this.jobRankingService.buildCondition(query),
      or(sql`${jobs.skillIds} && ${seeker.skillIds}`, inArray(jobs.domain, profile.domains)),
      query.excludeApplied ? notInArray(jobs.id, appliedJobIds) : undefined,
    );

    return this.jobRankingService.findBestMatches(seeker, condition, query);
  }
}
