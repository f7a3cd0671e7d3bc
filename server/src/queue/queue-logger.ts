import { Logger } from '@nestjs/common';
import { Logger as WorkerLogger } from 'graphile-worker';

/**
 * graphile-worker advises a connection for each worker, in case tasks query through its pool. Ours do not, so a worker
 * holds a connection only to claim a task, and the smaller pool is intended.
 */
const POOL_SIZE_ADVICE_PATTERN = /maxPoolSize \(\d+\) smaller than concurrency/;

const logger = new Logger('Queue');

/** Forwards graphile-worker's warnings and errors. Its other levels log every completed task. */
export const queueLogger = new WorkerLogger(() => (level: string, message) => {
  if (level === 'error' || (level === 'warning' && !POOL_SIZE_ADVICE_PATTERN.test(message))) {
    logger.warn(message);
  }
});
