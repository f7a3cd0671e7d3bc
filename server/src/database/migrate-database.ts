import { resolve } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { queueLogger } from '../queue/queue-logger.js';
import { throwDatabaseSetupError } from './database-errors.js';
import { createPool } from './database.js';

/** Applies the pending migrations of the tables and of the task queue. Concurrent calls run one after another. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl);
  try {
    const client = await pool.connect();
    try {
      // The lock is released when the pool closes this connection.
      await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
      await migrate(drizzle({ client }), { migrationsFolder: resolve('migrations') });
      await runMigrations({ pgPool: pool, logger: queueLogger });
    } finally {
      client.release();
    }
  } catch (error) {
    throwDatabaseSetupError(error, databaseUrl);
  } finally {
    await pool.end();
  }
}
