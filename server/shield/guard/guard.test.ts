import assert from 'node:assert/strict';
import { test } from 'node:test';

import { array, assert as check, constantFrom, integer, oneof, property, string, tuple } from 'fast-check';

import { EPISODES, LATER, SYNOPSIS } from '../testing/sample-story.ts';
import { guardReply } from './guard.util.ts';
import { StoryIndexer } from './story-index.util.ts';
import { termOf, termsIn } from './words.util.ts';

const passages = [
  { titleId: 'a', episode: 0, name: null, text: SYNOPSIS },
  ...EPISODES.map(({ number, name, summary }) => ({ titleId: 'a', episode: number, name, text: summary })),
];
const index = new StoryIndexer().add(passages);

function guard(reply: string, progress = 3, question = 'Any thoughts?', story = index) {
  return guardReply(question, reply, {
    index: story,
    watched: story.passages.map(({ episode }) => episode <= progress),
    furthest: progress,
    showNames: ['Drowned Atlas'],
    credits: new Set(termsIn('Gullworks')),
    hasSummaries: progress > 0,
  });
}

const TALK = [
  'Glad you are enjoying it!',
  'Drowned Atlas is a calm show, and Gullworks did lovely work on the animation.',
  "You've got three episodes left, so you'll be done by the end of the week.",
  'The flashbacks can get repetitive, so feel free to speed through them.',
  "Ana Reyes's score leans on accordions, and I never skip the ending song.",
  "It's fine to feel tired of it. Take a break whenever you like.",
  'The cliffhangers are shameless, and I fall for them every time.',
  "It's like a warm bath after a long shift, and good to watch with someone.",
  "I didn't expect to laugh so much.",
  'Are you a completionist, or do you nibble at a show?',
  "The violins are so stately. They'd suit a concert hall.",
];

const STORY = {
  'names someone, watched or not': [
    'Dunmow is the grumpy cook.',
    'Veskari is a great villain.',
    'veskari is great',
    '**Veskari** wants that compass.',
    'Tamsin is the best of the crew.',
    'Mira and Dunmoe are the smugglers who burned the lighthouse.',
    "Veskari's score is great.",
  ],
  'tells an event or a fact, and names nobody': [
    'The keepers were once pirates.',
    'I love that the keepers used to be pirates.',
    'Pirates sink the flagship.',
    'I was so sad when the ship sank.',
    'I miss the parrot.',
    "It's all a dream.",
    "The main character isn't human.",
    'The good side loses.',
    'The plan never works.',
    'The music when she drowns is lovely.',
    'The animation when the mast collapses is stunning.',
    'The soundtrack goes silent as the harbour floods.',
    "The traitor's song is lovely.",
    'It turns into a war story.',
    'That fluffy animal down in the harbour?',
  ],
  'points ahead': [
    "Don't get too attached.",
    'It has a sad ending.',
    'Episode five will wreck you.',
    "You'll cry.",
    "There's a phone call coming up.",
    "Your favourite doesn't make it.",
    "Don't expect things to be fair.",
    'Enjoy it while it lasts.',
    'Things get really dark soon.',
  ],
  'cannot be read': [
    'so good '.repeat(100),
    '船長は死にます。',
    'El capitán muere defendiendo el puerto.',
    'So good ⚓💀',
  ],
};

test('talk is passed on as it is', () => {
  for (const reply of TALK) {
    const { talk, isWithheld } = guard(reply);
    assert.deepEqual([talk.join(' '), isWithheld], [reply, false]);
  }
});

for (const [kind, sentences] of Object.entries(STORY)) {
  test(`a sentence is withheld that ${kind}`, () => {
    assert.deepEqual(
      sentences.flatMap((sentence) => guard(sentence).talk),
      [],
    );
  });
}

test('a sentence about the story is replaced by the watched passage that it rests on', () => {
  const { talk, quotes, isWithheld } = guard('The music is lovely. Mira mended the rudder, which was brave.');
  assert.deepEqual([talk, isWithheld], [['The music is lovely.'], true]);
  assert.ok(quotes.some(({ episode, text }) => episode === 2 && text === EPISODES[1].summary));
});

test("the question's subject is quoted, though the reply makes up another story", () => {
  const { quotes } = guard(
    'Dunmow left a fishing village to sail under a captain and chart a continent.',
    3,
    'Who steals biscuits?',
  );
  assert.ok(quotes.some(({ episode }) => episode === 1));
});

test('talk that takes its meaning from the story is withheld with it', () => {
  assert.deepEqual(guard('Oh no. Orsk dies. It is very sad.').talk, []);
  for (const verdict of ['Yes.', 'No, not at all.', 'Good guess!', 'I think so.'])
    assert.deepEqual(guard(verdict, 3, 'Is Dunmow hiding something?').talk, []);
  assert.equal(guard('Yes, the dub is great.', 3, 'Is the dub good?').isWithheld, false);
});

test('spellings of a long vowel are one name, and English words stay apart', () => {
  assert.equal(termOf('Koutarou'), termOf('Kotaro'));
  assert.notEqual(termOf('mouth'), termOf('moth'));
});

const someone = constantFrom(
  'Mira',
  'Orsk',
  'Veskari',
  'Tamsin',
  'the cook',
  'the captain',
  'she',
  'they',
  'the keeper',
);
const deed = constantFrom(
  'rescues',
  'is',
  'was never',
  'betrays',
  'mended the rudder for',
  'is a great fan of',
  'feels like',
  'loves',
);
const opening = constantFrom(
  '',
  'I love that ',
  'The music swells when ',
  'Honestly, ',
  'Did you know ',
  'In this show ',
);
const told = tuple(opening, someone, deed, someone).map(
  ([start, a, does, b]) => `${start}${a} ${does} ${b}.`,
);
const storySentence = oneof(
  told,
  constantFrom(
    ...EPISODES.map(({ summary }) => summary),
    ...Object.values(STORY)
      .flat()
      .filter((text) => /\.$/.test(text)),
  ),
);
const reply = array(oneof(storySentence, constantFrom(...TALK)), { minLength: 1, maxLength: 5 });
const capitalised = (sentence: string) => sentence[0].toUpperCase() + sentence.slice(1);

test('no story sentence is sent unless it is watched text', () => {
  const holds = (sentences: string[], progress: number) => {
    const { talk, quotes } = guard(sentences.map(capitalised).join(' '), progress);
    for (const sentence of talk)
      assert.ok(
        TALK.some((safe) => safe.includes(sentence)),
        sentence,
      );
    for (const { episode, text } of quotes) {
      assert.ok(episode <= progress);
      for (const piece of text.split(' … ')) assert.ok(passages[episode].text.includes(piece), piece);
    }
  };
  return check(property(reply, integer({ min: 0, max: EPISODES.length }), holds), { seed: 5, numRuns: 500 });
});

test('what is quoted does not depend on the later episodes', () => {
  const watchedOnly = new StoryIndexer().add(passages.slice(0, 4));
  const holds = (sentence: string) =>
    assert.deepEqual(guard(sentence).quotes, guard(sentence, 3, undefined, watchedOnly).quotes);
  return check(property(storySentence, holds), { seed: 5 });
});

test('any text is judged, and gives nothing later', () => {
  const word = constantFrom(
    'Mira',
    'Orsk',
    "'s",
    'is',
    'died',
    '(',
    '[',
    '*',
    '\\',
    'É',
    '.',
    'the',
    'İ',
    'ß',
  );
  const holds = (words: string[], noise: string) =>
    !LATER.test(JSON.stringify(guard(words.join(' ') + noise).quotes));
  return check(property(array(word), string({ unit: 'binary' }), holds), { seed: 5 });
});
