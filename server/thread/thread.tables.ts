import { bigint, boolean, index, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';

import type { AnswerPart } from '../../model/assistant/answer-part.model.ts';
import type { ChatMessage, MessageKind } from '../../model/assistant/assistant.model.ts';
import type { Checkpoint } from '../../model/shield/shield.model.ts';
import { instant } from '../db/columns.ts';
import { owner } from '../profile/profile.tables.ts';

/** What an answer leaves for a follow-up such as "and episode 58?" or "something shorter". */
export interface Topic {
  ability: string;
  /** The message that it answered, after those that this one refined. */
  messages: string[];
  titleId?: string;
  /** The title that the chat was open on. */
  openId?: string;
  /** The first and last episode that it spoke of. */
  episodes?: { from: number; to: number };
}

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
    /** Null for a question, and for a message that is only its text and its titles. */
    parts: jsonb().$type<AnswerPart[]>(),
    topic: jsonb().$type<Topic>(),
    /** A model's reply as it wrote it, where the guard kept some back. Only Reveal reads it. */
    wording: text(),
    /** Why a question got no answer. */
    failure: text(),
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
