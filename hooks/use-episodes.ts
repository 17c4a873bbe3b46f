import { useQuery, type QueryFilters, type UseQueryResult } from '@tanstack/react-query';

import { tagsApi } from '@/model/tags/tags.endpoints';
import { episodesAfter, withVotes } from '@/utils/tags/episode-view.util';
import type { Episode, EpisodeList } from '@/model/tags/episode.model';
import type { ListEntry } from '@/model/list/list.model';
import type { TitleDetail } from '@/model/titles/title.model';
import { isVoteWrite, rangeVoteOf } from '@/model/tags/vote.util';
import { call } from '@/utils/api.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';
import { onWritesLanded } from '@/utils/write-queue.util';

import { onListChanged, useEntry } from './use-list';
import { usePendingWrites } from './use-pending-writes';
import { useTitle } from './use-title';

/** A title, its episodes and the viewer's entry, with the waiting writes laid over them. */
export interface Viewing {
  title: TitleDetail;
  /** Episode `n` is at index `n - 1`. Summaries are left out. */
  episodes: Episode[];
  entry: ListEntry | null;
  progress: number;
}

/** Reads these titles' episodes again, or every title's. */
export async function refreshEpisodes(titleIds?: readonly string[]): Promise<void> {
  const filters: QueryFilters = {
    queryKey: ['episodes'],
    predicate: ({ queryKey }) => !titleIds || titleIds.includes(queryKey[1] as string),
  };
  // A first read that began before the change may not hold it.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

onListChanged(refreshEpisodes);

onWritesLanded(async (landed) => {
  const titleIds = new Set(landed.filter(isVoteWrite).flatMap((write) => rangeVoteOf(write)?.titleId ?? []));
  // The copy at hand takes the votes first, so they stay on screen and offline even if the refresh fails.
  for (const titleId of titleIds) {
    queryClient.setQueryData<EpisodeList>(
      ['episodes', titleId],
      (list) => list && { episodes: withVotes(titleId, list.episodes, landed) },
    );
  }
  await refreshEpisodes([...titleIds]);
});

/** Fits `QueryView`. */
export function useViewing(titleId: string): {
  data: Viewing | undefined;
  error: Error | null;
  refetch: () => unknown;
} {
  const title = useTitle(titleId);
  const list = useQuery({
    queryKey: ['episodes', titleId],
    queryFn: ({ signal }) => call(tagsApi.episodes, { query: { titleId, summaries: false }, signal }),
    meta: keepOffline,
  });
  const entry = useEntry(titleId);
  const writes = usePendingWrites();
  const data = title.data &&
    list.data && {
      title: title.data,
      episodes: episodesAfter(title.data, list.data.episodes, entry?.furthest ?? 0, writes),
      entry,
      progress: entry?.progress ?? 0,
    };
  return {
    data,
    error: title.error ?? list.error,
    refetch: () => Promise.all([title.refetch(), list.refetch()]),
  };
}

/** One episode with its summary, as far as the server's shield allows. */
export function useEpisode(titleId: string, episodeId: string): UseQueryResult<Episode> {
  return useQuery({
    queryKey: ['episodes', titleId, episodeId],
    queryFn: ({ signal }) => call(tagsApi.episode, { params: { id: episodeId }, signal }),
    meta: keepOffline,
  });
}
