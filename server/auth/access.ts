import type { FastifyRequest } from 'fastify';

import type { Context } from '../context.ts';
import { Refusal, signedOut } from '../http/refusal.ts';
import type { SignedIn } from '../profile/viewer.ts';
import { refusalOfToken } from './delete-account.ts';
import { viewerOf } from './sessions.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller's profile row; unset on a public route. */
    viewer: SignedIn;
  }
}

export const bearerToken = (request: FastifyRequest): string =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** Runs before every API route, and before its body is read. */
export async function checkAccess(ctx: Context, request: FastifyRequest): Promise<void> {
  const { access } = request.routeOptions.config;
  if (access === 'public') return;
  const token = bearerToken(request);
  if (!token) throw signedOut();
  const viewer = await viewerOf(ctx, token);
  if (!viewer) throw await refusalOfToken(ctx, token);
  if (access === 'curator' && !viewer.isCurator)
    throw new Refusal(403, 'not_curator', 'Only a curator may do this.');
  if (access === 'owner' && !viewer.isOwner)
    throw new Refusal(403, 'not_owner', 'Only the owner of this server may do this.');
  request.viewer = viewer;
}
