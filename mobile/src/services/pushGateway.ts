import { z } from 'zod';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export const pushDataSchema = z.object({
  kind: z.string(),
  notificationId: z.string(),
  jobId: z.string().nullish(),
  applicationId: z.string().nullish(),
});
export type PushData = z.output<typeof pushDataSchema>;

export interface ReceivedPush {
  data: PushData;
  /** False for a push that only arrived while the app was open. */
  wasTapped: boolean;
}

export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Resolves to the device's push token. */
  register(): Promise<string>;
  /** Returns the function that unsubscribes. */
  onTokenChange(handler: (token: string) => void): () => void;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  onReceive(handler: (push: ReceivedPush) => void): () => void;
}
