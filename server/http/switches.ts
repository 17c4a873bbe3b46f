import { setTimeout } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { doneSchema } from '../../model/api/api.model.ts';
import { Refusal, signedOut } from './refusal.ts';

const switchesSchema = z.object({
  force401: z.boolean().optional(),
  fail: z.boolean().optional(),
  delayMs: z.int().min(0).max(60_000).optional(),
});

/** Lets an account make its own calls fail or lag, to try the app's error states. Only with local sign-in. */
export function addSwitches(api: FastifyInstance): void {
  const byAccount = new Map<string, z.infer<typeof switchesSchema>>();

  api.addHook('onRequest', async (request) => {
    const switches = byAccount.get(request.viewer?.uid);
    if (!switches || request.routeOptions.url === '/api/dev/switches') return;
    if (switches.delayMs) await setTimeout(switches.delayMs);
    if (switches.force401) throw signedOut();
    if (switches.fail) throw new Refusal(503, 'unavailable', 'The server is switched to fail.');
  });

  api
    .withTypeProvider<ZodTypeProvider>()
    .put(
      '/dev/switches',
      { schema: { body: switchesSchema, response: { 200: doneSchema } } },
      async (request) => {
        byAccount.set(request.viewer.uid, request.body);
        return { ok: true } as const;
      },
    );
}
