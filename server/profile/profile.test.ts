import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startTestServer } from '../testing/test-server.ts';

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
