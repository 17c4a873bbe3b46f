import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { show } from '../../server/testing/test-server.ts';
import { press, screenshot, see, startApp } from '../testing/browser.ts';

const link = (service: string) => ({ service, url: `https://${service}.example/1`, regions: ['JP'] });
const app = await startApp({ titles: [show(1, { streamingLinks: [link('netflix'), link('hulu')] })] });
after(app.stop);
afterEach(app.closePages);

test('9. with no link for the region, Watch says "Not streaming in your region"', async () => {
  const page = await app.open('/title/mal-1', { viewer: await app.server.signIn({ region: 'US' }) });
  await press(page, 'Watch');
  await see(page, 'Not streaming in your region');
  assert.equal(page.context().pages().length, 1);
  await screenshot(page, 'watch-searches');

  await page.context().route('https://www.netflix.com/**', (route) => route.fulfill({ body: 'Results' }));
  const [tab] = await Promise.all([page.context().waitForEvent('page'), press(page, /Search Netflix/)]);
  await tab.waitForURL('https://www.netflix.com/search?q=Show%201');
});

test('9. in the region, Watch opens the owned service beside the app', async () => {
  const viewer = await app.server.signIn({ region: 'JP', ownedServices: ['hulu'] });
  const page = await app.open('/title/mal-1', { viewer });
  await page
    .context()
    .route('https://*.example/*', (route) => route.fulfill({ body: 'A streaming service' }));
  const [tab] = await Promise.all([page.context().waitForEvent('page'), press(page, 'Watch')]);
  await tab.waitForURL('https://hulu.example/1');
  assert.match(page.url(), /title\/mal-1$/);
});
