import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { feedApi } from '@/model/feed/feed.endpoints';
import type { TitleList } from '@/model/feed/feed.model';
import type { TitleSummary } from '@/model/titles/title.model';
import { call, messageOf } from '@/utils/api.util';
import { keepOffline, queryClient } from '@/utils/query-client.util';
import { showToast } from '@/utils/toast.util';

import { feedKey } from './use-feed';

const dismissedKey = ['dismissed'] as const;

interface Change {
  title: TitleSummary;
  dismissed: boolean;
}

export function useDismissed(): UseQueryResult<TitleList> {
  return useQuery({
    queryKey: dismissedKey,
    queryFn: ({ signal }) => call(feedApi.dismissed, { signal }),
    meta: keepOffline,
  });
}

function show({ title, dismissed }: Change): void {
  queryClient.setQueryData<TitleList>(dismissedKey, (list) => {
    const others = list?.items.filter(({ id }) => id !== title.id) ?? [];
    return { items: dismissed ? [title, ...others] : others };
  });
}

/** Each change shows at once. If it fails, it is taken back and a toast says why. */
export function useDismissing(): Record<'dismiss' | 'restore', (title: TitleSummary) => void> {
  const { mutate } = useMutation({
    scope: { id: 'dismissed' },
    mutationFn: ({ title, dismissed }: Change) =>
      call(feedApi.dismiss, { body: { titleId: title.id, dismissed } }),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey: dismissedKey });
      show(change);
    },
    onError(error, change) {
      show({ ...change, dismissed: !change.dismissed });
      showToast(`Not saved. ${messageOf(error)}`);
    },
    // A hidden card just leaves its place; the other cards stay as they are.
    onSuccess: (_reply, { dismissed }) =>
      void queryClient.invalidateQueries({ queryKey: feedKey, refetchType: dismissed ? 'none' : 'active' }),
  });
  const restore = (title: TitleSummary): void => mutate({ title, dismissed: false });
  const dismiss = (title: TitleSummary): void => {
    mutate({ title, dismissed: true });
    showToast(`${title.name} won't be suggested`, () => restore(title));
  };
  return { dismiss, restore };
}
