import { confirm } from '@/components/ui/confirm';
import { skipWrite } from '@/model/list/list-edit.util';
import { formatRange } from '@/model/tags/episode-range.util';
import { restoringWrites, voteWrites } from '@/utils/tags/episode-view.util';
import type { Episode, EpisodeRange } from '@/model/tags/episode.model';
import type { TagChoice, TitleSummary } from '@/model/titles/title.model';
import { summarize } from '@/model/titles/title.util';
import type { VoteWrite } from '@/model/tags/vote.model';
import { enqueue } from '@/utils/write-queue.util';

import { listActions } from './list-actions';
import { currentEntry } from './use-list';

/** Votes on episodes, or withdraws with a null choice. Returns the undo. */
export function vote(
  title: TitleSummary,
  episodes: readonly Episode[],
  choice: TagChoice | null,
): () => void {
  const send = (writes: VoteWrite[]) =>
    writes.forEach((write) => enqueue(write, { title: summarize(title) }));
  const numbers = episodes.map(({ number }) => number);
  send(voteWrites(title.id, numbers, choice));
  return () => send(restoringWrites(title.id, episodes));
}

export function markWorth(title: TitleSummary, { id }: Episode, isWorth: boolean): void {
  enqueue({ op: 'worth', payload: { episodeId: id, isWorth } }, { title: summarize(title) });
}

/** Marks all up to an episode as watched, or all from it as unwatched. Going far back asks first. */
export async function toggleWatched(title: TitleSummary, episode: number, progress: number): Promise<void> {
  if (episode > progress) return listActions.logTo(title, episode);
  const question = {
    title: `Mark ${formatRange({ from: episode, to: progress })} unwatched?`,
    message: `Episode ${episode} will be your next one.`,
    action: 'Set back',
  };
  if (episode === progress || (await confirm(question))) listActions.logTo(title, episode - 1);
}

export function skipFiller(title: TitleSummary, range: EpisodeRange): void {
  const write = skipWrite(title, currentEntry(title.id), range);
  listActions.apply([{ title, write }], `Skipped filler ${formatRange(range)}`);
}
