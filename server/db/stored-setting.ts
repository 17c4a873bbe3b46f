import { eq, sql, type SQL } from 'drizzle-orm';

import type { Db } from './database.ts';
import { storedSettings } from './stored-setting.tables.ts';
import { upsert } from './upsert.ts';

export interface StoredSetting<Value> {
  read: (db: Db) => Promise<Value>;
  write: (db: Db, value: Value) => Promise<void>;
  /** Whether it is stored as `true`, for use inside another query. */
  isOn: SQL<boolean>;
}

/** A JSON value that is changed while servers run. It is in the database, so every server and dump has it. */
export function storedSetting<Value>(name: string, initial: Value): StoredSetting<Value> {
  return {
    async read(db) {
      const [row] = await db.select().from(storedSettings).where(eq(storedSettings.name, name));
      return row ? (row.content.value as Value) : initial;
    },
    write: (db, value) => upsert(db, storedSettings, ['name'], [{ name, content: { value } }]),
    isOn: sql`exists (select from ${storedSettings} s where s.name = ${name} and s.content -> 'value' = 'true')`,
  };
}
