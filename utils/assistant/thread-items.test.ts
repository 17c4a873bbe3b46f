import assert from 'node:assert/strict';
import { test } from 'node:test';

import { threadItems } from './thread-items.util.ts';

const asked = { id: 1, role: 'user', questionId: 'q', text: 'Any thoughts?' } as any;
const answered = { id: 2, role: 'assistant', questionId: 'q', text: 'Yes.' } as any;
const turn = { question: { id: 'q', message: 'Any thoughts?', titleId: undefined }, answer: '', error: null };

test('a question shows once, whether the device, the server or both hold it', () => {
  assert.deepEqual(threadItems([], turn), [turn]);
  assert.deepEqual(threadItems([asked], turn), [turn]);
  assert.deepEqual(threadItems([asked], null), [turn]);
  assert.deepEqual(threadItems([asked, answered], turn), [asked, answered]);
});

test('a stored question that failed shows its cause', () => {
  assert.deepEqual(threadItems([{ ...asked, failure: 'Too slow.' }], null), [
    { ...turn, error: 'Too slow.' },
  ]);
});
