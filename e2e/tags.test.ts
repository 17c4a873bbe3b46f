import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { castByOthers, episodesOf } from '../server/tags/testing/voting.ts';
import type { ApiClient } from '../server/testing/api-client.ts';
import { show } from '../server/testing/test-server.ts';
import { assertAccessible, press, screenshot, see, startApp } from './testing/browser.ts';
import { eventually } from './testing/device.ts';

const app = await startApp({
  titles: [
    ...[1, 2, 3, 4, 5].map((malId) => show(malId, { episodeCount: 4 })),
    show(6, { format: 'movie', episodeCount: 1 }),
    ...[7, 8].map((malId) => show(malId, { episodeCount: 40 })),
    show(9),
  ],
  episodes: [
    { malId: 1, number: 1, seedTag: 'canon' },
    { malId: 5, number: 2, seedTag: 'canon' },
    ...(['filler', 'filler', 'mixed'] as const).map((seedTag, at) => ({ malId: 9, number: at + 1, seedTag })),
  ],
});
after(app.stop);
afterEach(app.closePages);

/** Waits until the server holds these votes of the viewer's. */
async function assertVotesLand(
  viewer: ApiClient,
  titleId: string,
  expected: (string | null)[],
): Promise<void> {
  const read = async () => (await episodesOf(viewer, titleId)).map(({ myVote }) => myVote);
  for (let tries = 0; tries < 200 && !isDeepStrictEqual(await read(), expected); tries++)
    await setTimeout(100);
  assert.deepEqual(await read(), expected);
}

test('a log asks for a vote only where the tag is unknown or contested, and keeps its Undo', async () => {
  const viewer = await app.server.signIn();
  const page = await app.open('/title/mal-1', { viewer });
  await press(page, 'Log episode 1');
  await see(page, 'Logged episode 1');
  assert.equal(await page.getByText(/^Was episode/).count(), 0);

  await press(page, 'Log episode 2');
  await see(page, 'Was episode 2 canon?');
  await assertAccessible(page);
  await press(page, 'Undo');
  await page.getByText(/^Was episode/).waitFor({ state: 'detached' });

  await press(page, 'Log episode 2');
  await press(page, 'Vote Mixed');
  await assertVotesLand(viewer, 'mal-1', [null, 'mixed', null, null]);
  await press(page, 'Log episode 3');
  await press(page, 'Stop asking for votes on this title');
  await press(page, 'Log episode 4');
  await see(page, 'Finished Show 1');
  assert.equal(await page.getByText(/^Was episode/).count(), 0);
});

test('a log in the Library asks too', async () => {
  const viewer = await app.server.signIn();
  await viewer.sync('list', [{ titleId: 'mal-1', progress: 2 }]);
  const page = await app.open('/library', { viewer });
  await press(page, 'Log episode 3 of Show 1');
  await see(page, 'Was episode 3 canon?');
  await screenshot(page, 'library-vote-prompt');
  await press(page, 'Vote Filler');
  await assertVotesLand(viewer, 'mal-1', [null, null, 'filler', null]);
});

test('votes cast offline resolve at once, and land on reconnecting', async () => {
  await castByOthers(app.server, 'mal-2:1', ['canon', 'canon', 'filler', 'mixed']);
  const viewer = await app.server.signIn();
  const page = await app.open('/episode/mal-2:1', { viewer });
  await see(page, 'No seed; 1 more vote decides');
  await assertAccessible(page);
  await page.context().setOffline(true);

  await press(page, 'Filler, 1 vote', 'radio');
  await see(page, 'Tied, 5 votes');
  await page.getByRole('heading', { name: 'Mixed' }).waitFor();
  await screenshot(page, 'episode');
  await press(page, 'Withdraw my vote');
  await page.getByRole('heading', { name: 'Unknown' }).waitFor();
  await press(page, 'Canon, 2 votes', 'radio');
  await press(page, 'Next episode');
  await press(page, 'Watched up to here');
  await see(page, 'The summary opens at the next connection.');
  await press(page, 'Filler, 0 votes', 'radio');

  await page.context().setOffline(false);
  await assertVotesLand(viewer, 'mal-2', ['canon', 'filler', null, null]);
  await see(page, 'The catalogue has no summary for this episode.');
  await press(page, 'Previous episode');
  await see(page, 'Community, 5 votes');
});

test('a range is voted on in one action, and Undo restores the earlier votes', async () => {
  const viewer = await app.server.signIn();
  await viewer.call('PUT', '/votes', { episodeId: 'mal-3:3', choice: 'canon' });
  const page = await app.open('/title/mal-3', { viewer });
  await press(page, 'Episodes', 'tab');
  await press(page, 'Vote on a range');
  await page.getByLabel('Episodes', { exact: true }).fill('1, 3-5');
  await see(page, 'There is no episode 5');
  assert.equal(await page.getByRole('button', { name: 'Vote Filler' }).isDisabled(), true);
  await page.getByLabel('Episodes', { exact: true }).fill('1, 3-4');
  await see(page, '3 episodes: 1, 3–4');
  await assertAccessible(page);
  await press(page, 'Vote Filler');
  await assertVotesLand(viewer, 'mal-3', ['filler', null, 'filler', 'filler']);
  await press(page, 'Undo');
  await assertVotesLand(viewer, 'mal-3', [null, null, 'canon', null]);
});

test('a curator pastes seeds, previews them and fills in the rest', async () => {
  const viewer = await app.server.signIn({ isCurator: true });
  const page = await app.open('/title/mal-4', { viewer });
  await press(page, 'Curate tags');
  await page.getByLabel('Episodes', { exact: true }).fill('2 – 3;\n3');
  await see(page, '2 tags will change.');
  await assertAccessible(page);
  await press(page, 'Save seeds');
  await press(page, 'Fill in the 2 without a seed');
  await press(page, 'Canon', 'radio');
  await press(page, 'Save seeds');
  await page
    .getByRole('button', { name: 'Save seeds', disabled: true })
    .and(page.locator('[aria-busy=false]'))
    .waitFor();
  await press(page, 'Back');
  await see(page, '0h 48m filler-aware');
  assert.deepEqual(
    (await episodesOf(viewer, 'mal-4')).map(({ tag }) => tag),
    ['canon', 'filler', 'filler', 'canon'],
  );
});

test("a curator follows a dispute to its voters, and discards one's votes", async () => {
  await castByOthers(app.server, 'mal-5:2', Array(4).fill('filler'));
  const dissenter = await app.server.signIn({ displayName: 'Dissenter' });
  await dissenter.sync('vote-range', [{ titleId: 'mal-5', from: 1, to: 4, choice: 'filler' }]);
  const page = await app.open('/curator/tags', { viewer: await app.server.signIn({ isCurator: true }) });
  await press(page, /^Show 5, episode 2/);
  await see(page, 'Overturned Canon');
  await press(page, 'Voters', 'tab');
  await see(page, '4 votes, 1 dissenting');
  await assertAccessible(page);
  await press(page, 'Discard the votes of Dissenter');
  await press(page, 'Discard');
  await see(page, 'Discarded 4 votes');
  await press(page, 'Disputes', 'tab');
  await see(page, 'Nothing to review');
});

test('a film is voted on as a film, not as episode 1', async () => {
  const page = await app.open('/title/mal-6', { viewer: await app.server.signIn() });
  await page.getByRole('link', { name: /^The film/ }).waitFor();
  await press(page, 'Mark watched');
  await see(page, 'Was the film canon?');
});

test('a sheet in which an episode is logged stays in front of the vote prompt', async () => {
  const viewer = await app.server.signIn();
  await viewer.sync('list', [{ titleId: 'mal-3', progress: 1 }]);
  const page = await app.open('/library', { viewer });
  await press(page, 'Edit Show 3');
  await press(page, 'One episode on');
  await see(page, 'Was episode 2 canon?');
  await page.getByRole('dialog').getByRole('button', { name: 'Undo' }).waitFor();
});

test('a new account is told why it cannot turn a whole show, and a withdrawal counts only real votes', async () => {
  const viewer = await app.server.signIn();
  await viewer.call('PUT', '/votes', { episodeId: 'mal-7:3', choice: 'canon' });
  const page = await app.open('/episode/mal-7:1', { viewer });
  await press(page, 'Vote on a range');
  await page.getByLabel('Episodes', { exact: true }).fill('1-40');
  await see(page, /first week .* This would be 40\./);
  assert.equal(await page.getByRole('button', { name: 'Vote Filler' }).isDisabled(), true);
  await screenshot(page, 'range-limit');
  await press(page, 'Withdraw', 'radio');
  await press(page, 'Withdraw my votes');
  await see(page, 'Withdrew your vote on 1 episode');
});

test("an open episode picks up others' votes", async () => {
  const page = await app.open('/title/mal-7', { viewer: await app.server.signIn() });
  await page.clock.install();
  await page.goto(`${app.server.url}/episode/mal-7:9`);
  await see(page, 'No seed; 5 votes decide');
  await castByOthers(app.server, 'mal-7:9', Array(5).fill('filler'));
  await eventually(async () => {
    await page.clock.fastForward(21_000);
    return page.getByText('Community, 5 votes').count();
  });
});

test('skipping names where it stops, and points out the filler that viewers marked', async () => {
  for (const other of [await app.server.signIn(), await app.server.signIn()])
    await other.sync('worth', [{ episodeId: 'mal-9:2', isWorth: true }]);
  const page = await app.open('/episode/mal-9:2', { viewer: await app.server.signIn() });
  await press(page, /^Worth watching anyway/, 'switch');
  await see(page, '3 viewers say so');
  await assertAccessible(page);
  await screenshot(page, 'episode-worth');
  await page.getByRole('button', { name: /Show 9/ }).click();
  await see(page, 'Worth watching: episode 2');
  await screenshot(page, 'skip-worth');
  await press(page, 'Skip to episode 3');
});

test('a curator sees a mass change first, bars one of its voters, and lets them back', async () => {
  for (const displayName of ['Ash', 'Bo', 'Cy', 'Di', 'Ed']) {
    const voter = await app.server.signIn({ displayName });
    await voter.sync('vote-range', [{ titleId: 'mal-8', from: 1, to: 30, choice: 'filler' }]);
  }
  const page = await app.open('/curator/tags', { viewer: await app.server.signIn({ isCurator: true }) });
  await see(page, 'Votes turned 30 episodes, 30 of them to Filler');
  await screenshot(page, 'mass-change');
  await press(page, /Show 8/);
  await press(page, 'Discard the votes of Ash');
  await press(page, 'Discard and bar');
  await see(page, 'Discarded 30 votes and barred Ash');
  await press(page, 'Back');
  await press(page, 'Let Ash vote again');
  await see(page, 'Ash may vote again');
});
