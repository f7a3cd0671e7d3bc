import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { jobReports, jobs, moderationActions, users } from '../../src/database/tables/index.js';
import { DEMO_EMAILS } from './accounts.data.js';
import type { DemoJob } from './demo-job.js';
import { getPastDate, type SeedContext } from './seed-context.js';
import type { SeededSeeker } from './seed-seekers.js';

const ADMIN_AGE_DAYS = 400;

/** Adds the admin, the reports and the removals. A job is removed halfway through its age, after its reports. */
export async function seedModeration(
  context: SeedContext,
  demoJobs: DemoJob[],
  seekers: SeededSeeker[],
): Promise<void> {
  const { transaction, random } = context;
  const adminId = randomUUID();
  await transaction
    .insert(users)
    .values({ id: adminId, email: DEMO_EMAILS.admin, role: 'admin', createdAt: getPastDate(context, ADMIN_AGE_DAYS) });

  for (const { id: jobId, companyId, ageDays, reports, removalReason } of demoJobs) {
    if (!reports) {
      continue;
    }

    const resolvedAt = removalReason ? getPastDate(context, ageDays / 2) : null;
    const reporters = random.pickItems(seekers, reports.length);
    const rows = reports.map((report, index) => ({
      ...report,
      jobId,
      reporterId: reporters[index]?.userId,
      createdAt: getPastDate(context, random.getFloat(ageDays / 2, ageDays)),
      resolvedAt,
    }));
    await transaction.insert(jobReports).values(rows);
    await transaction
      .update(jobs)
      .set(resolvedAt ? { removed: true } : { openReportCount: rows.length })
      .where(eq(jobs.id, jobId));

    if (resolvedAt) {
      await transaction
        .insert(moderationActions)
        .values({ kind: 'removeJob', adminId, companyId, jobId, reason: removalReason, createdAt: resolvedAt });
    }
  }
}
