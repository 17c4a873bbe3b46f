import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { feedApi } from '@/model/feed/feed.endpoints';
import type { TitleList } from '@/model/feed/feed.model';
import type { TitleSummary } from '@/model/titles/title.model';
import { call } from '@/utils/api.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';
import { showToast } from '@/utils/toast.util';

import { feedKey } from './use-feed';
import { readmit } from './use-feed-pages';
import { onlineWrite } from './use-online-write';

const dismissedKey = ['dismissed'] as const;

interface Change {
  title: TitleSummary;
  dismissed: boolean;
}

function withChange({ items }: TitleList, { title, dismissed }: Change): TitleList {
  const others = items.filter(({ id }) => id !== title.id);
  return { items: dismissed ? [title, ...others] : others };
}

const dismissal = onlineWrite('dismissed', async (change: Change) => {
  const { title, dismissed } = change;
  await call(feedApi.dismiss, { body: { titleId: title.id, dismissed } });
  await queryClient.cancelQueries({ queryKey: dismissedKey });
  queryClient.setQueryData<TitleList>(dismissedKey, (list = { items: [] }) => withChange(list, change));
  // A hidden card just leaves its place; the other cards stay as they are.
  void queryClient.invalidateQueries({ queryKey: feedKey, refetchType: dismissed ? 'none' : 'active' });
  if (!dismissed) readmit(title.id);
});

export function useDismissed(): UseQueryResult<TitleList> {
  const changes = dismissal.usePending();
  return useQuery({
    queryKey: dismissedKey,
    queryFn: ({ signal }) => call(feedApi.dismissed, { signal }),
    select: (saved) => changes.reduce(withChange, saved),
    meta: keepOffline,
  });
}

export const useDismissedIds = (): Set<string> => new Set(useDismissed().data?.items.map(({ id }) => id));

export function useDismissing(): Record<'dismiss' | 'restore', (title: TitleSummary) => void> {
  const { mutate } = dismissal.useSave();
  const restore = (title: TitleSummary): void => mutate({ title, dismissed: false });
  const dismiss = (title: TitleSummary): void => {
    mutate({ title, dismissed: true });
    showToast(`${title.name} won't be suggested`, () => restore(title));
  };
  return { dismiss, restore };
}
