import pg from 'pg';

import type { Settings } from '../settings.ts';

const SYNC_LOCK = 7_101;

/**
 * Runs `work` unless a sync is under way elsewhere, since two would double the rate of requests.
 * The lock goes with its connection, so a crash frees it. The embedded database has one process anyway.
 */
export async function asOnlySync<Result>(
  { DATABASE_URL }: Settings,
  work: (lockLost: AbortSignal) => Promise<Result>,
): Promise<Result | null> {
  const lock = new AbortController();
  if (!DATABASE_URL) return work(lock.signal);
  const client = new pg.Client(DATABASE_URL).on('error', () => lock.abort());
  await client.connect();
  try {
    const { rows } = await client.query('select pg_try_advisory_lock($1) as locked', [SYNC_LOCK]);
    return rows[0].locked ? await work(lock.signal) : null;
  } finally {
    await client.end();
  }
}
