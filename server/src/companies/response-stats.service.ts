import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns';
import { secondsInDay } from 'date-fns/constants';
import { and, between, count, eq, sql } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { getSingleRow } from '../database/query-helpers.js';
import { applications, type CompanyRow } from '../database/tables/index.js';
import type { OwnedCompany } from './companies.schemas.js';
import { addLogoUrl } from './company-rows.js';

const MIN_APPLICATION_AGE_HOURS = 7 * 24;
const MAX_APPLICATION_AGE_HOURS = 90 * 24;
const MIN_APPLICATION_COUNT = 10;

@Injectable()
export class ResponseStatsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  async addResponseStats(company: CompanyRow): Promise<CompanyRow & OwnedCompany> {
    const now = this.clock.now();
    const isInAgeRange = between(
      applications.createdAt,
      subHours(now, MAX_APPLICATION_AGE_HOURS),
      subHours(now, MIN_APPLICATION_AGE_HOURS),
    );
    const medianInterval = sql`percentile_cont(0.5) within group (
      order by ${applications.respondedAt} - ${applications.createdAt})`;
    const medianDays = sql<number | null>`round(extract(epoch from ${medianInterval}) / ${secondsInDay}, 1)::float8`;

    const { applicationCount, responseCount, medianResponseDays } = getSingleRow(
      await this.database
        .select({
          applicationCount: count(),
          responseCount: count(applications.respondedAt),
          medianResponseDays: medianDays,
        })
        .from(applications)
        .where(and(eq(applications.companyId, company.id), isInAgeRange)),
    );

    if (applicationCount < MIN_APPLICATION_COUNT) {
      return { ...addLogoUrl(company), responseRate: null, medianResponseDays: null };
    }
    const responseRate = Math.round((100 * responseCount) / applicationCount);
    return { ...addLogoUrl(company), responseRate, medianResponseDays };
  }
}
