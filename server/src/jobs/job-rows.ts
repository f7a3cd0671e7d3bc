import { getTableColumns, isNotNull } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { addLogoUrl } from '../companies/company-rows.js';
import { type CompanyRow, type JobRow, jobs } from '../database/tables/index.js';
import type { JobPost } from './job-posts.schemas.js';

export const JOB_NOT_FOUND_MESSAGE = 'This job is no longer available.';

/** A job that has never been published is private to its company, and hidden even from admins. */
export const IS_JOB_PUBLISHED = isNotNull(jobs.postedAt);

/** Every column but the search vector, which is large and in no response. */
export const JOB_COLUMNS = omit(getTableColumns(jobs), ['searchVector']);
export type JobColumns = Omit<JobRow, 'searchVector'>;

export function toJobPost({
  job,
  company,
}: {
  job: JobColumns;
  company: CompanyRow;
}): JobColumns & JobPost & { company: CompanyRow } {
  return { ...job, status: job.removed ? 'closed' : job.status, company: addLogoUrl(company) };
}

export function compareSkills(
  job: Pick<JobRow, 'skills' | 'skillIds'>,
  seekerSkillIds: number[],
): { matchedSkills: string[]; missingSkills: string[] } {
  const isMatched = job.skillIds.map((skillId) => seekerSkillIds.includes(skillId));
  return {
    matchedSkills: job.skills.filter((_skill, index) => isMatched[index]),
    missingSkills: job.skills.filter((_skill, index) => !isMatched[index]),
  };
}
