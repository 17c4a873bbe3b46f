import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, else the text. */
  body: any;
}

/** Talks to a running server over HTTP, as the app does. */
export class ApiClient {
  url: string;
  token: string;
  profile: any;

  constructor(url: string, token = '', profile: any = undefined) {
    this.url = url;
    this.token = token;
    this.profile = profile;
  }

  get uid(): string {
    return this.profile.uid;
  }

  async request(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const isBytes = body instanceof Uint8Array;
    const response = await fetch(`${this.url}/api${path}`, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && {
          'content-type': isBytes ? 'application/octet-stream' : 'application/json',
        }),
        ...headers,
      },
      body: isBytes ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  /** The body of a call that must succeed. */
  async call(method: string, path: string, body?: unknown): Promise<any> {
    const reply = await this.request(method, path, body);
    if (reply.status >= 300)
      assert.fail(`${method} ${path} answered ${reply.status}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  get(path: string): Promise<any> {
    return this.call('GET', path);
  }

  /** Sends writes of one op that must all be accepted. */
  async sync(op: string, payloads: unknown[], at: Date = this.#nextTime()): Promise<void> {
    const writes = payloads.map((payload) => ({
      id: randomUUID(),
      op,
      payload,
      updatedAt: at.toISOString(),
    }));
    for (let start = 0; start < writes.length; start += 500) {
      const { results } = await this.call('POST', '/sync', { writes: writes.slice(start, start + 500) });
      assert.deepEqual(
        results.filter((result: any) => !result.ok),
        [],
      );
    }
  }

  async entry(titleId: string): Promise<any> {
    return (await this.get('/list')).entries.find((entry: any) => entry.titleId === titleId);
  }

  /** The server's clock, where a test has moved it. */
  now = (): Date => new Date();

  #lastTime = 0;
  #nextTime(): Date {
    this.#lastTime = Math.max(this.#lastTime + 1, this.now().getTime());
    return new Date(this.#lastTime);
  }
}

export interface Account {
  subject?: string;
  region?: string;
  timeZone?: string;
}

/** Signs in locally: a new account, unless the subject has one. */
export async function signIn(
  url: string,
  { subject = randomUUID(), region, timeZone }: Account = {},
): Promise<ApiClient> {
  const session = await new ApiClient(url).call('POST', '/auth/session', {
    provider: 'dev',
    subject,
    region,
    timeZone,
  });
  return new ApiClient(url, session.token, session.profile);
}
