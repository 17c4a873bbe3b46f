import { eq } from 'drizzle-orm';

import type { ImportJob, KeptTitles } from '../../model/import/import.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import type { Context } from '../context.ts';
import { keptEntries } from './import.tables.ts';

/** The titles that a job left as they were, by name, with what its source has for them. */
export async function readKept(ctx: Context, job: ImportJob): Promise<KeptTitles['titles']> {
  const rows = await ctx.db.select().from(keptEntries).where(eq(keptEntries.jobId, job.id));
  const titles = rows.flatMap(({ titleId, offered }) => {
    const title = ctx.catalog.current.find(titleId);
    return title ? { title: summarize(title), offered } : [];
  });
  return titles.sort((a, b) => a.title.name.localeCompare(b.title.name, 'en'));
}
