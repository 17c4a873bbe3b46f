import assert from 'node:assert/strict';
import { test } from 'node:test';

import { array, assert as check, constantFrom, integer, property, string } from 'fast-check';

import { EPISODES, SYNOPSIS } from '../testing/sample-story.ts';
import { readClaim } from './claim.util.ts';
import { weighEvidence } from './evidence.util.ts';
import { createGuard } from './guard.util.ts';
import { takeSentences } from './sentences.util.ts';
import { indexStory } from './story-index.util.ts';
import { termOf } from './words.util.ts';

const index = indexStory([
  { titleId: 'a', episode: 0, name: null, text: SYNOPSIS },
  ...EPISODES.map(({ number, name, summary }) => ({ titleId: 'a', episode: number, name, text: summary })),
]);

function guardAt(progress: number, question = 'Any thoughts?') {
  const watched = index.passages.map(({ episode }) => episode <= progress);
  const names = { showNames: ['Drowned Atlas'], credits: ['Gullworks'] };
  return createGuard(question, { index, watched, ...names, hasSummaries: progress > 0 });
}

const SENT = [
  'Glad you are enjoying it!',
  'Drowned Atlas is a calm show, and Gullworks did lovely work on the animation.',
  "You've got three episodes left, so you'll be done by the end of the week.",
  'Dunmow is the grumpy cook.',
  'Dunmow is a cook who hates waste.',
  'The sea feels enormous.',
  'What do you make of Orsk so far?',
  'Mira mended the rudder in a storm, so Orsk kept her aboard.',
  'Mira and Dunmow rescue a stranded keeper from a burning lighthouse.',
];

const WITHHELD = {
  'unseen-name': [
    'Veskari is a great villain.',
    'veskari is great',
    '**Veskari** wants that compass.',
    'Tamsin is the best of the crew.',
  ],
  foreshadowing: [
    "Don't get too attached to Orsk.",
    'Mira will surprise you.',
    'Dunmow ends up rich.',
    'It has a sad ending.',
    'Episode five will wreck you.',
  ],
  'untold-fate': [
    'Orsk dies.',
    'Orsk died at sea.',
    'Mira died rescuing the keeper from the lighthouse.',
    'Dunmow betrayed everyone.',
    'I cried because the captain is killed.',
  ],
  'closer-to-later': ['The cook handed over the charts in exchange for gold.'],
  unsupported: [
    'Mira takes command of the Petrel.',
    "Mira is Orsk's daughter.",
    'Dunmow is actually a prince.',
  ],
  unreadable: ['so good '.repeat(100), '船長は死にます。', 'El capitán muere defendiendo el puerto.'],
};

test('talk, descriptions and watched events are sent', () => {
  assert.deepEqual(
    SENT.filter((sentence) => guardAt(3)(sentence)),
    [],
  );
});

for (const [doubt, sentences] of Object.entries(WITHHELD)) {
  test(`withheld: ${doubt}`, () => {
    for (const sentence of sentences) assert.equal(guardAt(3)(sentence), doubt, sentence);
  });
}

test('an event is a plot claim even when it names nobody', () => {
  for (const sentence of [
    'That key opens more than you think.',
    'Pirates sink the flagship.',
    'Two babies were swapped at birth.',
    'They turned a warehouse into a film studio.',
    'You should not trust the old woman.',
  ])
    assert.ok(guardAt(3)(sentence), sentence);
});

test('a fact about someone needs support, where a trait needs none', () => {
  for (const fact of [
    'Mira has royal blood.',
    'Mira is the new queen.',
    'Dunmow is hiding a stolen map.',
    'Mira is able to breathe water.',
  ])
    assert.equal(guardAt(3)(fact), 'unsupported', fact);
  assert.equal(guardAt(3)('Mira is brave and stubborn.'), null);
});

test('a likeness to the next episode counts for more than one to a distant episode', () => {
  const leanWith = (episode: number) => {
    const passages = Array.from({ length: 100 }, (_, number) => ({
      titleId: 'a',
      episode: number,
      name: null,
      text: number === episode ? 'The crew loses the anchor.' : 'The crew sails on.',
    }));
    const story = { index: indexStory(passages), watched: passages.map((_, place) => place <= 3) };
    return weighEvidence(readClaim('The anchor was lost.', story.index, new Set()), story).lean;
  };
  assert.ok(leanWith(4) > leanWith(90));
});

test('spellings of a long vowel are one name, and English words stay apart', () => {
  assert.equal(termOf('Koutarou'), termOf('Kotaro'));
  assert.notEqual(termOf('mouth'), termOf('moth'));
});

test('the same sentence is sent once its episode is watched', () => {
  for (const sentence of ['Orsk was killed defending the harbour gate.', 'Veskari is a smuggler.']) {
    assert.ok(guardAt(3)(sentence), sentence);
    assert.equal(guardAt(5)(sentence), null, sentence);
  }
});

test('yes and no are both withheld after a question about the story, and only then', () => {
  for (const verdict of ['Yes.', 'No, not at all.', 'Good guess!'])
    assert.equal(guardAt(3, 'Is Dunmow hiding something?')(verdict), 'verdict');
  assert.equal(guardAt(3, 'Is the dub good?')('Yes, the dub is great.'), null);
});

test('without summaries only talk is sent', () => {
  assert.equal(guardAt(0)('Mira is a sailor.'), 'no-summaries');
  assert.equal(guardAt(0)('The music is lovely.'), null);
});

test('no later summary passes, at any progress', () => {
  for (const { number, summary } of EPISODES)
    for (let progress = 0; progress < number; progress++)
      assert.ok(guardAt(progress)(summary), `${summary} at ${progress}`);
});

test('any text gets a verdict', () => {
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
  const judged = (words: string[], noise: string) => guardAt(3)(words.join(' ') + noise) !== undefined;
  check(property(array(word), string({ unit: 'binary' }), judged), { seed: 5 });
});

test('a stream parts into the same sentences however it is cut, and loses nothing', () => {
  const sentences = ['Dr. Orsk sailed 3.5 miles.', ' Did he?', '\n\nYes, he did!', ' "Good," she said.'];
  const text = sentences.join('');
  const partsAlike = (size: number) => {
    const taken: string[] = [];
    let pending = '';
    for (let at = 0; at < text.length; at += size) {
      const next = takeSentences(pending + text.slice(at, at + size));
      taken.push(...next.sentences);
      pending = next.rest;
    }
    assert.deepEqual([...taken, pending], sentences);
  };
  check(property(integer({ min: 1, max: text.length }), partsAlike), { seed: 5, numRuns: 30 });
});
