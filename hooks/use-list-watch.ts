import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { LIST_WAIT_MS, listWatchApi } from '@/model/list/list-watch.endpoints';
import { call } from '@/utils/api.util';
import { syncNow, useQueue } from '@/utils/write-queue.util';

import { heldRevision, refreshList } from './use-list';
import { useOnline } from './use-online';

const RETRY_MS = 3000;

/** With `isInTrouble` it asks every few seconds, since a long wait would not notice that the server is back. */
async function watch(signal: AbortSignal, isInTrouble: boolean): Promise<void> {
  let known: number | undefined;
  let isCutOff = false;
  while (!signal.aborted) {
    try {
      const timeout = (known === undefined ? 0 : LIST_WAIT_MS) + 8000;
      const { revision } = await call(listWatchApi.revision, { query: { known }, signal, timeout });
      // The queue need not wait out its backoff.
      if (isCutOff) void syncNow();
      isCutOff = false;
      if (revision !== heldRevision()) await refreshList();
      known = isInTrouble ? undefined : revision;
    } catch {
      isCutOff = true;
      known = undefined;
    }
    if (known === undefined) await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
  }
}

/** Keeps the list current while the app is in front. Mounted once. */
export function useListWatch(): void {
  const online = useOnline();
  const isInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isQueueStuck = useQueue(({ writes }) => !!writes[0]?.lastError);
  useEffect(() => {
    if (!online || !isInFront) return;
    const watching = new AbortController();
    void watch(watching.signal, isQueueStuck);
    return () => watching.abort();
  }, [online, isInFront, isQueueStuck]);
}
