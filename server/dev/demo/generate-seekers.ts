import { canonicalizeSkills } from '../../src/catalog/catalog.js';
import type { DemoSeeker } from './accounts.data.js';
import { DEMO_COMPANIES } from './companies.data.js';
import { DEMO_COLLEGES, DEMO_DEGREES, DEMO_EMPLOYERS, DEMO_FIRST_NAMES, DEMO_LAST_NAMES } from './people.data.js';
import type { Random } from './random.js';
import { DEMO_ROLES } from './roles.data.js';

const SEEKER_COUNT = 445;
const PROBABILITIES = { analyst: 0.25, fresher: 0.18, remote: 0.6, portfolio: 0.3 };
const COMMON_SKILLS = ['SQL', 'Python', 'Excel', 'Git'];
const NOTICE_PERIODS_DAYS = [0, 15, 30, 60, 90];
const STARTING_SALARY_LPA = 5;

/** A city appears once for each office in it, which weights the choice. */
const OFFICE_CITIES = DEMO_COMPANIES.flatMap(({ cities }) => cities);
/** Overrepresented, because most seekers apply to the demo recruiter's Data Analyst job. */
const ANALYST_ROLES = DEMO_ROLES.filter(({ domain }) => domain === 'dataAnalytics' || domain === 'businessAnalytics');

export function generateSeekers(random: Random): DemoSeeker[] {
  const names = DEMO_FIRST_NAMES.flatMap((firstName) => DEMO_LAST_NAMES.map((lastName) => `${firstName} ${lastName}`));
  return random.pickItems(names, SEEKER_COUNT).map((name) => generateSeeker(random, name));
}

function generateSeeker(random: Random, name: string): DemoSeeker {
  const role = random.pickItem(random.getBoolean(PROBABILITIES.analyst) ? ANALYST_ROLES : DEMO_ROLES);
  const username = name.toLowerCase().replace(' ', '.');
  const currentCity = random.pickItem(OFFICE_CITIES);
  const isFresher = random.getBoolean(PROBABILITIES.fresher);
  const experienceMonths = isFresher ? 0 : 6 * random.getInteger(2, random.getInteger(6, 24));
  const background = isFresher
    ? { degree: random.pickItem(DEMO_DEGREES), college: random.pickItem(DEMO_COLLEGES) }
    : {
        currentRole: role.title,
        currentCompany: random.pickItem(DEMO_EMPLOYERS),
        noticePeriodDays: random.pickItem(NOTICE_PERIODS_DAYS),
      };

  return {
    email: `${username}@example.com`,
    name,
    currentCity,
    portfolioUrl: random.getBoolean(PROBABILITIES.portfolio) ? `https://portfolio.example.com/${username}` : null,
    isFresher,
    experienceMonths,
    ...background,
    skills: canonicalizeSkills([
      ...role.coreSkills,
      ...random.pickItems(role.optionalSkills, random.getInteger(1, 4)),
      ...random.pickItems(COMMON_SKILLS, 2),
    ]),
    preferredCities: [...new Set([currentCity, ...random.pickItems(OFFICE_CITIES, 2)])],
    remoteOk: random.getBoolean(PROBABILITIES.remote),
    domains: [role.domain],
    expectedSalaryLpa: Math.round(STARTING_SALARY_LPA + experienceMonths * random.getFloat(0.25, 0.42)),
    resume: {
      highlights: isFresher
        ? [`Completed a final-year project with ${role.coreSkills.join(', ')}.`]
        : role.responsibilities,
    },
  };
}
