import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';

import type { Settings } from './settings.ts';

/** The driver's own error behind a failed query. */
export const causeOf = (error: unknown): Error & { code?: string } =>
  (error instanceof DrizzleQueryError ? error.cause : error) as Error;

/** A failed query lists its parameters and a failed call its headers, so only these fields are logged. */
function describeError(error: unknown): object {
  const { name, message, code, stack } = causeOf(error) ?? {};
  return { name, message, code, stack };
}

export const createLog = (settings: Settings): Logger =>
  pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } });
