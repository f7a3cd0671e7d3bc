import { Injectable } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { createPage, isAfterCursor, type PageQuery } from '../common/pagination.js';
import { Database } from '../database/database.js';
import { savedJobs, type UserRow } from '../database/tables/index.js';
import { getProfileRow } from '../profiles/profile-rows.js';
import { JobDetailsService } from './job-details.service.js';
import type { SavedJobPage } from './jobs.schemas.js';
import { MatchedJobsService } from './matched-jobs.service.js';

@Injectable()
export class SavedJobsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly jobDetailsService: JobDetailsService,
    private readonly matchedJobsService: MatchedJobsService,
  ) {}

  async listSavedJobs(seekerId: string, { cursor, limit }: PageQuery): Promise<SavedJobPage> {
    const profile = await getProfileRow(this.database, seekerId);
    const isOwned = eq(savedJobs.seekerId, seekerId);
    const sortKey = { time: savedJobs.savedAt, id: savedJobs.jobId };
    const rows = await this.database
      .select(sortKey)
      .from(savedJobs)
      .where(and(isOwned, isAfterCursor(sortKey, cursor)))
      .orderBy(desc(sortKey.time), desc(sortKey.id))
      .limit(limit + 1);

    const { items, nextCursor } = createPage(rows, limit, (row) => row);
    const jobIds = items.map(({ id }) => id);
    return {
      items: await this.matchedJobsService.loadMatchedJobs(profile, jobIds),
      nextCursor,
      totalCount: await this.database.$count(savedJobs, isOwned),
    };
  }

  async saveJob(seeker: UserRow, jobId: string): Promise<void> {
    const { job } = await this.jobDetailsService.getVisibleJob(seeker, jobId);
    await this.database
      .insert(savedJobs)
      .values({ seekerId: seeker.id, jobId: job.id, savedAt: this.clock.now() })
      .onConflictDoNothing();
  }

  async unsaveJob(seekerId: string, jobId: string): Promise<void> {
    await this.database.delete(savedJobs).where(and(eq(savedJobs.seekerId, seekerId), eq(savedJobs.jobId, jobId)));
  }
}
