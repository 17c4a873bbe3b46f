import { after, test } from 'node:test';

import { show } from '../../server/testing/test-server.ts';
import { see, startApp } from '../testing/browser.ts';

const app = await startApp({
  titles: [show(1, { episodeCount: 12, episodeMinutes: 24 })],
  episodes: [5, 9].map((number) => ({ malId: 1, number, seedTag: 'filler' as const })),
});
after(app.stop);

test('12 episodes of 24 minutes, 2 of them filler, take 4h 48m in all and 4h 0m filler-aware', async () => {
  const page = await app.open('/title/mal-1', { viewer: await app.server.signIn() });
  await see(page, '4h 48m total');
  await see(page, '4h 0m filler-aware');
  await see(page, 'Skipping filler saves 0h 48m');
});
