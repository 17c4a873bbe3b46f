import { boolean, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import type { StreamingLink } from '../../model/titles/title.model.ts';
import type { Service } from '../../model/watch/watch.model.ts';

/** A curator's links for a title, which stand in place of the catalogue's. */
export const curatedLinks = pgTable('curated_links', {
  titleId: text().primaryKey(),
  links: jsonb().$type<StreamingLink[]>().notNull(),
});

/** A service that a curator added, or whose defaults they changed. */
export const curatedServices = pgTable('curated_services', {
  id: text().primaryKey(),
  name: text().notNull(),
  coverage: text().$type<Service['coverage']>().notNull(),
  regions: jsonb().$type<string[]>().notNull(),
});

/** One row, raised by every edit of the tables above, so that servers know to read them again. */
export const watchRevision = pgTable('watch_revision', {
  id: boolean().primaryKey().default(true),
  revision: integer().notNull(),
});
