import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after, afterEach, test } from 'node:test';

import type { Page } from 'playwright-core';

import { loadCatalog } from '../server/catalog-load/catalog-loader.ts';
import { rate } from '../server/feed/testing/feed-client.ts';
import { assertAccessible, press, screenshot, see, startApp } from './testing/browser.ts';

const app = await startApp();
after(app.stop);
afterEach(app.closePages);
await loadCatalog(app.server.ctx, join(import.meta.dirname, '../starter'));

const cardOf = (page: Page, name: string) => page.getByRole('article', { name, exact: true });
const firstName = async (viewer, query = '') => (await viewer.get(`/feed?${query}`)).items[0].title.name;

async function openWithTaste() {
  const viewer = await app.server.signIn();
  await rate(viewer, { 5114: 10, 16498: 9, 1535: 9, 1: 8 });
  const page = await app.open('/', { viewer });
  const name = await firstName(viewer);
  await cardOf(page, name).waitFor();
  return { viewer, page, name };
}

test('an empty taste shows trending titles, and three taps personalise it', async () => {
  const viewer = await app.server.signIn();
  const page = await app.open('/', { viewer });
  await see(page, 'Rate 3 titles to personalise');
  await page.getByRole('heading', { name: 'Trending' }).waitFor();
  await assertAccessible(page);
  await screenshot(page, 'discover-new');
  for (const place of [0, 1, 2])
    await page
      .getByRole('button', { name: /^Loved / })
      .nth(place)
      .click();
  await page.getByText('Rate 3 titles to personalise').waitFor({ state: 'detached' });
  await see(page, 'a genre you rate highly');
});

test("chips open the four parts, with the viewer's titles behind them", async () => {
  const { viewer, page, name } = await openWithTaste();
  await see(page, 'Up next');
  await screenshot(page, 'discover');
  await cardOf(page, name)
    .getByRole('button', { name: /^Why this matches/ })
    .click();
  await see(page, /You rated .* \((10|9|8)\)/);
  for (const { text } of (await viewer.get('/feed')).items[0].chips)
    await page.getByRole('dialog').getByText(text, { exact: true }).waitFor();
  assert.equal(await page.getByRole('dialog').getByRole('progressbar').count(), 4);
  await assertAccessible(page);
  await screenshot(page, 'why-this-matches');
});

test('"Not interested" hides a card, and Undo or its list brings it back', async () => {
  const { page, name } = await openWithTaste();
  await press(page, `Not interested in ${name}`);
  await cardOf(page, name).waitFor({ state: 'hidden' });
  await press(page, 'Undo');
  await press(page, `Not interested in ${name}`);
  await press(page, 'Tune');
  await page.getByRole('dialog').getByRole('button', { name: 'Not interested' }).click();
  await press(page, `Restore ${name}`);
  await see(page, 'Nothing hidden');
  await press(page, 'Back');
  await cardOf(page, name).waitFor();
});

const cardNames = (page: Page) =>
  page
    .getByRole('article')
    .evaluateAll((cards) =>
      cards
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((card) => card.ariaLabel),
    );

test('a 390 by 844 screen shows Continue watching and two whole cards, with their reasons', async () => {
  const viewer = await app.server.signIn();
  await rate(viewer, { 5114: 10, 16498: 9, 1535: 9, 1: 8 });
  await viewer.sync('list', [{ titleId: 'mal-20', progress: 3 }]);
  const page = await app.open('/', { viewer, viewport: { width: 390, height: 844 } });
  await see(page, 'Continue watching');
  const [first, second] = (await viewer.get('/feed')).items;
  await cardOf(page, first.title.name).getByText(first.premise).waitFor();
  await see(page, /^Because you loved /);
  const [card, panel] = [
    (await cardOf(page, second.title.name).boundingBox())!,
    (await page.getByRole('main').boundingBox())!,
  ];
  assert.ok(card.y + card.height <= panel.y + panel.height);
});

test('rating a card asks whether it was finished, and moves no card until the picks are refreshed', async () => {
  const { viewer, page, name } = await openWithTaste();
  const before = await cardNames(page);
  await press(page, `Add or rate ${name}`);
  await press(page, 'Rate 2 out of 10', 'radio');
  await press(page, 'Finished');
  await press(page, 'Done');
  await page.getByRole('button', { name: 'Refresh picks' }).waitFor();
  assert.deepEqual((await cardNames(page)).slice(0, 2), before.slice(0, 2));
  const { entries } = await viewer.get('/list');
  assert.equal(entries.find(({ title }) => title.name === name).status, 'completed');
  await press(page, 'Refresh picks');
  await cardOf(page, name).waitFor({ state: 'hidden' });
});

test('Up next can be dismissed, for good', async () => {
  const { viewer, page } = await openWithTaste();
  const [{ title }] = (await viewer.get('/feed/up-next')).items;
  await Promise.all([
    page.waitForResponse('**/api/feed/dismissed'),
    press(page, `Not interested in ${title.name}`),
  ]);
  await page.getByRole('button', { name: `Not interested in ${title.name}` }).waitFor({ state: 'hidden' });
  assert.ok(!(await viewer.get('/feed/up-next')).items.some((item) => item.title.id === title.id));
});

test('Tune is remembered, and says when no service is picked', async () => {
  const { viewer, page } = await openWithTaste();
  await press(page, 'Tune');
  await press(page, 'Comedy', 'checkbox');
  await press(page, '2010s', 'checkbox');
  await press(page, 'Done');
  await page.reload();
  await see(page, 'Comedy · 2010s');
  await cardOf(page, await firstName(viewer, 'genre=Comedy&era=2010s')).waitFor();
  await press(page, 'Tune');
  await press(page, 'On my services', 'switch');
  await press(page, 'Done');
  await press(page, 'Pick my services');
  await see(page, 'You have picked no services, so no title passes.');
});

test('a genre under "Never suggest" leaves the feed', async () => {
  const { viewer, page, name } = await openWithTaste();
  const { id } = (await viewer.get('/feed')).items[0].title;
  const [genre] = (await viewer.get(`/titles/${id}`)).genres;
  await press(page, 'Tune');
  await press(page, /^Never suggest/);
  await page.getByLabel('Search genres').fill(genre);
  const saved = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page
    .getByRole('checkbox', { name: new RegExp(`^${genre}`) })
    .first()
    .click();
  await saved;
  await press(page, 'Back');
  await cardOf(page, await firstName(viewer)).waitFor();
  await cardOf(page, name).waitFor({ state: 'hidden' });
});

test('filters narrow the feed, and an empty result offers to clear them', async () => {
  const { viewer, page, name } = await openWithTaste();
  await press(page, 'Tune');
  await press(page, 'Films', 'checkbox');
  await assertAccessible(page);
  await press(page, 'Done');
  await cardOf(page, await firstName(viewer, 'format=movie')).waitFor();
  await press(page, 'Tune');
  await press(page, 'Over 12 hours', 'checkbox');
  await press(page, 'Done');
  await press(page, 'Clear the filters');
  await cardOf(page, name).waitFor();
});

test('scrolling loads page after page, to the end', async () => {
  const { page } = await openWithTaste();
  await page.mouse.move(180, 500);
  for (let turns = 0; turns < 200 && !(await page.getByText('That is all for now').isVisible()); turns++) {
    await page.mouse.wheel(0, 3000);
    await page.waitForTimeout(100);
  }
  await see(page, 'That is all for now');
});

test('a slow answer for an earlier slider position is never shown', async () => {
  const { viewer, page, name } = await openWithTaste();
  const held = Promise.withResolvers<void>();
  await page.route(/feed\?gems=50$/, (route) => held.promise.then(() => route.continue()));
  const asked = page.waitForRequest(/feed\?gems=50$/);
  await page.getByRole('slider').fill('50');
  await asked;
  await page.locator('[aria-busy=true]').getByRole('article', { name, exact: true }).waitFor();
  const saved = page.waitForResponse((response) => response.request().postData() === '{"gemsBias":100}');
  await page.getByRole('slider').fill('100');
  await saved;
  const gem = cardOf(page, await firstName(viewer, 'gems=100'));
  await gem.waitFor();
  held.resolve();
  await page.locator('[aria-busy=true]').first().waitFor({ state: 'detached' });
  await gem.waitFor();
  await page.reload();
  await gem.waitFor();
  assert.equal(await page.getByRole('slider').inputValue(), '100');
});

test('with the feed unreachable, the last picks stand in', async () => {
  const { page, name } = await openWithTaste();
  await page.waitForTimeout(500);
  await page.route(/api\/feed\?/, (route) => route.abort());
  await page.reload();
  await see(page, 'These are your last picks.');
  await cardOf(page, name).waitFor();
  await page.unroute(/api\/feed\?/);
  await press(page, 'Try again');
  await page.getByText('These are your last picks.').waitFor({ state: 'detached' });
});

test('a favourite studio is found by name and shows in the chips', async () => {
  const viewer = await app.server.signIn();
  const page = await app.open('/favourites', { viewer });
  await page.getByRole('tab', { name: /^Studios/ }).click();
  await page.getByLabel('Search studios').fill('madhose');
  await page.getByRole('checkbox', { name: /^Madhouse/ }).click();
  await assertAccessible(page);
  await press(page, 'Back');
  await see(page, 'Madhouse, a favourite studio');
});
