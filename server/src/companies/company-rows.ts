import { ForbiddenException } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../database/database.js';
import { companies, type CompanyRow } from '../database/tables/index.js';
import { getImageUrl } from '../files/images.js';

export const COMPANY_REQUIRED_MESSAGE = 'Set up your company first.';
export const COMPANY_NOT_FOUND_MESSAGE = 'This company is not available.';

export function addLogoUrl(company: CompanyRow): CompanyRow & { logoUrl: string | null } {
  return { ...company, logoUrl: getImageUrl(company.logoKey) };
}

export async function findOwnedCompany(
  executor: Database | Transaction,
  recruiterId: string,
): Promise<CompanyRow | undefined> {
  const [company] = await executor.select().from(companies).where(eq(companies.ownerUserId, recruiterId));
  return company;
}

/** Serialises the writes to a company and to its jobs' content. */
export async function lockOwnedCompany(transaction: Transaction, recruiterId: string): Promise<CompanyRow | undefined> {
  const [company] = await transaction
    .select()
    .from(companies)
    .where(eq(companies.ownerUserId, recruiterId))
    .for('no key update');
  return company;
}

export function assertNotSuspended(company: CompanyRow): void {
  if (company.suspended) {
    throw new ForbiddenException('Your company is suspended, so it cannot publish jobs or see applicants.');
  }
}
