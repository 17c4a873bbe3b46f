import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after, test } from 'node:test';

import type { Page } from 'playwright-core';

import { loadCatalog } from '../../server/catalog-load/catalog-loader.ts';
import { needsRealData, REAL_CATALOG } from '../../server/testing/shared-data.ts';
import { assertAccessible, press, see, startApp } from '../testing/browser.ts';

const app = await startApp();
after(app.stop);
await loadCatalog(
  app.server.ctx,
  needsRealData.skip ? join(import.meta.dirname, '../../starter') : REAL_CATALOG,
);
const catalog = app.server.ctx.catalog.current;

const GENRES = ['Action', 'Drama', 'Fantasy'];
const RATED = ['mal-5114', 'mal-1535', 'mal-1'].map((id) => catalog.title(id));
const FIELDS = { genre: 'genres', studio: 'studios', voiceActor: 'voiceActors' } as const;

const traitsOf = (title, factor: string): string[] =>
  title[FIELDS[factor]].slice(0, factor === 'voiceActor' ? 5 : undefined);
const medianPopularity = (cards) => cards.map(({ title }) => title.popularity).sort((a, b) => a - b)[10];

/** Scrolls through the cards: each is on screen with its chips, and each chip is true. */
async function assertShown(page: Page, cards) {
  assert.equal(cards.length, 20);
  for (const { title, chips } of cards) {
    const card = page.getByRole('article', { name: title.name, exact: true });
    await card.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await card.getByRole('button', { name: 'Watch', exact: true }).waitFor();
    assert.ok(chips.length >= 1 && chips.length <= 3);
    for (const [place, { factor, value, text }] of chips.entries()) {
      const isInFull = place === 0 || factor === 'regionalTrend';
      await card.getByText(isInFull ? text : value, { exact: true }).waitFor();
      if (factor === 'regionalTrend') {
        assert.equal(text, 'Popular');
        continue;
      }
      assert.ok(traitsOf(catalog.title(title.id), factor).includes(value), text);
      assert.ok([...GENRES, ...RATED.flatMap((rated) => traitsOf(rated, factor))].includes(value), text);
    }
  }
}

test('a newcomer signs in, rates three titles, gets true chips, and the slider at 100 lowers popularity', async () => {
  const page = await app.open('/');
  await page.getByLabel('Your name').fill('newcomer');
  await press(page, 'Sign in');
  await press(page, 'More genres');
  for (const genre of GENRES) await press(page, genre, 'checkbox');
  await press(page, 'Continue');
  await see(page, 'Rate 3 titles to personalise');

  await press(page, 'Search');
  for (const { name } of RATED) {
    await page.getByLabel('Search anime').fill(name);
    await see(page, 'Best matches');
    await page
      .getByRole('button', { name: `Add or rate ${name}`, exact: true })
      .first()
      .click();
    await press(page, 'Rate 9 out of 10', 'radio');
    await press(page, 'Done');
  }
  const viewer = await app.server.signIn({ subject: 'newcomer' });
  while ((await viewer.get('/list')).entries.filter(({ rating }) => rating === 9).length < 3)
    await page.waitForTimeout(100);
  await press(page, 'Back');

  const mainstream = (await viewer.get('/feed?gems=0')).items;
  await page.getByRole('article', { name: mainstream[0].title.name, exact: true }).waitFor();
  await assertAccessible(page);
  await assertShown(page, mainstream);

  const slider = page.getByRole('slider', { name: 'Mainstream to hidden gems' });
  const answer = page.waitForResponse(/\/api\/feed\?gems=100$/);
  await slider.scrollIntoViewIfNeeded();
  await slider.press('End');
  const gems = (await (await answer).json()).items;
  await assertShown(page, gems);
  assert.ok(medianPopularity(gems) < medianPopularity(mainstream));
  assert.equal((await viewer.get('/profile')).gemsBias, 100);

  const posters = new Set(catalog.titles.map(({ posterUrl }) => posterUrl));
  assert.deepEqual(
    app.blocked.filter(({ url }) => !posters.has(url)),
    [],
  );
});
