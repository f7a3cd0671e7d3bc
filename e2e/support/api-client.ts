import type { SignInResult } from '../../mobile/src/api/generated/index.js';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export class ApiClient {
  constructor(
    private readonly baseUrl: string,
    private readonly headers: Record<string, string> = {},
  ) {}

  sendRequest(method: Method, path: string, body?: object): Promise<Response> {
    if (body === undefined || body instanceof FormData) {
      return fetch(this.baseUrl + path, { method, headers: this.headers, body });
    }

    const headers = { ...this.headers, 'Content-Type': 'application/json' };
    return fetch(this.baseUrl + path, { method, headers, body: JSON.stringify(body) });
  }

  /** Rejects unless the status is 2xx. */
  async fetchJson<Result>(method: Method, path: string, body?: object): Promise<Result> {
    const response = await this.sendRequest(method, path, body);
    const responseText = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${responseText}`);
    }
    return JSON.parse(responseText || 'null');
  }
}

export class Account extends ApiClient {
  readonly email: string;

  constructor(
    baseUrl: string,
    readonly session: SignInResult,
  ) {
    super(baseUrl, { Authorization: `Bearer ${session.token}` });
    this.email = session.user.email;
  }
}
