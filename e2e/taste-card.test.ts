import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { show } from '../server/testing/test-server.ts';
import { assertAccessible, press, see, startApp } from './testing/browser.ts';

const app = await startApp({
  titles: [
    show(1, { genres: ['Drama'], studios: ['Kite'], voiceActors: ['Aoi'] }),
    show(2, { genres: ['Comedy'] }),
  ],
});
after(app.stop);
afterEach(app.closePages);

async function fan() {
  const viewer = await app.server.signIn();
  await viewer.sync('list', [{ titleId: 'mal-1', status: 'completed', rating: 9 }]);
  return viewer;
}

test('without the camera a pasted code compares, until its owner revokes it', async () => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const owner = await app.open('/taste-card', { viewer: await fan(), permissions });
  await press(owner, 'Copy code');
  await see(owner, 'Code copied');
  await assertAccessible(owner);
  const code = await owner.evaluate(() => navigator.clipboard.readText());

  const page = await app.open('/scan', { viewer: await fan(), permissions });
  await see(page, 'No camera access');
  await page.getByLabel('Card code').fill('hello');
  await press(page, 'Compare');
  await see(page, "That isn't a taste card code");
  await assertAccessible(page);
  await page.evaluate((text) => navigator.clipboard.writeText(text), code);
  await press(page, 'Paste');
  await page.getByRole('alert').waitFor({ state: 'detached' });
  await press(page, 'Compare');
  await see(page, '100%');

  await press(owner, 'Revoke code');
  await press(owner, 'Revoke');
  await see(owner, 'The old code no longer works');
  assert.equal(await owner.getByText(code).count(), 0);
  await page.reload();
  await see(page, 'mistyped or was revoked');
});

test('a card appears with the first liking, and changes only when updated', async () => {
  const viewer = await app.server.signIn();
  const page = await app.open('/taste-card', { viewer });
  await see(page, 'No card yet');
  await viewer.sync('list', [{ titleId: 'mal-1', rating: 9 }]);
  await see(page, 'Kite');

  await viewer.sync('list', [{ titleId: 'mal-2', rating: 10 }]);
  await see(page, 'Your taste has moved on');
  assert.equal(await page.getByText('Comedy').count(), 0);
  await press(page, 'Update');
  await see(page, 'Comedy, Drama');
});
