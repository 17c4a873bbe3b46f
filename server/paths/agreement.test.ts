import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import * as fc from 'fast-check';

import { followPath } from '../../model/paths/path.util.ts';
import { relationTypeSchema } from '../../model/titles/title.model.ts';
import { wholeFeedOf } from '../feed/testing/feed-client.ts';
import type { ApiClient } from '../testing/api-client.ts';
import { show, startTestServer } from '../testing/test-server.ts';

const NAMES = ['', ' Season 2', ' III', ': The Long Night', ' the Movie', ' OVA', ' (2020)'];
const BUILDS = {
  tv: { episodeCount: 12, episodeMinutes: 24 },
  ona: { episodeCount: 12, episodeMinutes: 24 },
  movie: { episodeCount: 1, episodeMinutes: 100 },
  ova: { episodeCount: 2, episodeMinutes: 30 },
  special: { episodeCount: 1, episodeMinutes: 5 },
} as const;

const tangle = fc.array(
  fc.record({
    name: fc.option(fc.constantFrom(...NAMES)),
    format: fc.constantFrom('tv', 'tv', 'tv', 'ona', 'movie', 'movie', 'ova', 'special'),
    startDate: fc.constantFrom(
      undefined,
      '2001',
      '2001-04-01',
      '2002-01-05',
      '2003-07-01',
      '2005-01-01',
      '2020-01-01',
    ),
    popularity: fc.integer({ min: 100_000, max: 100_009 }),
    links: fc.array(
      fc.tuple(fc.constantFrom('prequel', 'prequel', ...relationTypeSchema.options), fc.nat(6)),
      { maxLength: 2 },
    ),
  }),
  { minLength: 3, maxLength: 7 },
);

/** Generated clusters of titles, each in its own hundred of ids and under its own name. */
const titles = (await fc.sample(tangle, { seed: 13, numRuns: 40 })).flatMap((rows, cluster) => {
  const first = 100 * (cluster + 1);
  const stem = `Saga${'abcdefgh'[cluster % 8]}${'abcde'[cluster >> 3]} Nights`;
  return rows.map(({ name, links, ...facts }, at) =>
    show(first + at, {
      ...facts,
      ...BUILDS[facts.format],
      ...(name !== null && { name: stem + name }),
      synopsis: 'What happens.',
      relations: links.map(([type, other]) => ({ type, malId: first + other })),
    }),
  );
});
const server = await startTestServer({ titles });
after(server.stop);
const franchiseIds = () => [
  ...new Set([...server.ctx.catalog.current.placements.values()].map(({ franchiseId }) => franchiseId)),
];

const isHidden = async (viewer: ApiClient, id: string): Promise<boolean> =>
  (await viewer.get(`/titles/${id}`)).synopsisHidden;

/** Watches a franchise by its marker. At each step the other features must name the same title. */
async function assertAgreement(franchiseId: string, cards: Set<string>): Promise<void> {
  const nodes = (await reader.get(`/paths/${franchiseId}`)).nodes.filter(({ isApart }) => !isApart);
  const required: string[] = nodes.filter(({ kind }) => kind === 'required').map(({ title }) => title.id);
  const offered = nodes.map(({ title }) => title.id).filter((id) => cards.has(id));
  assert.deepEqual(offered, required.slice(0, 1), `the card of ${franchiseId}`);
  for (const id of required.slice(1))
    assert.ok(await isHidden(reader, id), `${id} is hidden from a newcomer`);
  if (required.length === 1) return assert.equal(await isHidden(reader, required[0]), false);

  const viewer = await server.signIn();
  const seen = new Set<string>();
  const completed = { status: 'completed', progress: 0, furthest: 0, rating: null } as const;
  for (;;) {
    const here = followPath(nodes, (id) => (seen.has(id) ? completed : undefined)).here?.title.id;
    if (!here) return;
    const upNext = (await viewer.get('/feed/up-next')).items.map(({ title }) => title.id);
    assert.deepEqual(upNext, seen.size ? [here] : [], `Up next in ${franchiseId} after ${[...seen]}`);
    assert.equal(await isHidden(viewer, here), false, `${here} is open at the marker`);
    await viewer.sync('list', [{ titleId: here, status: 'completed' }]);
    seen.add(here);
  }
}

const reader = await server.signIn();

async function assertAllAgree(ids: string[]): Promise<void> {
  const cards = new Set((await wholeFeedOf(await server.signIn(), 'gems=0')).map((malId) => `mal-${malId}`));
  for (const id of ids) await assertAgreement(id, cards);
}

test('feed, Up next, shield and path agree on what comes first and next, in any tangle of links and names', () =>
  assertAllAgree(franchiseIds()));

test('they still agree once a curator has turned a path back to front', async () => {
  const curator = await server.signIn({ isCurator: true });
  const large = franchiseIds()
    .filter((id) => server.ctx.catalog.current.franchise(id).length > 3)
    .slice(0, 8);
  assert.equal(large.length, 8);
  for (const id of large) {
    const { revision, chapters } = await curator.get(`/curator/paths/${id}`);
    const steps = chapters.flatMap((chapter) => chapter.steps).reverse();
    await curator.call('PUT', `/curator/paths/${id}`, { revision, chapters: [{ name: 'Backwards', steps }] });
  }
  await assertAllAgree(large);
});
