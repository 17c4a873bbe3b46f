import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface MockReply {
  status?: number;
  headers?: Record<string, string>;
  /** Text is sent as it is. */
  body?: unknown;
}

/** The request is taken, and never answered. */
export const SILENCE: MockReply = {};

/** A source on loopback. Change `shows`, or set `intercept` to answer a request otherwise. */
export async function startMockSource<Show>(
  prefix: string,
  answer: (shows: Show[], url: URL, headers: IncomingHttpHeaders) => MockReply,
) {
  const server = createServer((request, response) => {
    const path = request.url!.replace(prefix, '');
    mock.requests.push({ path, at: performance.now() });
    const reply =
      mock.intercept(path) ?? answer(mock.shows, new URL(request.url!, mock.url), request.headers);
    if (reply === SILENCE) return;
    response.writeHead(reply.status ?? 200, { 'content-type': 'application/json', ...reply.headers });
    response.end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const mock = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}${prefix}`,
    shows: [] as Show[],
    requests: [] as { path: string; at: number }[],
    intercept: (_path: string): MockReply | undefined => undefined,
    /** The ids whose whole record was asked for, in order. */
    fetchedTitles: (): number[] =>
      mock.requests.flatMap(({ path }) => /^\/anime\/(\d+)(?:\/full|\?)/.exec(path)?.[1] ?? []).map(Number),
    async stop() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
  return mock;
}
