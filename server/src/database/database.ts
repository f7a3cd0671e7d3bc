import { Logger, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, NodePgDatabase, NodePgSession } from 'drizzle-orm/node-postgres';
import { PgDialect, type PgTransactionConfig } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import { getErrorCode } from '../common/errors.js';
import { isDatabaseUnavailableError } from './database-errors.js';

const CASING = 'snake_case';
const MAX_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5_000;

const logger = new Logger('Database');

export type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];

/** A `queryTimeoutMs` of 0 means no timeout. */
export function createPool(databaseUrl: string, queryTimeoutMs = 0): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // PostgreSQL cancels a slow statement itself; the client-side timeout covers a server that does not answer.
    statement_timeout: queryTimeoutMs,
    query_timeout: queryTimeoutMs,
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
      const result = await drizzle({ client, casing: CASING }).transaction(callback, config);
      client.release();
      return result;
    } catch (error) {
      // After a timeout the transaction can still be open, so the connection is destroyed instead of reused.
      client.release(isDatabaseUnavailableError(error));
      throw error;
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
