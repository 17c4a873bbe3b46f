import { boolean, doublePrecision, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import type { Tag } from '../../model/tags/episode.model.ts';
import type { TagChoice } from '../../model/titles/title.model.ts';
import { instant } from '../db/columns.ts';
import { owner } from '../profile/profile.tables.ts';

/** Written through the SQL function `cast_votes`, which takes its locks in an order that cannot deadlock. */
export const tagVotes = pgTable(
  'tag_votes',
  {
    uid: owner(),
    titleId: text().notNull(),
    number: integer().notNull(),
    /** Null once withdrawn. The row stays, so that an older write cannot bring the vote back. */
    choice: text().$type<TagChoice>(),
    /** Epoch milliseconds, with the fraction that keeps clamped writes in order. */
    votedAt: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.uid, table.titleId, table.number] }), index().on(table.titleId)],
);

/** Derived: triggers on `tag_votes` keep it exact, also when a deleted account's votes go by cascade. */
export const tagTallies = pgTable(
  'tag_tallies',
  {
    titleId: text().notNull(),
    number: integer().notNull(),
    canon: integer().notNull().default(0),
    mixed: integer().notNull().default(0),
    filler: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.titleId, table.number] })],
);

/** Curators' seeds, which stand over the catalogue's. `unknown` strikes that one out; null lets it stand. */
export const tagSeeds = pgTable(
  'tag_seeds',
  { titleId: text().notNull(), number: integer().notNull(), tag: text().$type<Tag>() },
  (table) => [primaryKey({ columns: [table.titleId, table.number] })],
);

/** The votes that an account has cast in the 24 hours that end at `endsAt`. */
export const voteUsage = pgTable('vote_usage', {
  uid: owner().primaryKey(),
  used: integer().notNull(),
  /** Of those, the ones against a seed. Counted only in an account's first week. */
  against: integer().notNull().default(0),
  endsAt: instant().notNull(),
});

/** Accounts whose votes a curator has discarded, and who may cast no more. */
export const barredVoters = pgTable('barred_voters', {
  uid: owner().primaryKey(),
  barredAt: instant().notNull(),
});

/** "Worth watching", said of a filler episode. A withdrawn mark keeps its row, as a vote does. */
export const worthMarks = pgTable(
  'worth_marks',
  {
    uid: owner(),
    titleId: text().notNull(),
    number: integer().notNull(),
    isWorth: boolean().notNull(),
    /** Epoch milliseconds. */
    markedAt: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.uid, table.titleId, table.number] }), index().on(table.titleId)],
);
