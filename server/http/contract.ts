import type { FastifyReply, FastifyRequest } from 'fastify';

import { APP_TOO_OLD, CONTRACT_HEADER, OLDEST_CONTRACT } from '../../model/api/api.model.ts';
import { CONTRACT_VERSION } from '../../model/api/contract-version.ts';
import { Refusal } from './refusal.ts';

/** Refuses an app that would misread the replies. A call that names no version is accepted. */
export async function checkContract({ headers }: FastifyRequest, reply: FastifyReply): Promise<void> {
  reply.header(CONTRACT_HEADER, CONTRACT_VERSION);
  if (Number(headers[CONTRACT_HEADER]) < OLDEST_CONTRACT)
    throw new Refusal(426, APP_TOO_OLD.code, APP_TOO_OLD.message);
}
