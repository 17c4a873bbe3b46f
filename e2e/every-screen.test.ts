// Opens every screen on the starter catalogue, or on the folder that TOUR_CATALOG names.
import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { assertAccessible, screenshot, startApp, untilQuiet } from './testing/browser.ts';
import { prepareTour } from './testing/tour.ts';

const app = await startApp();
after(app.stop);
afterEach(app.closePages);
const { viewer, addresses } = await prepareTour(app.server);

/** The web has no system text size, so this enlarges each piece of text as a phone's setting would. */
const LARGE_TEXT = '[dir=auto]:not([aria-hidden=true], [aria-hidden=true] *, [role=tab] *) { zoom: 1.5 }';

async function open(route) {
  if (route === 'sign-in') return app.open('/sign-in');
  const page = await app.open(addresses[route], { viewer });
  if (route !== 'onboarding') return page;
  const newcomer = await app.server.signIn();
  const newPage = await app.open('/profile', { viewer: newcomer });
  await newcomer.call('PATCH', '/profile', { onboarded: false });
  await untilQuiet(newPage);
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

for (const route of Object.keys(addresses)) {
  test(`${route} is accessible in light and dark, and holds large text`, async () => {
    const page = await open(route);
    await page.getByRole('heading').first().waitFor();
    await untilQuiet(page);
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
