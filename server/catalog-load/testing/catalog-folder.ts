import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';

import type { Db } from '../../db/database.ts';

const root = mkdtempSync(join(tmpdir(), 'anime-catalog-'));
process.on('exit', () => rmSync(root, { recursive: true, force: true }));

type Content = string | Buffer | unknown[];

const lines = (rows: unknown[]) =>
  rows.map((row) => `${typeof row === 'string' ? row : JSON.stringify(row)}\n`).join('');

/** A new folder with those files. In a list, each item is a line: text as it is, anything else as JSON. */
export function catalogFolder(
  files: { titles?: Content; episodes?: Content; ratings?: Content } = {},
): string {
  const folder = mkdtempSync(join(root, 'folder-'));
  for (const [name, content] of Object.entries(files)) {
    const path = join(folder, name === 'ratings' ? 'ratings.csv' : `${name}.jsonl`);
    writeFileSync(path, Array.isArray(content) ? lines(content) : content);
  }
  return folder;
}

const TABLES = ['titles', 'title_stories', 'episodes', 'episode_stories', 'training_lists'];

/** A digest of each catalogue table. */
export async function catalogDigest(db: Db): Promise<Record<string, string>> {
  const digests: Record<string, string> = {};
  for (const table of TABLES) {
    const hashes = sql`(select md5(t::text) as hash from ${sql.identifier(table)} t) hashes`;
    const { rows } = await db.execute(
      sql`select md5(string_agg(hash, '' order by hash)) as digest from ${hashes}`,
    );
    digests[table] = rows[0].digest as string;
  }
  return digests;
}

export async function emptyCatalog(db: Db): Promise<void> {
  for (const table of TABLES) await db.execute(sql`delete from ${sql.identifier(table)}`);
}
