import type { JobFields } from '../../src/jobs/job-posts.schemas.js';
import { DEMO_COMPANIES, type DemoCompany } from './companies.data.js';
import type { JobTemplate } from './demo-job.js';
import { FEATURED_JOBS, RECRUITER_COMPANY_NAME } from './featured-jobs.data.js';
import { HIRING_PROCESSES, JOB_BENEFITS, SENIORITY_LEVELS, type SeniorityLevel } from './job-text.data.js';
import type { Random } from './random.js';
import { DEMO_ROLES } from './roles.data.js';
import { getItemBy } from './seed-context.js';

const JOB_COUNT = 300;
const MIN_AGE_DAYS = 0.15;
const MAX_OPEN_AGE_DAYS = 35;
const MAX_CLOSED_AGE_DAYS = 70;
const PREMIUM_SALARY_FACTOR = 1.2;
const SALARY_RANGE_FACTOR = 1.5;
const PROBABILITIES = { closed: 0.05, remote: 0.22, remoteOnly: 0.5, salary: 0.82 };

const listFormat = new Intl.ListFormat('en-IN');

/** Returns the featured jobs and generated ones. The roles take turns, and no company posts a role twice. */
export function generateJobTemplates(random: Random): JobTemplate[] {
  const templates = [...FEATURED_JOBS];
  while (templates.length < JOB_COUNT) {
    for (const { title } of DEMO_ROLES.slice(0, JOB_COUNT - templates.length)) {
      const usedNames = templates.filter(({ roleTitle }) => roleTitle === title).map(({ companyName }) => companyName);
      const candidates = DEMO_COMPANIES.filter(
        ({ name }) => name !== RECRUITER_COMPANY_NAME && !usedNames.includes(name),
      );
      templates.push(generateJobTemplate(random, random.pickItem(candidates).name, title));
    }
  }
  return templates;
}

export function generateJobFields(random: Random, template: JobTemplate, company: DemoCompany): JobFields {
  const role = getItemBy(DEMO_ROLES, 'title', template.roleTitle);
  const level = getItemBy(SENIORITY_LEVELS, 'minExpYears', template.minExpYears);
  const skills = template.skills ?? [
    ...role.coreSkills,
    ...random.pickItems(role.optionalSkills, random.getInteger(1, 3)),
  ];
  const remote = template.remote ?? random.getBoolean(PROBABILITIES.remote);
  const isRemoteOnly = remote && random.getBoolean(PROBABILITIES.remoteOnly);

  const paragraphs = [
    role.summary,
    company.introduction,
    formatList('What you will do', role.responsibilities),
    formatList('What you bring', [level.expectation, `Working knowledge of ${listFormat.format(skills)}.`]),
    formatList('What we offer', random.pickItems(JOB_BENEFITS, 3)),
    random.pickItem(HIRING_PROCESSES),
  ];
  return {
    title: level.titlePrefix + role.title,
    domain: role.domain,
    skills,
    cities: isRemoteOnly ? [] : company.cities.slice(0, random.getInteger(1, company.cities.length)),
    remote,
    maxExpYears: level.maxExpYears,
    ...generateSalaryRange(random, level, company),
    description: paragraphs.join('\n\n'),
    status: 'open',
    ...template,
  };
}

export function formatList(heading: string, items: readonly string[]): string {
  return [heading, ...items.map((item) => `• ${item}`)].join('\n');
}

function generateJobTemplate(random: Random, companyName: string, roleTitle: string): JobTemplate {
  const isClosed = random.getBoolean(PROBABILITIES.closed);
  // Squaring makes recent jobs more frequent than old ones.
  const ageDays = isClosed
    ? random.getFloat(MAX_OPEN_AGE_DAYS, MAX_CLOSED_AGE_DAYS)
    : MIN_AGE_DAYS + MAX_OPEN_AGE_DAYS * random.getFloat() ** 2;
  return {
    companyName,
    roleTitle,
    status: isClosed ? 'closed' : 'open',
    minExpYears: random.pickItem(SENIORITY_LEVELS).minExpYears,
    ageDays,
    applicantCount: Math.floor(Math.sqrt(ageDays) * random.getFloat(1, 4.5)),
  };
}

function generateSalaryRange(
  random: Random,
  level: SeniorityLevel,
  company: DemoCompany,
): Pick<JobFields, 'salaryMinLpa' | 'salaryMaxLpa'> {
  if (!random.getBoolean(PROBABILITIES.salary)) {
    return { salaryMinLpa: null, salaryMaxLpa: null };
  }

  const companyFactor = company.premium ? PREMIUM_SALARY_FACTOR : 1;
  const salaryMinLpa = Math.round(level.baseSalaryLpa * companyFactor * random.getFloat(0.8, 1.1));
  return { salaryMinLpa, salaryMaxLpa: Math.round(salaryMinLpa * SALARY_RANGE_FACTOR) };
}
