import { after, afterEach, test } from 'node:test';

import type { Page } from 'playwright-core';

import { show } from '../server/testing/test-server.ts';
import { assertAccessible, press, screenshot, see, startApp } from './testing/browser.ts';

const kyoto = { studios: ['Kyoto Animation'], genres: ['Drama'] };
const CROWD = Array.from({ length: 70 }, (_, index) =>
  show(100 + index, { genres: ['Comedy'], popularity: 9000 - index }),
);
const app = await startApp({
  titles: [
    show(1, {
      ...kyoto,
      voiceActors: ['Aoi'],
      popularity: 300_000,
      score: 7,
      relations: [{ malId: 3, type: 'sequel' }],
    }),
    show(2, { ...kyoto, startDate: '2012-01-08', popularity: 200_000, score: 9 }),
    show(3, { ...kyoto, startDate: '2012-10-01', relations: [{ malId: 1, type: 'prequel' }] }),
    ...CROWD,
  ],
});
after(app.stop);
afterEach(app.closePages);

const tile = (page: Page, malId: number) => page.getByRole('link', { name: new RegExp(`^Show ${malId}\\b`) });
const isFirst = (page: Page, malId: number) =>
  page.getByRole('link').first().and(tile(page, malId)).waitFor();

test("a title's studio opens Browse, which orders, hides what is seen and narrows to a season", async () => {
  const viewer = await app.server.signIn();
  await viewer.sync('list', [{ titleId: 'mal-1', status: 'completed' }]);
  const page = await app.open('/title/mal-1', { viewer });
  await page.getByRole('list', { name: 'Related' }).getByText('Sequel · 2012').waitFor();
  await page.getByRole('list', { name: 'More like this' }).getByText('Show 2', { exact: true }).waitFor();
  await assertAccessible(page);
  await press(page, 'Kyoto Animation', 'link');
  await see(page, '3 titles');
  await press(page, 'Score', 'radio');
  await isFirst(page, 2);
  await press(page, 'Members', 'radio');
  await isFirst(page, 1);
  await assertAccessible(page);
  await screenshot(page, 'browse');
  await press(page, 'Hide seen', 'checkbox');
  await isFirst(page, 2);

  await press(page, 'Year: any');
  await press(page, '2012', 'radio');
  await press(page, 'Fall', 'checkbox');
  await press(page, 'Done');
  await page.getByRole('heading', { name: 'Kyoto Animation · Fall 2012' }).waitFor();
  await isFirst(page, 3);
  await press(page, 'Studio: Kyoto Animation');
  await press(page, 'Clear');
  await page.getByRole('heading', { name: 'Fall 2012', exact: true }).waitFor();
});

test('search offers Browse for a season and a studio, and the grid loads to its end', async () => {
  const page = await app.open('/search', { viewer: await app.server.signIn() });
  await page.getByLabel('Search anime').fill('winter 2012');
  await press(page, /^Winter 2012\s*Browse 1 title/);
  await isFirst(page, 2);
  await press(page, 'Back');
  await page.getByLabel('Search anime').fill('Kyoto Animation');
  await see(page, 'Browse 3 titles');

  await page.goto('/browse?genre=Comedy');
  await see(page, '70 titles');
  await page.mouse.move(180, 500);
  for (let turns = 0; turns < 200 && !(await tile(page, 169).isVisible()); turns++) {
    await page.mouse.wheel(0, 1000);
    await page.waitForTimeout(100);
  }
  await tile(page, 169).waitFor();
});
