import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import type { Page } from 'playwright-core';

import { postAssistantMessages } from '../server/thread/post-message.ts';
import { ask } from '../server/assistant/testing/ask.ts';
import { startMockModel } from '../server/assistant/testing/mock-model.ts';
import { AIRING, sampleCatalog, SERIES, viewerAt } from '../server/shield/testing/sample-catalog.ts';
import { assertAccessible, press, screenshot, see, startApp } from './testing/browser.ts';

const model = await startMockModel();
const app = await startApp({ ...sampleCatalog, env: model.env });
after(() => app.stop().finally(model.stop));
afterEach(app.closePages);

const input = (page: Page) => page.getByRole('textbox', { name: 'Message' });

async function type(page: Page, message: string) {
  await input(page).fill(message);
  await press(page, 'Send');
}

test("an answer quotes the story and hides the model's words, and its message is sent and counted once", async () => {
  const viewer = await viewerAt(app.server, 3);
  const page = await app.open(`/chat?titleId=${SERIES}`, { viewer });
  await page.clock.install();
  const posts = [];
  page.on('request', (request) => request.url().endsWith('/api/assistant') && posts.push(request));
  await see(page, 'Safe up to episode 3');
  await see(page, '0 of 10 free today');

  model.script = { text: 'The music is lovely. Orsk dies at the gate.' };
  await type(page, 'Any thoughts?');
  await see(page, 'The music is lovely.');
  await see(page, 'Captain Orsk agrees');
  await see(page, '1 of 10 free today');
  assert.doesNotMatch(await page.content(), /dies at the gate/);
  await assertAccessible(page);
  await screenshot(page, 'assistant-quotes');
  await press(page, 'Reveal');
  await see(page, 'Orsk dies at the gate');

  await page.clock.runFor(61_000);
  await page.reload();
  await see(page, 'My own words are hidden');
  assert.doesNotMatch(await page.content(), /dies at the gate/);
  assert.deepEqual([posts.length, (await viewer.get('/usage')).used], [1, 1]);
});

test('a failed answer offers a retry and costs nothing', async () => {
  const page = await app.open('/assistant', { viewer: await viewerAt(app.server, 3) });
  model.script = { text: 'The music is lovely. And', ending: 'Ollama error' };
  await type(page, 'Any thoughts?');
  await see(page, 'That message was not counted');
  await screenshot(page, 'assistant-failed');
  model.script = { text: 'The pacing is calm.' };
  await press(page, 'Retry');
  await see(page, 'The pacing is calm.');
  await see(page, '1 of 10 free today');
});

test('a question shows once while its answer is slow, outlives a restart, and is given back if it fails', async () => {
  const viewer = await viewerAt(app.server, 3);
  for (let sent = 0; sent < 9; sent++) await ask(viewer, 'Hello');
  const page = await app.open('/assistant', { viewer });
  const { promise: pause, resolve } = Promise.withResolvers<string>();
  model.script = { text: 'The music', pause, ending: 'Ollama error' };
  const asked = model.requests.length;
  await type(page, 'Any thoughts?');
  while (model.requests.length === asked) await viewer.get('/usage');
  await press(page, 'Library', 'tab');
  await Promise.all([page.waitForResponse('**/assistant/messages*'), press(page, 'Assistant', 'tab')]);
  await page.getByLabel('Answering').waitFor();
  assert.equal(await page.getByText('Any thoughts?').count(), 1);

  await page.reload();
  await see(page, 'Any thoughts?');
  await page.getByLabel('Answering').waitFor();
  resolve('');
  await see(page, '9 of 10 free today');
  model.script = { text: 'The pacing is calm.' };
  await press(page, 'Retry');

  // The notice of the limit takes room from the thread, whose last answer stays in view.
  await see(page, "That's all 10 for today");
  await see(page, 'The pacing is calm.');
  const bottomOf = async (box) => box.boundingBox().then(({ y, height }) => y + height);
  while ((await bottomOf(page.getByText('The pacing is calm.'))) > (await bottomOf(page.getByRole('log'))))
    await page.waitForTimeout(50);
  await screenshot(page, 'assistant-tenth');
});

test('a change comes with Undo, and a suggestion is sent by a tap', async () => {
  const page = await app.open('/assistant', { viewer: await viewerAt(app.server, 3) });
  await type(page, 'Log the next episode');
  await see(page, 'Safe up to episode 4');
  await screenshot(page, 'assistant-change');
  await press(page, 'Undo');
  await see(page, 'Safe up to episode 3');
  await see(page, 'Undone: Logged Drowned Atlas');

  await type(page, 'Recommend a comedy');
  await see(page, 'Teacup Wars');
  await screenshot(page, 'assistant-picks');
  await press(page, 'Add the first one to my list');
  await see(page, 'Added Teacup Wars to Planned.');
  await type(page, 'Drowned Atlas watch order');
  await see(page, 'Step 3');
  await screenshot(page, 'assistant-order');
  await assertAccessible(page);
  await press(page, 'Open the watch path', 'link');
  await page.waitForURL(`/path/${SERIES}`);
});

test('rate limiting asks for a retry, while the daily limit closes the input', async () => {
  const viewer = await viewerAt(app.server, 3);
  const page = await app.open('/assistant', { viewer });
  const json = { code: 'rate_limited', message: 'Too many requests.' };
  await page.route('**/api/assistant', (route) => route.fulfill({ status: 429, json }), { times: 1 });
  await type(page, 'Hello');
  await see(page, 'Too many requests.');
  assert.equal(await input(page).isDisabled(), false);

  for (let sent = 0; sent < 10; sent++) await ask(viewer, 'Hello');
  await press(page, 'Retry');
  await page.getByRole('link', { name: 'Upgrade' }).waitFor();
  assert.equal(await input(page).isDisabled(), true);
});

test('a Pro viewer at the limit sees when it resets, and no Upgrade', async () => {
  const viewer = await app.server.signIn({ plan: 'pro' });
  await Promise.all(Array.from({ length: 200 }, () => ask(viewer, 'Hello')));
  const page = await app.open('/assistant', { viewer });
  await see(page, /all 200 for today\. More at 12:00.AM/);
  assert.equal(await page.getByRole('link', { name: 'Upgrade' }).count(), 0);
});

test('the tab chats about a chosen title, opens a pick, and says when it is offline', async () => {
  const viewer = await viewerAt(app.server, 3);
  await viewer.sync('list', [{ titleId: AIRING, progress: 1 }]);
  const page = await app.open('/assistant', { viewer });
  await press(page, /Paper Comets/);
  await press(page, /Drowned Atlas/);
  await press(page, 'Where was I?');
  await see(page, 'burning lighthouse');

  await page.context().setOffline(true);
  await see(page, "You're offline");
  assert.equal(await input(page).isDisabled(), true);
  await page.context().setOffline(false);

  await press(page, 'What should I watch next?');
  await press(page, /Teacup Wars/, 'link');
  await page.waitForURL('/title/mal-5');
});

test('an answer from the chat about another title names that title', async () => {
  const viewer = await viewerAt(app.server, 3);
  await ask(viewer, 'Where was I?', SERIES);
  await viewer.sync('list', [{ titleId: AIRING, progress: 1 }]);
  const page = await app.open('/assistant', { viewer });
  await see(page, /From the chat about .*Drowned Atlas/);
  await press(page, /Paper Comets/);
  await press(page, /Drowned Atlas/);
  await page.getByText(/From the chat about .*Drowned Atlas/).waitFor({ state: 'hidden' });
});

test('a reminder marks the tab until it is read, and an answer does not', async () => {
  const viewer = await app.server.signIn();
  await ask(viewer, 'Hello');
  assert.deepEqual(await viewer.get('/assistant/news'), { latestId: 0 });
  await postAssistantMessages(app.server.ctx, [
    { uid: viewer.uid, key: '1', kind: 'reminder', text: 'Episode 2 is out.' },
  ]);
  const page = await app.open('/library', { viewer });
  await press(page, 'Assistant, new message', 'tab');
  await see(page, 'Episode 2 is out.');
  await press(page, 'Library', 'tab');
  await Promise.all([page.waitForResponse('**/assistant/news'), page.reload()]);
  await press(page, 'Profile', 'tab');
  await press(page, 'Assistant', 'tab');
});

test('a device whose clock is a day ahead does not keep asking for the usage', async () => {
  const page = await app.open('/library', { viewer: await app.server.signIn() });
  await page.clock.install({ time: Date.now() + 25 * 3_600_000 });
  await page.goto('/assistant');
  await see(page, '0 of 10 free today');
  const { resetsAt } = await (await app.server.signIn()).get('/usage');
  let asked = 0;
  page.on('request', (request) => request.url().endsWith('/api/usage') && asked++);
  await page.clock.runFor(Math.min(30_000, Math.max(0, Date.parse(resetsAt) - Date.now() - 10_000)));
  await type(page, 'Help');
  await see(page, '1 of 10 free today');
  assert.equal(asked, 0);
});

test('the settings sheet mutes reminders and proactive messages, and clears the chat', async () => {
  const viewer = await app.server.signIn();
  await ask(viewer, 'Hello');
  const page = await app.open('/assistant', { viewer });
  await press(page, 'Assistant settings');
  for (const name of [/Mute reminders/, /Mute proactive messages/])
    await Promise.all([
      page.waitForResponse((reply) => reply.request().method() === 'PATCH'),
      press(page, name, 'switch'),
    ]);
  const { mutedReminders, mutedProactive } = await viewer.get('/profile');
  assert.deepEqual([mutedReminders, mutedProactive], [true, true]);
  await assertAccessible(page);
  await screenshot(page, 'assistant-settings');

  await press(page, 'Clear chat');
  await press(page, 'Clear');
  await see(page, 'Ask without spoilers');
});
