import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { eq, sql } from 'drizzle-orm';

import { formatCardCode } from '../../model/taste-card/card-code.util.ts';
import { show, startTestServer } from '../testing/test-server.ts';
import { tasteCards } from './taste-card.tables.ts';

const season = (number: number) =>
  show(10 + number, {
    startDate: `${2010 + number}-01-01`,
    genres: ['Action'],
    relations: number > 1 ? [{ malId: 9 + number, type: 'prequel' }] : [],
  });
const MANY = Array.from({ length: 50 }, (_, index) => 100 + index);
const server = await startTestServer({
  titles: [
    show(1, { genres: ['Drama'], studios: ['Kite'], voiceActors: ['Aoi'] }),
    show(2, { genres: ['Drama'], studios: ['Lantern'] }),
    show(3, { genres: ['Comedy'] }),
    show(4, { genres: ['Comedy'] }),
    show(5, { genres: ['Comedy'] }),
    show(6, { genres: ['Erotica'], studios: ['Velvet'], adult: true, status: 'airing' }),
    ...[1, 2, 3, 4].map(season),
    ...MANY.map((malId) => show(malId, { studios: [`Studio ${malId}`] })),
    show(15, { format: 'movie', relations: [{ malId: 11, type: 'parent_story' }] }),
  ],
});
after(server.stop);

async function viewerWith(ratings: Record<number, number>) {
  const viewer = await server.signIn();
  const entries = Object.entries(ratings).map(([id, rating]) => ({
    titleId: `mal-${id}`,
    status: 'completed',
    rating,
  }));
  await viewer.sync('list', entries);
  return viewer;
}
const cardOf = async (viewer: any) => (await viewer.call('POST', '/taste-card')).card;
const codeOf = async (ratings: Record<number, number>) => (await cardOf(await viewerWith(ratings))).code;
const ids = (titles: any[]) => titles.map(({ id }) => id);

test('a card shows liked tastes and titles rated 8 or more, and nothing adult', async () => {
  const card = await cardOf(await viewerWith({ 1: 10, 2: 7, 3: 2, 6: 10 }));
  assert.deepEqual(card.top, { genre: ['Drama'], studio: ['Kite', 'Lantern'], voiceActor: ['Aoi'] });
  assert.deepEqual(ids(card.loved), ['mal-1']);
  assert.equal(await cardOf(await viewerWith({ 3: 2, 6: 10 })), null);
});

test('compare gives the cosine, what is shared, and three unseen loved titles', async () => {
  const code = await codeOf({ 1: 10, 3: 10, 4: 9, 5: 8, 11: 8 });
  const viewer = await viewerWith({ 1: 10, 2: 10 });
  const reply = await viewer.get(`/compare?code=${formatCardCode(code).toLowerCase()}`);
  // Theirs: Drama, Kite and Aoi 1, Comedy 7/3, Action 5/9. Mine: Drama 2, Kite, Lantern and Aoi 1.
  assert.equal(
    reply.overlap,
    Math.round((100 * 4) / Math.hypot(1, 1, 1, 7 / 3, 5 / 9) / Math.hypot(2, 1, 1, 1)),
  );
  assert.deepEqual([reply.sharedGenres, reply.sharedStudios], [['Drama'], ['Kite']]);
  assert.deepEqual(ids(reply.suggestions), ['mal-3', 'mal-4', 'mal-5']);
});

test('a viewer who likes nothing yet gets suggestions and no percentage', async () => {
  const reply = await (await server.signIn()).get(`/compare?code=${await codeOf({ 1: 9 })}`);
  assert.deepEqual([reply.overlap, ids(reply.suggestions)], [null, ['mal-1']]);
});

for (const [name, list, offered] of [
  ['one title of a franchise, and no adult title', [], ['mal-11']],
  ['nothing of a dropped story', [{ titleId: 'mal-11', status: 'dropped' }], []],
  [
    'no planned season 4 during season 1',
    [
      { titleId: 'mal-11', progress: 3 },
      { titleId: 'mal-15', status: 'completed' },
      { titleId: 'mal-14', status: 'planned' },
    ],
    [],
  ],
  ['season 2 once season 1 is completed', [{ titleId: 'mal-11', status: 'completed' }], ['mal-12']],
] as const) {
  test(`compare offers ${name}`, async () => {
    const code = await codeOf({ 6: 10, 11: 9, 12: 9, 14: 10, 15: 8 });
    const viewer = await server.signIn();
    await viewer.sync('list', [...list]);
    assert.deepEqual(ids((await viewer.get(`/compare?code=${code}`)).suggestions), offered);
  });
}

test('friends see the snapshot until its owner updates it', async () => {
  const [owner, friend] = [await viewerWith({ 1: 9 }), await server.signIn()];
  const { code, outdated } = await cardOf(owner);
  assert.equal(outdated, false);
  await owner.sync('list', [{ titleId: 'mal-3', rating: 10 }]);
  assert.equal((await cardOf(owner)).outdated, true);
  assert.deepEqual(ids((await friend.get(`/compare?code=${code}`)).suggestions), ['mal-1']);

  const { card } = await owner.call('PUT', '/taste-card');
  assert.deepEqual([card.code, card.outdated], [code, false]);
  assert.deepEqual(ids((await friend.get(`/compare?code=${code}`)).suggestions), ['mal-3', 'mal-1']);
});

const allRated = (malIds: number[], rating: number) => Object.fromEntries(malIds.map((id) => [id, rating]));

test('compare looks past the top five studios, and past the first 20 loved titles', async () => {
  const card = await cardOf(await viewerWith(allRated(MANY, 10)));
  assert.deepEqual([card.top.studio.length, card.liked.studio.length, card.loved.length], [5, 50, 50]);
  const friend = await viewerWith({ ...allRated(MANY.slice(0, 20), 5), 149: 10 });
  const reply = await friend.get(`/compare?code=${card.code}`);
  assert.deepEqual(
    [reply.sharedStudios, ids(reply.suggestions)],
    [['Studio 149'], ['mal-120', 'mal-121', 'mal-122']],
  );
});

test('a card shared with only its top five reveals no more until it is updated', async () => {
  const [owner, friend] = [await viewerWith(allRated(MANY, 10)), await viewerWith({ 149: 10 })];
  const { code } = await cardOf(owner);
  await server.ctx.db
    .update(tasteCards)
    .set({ snapshot: sql`snapshot - 'liked' - 'madeOn'` })
    .where(eq(tasteCards.code, code));
  const { liked, top, outdated } = await cardOf(owner);
  assert.deepEqual([liked.studio, outdated], [top.studio, true]);
  const before = await friend.get(`/compare?code=${code}`);
  assert.deepEqual([before.sharedStudios, before.madeOn, before.isOld], [[], null, true]);
  await owner.call('PUT', '/taste-card');
  assert.deepEqual((await friend.get(`/compare?code=${code}`)).sharedStudios, ['Studio 149']);
});

test('a card is old after 30 days, for its owner and for friends', async (t) => {
  t.after(() => server.setTime(new Date()));
  server.setTime('2041-01-01T12:00:00Z');
  const [owner, friend] = [await viewerWith({ 1: 9 }), await server.signIn()];
  const { code } = await cardOf(owner);
  const ages = async () => {
    const { madeOn, isOld } = await friend.get(`/compare?code=${code}`);
    return [madeOn, isOld, (await cardOf(owner)).isOld];
  };
  assert.deepEqual(await ages(), ['2041-01-01', false, false]);
  server.setTime('2041-02-01T12:00:00Z');
  assert.deepEqual(await ages(), ['2041-01-01', true, true]);
  await owner.call('PUT', '/taste-card');
  assert.deepEqual(await ages(), ['2041-02-01', false, false]);
});

test('two devices that open a new card at once get one code', async () => {
  const owner = await viewerWith({ 1: 9 });
  const [first, second] = await Promise.all([cardOf(owner), cardOf(owner)]);
  assert.equal(first.code, second.code);
});

test("a bad, own, revoked or deleted account's code is refused by name", async () => {
  const [owner, friend] = [await viewerWith({ 1: 9 }), await server.signIn()];
  const refusal = async (viewer: any, code: string) =>
    (await viewer.request('GET', `/compare?code=${code}`)).body.code;
  const { code } = await cardOf(owner);
  assert.equal(await refusal(friend, 'hello'), 'bad_code');
  assert.equal(await refusal(owner, code), 'own_card');

  const { card } = await owner.call('POST', '/taste-card/revoke');
  assert.equal(await refusal(friend, code), 'unknown_card');
  assert.equal((await friend.get(`/compare?code=${card.code}`)).friendName, owner.profile.displayName);
  await owner.call('DELETE', '/account');
  assert.equal(await refusal(friend, card.code), 'unknown_card');
});
