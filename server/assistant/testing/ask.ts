import assert from 'node:assert/strict';

import type { ApiClient } from '../../testing/api-client.ts';

export function readStream(stream: string) {
  const events = [...stream.matchAll(/^(?:event: (\w+)\n)?data: (.*)$/gm)].map(([, name, data]) => ({
    name,
    data: JSON.parse(data),
  }));
  const pieces: string[] = events.filter(({ name }) => !name).map(({ data }) => data.text);
  const dataOf = (wanted: string) => events.find(({ name }) => name === wanted)?.data;
  return { pieces, text: pieces.join(''), done: dataOf('done'), failed: dataOf('failed') };
}

/** Sends a message that must be accepted, and reads its stream to the end. */
export async function ask(viewer: ApiClient, message: string, titleId?: string, id?: string) {
  const reply = await viewer.request('POST', '/assistant', { message, titleId, id });
  assert.equal(reply.status, 200, JSON.stringify(reply.body));
  return readStream(reply.body);
}
