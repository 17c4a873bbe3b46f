import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import { causeOf } from '../log.ts';
import { Refusal, signedOut } from './refusal.ts';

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

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal = refusalOf(error);
  if (refusal) return reply.status(refusal.status).send({ code: refusal.code, message: refusal.message });
  request.log.error({ err: error }, 'A request failed');
  return reply
    .status(500)
    .send({ code: 'server_error', message: 'Something went wrong on the server. Try again.' });
}
