import pLimit, { type LimitFunction } from 'p-limit';

import { Refusal } from './refusal.ts';

export const MAX_WAITING = 64;

const lines = new Map<string, { limit: LimitFunction; length: number }>();

/**
 * Runs one account's long work of one kind one at a time, so that asking more often gains it no larger share of
 * the server. Refuses once too many wait. Each server counts for itself.
 */
export async function inAccountTurn<Result>(
  account: string,
  kind: string,
  work: () => Result | Promise<Result>,
): Promise<Result> {
  const name = `${kind} ${account}`;
  const line = lines.get(name) ?? { limit: pLimit(1), length: 0 };
  if (line.length > MAX_WAITING)
    throw new Refusal(429, 'rate_limited', 'Too many calls of this account are waiting. Try again shortly.');
  lines.set(name, line);
  line.length++;
  try {
    return await line.limit(work);
  } finally {
    if (--line.length === 0) lines.delete(name);
  }
}
