import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { curatedPaths } from '../catalog/curated-paths.tables.ts';

export const chapterStories = pgTable('chapter_stories', {
  pathId: text()
    .primaryKey()
    .references(() => curatedPaths.id, { onDelete: 'cascade' }),
  names: jsonb().$type<string[]>().notNull(),
});
