import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { assertAccessible, press, screenshot, see, startApp } from './testing/browser.ts';

const app = await startApp();
after(app.stop);
afterEach(app.closePages);

test('any page leads to Sign-in until a name is given', async () => {
  const page = await app.open('/some/page');
  await press(page, 'Sign in');
  await see(page, 'Enter a name.');
  assert.equal(new URL(page.url()).pathname, '/sign-in');
  await assertAccessible(page);
  await screenshot(page, 'sign-in');
  await page.getByLabel('Your name').fill('first viewer');
  await press(page, 'Sign in');
  await page.waitForURL(({ pathname }) => pathname !== '/sign-in');
});

test('a 401 returns to Sign-in and forgets the token', async () => {
  const viewer = await app.server.signIn();
  const page = await app.open('/', { viewer });
  await viewer.call('PUT', '/dev/switches', { force401: true });
  await page.waitForURL('/sign-in');
  assert.ok(!(await page.evaluate(() => JSON.stringify(localStorage))).includes(viewer.token));
});
