import type { Context } from '../context.ts';
import type { Task } from './catalog-sync.tables.ts';
import type { JikanClient } from './jikan-client.ts';

export interface SyncRun {
  ctx: Context;
  source: JikanClient;
  /** Tells the operator of something that was left out or has failed. */
  warn: (message: string) => void;
}

/**
 * Does one task, and says whether the catalogue changed. It fetches all that it needs first, and then
 * stores that and settles the task in one transaction, so a failure or a crash changes nothing.
 */
export type SyncStep = (run: SyncRun, task: Task) => Promise<boolean>;
