import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

// Story text stands apart from the facts, and the linter lets only this folder read it.

export const titleStories = pgTable('title_stories', { titleId: text().primaryKey(), synopsis: text() });

export const episodeStories = pgTable(
  'episode_stories',
  { titleId: text().notNull(), number: integer().notNull(), name: text(), summary: text() },
  (table) => [primaryKey({ columns: [table.titleId, table.number] })],
);
