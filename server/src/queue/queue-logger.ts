import { Logger } from '@nestjs/common';
import { Logger as WorkerLogger } from 'graphile-worker';

const logger = new Logger('Queue');

/** Forwards graphile-worker's warnings and errors. Its other levels log every completed task. */
export const queueLogger = new WorkerLogger(() => (level: string, message) => {
  if (level === 'error' || level === 'warning') {
    logger.warn(message);
  }
});
