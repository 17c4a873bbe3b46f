import type { FastifyInstance } from 'fastify';

import { Refusal } from './refusal.ts';

/** Limits how often an account may call a plugin's routes. Each server counts for itself. */
export function limitAccounts(app: FastifyInstance, perMinute: number): void {
  const count = app.createRateLimit({
    max: perMinute,
    timeWindow: 60_000,
    keyGenerator: ({ viewer }) => viewer.uid,
  });
  app.addHook('onRequest', async (request, reply) => {
    const verdict = await count(request);
    if (verdict.isAllowed || !verdict.isExceeded) return;
    reply.header('retry-after', verdict.ttlInSeconds);
    throw new Refusal(429, 'rate_limited', `That is too often. Try again in ${verdict.ttlInSeconds} s.`);
  });
}
