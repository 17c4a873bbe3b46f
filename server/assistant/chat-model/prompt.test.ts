import assert from 'node:assert/strict';
import { test } from 'node:test';

import { array, assert as check, property, string } from 'fast-check';

import { buildPrompt, CONTEXT_TOKENS, estimateTokens, REPLY_TOKENS } from './prompt.util.ts';

const prose = (maxLength: number) => string({ unit: 'grapheme-ascii', maxLength, size: 'max' });

test('any prompt fits the context, keeps its first note, and holds the question as data', async () => {
  const fits = (question: string, summaries: string[], earlierQuestion: string) => {
    const notes = ['First.', ...summaries].map((text, at) => ({
      titleId: 'a',
      titleName: 'A',
      episode: at + 1,
      name: null,
      text,
    }));
    const [system, user] = buildPrompt({
      question,
      show: { name: 'A', watchedUpToEpisode: 9 },
      notes,
      earlierQuestion,
    });
    assert.ok(estimateTokens(system.content + user.content) + REPLY_TOKENS <= CONTEXT_TOKENS);
    const data = JSON.parse(user.content);
    assert.equal(data.notes[0], 'A, episode 1: First.');
    assert.doesNotMatch(data.question + data.notes.join(), /[<>[\]]/);
  };
  await check(property(prose(1000), array(prose(1500), { maxLength: 40, size: 'max' }), prose(1000), fits), {
    seed: 5,
    numRuns: 40,
  });
  fits('語'.repeat(1000), ['x'.repeat(5000)], 'Hello');
});
