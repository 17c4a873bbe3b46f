// What release 1.0.0 (497fb44) stored for one viewer, with the replies that it gave them. Never remake these files.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';

import { restoreDatabase } from '../dump/restore.ts';
import { readSettings } from '../settings.ts';
import { ApiClient } from './api-client.ts';
import { createTestDatabase } from './test-database.ts';
import { startTestServer } from './test-server.ts';

const pathOf = (name: string) => join(import.meta.dirname, 'release-1.0.0', name);
const jsonOf = (name: string) => JSON.parse(readFileSync(pathOf(name), 'utf8'));

export const released = {
  backup: readFileSync(pathOf('backup.json')),
  /** A browser's local storage: the session, and five writes made offline. */
  device: jsonOf('device.json'),
  replies: jsonOf('replies.json'),
};

const { token } = JSON.parse(released.device.find(({ name }) => name === 'session').value).state.session;

/** Today's server on that release's embedded database or on its dump, a day later, and the viewer's old session. */
export async function startUpgradedServer(from: 'database' | 'dump') {
  const folder = mkdtempSync(join(tmpdir(), 'anime-upgrade-'));
  const database = from === 'dump' ? await createTestDatabase(folder) : undefined;
  const env = database?.env ?? { DATA_DIR: folder, DATABASE_URL: '' };
  if (database) await restoreDatabase(readSettings(env), pathOf('server.dump'));
  else {
    const input = brotliDecompressSync(readFileSync(pathOf('database.tar.br')));
    execFileSync('tar', ['xf', '-', '-C', folder], { input });
  }
  const server = await startTestServer({ env });
  server.setTime('2027-01-07T12:00:00Z');
  return {
    ...server,
    viewer: new ApiClient(server.url, token, released.replies['/profile']),
    async stop() {
      await server.stop();
      await database?.drop();
      rmSync(folder, { recursive: true });
    },
  };
}
