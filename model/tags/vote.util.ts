import { parseEpisodeId } from '../titles/title.util.ts';
import type { RangeVote, VoteWrite } from './vote.model.ts';

export const isVoteWrite = <Item extends { op: string }>(write: Item): write is Item & VoteWrite =>
  write.op === 'vote' || write.op === 'vote-range';

/** Either kind of vote as a range; null if it names no episode. */
export function rangeVoteOf(write: VoteWrite): RangeVote | null {
  if (write.op === 'vote-range') return write.payload;
  const episode = parseEpisodeId(write.payload.episodeId);
  if (!episode) return null;
  return { titleId: episode.titleId, from: episode.number, to: episode.number, choice: write.payload.choice };
}
