import { randomUUID } from 'node:crypto';

import type { ApiClient } from '../../testing/api-client.ts';
import type { TestServer } from '../../testing/test-server.ts';

export async function episodesOf(viewer: ApiClient, titleId: string): Promise<any[]> {
  return (await viewer.get(`/episodes?titleId=${titleId}`)).episodes;
}

/** Has a new account cast each choice on one episode. Returns the accounts. */
export function castByOthers(server: TestServer, episodeId: string, choices: string[]): Promise<ApiClient[]> {
  return Promise.all(
    choices.map(async (choice) => {
      const voter = await server.signIn();
      await voter.call('PUT', '/votes', { episodeId, choice });
      return voter;
    }),
  );
}

export function write(op: string, payload: unknown, at: string | number = Date.now()) {
  return { id: randomUUID(), op, payload, updatedAt: new Date(at).toISOString() };
}

/** Sends writes as one batch. Returns each one's error, or null. */
export async function errorsOf(viewer: ApiClient, writes: unknown[]): Promise<(string | null)[]> {
  return (await viewer.call('POST', '/sync', { writes })).results.map(({ error }: any) => error ?? null);
}
