import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { skipWrite } from '../../model/list/list-edit.util.ts';
import { show, startTestServer } from '../testing/test-server.ts';

const server = await startTestServer({
  titles: [
    show(1, { episodeCount: 100, episodeMinutes: 20, genres: ['Action'], startDate: '2002-10-03' }),
    show(2, { episodeCount: 10, episodeMinutes: 30, genres: ['Action', 'Drama'], startDate: '2004' }),
    show(3, { genres: ['Romance'], startDate: '1990' }),
  ],
});
after(() => server.stop());

const pairs = (bars: any[]) => bars.map(({ label, value }) => `${label}: ${value}`);

test('stats count what was watched, with rewatches and without skipped filler or plans', async () => {
  const viewer = await server.signIn();
  await viewer.sync('list', [
    { titleId: 'mal-1', progress: 25, rating: 7 },
    { titleId: 'mal-2', status: 'completed', rating: 10, rewatches: 1 },
    { titleId: 'mal-3', status: 'planned' },
  ]);
  for (const range of [
    { from: 26, to: 30 },
    { from: 41, to: 45 },
  ]) {
    const { payload } = skipWrite({ id: 'mal-1', episodeCount: 100 }, await viewer.entry('mal-1'), range);
    await viewer.sync('list', [payload]);
  }
  // Going back takes the skipped episodes after that point out again.
  await viewer.sync('correct', [{ titleId: 'mal-1', progress: 42 }]);
  await viewer.sync('correct', [{ titleId: 'mal-2', progress: 3, furthest: 10 }]);

  const stats = await viewer.get('/stats');
  assert.deepEqual(
    [stats.titles, stats.episodes, stats.minutes, stats.meanRating],
    [2, 35 + 23, 700 + 690, 8.5],
  );
  assert.deepEqual(stats.fillerSkipped, {
    episodes: 7,
    minutes: 140,
    titles: [{ label: 'Show 1', value: 7 }],
  });
  assert.deepEqual(pairs(stats.longest), ['Show 1: 700', 'Show 2: 690']);
  assert.deepEqual(pairs(stats.genres), ['Action: 2', 'Drama: 1']);
  assert.deepEqual(pairs(stats.years), ['2002: 1', '2003: 0', '2004: 1']);
  assert.deepEqual(pairs(stats.ratings).slice(6), ['7: 1', '8: 0', '9: 0', '10: 1']);
});

test('an empty list has stats too', async () => {
  const { titles, meanRating, years } = await (await server.signIn()).get('/stats');
  assert.deepEqual([titles, meanRating, years], [0, null, []]);
});
