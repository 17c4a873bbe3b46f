import { focusManager, QueryClient, type Query } from '@tanstack/react-query';
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/react-query-persist-client';

import { CONTRACT_VERSION } from '@/model/api/contract-version';

import { ApiError } from './api.util';
import { cacheStorage } from './cache-storage.util';
import { OfflineCache } from './cache/offline-cache.util';
import { watchDevice } from './device-events.util';
import { currentUid, onAccountChange } from './session.util';
import { showToast } from './toast.util';

/** A query with `meta: keepOffline` is stored on the device and shown when there is no connection. */
export const keepOffline = { keepOffline: true };

const isKept = (query: Query): boolean => query.meta?.keepOffline === true;
const ownKey = (key: string): string => `${currentUid()}:${key}`;

/** The data last stored under each key. A poll that finds nothing new then writes nothing. */
const stored = new Map<string, unknown>();

const cache = new OfflineCache(cacheStorage, CONTRACT_VERSION, reportStorageError);
focusManager.subscribe((focused) => focused || cache.flush());

const persister = experimental_createQueryPersister<PersistedQuery>({
  // A tab that still runs the last release shares the storage.
  buster: String(CONTRACT_VERSION),
  maxAge: Infinity,
  refetchOnRestore: 'always',
  filters: { predicate: isKept },
  serialize: (query) => query,
  deserialize: (query) => query,
  storage: {
    getItem: async (key) => JSON.parse((await cache.get(ownKey(key))) ?? 'null'),
    removeItem: (key) => cache.remove(ownKey(key)),
    setItem: (key, query) => {
      if (!currentUid() || stored.get(key) === query.state.data) return;
      stored.set(key, query.state.data);
      cache.set(ownKey(key), query, query.queryKey.length === 1);
    },
  },
});

let hasReported = false;
function reportStorageError(): void {
  if (!hasReported) showToast("Couldn't keep a copy on this device, so the app may be empty offline.");
  hasReported = true;
}

/** Asking again cannot change a refusal. */
const isRefusal = (error: Error): boolean => error instanceof ApiError && (error.status ?? 500) < 500;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      persister: persister.persisterFn,
      networkMode: 'offlineFirst',
      staleTime: 30_000,
      retry: (failures, error) => failures < 1 && !isRefusal(error),
    },
    // Only the write queue waits for a connection; any other change fails at once and says so.
    mutations: { networkMode: 'always' },
  },
});

// The persister stores what was fetched; this stores what `setQueryData` put in.
queryClient.getQueryCache().subscribe((event) => {
  const isSetByHand = event.type === 'updated' && event.action.type === 'success' && event.action.manual;
  if (isSetByHand && isKept(event.query)) void persister.persistQuery(event.query);
});

onAccountChange((_uid, previous) => {
  queryClient.clear();
  stored.clear();
  if (previous) void cache.clear();
});

watchDevice();
