// Opens every screen on the starter catalogue, or on the folder that TOUR_CATALOG names.
import assert from 'node:assert/strict';
import { globSync } from 'node:fs';
import { join } from 'node:path';
import { after, afterEach, test } from 'node:test';

import { loadCatalog } from '../server/catalog-load/catalog-loader.ts';
import { ask } from '../server/assistant/testing/ask.ts';
import { assertAccessible, screenshot, startApp } from './testing/browser.ts';

const ROOT = join(import.meta.dirname, '..');
const app = await startApp();
after(app.stop);
afterEach(app.closePages);
await loadCatalog(app.server.ctx, process.env.TOUR_CATALOG ?? join(ROOT, 'starter'));

const [NARUTO, TITAN, FULLMETAL, DEATH_NOTE, STEINS_GATE, BEBOP] = [20, 16498, 5114, 1535, 9253, 1].map(
  (id) => `mal-${id}`,
);
const viewer = await app.server.signIn({ isCurator: true, isOwner: true, displayName: 'Viewer' });
await viewer.sync('list', [
  { titleId: FULLMETAL, status: 'completed', rating: 10 },
  { titleId: DEATH_NOTE, status: 'completed', rating: 9 },
  { titleId: STEINS_GATE, status: 'completed', rating: 9 },
  { titleId: NARUTO, progress: 96 },
  { titleId: TITAN, progress: 3, rating: 8 },
]);
await ask(viewer, 'Where was I?', TITAN);
await ask(viewer, 'Does Eren die?', TITAN);
const friend = await app.server.signIn({ displayName: 'Friend' });
await friend.sync(
  'list',
  [FULLMETAL, BEBOP, 'mal-11061', 'mal-1575'].map((titleId) => ({ titleId, status: 'completed', rating: 9 })),
);
const { card } = await friend.call('POST', '/taste-card');
const { franchiseId } = await viewer.get(`/titles/${TITAN}`);

/** What a screen needs in its address. */
const ADDRESSES = {
  'title/[id]': `title/${NARUTO}`,
  'episode/[id]': `episode/${TITAN}:5`,
  'path/[id]': `path/${franchiseId}`,
  'curator/path/[id]': `curator/path/${franchiseId}`,
  'curator/links/[id]': `curator/links/${TITAN}`,
  chat: `chat?titleId=${TITAN}`,
  compare: `compare?code=${card.code}`,
};

const routes = globSync('**/*.tsx', { cwd: join(ROOT, 'app'), exclude: ['**/_layout.tsx'] })
  .map((file) => file.replace(/^\(tabs\)\/|\.tsx$/g, ''))
  .sort();

/** The web has no system text size, so this enlarges each piece of text as a phone's setting would. */
const LARGE_TEXT = '[dir=auto]:not([aria-hidden=true], [aria-hidden=true] *, [role=tab] *) { zoom: 1.5 }';

async function open(route) {
  if (route === 'sign-in') return app.open('/sign-in');
  const page = await app.open(`/${ADDRESSES[route] ?? route.replace(/\/?index$/, '')}`, { viewer });
  if (route !== 'onboarding') return page;
  const newcomer = await app.server.signIn();
  const newPage = await app.open('/profile', { viewer: newcomer });
  await newcomer.call('PATCH', '/profile', { onboarded: false });
  await newPage.goto('/onboarding');
  return newPage;
}

/** Text that runs off the screen's side, outside anything that scrolls sideways. */
const overflowingText = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]')]
      .filter((text) => text.checkVisibility() && text.getBoundingClientRect().right > innerWidth + 1)
      .filter((text) => {
        for (let box = text.parentElement; box; box = box.parentElement) {
          if (getComputedStyle(box).overflowX === 'auto') return false;
        }
        return true;
      })
      .map((text) => text.textContent),
  );

/** Words that a narrow box has broken across two lines. */
const brokenWords = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]')]
      .flatMap((text) => [...text.childNodes].filter((node) => node instanceof Text))
      .flatMap((node) =>
        [...node.data.matchAll(/[a-z]{2,}/gi)].flatMap(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1 ? [word] : [];
        }),
      ),
  );

for (const route of routes) {
  test(`${route} is accessible in light and dark, and holds large text`, async () => {
    const page = await open(route);
    await page.getByRole('heading').first().waitFor();
    await page.waitForLoadState('networkidle');
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await assertAccessible(page);
    }
    const name = `tour-${route.replace(/\W+/g, '-').replace(/^-|-id-$/g, '')}`;
    await screenshot(page, name);
    await page.addStyleTag({ content: LARGE_TEXT });
    await screenshot(page, `large-${name}`);
    assert.deepEqual(await overflowingText(page), []);
    assert.deepEqual(await brokenWords(page), []);
  });
}
