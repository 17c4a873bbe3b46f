import { eq } from 'drizzle-orm';
import { nanoid } from 'nanoid';

import type { CalendarAddress } from '../../model/calendar/calendar.endpoints.ts';
import type { Db } from '../db/database.ts';
import { calendars } from './calendar.tables.ts';

const KEY_LENGTH = 32;

export async function readAddress(db: Db, uid: string): Promise<CalendarAddress> {
  const [row] = await db.select({ key: calendars.key }).from(calendars).where(eq(calendars.uid, uid));
  return { key: row?.key ?? null };
}

/** Keeps the address that there is, so that a repeated call breaks no subscription. */
export async function openAddress(db: Db, uid: string): Promise<CalendarAddress> {
  await db
    .insert(calendars)
    .values({ uid, key: nanoid(KEY_LENGTH) })
    .onConflictDoNothing();
  return readAddress(db, uid);
}

export async function revokeAddress(db: Db, uid: string): Promise<CalendarAddress> {
  await db.delete(calendars).where(eq(calendars.uid, uid));
  return { key: null };
}
