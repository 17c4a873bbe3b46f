import type { ListEntry } from '../../model/list/list.model.ts';
import {
  MAX_WRITES_PER_SYNC,
  type PendingWrite,
  type SyncRequest,
  type Write,
  type WriteResult,
} from '../../model/sync/sync.model.ts';
import type { TitleSummary } from '../../model/titles/title.model.ts';

/** What never leaves the device. */
interface Preview {
  /** Lets the Library show a title that was added offline. */
  title?: TitleSummary;
  /** Of an Undo: the entry to show until it has landed. */
  shows?: ListEntry | null;
}

export type QueuedWrite = PendingWrite & Preview;

export interface NewWrite extends Preview {
  write: Write;
  /** The time of what the write edits: a slow clock must not lose to what it has seen. */
  after?: string;
}

/** What the queue needs from the device. */
export interface QueueHost {
  /** Each write is stored under its own key, so that two browser tabs never overwrite each other. */
  storage: {
    load(): Promise<QueuedWrite[]>;
    save(writes: QueuedWrite[]): Promise<void>;
    remove(writes: QueuedWrite[]): Promise<void>;
  };
  send(request: SyncRequest): Promise<WriteResult[]>;
  /** Refreshes what the writes changed. They stay queued until it resolves, so no screen steps back. */
  settle(landed: QueuedWrite[]): Promise<void>;
  /** Resolves once the screen has had its turn, so that a write shows before it is sent. */
  drawn?(): Promise<void>;
  newId(): string;
  now(): number;
  onChange(writes: QueuedWrite[]): void;
  onRefused(write: QueuedWrite, reason: string): void;
  onStorageError(error: unknown): void;
}

/** 2, 4, 8… up to 60 seconds. */
const backoffMs = (attempts: number): number => Math.min(2 ** attempts, 60) * 1000;

const timeOf = (write: QueuedWrite): number => Date.parse(write.updatedAt);

/** At three bytes each, this many characters stay under the server's megabyte for a body. */
const MAX_BATCH_LENGTH = 250_000;

/** The first writes that fit one request. Notes make some long. */
function nextBatch(writes: QueuedWrite[]): QueuedWrite[] {
  let length = 0;
  return writes
    .slice(0, MAX_WRITES_PER_SYNC)
    .filter(({ payload }, place) => (length += JSON.stringify(payload).length) <= MAX_BATCH_LENGTH || !place);
}

/** One account's writes, kept until the server has answered for each. Sending one twice is harmless. */
export class WriteQueue {
  private readonly host: QueueHost;
  private writes: QueuedWrite[] = [];
  private lastStamp = 0;
  private failures = 0;
  private stopped = false;
  private retry?: ReturnType<typeof setTimeout>;
  private sending?: Promise<void>;
  private askedAgain = false;
  private stored: Promise<void> = Promise.resolve();

  constructor(host: QueueHost) {
    this.host = host;
  }

  add(write: Write, about: Omit<NewWrite, 'write'> = {}): void {
    this.addAll([{ write, ...about }]);
  }

  /** Returns the ids of the writes. */
  addAll(writes: NewWrite[]): string[] {
    const queued = writes.map(({ write, after, ...preview }): QueuedWrite => {
      this.lastStamp = Math.max(this.host.now(), this.lastStamp + 1, after ? Date.parse(after) + 1 : 0);
      const updatedAt = new Date(this.lastStamp).toISOString();
      return { ...write, id: this.host.newId(), updatedAt, attempts: 0, ...preview };
    });
    this.show([...this.writes, ...queued]);
    void this.store(() => this.host.storage.save(queued));
    void this.flush();
    return queued.map(({ id }) => id);
  }

  /** Takes up the writes of an earlier run or another tab, and sends them. */
  async resume(): Promise<void> {
    await this.store(async () => {
      const stored = await this.host.storage.load();
      const known = new Set(this.writes.map(({ id }) => id));
      const all = [...this.writes, ...stored.filter(({ id }) => !known.has(id))];
      this.lastStamp = all.reduce((latest, write) => Math.max(latest, timeOf(write)), this.lastStamp);
      if (all.length > known.size) this.show(all.sort((a, b) => timeOf(a) - timeOf(b)));
    });
    await this.flush();
  }

  /** Sends now. Resolves when the queue is empty or the next try is scheduled. */
  flush(): Promise<void> {
    this.askedAgain = true;
    this.sending ??= this.drain();
    return this.sending;
  }

  /** Stops sending. Stored writes wait for the account's next sign-in. */
  stop(): void {
    this.stopped = true;
    clearTimeout(this.retry);
  }

  /** Forgets every write, for an account that no longer exists. */
  discard(): Promise<void> {
    this.stop();
    return this.store(async () => this.host.storage.remove(await this.host.storage.load()));
  }

  private async drain(): Promise<void> {
    clearTimeout(this.retry);
    await this.stored;
    await this.host.drawn?.();
    while (this.writes.length > 0 && !this.stopped) {
      this.askedAgain = false;
      const batch = nextBatch(this.writes);
      try {
        await this.deliver(batch);
        this.failures = 0;
      } catch (error) {
        await this.noteFailure(batch, error);
        // A reconnect during a doomed request must not wait out the backoff.
        if (this.askedAgain || this.stopped) continue;
        this.retry = setTimeout(() => void this.flush(), backoffMs(this.failures));
        break;
      }
    }
    this.sending = undefined;
  }

  private async deliver(batch: QueuedWrite[]): Promise<void> {
    const writes = batch.map(({ id, op, payload, updatedAt }) => ({ id, op, payload, updatedAt }));
    const results = new Map((await this.host.send({ writes })).map((result) => [result.id, result]));
    if (batch.some(({ id }) => !results.has(id)))
      throw new Error('The server did not answer for every change.');
    await this.host.settle(batch.filter(({ id }) => results.get(id)?.ok));
    await this.store(() => this.host.storage.remove(batch));
    this.show(this.writes.filter(({ id }) => !results.has(id)));
    for (const write of batch) {
      const result = results.get(write.id);
      if (!result?.ok) this.host.onRefused(write, result?.error ?? 'The server refused it.');
    }
  }

  private async noteFailure(batch: QueuedWrite[], error: unknown): Promise<void> {
    if (this.stopped) return;
    this.failures += 1;
    const lastError = error instanceof Error ? error.message : String(error);
    const tried = new Map(
      batch.map((write) => [write.id, { ...write, attempts: write.attempts + 1, lastError }]),
    );
    this.show(this.writes.map((write) => tried.get(write.id) ?? write));
    await this.store(() => this.host.storage.save([...tried.values()]));
  }

  /** Storage is used in order, so that a late save never brings back a removed write. */
  private store(step: () => Promise<void>): Promise<void> {
    this.stored = this.stored.then(step).catch((error) => this.host.onStorageError(error));
    return this.stored;
  }

  private show(writes: QueuedWrite[]): void {
    this.writes = writes;
    if (!this.stopped) this.host.onChange(writes);
  }
}
