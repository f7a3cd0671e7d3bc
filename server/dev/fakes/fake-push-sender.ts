import { type PushData, PushSender } from '../../src/notifications/push-sender.js';

export interface SentPush {
  token: string;
  title: string;
  body: string;
  data: PushData;
}

/** Keeps each push in memory until the app's fake gateway collects it. */
export class FakePushSender extends PushSender {
  sentPushes: SentPush[] = [];

  send(token: string, title: string, body: string, data: PushData): Promise<void> {
    this.sentPushes.push({ token, title, body, data });
    return Promise.resolve();
  }

  dequeuePushes(token: string): SentPush[] {
    const pushes = this.sentPushes.filter((push) => push.token === token);
    this.sentPushes = this.sentPushes.filter((push) => push.token !== token);
    return pushes;
  }
}
