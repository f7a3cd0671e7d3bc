import { runOnce } from 'graphile-worker';
import { queueLogger } from '../../src/queue/queue-logger.js';
import { TaskRegistryService } from '../../src/queue/task-registry.service.js';
import { application, database } from './test-server.js';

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
    taskList: Object.fromEntries(tasks.map(({ definition, execute }) => [definition.name, execute])),
  });
}
