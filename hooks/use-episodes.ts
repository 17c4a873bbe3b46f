import { useQuery, type QueryFilters, type UseQueryResult } from '@tanstack/react-query';

import { tagsApi } from '@/model/tags/tags.endpoints';
import { arcsAfter, episodesAfter, titlesVotedOn, withVotes } from '@/utils/tags/episode-view.util';
import type { Arc, Episode, EpisodeList } from '@/model/tags/episode.model';
import type { ListEntry } from '@/model/list/list.model';
import type { TitleDetail } from '@/model/titles/title.model';
import type { Write } from '@/model/sync/sync.model';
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
  arcs: Arc[];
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
  const titleIds = titlesVotedOn(landed);
  // The copy at hand takes the votes first, so they stay on screen and offline even if the refresh fails.
  for (const titleId of titleIds) {
    queryClient.setQueryData<EpisodeList>(
      ['episodes', titleId],
      (list) => list && { ...list, episodes: withVotes(titleId, list.episodes, landed) },
    );
  }
  await refreshEpisodes(titleIds);
});

/** By title, the episodes at hand of the titles that `writes` vote on, with those votes counted. */
export function episodesVotedOn(writes: readonly Write[]): Map<string, Episode[]> {
  const voted = new Map<string, Episode[]>();
  for (const titleId of titlesVotedOn(writes)) {
    const list = queryClient.getQueryData<EpisodeList>(['episodes', titleId]);
    if (list) voted.set(titleId, withVotes(titleId, list.episodes, writes));
  }
  return voted;
}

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
      arcs: arcsAfter(list.data.arcs, entry?.furthest ?? 0),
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

const VOTES_INTERVAL = 20_000;

/** While it is mounted and `isShown`, keeps one episode's votes up to date in its title's list. */
export function useOthersVotes(titleId: string, episodeId: string, isShown: boolean): void {
  useQuery({
    queryKey: ['episodes', titleId, episodeId, 'votes'],
    async queryFn({ signal }) {
      const { summary: _, ...fresh } = await call(tagsApi.episode, { params: { id: episodeId }, signal });
      queryClient.setQueryData<EpisodeList>(
        ['episodes', titleId],
        (list) =>
          list && {
            ...list,
            episodes: list.episodes.map((each) => (each.id === episodeId ? { ...each, ...fresh } : each)),
          },
      );
      return null;
    },
    enabled: isShown,
    staleTime: 0,
    refetchInterval: VOTES_INTERVAL,
  });
}
