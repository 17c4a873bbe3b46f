import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import type { Step } from '../../model/paths/path.model.ts';

/** Each save is a new row. Its chapters' names are story text, which the shield keeps. */
export const curatedPaths = pgTable(
  'curated_paths',
  {
    id: text().primaryKey(),
    /** The path belongs to whichever franchise holds this title, since a reload may change a franchise's id. */
    anchorId: text().notNull(),
    /** The steps of each chapter. */
    chapters: jsonb().$type<Step[][]>().notNull(),
    /** The franchise's titles at the time. Those without a step were left out on purpose. */
    consideredIds: jsonb().$type<string[]>().notNull(),
  },
  (table) => [index().on(table.anchorId)],
);

export type CuratedPath = typeof curatedPaths.$inferSelect;
