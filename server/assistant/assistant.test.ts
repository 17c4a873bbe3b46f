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

test("a recap stops at the viewer's episode", async () => {
  const recap = await answer('Where was I?');
  assert.match(recap, /up to episode 3.*biscuits.*burning lighthouse/s);
  assert.doesNotMatch(recap, LATER);
  assert.match(
    await answer('What happened in episode 2?'),
    /^Episode 2, “Salt and Rope”: Captain Orsk agrees/,
  );
  assert.match(await answer('What happens in episode 5?'), /^I don't go past episode 3/);
});

test('a character is told from watched episodes, and one still to come reads like one who never does', async () => {
  const dunmow = await answer('Who is Dunmow?');
  assert.match(dunmow, /Episode 1: .* the cook, Dunmow/);
  assert.doesNotMatch(dunmow, LATER);
  assert.equal(
    (await answer('Who is Veskari?')).replace('Veskari', 'Tamsin'),
    await answer('Who is Tamsin?'),
  );
});

test('a question about the future gets one refusal, whether the answer is yes or no', async () => {
  const questions = [
    'Does Orsk die?',
    'does mira die',
    'Will Dunmow betray them?',
    'Is Mira the traitor?',
    'How does it end?',
  ];
  const answers = new Set();
  for (const question of questions) answers.add(await answer(question));
  assert.equal(answers.size, 1);
  assert.match([...answers].join(), /read nothing into it/);
});

test('filler and time left come from the tags, with no episode names', async () => {
  assert.match(await answer('Is the next episode filler?'), /^Episode 4 of Drowned Atlas is filler/);
  assert.match(await answer('is ep 5 canon'), /^Episode 5 of Drowned Atlas is canon/);
  assert.match(await answer('Is episode 90 filler?'), /no episode 90/);
  assert.equal(await answer('What can I skip?'), 'You can skip 1 filler episode of Drowned Atlas: 4.');
  assert.equal(
    await answer('How long is left?'),
    '3 episodes to go. It takes 1h 12m to finish Drowned Atlas, or 0h 48m without filler.',
  );
});

test('picks come with reasons, follow the wish, and leave out what the feed leaves out', async () => {
  const viewer = await viewerAt(server, 3);
  await viewer.sync('list', [{ titleId: SERIES, rating: 10 }]);
  const names = ({ done }) => done.messages[0].titles.map(({ name }) => name);
  assert.deepEqual(names(await ask(viewer, 'Recommend something funny')), ['Teacup Wars']);
  const picks = await ask(viewer, 'What should I watch next?');
  assert.deepEqual(names(picks), ['Paper Comets', 'Next']);
  assert.match(picks.text, /Paper Comets\n• Adventure.*\n• Studio Gull/);
});

test('a reminder is set and ended by asking', async () => {
  const enabled = async () =>
    (await reader.get('/reminders')).reminders.filter((r) => r.enabled).map((r) => r.title.id);
  assert.match(await answer('Remind me about Paper Comets'), /reminder for each new episode of Paper Comets/);
  assert.deepEqual(await enabled(), [AIRING]);
  await answer('stop reminding me', AIRING);
  assert.deepEqual(await enabled(), []);
  assert.match(await answer('Remind me about Teacup Wars'), /no episodes still to air/);
});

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

test('with no model it says what it cannot answer', async () => {
  assert.match(await answer('Any thoughts on this show?'), /^I can't answer that one.*I can recommend/);
  assert.match(await answer('What is that compass for?'), /^I can't answer that one.*Episode 3, /s);
});

test('a correction hides the answers given further on, until the viewer is back there', async () => {
  const viewer = await viewerAt(server, 3);
  await ask(viewer, 'Where was I?', SERIES);
  await viewer.sync('list', [{ titleId: SERIES, progress: 5 }]);
  await ask(viewer, 'Where was I?', SERIES, 'at-five');
  await viewer.sync('correct', [{ titleId: SERIES, progress: 3 }]);
  const [atFive, , atThree] = await textsOf(viewer);
  assert.equal(atFive, null);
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
  ])
    assert.ok((await ask(reader, message, SERIES)).done.messages[0].text, message);
});
