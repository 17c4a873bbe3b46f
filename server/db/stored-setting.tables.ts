import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';

export const storedSettings = pgTable('stored_settings', {
  name: text().primaryKey(),
  /** Wrapped, since the driver would read a bare string such as "123" as JSON once more. */
  content: jsonb().$type<{ value: unknown }>().notNull(),
});
