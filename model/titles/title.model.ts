import { z } from 'zod';

export const MAX_EPISODE = 20_000;

export const titleFormatSchema = z.enum(['tv', 'movie', 'ova', 'ona', 'special', 'music', 'promo']);
export type TitleFormat = z.infer<typeof titleFormatSchema>;

export const airingStatusSchema = z.enum(['finished', 'airing', 'upcoming']);
export type AiringStatus = z.infer<typeof airingStatusSchema>;

export const relationTypeSchema = z.enum([
  'sequel',
  'prequel',
  'side_story',
  'parent_story',
  'summary',
  'full_story',
  'spin_off',
  'alternative_version',
  'alternative_setting',
  'character',
  'adaptation',
  'other',
]);
export type RelationType = z.infer<typeof relationTypeSchema>;

export const tagChoiceSchema = z.enum(['canon', 'mixed', 'filler']);
export type TagChoice = z.infer<typeof tagChoiceSchema>;

export interface StreamingLink {
  service: string;
  url: string;
  regions: string[];
}

/** A weekly slot, as the broadcaster states it. */
export interface Broadcast {
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
  timeZone: string;
}

/** What a row or card needs to show a title and log it. It holds no story text. */
export const titleSummarySchema = z.object({
  id: z.string(),
  /** The English name where there is one. */
  name: z.string(),
  format: titleFormatSchema.nullable(),
  status: airingStatusSchema.nullable(),
  /** A day, a month or a year: `2013-04-07`, `2013-04` or `2013`. */
  startDate: z.string().nullable(),
  /** When episode 1 airs, where the catalogue has a time for it and the title has not finished. */
  startsAt: z.string().optional(),
  episodeCount: z.number().nullable(),
  episodeMinutes: z.number().nullable(),
  /** Members. */
  popularity: z.number(),
  posterUrl: z.string().nullable(),
});
export type TitleSummary = z.infer<typeof titleSummarySchema>;

/** The reply of `GET /titles/:id`. */
export const titleDetailSchema = titleSummarySchema.extend({
  originalName: z.string(),
  altNames: z.array(z.string()),
  genres: z.array(z.string()),
  studios: z.array(z.string()),
  voiceActors: z.array(z.string()),
  score: z.number().nullable(),
  franchiseId: z.string().nullable(),
  /** Null while shielded, and where the catalogue has none. */
  synopsis: z.string().nullable(),
  synopsisHidden: z.boolean(),
  /** The titles to finish before the synopsis opens. */
  synopsisRequires: z.array(z.string()),
  /** The highest episode that may be logged now; null where there is no known end. */
  loggableEpisodes: z.number().nullable(),
});
export type TitleDetail = z.infer<typeof titleDetailSchema>;

/** Every fact of a title apart from its story text, which only the shield reads. */
export interface CatalogTitle extends TitleSummary {
  malId: number;
  anilistId: number | null;
  originalName: string;
  altNames: string[];
  genres: string[];
  studios: string[];
  /** Leads first. */
  voiceActors: string[];
  score: number | null;
  adult: boolean;
  /** May point at titles that the catalogue lacks. */
  relations: { titleId: string; type: RelationType }[];
  /** Fans' "if you liked this" votes, as the source gives them. May point at titles that the catalogue lacks. */
  fanPairs: { titleId: string; votes: number }[];
  /** Ids of like titles, best first. They are model-written, and never shown as fans' votes. */
  similar: string[];
  /** Null once the title has finished. */
  broadcast: Broadcast | null;
  /** The catalogue's own links, before any curator's edit. */
  streamingLinks: StreamingLink[];
  /** The highest episode number that has a row; 0 if none has. */
  lastListedEpisode: number;
  /** Episodes that had not aired when the catalogue was read, by number; `airsAt` in epoch ms. */
  scheduledEpisodes: {
    number: number;
    airsAt: number;
    /** Worked out from the weekly slot, not listed by the source, so it may be wrong. */
    isExpected?: boolean;
  }[];
}

/** What tells which of a title's episodes are out. */
export type AiringFacts = Pick<
  CatalogTitle,
  'status' | 'startDate' | 'startsAt' | 'episodeCount' | 'lastListedEpisode' | 'scheduledEpisodes'
>;

/** What tells whether a title has started. */
export type StartFacts = Pick<TitleSummary, 'status' | 'startDate' | 'startsAt'>;

/** Where a title stands in its franchise. Every title has one, alone in its franchise or not. */
export interface Placement {
  franchiseId: string;
  /** Its place in the franchise's order, from 0. All that it waits for has a lower one. */
  order: number;
  /** On the franchise's path `main` is required, `side` optional and `recap` a recap. */
  role: 'main' | 'side' | 'recap';
  /** Whether this is the franchise's entry to start with: its first main title. */
  isEntry: boolean;
  /** A main title that is a series, or a part of a story that has none. Dropping one drops the story. */
  isCore: boolean;
  /** By its links or its name, it goes on from the end of an earlier series or of a title of its own format. */
  isSequel: boolean;
  /** Titles to get past before this one is offered, in the franchise's order. */
  requires: readonly string[];
  /** Titles to get past before its synopsis opens: `requires`, and the main films that lead up to it. */
  shieldedBy: readonly string[];
  /** Titles whose story this one tells too, so that finishing it gets a viewer past them. */
  standsFor: readonly string[];
}

export type PlacementOf = (titleId: string) => Placement;
