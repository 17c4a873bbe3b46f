import Bowser from 'bowser';
import type { FastifyRequest } from 'fastify';

/** The address at which the caller found this server. It only shapes links that go back to that caller. */
export const originOf = ({ headers, protocol, host }: FastifyRequest): string =>
  headers.origin ?? `${protocol}://${host}`;

/** Such as "Safari on iOS". */
export function browserOf({ headers }: FastifyRequest): string | undefined {
  const agent = headers['user-agent']?.slice(0, 300);
  if (!agent) return undefined;
  const { browser, os } = Bowser.parse(agent);
  return [browser.name, os.name].filter(Boolean).join(' on ').slice(0, 60) || undefined;
}
