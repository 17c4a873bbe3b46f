import { z } from 'zod';

import { titleSummarySchema } from '../titles/title.model.ts';

export const NO_REPEAT_DAYS = 30;

export const moodSchema = z.enum(['cozy', 'hype', 'sad', 'funny', 'dark', 'thoughtful']);
export type Mood = z.infer<typeof moodSchema>;

/** The body of `POST /mood`. */
export const moodCheckSchema = z.object({ mood: moodSchema });

const moodPickSchema = z.object({ mood: moodSchema, title: titleSummarySchema, comment: z.string() });
export type MoodPick = z.infer<typeof moodPickSchema>;

/** The reply of `GET /mood` and `POST /mood`. */
export const moodDaySchema = z.object({
  /** Whether today's check is used. */
  done: z.boolean(),
  pick: moodPickSchema.nullable(),
  /** 0 once a day has been missed. */
  streak: z.number(),
  /** When the next day's check opens. */
  endsAt: z.string(),
});
export type MoodDay = z.infer<typeof moodDaySchema>;
