import { z } from 'zod';
import type { TaskDefinition } from '../queue/task-definition.js';

const payloadSchema = z.object({ companyId: z.string(), afterJobId: z.string() });
export type ReindexCompanyNamePayload = z.output<typeof payloadSchema>;

export const REINDEX_COMPANY_NAME_TASK: TaskDefinition<ReindexCompanyNamePayload> = {
  name: 'reindexCompanyName',
  payloadSchema,
  workerPool: 'default',
};
