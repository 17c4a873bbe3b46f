import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { ask } from '../../server/assistant/testing/ask.ts';
import { assertAccessible, press, screenshot, see, startApp } from '../testing/browser.ts';

const app = await startApp();
after(app.stop);

test('after 10 messages a free viewer finds the input disabled, with an Upgrade link', async () => {
  const viewer = await app.server.signIn();
  for (let sent = 0; sent < 10; sent++) await ask(viewer, 'Hello');
  const page = await app.open('/assistant', { viewer });
  await see(page, '10 of 10 free today');
  assert.equal(await page.getByRole('textbox', { name: 'Message' }).isDisabled(), true);
  await assertAccessible(page);
  await screenshot(page, 'assistant-limit');

  await press(page, 'Upgrade', 'link');
  await page.waitForURL('/plan');
});
