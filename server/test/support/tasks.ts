import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import { expect, vi } from 'vitest';
import { queueLogger } from '../../src/queue/queue-logger.js';
import { TaskQueueService } from '../../src/queue/task-queue.service.js';
import { TaskRegistryService, toTaskList } from '../../src/queue/task-registry.service.js';
import { application, database } from './test-server.js';

const WAIT_OPTIONS = { timeout: 40_000, interval: 50 };

/** Runs every queued task, including those that wait for a retry and those that the tasks enqueue. */
export async function runQueuedTasks(instance = application) {
  const tasks = instance.get(TaskRegistryService).listTasks();
  await database.pool.query(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
  );
  await runOnce({
    pgPool: database.pool,
    logger: queueLogger,
    noHandleSignals: true,
    taskList: toTaskList(tasks),
  });
}

export async function enqueueTask(task, payload = {}) {
  await database.transaction((transaction) =>
    application.get(TaskQueueService).enqueueTasks(transaction, task, [payload]),
  );
}

/** Repeats `assertion` until it passes, for the effects of workers that run in the background. */
export function waitUntil(assertion) {
  return vi.waitFor(assertion, WAIT_OPTIONS);
}

export function countQueuedTasks() {
  return database.$count(sql`graphile_worker.jobs`);
}

/** Waits until `expectedCount` connections to the test database are blocked on a lock. */
export function waitForBlockedConnections(expectedCount) {
  const isBlocked = sql`datname = current_database() and wait_event_type = 'Lock'`;
  return waitUntil(async () => expect(await database.$count(sql`pg_stat_activity`, isBlocked)).toBe(expectedCount));
}
