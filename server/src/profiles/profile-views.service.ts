import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns';
import { and, count, eq, inArray } from 'drizzle-orm';
import { range, sumBy } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import { formatIndiaDate } from '../common/india-time.js';
import { Database, type Transaction } from '../database/database.js';
import { profileViews } from '../database/tables/index.js';

const VIEW_WINDOW_DAYS = 30;

interface RecentViews {
  views30d: number;
  /** One entry for each IST day, oldest first, ending today. */
  viewsByDay: { date: string; viewCount: number }[];
}

@Injectable()
export class ProfileViewsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  /** A company counts once on each IST day. */
  async recordView(transaction: Transaction, seekerId: string, companyId: string): Promise<void> {
    const viewedOn = formatIndiaDate(this.clock.now());
    await transaction.insert(profileViews).values({ seekerId, companyId, viewedOn }).onConflictDoNothing();
  }

  async getRecentViews(seekerId: string): Promise<RecentViews> {
    const now = this.clock.now();
    const dates = range(VIEW_WINDOW_DAYS).map((ageDays) => formatIndiaDate(subHours(now, ageDays * 24)));
    const rows = await this.database
      .select({ date: profileViews.viewedOn, viewCount: count() })
      .from(profileViews)
      .where(and(eq(profileViews.seekerId, seekerId), inArray(profileViews.viewedOn, dates)))
      .groupBy(profileViews.viewedOn);

    return {
      views30d: sumBy(rows, ({ viewCount }) => viewCount),
      viewsByDay: dates.toReversed().map((date) => rows.find((row) => row.date === date) ?? { date, viewCount: 0 }),
    };
  }
}
