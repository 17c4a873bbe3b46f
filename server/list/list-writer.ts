import { eq, sql } from 'drizzle-orm';

import { historyOf, merge, standingOf, type EntryHistory } from '../../model/list/list-merge.util.ts';
import type { ListWrite } from '../../model/list/list.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { loggableEpisodes } from '../../model/titles/title.util.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { upsert } from '../db/upsert.ts';
import { Refusal, signedOut } from '../http/refusal.ts';
import { profiles } from '../profile/profile.tables.ts';
import { entriesOf } from './list.service.ts';
import { listEntries, type EntryRow } from './list.tables.ts';

export interface EntryChange {
  title: CatalogTitle;
  source: EntryRow['source'];
  /** What to merge into the entry as it then stands; null leaves it alone. */
  history: (current: EntryRow | undefined) => EntryHistory | null;
}

/** A viewer's own write as a change. Refuses an unknown title, and progress past what has aired. */
export function changeByHand(ctx: Context, write: ListWrite, at: number): EntryChange {
  const title = ctx.catalog.current.title(write.payload.titleId);
  const last = loggableEpisodes(title, ctx.now());
  const progress = write.op === 'remove' ? 0 : (write.payload.progress ?? 0);
  if (last !== null && progress > last) {
    const cause =
      title.status === 'finished' ? `ends at episode ${last}` : `has not aired episode ${progress}`;
    throw new Refusal(422, 'no_such_episode', `${title.name} ${cause}.`);
  }
  // Completed fills only what has aired, or it would lift the shield from episodes that nobody has seen.
  const end = title.episodeCount && Math.min(title.episodeCount, last ?? Infinity);
  return { title, source: 'manual', history: () => historyOf(write, at, end) };
}

const laterOf = (known: Date | null | undefined, at: number | undefined): Date | null =>
  at === undefined ? (known ?? null) : new Date(Math.max(at, known?.getTime() ?? at));

function changed(
  current: EntryRow | undefined,
  change: EntryChange,
  added: EntryHistory,
): Omit<EntryRow, 'uid' | 'revision'> {
  const history = merge(current?.history ?? {}, added);
  const standing = standingOf(history, change.title.episodeCount);
  const at = added.touchedAt ?? added.removedAt ?? 0;
  const byHand = change.source === 'manual';
  const logged = byHand && added.logs?.some((log) => log.progress > 0);
  return {
    titleId: change.title.id,
    ...(standing ?? { status: null, progress: 0, furthest: 0, rating: null }),
    source: change.source,
    history,
    updatedAt: new Date(Math.max(history.touchedAt ?? 0, history.removedAt ?? 0)),
    editedAt: laterOf(current?.editedAt, byHand ? at : undefined),
    loggedAt: standing?.progress ? laterOf(current?.loggedAt, logged ? at : undefined) : null,
  };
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
  const stored = await tx.select().from(listEntries).where(entriesOf(uid, titleIds));
  const rows = new Map(stored.map((row) => [row.titleId, row]));
  for (const change of changes) {
    const current = rows.get(change.title.id);
    const added = change.history(current);
    if (added)
      rows.set(change.title.id, { ...changed(current, change, added), uid, revision: profile.revision });
  }
  const touched = [...rows.values()].filter((row) => row.revision === profile.revision);
  await upsert(tx, listEntries, ['uid', 'titleId'], touched);
}
