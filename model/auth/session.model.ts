import { z } from 'zod';

import { filledText, regionSchema } from '../api/api.model.ts';
import { profileSchema, timeZoneSchema } from '../profile/profile.model.ts';
import { linkCodeSchema } from './link.model.ts';

const whereaboutsSchema = z.object({
  /** The phone's name in the list of devices. A browser is named from its headers. */
  device: filledText(60).optional(),
  region: regionSchema.default('US'),
  timeZone: timeZoneSchema.default('UTC'),
});

export const localSignInSchema = whereaboutsSchema.extend({
  provider: z.literal('dev'),
  subject: filledText(60),
});

export const linkSignInSchema = whereaboutsSchema.extend({
  provider: z.literal('link'),
  code: linkCodeSchema,
  /** For a link that makes an account. */
  displayName: filledText(60).default('Viewer'),
  /** A secret of this device. With it, the device may ask again if the answer was lost. */
  opener: filledText(64).min(20).optional(),
});

/** The accounts that can be opened by name, the best match first. */
export const localAccountsSchema = z.object({
  accounts: z.array(z.object({ subject: z.string(), displayName: z.string(), isMatch: z.boolean() })),
});
export type LocalAccount = z.infer<typeof localAccountsSchema>['accounts'][number];

/** The `code` of the 401 that a deleted account's devices get. */
export const ACCOUNT_DELETED = 'account_deleted';

/** The scheme in app.json, on which a phone is sent back to the app. */
export const APP_SCHEME = 'animewatch';

export const platformSchema = z.enum(['apple', 'google']);
export type Platform = z.infer<typeof platformSchema>;

/** The one-time code that the server's callback gave the app, and the PKCE verifier of the app's request. */
export const platformSignInSchema = whereaboutsSchema.extend({
  provider: platformSchema,
  code: filledText(200),
  codeVerifier: filledText(128),
});

/** The body of `POST /auth/session`. */
export const signInSchema = z.discriminatedUnion('provider', [
  localSignInSchema,
  platformSignInSchema,
  linkSignInSchema,
]);
export type SignIn = z.input<typeof signInSchema>;

export const sessionSchema = z.object({ token: z.string(), profile: profileSchema });
export type Session = z.infer<typeof sessionSchema>;

/** The reply of `GET /auth/methods`: what the Sign-in screen may offer this caller. */
export const signInMethodsSchema = z.object({
  local: z.enum(['off', 'open']),
  platforms: z.array(platformSchema),
});
export type SignInMethods = z.infer<typeof signInMethodsSchema>;
