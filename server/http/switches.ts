import { setTimeout } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { serverApi, type switchesSchema } from '../../model/api/server.endpoints.ts';
import { Refusal, signedOut } from './refusal.ts';
import { route } from './routes.ts';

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

  route(api, serverApi.switches, async (request) => {
    byAccount.set(request.viewer.uid, request.body);
    return { ok: true } as const;
  });
}
