import { UnauthorizedException } from '@nestjs/common';
import { and, eq, ne } from 'drizzle-orm';
import type { Database, Transaction } from '../database/database.js';
import { applications, type ProfileRow, profiles } from '../database/tables/index.js';

/** Joins `applications` to `profiles` where the application gives its company access to the profile. */
export const IS_PROFILE_SHARED = and(eq(applications.seekerId, profiles.userId), ne(applications.status, 'withdrawn'));

export async function getProfileRow(database: Database, seekerId: string): Promise<ProfileRow> {
  return requireProfile(await database.select().from(profiles).where(eq(profiles.userId, seekerId)));
}

/** The profile row also serves as the lock that serialises one seeker's writes, including account deletion. */
export async function lockProfileRow(transaction: Transaction, seekerId: string): Promise<ProfileRow> {
  return requireProfile(await transaction.select().from(profiles).where(eq(profiles.userId, seekerId)).for('update'));
}

export async function updateProfileRow(
  transaction: Transaction,
  seekerId: string,
  changes: Partial<ProfileRow>,
): Promise<void> {
  await transaction.update(profiles).set(changes).where(eq(profiles.userId, seekerId));
}

/** Every seeker has a profile, so a missing row means that the account was deleted during the request. */
function requireProfile([profile]: ProfileRow[]): ProfileRow {
  if (!profile) {
    throw new UnauthorizedException('This account has been deleted.');
  }
  return profile;
}
