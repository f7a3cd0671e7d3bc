import { sql } from 'drizzle-orm';
import { throwDatabaseSetupError } from './database-errors.js';
import type { Database } from './database.js';
import { users } from './tables/index.js';

/** Throws a `ConfigurationError` unless the database is reachable and its tables and task queue can be read. */
export async function checkDatabase(database: Database, databaseUrl: string): Promise<void> {
  await database
    .execute(sql`select from ${users}, graphile_worker.jobs limit 0`)
    .catch((error: unknown) => throwDatabaseSetupError(error, databaseUrl));
}
