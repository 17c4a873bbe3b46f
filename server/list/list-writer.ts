import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import { editsOf } from '../../model/list/list-merge.util.ts';
import type { ListEdit, ListWrite } from '../../model/list/list.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { loggableEpisodes } from '../../model/titles/title.util.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { upsert } from '../db/upsert.ts';
import { Refusal, signedOut } from '../http/refusal.ts';
import { profiles } from '../profile/profile.tables.ts';
import { withAct, withoutAct, type EntryHistory } from './entry-history.ts';
import { entryRowOf } from './entry-row.ts';
import { entriesOf } from './list.service.ts';
import { listEntries } from './list.tables.ts';

export interface EntryChange {
  title: CatalogTitle;
  /** The entry's history after the change; the very same one leaves the entry alone. */
  apply: (history: EntryHistory) => EntryHistory;
}

/** A viewer's own write as a change. Refuses an unknown title, and progress past what has aired. */
export function changeByHand(ctx: Context, id: string, write: ListWrite, at: number): EntryChange {
  const title = ctx.catalog.current.title(write.payload.titleId);
  if (write.op === 'undo') return { title, apply: (history) => withoutAct(history, write.payload.writeId) };
  const now = ctx.now();
  const last = loggableEpisodes(title, now);
  const progress = write.op === 'remove' ? 0 : (write.payload.progress ?? 0);
  if (last !== null && progress > last) {
    const cause =
      title.status === 'finished' ? `ends at episode ${last}` : `has not aired episode ${progress}`;
    throw new Refusal(422, 'no_such_episode', `${title.name} ${cause}.`);
  }
  // Completed fills only what has aired, or it would lift the shield from episodes that nobody has seen.
  const end = title.episodeCount && Math.min(title.episodeCount, last ?? Infinity);
  return { title, apply: (history) => withAct(history, { id, ...editsOf(write, at, end) }, now.getTime()) };
}

/** Merges changes into a list. Call it in a transaction: it locks the profile, so one account's writes take turns. */
export async function changeEntries(tx: Db, uid: string, changes: EntryChange[]): Promise<void> {
  if (!changes.length) return;
  const [profile] = await tx
    .update(profiles)
    .set({ listRevision: sql`${profiles.listRevision} + 1` })
    .where(eq(profiles.uid, uid))
    .returning({ revision: profiles.listRevision });
  if (!profile) throw signedOut();

  const titleIds = changes.map(({ title }) => title.id);
  const stored = await tx
    .select({ titleId: listEntries.titleId, history: listEntries.history })
    .from(listEntries)
    .where(entriesOf(uid, titleIds));
  const histories = new Map(stored.map(({ titleId, history }) => [titleId, history]));
  const changed = new Map<CatalogTitle, EntryHistory>();
  for (const { title, apply } of changes) {
    const before = changed.get(title) ?? histories.get(title.id) ?? {};
    const after = apply(before);
    if (after !== before) changed.set(title, after);
  }
  const rows = [...changed].map(([title, history]) => ({ ...entryRowOf(title, history), uid, ...profile }));
  await upsert(tx, listEntries, ['uid', 'titleId'], rows);
}

/** Applies one edit, dated now. Resolves to the id by which an `undo` write takes it back. */
export async function writeByHand(ctx: Context, uid: string, edit: ListEdit): Promise<string> {
  const id = randomUUID();
  const change = changeByHand(ctx, id, edit, ctx.now().getTime());
  await ctx.db.transaction((tx) => changeEntries(tx, uid, [change]));
  return id;
}
