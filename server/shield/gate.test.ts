import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { EPISODES, SEQUEL_SYNOPSIS, SYNOPSIS } from './testing/sample-story.ts';
import { startTestServer } from '../testing/test-server.ts';
import { AIRING, RECAP_FILM, sampleCatalog, SEQUEL, SERIES, viewerAt } from './testing/sample-catalog.ts';

const server = await startTestServer(sampleCatalog);
after(() => server.stop());

async function openEpisodes(viewer): Promise<number[]> {
  const { episodes } = await viewer.get(`/episodes?titleId=${SERIES}`);
  return episodes.filter(({ name, summary }) => name || summary).map(({ number }) => number);
}

const synopsisOf = async (viewer, titleId: string) => (await viewer.get(`/titles/${titleId}`)).synopsis;

test("names and summaries stop at the viewer's episode, and another viewer's progress opens none", async () => {
  assert.deepEqual(await openEpisodes(await viewerAt(server, 3)), [1, 2, 3]);
  assert.deepEqual(await openEpisodes(await server.signIn()), []);
});

test('a correction or a removal hides text again, and a rewatch does not', async () => {
  const viewer = await viewerAt(server, 6);
  await viewer.sync('correct', [{ titleId: SERIES, progress: 0, furthest: 6, status: 'watching' }]);
  assert.equal((await openEpisodes(viewer)).length, 6);
  assert.equal(await synopsisOf(viewer, SEQUEL), SEQUEL_SYNOPSIS);
  await viewer.sync('correct', [{ titleId: SERIES, progress: 5 }]);
  assert.equal((await openEpisodes(viewer)).length, 5);
  assert.equal(await synopsisOf(viewer, SEQUEL), null);
  await viewer.sync('remove', [{ titleId: SERIES }]);
  assert.deepEqual(await openEpisodes(viewer), []);
});

test('the synopsis of a sequel or a recap waits for the series, whatever is rated or planned', async () => {
  const viewer = await viewerAt(server, 5);
  await viewer.sync('list', [
    { titleId: SERIES, rating: 9 },
    { titleId: SEQUEL, status: 'planned' },
  ]);
  const synopses = () => Promise.all([SERIES, SEQUEL, RECAP_FILM].map((id) => synopsisOf(viewer, id)));
  assert.deepEqual(await synopses(), [SYNOPSIS, null, null]);
  await viewer.sync('list', [{ titleId: SERIES, progress: 6 }]);
  assert.deepEqual(await synopses(), [SYNOPSIS, SEQUEL_SYNOPSIS, SEQUEL_SYNOPSIS]);
});

test('Reveal gives one item, and is not remembered', async () => {
  const viewer = await viewerAt(server, 3);
  const reveal = (kind: string, id: string) => viewer.request('POST', '/reveal', { kind, id });
  assert.deepEqual((await reveal('episode', `${SERIES}:5`)).body, {
    name: EPISODES[4].name,
    text: EPISODES[4].summary,
  });
  assert.equal((await reveal('synopsis', SEQUEL)).body.text, SEQUEL_SYNOPSIS);
  assert.deepEqual(await openEpisodes(viewer), [1, 2, 3]);
  assert.equal(await synopsisOf(viewer, SEQUEL), null);
  assert.equal((await viewer.entry(SERIES)).furthest, 3);

  assert.deepEqual((await reveal('episode', `${SERIES}:99`)).body, { name: null, text: null });
  assert.equal((await reveal('episode', SERIES)).status, 404);
  assert.equal((await reveal('synopsis', 'mal-999')).status, 404);
  assert.equal(
    (await server.stranger.request('POST', '/reveal', { kind: 'synopsis', id: SEQUEL })).status,
    401,
  );
});

test('Completed on a title that still airs leaves its unaired episodes hidden', async () => {
  const viewer = await server.signIn();
  await viewer.sync('list', [{ titleId: AIRING, status: 'completed' }]);
  const [{ status, progress }] = (await viewer.get('/list')).entries;
  assert.deepEqual([status, progress], ['completed', 4]);
  assert.equal((await viewer.get(`/episodes?titleId=${AIRING}`)).episodes[4].name, null);
});
