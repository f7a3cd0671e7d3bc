import type { INestApplicationContext } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Disk } from 'flydrive';
import { SkillsService } from '../../src/catalog/skills.service.js';
import { Clock } from '../../src/common/clock.js';
import { Database } from '../../src/database/database.js';
import { users } from '../../src/database/tables/index.js';
import type { NewFile } from '../../src/files/files.service.js';
import { DEMO_EMAILS, FEATURED_SEEKERS } from './accounts.data.js';
import { generateApplications } from './generate-applications.js';
import { generateSeekers } from './generate-seekers.js';
import { Random } from './random.js';
import { seedApplications } from './seed-applications.js';
import { seedCompanies } from './seed-companies.js';
import { getItemBy, type SeedContext } from './seed-context.js';
import { seedInbox } from './seed-inbox.js';
import { seedJobs } from './seed-jobs.js';
import { seedModeration } from './seed-moderation.js';
import { seedSeekerActivity } from './seed-seeker-activity.js';
import { seedSeekers } from './seed-seekers.js';

const RANDOM_SEED = 20_240_815;

/** Fills a database that has no users, in one transaction. Any other database is left unchanged. */
export async function seedDemoData(application: INestApplicationContext): Promise<void> {
  const isSeeded = await application.get(Database).transaction(async (transaction) => {
    // A concurrent call waits here, and then finds the users.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('demo-data'))`);
    if ((await transaction.$count(users)) > 0) {
      return false;
    }

    const now = application.get(Clock).now();
    const context: SeedContext = { application, transaction, now, random: new Random(RANDOM_SEED), files: [] };
    await insertRows(context);
    await writeFiles(application.get(Disk), context.files);
    return true;
  });

  if (isSeeded) {
    await application.get(SkillsService).refreshOpenJobCounts();
  }
}

async function insertRows(context: SeedContext): Promise<void> {
  const { random } = context;
  const companies = await seedCompanies(context);
  const jobs = await seedJobs(context, companies);
  const featuredSeekers = await seedSeekers(context, FEATURED_SEEKERS);
  const generatedSeekers = await seedSeekers(context, generateSeekers(random));

  const jobsWithApplications = jobs.map((job) => ({
    ...job,
    applications: generateApplications(random, job, getItemBy(companies, 'id', job.companyId), generatedSeekers),
  }));
  await seedApplications(context, jobsWithApplications, [...featuredSeekers, ...generatedSeekers]);
  await seedModeration(context, jobs, generatedSeekers);

  const { userId } = getItemBy(featuredSeekers, 'email', DEMO_EMAILS.seeker);
  await seedSeekerActivity(context, userId, jobs);
  await seedInbox(context, userId);
}

/** Writes all of `files` or none. */
async function writeFiles(disk: Disk, files: NewFile[]): Promise<void> {
  try {
    for (const { key, bytes } of files) {
      await disk.put(key, bytes);
    }
  } catch (error) {
    await Promise.allSettled(files.map(({ key }) => disk.delete(key)));
    throw error;
  }
}
