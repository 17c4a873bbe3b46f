import { z } from 'zod';

const bar = z.object({ label: z.string(), value: z.number() });
export type Bar = z.infer<typeof bar>;

/** The reply of `GET /stats`. Times are minutes, and the charts count titles that were at least begun. */
export const statsSchema = z.object({
  titles: z.number(),
  completed: z.number(),
  /** With rewatches, and without skipped filler. */
  episodes: z.number(),
  minutes: z.number(),
  /** Whether any title counted has no known length. */
  isEstimate: z.boolean(),
  /** The titles that took most minutes. */
  longest: z.array(bar),
  /** `titles` are those with most episodes skipped. */
  fillerSkipped: z.object({ episodes: z.number(), minutes: z.number(), titles: z.array(bar) }),
  meanRating: z.number().nullable(),
  /** From 1 to 10. */
  ratings: z.array(bar),
  /** The commonest. */
  genres: z.array(bar),
  /** By year of release, from the first to the last with no gaps. */
  years: z.array(bar),
});
export type Stats = z.infer<typeof statsSchema>;
