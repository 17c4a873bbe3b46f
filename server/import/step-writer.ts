import { setImmediate, setTimeout as sleep } from 'node:timers/promises';

import type { ImportStep, SourceEntry } from '../../model/import/import.model.ts';
import { entryKey, outcomeOf } from './import.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { titleIdOf } from '../../model/titles/title.util.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Db } from '../db/database.ts';
import { upsert } from '../db/upsert.ts';
import { changeEntries, type EntryChange } from '../list/list-writer.ts';
import { oncePer } from '../memo.ts';
import { chunksOf } from './batch.ts';
import { skippedEntries } from './import.tables.ts';

const SLICE_SIZE = 25;
const REST_PER_WORK = 1.5;
const MAX_REST_MS = 50;

const byAnilistId = oncePer(
  (catalog: Catalog) => new Map(catalog.titles.toReversed().map((title) => [title.anilistId, title])),
);

export function titleOf(
  catalog: Catalog,
  { malId, anilistId }: Pick<SourceEntry, 'malId' | 'anilistId'>,
): CatalogTitle | undefined {
  const title = malId ? catalog.find(titleIdOf(malId)) : undefined;
  return title ?? (anilistId ? byAnilistId(catalog).get(anilistId) : undefined);
}

/**
 * Works through items a few at a time, and rests in between. The embedded database answers on the
 * server's one thread, so other viewers' requests get in only while it rests.
 */
export async function inSlices<Item>(
  items: Item[],
  work: (slice: Item[]) => Promise<unknown>,
): Promise<void> {
  await setImmediate();
  for (const slice of chunksOf(items, SLICE_SIZE)) {
    const start = performance.now();
    await work(slice);
    await sleep(Math.min(MAX_REST_MS, (performance.now() - start) * REST_PER_WORK));
  }
}

/** Writes steps to a list, and keeps those whose titles the catalogue lacks. Call it in a transaction. */
export async function writeSteps(
  tx: Db,
  catalog: Catalog,
  { uid, createdAt }: { uid: string; createdAt: Date },
  steps: ImportStep[],
): Promise<{ imported: number; skipped: number; kept: number }> {
  const counts = { imported: 0, skipped: 0, kept: 0 };
  const changes: EntryChange[] = [];
  const waiting: (typeof skippedEntries.$inferInsert)[] = [];

  for (const step of steps) {
    const title = titleOf(catalog, step.entry);
    if (step.op !== 'remove') counts[title ? 'imported' : 'skipped']++;
    if (title) {
      const history: EntryChange['history'] = (held) => {
        const outcome = outcomeOf(step, title, held);
        if (outcome === 'kept') counts.kept++;
        return typeof outcome === 'string' ? null : outcome;
      };
      changes.push({ title, history, source: (step.op === 'restore' && step.entry.source) || 'import' });
    } else if (step.op !== 'remove') {
      const { malId, anilistId = null, name } = step.entry;
      const key = entryKey(step.entry);
      waiting.push({ uid, key, malId, anilistId, name: name || key, step, skippedAt: createdAt });
    }
  }
  await changeEntries(tx, uid, changes);
  await upsert(tx, skippedEntries, ['uid', 'key'], waiting);
  return counts;
}
