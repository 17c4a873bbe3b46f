import { z } from 'zod';

import { filledText, regionSchema, text } from '../api/api.model.ts';
import { profileSchema, timeZoneSchema } from '../profile/profile.model.ts';

const whereaboutsSchema = z.object({
  region: regionSchema.default('US'),
  timeZone: timeZoneSchema.default('UTC'),
});

export const localSignInSchema = whereaboutsSchema.extend({
  provider: z.literal('dev'),
  subject: filledText(60),
  pairingCode: text(40).optional(),
});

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
export const signInSchema = z.discriminatedUnion('provider', [localSignInSchema, platformSignInSchema]);
export type SignIn = z.input<typeof signInSchema>;

export const sessionSchema = z.object({ token: z.string(), profile: profileSchema });
export type Session = z.infer<typeof sessionSchema>;

/** The reply of `GET /auth/methods`: what the Sign-in screen may offer this caller. */
export const signInMethodsSchema = z.object({
  local: z.enum(['off', 'open', 'pairing']),
  platforms: z.array(platformSchema),
});
export type SignInMethods = z.infer<typeof signInMethodsSchema>;
