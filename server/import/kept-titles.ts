import { eq } from 'drizzle-orm';

import type { ImportJob, KeptTitles } from '../../model/import/import.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import type { Context } from '../context.ts';
import { eachRow } from '../db/each-row.ts';
import { keptEntries } from './import.tables.ts';

const alphabet = new Intl.Collator('en');

/** The titles that a job left as they were, by name, with what its source has for them. */
export async function readKept(ctx: Context, job: ImportJob): Promise<KeptTitles['titles']> {
  const { jobId, titleId, offered } = keptEntries;
  const titles: KeptTitles['titles'] = [];
  await eachRow(ctx.db, { columns: { titleId, offered }, where: eq(jobId, job.id), key: titleId }, (row) => {
    const title = ctx.catalog.current.find(row.titleId);
    if (title) titles.push({ title: summarize(title), offered: row.offered });
  });
  return titles.sort((a, b) => alphabet.compare(a.title.name, b.title.name));
}
