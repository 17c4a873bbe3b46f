import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import type { Db } from '../db/database.ts';
import { noteFullDisk } from '../db/disk-room.ts';
import { causeOf } from '../log.ts';
import { diskFull, Refusal, signedOut } from './refusal.ts';

const FOREIGN_KEY_VIOLATION = '23503';

function refusalOf(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const causes = error.validation.slice(0, 5).map(({ instancePath, message }) => {
      const field = instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
      return `${field}: ${message}`;
    });
    return new Refusal(400, 'bad_input', causes.join('; '));
  }
  // The account was deleted while its request was under way.
  const { code, message } = causeOf(error);
  if (code === FOREIGN_KEY_VIOLATION && message.includes('_profiles_uid_fk')) return signedOut();
  const status = error.statusCode ?? 500;
  return status < 500 ? new Refusal(status, 'bad_request', error.message) : null;
}

function failureOf(db: Db, error: FastifyError, request: FastifyRequest): Refusal {
  request.log.error({ err: error }, 'A request failed');
  return noteFullDisk(db, error)
    ? diskFull()
    : new Refusal(500, 'server_error', 'Something went wrong on the server. Try again.');
}

export function sendError(
  db: Db,
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { status, code, message } = refusalOf(error) ?? failureOf(db, error, request);
  return reply.status(status).send({ code, message });
}
