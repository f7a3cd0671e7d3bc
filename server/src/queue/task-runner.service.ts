import { setTimeout as delay } from 'node:timers/promises';
import { type BeforeApplicationShutdown, Injectable, Logger } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { parseCronItems, run, type Runner } from 'graphile-worker';
import pTimeout from 'p-timeout';
import type { Pool } from 'pg';
import { formatErrorForLog } from '../common/errors.js';
import type { Environment } from '../config/environment.js';
import { createPool } from '../database/database.js';
import { queueLogger } from './queue-logger.js';
import { WORKER_POOLS } from './task-definition.js';
import { type RegisteredTask, TASK_TIMEOUT_MS, TaskRegistryService, toTaskList } from './task-registry.service.js';

const RESTART_DELAY_MS = 2_000;
const UNLOCK_INTERVAL_MS = 15_000;
const STALE_LOCK_AGE_MS = TASK_TIMEOUT_MS + 10_000;
/** Longer than a send's timeout, and short enough to leave time for requests before a supervisor sends SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 15_000;

/** Runs queued and scheduled tasks in this process, from `startWorkers` until shutdown. */
@Injectable()
export class TaskRunnerService implements BeforeApplicationShutdown {
  private readonly logger = new Logger(TaskRunnerService.name);
  private readonly shutdownController = new AbortController();
  private readonly runners = new Set<Runner>();
  /** Separate from the requests' pool, because each runner holds one connection for LISTEN. */
  private readonly pool: Pool;
  private loops: Promise<void>[] = [];

  constructor(
    config: ConfigService<Environment, true>,
    private readonly taskRegistryService: TaskRegistryService,
  ) {
    this.pool = createPool(config.get('DATABASE_URL'));
  }

  startWorkers(): void {
    const tasks = this.taskRegistryService.listTasks();
    const workerLoops = WORKER_POOLS.map(({ name, concurrency }) => {
      const poolTasks = tasks.filter(({ definition }) => definition.workerPool === name);
      // A runner stops when the database restarts, so it is started again.
      return this.repeatUntilShutdown(() => this.runWorkerPool(poolTasks, concurrency), RESTART_DELAY_MS);
    });
    this.loops = [...workerLoops, this.repeatUntilShutdown(() => this.releaseStaleLocks(), UNLOCK_INTERVAL_MS)];
  }

  /** A task that outlasts the timeout is run again once its lock is stale. */
  async beforeApplicationShutdown(): Promise<void> {
    await pTimeout(this.stopWorkers(), {
      milliseconds: SHUTDOWN_TIMEOUT_MS,
      fallback: () => this.logger.warn(`The workers did not stop within ${SHUTDOWN_TIMEOUT_MS} ms`),
    });
  }

  private async stopWorkers(): Promise<void> {
    this.shutdownController.abort();
    await Promise.allSettled([...this.runners].map((runner) => runner.stop()));
    await Promise.all(this.loops);
    await this.pool.end();
  }

  private async repeatUntilShutdown(operation: () => Promise<void>, intervalMs: number): Promise<void> {
    const { signal } = this.shutdownController;
    while (!signal.aborted) {
      await operation().catch((error: unknown) => this.logger.warn(formatErrorForLog(error)));
      // The delay rejects at shutdown, which the loop condition then detects.
      await delay(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  private async runWorkerPool(tasks: RegisteredTask[], concurrency: number): Promise<void> {
    const cronItems = tasks.flatMap(({ definition: { name, schedule } }) =>
      schedule ? [{ task: name, match: schedule.cron, options: { backfillPeriod: schedule.backfillPeriodMs } }] : [],
    );
    const runner = await run({
      pgPool: this.pool,
      logger: queueLogger,
      concurrency,
      noHandleSignals: true,
      taskList: toTaskList(tasks),
      parsedCronItems: parseCronItems(cronItems),
      // After a lost connection, a batched release stops only the runner; an unbatched one ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });

    if (this.shutdownController.signal.aborted) {
      await runner.stop();
      return;
    }
    this.runners.add(runner);
    await runner.promise.finally(() => this.runners.delete(runner));
  }

  /** A lock that outlives the task timeout belongs to a killed process, and would otherwise stay for 4 hours. */
  private async releaseStaleLocks(): Promise<void> {
    await this.pool.query(
      `select graphile_worker.force_unlock_workers(array(
        select distinct locked_by from graphile_worker.jobs where locked_at < now() - $1 * interval '1 millisecond'
      ))`,
      [STALE_LOCK_AGE_MS],
    );
  }
}
