import { json, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import type { CardSnapshot } from '../../model/taste-card/taste-card.model.ts';
import type { Weights } from './taste-card.util.ts';
import { owner } from '../profile/profile.tables.ts';

export const tasteCards = pgTable('taste_cards', {
  uid: owner().primaryKey(),
  code: text().notNull().unique(),
  snapshot: jsonb().$type<CardSnapshot>().notNull(),
  /** Only the overlap is worked out from these; they never leave the server. */
  weights: json().$type<Weights>().notNull(),
});
