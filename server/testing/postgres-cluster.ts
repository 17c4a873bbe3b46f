import { execFile, execFileSync } from 'node:child_process';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { freePort } from './free-port.ts';

/** A PostgreSQL of our own on loopback, from the programs that `pg_config` points at. */
export async function startPostgres() {
  const programs = execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
  const folder = mkdtempSync(join(tmpdir(), 'anime-postgres-'));
  // PostgreSQL refuses to run as root.
  const asOwner = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  if (asOwner.length) chmodSync(folder, 0o777);

  function run(program: string, ...args: string[]) {
    const [file, ...rest] = [...asOwner, join(programs, program), '-D', join(folder, 'data'), ...args];
    return promisify(execFile)(file, rest, { cwd: folder });
  }

  const port = await freePort();
  const options = ['-w', '-l', join(folder, 'log'), '-o', `-p ${port} -h 127.0.0.1 -k ${folder}`];
  await run('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--no-sync');
  await run('pg_ctl', 'start', ...options);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** Stops it with no warning and no checkpoint, and starts it again. */
    crashAndRestart: () => run('pg_ctl', 'restart', '--mode=immediate', ...options),
    async stop() {
      await run('pg_ctl', 'stop', '--mode=immediate');
      rmSync(folder, { recursive: true });
    },
  };
}
