import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { castByOthers } from '../../server/tags/testing/voting.ts';
import { show } from '../../server/testing/test-server.ts';
import { press, see, startApp } from '../testing/browser.ts';

const app = await startApp({ titles: [show(1)], episodes: [{ malId: 1, number: 2, seedTag: 'canon' }] });
after(app.stop);

test('a fourth filler vote against one canon vote and a canon seed makes it Filler with 5 votes', async () => {
  await castByOthers(app.server, 'mal-1:2', ['filler', 'filler', 'filler', 'canon']);
  const viewer = await app.server.signIn();
  const page = await app.open('/title/mal-1', { viewer });
  await press(page, 'Episode 2, 24 min, Canon', 'link');
  await see(page, "Curator's seed; 1 more vote decides");

  const synced = page.waitForResponse('**/api/sync');
  await press(page, 'Filler, 3 votes', 'radio');
  await page.getByRole('heading', { name: 'Filler', exact: true }).waitFor();
  await see(page, 'Community, 5 votes');
  await page.getByRole('radio', { name: 'Filler, 4 votes', checked: true }).waitFor();

  await synced;
  const { tag, votes } = await viewer.get('/episodes/mal-1:2');
  assert.deepEqual({ tag, votes }, { tag: 'filler', votes: { canon: 1, mixed: 0, filler: 4 } });
  await press(page, 'Back');
  await page.getByRole('link', { name: 'Episode 2, 24 min, Filler' }).waitFor();
});
