import { isDeepStrictEqual } from 'node:util';

import { Refusal } from './refusal.ts';

/**
 * Refuses a save that would erase what its sender never saw. `was` is what they started from; without it,
 * the save replaces whatever is there. A repeat of a save that went through is no conflict.
 */
export function requireUnchanged<Value>(saved: Value, was: Value | undefined, next: Value): void {
  if (was === undefined || [was, next].some((known) => isDeepStrictEqual(saved, known))) return;
  throw new Refusal(
    409,
    'conflict',
    'This was changed after you opened it. Open it again to see that change, then redo yours.',
  );
}
