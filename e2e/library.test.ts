import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { show } from '../server/testing/test-server.ts';
import { assertAccessible, press, screenshot, see, startApp } from './testing/browser.ts';
import { eventually } from './testing/device.ts';

const LONG_NAME = 'The Very Long Name of a Light Novel That Tells Its Whole Premise Before the First Page';

const app = await startApp({
  titles: [
    show(1, { name: 'Shingeki no Kyojin', englishName: 'Attack on Titan', episodeCount: 25 }),
    show(2, { name: 'One Piece', status: 'airing', episodeCount: undefined }),
    show(3, { name: 'Death Note', episodeCount: 37 }),
    show(4, { name: LONG_NAME, posterUrl: 'https://posters.invalid/4.jpg' }),
  ],
});
after(app.stop);
afterEach(app.closePages);

async function openLibrary(options = {}) {
  const viewer = await app.server.signIn();
  await viewer.sync('list', [
    { titleId: 'mal-1', progress: 24, rating: 9 },
    { titleId: 'mal-2', progress: 1098 },
    { titleId: 'mal-3', status: 'completed' },
    { titleId: 'mal-4', status: 'watching' },
  ]);
  const page = await app.open('/library', { viewer, ...options });
  await see(page, '24 / 25');
  return { viewer, page };
}

for (const colorScheme of ['light', 'dark']) {
  test(`the Library and its sheet are accessible in ${colorScheme}`, async () => {
    const { page } = await openLibrary({ colorScheme });
    await see(page, '1098 / ?');
    await assertAccessible(page);
    await press(page, `Edit ${LONG_NAME}`);
    await assertAccessible(page);
    assert.ok(app.blocked.every(({ type }) => type === 'image'));
  });
}

test('logging the last episode moves a title to Completed, where its count is green', async () => {
  const { page } = await openLibrary();
  await screenshot(page, 'library');
  await press(page, 'Log episode 25 of Attack on Titan');
  await press(page, /^Completed\s*2$/, 'tab');
  assert.equal(
    await page.getByText('25 / 25').evaluate((count) => getComputedStyle(count).color),
    'rgb(23, 112, 58)',
  );
});

test('the search and the switch narrow every list, and point to a match in another', async () => {
  const { page } = await openLibrary();
  await press(page, 'Only in progress', 'switch');
  await page.getByText(LONG_NAME).waitFor({ state: 'hidden' });
  await press(page, 'Only in progress', 'switch');
  await page.getByLabel('Search your library').pressSequentially('death');
  await press(page, 'See 1 in Completed');
  await see(page, '37 / 37');
});

test('the sheet saves typed progress, and says what is wrong with a bad number', async () => {
  const { viewer, page } = await openLibrary();
  await press(page, 'Edit Attack on Titan');
  const field = page.getByRole('textbox', { name: 'Episodes watched' });
  await field.fill('26');
  await see(page, 'Enter a number from 0 to 25.');
  await screenshot(page, 'library-edit');
  await field.fill('10');
  await press(page, 'Rate 9 out of 10', 'radio');
  await press(page, 'Done');
  await see(page, '10 / 25');
  await eventually(async () => {
    const { progress, furthest, rating } = await viewer.entry('mal-1');
    return progress === 10 && furthest === 10 && rating === null;
  });
});

test('a rewatch starts from 0 and keeps the furthest episode', async () => {
  const { viewer, page } = await openLibrary();
  await press(page, /^Completed/, 'tab');
  await press(page, 'Edit Death Note');
  await press(page, 'Watch again');
  await eventually(async () => (await viewer.entry('mal-3')).status === 'watching');
  const { progress, furthest } = await viewer.entry('mal-3');
  assert.deepEqual([progress, furthest], [0, 37]);
});

test('removing asks first', async () => {
  const { viewer, page } = await openLibrary();
  await press(page, 'Edit One Piece');
  await press(page, 'Remove');
  await assertAccessible(page);
  await press(page, 'Cancel');
  await see(page, '1098 / ?');
  await press(page, 'Remove');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();
  await page.getByText('1098 / ?').waitFor({ state: 'hidden' });
  await eventually(async () => !(await viewer.entry('mal-2')));
});

test('the Library sorts, finds a title by any name and shows romaji, and a log moves no row', async () => {
  const { viewer, page } = await openLibrary();
  const order = () =>
    page.getByRole('button', { name: /^Edit / }).evaluateAll((buttons) =>
      buttons
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((button) => button.ariaLabel!.slice(5, 8))
        .join(),
    );
  await press(page, 'Log episode 1099 of One Piece');
  await eventually(async () => (await viewer.entry('mal-2')).progress === 1099);
  assert.equal(await order(), 'Att,One,The');
  await press(page, /^Planned/, 'tab');
  await press(page, /^Watching/, 'tab');
  await eventually(async () => (await order()) === 'One,Att,The');

  await press(page, 'Sorted by recent');
  await press(page, 'Name', 'radio');
  await press(page, /Names in romaji/, 'switch');
  await screenshot(page, 'library-sort');
  await press(page, 'Done');
  await eventually(async () => (await order()) === 'One,Shi,The');
  await page.getByLabel('Search your library').fill('titan');
  await eventually(async () => (await order()) === 'Shi');
});

test('On hold has its own shelf, and notes, tags, dates and rewatches are edited in the sheet', async () => {
  const { viewer, page } = await openLibrary();
  await press(page, 'Edit Attack on Titan');
  await press(page, 'On hold', 'radio');
  await press(page, 'Add notes, dates or tags');
  const typed = {
    Notes: 'Wait for the dub',
    Tags: 'dub, with Mum',
    Started: '2024-02-30',
    'Times rewatched': '2',
  };
  for (const [name, text] of Object.entries(typed)) await page.getByRole('textbox', { name }).fill(text);
  await see(page, 'Enter a date such as');
  await assertAccessible(page);
  await screenshot(page, 'library-details');
  await page.getByRole('textbox', { name: 'Started' }).fill('2024-02');
  await press(page, 'Done');
  await press(page, /^On hold\s*1$/, 'tab');
  await see(page, '24 / 25');
  await eventually(async () => (await viewer.entry('mal-1')).notes);
  const { onHold, notes, tags, startedOn, rewatches } = await viewer.entry('mal-1');
  assert.deepEqual(
    [onHold, notes, tags, startedOn, rewatches],
    [true, 'Wait for the dub', ['dub', 'with Mum'], '2024-02', 2],
  );
});

test('Profile opens the stats', async () => {
  const { page } = await openLibrary();
  await press(page, /Profile/, 'tab');
  await press(page, /^Stats/);
  await see(page, '1,159');
  await assertAccessible(page);
});

test('a Library that fails to load says so, and recovers', async () => {
  const viewer = await app.server.signIn();
  const page = await app.open('about:blank', { viewer });
  await viewer.call('PUT', '/dev/switches', { fail: true });
  await page.goto('/library');
  await see(page, 'The server is switched to fail.');
  await viewer.call('PUT', '/dev/switches', {});
  await see(page, 'Your library is empty');
  await screenshot(page, 'library-empty');
});

test('search finds a mistyped name, rates it, and says when it is offline or finds nothing', async () => {
  const viewer = await app.server.signIn();
  const page = await app.open('/search', { viewer });
  await see(page, 'Death Note');
  await page.getByLabel('Search anime').fill('shingeki no kyojn');
  await see(page, 'Also “Shingeki no Kyojin”');
  await press(page, 'Add or rate Attack on Titan');
  await press(page, 'Completed', 'radio');
  await press(page, 'Rate 10 out of 10', 'radio');
  await press(page, 'Done');
  await see(page, 'Completed · Rated 10');
  await assertAccessible(page);
  await eventually(async () => (await viewer.entry('mal-1'))?.rating === 10);

  await page.getByLabel('Search anime').fill('qqzzxxww');
  await see(page, 'No title found');
  await page.context().setOffline(true);
  await see(page, "You're offline");
});
