import type { ApplicationStatus } from '../../src/database/tables/index.js';
import type { DemoSeeker } from './accounts.data.js';
import type { DemoApplication, DemoJob } from './demo-job.js';
import type { Random } from './random.js';
import type { SeededCompany } from './seed-companies.js';

/** The history that the demo data uses to reach each status. */
export const HISTORIES_BY_STATUS: Record<ApplicationStatus, ApplicationStatus[]> = {
  applied: ['applied'],
  viewed: ['applied', 'viewed'],
  shortlisted: ['applied', 'viewed', 'shortlisted'],
  interview: ['applied', 'viewed', 'shortlisted', 'interview'],
  offered: ['applied', 'viewed', 'shortlisted', 'interview', 'offered'],
  rejected: ['applied', 'viewed', 'rejected'],
  withdrawn: ['applied', 'withdrawn'],
};

const PROBABILITIES = { withdrawn: 0.04, viewed: 0.5, interview: 0.35, offered: 0.2 };
const APPLICATION_PERIOD_DAYS = 25;

/** Returns the job's listed applications, and generated ones up to its `applicantCount`. */
export function generateApplications(
  random: Random,
  job: DemoJob,
  company: SeededCompany,
  seekers: DemoSeeker[],
): DemoApplication[] {
  const { applications = [], applicantCount } = job;
  const applicants = random.pickItems(seekers, applicantCount - applications.length, (seeker) =>
    getRelevance(seeker, job),
  );

  const generatedApplications = applicants.map((seeker) => {
    const ageDays = job.ageDays - random.getFloat(0, Math.min(job.ageDays, APPLICATION_PERIOD_DAYS));
    const intervalDays = company.statusIntervalDays * random.getFloat(0.6, 1.4);
    // A recent application has gone only part of the way to its outcome.
    const history = HISTORIES_BY_STATUS[pickOutcome(random, company, getRelevance(seeker, job))].filter(
      (_status, index) => index * intervalDays < ageDays,
    );
    const statusAgeDays = ageDays - (history.length - 1) * intervalDays;
    return { email: seeker.email, status: history.at(-1) ?? 'applied', ageDays, statusAgeDays };
  });
  return [...applications, ...generatedApplications];
}

/** A sampling weight from 0 to 1 that decides who applies and who advances. It is never stored. */
function getRelevance({ skills, experienceMonths }: DemoSeeker, job: DemoJob): number {
  const skillShare = job.skills.filter((skill) => skills.includes(skill)).length / job.skills.length;
  const experienceGapYears = Math.abs(experienceMonths / 12 - (job.minExpYears + job.maxExpYears) / 2);
  return skillShare / (1 + experienceGapYears / 5);
}

function pickOutcome(random: Random, company: SeededCompany, relevance: number): ApplicationStatus {
  if (random.getBoolean(PROBABILITIES.withdrawn)) {
    return 'withdrawn';
  }
  if (!random.getBoolean(company.responseProbability)) {
    return random.getBoolean(PROBABILITIES.viewed) ? 'viewed' : 'applied';
  }
  if (relevance < random.getFloat(0.25, 0.7)) {
    return 'rejected';
  }
  if (!random.getBoolean(PROBABILITIES.interview)) {
    return 'shortlisted';
  }
  return random.getBoolean(PROBABILITIES.offered) ? 'offered' : 'interview';
}
