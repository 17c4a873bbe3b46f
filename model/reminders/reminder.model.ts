import { z } from 'zod';

import { idSchema } from '../api/api.model.ts';
import { titleSummarySchema } from '../titles/title.model.ts';

const reminderKindSchema = z.enum(['episode', 'premiere']);
export type ReminderKind = z.infer<typeof reminderKindSchema>;

/** The body of `PUT /reminders`. */
export const reminderChangeSchema = z.object({
  titleId: idSchema,
  /** Left out, turning on takes the kind that fits the title, and turning off ends both. */
  kind: reminderKindSchema.optional(),
  enabled: z.boolean(),
  /** Set by a device that may not notify: the reminder is kept, and nothing is sent for it. */
  dormant: z.boolean().optional(),
});
export type ReminderChange = z.infer<typeof reminderChangeSchema>;

export const reminderSchema = z.object({
  title: titleSummarySchema,
  kind: reminderKindSchema,
  enabled: z.boolean(),
  dormant: z.boolean(),
  /** When the next episode or the premiere airs; null if the catalogue does not say. */
  nextAt: z.string().nullable(),
});
export type Reminder = z.infer<typeof reminderSchema>;

/** The reply of `GET /reminders`: those that are on. */
export const reminderListSchema = z.object({
  reminders: z.array(reminderSchema),
  /** Each airing title that is being watched has a reminder, unless its own is turned off. */
  allWatching: z.boolean(),
});
export type ReminderList = z.infer<typeof reminderListSchema>;

export const allWatchingChangeSchema = reminderChangeSchema.pick({ enabled: true, dormant: true });
export type AllWatchingChange = z.infer<typeof allWatchingChangeSchema>;
