import { and, desc, eq, or, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { LocalAccount, SignInMethods } from '../../model/auth/session.model.ts';
import type { Context } from '../context.ts';
import { holdsText } from '../db/holds-text.ts';
import { LOOPBACK_ADDRESS } from '../http/loopback.ts';
import { Refusal } from '../http/refusal.ts';
import { profiles } from '../profile/profile.tables.ts';

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])(:\d+)?$/i;
const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|.*-(client|connecting)-ip)$/;

const MOST_OFFERED = 6;

/** A web page elsewhere and a proxy both reach loopback too, but show in the headers, or by speaking HTTP 1.0. */
function isFromThisMachine({ socket, headers, raw }: FastifyRequest): boolean {
  const { host = '', origin } = headers;
  return (
    LOOPBACK_ADDRESS.test(socket.remoteAddress ?? '') &&
    raw.httpVersion !== '1.0' &&
    LOOPBACK_HOST.test(host) &&
    (origin === undefined || origin === `http://${host}`) &&
    !Object.keys(headers).some((name) => PROXY_HEADER.test(name))
  );
}

export const localSignInFor = (ctx: Context, request: FastifyRequest): SignInMethods['local'] =>
  ctx.settings.DEV_SIGN_IN && isFromThisMachine(request) ? 'open' : 'off';

export function checkLocalSignIn(ctx: Context, request: FastifyRequest): void {
  if (localSignInFor(ctx, request) === 'off')
    throw new Refusal(
      403,
      'local_sign_in_off',
      'Sign-in by name is off here. Use an invitation, or a link from one of your devices.',
    );
}

/** An account matches by the name that made it or the one that it has now, in any letter case. */
export function localAccounts(ctx: Context, name: string): Promise<LocalAccount[]> {
  const { subject, displayName, provider, createdAt } = profiles;
  const isMatch = sql<boolean>`lower(${name}) in (lower(${subject}), lower(${displayName}))`;
  return ctx.db
    .select({ subject, displayName, isMatch })
    .from(profiles)
    .where(and(eq(provider, 'dev'), or(holdsText(subject, name), holdsText(displayName, name))))
    .orderBy(desc(eq(subject, name)), desc(isMatch), createdAt)
    .limit(MOST_OFFERED);
}
