import { Logger, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, NodePgDatabase, NodePgSession } from 'drizzle-orm/node-postgres';
import { PgDialect, type PgTransactionConfig } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import { getErrorCode } from '../common/errors.js';

const CASING = 'snake_case';
const MAX_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5_000;

const logger = new Logger('Database');

export type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];

export function createPool(databaseUrl: string): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation takes longer than the scoring queries that would trigger it.
    options: '-c jit=off',
  });

  // Without both listeners, a database restart raises an unhandled 'error' event and ends the process.
  const logConnectionError = (error: Error): void => {
    logger.warn(`Connection lost: ${getErrorCode(error) ?? error.message}`);
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export class Database extends NodePgDatabase implements OnApplicationShutdown {
  constructor(readonly pool: Pool) {
    const dialect = new PgDialect({ casing: CASING });
    super(dialect, new NodePgSession(pool, dialect, undefined), undefined);
  }

  /** Drizzle's own implementation does not release the pooled client when `BEGIN` fails. */
  override async transaction<Result>(
    callback: (transaction: Transaction) => Promise<Result>,
    config?: PgTransactionConfig,
  ): Promise<Result> {
    const client = await this.pool.connect();
    try {
      return await drizzle({ client, casing: CASING }).transaction(callback, config);
    } finally {
      client.release();
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
