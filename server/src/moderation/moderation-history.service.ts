import { Injectable } from '@nestjs/common';
import { desc, eq } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { jobReports, jobs, moderationActions, users } from '../database/tables/index.js';
import type { ModerationHistory } from './moderation.schemas.js';

const MAX_HISTORY_LENGTH = 50;

@Injectable()
export class ModerationHistoryService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  async recordAction(
    transaction: Transaction,
    action: Omit<typeof moderationActions.$inferInsert, 'createdAt'>,
  ): Promise<void> {
    await transaction.insert(moderationActions).values({ ...action, createdAt: this.clock.now() });
  }

  /** Returns the latest reports and actions of a company, or of one of its jobs when `jobId` is given. */
  async getHistory(companyId: string, jobId?: string): Promise<ModerationHistory> {
    const reportRows = await this.database
      .select({ report: jobReports, jobTitle: jobs.title })
      .from(jobReports)
      .innerJoin(jobs, eq(jobs.id, jobReports.jobId))
      .where(jobId ? eq(jobs.id, jobId) : eq(jobs.companyId, companyId))
      .orderBy(desc(jobReports.createdAt))
      .limit(MAX_HISTORY_LENGTH);
    const actionRows = await this.database
      .select({ action: moderationActions, adminEmail: users.email, jobTitle: jobs.title })
      .from(moderationActions)
      .innerJoin(users, eq(users.id, moderationActions.adminId))
      .leftJoin(jobs, eq(jobs.id, moderationActions.jobId))
      .where(jobId ? eq(moderationActions.jobId, jobId) : eq(moderationActions.companyId, companyId))
      .orderBy(desc(moderationActions.id))
      .limit(MAX_HISTORY_LENGTH);

    return {
      reports: reportRows.map(({ report, jobTitle }) => ({ ...report, jobTitle })),
      actions: actionRows.map(({ action, ...names }) => ({ ...action, ...names })),
    };
  }
}
