import { z } from 'zod';

import { filledText, regionSchema, text } from '../api/api.model.ts';

export const planSchema = z.enum(['free', 'pro']);
export type Plan = z.infer<typeof planSchema>;

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = text(64).refine(isTimeZone, 'must be an IANA time zone, such as Asia/Tokyo');

const picksSchema = z.array(filledText(200)).max(200);
const favouritesSchema = z.object({
  genre: picksSchema,
  studio: picksSchema,
  voiceActor: picksSchema,
});
export type Favourites = z.infer<typeof favouritesSchema>;

export const ONBOARDING_GENRES = 3;

const editableSchema = z.object({
  displayName: filledText(60),
  region: regionSchema,
  timeZone: timeZoneSchema,
  gemsBias: z.int().min(0).max(100),
  mutedReminders: z.boolean(),
  mutedProactive: z.boolean(),
  ownedServices: z.array(filledText(60)).max(50),
  favourites: favouritesSchema,
  excludedGenres: picksSchema,
  onboarded: z.boolean(),
});

/** The body of `PATCH /profile`. */
export const profileChangeSchema = editableSchema
  .extend({
    /** The sets as this device knew them. Only the difference is then applied, so other devices' picks stay. */
    was: editableSchema.pick({ ownedServices: true, favourites: true, excludedGenres: true }).partial(),
  })
  .partial()
  .strict();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const profileSchema = editableSchema.extend({
  uid: z.string(),
  timeZone: z.string(),
  plan: planSchema,
  /** Why the plan is Pro: the owner granted it to this account or to everyone, or it was bought. */
  planSource: z.enum(['grant', 'everyone', 'purchase']).nullable(),
  planRenewsAt: z.string().nullable(),
  isCurator: z.boolean(),
  isOwner: z.boolean(),
  streak: z.number(),
  lastMoodDate: z.string().nullable(),
  createdAt: z.string(),
});
export type Profile = z.infer<typeof profileSchema>;
