import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { AIRING, sampleCatalog, SEQUEL, SERIES, viewerAt } from '../../shield/testing/sample-catalog.ts';
import { show, startTestServer } from '../../testing/test-server.ts';
import { ask } from '../testing/ask.ts';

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
