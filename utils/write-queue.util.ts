import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { AFTER_TAP_MS } from '@/constants/theme';
import { syncApi } from '@/model/sync/sync.endpoints';
import { WriteQueue, type QueuedWrite, type QueueHost } from '@/utils/sync/queue.util';

import { call, serverNow } from './api.util';
import { onOtherTab } from './device-events.util';
import { newId } from './id.util';
import { dismissRefusals, keepRefusal } from './refusals.util';
import { currentUid, onAccountChange, onAccountDeleted } from './session.util';
import { dismissToast, showToast } from './toast.util';

const KEY_PREFIX = 'pending-write:';

interface QueueState {
  writes: QueuedWrite[];
}

export const useQueue = create<QueueState>(() => ({ writes: [] }));

type LandedListener = (landed: QueuedWrite[]) => unknown;
const listeners = new Set<LandedListener>();

/**
 * Calls back with writes that the server has accepted. They count as pending until the returned promise
 * resolves, so refetch here and the screen never steps back. If it rejects, they are sent again.
 */
export function onWritesLanded(listener: LandedListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function storageOf(uid: string): QueueHost['storage'] {
  const prefix = `${KEY_PREFIX}${uid}:`;
  return {
    async load() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      return (await AsyncStorage.multiGet(keys)).flatMap(([, value]) => (value ? [JSON.parse(value)] : []));
    },
    save: (writes) =>
      AsyncStorage.multiSet(writes.map((write) => [prefix + write.id, JSON.stringify(write)])),
    remove: (writes) => AsyncStorage.multiRemove(writes.map(({ id }) => prefix + id)),
  };
}

function queueOf(uid: string): WriteQueue {
  return new WriteQueue({
    storage: storageOf(uid),
    send: async (request) => (await call(syncApi.send, { body: request })).results,
    settle: async (landed) => void (await Promise.all([...listeners].map((listener) => listener(landed)))),
    drawn: () => new Promise((resolve) => setTimeout(resolve, AFTER_TAP_MS)),
    newId,
    now: serverNow,
    onChange: (writes) => useQueue.setState({ writes }),
    onRefused({ id, title }, reason) {
      const message = `${title ? `A change to ${title.name}` : 'A change'} was not saved. ${reason}`;
      keepRefusal({ id, uid, message });
      showToast(message);
    },
    onStorageError: () =>
      showToast("Couldn't save on this device. Keep the app open until your changes have synced."),
  });
}

let queue: WriteQueue | undefined;

function openQueue(uid: string | undefined): void {
  queue?.stop();
  dismissToast();
  useQueue.setState({ writes: [] });
  queue = uid ? queueOf(uid) : undefined;
  void queue?.resume();
}

/** Queues a list change, rating or vote. It shows at once and is sent as soon as it can be. */
export const enqueue: WriteQueue['add'] = (write, about) => queue?.add(write, about);

export const enqueueAll: WriteQueue['addAll'] = (writes) => queue?.addAll(writes) ?? [];

export const syncNow = async (): Promise<void> => queue?.flush();

async function discardQueue(): Promise<void> {
  dismissRefusals(({ uid }) => uid === currentUid());
  await queue?.discard();
}

openQueue(currentUid());
onAccountChange(openQueue);
onAccountDeleted(discardQueue);
onlineManager.subscribe((online) => online && void queue?.resume());
focusManager.subscribe((focused) => focused && void queue?.resume());
onOtherTab(({ key, isNew }) => isNew && key?.startsWith(KEY_PREFIX) && void queue?.resume());
