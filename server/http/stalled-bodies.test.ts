import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { after, describe, test } from 'node:test';

import { startTestServer } from '../testing/test-server.ts';
import { STALL_MS } from './stalled-bodies.ts';

const server = await startTestServer();
after(() => server.stop());

/** Announces a body, sends one byte and then `eachSecond`, and gives the reply's status once the server hangs up. */
async function sendSlowly(path: string, { token = '', length = 20_000, eachSecond = 0 } = {}) {
  const { hostname, port, host } = new URL(server.url);
  const socket = connect(Number(port), hostname);
  const headers = [
    `Host: ${host}`,
    `Authorization: Bearer ${token}`,
    'Content-Type: application/json',
    `Content-Length: ${length}`,
  ];
  socket.write(`POST /api${path} HTTP/1.1\r\n${headers.join('\r\n')}\r\n\r\n `);
  let [left, reply] = [length - 1, ''];
  const drip = setInterval(() => {
    const bytes = Math.min(left, eachSecond);
    left -= bytes;
    socket.write(' '.repeat(bytes));
  }, 1000);
  socket.on('data', (data) => {
    reply += data;
    if (!left) socket.end();
  });
  await once(socket, 'close').catch(() => undefined);
  clearInterval(drip);
  return Number(reply.split(' ')[1]);
}

describe('a body', { concurrency: true, timeout: 12 * STALL_MS }, () => {
  test('that stalls is timed out, 400 at once and with no account', async () => {
    const statuses = await Promise.all(Array.from({ length: 400 }, () => sendSlowly('/auth/session')));
    assert.deepEqual([...new Set(statuses)], [408]);
  });

  test('that drips is timed out, and so is the rest of one that was refused', async () => {
    assert.deepEqual(
      await Promise.all([sendSlowly('/auth/session', { eachSecond: 1 }), sendSlowly('/sync')]),
      [408, 401],
    );
  });

  test('from a stranger is refused at once if it is large', async () => {
    assert.equal(await sendSlowly('/auth/session', { length: 600_000 }), 413);
  });

  test('that stalls no longer holds up its viewer’s next upload', async () => {
    const viewer = await server.signIn();
    assert.equal(await sendSlowly('/import/file', { token: viewer.token }), 408);
    await viewer.call('POST', '/backup/check', Buffer.from(JSON.stringify(await viewer.get('/backup'))));
  });

  test('that comes slowly but steadily is read to its end', async () => {
    const { token } = await server.signIn();
    // Blanks are no JSON.
    assert.equal(await sendSlowly('/sync', { token, length: 120_000, eachSecond: 10_000 }), 400);
  });
});
