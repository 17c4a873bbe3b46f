import { randomUUID } from 'node:crypto';

import type { QueuedWrite, QueueHost } from '../queue.util.ts';

/** A device for a `WriteQueue`: storage that outlives the queue, and a record of what it was told. */
export function fakeQueueHost(parts: Partial<QueueHost>) {
  const disk = new Map<string, string>();
  const seen = { writes: [] as QueuedWrite[], refusals: [] as string[], storageErrors: 0 };
  const host: QueueHost = {
    storage: {
      load: async () => [...disk.values()].reverse().map((json) => JSON.parse(json)),
      save: async (writes) => writes.forEach((write) => disk.set(write.id, JSON.stringify(write))),
      remove: async (writes) => writes.forEach(({ id }) => disk.delete(id)),
    },
    send: async ({ writes }) => writes.map(({ id }) => ({ id, ok: true })),
    settle: async () => {},
    newId: randomUUID,
    now: () => Date.now(),
    onChange: (writes) => (seen.writes = writes),
    onRefused: (_write, reason) => seen.refusals.push(reason),
    onStorageError: () => seen.storageErrors++,
    ...parts,
  };
  return { host, disk, seen };
}
