import { Injectable, NotFoundException } from '@nestjs/common';
import { subHours } from 'date-fns';
import { and, count, desc, eq, inArray, type SQL } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { createPage, isAfterCursor } from '../common/pagination.js';
import { Database } from '../database/database.js';
import { countWhere, getSingleRow } from '../database/query-helpers.js';
import { type ApplicationRow, applications } from '../database/tables/index.js';
import { MatchedJobsService } from '../jobs/matched-jobs.service.js';
import { getProfileRow } from '../profiles/profile-rows.js';
import { APPLICATION_NOT_FOUND_MESSAGE, ApplicationStatusService } from './application-status.service.js';
import type { Application, ApplicationPage, ApplicationsQuery } from './applications.schemas.js';
import { STATUSES_BY_STAGE } from './status-transitions.js';

const STALE_AFTER_HOURS = 14 * 24;

/** A seeker's own applications. */
@Injectable()
export class ApplicationsService {
  constructor(
    private readonly applicationStatusService: ApplicationStatusService,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly matchedJobsService: MatchedJobsService,
  ) {}

  async listApplications(seekerId: string, { stage, cursor, limit }: ApplicationsQuery): Promise<ApplicationPage> {
    const sortKey = { time: applications.createdAt, id: applications.id };
    const rows = await this.database
      .select()
      .from(applications)
      .where(and(eq(applications.seekerId, seekerId), stage && isInStage(stage), isAfterCursor(sortKey, cursor)))
      .orderBy(desc(sortKey.time), desc(sortKey.id))
      .limit(limit + 1);

    const { items, nextCursor } = createPage(rows, limit, ({ createdAt, id }) => ({ time: createdAt, id }));
    return {
      items: await this.loadApplications(seekerId, items),
      nextCursor,
      stageCounts: await this.countByStage(seekerId),
    };
  }

  async getApplication(seekerId: string, applicationId: string): Promise<Application> {
    const rows = await this.database.select().from(applications).where(isOwnedApplication(seekerId, applicationId));
    if (rows.length === 0) {
      throw new NotFoundException(APPLICATION_NOT_FOUND_MESSAGE);
    }
    return getSingleRow(await this.loadApplications(seekerId, rows));
  }

  async saveNote(seekerId: string, applicationId: string, note: string | null): Promise<Application> {
    await this.database.update(applications).set({ note }).where(isOwnedApplication(seekerId, applicationId));
    return this.getApplication(seekerId, applicationId);
  }

  private async loadApplications(seekerId: string, rows: ApplicationRow[]): Promise<Application[]> {
    const profile = await getProfileRow(this.database, seekerId);
    const jobIds = rows.map(({ jobId }) => jobId);
    const matchedJobs = await this.matchedJobsService.loadMatchedJobs(profile, jobIds);
    const states = await this.applicationStatusService.addState(rows, 'seeker');

    const staleBefore = subHours(this.clock.now(), STALE_AFTER_HOURS);
    return states.map((state) => ({
      ...state,
      seekerId,
      job: getSingleRow(matchedJobs.filter(({ id }) => id === state.jobId)),
      isStale: STATUSES_BY_STAGE.active.includes(state.status) && state.statusChangedAt <= staleBefore,
    }));
  }

  private async countByStage(seekerId: string): Promise<ApplicationPage['stageCounts']> {
    return getSingleRow(
      await this.database
        .select({
          all: count(),
          active: countWhere(isInStage('active')),
          offers: countWhere(isInStage('offers')),
          closed: countWhere(isInStage('closed')),
        })
        .from(applications)
        .where(eq(applications.seekerId, seekerId)),
    );
  }
}

function isInStage(stage: keyof typeof STATUSES_BY_STAGE): SQL {
  return inArray(applications.status, STATUSES_BY_STAGE[stage]);
}

function isOwnedApplication(seekerId: string, applicationId: string): SQL | undefined {
  return and(eq(applications.id, applicationId), eq(applications.seekerId, seekerId));
}
