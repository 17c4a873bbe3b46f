import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { show } from '../server/testing/test-server.ts';
import { assertAccessible, press, see, startApp } from './testing/browser.ts';

const app = await startApp({
  titles: [
    show(1, { name: 'Lantern Road' }),
    show(2, {
      name: 'Harbour Film',
      format: 'movie',
      episodeCount: 1,
      relations: [{ malId: 1, type: 'parent_story' }],
    }),
    show(3, { name: 'Kite Season' }),
  ],
});
after(app.stop);
afterEach(app.closePages);
const curator = await app.server.signIn({ isCurator: true, region: 'BR' });

test('a viewer without the flag is shown no editor', async () => {
  const page = await app.open('/curator/path/mal-1', { viewer: await app.server.signIn() });
  await see(page, 'For curators');
  assert.equal(await page.getByRole('button', { name: 'Save' }).count(), 0);
});

test('a curator puts a film inside a series, under a new chapter', async () => {
  const page = await app.open('/curator', { viewer: curator });
  await assertAccessible(page);
  await press(page, /^Watch paths/);
  await page.getByLabel('Search titles').fill('lantern');
  await press(page, /^Lantern Road/);

  await press(page, /^Lantern Road Required/);
  await page.getByLabel('Last episode').fill('13');
  await see(page, 'Lantern Road ends at episode 12.');
  await assertAccessible(page);
  await page.getByLabel('Last episode').fill('6');
  await press(page, 'Done');
  await press(page, /^Harbour Film/);
  await press(page, 'Recap', 'radio');
  await press(page, 'Done');
  await press(page, 'Add a step to chapter 1');
  await page.getByRole('dialog').getByRole('button', { name: 'Lantern Road' }).click();
  await press(page, 'New chapter from here', 'radio');
  await press(page, 'Done');
  await press(page, 'Edit chapter 2');
  await page.getByLabel('Name').fill('The Storm');
  await press(page, 'Done');
  await press(page, 'Move Harbour Film down');
  await assertAccessible(page);
  await press(page, 'Save');
  await see(page, 'Path saved');

  assert.deepEqual((await curator.get('/curator/paths/mal-1')).chapters, [
    { name: 'Lantern Road', steps: [{ titleId: 'mal-1', kind: 'required', from: 1, to: 6 }] },
    {
      name: 'The Storm',
      steps: [
        { titleId: 'mal-2', kind: 'recap', from: 1, to: null },
        { titleId: 'mal-1', kind: 'required', from: 7, to: null },
      ],
    },
  ]);

  const path = await app.open('/path/mal-1', { viewer: await app.server.signIn() });
  await press(path, /^You are here/);
  assert.doesNotMatch(await path.content(), /The Storm/);
  await press(path, 'Mark watched');
  await see(path, 'The Storm');
  await path.context().setOffline(true);
  await press(path, 'Undo');
  await see(path, 'named when you get there');
  assert.doesNotMatch(await path.content(), /The Storm/);
});

test('a curator adds a service and a link on it, and is asked before losing it', async () => {
  const page = await app.open('/curator', { viewer: curator });
  await press(page, /^Services/);
  await press(page, 'Add a service');
  await page.getByLabel('Name').fill('Kite TV');
  await page.getByLabel('Regions').fill('brazil');
  await press(page, 'Save');
  await see(page, 'Use two-letter country codes');
  await assertAccessible(page);
  await page.getByLabel('Regions').fill('br pt');
  await press(page, 'Save');
  await see(page, 'Only in BR, PT');

  await press(page, 'Back');
  await press(page, /^Streaming links/);
  await page.getByLabel('Search titles').fill('kite');
  await press(page, /^Kite Season/);
  await press(page, 'Add a link');
  await press(page, 'Kite TV', 'radio');
  await page.getByLabel('Address').fill('http://kite.example/3');
  await press(page, 'Save');
  await see(page, 'starts with https://');
  await see(page, 'Check the marked fields of link 1.');
  await assertAccessible(page);
  await press(page, 'Back');
  await press(page, 'Cancel');
  await page.getByLabel('Address').fill('https://kite.example/3');
  await press(page, 'Save');
  await see(page, 'Curated links');

  const { items } = await curator.get('/watch?titleIds=mal-3');
  assert.equal(items[0].links[0].url, 'https://kite.example/3');

  await page.getByLabel('Address').fill('https://kite.example/mine');
  await curator.call('PUT', '/curator/links/mal-3', { links: [] });
  await press(page, 'Save');
  await see(page, 'This was changed after you opened it.');
});
