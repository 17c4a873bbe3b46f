// To the app this server is an OAuth provider with PKCE; to Apple and Google it is the client.
// The app cannot be the client itself: Apple answers with a form post, which only a server can take.
import { hash } from 'node:crypto';

import { and, eq, gt, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { z } from 'zod';

import {
  APP_SCHEME,
  type Platform,
  type platformSignInSchema,
  type Session,
} from '../../model/auth/session.model.ts';
import type { Context } from '../context.ts';
import { storedSetting } from '../db/stored-setting.ts';
import { upsert } from '../db/upsert.ts';
import { Refusal } from '../http/refusal.ts';
import { profiles } from '../profile/profile.tables.ts';
import { platformGrants, signInAttempts } from './auth.tables.ts';
import { authorizationUrl, verifyCode } from './openid.ts';
import { providersOf, type Provider } from './providers.ts';
import { hashOf, newSecret, openSession } from './sessions.ts';

type Attempt = typeof signInAttempts.$inferSelect;
type AppRequest = Pick<Attempt, 'returnTo' | 'appState' | 'codeChallenge'>;

export interface ProviderAnswer {
  state: string;
  code?: string;
  error?: string;
  /** Apple gives the name once, beside the token. */
  name?: string;
}

/** Whether someone with no account gets one by signing in with a platform. */
export const openToAll = storedSetting('openToAll', true);

const ATTEMPT_MS = 10 * 60_000;
const CANCELLED = ['access_denied', 'user_cancelled_authorize'];

const expired = (): Refusal =>
  new Refusal(400, 'sign_in_expired', 'This sign-in has expired or was used. Start again.');

function providerNamed(ctx: Context, name: Platform): Provider {
  const provider = providersOf(ctx.settings).find((candidate) => candidate.name === name);
  if (!provider) throw new Refusal(404, 'provider_off', `Sign-in with ${name} is not set up on this server.`);
  return provider;
}

function backToApp({ returnTo, appState }: AppRequest, result: { code: string } | { error: string }): string {
  const url = new URL(returnTo);
  url.search = new URLSearchParams({ ...result, state: appState }).toString();
  return url.href;
}

function failed(ctx: Context, request: AppRequest, error: unknown): string {
  ctx.log.warn({ err: error }, 'A platform sign-in failed');
  return backToApp(request, { error: 'server_error' });
}

/** Deletes as it reads, which is what makes a state, a nonce and a code single-use. */
async function takeAttempt(ctx: Context, provider: Platform, key: string, stage: SQL): Promise<Attempt> {
  const { keyHash, expiresAt } = signInAttempts;
  const [attempt] = await ctx.db
    .delete(signInAttempts)
    .where(
      and(eq(keyHash, hashOf(key)), eq(signInAttempts.provider, provider), gt(expiresAt, ctx.now()), stage),
    )
    .returning();
  if (!attempt) throw expired();
  return attempt;
}

/** Step 1. Returns the provider's page. */
export async function startAttempt(ctx: Context, name: Platform, request: AppRequest): Promise<string> {
  const provider = providerNamed(ctx, name);
  const { protocol, origin } = new URL(request.returnTo);
  if (protocol !== `${APP_SCHEME}:` && origin !== new URL(provider.callbackUrl).origin) {
    throw new Refusal(400, 'bad_input', 'redirect_uri: must lead to this app');
  }
  const [state, nonce] = [newSecret(), newSecret()];
  const expiresAt = new Date(ctx.now().getTime() + ATTEMPT_MS);
  await ctx.db
    .insert(signInAttempts)
    .values({ ...request, keyHash: hashOf(state), provider: name, nonce, expiresAt });
  return authorizationUrl(provider, state, nonce).catch((error) => failed(ctx, request, error));
}

/** Step 2. Returns the app's address, with a one-time code or an error. */
export async function takeAnswer(ctx: Context, name: Platform, answer: ProviderAnswer): Promise<string> {
  const provider = providerNamed(ctx, name);
  const attempt = await takeAttempt(ctx, name, answer.state, isNull(signInAttempts.verified));
  if (CANCELLED.includes(answer.error ?? '')) return backToApp(attempt, { error: 'access_denied' });
  try {
    if (!answer.code) throw new Error(`The provider gave no code: ${answer.error}`);
    const verified = await verifyCode(provider, answer.code, attempt.nonce);
    const code = newSecret();
    await ctx.db.insert(signInAttempts).values({
      ...attempt,
      keyHash: hashOf(code),
      verified: { ...verified, name: verified.name ?? answer.name },
    });
    return backToApp(attempt, { code });
  } catch (error) {
    return failed(ctx, attempt, error);
  }
}

/** Step 3. Only the app that started the attempt holds its verifier. */
export async function redeemCode(
  ctx: Context,
  signIn: z.infer<typeof platformSignInSchema>,
): Promise<Session> {
  const { provider, code, codeVerifier, region, timeZone, device } = signIn;
  const { verified, codeChallenge } = await takeAttempt(
    ctx,
    provider,
    code,
    isNotNull(signInAttempts.verified),
  );
  if (!verified || hash('sha256', codeVerifier, 'base64url') !== codeChallenge) throw expired();

  const { subject, name, refreshToken } = verified;
  const hasAccount = await ctx.db.$count(
    profiles,
    and(eq(profiles.provider, provider), eq(profiles.subject, subject)),
  );
  if (!hasAccount && !(await openToAll.read(ctx.db)))
    throw new Refusal(
      403,
      'invitation_only',
      'This server takes new viewers by invitation. Ask whoever runs it for a link.',
    );
  const displayName = name?.trim().slice(0, 60).toWellFormed() || 'Viewer';
  const session = await openSession(ctx, { provider, subject, displayName, region, timeZone, device });
  if (refreshToken)
    await upsert(ctx.db, platformGrants, ['uid'], [{ uid: session.profile.uid, provider, refreshToken }]);
  return session;
}
