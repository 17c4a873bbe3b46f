import type { Tag, TaggedEpisode, Tally } from './episode.model.ts';
import { countOf } from '../titles/title-label.util.ts';
import { tagChoiceSchema, type TagChoice } from '../titles/title.model.ts';

/** From this many votes on, the community decides instead of the seed. */
export const QUORUM = 5;
/** A lead of one vote, or of this share of all votes, is close. */
const CLOSE_SHARE = 0.1;
/** From this many marks on, a filler episode is pointed out as worth watching. */
export const WORTH_QUORUM = 3;

export const TAG_CHOICES = tagChoiceSchema.options;
export const NO_VOTES: Tally = { canon: 0, mixed: 0, filler: 0 };

export const TAG_NAMES: Record<Tag, string> = {
  canon: 'Canon',
  mixed: 'Mixed',
  filler: 'Filler',
  unknown: 'Unknown',
};

export const totalOf = ({ canon, mixed, filler }: Tally): number => canon + mixed + filler;

function leadersOf(votes: Tally): TagChoice[] {
  const most = Math.max(votes.canon, votes.mixed, votes.filler);
  return TAG_CHOICES.filter((choice) => votes[choice] === most);
}

/** Below the quorum the seed stands. From there most votes win, and any tie for first is Mixed. */
export function resolveTag(votes: Tally, seed: TagChoice | null): Tag {
  if (totalOf(votes) < QUORUM) return seed ?? 'unknown';
  const [leader, rival] = leadersOf(votes);
  return leader && !rival ? leader : 'mixed';
}

/** Why the tag stands, in a few words. */
export function explainTag(votes: Tally, seed: TagChoice | null): string {
  const total = totalOf(votes);
  if (total >= QUORUM) {
    return `${leadersOf(votes).length === 1 ? 'Community' : 'Tied'}, ${countOf(total, 'vote')}`;
  }
  const missing = QUORUM - total;
  const needed = countOf(missing, total ? 'more vote' : 'vote');
  return `${seed ? "Curator's seed" : 'No seed'}; ${needed} ${missing === 1 ? 'decides' : 'decide'}`;
}

export const isOverturned = (votes: Tally, seed: TagChoice | null): boolean =>
  seed !== null && resolveTag(votes, seed) !== seed;

/** Whether the community has decided, but only just. */
export function isClose(votes: Tally): boolean {
  const total = totalOf(votes);
  const [first = 0, second = 0] = TAG_CHOICES.map((choice) => votes[choice]).sort((a, b) => b - a);
  return total >= QUORUM && first - second <= Math.max(1, total * CLOSE_SHARE);
}

/** Whether another vote is worth asking for: the tag is unknown or close, or its seed is disputed. */
export function needsVotes(votes: Tally, seed: TagChoice | null): boolean {
  const total = totalOf(votes);
  if (total >= QUORUM) return isClose(votes);
  return seed === null || votes[seed] < total;
}

/** The counts after one viewer's vote changes from `before` to `after`; null is no vote. */
export function recast(votes: Tally, before: TagChoice | null, after: TagChoice | null): Tally {
  const changed = { ...votes };
  if (before) changed[before]--;
  if (after) changed[after]++;
  return changed;
}

export const isWorthWatching = ({ tag, worthMarks }: Pick<TaggedEpisode, 'tag' | 'worthMarks'>): boolean =>
  tag === 'filler' && worthMarks >= WORTH_QUORUM;
