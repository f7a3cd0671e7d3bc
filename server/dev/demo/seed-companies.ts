import { randomUUID } from 'node:crypto';
import { companies, users } from '../../src/database/tables/index.js';
import { DEMO_EMAILS } from './accounts.data.js';
import { DEMO_COMPANIES, type DemoCompany } from './companies.data.js';
import { createLogo } from './create-logo.js';
import { RECRUITER_COMPANY_NAME } from './featured-jobs.data.js';
import { getPastDate, type SeedContext } from './seed-context.js';

const FIRST_LOGO_INDEX = 4;
const LOGO_PROBABILITY = 0.75;

export interface SeededCompany extends DemoCompany {
  id: string;
  responseProbability: number;
  /** The typical time between two status changes of an application. */
  statusIntervalDays: number;
}

export async function seedCompanies(context: SeedContext): Promise<SeededCompany[]> {
  const { transaction, random, files } = context;
  const seededCompanies: SeededCompany[] = [];

  for (const [index, company] of DEMO_COMPANIES.entries()) {
    const logo = index >= FIRST_LOGO_INDEX && random.getBoolean(LOGO_PROBABILITY) ? await createLogo(index) : null;
    if (logo) {
      files.push(logo);
    }

    const id = randomUUID();
    const ownerUserId = randomUUID();
    const email =
      company.name === RECRUITER_COMPANY_NAME ? DEMO_EMAILS.recruiter : `hiring@${new URL(company.website).hostname}`;
    const createdAt = getPastDate(context, random.getFloat(100, 400));
    await transaction.insert(users).values({ id: ownerUserId, email, role: 'recruiter', createdAt });
    await transaction.insert(companies).values({ ...company, id, ownerUserId, logoKey: logo?.key, createdAt });

    seededCompanies.push({
      ...company,
      id,
      responseProbability: company.premium ? random.getFloat(0.75, 0.95) : random.getFloat(0.25, 0.8),
      statusIntervalDays: company.premium ? random.getFloat(1, 2) : random.getFloat(1.5, 4),
    });
  }
  return seededCompanies;
}
