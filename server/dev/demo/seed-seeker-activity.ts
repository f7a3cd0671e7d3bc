import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import type { SaveAlertRequest } from '../../src/alerts/alerts.schemas.js';
import { formatIndiaDate } from '../../src/common/india-time.js';
import { alerts, profileViews, savedJobs } from '../../src/database/tables/index.js';
import { buildTextQuery } from '../../src/matching/text-search.js';
import type { DemoJob } from './demo-job.js';
import { getPastDate, type SeedContext } from './seed-context.js';

const ACTIVITY_PERIOD_DAYS = 30;
const REPEAT_VIEW_PROBABILITY = 0.4;

const ALERTS: SaveAlertRequest[] = [
  { keyword: 'Java', cities: ['Pune', 'Bengaluru'], remote: true, channel: 'both' },
  { domains: ['backend', 'devOps'], remote: true, minSalaryLpa: 20, channel: 'push' },
  { companyName: 'Tessellate Pay', channel: 'email', active: false },
];

/** Adds the demo seeker's saved jobs, alerts and repeated profile views. */
export async function seedSeekerActivity(context: SeedContext, seekerId: string, demoJobs: DemoJob[]): Promise<void> {
  const savedJobRows = demoJobs
    .filter(({ isSaved }) => isSaved)
    .map(({ id, ageDays }) => ({ seekerId, jobId: id, savedAt: getPastDate(context, ageDays / 2) }));
  await context.transaction.insert(savedJobs).values(savedJobRows);

  const alertRows = ALERTS.map((alert, index) => ({
    ...alert,
    seekerId,
    textQuery: buildTextQuery(alert.keyword ?? '', alert.companyName ?? ''),
    createdAt: getPastDate(context, ACTIVITY_PERIOD_DAYS - index),
  }));
  await context.transaction.insert(alerts).values(alertRows);

  await seedRepeatViews(context, seekerId);
}

/** Each company that has viewed the profile returns to it on some later days. */
async function seedRepeatViews(context: SeedContext, seekerId: string): Promise<void> {
  const { transaction, random } = context;
  const dates = range(ACTIVITY_PERIOD_DAYS).map((ageDays) => formatIndiaDate(getPastDate(context, ageDays)));
  const firstViews = await transaction
    .select()
    .from(profileViews)
    .where(eq(profileViews.seekerId, seekerId))
    .orderBy(profileViews.viewedOn);

  const rows = firstViews.flatMap((view) =>
    dates
      .filter((date) => random.getBoolean(REPEAT_VIEW_PROBABILITY) && date > view.viewedOn)
      .map((viewedOn) => ({ ...view, viewedOn })),
  );
  await transaction.insert(profileViews).values(rows).onConflictDoNothing();
}
