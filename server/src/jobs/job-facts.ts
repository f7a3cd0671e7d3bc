import type { JobColumns } from './job-rows.js';

/** Formats a job on one line, as in "Pune, Work from home · 2–5 yrs · ₹18–28 LPA". */
export function formatJobFacts(job: JobColumns): string {
  return listJobFacts(job).join(' · ');
}

export function listJobFacts(job: JobColumns): string[] {
  return [formatLocations(job), formatExperience(job), formatSalary(job)].filter((fact) => fact !== null);
}

function formatLocations({ cities, remote }: JobColumns): string {
  return (remote ? [...cities, 'Work from home'] : cities).join(', ');
}

function formatExperience({ minExpYears, maxExpYears }: JobColumns): string {
  if (maxExpYears === 0) {
    return 'Fresher';
  }
  return `${formatRange(minExpYears, maxExpYears)} ${maxExpYears === 1 ? 'yr' : 'yrs'}`;
}

function formatSalary({ salaryMinLpa, salaryMaxLpa }: JobColumns): string | null {
  if (salaryMinLpa === null) {
    return salaryMaxLpa === null ? null : `Up to ₹${salaryMaxLpa} LPA`;
  }
  return salaryMaxLpa === null ? `From ₹${salaryMinLpa} LPA` : `₹${formatRange(salaryMinLpa, salaryMaxLpa)} LPA`;
}

function formatRange(min: number, max: number): string {
  return min === max ? String(min) : `${min}–${max}`;
}
