import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { signIn } from '../server/testing/api-client.ts';
import { spawnServer } from '../server/testing/server-process.ts';
import { show } from '../server/testing/test-server.ts';
import { launchBrowser, press, see, startApp, untilQuiet } from './testing/browser.ts';

const app = await startApp({ titles: [1, 2, 3].map((malId) => show(malId)) });
afterEach(app.closePages);
after(app.stop);

const LATER_SCREENS = '**/later-screens-*.js';

test('Sign-in works without the rest of the app, which is asked for again when it has not come', async () => {
  const page = await app.open('about:blank');
  await page.route(LATER_SCREENS, (route) => route.abort());
  await page.goto('/');
  await page.getByRole('textbox').fill('Early');
  await press(page, 'Sign in');
  await see(page, "That didn't load");

  await page.unroute(LATER_SCREENS);
  await press(page, 'Try again');
  await page.waitForURL('**/onboarding');
});

test("Discover opens on the page that was asked for early, under the viewer's filters", async () => {
  const page = await app.open('/', { viewer: await app.server.signIn() });
  await page.getByRole('article').first().waitFor();
  await page.evaluate(() => {
    const { uid } = JSON.parse(localStorage.session).state.session;
    const state = { [`${uid}:feed-filters`]: { format: 'series' } };
    localStorage.preferences = JSON.stringify({ state, version: 0 });
  });
  await untilQuiet(page);
  const asked: (string | null)[] = [];
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/api/feed') asked.push(searchParams.get('format'));
  });
  await page.reload();
  await page.getByRole('article').first().waitFor();
  await untilQuiet(page);
  assert.deepEqual(asked, ['series']);
});

test(
  'on a connection that hangs, the app opens from the device',
  { skip: process.platform === 'win32' },
  async (t) => {
    const server = await spawnServer({ DATA_DIR: 'memory://' });
    const browser = await launchBrowser(server.url);
    t.after(() => Promise.all([browser.stop(), server.stop('SIGKILL')]));
    const page = await browser.open('/library', {
      viewer: await signIn(server.url),
      serviceWorkers: 'allow',
    });
    await page.waitForFunction(() => navigator.serviceWorker.controller);

    process.kill(server.pid, 'SIGSTOP');
    await page.reload();
    assert.equal(await page.getByRole('heading').first().textContent(), 'Library');
  },
);
