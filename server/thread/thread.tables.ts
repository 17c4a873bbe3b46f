import { bigint, boolean, index, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';

import type { ChatMessage, MessageKind } from '../../model/assistant/assistant.model.ts';
import type { Checkpoint } from '../../model/shield/shield.model.ts';
import { instant } from '../db/columns.ts';
import { owner } from '../profile/profile.tables.ts';

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    uid: owner(),
    /** Makes a repeated post or question land once. */
    key: text().notNull(),
    role: text().$type<ChatMessage['role']>().notNull(),
    kind: text().$type<MessageKind>().notNull(),
    /** The title that it is about. */
    titleId: text(),
    text: text().notNull(),
    opensAfter: jsonb().$type<Checkpoint[]>().notNull().default([]),
    withheld: boolean().notNull().default(false),
    /** The titles shown under it. */
    shownTitleIds: jsonb().$type<string[]>().notNull().default([]),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.uid, table.key),
    index().on(table.uid, table.id),
    index().on(table.uid, table.titleId, table.id),
  ],
);

export type MessageRow = typeof chatMessages.$inferSelect;
