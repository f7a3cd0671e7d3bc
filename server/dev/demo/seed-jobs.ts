import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { jobs } from '../../src/database/tables/index.js';
import { createJobRequestSchema } from '../../src/jobs/job-posts.schemas.js';
import { assertValidJob } from '../../src/jobs/job-rules.js';
import { JobIndexService } from '../../src/matching/job-index.service.js';
import { buildSearchVector, getSummaryText } from '../../src/matching/text-search.js';
import type { DemoJob } from './demo-job.js';
import { generateJobFields, generateJobTemplates } from './generate-jobs.js';
import type { SeededCompany } from './seed-companies.js';
import { getItemBy, getPastDate, type SeedContext } from './seed-context.js';
import { addSkillIds } from './skill-ids.js';

export async function seedJobs(context: SeedContext, companies: SeededCompany[]): Promise<DemoJob[]> {
  const { application, transaction, random } = context;
  const demoJobs = generateJobTemplates(random).map((template) => {
    const company = getItemBy(companies, 'name', template.companyName);
    const fields = createJobRequestSchema.parse(generateJobFields(random, template, company));
    assertValidJob(fields);
    return { ...template, ...fields, id: randomUUID(), companyId: company.id };
  });

  const rows = demoJobs.map((job) => {
    const createdAt = getPastDate(context, job.ageDays);
    const postedAt = job.status === 'draft' ? null : createdAt;
    return {
      ...job,
      createdAt,
      postedAt,
      alertsMatchedAt: postedAt,
      searchVector: buildSearchVector(job, job.companyName),
    };
  });
  await transaction.insert(jobs).values(await addSkillIds(context, rows));

  const jobIndexService = application.get(JobIndexService);
  const summaries = demoJobs
    .filter(({ status }) => status === 'open')
    .map((job) => getSummaryText(job, job.companyName));
  await jobIndexService.insertJobSkills(transaction, eq(jobs.status, 'open'));
  await jobIndexService.insertSearchTerms(transaction, summaries.join('\n'));
  return demoJobs;
}
