import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import type { NudgeKind } from './nudge.util.ts';
import { instant } from '../db/columns.ts';
import { owner } from '../profile/profile.tables.ts';

/** What the assistant has already brought up, so that it never does so twice. */
export const nudges = pgTable(
  'nudges',
  {
    uid: owner(),
    kind: text().$type<NudgeKind>().notNull(),
    titleId: text().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.uid, table.kind, table.titleId] })],
);
