import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { owner } from '../profile/profile.tables.ts';

/** The franchises that a viewer follows in story order, each named by one of its titles. */
export const storyOrders = pgTable('story_orders', { uid: owner(), titleId: text().notNull() }, (table) => [
  primaryKey({ columns: [table.uid, table.titleId] }),
]);
