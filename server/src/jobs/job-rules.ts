import { ConflictException } from '@nestjs/common';
import { InvalidFieldsException } from '../common/error-response.js';
import type { JobRow, JobStatus } from '../database/tables/index.js';
import { assertExperienceRange } from '../matching/job-filter.schemas.js';
import type { JobFields } from './job-posts.schemas.js';

/** Checks the rules that span several fields. A draft may lack its skills, location and description. */
export function assertValidJob(job: JobFields): void {
  assertExperienceRange(job);
  if ((job.salaryMinLpa ?? 0) > (job.salaryMaxLpa ?? Infinity)) {
    throw new InvalidFieldsException({ salaryMaxLpa: 'The maximum salary cannot be less than the minimum.' });
  }
  if (job.status === 'draft') {
    return;
  }

  const fieldErrors: Record<string, string> = {};
  if (job.skills.length === 0) {
    fieldErrors.skills = 'Add at least one skill.';
  }
  if (job.cities.length === 0 && !job.remote) {
    fieldErrors.cities = 'Choose at least one city, or work from home.';
  }
  if (job.description === '') {
    fieldErrors.description = 'Describe the role.';
  }
  if (Object.keys(fieldErrors).length > 0) {
    throw new InvalidFieldsException(fieldErrors);
  }
}

export function assertEditable(job: JobRow, nextStatus: JobStatus | undefined): void {
  if (job.removed) {
    throw new ConflictException('This job was removed by Mauka, so it cannot be edited or reopened.');
  }
  if (job.postedAt && nextStatus === 'draft') {
    throw new ConflictException('A published job cannot go back to being a draft.');
  }
}
