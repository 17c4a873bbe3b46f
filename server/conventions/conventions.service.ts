import { randomUUID } from 'node:crypto';

import { desc, eq, gte, ne, sql } from 'drizzle-orm';

import {
  MAX_CONVENTIONS,
  type Convention,
  type ConventionDraft,
} from '../../model/conventions/convention.model.ts';
import type { Db } from '../db/database.ts';
import { requireUnchanged } from '../http/conflict.ts';
import { Refusal } from '../http/refusal.ts';
import { oncePer } from '../memo.ts';
import { conventions } from './conventions.tables.ts';

const notEnded = oncePer((db: Db) =>
  db
    .select()
    .from(conventions)
    .where(gte(conventions.endDate, sql.placeholder('today')))
    .orderBy(conventions.startDate, conventions.name)
    .prepare('coming_conventions'),
);

/** Those under way or still to come, the soonest first. */
export const comingConventions = (db: Db, today: string): Promise<Convention[]> =>
  notEnded(db).execute({ today });

export const allConventions = (db: Db): Promise<Convention[]> =>
  db.select().from(conventions).orderBy(desc(conventions.startDate), conventions.name);

export async function addConvention(
  db: Db,
  { id = randomUUID(), ...draft }: ConventionDraft & { id?: string },
): Promise<Convention> {
  if ((await db.$count(conventions, ne(conventions.id, id))) >= MAX_CONVENTIONS) {
    const message = `The list holds at most ${MAX_CONVENTIONS} conventions. Delete past ones first.`;
    throw new Refusal(409, 'too_many_conventions', message);
  }
  const [added] = await db
    .insert(conventions)
    .values({ ...draft, id })
    .onConflictDoUpdate({ target: conventions.id, set: draft })
    .returning();
  return added;
}

export function changeConvention(
  db: Db,
  id: string,
  { was, ...draft }: ConventionDraft & { was?: Convention },
): Promise<Convention> {
  return db.transaction(async (tx) => {
    const [saved] = await tx.select().from(conventions).where(eq(conventions.id, id)).for('update');
    if (!saved) throw new Refusal(404, 'unknown_convention', 'That convention is no longer on the list.');
    requireUnchanged(saved, was, { ...draft, id });
    await tx.update(conventions).set(draft).where(eq(conventions.id, id));
    return { ...draft, id };
  });
}

export async function removeConvention(db: Db, id: string): Promise<void> {
  await db.delete(conventions).where(eq(conventions.id, id));
}
