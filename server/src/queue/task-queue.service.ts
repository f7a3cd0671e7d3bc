import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import type { TaskDefinition } from './task-definition.js';

/** Lower values run first. */
export const TASK_PRIORITY = { normal: 0, low: 10 };

@Injectable()
export class TaskQueueService {
  /** Enqueues one task for each payload. They become visible to workers when `transaction` commits. */
  async enqueueTasks<Payload>(
    transaction: Transaction,
    task: TaskDefinition<Payload>,
    payloads: Payload[],
    priority = TASK_PRIORITY.normal,
  ): Promise<void> {
    if (payloads.length === 0) {
      return;
    }

    const specs = JSON.stringify(payloads.map((payload) => ({ identifier: task.name, payload, priority })));
    await transaction.execute(sql`
      select count(*) from graphile_worker.add_jobs(
        array(select json_populate_recordset(null::graphile_worker.job_spec, ${specs}::json))
      )`);
  }
}
