import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { subHours } from 'date-fns/subHours';
import { lt } from 'drizzle-orm';

import { DUMPS_KEPT } from '../../model/hosting/hosting.model.ts';
import type { Context } from '../context.ts';
import { IN_MEMORY } from '../db/embedded/embedded-database.ts';
import { storedSetting } from '../db/stored-setting.ts';
import { causeOf } from '../log.ts';
import { profiles } from '../profile/profile.tables.ts';
import type { Settings } from '../settings.ts';
import { dumpDatabase, dumpEmbedded, PARTIAL } from './dump.ts';

const DAILY_DUMP = /^daily-[\dT-]+\.dump/;

/** When the last daily dump was made, and why the next has failed. */
export const lastDump = storedSetting<{ lastAt: string | null; failure: string | null }>('lastDump', {
  lastAt: null,
  failure: null,
});

export const dumpFolderOf = ({ DUMP_DIR, DATA_DIR }: Settings): string | undefined =>
  DUMP_DIR ?? (DATA_DIR === IN_MEMORY ? undefined : join(DATA_DIR, 'dumps'));

/** Removes all but the newest, and what a killed server left half written. It touches no other file. */
async function rotate(folder: string): Promise<void> {
  const ours = (await readdir(folder)).filter((name) => DAILY_DUMP.test(name)).sort();
  const old = ours.filter((name) => name.endsWith('.dump')).slice(0, -DUMPS_KEPT);
  for (const name of [...old, ...ours.filter((name) => name.endsWith(PARTIAL))]) await rm(join(folder, name));
}

/** Asked often, so that a server which is off at night gets its dump too. A new one waits until it has something to lose. */
export async function dumpIfDue(ctx: Context, folder: string, signal?: AbortSignal): Promise<void> {
  const now = ctx.now();
  const { lastAt } = await lastDump.read(ctx.db);
  const isDue = lastAt
    ? new Date(lastAt) < subHours(now, 23.5)
    : (await ctx.db.$count(profiles, lt(profiles.createdAt, subHours(now, 1)))) > 0;
  if (!isDue) return;
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const file = join(folder, `daily-${now.toISOString().slice(0, 16).replace(':', '')}.dump`);
    await (ctx.settings.DATABASE_URL ? dumpDatabase : dumpEmbedded)(ctx.db, file, signal);
    await rotate(folder);
    await lastDump.write(ctx.db, { lastAt: now.toISOString(), failure: null });
  } catch (error) {
    await lastDump.write(ctx.db, { lastAt, failure: causeOf(error).message });
    throw error;
  }
}
