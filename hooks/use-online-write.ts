import { useMutation, useMutationState, type UseMutationResult } from '@tanstack/react-query';

import { messageOf } from '@/utils/api.util';
import { showToast } from '@/utils/toast.util';

export interface OnlineWrite<Change, Reply> {
  useSave: () => UseMutationResult<Reply, Error, Change>;
  /** The changes on their way, oldest first, to lay over the cached data. */
  usePending: () => Change[];
}

/**
 * A change that needs the server and shows at once. Changes are sent in order, and `save` puts each result
 * in the cache. One that fails stops being pending, which takes it off the screen, and a toast says why.
 */
export function onlineWrite<Change, Reply>(
  name: string,
  save: (change: Change) => Promise<Reply>,
): OnlineWrite<Change, Reply> {
  const mutationKey = [name];
  return {
    useSave: function useSave() {
      return useMutation({
        mutationKey,
        scope: { id: name },
        mutationFn: save,
        onError: (error) => showToast(`Not saved. ${messageOf(error)}`),
      });
    },
    usePending: function usePending() {
      return useMutationState({
        filters: { mutationKey, status: 'pending' },
        select: ({ state }) => state.variables as Change,
      });
    },
  };
}
