import { Reflector } from '@nestjs/core';
import type { z } from 'zod';

/** Each pool has its own workers, so that a slow mail server cannot delay pushes or alert matching. */
export const WORKER_POOLS = [
  { name: 'default', concurrency: 3 },
  { name: 'push', concurrency: 25 },
  { name: 'email', concurrency: 5 },
] as const;

export interface TaskDefinition<Payload = unknown> {
  name: string;
  /** A payload holds only ids and times, because a failed task keeps it. */
  payloadSchema: z.ZodType<Payload>;
  workerPool: (typeof WORKER_POOLS)[number]['name'];
  /** `cron` is in UTC. Runs that were missed within `backfillPeriodMs` are made up at start-up. */
  schedule?: { cron: string; backfillPeriodMs?: number };
}

/** Marks a provider's method as the handler of a task. Delivery is at least once, so handlers are idempotent. */
export const TaskHandler = Reflector.createDecorator<TaskDefinition>();
