import { sql } from 'drizzle-orm';

import { causeOf } from '../log.ts';
import type { Db } from './database.ts';

const DISK_FULL = '53100';

const outOfRoom = new WeakSet<Db>();

/** Whether the error came of the database's disk being full. If so, that is remembered. */
export function noteFullDisk(db: Db, error: unknown): boolean {
  const isFull = causeOf(error)?.code === DISK_FULL;
  if (isFull) outOfRoom.add(db);
  return isFull;
}

/** After a write has found the disk full, false until about a megabyte can be written again. */
export async function hasRoom(db: Db): Promise<boolean> {
  if (!outOfRoom.has(db)) return true;
  try {
    await db.execute(
      sql`create temp table room on commit drop as select repeat('x', 1000) from generate_series(1, 1000)`,
    );
    outOfRoom.delete(db);
    return true;
  } catch (error) {
    if (noteFullDisk(db, error)) return false;
    throw error;
  }
}
