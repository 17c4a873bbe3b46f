import { once } from 'node:events';
import { createServer } from 'node:net';

import type { Settings } from '../settings.ts';

/** Tries the address before the slow part of a start, and says what to change if it cannot be had. */
export async function requirePort({ HOST, PORT }: Settings): Promise<void> {
  const causes: Record<string, string> = {
    EADDRINUSE: `Port ${PORT} is in use. Stop the program that has it, or set PORT to another.`,
    EACCES: `This user may not listen on port ${PORT}. Set PORT to one above 1023.`,
    EADDRNOTAVAIL: `${HOST} is not an address of this machine. Set HOST to one that is.`,
  };
  const probe = createServer((socket) => socket.destroy()).listen(PORT, HOST);
  await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new Error(causes[error.code ?? ''] ?? `Cannot listen on ${HOST}:${PORT}: ${error.message}`);
  });
  await once(probe.close(), 'close');
}
