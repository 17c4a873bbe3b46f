import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  AIRING,
  RECAP_FILM,
  sampleCatalog,
  SEQUEL,
  SERIES,
  viewerAt,
} from '../../shield/testing/sample-catalog.ts';
import { LATER } from '../../shield/testing/sample-story.ts';
import { show, startTestServer } from '../../testing/test-server.ts';
import { ask } from '../testing/ask.ts';

const netflix = [{ service: 'netflix', url: 'https://www.netflix.com/title/1', regions: [] }];
const server = await startTestServer({
  ...sampleCatalog,
  titles: [
    ...sampleCatalog.titles,
    show(20, {
      name: 'Puddle Friends',
      genres: ['Kids', 'Comedy'],
      startDate: '1995-04-01',
      episodeCount: 50,
    }),
    show(21, {
      name: 'Grave Ledger',
      genres: ['Horror'],
      studios: ['Studio Wren'],
      popularity: 900_000,
      streamingLinks: netflix,
    }),
    show(22, {
      name: 'High Net',
      genres: ['Sports'],
      synopsis: 'A volleyball club needs a volleyball coach.',
    }),
    show(23, {
      name: 'Slow Kettle',
      genres: ['Slice of Life'],
      format: 'movie',
      episodeCount: 1,
      episodeMinutes: 95,
      voiceActors: ['Aya Morin'],
    }),
  ],
});
after(() => server.stop());

/** A viewer at episode 3, and what they are told. */
async function chat() {
  const viewer = await viewerAt(server, 3, { plan: 'pro' });
  const reply = async (message: string, titleId?: string) =>
    (await ask(viewer, message, titleId)).done.messages[0];
  return {
    viewer,
    reply,
    say: async (message: string, titleId?: string) => (await reply(message, titleId)).text,
    names: async (message: string) => (await reply(message)).titles.map(({ name }) => name).sort(),
    entry: async (titleId: string) => {
      const entry = (await viewer.get('/list')).entries.find((other) => other.titleId === titleId);
      return entry && [entry.status, entry.progress, entry.rating];
    },
  };
}
const { say } = await chat();

for (const [message, names] of Object.entries({
  'Recommend something for my 6 year old': ['Puddle Friends'],
  'An anime about volleyball': ['High Net'],
  "I've had a rough day, what should I watch?": ['Slow Kettle'],
  'Any film under 2 hours?': ['Slow Kettle'],
  'A comedy from the 90s': ['Puddle Friends'],
  'A comedy with at most 13 episodes': ['Teacup Wars'],
  'Suggest something by Wren': ['Grave Ledger'],
  'Anything with Aya Morin in it?': ['Slow Kettle'],
  "What's good on Netflix?": ['Grave Ledger'],
  'Give me a horror or drama show': ['Grave Ledger', 'Next'],
  "Recommend a comedy, but I don't like kids shows": ['Teacup Wars'],
})) {
  test(`picks: ${message}`, async () => assert.deepEqual(await (await chat()).names(message), names));
}

test('picks say what they went by, and which words they could not use', async () => {
  const { say, reply } = await chat();
  assert.match(
    await say('Recommend a dubbed horror with a happy ending'),
    /^My picks \(Horror\).*couldn't use “dubbed” and “happy ending”/s,
  );
  assert.match(await say('A comedy about zeppelins'), /couldn't use “zeppelins”/);
  assert.match(
    await say('Recommend a horror film'),
    /^I found nothing new for you that fits: a film, Horror/,
  );
  const [, first] = (await reply('Something like Drowned Atlas')).parts;
  assert.deepEqual([first.type, first.title.name], ['card', 'Paper Comets']);
});

test('picks from the plan, and follow-ups that keep the wish and point at a pick', async () => {
  const { viewer, names, say, entry } = await chat();
  await viewer.sync('list', [{ titleId: 'mal-22', status: 'planned' }]);
  assert.deepEqual(await names('Pick something from my plan'), ['High Net']);
  const first = await names('What should I watch next?');
  assert.ok((await names('Something else')).every((name) => !first.includes(name)));

  const other = await chat();
  const { titles } = await other.reply('Recommend a comedy');
  await other.say('Add the second one to my list');
  assert.deepEqual(await other.entry(titles[1].id), ['planned', 0, null]);

  await say('What is Paper Comets about?');
  assert.match(await say('Who made it?'), /^Paper Comets .* Studio Gull/);
  assert.match(await say('And Grave Ledger?'), /Studio Wren/);
  assert.match(await say('Where was I?'), /Drowned Atlas up to episode 3/);
  assert.equal(await entry(AIRING), undefined);
});

test('order, what comes next, and whether a film can be skipped', async () => {
  assert.match(
    await say('Drowned Atlas watch order'),
    /Drowned Atlas \(Step 1.*Atlas II \(Step 2.*Atlas III \(Step 3/s,
  );
  assert.match(await say('What comes after Drowned Atlas?'), /^Next comes Drowned Atlas II\./);
  assert.match(await say('Can I skip the movie?', SERIES), /^You can skip the one film/);
  assert.match(
    await say('Is this one required?', RECAP_FILM),
    /^You can skip Drowned Atlas: The Film: it's a recap/,
  );
  assert.match(await say('Can I skip Drowned Atlas II?'), /^Drowned Atlas II is required/);
});

test('the schedule, and how far behind the viewer is', async () => {
  const { viewer, say } = await chat();
  await viewer.sync('list', [{ titleId: AIRING, progress: 1 }]);
  assert.match(
    await say('When is the next episode of Paper Comets?'),
    /^Episode 5 of Paper Comets airs tomorrow at \d\d:\d\d/,
  );
  assert.match(await say('Am I behind on Paper Comets?'), /^You're 3 episodes behind/);
  assert.match(await say('What airs this week?'), /Paper Comets \(Episode 5, tomorrow/);
  assert.match(
    await say('Do any of my shows air today?'),
    /^None of your shows airs today\. Your next is Paper Comets/,
  );
});

test("a title's facts, where to watch it and whom it suits", async () => {
  const { reply } = await chat();
  assert.match(await say('How many episodes does Puddle Friends have?'), /50 episodes/);
  assert.match(await say('Who is in the cast of Slow Kettle?'), /Aya Morin/);
  assert.match(
    await say('Is Grave Ledger ok for my 8 year old?'),
    /probably not suitable: it's tagged Horror/,
  );
  assert.match(await say('Where can I watch High Net?'), /not streaming in your region/);
  assert.deepEqual((await reply('Where can I watch Grave Ledger?')).parts.at(-1).target, {
    to: 'stream',
    url: netflix[0].url,
  });
  assert.match(await say('Tell me about Paper Comets'), /Two rivals build rockets\.$/);
  assert.match(await say('What is Drowned Atlas II about?'), /would spoil/);
});

test("the viewer's own list", async () => {
  const { viewer, say, names } = await chat();
  await viewer.sync('list', [
    { titleId: 'mal-5', status: 'completed', rating: 9 },
    { titleId: 'mal-22', status: 'dropped', progress: 2, rating: 4 },
  ]);
  assert.deepEqual(await names('What have I dropped?'), ['High Net']);
  assert.deepEqual(await names("What's my highest rated show?"), ['Teacup Wars']);
  assert.deepEqual(await names('Which shows did I give a 4?'), ['High Net']);
  assert.equal(
    await say('What did I rate Teacup Wars?'),
    "You've completed Teacup Wars. You rated it 9 out of 10.",
  );
  assert.match(await say('How many hours have I watched?'), /17 episodes, in 6h 48m.*6\.5/);
});

test('a change is made, reported, and taken back by its write or by asking', async () => {
  const { viewer, reply, say, entry } = await chat();
  const [{ type, text, writeId }] = (await reply('Log the next episode')).parts;
  assert.deepEqual([type, text], ['change', 'Logged Drowned Atlas up to episode 4.']);
  await viewer.sync('undo', [{ titleId: SERIES, writeId }]);
  assert.deepEqual(await entry(SERIES), ['watching', 3, null]);

  await say('Finished Teacup Wars, 8/10');
  assert.deepEqual(await entry('mal-5'), ['completed', 12, 8]);
  await say('Undo that');
  assert.equal(await entry('mal-5'), undefined);

  await say('Add High Net and Slow Kettle to my list');
  await say('What is Puddle Friends about?');
  await say('Grave news, but save it');
  assert.equal(await entry('mal-21'), undefined);
  await say('Drop High Net');
  assert.deepEqual(
    [await entry('mal-22'), await entry('mal-23')],
    [
      ['dropped', 0, null],
      ['planned', 0, null],
    ],
  );
  await say("Actually I'm only on episode 2 of Drowned Atlas");
  assert.deepEqual(await entry(SERIES), ['watching', 2, null]);
});

test('a question, a doubt, a slip or an unknown title changes nothing', async () => {
  const { viewer, say } = await chat();
  const before = (await viewer.get('/list')).revision;
  for (const message of [
    'Should I drop Drowned Atlas?',
    'did i log episode 4',
    'dont add Teacup Wars yet but who made it',
    'I might drop this',
    "I'll watch episode 4 tonight",
    'My sister finished Teacup Wars',
    'Drowned Atlas dropped off after the first arc',
    'that fight was a 10',
    'recap episode 2, i already watched it',
    'Drowned Atlas episode 5 tonight',
    'reddit rates Teacup Wars 8',
    'i stopped at episode 5 right',
    'the plan is to watch 2 episodes a day',
    "I haven't watched episode 4",
    "I'm so done with Drowned Atlas",
    'Would you rate Teacup Wars a 7',
    'planning to log ep 4 after dinner',
    'Drop Blorbo Quest',
    'drop the umbrella',
    'Rate Drowned Atlas 15',
    'Log episode 90 of Drowned Atlas',
    'I watched episode 1 of Drowned Atlas',
    'Add Drowned Atlas to my list',
  ]) {
    await say(message);
    assert.equal((await viewer.get('/list')).revision, before, message);
  }
});

test('filler for one episode, for several and for all that lies ahead, with no episode names', async () => {
  const { say } = await chat();
  assert.match(await say('Is the next episode filler?'), /^Episode 4 of Drowned Atlas is filler/);
  assert.match(await say('And the one after that?'), /^Episode 5 of Drowned Atlas is canon/);
  assert.match(await say('is drowned atlas 4 filler'), /^Episode 4 of Drowned Atlas is filler/);
  assert.equal(
    await say('are episodes 3-9 filler'),
    'Episodes 3–6 of Drowned Atlas:\nFiller: 4.\nCanon: 3, 5–6.',
  );
  assert.match(await say('Are 2, 5 and 6 canon?'), /^Episodes 2, 5–6 of Drowned Atlas are all canon/);
  assert.match(await say('Is episode 90 filler?'), /no episode 90/);
  assert.match(await say('What can I skip?'), /^The next episode is filler.*picks up again at episode 5/);
  assert.match(
    await say('How long is left?'),
    /^3 episodes to go\. It takes 1h 12m to finish Drowned Atlas, or 0h 48m without filler/,
  );
});

test("a recap of any range stops at the viewer's episode", async () => {
  const episodes = async (message: string) =>
    (await say(message, SERIES)).match(/(?<=^Episode )\d/gm)?.join('');
  assert.equal(await episodes('Where was I?'), '123');
  assert.equal(await episodes('Recap up to 30'), '123');
  assert.equal(await episodes('Sum up the first two episodes'), '12');
  assert.equal(await episodes('What happened in the last episode?'), '3');
  assert.equal(await episodes('Recap episodes 2 to 5'), '23');
  assert.match(await say('What happens in episode 5?', SERIES), /^No spoilers: I don't go past episode 3/);
});

test('on a rewatch the recap ends where the viewer is now', async () => {
  const viewer = await viewerAt(server, 6);
  await viewer.sync('correct', [{ titleId: SERIES, progress: 2, furthest: 6 }]);
  assert.match((await ask(viewer, 'Where was I?')).text, /^You've rewatched Drowned Atlas up to episode 2/);
});

test('an event or a character is found in watched episodes, and one still to come reads like one that never does', async () => {
  assert.match(
    await say('Which episode did they save the keeper in?', SERIES),
    /Episode 3, “The Lighthouse”/,
  );
  const dunmow = await say('Who is Dunmow?', SERIES);
  assert.match(dunmow, /Episode 1, .* the cook, Dunmow/);
  assert.doesNotMatch(dunmow, LATER);
  const fresh = async (message: string) => (await chat()).say(message);
  assert.equal(await fresh('Who is Veskari?'), await fresh('Who is Tamsin?'));
  assert.equal(
    await fresh('When does Dunmow get the gold?'),
    await fresh('When does Dunmow get the silver?'),
  );
  assert.doesNotMatch(await say('Who is Dunmow in Drowned Atlas II?', SEQUEL), LATER);
});

test('a question about the future gets one refusal, whether the answer is yes or no', async () => {
  const answers = new Set();
  for (const question of [
    'Does Orsk die?',
    'does mira die',
    'Will Dunmow betray them?',
    'Is Mira the traitor?',
    'How does it end?',
  ])
    answers.add(await say(question, SERIES));
  assert.equal(answers.size, 1);
  assert.match([...answers].join(), /read nothing into it/);
});

test('reminders go the way that was asked, and none is called stopped while it is on', async () => {
  const { viewer, say } = await chat();
  const on = async () => (await viewer.get('/reminders')).reminders.map(({ title }) => title.name).sort();
  await say('Do I have a reminder for Paper Comets?');
  assert.deepEqual(await on(), []);
  await say("Don't forget to remind me about Paper Comets");
  await say('Remind me when the next season starts', SERIES);
  assert.deepEqual(await on(), ['Drowned Atlas III', 'Paper Comets']);
  assert.match(await say('Stop reminding me about Teacup Wars'), /^Reminders are on for/);
  await say('Turn my Paper Comets reminders off');
  assert.deepEqual(await on(), ['Drowned Atlas III']);
  await say('Stop all reminders');
  assert.deepEqual(await on(), []);
  assert.match(await say('Remind me about Teacup Wars'), /no episodes still to air/);
});
