import { eq } from 'drizzle-orm';

import type { Db } from '../db/database.ts';
import { upsert } from '../db/upsert.ts';
import { syncHitches, type Hitch, type SourceId } from './catalog-sync.tables.ts';

export async function hitchOf(db: Db, source: SourceId): Promise<Hitch | undefined> {
  const [hitch] = await db.select().from(syncHitches).where(eq(syncHitches.source, source));
  return hitch;
}

export async function noteHitch(db: Db, source: SourceId, hitch: Partial<Hitch>): Promise<void> {
  await upsert(db, syncHitches, ['source'], [{ source, pausedUntil: null, problem: null, ...hitch }]);
}

export async function clearHitch(db: Db, source: SourceId): Promise<void> {
  await db.delete(syncHitches).where(eq(syncHitches.source, source));
}
