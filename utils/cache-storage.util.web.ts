import { clear, del, get, set } from 'idb-keyval';

// IndexedDB, because localStorage holds 5 MB, which a long list would take from the write queue.
export const cacheStorage = { get: get<string>, set, remove: del, clear };
