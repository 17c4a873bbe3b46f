import { hash, timingSafeEqual } from 'node:crypto';

import type { FastifyRequest } from 'fastify';
import { customAlphabet } from 'nanoid';

import type { SignInMethods } from '../../model/auth/session.model.ts';
import type { Context } from '../context.ts';
import { LOOPBACK_ADDRESS } from '../http/loopback.ts';
import { Refusal } from '../http/refusal.ts';
import { oncePer } from '../memo.ts';

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])(:\d+)?$/i;
const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|.*-(client|connecting)-ip)$/;

// No letter or digit that reads like another.
const half = customAlphabet('23456789ABCDEFGHJKMNPQRSTUVWXYZ', 4);

/** New at each start of the server. */
export const pairingCode: (ctx: Context) => string = oncePer(() => `${half()}-${half()}`);

/** A web page elsewhere and a proxy both reach loopback too, but show in the headers. */
function isFromThisMachine({ socket, headers }: FastifyRequest): boolean {
  const { host = '', origin } = headers;
  return (
    LOOPBACK_ADDRESS.test(socket.remoteAddress ?? '') &&
    LOOPBACK_HOST.test(host) &&
    (origin === undefined || origin === `http://${host}`) &&
    !Object.keys(headers).some((name) => PROXY_HEADER.test(name))
  );
}

export function localSignInFor(ctx: Context, request: FastifyRequest): SignInMethods['local'] {
  if (!ctx.settings.DEV_SIGN_IN) return 'off';
  return isFromThisMachine(request) ? 'open' : 'pairing';
}

const digest = (code: string): Buffer => hash('sha256', code.toUpperCase().replace(/\W/g, ''), 'buffer');

export function checkLocalSignIn(ctx: Context, request: FastifyRequest, code = ''): void {
  const mode = localSignInFor(ctx, request);
  if (mode === 'off') throw new Refusal(403, 'local_sign_in_off', 'Local sign-in is off on this server.');
  if (mode === 'pairing' && !timingSafeEqual(digest(code), digest(pairingCode(ctx)))) {
    throw new Refusal(403, 'pairing_code', "Enter the pairing code that the server's terminal shows.");
  }
}
