export interface CacheStorage {
  get(key: string): Promise<string | undefined>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

/** Copies of single titles, episodes, paths and threads. The one written longest ago goes first. */
export const MAX_COPIES = 600;
/** A copy this long, such as a long list, is written again only after a wait, and then once. */
const LARGE = 100_000;
export const LARGE_WAIT_MS = 5000;

const VERSION_KEY = 'version';
const ORDER_KEY = 'order';

/** The device's copies of replies. Those of another contract version are dropped. */
export class OfflineCache {
  private readonly storage: CacheStorage;
  private readonly version: string;
  private readonly onError: (error: unknown) => void;
  private readonly large = new Set<string>();
  private readonly waiting = new Map<string, () => void>();
  private order = new Set<string>();
  private timer?: ReturnType<typeof setTimeout>;
  private busy: Promise<unknown> = Promise.resolve();

  constructor(storage: CacheStorage, version: number, onError: (error: unknown) => void) {
    this.storage = storage;
    this.version = String(version);
    this.onError = onError;
    void this.inOrder(async () => {
      if ((await storage.get(VERSION_KEY)) !== this.version) return this.empty();
      this.order = new Set((await storage.get(ORDER_KEY))?.split('\n'));
    });
  }

  async get(key: string): Promise<string | undefined> {
    const text = await this.inOrder(() => this.storage.get(key));
    if (text && text.length > LARGE) this.large.add(key);
    return text;
  }

  /** A `lasting` copy, of which an account has one, is never evicted. */
  set(key: string, value: unknown, lasting: boolean): void {
    const write = (): void => void this.inOrder(() => this.write(key, JSON.stringify(value), lasting));
    if (!this.large.has(key)) return write();
    this.waiting.set(key, write);
    this.timer ??= setTimeout(() => this.flush(), LARGE_WAIT_MS);
  }

  /** Writes what waits, as the app leaves the front. */
  flush(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    for (const write of this.waiting.values()) write();
    this.waiting.clear();
  }

  remove(key: string): Promise<void> {
    this.waiting.delete(key);
    return this.inOrder(() => this.storage.remove(key));
  }

  clear(): Promise<void> {
    this.waiting.clear();
    this.large.clear();
    return this.inOrder(() => this.empty());
  }

  private async write(key: string, text: string, lasting: boolean): Promise<void> {
    if (text.length > LARGE) this.large.add(key);
    await this.storage.set(key, text);
    if (lasting) return;
    this.order.delete(key);
    this.order.add(key);
    for (const oldest of [...this.order].slice(0, -MAX_COPIES)) {
      this.order.delete(oldest);
      await this.storage.remove(oldest);
    }
    await this.storage.set(ORDER_KEY, [...this.order].join('\n'));
  }

  private async empty(): Promise<void> {
    this.order.clear();
    await this.storage.clear();
    await this.storage.set(VERSION_KEY, this.version);
  }

  /** One step at a time, so that a read never meets half a file and a late write never undoes a clearing. */
  private inOrder<Result>(step: () => Promise<Result>): Promise<Result | undefined> {
    const result = this.busy.then(step).catch((error: unknown) => void this.onError(error));
    this.busy = result;
    return result;
  }
}
