import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { show } from '../../server/testing/test-server.ts';
import { startApp } from '../testing/browser.ts';

const app = await startApp({
  titles: [
    show(1, { name: 'First Light', startDate: '2010', relations: [{ malId: 2, type: 'sequel' }] }),
    show(2, { name: 'Second Wind', startDate: '2012', relations: [{ malId: 3, type: 'sequel' }] }),
    show(3, { name: 'Third Rail', startDate: '2014' }),
    show(4, { format: 'ova', startDate: '2011', relations: [{ malId: 1, type: 'parent_story' }] }),
  ],
});
after(app.stop);

test('4. with the first of three required nodes watched, "You are here" sits on the second', async () => {
  const viewer = await app.server.signIn();
  await viewer.sync('list', [{ titleId: 'mal-1', status: 'completed' }]);
  const page = await app.open('/title/mal-1', { viewer });
  await page.getByText('Watch path').click();

  const marked = page.getByRole('button', { name: 'You are here' });
  assert.match(await marked.innerText(), /Second Wind/);
  assert.equal(await marked.count(), 1);
});
