import { sql } from 'drizzle-orm';

import type { Db } from '../db/database.ts';
import { catalogVersion } from './catalog.tables.ts';

/** Makes every server read the catalogue again. */
export async function announceChange(db: Db): Promise<void> {
  await db
    .insert(catalogVersion)
    .values({ version: 1 })
    .onConflictDoUpdate({ target: catalogVersion.id, set: { version: sql`${catalogVersion.version} + 1` } });
}
