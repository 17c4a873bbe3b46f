import rateLimit from '@fastify/rate-limit';
import { sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { Context } from '../context.ts';
import { LOOPBACK_ADDRESS } from './loopback.ts';
import { signInCounts } from './rate-limits.tables.ts';
import { Refusal } from './refusal.ts';

export const REQUESTS_PER_MINUTE = 3000;
export const SIGN_IN_CALLS_PER_MINUTE = 60;
const MINUTE_MS = 60_000;

const isExempt = (ctx: Context, { ip }: FastifyRequest): boolean =>
  ctx.settings.DEV_SIGN_IN && LOOPBACK_ADDRESS.test(ip);

function refuse(reply: FastifyReply, seconds: number): never {
  reply.header('retry-after', seconds);
  throw new Refusal(429, 'rate_limited', `Too many requests from this address. Try again in ${seconds} s.`);
}

/** A flood guard, counted by each server for itself so that it costs no query. */
export async function limitAddresses(app: FastifyInstance, ctx: Context): Promise<void> {
  await app.register(rateLimit, { global: false });
  const count = app.createRateLimit({ max: REQUESTS_PER_MINUTE, timeWindow: MINUTE_MS });
  app.addHook('onRequest', async (request, reply) => {
    if (isExempt(ctx, request)) return;
    const verdict = await count(request);
    if (!verdict.isAllowed && verdict.isExceeded) refuse(reply, verdict.ttlInSeconds);
  });
}

/** Counted in the database, so that more servers give a guesser no more tries. */
export async function limitSignIn(ctx: Context, request: FastifyRequest, reply: FastifyReply): Promise<void> {
  if (isExempt(ctx, request)) return;
  const now = ctx.now().getTime();
  const minute = new Date(now - (now % MINUTE_MS));
  const [{ calls }] = await ctx.db
    .insert(signInCounts)
    .values({ address: request.ip, minute, calls: 1 })
    .onConflictDoUpdate({
      target: [signInCounts.address, signInCounts.minute],
      set: { calls: sql`${signInCounts.calls} + 1` },
    })
    .returning();
  if (calls > SIGN_IN_CALLS_PER_MINUTE) refuse(reply, Math.ceil((MINUTE_MS - (now % MINUTE_MS)) / 1000));
}
