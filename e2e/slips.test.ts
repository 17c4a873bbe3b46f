import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import type { Locator, Page } from 'playwright-core';

import { listOf } from '../server/import/testing/imports.ts';
import { show } from '../server/testing/test-server.ts';
import { press, screenshot, see, startApp } from './testing/browser.ts';
import { eventually } from './testing/device.ts';

const app = await startApp({ titles: [show(1, { name: 'Naruto', episodeCount: 220 }), show(2), show(3)] });
after(app.stop);
afterEach(app.closePages);

async function openLibrary(entries: object[] = [{ titleId: 'mal-1', progress: 37 }]) {
  const viewer = await app.server.signIn();
  await viewer.sync('list', entries);
  const page = await app.open('/library', { viewer });
  await page
    .getByRole('button', { name: /^Edit / })
    .first()
    .waitFor();
  const landsAs = (expected: unknown, titleId = 'mal-1') =>
    eventually(async () => String((await listOf(viewer))[titleId]) === String(expected));
  return { viewer, page, landsAs };
}

/** Two clicks at one spot with a drawn frame between them, sent from inside the page so that load cannot part them. */
async function doubleTap(page: Page, target: Locator) {
  await target.click({ trial: true });
  const box = (await target.boundingBox())!;
  await page.evaluate(
    async ([clientX, clientY]) => {
      for (const detail of [1, 2]) {
        document
          .elementFromPoint(clientX, clientY)!
          .dispatchEvent(new MouseEvent('click', { bubbles: true, detail, clientX, clientY }));
        await new Promise(requestAnimationFrame);
      }
    },
    [box.x + box.width / 2, box.y + box.height / 2],
  );
}

test('a double tap counts once, whatever slides under it, and a steady +1 takes both', async () => {
  const { viewer, page, landsAs } = await openLibrary([
    { titleId: 'mal-2', progress: 11 },
    { titleId: 'mal-3', progress: 2 },
  ]);
  await doubleTap(page, page.getByRole('button', { name: 'Log episode 12 of Show 2' }));
  await landsAs(['completed', 12, 12, null], 'mal-2');
  assert.equal((await viewer.entry('mal-3')).progress, 2);
  await doubleTap(page, page.getByRole('button', { name: 'Log episode 3 of Show 3' }));
  await landsAs(['watching', 4, 4, null], 'mal-3');

  await doubleTap(page, page.getByRole('button', { name: 'Edit Show 3' }));
  await doubleTap(page, page.getByRole('radio', { name: 'Rate 8 out of 10' }));
  await press(page, 'Dropped', 'radio');
  await landsAs(['dropped', 4, 4, 8], 'mal-3');
});

test('Completed and back gives the episode back, and a typed number keeps Dropped', async () => {
  const { page, landsAs } = await openLibrary();
  const field = page.getByRole('textbox', { name: 'Episodes watched' });
  await press(page, 'Edit Naruto');
  await press(page, 'Completed', 'radio');
  await landsAs(['completed', 220, 220, null]);
  await page.context().setOffline(true);
  await press(page, 'Watching', 'radio');
  await eventually(async () => (await field.inputValue()) === '37');
  await page.context().setOffline(false);
  await landsAs(['watching', 37, 37, null]);

  await press(page, 'Dropped', 'radio');
  await field.fill('10');
  await press(page, 'Done');
  await landsAs(['dropped', 10, 10, null]);
});

test("an Undo made offline shows at once, and leaves another device's log", async () => {
  const { viewer, page, landsAs } = await openLibrary();
  await page.context().setOffline(true);
  await viewer.sync('list', [{ titleId: 'mal-1', progress: 52 }]);
  await press(page, 'Edit Naruto');
  await press(page, 'Dropped', 'radio');
  await press(page, 'Undo');
  await press(page, 'Done');
  await see(page, '37 / 220');
  await page.context().setOffline(false);
  await see(page, '52 / 220');
  await landsAs(['watching', 52, 52, null]);
});

test('a rewatch begun by mistake can close the shield, and Remove has an Undo', async () => {
  const { page, landsAs } = await openLibrary([{ titleId: 'mal-1', status: 'completed' }]);
  await press(page, 'Edit Naruto');
  await press(page, 'Watch again');
  await page.getByRole('textbox', { name: 'Episodes watched' }).fill('37');
  await screenshot(page, 'library-rewatch');
  await press(page, "It's my first time");
  await landsAs(['watching', 37, 37, null]);

  await press(page, 'Remove');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();
  await landsAs(undefined);
  await press(page, 'Undo');
  await see(page, '37 / 220');
  await landsAs(['watching', 37, 37, null]);
});

test('once the server answers again, the queue is sent without waiting out its backoff', async () => {
  const { page, landsAs } = await openLibrary();
  // A backoff of a minute that never ends, so that only the server's return can send the queue.
  await page.evaluate(() => {
    const wait = setTimeout;
    const isBackoff = (work: unknown) => /\.flush\(\)/.test(String(work));
    window.setTimeout = ((work: () => void, ms: number) => (isBackoff(work) ? 0 : wait(work, ms))) as any;
  });
  let failedCalls = 0;
  await page.route('**/api/**', (route) => route.abort().then(() => failedCalls++));
  await press(page, 'Log episode 38 of Naruto');
  await see(page, "Can't reach the server");
  // The write, and two of the calls that look for the server.
  await eventually(() => failedCalls >= 3);
  await page.unrouteAll();
  await landsAs(['watching', 38, 38, null]);
});
