import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import * as fc from 'fast-check';

import { startTestServer } from '../testing/test-server.ts';
import { mergeSet } from './merge-picks.ts';

const server = await startTestServer();
after(() => server.stop());

test('a new profile is free, and keeps what the viewer changes', async () => {
  const viewer = await server.signIn({ region: 'JP', timeZone: 'Asia/Tokyo' });
  const before = await viewer.get('/profile');
  assert.deepEqual(
    [before.plan, before.isCurator, before.region, before.timeZone],
    ['free', false, 'JP', 'Asia/Tokyo'],
  );
  const change = { region: 'AR', timeZone: 'America/Argentina/Buenos_Aires', ownedServices: ['netflix'] };
  await viewer.call('PATCH', '/profile', change);
  assert.deepEqual(await viewer.get('/profile'), { ...before, ...change });
});

test('a viewer cannot grant themselves a plan or the curator flag, and bad values are named', async () => {
  const viewer = await server.signIn();
  const refusal = async (change) => (await viewer.request('PATCH', '/profile', change)).body.message;
  assert.match(await refusal({ plan: 'pro' }), /plan/);
  assert.match(await refusal({ isCurator: true }), /isCurator/);
  assert.match(await refusal({ timeZone: 'Mars/Olympus' }), /^timeZone: must be an IANA time zone/);
  assert.deepEqual(await viewer.get('/profile'), viewer.profile);
});

test('picks made on several devices at once are all kept, and so is a removal', async () => {
  const favourites = { genre: ['Drama'], studio: [], voiceActor: [] };
  const was = { ownedServices: ['hulu'], favourites };
  const viewer = await server.signIn(was);
  await Promise.all(
    [
      { ownedServices: ['hulu', 'netflix'] },
      { ownedServices: ['hulu', 'hidive'] },
      { ownedServices: [] },
      { favourites: { ...favourites, studio: ['Bones'] } },
      { favourites: { ...favourites, genre: ['Drama', 'Action'] } },
    ].map((change) => viewer.call('PATCH', '/profile', { ...change, was })),
  );
  const saved = await viewer.get('/profile');
  assert.deepEqual(saved.ownedServices.sort(), ['hidive', 'netflix']);
  assert.deepEqual(saved.favourites, { genre: ['Drama', 'Action'], studio: ['Bones'], voiceActor: [] });
});

test('a merge that would pass the limit is refused', async () => {
  const viewer = await server.signIn({
    ownedServices: Array.from({ length: 50 }, (_, index) => `s${index}`),
  });
  const { status } = await viewer.request('PATCH', '/profile', {
    ownedServices: ['more'],
    was: { ownedServices: [] },
  });
  assert.deepEqual([status, (await viewer.get('/profile')).ownedServices.length], [400, 50]);
});

test('two edits of one set give the same in either order, and sending one again changes nothing', async () => {
  const set = fc.shuffledSubarray([...'abcdef']);
  await fc.assert(
    fc.property(set, set, set, (was, one, other) => {
      const both = mergeSet(one, was, other);
      assert.deepEqual(both.toSorted(), mergeSet(other, was, one).toSorted());
      assert.deepEqual(mergeSet(both, was, other), both);
    }),
    { seed: 17 },
  );
});
