import { sql } from 'drizzle-orm';
import type { Database, Transaction } from '../database/database.js';

const LOCK_KEY = sql`hashtext('job-publication')`;

/** A publication takes this shared lock before it reads the time for `postedAt`, and holds it until it commits. */
export async function acquirePublicationLock(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock_shared(${LOCK_KEY})`);
}

/** Returns once every job whose `postedAt` precedes the call is committed or rolled back. */
export async function waitForPublications(database: Database): Promise<void> {
  await database.execute(sql`select pg_advisory_xact_lock(${LOCK_KEY})`);
}
