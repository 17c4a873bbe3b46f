import { useQuery } from '@tanstack/react-query';

import type { ListEntry } from '@/model/list/list.model';
import type { TitleSummary } from '@/model/titles/title.model';
import { outlookOf, type Outlook } from '@/model/today/outlook.util';
import { todayApi } from '@/model/today/today.endpoints';
import type { Run } from '@/model/today/today.model';
import { call } from '@/utils/api.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';
import { onWritesLanded } from '@/utils/write-queue.util';
import { isVoteWrite } from '@/model/tags/vote.util';

import { onListChanged } from './use-list';
import { useNow } from './use-now';

const runsKey = ['runs'] as const;
const NO_RUN: Omit<Run, 'titleId'> = {
  lastListedEpisode: 0,
  scheduledEpisodes: [],
  slots: [],
  filler: [],
  mixed: [],
};

const refresh = (): void => void queryClient.invalidateQueries({ queryKey: runsKey });
onListChanged(refresh);
onWritesLanded(async (landed) => {
  if (landed.some(isVoteWrite)) refresh();
});

export interface ShowOutlook extends Outlook {
  /** Null where the next episode is canon, or has no tag. */
  nextTag: 'filler' | 'mixed' | null;
}

type Show = Pick<ListEntry, 'status' | 'progress' | 'furthest' | 'updatedAt'> & { title: TitleSummary };

const byTitle = ({ runs }: { runs: Run[] }) => new Map(runs.map((run) => [run.titleId, run]));

/** Tells what waits in any listed show. The schedule is kept on the device, so episodes come out offline too. */
export function useOutlooks(): { outlookOf: (entry: Show) => ShowOutlook; now: number } {
  const now = useNow();
  const { data: runs } = useQuery({
    queryKey: runsKey,
    queryFn: ({ signal }) => call(todayApi.runs, { signal }),
    select: byTitle,
    meta: keepOffline,
    refetchInterval: 15 * 60_000,
  });
  return {
    now,
    outlookOf(entry) {
      const run = runs?.get(entry.title.id) ?? NO_RUN;
      const outlook = outlookOf({ ...entry.title, ...run }, entry, now);
      const { next } = outlook;
      const tags = ['filler', 'mixed'] as const;
      const nextTag = tags.find((tag) => run[tag].some(({ from, to }) => from <= next && next <= to));
      return { ...outlook, nextTag: nextTag ?? null };
    },
  };
}
