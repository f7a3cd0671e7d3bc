import { z } from 'zod';
import type { TaskDefinition } from '../queue/task-definition.js';

/** Enqueued when a job is first published, and handled by the alerts module. */
export const MATCH_ALERTS_TASK: TaskDefinition = {
  name: 'matchAlerts',
  payloadSchema: z.unknown(),
  workerPool: 'default',
  schedule: { cron: '* * * * *' },
};
