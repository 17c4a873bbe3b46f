import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { LATER } from '../../server/shield/testing/sample-story.ts';
import { sampleCatalog, SERIES, viewerAt } from '../../server/shield/testing/sample-catalog.ts';
import { assertAccessible, press, screenshot, see, startApp } from '../testing/browser.ts';

const app = await startApp(sampleCatalog);
after(app.stop);

test('at episode 3, the summary of episode 5 is hidden behind Reveal', async () => {
  const viewer = await viewerAt(app.server, 3);
  const page = await app.open(`/episode/${SERIES}:5`, { viewer });
  await see(page, 'The summary is hidden');
  assert.doesNotMatch(await page.content(), LATER);
  await assertAccessible(page);
  await screenshot(page, 'shield-hidden');

  await press(page, 'Reveal');
  await see(page, 'Orsk is killed defending the harbour gate');
  await screenshot(page, 'shield-revealed');
  assert.equal((await viewer.entry(SERIES)).progress, 3);

  await page.reload();
  await see(page, 'The summary is hidden');
  assert.doesNotMatch(await page.content(), LATER);
});
