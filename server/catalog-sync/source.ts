import type { Context } from '../context.ts';
import type { LockName } from '../db/locks.ts';
import type { SourceId, Task, TaskKind } from './catalog-sync.tables.ts';
import type { SourceAddress, SourceClient } from './source-client.ts';

export interface SyncRun {
  ctx: Context;
  client: SourceClient;
  /** Tells the operator of something that was left out or has failed. */
  warn: (message: string) => void;
  /** Shows viewers what is stored now, and not with the next batch. */
  publish: () => Promise<void>;
}

export interface Stored {
  titles?: number;
  summaries?: number;
}

/**
 * Does one task, and says what it stored. It fetches all that it needs first and settles the task last,
 * so after a failure or a crash the task is simply done again.
 */
export type SyncStep = (run: SyncRun, task: Task) => Promise<Stored>;

/** A service that the catalogue is synced from. Each has its own tasks, rate and run. */
export interface Source {
  id: SourceId;
  name: string;
  lock: LockName;
  /** Requests a minute, unless CATALOG_RATE is set. */
  defaultRate: number;
  /** Null while the source is not set up. */
  addressOf: (ctx: Context) => Promise<SourceAddress | null>;
  /** The tasks that list its titles, page by page. */
  listings: Partial<Record<TaskKind, SyncStep>>;
  /** About how many pages list all its titles, if they are all read before the first title is. */
  listingPages?: number;
  /** The task that fetches one title. */
  titleKind: TaskKind;
  steps: Partial<Record<TaskKind, SyncStep>>;
}

export const listingKindsOf = ({ listings }: Source): TaskKind[] => Object.keys(listings) as TaskKind[];

export const kindsOf = ({ listings, steps }: Source): TaskKind[] =>
  Object.keys({ ...listings, ...steps }) as TaskKind[];

export const rateOf = ({ settings }: Context, source: Source): number =>
  settings.CATALOG_RATE ?? source.defaultRate;
