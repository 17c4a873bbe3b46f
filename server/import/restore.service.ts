import type { BackupPreview } from '../../model/backup/backup.model.ts';
import type { ImportJob, ImportStep } from '../../model/import/import.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { batchesOf, type Batch } from './batch.ts';
import { readUpload } from './file-reader.ts';
import { createJob } from './import.service.ts';
import { titleOf } from './step-writer.ts';
import { standingsOf } from '../list/list.service.ts';

interface Restore {
  preview: BackupPreview;
  batches: Batch[];
  /** Titles on the list that the backup lacks. */
  others: CatalogTitle[];
}

async function planRestore(ctx: Context, uid: string, bytes: Uint8Array, askedAt: number): Promise<Restore> {
  const list = await readUpload(ctx, uid, { kind: 'backup', bytes, askedAt });
  if ('failure' in list) throw new Refusal(422, 'bad_backup', list.failure);
  const { createdAt, titles } = list.backup as NonNullable<typeof list.backup>;

  const catalog = ctx.catalog.current;
  const known = titles.flatMap((entry) => titleOf(catalog, entry)?.id ?? []);
  const saved = new Set(known);
  const listed = [...(await standingsOf(ctx.db, uid)).keys()];
  const others = listed.flatMap((id) => (saved.has(id) ? [] : (catalog.find(id) ?? [])));
  const preview = {
    createdAt,
    entries: list.found,
    unknown: list.found - known.length,
    others: others.length,
  };
  return { preview, batches: list.batches, others };
}

/** Validates a backup and says what restoring it would do. Changes nothing. */
export async function previewRestore(ctx: Context, uid: string, bytes: Uint8Array): Promise<BackupPreview> {
  return (await planRestore(ctx, uid, bytes, ctx.now().getTime())).preview;
}

/** Validates a backup and queues its restore. Removals come last, so a cancelled restore has lost nothing. */
export async function startRestore(
  ctx: Context,
  uid: string,
  bytes: Uint8Array,
  replaces: boolean,
): Promise<ImportJob> {
  const at = ctx.now().getTime();
  const { preview, batches, others } = await planRestore(ctx, uid, bytes, at);
  const removals = (replaces ? others : []).map(({ malId }): ImportStep => ({
    op: 'remove',
    entry: { malId },
    at,
  }));
  const facts = { uid, source: 'backup', found: preview.entries, replaces } as const;
  return createJob(ctx, facts, () => [...batches, ...batchesOf(removals)]);
}
