import { sql } from 'drizzle-orm';

import type { Db } from '../db/database.ts';
import { tagTallies, tagVotes } from './tags.tables.ts';

/** Rebuilds every tally from the votes, as after a restore. Votes cast meanwhile wait, and then count. */
export function recountVotes(db: Db): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`lock table ${tagTallies} in exclusive mode`);
    await tx.delete(tagTallies);
    await tx.execute(sql`
      insert into ${tagTallies} (title_id, number, canon, mixed, filler)
      select title_id, number,
        count(*) filter (where choice = 'canon'),
        count(*) filter (where choice = 'mixed'),
        count(*) filter (where choice = 'filler')
      from ${tagVotes} where choice is not null group by title_id, number`);
  });
}
