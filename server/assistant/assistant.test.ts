import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { LATER } from '../shield/testing/sample-story.ts';
import { AIRING, sampleCatalog, SEQUEL, SERIES, viewerAt } from '../shield/testing/sample-catalog.ts';
import { startTestServer } from '../testing/test-server.ts';
import { postAssistantMessages } from '../thread/post-message.ts';
import { ask } from './testing/ask.ts';

const server = await startTestServer(sampleCatalog);
after(() => server.stop());

const reader = await viewerAt(server, 3, { plan: 'pro' });
const answer = async (message: string, titleId: string | undefined = SERIES) =>
  (await ask(reader, message, titleId)).text;
const textsOf = async (viewer, query = '') =>
  (await viewer.get(`/assistant/messages${query}`)).messages.map(({ text }) => text);

test('a title named in the message outranks the open one, and is shielded alike', async () => {
  assert.match(await answer('Recap drowned atlas', AIRING), /up to episode 3/);
  assert.match(await answer('Recap Drowned Atlas II'), /haven't logged an episode of Drowned Atlas II/);
  assert.doesNotMatch(await answer('Who is Dunmow in Drowned Atlas II?', AIRING), LATER);
});

test('with no title open it takes the current watch, or the season under way, or asks', async () => {
  const viewer = await server.signIn();
  assert.match((await ask(viewer, 'Where was I?')).text, /^Which title/);
  await viewer.sync('list', [
    { titleId: SERIES, status: 'completed' },
    { titleId: SEQUEL, progress: 1 },
  ]);
  assert.match((await ask(viewer, 'Where was I?')).text, /glacier/);
  assert.match((await ask(viewer, 'Where was I in Drowned Atlas?')).text, /glacier/);
});

test('what it cannot answer gets suggestions, and three a day are given back', async () => {
  const viewer = await viewerAt(server, 3);
  const used = [];
  for (let sent = 0; sent < 5; sent++) {
    const { messages, usage } = (await ask(viewer, 'Any thoughts on this show?')).done;
    assert.equal(messages[0].text.endsWith("wasn't counted."), sent < 3);
    assert.ok(messages[0].parts.some(({ type, messages }) => type === 'suggestions' && messages.length));
    used.push(usage.used);
  }
  assert.deepEqual([...used, (await viewer.get('/usage')).used], [0, 0, 0, 1, 2, 2]);
});

test('every suggestion that it makes is one that it can answer', async () => {
  const suggested = new Set<string>();
  const suggestionsIn = ({ done }) => done.messages[0].parts.flatMap(({ messages }) => messages ?? []);
  for (const message of [
    'Help',
    'What should I watch next?',
    'Is Teacup Wars any good?',
    'When does Paper Comets air?',
    'Remind me about Paper Comets',
    'drop the umbrella',
  ]) {
    for (const suggestion of suggestionsIn(await ask(await viewerAt(server, 3), message))) {
      if (suggested.has(suggestion)) continue;
      suggested.add(suggestion);
      const viewer = await viewerAt(server, 3);
      await ask(viewer, message);
      assert.doesNotMatch(
        (await ask(viewer, suggestion)).text,
        /can't answer|changed nothing|Which title|no title|couldn't use/,
        suggestion,
      );
    }
  }
  assert.ok(suggested.size > 10, [...suggested].join());
});

test('a correction hides the answers given further on, until the viewer is back there', async () => {
  const viewer = await viewerAt(server, 3);
  await ask(viewer, 'Where was I?', SERIES);
  await viewer.sync('list', [{ titleId: SERIES, progress: 5 }]);
  await ask(viewer, 'Where was I?', SERIES, 'at-five');
  await viewer.sync('correct', [{ titleId: SERIES, progress: 3 }]);
  const [atFive, , atThree] = await textsOf(viewer);
  assert.equal(atFive, null);
  assert.doesNotMatch(JSON.stringify(await viewer.get('/assistant/messages')), LATER);
  assert.match(atThree, /lighthouse/);
  assert.equal((await ask(viewer, 'Where was I?', SERIES, 'at-five')).text, '');
  await viewer.sync('list', [{ titleId: SERIES, progress: 5 }]);
  assert.match((await textsOf(viewer))[0], /harbour gate/);
});

test('a post lands once, respects each mute, and is paged, narrowed, private and cleared', async () => {
  const viewer = await server.signIn({ mutedProactive: true });
  const posts = Array.from({ length: 60 }, (_, at) => ({
    uid: viewer.uid,
    key: `${at}`,
    kind: 'reminder' as const,
    text: `${at}`,
    titleId: at ? AIRING : SERIES,
  }));
  const muted = { uid: viewer.uid, key: 'nudge', kind: 'proactive' as const, text: 'Nudge' };
  assert.equal(await postAssistantMessages(server.ctx, [...posts, muted]), 60);
  assert.equal(await postAssistantMessages(server.ctx, posts), 0);
  const { messages, next } = await viewer.get('/assistant/messages');
  const all = [...messages.map(({ text }) => text), ...(await textsOf(viewer, `?before=${next}`))];
  assert.deepEqual(all.toSorted(), posts.map(({ text }) => text).sort());
  assert.deepEqual(await textsOf(viewer, `?titleId=${SERIES}`), ['0']);
  assert.deepEqual(await textsOf(await server.signIn()), []);
  await viewer.call('DELETE', '/assistant/messages');
  assert.deepEqual(await textsOf(viewer), []);
});

test('bad questions are refused with their cause and cost nothing', async () => {
  const viewer = await server.signIn();
  const refusal = async (body) => (await viewer.request('POST', '/assistant', body)).body.code;
  for (const message of ['', '   ', 'a\0b', 'x'.repeat(1001), 7])
    assert.equal(await refusal({ message }), 'bad_input');
  assert.equal(await refusal({ message: 'Hi', titleId: 'mal-999' }), 'unknown_title');
  assert.equal((await viewer.get('/usage')).used, 0);
});

test('odd questions still get an answer', async () => {
  for (const message of [
    '???',
    '誰ですか',
    'who is (*',
    'who is the',
    'constructor',
    'recap episode 0',
    'is 0 filler',
    '🙂'.repeat(500),
    `how long is ${'\uFDFA'.repeat(988)}`,
    'recap 1-99999999999',
    'log episode 99999999999',
  ])
    assert.ok((await ask(reader, message, SERIES)).done.messages[0].text, message);
});
