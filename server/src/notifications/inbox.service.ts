import { Injectable, NotFoundException } from '@nestjs/common';
import { and, desc, eq, inArray, not, type SQL } from 'drizzle-orm';
import { createPage, isAfterCursor, type PageQuery } from '../common/pagination.js';
import { Database } from '../database/database.js';
import { notifications } from '../database/tables/index.js';
import type { MatchedJobPage } from '../jobs/jobs.schemas.js';
import { MatchedJobsService } from '../jobs/matched-jobs.service.js';
import { getProfileRow } from '../profiles/profile-rows.js';
import type { NotificationPage } from './notifications.schemas.js';

@Injectable()
export class InboxService {
  constructor(
    private readonly database: Database,
    private readonly matchedJobsService: MatchedJobsService,
  ) {}

  async listNotifications(userId: string, { cursor, limit }: PageQuery): Promise<NotificationPage> {
    const sortKey = { time: notifications.sentAt, id: notifications.id };
    const rows = await this.database
      .select()
      .from(notifications)
      .where(and(eq(notifications.userId, userId), isAfterCursor(sortKey, cursor)))
      .orderBy(desc(sortKey.time), desc(sortKey.id))
      .limit(limit + 1);

    return {
      ...createPage(rows, limit, ({ sentAt, id }) => ({ time: sentAt, id })),
      unreadCount: await this.database.$count(notifications, isUnreadBy(userId)),
    };
  }

  async markRead(userId: string, notificationIds: string[] | undefined): Promise<void> {
    await this.database
      .update(notifications)
      .set({ read: true })
      .where(and(isUnreadBy(userId), notificationIds && inArray(notifications.id, notificationIds)));
  }

  /** Returns the digest's jobs that are still open. */
  async listDigestJobs(seekerId: string, notificationId: string): Promise<MatchedJobPage> {
    const [notification] = await this.database
      .select()
      .from(notifications)
      .where(and(eq(notifications.id, notificationId), eq(notifications.userId, seekerId)));
    if (!notification) {
      throw new NotFoundException('This notification is not available.');
    }

    const profile = await getProfileRow(this.database, seekerId);
    const digestJobs = await this.matchedJobsService.loadMatchedJobs(profile, notification.digestJobIds);
    return { items: digestJobs.filter(({ status }) => status === 'open'), nextCursor: null };
  }
}

function isUnreadBy(userId: string): SQL | undefined {
  return and(eq(notifications.userId, userId), not(notifications.read));
}
