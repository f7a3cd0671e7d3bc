import type { NotificationRow } from '../database/tables/index.js';

export interface PushData {
  kind: NotificationRow['kind'];
  notificationId: string;
  jobId?: string;
  applicationId?: string;
}

export abstract class PushSender {
  /** Rejects when the push was not accepted for delivery. */
  abstract send(token: string, title: string, body: string, data: PushData): Promise<void>;
}
