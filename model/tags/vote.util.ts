import type { TagChoice } from '../titles/title.model.ts';
import { parseEpisodeId } from '../titles/title.util.ts';
import { NEWCOMER_DAYS, NEWCOMER_DISSENT, type RangeVote, type VoteWrite } from './vote.model.ts';

export const isVoteWrite = <Item extends { op: string }>(write: Item): write is Item & VoteWrite =>
  write.op === 'vote' || write.op === 'vote-range';

/** Either kind of vote as a range; null if it names no episode. */
export function rangeVoteOf(write: VoteWrite): RangeVote | null {
  if (write.op === 'vote-range') return write.payload;
  const episode = parseEpisodeId(write.payload.episodeId);
  if (!episode) return null;
  return { titleId: episode.titleId, from: episode.number, to: episode.number, choice: write.payload.choice };
}

const DAY = 24 * 3_600_000;

/** Whether an account's votes against the seeds are still limited. A curator's never are. */
export const isNewcomer = (
  { isCurator, createdAt }: { isCurator: boolean; createdAt: Date | string },
  now: Date,
): boolean => !isCurator && now.getTime() - new Date(createdAt).getTime() < NEWCOMER_DAYS * DAY;

/** With no seed, any vote but Canon is against it. A withdrawal never is. */
export const isAgainstSeed = (choice: TagChoice | null, seed: TagChoice | null): boolean =>
  choice !== null && choice !== (seed ?? 'canon');

export const NEWCOMER_LIMIT = `In its first week an account may cast ${NEWCOMER_DISSENT} votes a day that go against an episode's seed, or against Canon where it has none.`;
