import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
} from 'drizzle-orm/pg-core';

import type {
  AiringStatus,
  Broadcast,
  CatalogTitle,
  StreamingLink,
  TagChoice,
  TitleFormat,
} from '../../model/titles/title.model.ts';
import { instant } from '../db/columns.ts';

// These tables hold only what a load or a sync wrote. Curators' edits live with their features.

export const titles = pgTable('titles', {
  id: text().primaryKey(),
  malId: integer().notNull(),
  anilistId: integer(),
  name: text().notNull(),
  originalName: text().notNull(),
  altNames: jsonb().$type<string[]>().notNull(),
  format: text().$type<TitleFormat>(),
  status: text().$type<AiringStatus>(),
  startDate: text(),
  episodeCount: integer(),
  episodeMinutes: doublePrecision(),
  genres: jsonb().$type<string[]>().notNull(),
  studios: jsonb().$type<string[]>().notNull(),
  voiceActors: jsonb().$type<string[]>().notNull(),
  popularity: integer().notNull(),
  score: doublePrecision(),
  adult: boolean().notNull(),
  posterUrl: text(),
  relations: jsonb().$type<CatalogTitle['relations']>().notNull(),
  streamingLinks: jsonb().$type<StreamingLink[]>().notNull(),
  fanPairs: jsonb().$type<CatalogTitle['fanPairs']>().notNull().default([]),
  similar: jsonb().$type<string[]>().notNull().default([]),
  broadcast: jsonb().$type<Broadcast>(),
  /** Only the starter catalogue has given this title, so any other source may replace its facts. */
  isStarter: boolean().notNull().default(false),
});

export const episodes = pgTable(
  'episodes',
  {
    titleId: text().notNull(),
    number: integer().notNull(),
    minutes: doublePrecision(),
    airDate: date(),
    airsAt: instant(),
    seedTag: text().$type<TagChoice>(),
    /** A sync may change a seed that it wrote, but not one that was loaded. */
    seedIsSynced: boolean().notNull().default(false),
    /** The source does not list this episode yet; a sync worked it out from the weekly slot. */
    isExpected: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.titleId, table.number] }), index().on(table.airsAt)],
);

/** A loaded ratings file, one row for each rater. Training data, not accounts. A rating of 0 is "watched". */
export const trainingLists = pgTable('training_lists', {
  rater: text().primaryKey(),
  malIds: integer().array().notNull(),
  ratings: smallint().array().notNull(),
});

/** One row, raised by every change to titles or episodes, so that servers know to read them again. */
export const catalogVersion = pgTable('catalog_version', {
  id: boolean().primaryKey().default(true),
  version: integer().notNull(),
  /** Tells which starter catalogue was loaded last, if any was. */
  starterDigest: text(),
});

export type TitleFacts = typeof titles.$inferSelect;
