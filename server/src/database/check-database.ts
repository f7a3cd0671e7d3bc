import { throwDatabaseSetupError } from './database-errors.js';
import type { Database } from './database.js';
import { users } from './tables/index.js';

/** Throws a `ConfigurationError` unless the database is reachable and has its tables. */
export async function checkDatabase(database: Database, databaseUrl: string): Promise<void> {
  await database
    .select()
    .from(users)
    .limit(0)
    .catch((error: unknown) => throwDatabaseSetupError(error, databaseUrl));
}
