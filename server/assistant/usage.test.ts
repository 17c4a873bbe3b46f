import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { and, eq } from 'drizzle-orm';

import { startTestServer } from '../testing/test-server.ts';
import { chatMessages } from '../thread/thread.tables.ts';
import { ask } from './testing/ask.ts';

const server = await startTestServer();
after(() => server.stop());

const sendAtOnce = (viewer, count: number, id?: string) =>
  Promise.all(
    Array.from({ length: count }, () => viewer.request('POST', '/assistant', { message: 'Hi', id })),
  );
const answered = (replies) =>
  replies.filter(({ status, body }) => status === 200 && body.includes('event: done')).length;

test('30 simultaneous messages from a free viewer yield exactly 10 answers', async () => {
  const viewer = await server.signIn();
  const replies = await sendAtOnce(viewer, 30);
  assert.equal(answered(replies), 10);
  assert.equal(
    replies.filter(({ status, body }) => status === 429 && body.code === 'daily_limit').length,
    20,
  );
  assert.equal((await viewer.get('/usage')).used, 10);
  assert.equal((await viewer.get('/assistant/messages')).messages.length, 20);
});

test('Pro has 200', async () => {
  assert.equal(answered(await sendAtOnce(await server.signIn({ plan: 'pro' }), 205)), 200);
});

test('a message sent again counts once, at the same moment, a minute later and at the limit', async () => {
  const viewer = await server.signIn();
  server.setTime('2027-03-01T10:00:00Z');
  await sendAtOnce(viewer, 5, 'same');
  server.setTime('2027-03-01T10:01:00Z');
  const again = await ask(viewer, 'Hi', undefined, 'same');
  assert.equal(again.done.usage.used, 1);
  assert.equal((await viewer.get('/assistant/messages')).messages.length, 2);
  await sendAtOnce(viewer, 9);
  assert.equal((await ask(viewer, 'Hi', undefined, 'same')).text, again.text);
});

test('the count resets at local midnight, and a change of zone does not reopen the day', async () => {
  server.setTime('2027-03-01T20:00:00Z');
  const viewer = await server.signIn({ timeZone: 'America/New_York' });
  await sendAtOnce(viewer, 10);
  assert.deepEqual(await viewer.get('/usage'), {
    plan: 'free',
    used: 10,
    limit: 10,
    resetsAt: '2027-03-02T05:00:00.000Z',
  });
  await viewer.call('PATCH', '/profile', { timeZone: 'Asia/Tokyo' });
  server.setTime('2027-03-02T04:59:00Z');
  assert.equal(answered(await sendAtOnce(viewer, 1)), 0);
  server.setTime('2027-03-02T05:00:01Z');
  assert.equal((await ask(viewer, 'Hi')).done.usage.used, 1);
});

test('a question that a stopped server left unanswered is given back, once', async () => {
  server.setTime('2027-04-01T10:00:00Z');
  const viewer = await server.signIn();
  await sendAtOnce(viewer, 9);
  await ask(viewer, 'Hi', undefined, 'lost');
  await server.ctx.db
    .delete(chatMessages)
    .where(and(eq(chatMessages.uid, viewer.uid), eq(chatMessages.key, 'answer:question:lost')));
  assert.equal((await viewer.get('/usage')).used, 10);
  server.setTime('2027-04-01T10:03:00Z');
  const usages = await Promise.all([viewer.get('/usage'), viewer.get('/usage')]);
  assert.deepEqual(
    usages.map(({ used }) => used),
    [9, 9],
  );
  assert.match((await viewer.get('/assistant/messages')).messages[0].failure, /not counted/);
  assert.equal((await ask(viewer, 'Hi', undefined, 'lost')).done.usage.used, 10);
});
