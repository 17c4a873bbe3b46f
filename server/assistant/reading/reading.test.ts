import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { AIRING, sampleCatalog, SEQUEL, SERIES, viewerAt } from '../../shield/testing/sample-catalog.ts';
import { show, startTestServer } from '../../testing/test-server.ts';
import { ask } from '../testing/ask.ts';
import { classify } from './classifier.ts';
import { EXAMPLES } from './examples.ts';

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
    famous(25, 'Drowned Atlas: Shippuu'),
    famous(26, 'The Pure and Endless Lantern Keeper'),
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
  assert.match(await answer('what happened in the last episode?'), /Drowned Atlas:\s+Episode 3/);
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
  assert.match(await answer('How long is Drowned Atlas season 1?', undefined, viewer), /6 episodes/);
  assert.match(await answer('How long is season 2?', SERIES), /finish Drowned Atlas II/);
});

test('a sequel is found by the last word of its name, and a mistyped request is understood', async () => {
  assert.match(await answer('Is shippuu episode 7 filler?'), /^Episode 7 of Drowned Atlas: Shippuu/);
  assert.match(await answer('how many epsiodes does skip the harbour have'), /Skip the Harbour/);
});

test('the chat moves with the title that it is opened on', async () => {
  await answer('How long is Comet?');
  assert.match(await answer('How long is it?', AIRING), /Paper Comets/);
});

test('a stretch of a long name finds it, and one everyday word of it does not', async () => {
  assert.match(await answer('how long is lantern keeper'), /Endless Lantern Keeper/);
  assert.match(await answer('is episode 2 pure filler?', SERIES), /^Episode 2 of Drowned Atlas/);
});

test('a bare number corrects the rating that was just spoken of, and leaves the progress', async () => {
  const viewer = await newViewer();
  await answer('rate it 6', SERIES, viewer);
  await answer('change it to 2', SERIES, viewer);
  const [{ rating, progress }] = (await viewer.get('/list')).entries;
  assert.deepEqual([rating, progress], [2, 3]);
});

test('a limit of length alone narrows the last picks', async () => {
  const viewer = await newViewer();
  await answer('recommend a romance', undefined, viewer);
  assert.match(await answer('something with 13 episodes at most', undefined, viewer), /Romance, up to 13/);
});

test('an episode that is named is recapped or refused, whatever else the question holds', async () => {
  assert.match(await answer('tell me about episode 5 of Drowned Atlas'), /No spoilers/);
  assert.match(await answer('what was the twist in episode 2?', SERIES), /Episode 2/);
});

test('the classifier has learnt all but a few of its own examples', () => {
  const missed = EXAMPLES.filter(({ text, ability }) => classify(text)[0].ability !== ability);
  assert.ok(missed.length < EXAMPLES.length / 100, missed.map(({ text }) => text).join('\n'));
});

test('a bare kind of show asks for picks, and praise of one does not', async () => {
  assert.match(await answer('sports romance?', undefined, await newViewer()), /Sports, Romance/);
  for (const talk of ['I love the comedy', 'Any thoughts?'])
    assert.doesNotMatch(await answer(talk, SERIES, await newViewer()), /My picks/);
});

test('a famous long name goes by its initials', async () => {
  assert.match(await answer('how long is tpaelk'), /Endless Lantern Keeper/);
});
