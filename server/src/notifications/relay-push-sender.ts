import { urlToHttpOptions } from 'node:url';
import { type PushData, PushSender } from './push-sender.js';

const RELAY_TIMEOUT_MS = 10_000;

/** Posts each push to the operator's own relay, which forwards it to the phone's push service. */
export class RelayPushSender extends PushSender {
  private readonly endpointUrl: string;
  private readonly headers = new Headers({ 'Content-Type': 'application/json' });

  constructor(relayUrl: string) {
    super();
    // `fetch` refuses a URL that contains credentials, so they are sent in a header.
    const url = new URL(relayUrl);
    const { auth: credentials } = urlToHttpOptions(url);
    if (credentials) {
      this.headers.set('Authorization', `Basic ${Buffer.from(credentials).toString('base64')}`);
    }
    this.endpointUrl = url.origin + url.pathname + url.search;
  }

  async send(token: string, title: string, body: string, data: PushData): Promise<void> {
    const response = await fetch(this.endpointUrl, {
      method: 'POST',
      headers: this.headers,
      body: JSON.stringify({ token, title, body, data }),
      // Following a redirect would turn the POST into a GET, whose success would count as a sent push.
      redirect: 'manual',
      signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
    });
    // Reading the body returns the connection to the pool.
    await response.arrayBuffer();

    if (!response.ok) {
      throw new Error(`PUSH_RELAY_URL responded with status ${response.status}`);
    }
  }
}
