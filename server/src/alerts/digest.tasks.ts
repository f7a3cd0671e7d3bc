import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import type { TaskDefinition } from '../queue/task-definition.js';

/** The scheduler puts the time for which the run was due in `_cron.ts`, also when it runs late. */
const startPayloadSchema = z.object({ _cron: z.object({ ts: z.iso.datetime({ offset: true }) }) });
export type StartDigestPayload = z.output<typeof startPayloadSchema>;

export const START_DIGEST_TASK: TaskDefinition<StartDigestPayload> = {
  name: 'startDigest',
  payloadSchema: startPayloadSchema,
  workerPool: 'default',
  // 03:30 UTC is 09:00 IST.
  schedule: { cron: '30 3 * * *', backfillPeriodMs: 3 * millisecondsInDay },
};

const batchPayloadSchema = z.object({
  windowEnd: z.iso.datetime({ offset: true }),
  afterSeekerId: z.string().optional(),
});
export type DigestBatchPayload = z.output<typeof batchPayloadSchema>;

export const DIGEST_BATCH_TASK: TaskDefinition<DigestBatchPayload> = {
  name: 'createDigestBatch',
  payloadSchema: batchPayloadSchema,
  workerPool: 'default',
};
