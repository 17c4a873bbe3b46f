import { z } from 'zod';

import { planSchema } from '../profile/profile.model.ts';

export const DUMPS_KEPT = 7;

const rulesSchema = z.object({
  everyoneIsPro: z.boolean(),
  /** Whether Apple or Google sign-in makes an account for someone who has none. */
  openToAll: z.boolean(),
});
export const rulesChangeSchema = rulesSchema.partial().strict();
export type RulesChange = z.infer<typeof rulesChangeSchema>;

export const hostingSchema = rulesSchema.extend({
  hasPlatforms: z.boolean(),
  accounts: z.number(),
  unusedInvitations: z.number(),
  /** Null on a server that keeps nothing on disk. */
  dumps: z.object({ lastAt: z.string().nullable(), failure: z.string().nullable() }).nullable(),
});
export type Hosting = z.infer<typeof hostingSchema>;

const grantsSchema = z.object({ plan: planSchema, isCurator: z.boolean() });
export const grantsChangeSchema = grantsSchema.partial().strict();
export type GrantsChange = z.infer<typeof grantsChangeSchema>;

/** An account as the owner sees it. `plan` is the one granted. */
export const accountSchema = grantsSchema.extend({
  uid: z.string(),
  displayName: z.string(),
  provider: z.string(),
  isOwner: z.boolean(),
  createdAt: z.string(),
  /** Null if it is signed in nowhere. */
  lastUsedAt: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

/** The newest first. `more` says that a narrower search would find others. */
export const accountListSchema = z.object({ accounts: z.array(accountSchema), more: z.boolean() });
export type AccountList = z.infer<typeof accountListSchema>;
