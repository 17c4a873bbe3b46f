import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { AIRING, sampleCatalog, SEQUEL, SERIES, viewerAt } from '../shield/testing/sample-catalog.ts';
import { show, startTestServer } from '../testing/test-server.ts';
import { ask } from './testing/ask.ts';

const famous = (malId: number, name: string, facts = {}) =>
  show(malId, { name, popularity: 500_000, ...facts });
const server = await startTestServer({
  ...sampleCatalog,
  titles: [
    ...sampleCatalog.titles,
    famous(20, 'Skip the Harbour', { genres: ['Comedy', 'Romance'] }),
    famous(21, 'The Last', { genres: ['Horror'], studios: ['Studio Wren'] }),
    famous(22, 'I', { genres: ['Romance'] }),
    famous(23, 'Velmora Kazuden', { status: 'airing', genres: ['Sports'] }),
    famous(24, 'Comet', { genres: ['Sports'] }),
  ],
});
after(() => server.stop());

const newViewer = () => viewerAt(server, 3, { plan: 'pro' });
const reader = await newViewer();
const answer = async (message: string, titleId?: string, viewer = reader) =>
  (await ask(viewer, message, titleId)).text;

test("a title's own words ask nothing, and everyday words name no title", async () => {
  assert.match(await answer('How long is Skip the Harbour?'), /to finish Skip the Harbour/);
  assert.match(await answer('what happened in the last episode?'), /Drowned Atlas up to episode 3/);
  assert.match(await answer('Where was I?'), /Drowned Atlas up to episode 3/);
  assert.match(await answer('How long is Comet?', AIRING), /to finish Comet\./);
});

test('a name cut short is found, and an unknown one is not answered with the current watch', async () => {
  assert.match(await answer('is episode 2 of kazuden filler'), /^Episode 2 of Velmora Kazuden/);
  assert.match(await answer('Is there filler in Blorbo Quest?'), /^I know of no title called “Blorbo Quest”/);
});

test('rating a title does not make it the current watch', async () => {
  const viewer = await newViewer();
  await viewer.sync('list', [{ titleId: 'mal-5', rating: 9 }]);
  assert.match(await answer('Where was I?', undefined, viewer), /Drowned Atlas up to episode 3/);
});

test('a season is found by its number, and by the first one’s name when that is on no list', async () => {
  const viewer = await server.signIn();
  await viewer.sync('list', [{ titleId: SEQUEL, progress: 1 }]);
  assert.match(await answer('Where was I in Drowned Atlas?', undefined, viewer), /glacier/);
  assert.match(await answer('How long is Drowned Atlas season 1?', undefined, viewer), /^6 episodes/);
  assert.match(await answer('How long is season 2?', SERIES), /finish Drowned Atlas II/);
});

test('ranges and ordinals are read, and a recap of a range stops at the viewer’s episode', async () => {
  assert.equal(
    await answer('are episodes 3-9 filler'),
    'Episodes 3–6 of Drowned Atlas. Filler: 4. Canon: 3, 5–6.',
  );
  assert.match(await answer('Is the 4th episode filler?'), /^Episode 4 of Drowned Atlas is filler/);
  assert.match(await answer('is drowned atlas 4 filler'), /^Episode 4 of Drowned Atlas is filler/);
  const recap = await answer('Recap episodes 2 to 5');
  assert.deepEqual(recap.match(/Episode \d/g), ['Episode 2', 'Episode 3']);
});

test('a finished title still has its filler', async () => {
  assert.match(await answer('Which episodes are filler?', SERIES, await viewerAt(server, 6)), /Atlas: 4\.$/);
});

test('on a rewatch the recap ends where the viewer is now', async () => {
  const viewer = await viewerAt(server, 6);
  await viewer.sync('correct', [{ titleId: SERIES, progress: 2, furthest: 6 }]);
  assert.match(
    await answer('Where was I?', SERIES, viewer),
    /^You've rewatched Drowned Atlas up to episode 2/,
  );
});

test("a premise is told, but not a sequel's", async () => {
  assert.equal(await answer('Tell me about Paper Comets'), 'Two rivals build rockets.');
  assert.match(await answer('What is Drowned Atlas II about?'), /^I have no premise/);
});

test('reminders go the way that was asked, and none is called stopped while it is on', async () => {
  const viewer = await newViewer();
  const say = (message: string) => answer(message, SERIES, viewer);
  const on = async () => (await viewer.get('/reminders')).reminders.map(({ title }) => title.name).sort();
  await say("Don't forget to remind me about Paper Comets");
  await say("Remind me about Velmora Kazuden, I don't want to miss it");
  assert.match(await say('Stop the reminders'), /^Reminders are on for/);
  assert.deepEqual(await on(), ['Paper Comets', 'Velmora Kazuden']);
  await say('Turn my Paper Comets reminders off');
  await say('Remind me when the next season starts');
  assert.deepEqual(await on(), ['Drowned Atlas III', 'Velmora Kazuden']);
  await say('Stop all reminders');
  assert.deepEqual(await on(), []);
  assert.match(await say('Remind me of the plot'), /up to episode 3/);
});

test('picks leave out what the viewer refuses, and follow a studio', async () => {
  const picks = async (message: string) => {
    const { done } = await ask(await newViewer(), message);
    return done.messages[0].titles.map(({ name }) => name).sort();
  };
  assert.deepEqual(await picks("Recommend a comedy, but I don't like romance"), ['Teacup Wars']);
  assert.deepEqual(await picks('Suggest something with no sports, horror or romance'), [
    'Next',
    'Paper Comets',
    'Teacup Wars',
  ]);
  assert.deepEqual(await picks('Give me a horror or drama show'), ['Next', 'The Last']);
  assert.deepEqual(await picks('Recommend something by Wren with a happy ending'), ['The Last']);
});
