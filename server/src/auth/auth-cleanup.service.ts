import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns';
import { lte } from 'drizzle-orm';
import { z } from 'zod';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { sessions, signInCodeRequests, signInCodes } from '../database/tables/index.js';
import { TaskHandler } from '../queue/task-definition.js';

/** An expired code's row still holds the lock and the count of failed attempts. */
const EXPIRED_CODE_RETENTION_HOURS = 24;

@Injectable()
export class AuthCleanupService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  @TaskHandler({
    name: 'deleteExpiredAuthRows',
    payloadSchema: z.unknown(),
    workerPool: 'default',
    schedule: { cron: '20 * * * *' },
  })
  async deleteExpiredRows(): Promise<void> {
    const now = this.clock.now();
    await this.database.delete(sessions).where(lte(sessions.expiresAt, now));
    await this.database.delete(signInCodeRequests).where(lte(signInCodeRequests.expiresAt, now));
    await this.database
      .delete(signInCodes)
      .where(lte(signInCodes.expiresAt, subHours(now, EXPIRED_CODE_RETENTION_HOURS)));
  }
}
