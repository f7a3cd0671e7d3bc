import { z } from 'zod';
import type { DeliveryChannel } from '../database/tables/index.js';
import type { TaskDefinition } from '../queue/task-definition.js';

const payloadSchema = z.object({ deliveryId: z.string() });
export type DeliveryPayload = z.output<typeof payloadSchema>;

export const DELIVERY_TASKS: Record<DeliveryChannel, TaskDefinition<DeliveryPayload>> = {
  push: { name: 'deliverPush', payloadSchema, workerPool: 'push' },
  email: { name: 'deliverEmail', payloadSchema, workerPool: 'email' },
};
