import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { array, assert as holds, asyncProperty, constantFrom, integer, record } from 'fast-check';

import { numbersOf } from '../../model/tags/episode-range.util.ts';
import { resolveTag, TAG_CHOICES } from '../../model/tags/tag.util.ts';
import { DAILY_VOTES } from '../../model/tags/vote.model.ts';
import type { ApiClient } from '../testing/api-client.ts';
import { show, startTestServer } from '../testing/test-server.ts';
import { recountVotes } from './recount.ts';
import { tagTallies } from './tags.tables.ts';
import { castByOthers, episodesOf, errorsOf, write } from './testing/voting.ts';

const server = await startTestServer();
after(server.stop);
const reader = await server.signIn();
/** Past the limit of an account's first week. */
const veteran = () => server.signIn({ createdAt: new Date('2020-01-01') });

let lastMalId = 0;
async function newTitle(facts = {}, episodes: any[] = []): Promise<string> {
  const malId = ++lastMalId;
  await server.addToCatalog({
    titles: [show(malId, facts)],
    episodes: episodes.map((row) => ({ malId, ...row })),
  });
  return `mal-${malId}`;
}

const range = (titleId: string, from: number, to: number, choice: string | null, at?: number) =>
  write('vote-range', { titleId, from, to, choice }, at);
const choicesOf = async (viewer: ApiClient, titleId: string) =>
  (await episodesOf(viewer, titleId)).map(({ myVote }) => myVote);

/** The counts shown must be those of the votes that the remaining accounts hold. */
async function assertExact(titleId: string, ballots: (string | null)[][]): Promise<void> {
  for (const [index, { votes, tag }] of (await episodesOf(reader, titleId)).entries()) {
    const count = (choice: string) => ballots.filter((ballot) => ballot[index] === choice).length;
    const recount = { canon: count('canon'), mixed: count('mixed'), filler: count('filler') };
    assert.deepEqual({ votes, tag }, { votes: recount, tag: resolveTag(recount, null) });
  }
}

test('the fifth vote decides, and the seed returns when it is withdrawn', async () => {
  const id = await newTitle({}, [{ number: 1, seedTag: 'canon' }]);
  await castByOthers(server, `${id}:1`, ['filler', 'filler', 'filler', 'canon']);
  const viewer = await server.signIn();
  const standingAfter = async (choice: string | null) => {
    await viewer.call('PUT', '/votes', { episodeId: `${id}:1`, choice });
    const { tag, votes, myVote } = await viewer.get(`/episodes/${id}:1`);
    return [tag, Object.values(votes), myVote];
  };
  assert.deepEqual(await standingAfter('filler'), ['filler', [1, 0, 4], 'filler']);
  assert.deepEqual(await standingAfter('filler'), ['filler', [1, 0, 4], 'filler']);
  assert.deepEqual(await standingAfter('canon'), ['filler', [2, 0, 3], 'canon']);
  assert.equal((await reader.get(`/episodes/${id}:1`)).myVote, null);
  assert.deepEqual(await standingAfter(null), ['canon', [1, 0, 3], null]);
});

test('the later write wins in any order, withdrawals included, and a replay changes nothing', async () => {
  const id = await newTitle({ episodeCount: 4 });
  const writes = [
    range(id, 1, 4, 'canon', 1000),
    range(id, 2, 3, 'filler', 2000),
    range(id, 3, 3, null, 3000),
  ];
  const [together, backwards] = [await server.signIn(), await server.signIn()];
  await Promise.all([errorsOf(together, writes.toReversed()), errorsOf(together, writes)]);
  for (const each of [...writes.toReversed(), ...writes]) await errorsOf(backwards, [each]);
  const expected = ['canon', 'filler', null, 'canon'];
  assert.deepEqual(await choicesOf(together, id), expected);
  assert.deepEqual(await choicesOf(backwards, id), expected);
  await assertExact(id, [expected, expected]);
});

test('a vote from a clock far ahead does not outlast the next one', async () => {
  const id = await newTitle({ episodeCount: 1 });
  const viewer = await server.signIn();
  await errorsOf(viewer, [write('vote', { episodeId: `${id}:1`, choice: 'canon' }, '2099-01-01')]);
  await viewer.get('/profile');
  await viewer.sync('vote', [{ episodeId: `${id}:1`, choice: 'mixed' }], new Date(Date.now() + 1));
  assert.deepEqual(await choicesOf(viewer, id), ['mixed']);
});

test('a bad vote is refused with its cause, and changes nothing', async () => {
  const id = await newTitle();
  const airing = await newTitle({ status: 'airing' }, [{ number: 3, airsAt: '2099-01-01T00:00:00Z' }]);
  const upcoming = await newTitle({ status: 'upcoming', startDate: '2099' });
  const viewer = await server.signIn();
  for (const [episodeId, choice, status, cause] of [
    [`${id}:1`, 'great', 400, /choice/],
    [`${id}:1`, undefined, 400, /choice/],
    [`${id}:13`, 'canon', 422, /ends at episode 12/],
    [`${id}:0`, 'canon', 404, /no episode/],
    ['mal-999999:1', 'canon', 404, /no title/],
    [`${airing}:3`, 'canon', 422, /Episode 3 .* has not aired yet/],
    [`${upcoming}:1`, 'canon', 422, /has not aired yet/],
  ] as const) {
    const reply = await viewer.request('PUT', '/votes', { episodeId, choice });
    assert.equal(reply.status, status, episodeId);
    assert.match(reply.body.message, cause);
    assert.match((await errorsOf(viewer, [write('vote', { episodeId, choice })]))[0] ?? '', cause);
  }
  const errors = await errorsOf(viewer, [
    range(id, 10, 13, 'filler'),
    range(id, 5, 2, 'filler'),
    range(airing, 1, 2, 'canon'),
  ]);
  assert.deepEqual(errors, [
    `Show ${id.slice(4)} ends at episode 12.`,
    'payload.to: must not be before "from"',
    null,
  ]);
  await assertExact(id, []);
  await assertExact(airing, [['canon', 'canon']]);
});

test("where the catalogue does not say what has aired, votes reach the viewer's own progress", async () => {
  const id = await newTitle({ status: 'airing', episodeCount: undefined });
  const viewer = await server.signIn();
  const writes = [
    range(id, 1, 3, 'canon'),
    range(id, 4, 4, 'canon'),
    write('list', { titleId: id, progress: 3 }),
  ];
  const [within, beyond] = await errorsOf(viewer, writes);
  assert.equal(within, null);
  assert.match(beyond ?? '', /Log it as watched/);
  assert.deepEqual(await choicesOf(viewer, id), ['canon', 'canon', 'canon']);
  assert.deepEqual(await episodesOf(reader, id), []);
});

test('the daily limit refuses what passes it, keeps what fits, and ends after 24 hours', async (t) => {
  t.after(() => server.setTime(new Date()));
  const id = await newTitle({ episodeCount: DAILY_VOTES / 2 });
  const viewer = await veteran();
  const all = (choice: string) => range(id, 1, DAILY_VOTES / 2, choice);
  const errors = await errorsOf(viewer, [
    all('canon'),
    range(id, 2, DAILY_VOTES / 2, 'mixed'),
    all('filler'),
  ]);
  assert.deepEqual(errors.slice(0, 2), [null, null]);
  assert.match(errors[2] ?? '', /limit of 5,000 episode votes/);

  const put = (choice: string) => viewer.request('PUT', '/votes', { episodeId: `${id}:1`, choice });
  assert.equal((await put('filler')).status, 200);
  const refused = await put('mixed');
  assert.deepEqual([refused.status, refused.body.code], [429, 'vote_limit']);
  assert.match((await errorsOf(viewer, [range(id, 1, 1, 'mixed')]))[0] ?? '', /limit/);
  assert.deepEqual((await choicesOf(viewer, id)).slice(0, 2), ['filler', 'mixed']);
  server.setTime(new Date(Date.now() + 24 * 3600_000));
  assert.equal((await put('mixed')).status, 200);
});

test('after any votes, changes, discards and deletions, the counts equal a recount', async () => {
  const curator = await server.signIn({ isCurator: true });
  const episode = integer({ min: 1, max: 4 });
  const step = record({
    voter: integer({ min: 0, max: 6 }),
    action: constantFrom('range', 'range', 'range', 'range', 'vote', 'vote', 'discard', 'delete'),
    from: episode,
    to: episode,
    choice: constantFrom(...TAG_CHOICES, null),
  });
  const rule = asyncProperty(array(step, { minLength: 20, maxLength: 40 }), async (steps) => {
    const titleId = await newTitle({ episodeCount: 4 });
    const accounts = new Map<number, { viewer: ApiClient; ballot: (string | null)[] }>();
    for (const [index, { voter, action, from, to, choice }] of steps.entries()) {
      server.setTime(new Date(server.ctx.now().getTime() + 5));
      const account = accounts.get(voter) ?? { viewer: await server.signIn(), ballot: [] };
      accounts.set(voter, account);
      const { viewer, ballot } = account;
      if (action === 'vote') {
        await viewer.call('PUT', '/votes', { episodeId: `${titleId}:${from}`, choice });
        ballot[from - 1] = choice;
      } else if (action === 'range') {
        const span = { from: Math.min(from, to), to: Math.max(from, to) };
        await viewer.sync('vote-range', [{ titleId, ...span, choice }]);
        numbersOf(span).forEach((number) => (ballot[number - 1] = choice));
      } else if (action === 'discard') {
        await curator.call('DELETE', `/curator/tags/voters/${viewer.uid}`);
        ballot.length = 0;
      } else {
        await viewer.call('DELETE', '/account');
        accounts.delete(voter);
      }
      if (index % 5 === 4 || index === steps.length - 1)
        await assertExact(
          titleId,
          [...accounts.values()].map((each) => each.ballot),
        );
    }
  });
  await holds(rule, { seed: 1, numRuns: 15 }).finally(() => server.setTime(new Date()));
});

test('overlapping ranges, deletions, discards and a recount at once leave exact counts', async () => {
  const ids = [await newTitle({ episodeCount: 150 }), await newTitle({ episodeCount: 150 })];
  const curator = await server.signIn({ isCurator: true });
  const voters = await Promise.all(Array.from({ length: 18 }, veteran));
  const hasLeft = (index: number) => index % 3 === 0;

  // Each voter meets the titles and episodes in another order, with a mix of new and changed votes.
  async function act(voter: ApiClient, index: number) {
    for (let round = 0; round < 4; round++) {
      const from = 1 + ((index * 37 + round * 53) % 90);
      const writes = (index % 2 ? ids : ids.toReversed()).map((id) =>
        range(id, from, from + 60, TAG_CHOICES[(index + round) % 3]),
      );
      assert.deepEqual(await errorsOf(voter, writes), [null, null]);
      if (index === 1) await curator.call('DELETE', `/curator/tags/voters/${voters[2].uid}`);
      if (index === 4 && round === 1) await recountVotes(server.ctx.db);
    }
    if (!hasLeft(index)) return;
    const [last] = await Promise.all([
      voter.request('PUT', '/votes', { episodeId: `${ids[0]}:75`, choice: 'mixed' }),
      voter.call('DELETE', '/account'),
    ]);
    assert.ok([200, 401].includes(last.status));
  }
  await Promise.all(voters.map(act));

  const remaining = voters.filter((_, index) => !hasLeft(index));
  for (const id of ids)
    await assertExact(id, await Promise.all(remaining.map((voter) => choicesOf(voter, id))));
});

test('a recount rebuilds lost tallies', async () => {
  const id = await newTitle({ episodeCount: 1 });
  await castByOthers(server, `${id}:1`, ['canon', 'filler']);
  await server.ctx.db.delete(tagTallies);
  await recountVotes(server.ctx.db);
  await assertExact(id, [['canon'], ['filler']]);
});
