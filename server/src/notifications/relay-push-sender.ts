import { type PushData, PushSender } from './push-sender.js';

const RELAY_TIMEOUT_MS = 10_000;

/** Posts each push to the operator's own relay, which forwards it to the phone's push service. */
export class RelayPushSender extends PushSender {
  constructor(private readonly relayUrl: string) {
    super();
  }

  async send(token: string, title: string, body: string, data: PushData): Promise<void> {
    const response = await fetch(this.relayUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ token, title, body, data }),
      signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
    });
    // Reading the body returns the connection to the pool.
    await response.arrayBuffer();

    if (!response.ok) {
      throw new Error(`PUSH_RELAY_URL responded with status ${response.status}`);
    }
  }
}
