import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

const SERVER = join(import.meta.dirname, '..');

/** Only the settings given reach the process, so none of the caller's can point it at a real service. */
const envWith = (settings: Record<string, string>) => ({
  PATH: process.env.PATH,
  LOG_LEVEL: 'error',
  ...settings,
});

/** Runs a command of the CLI. Rejects, with `stderr` on the error, if it fails. */
export function runCli(args: string[], settings: Record<string, string>) {
  return promisify(execFile)(process.execPath, [join(SERVER, 'cli/main.ts'), ...args], {
    env: envWith(settings),
  });
}

/** The server as a process of its own, on a free port unless the settings name one. */
export async function spawnServer(
  settings: Record<string, string>,
  program = join(SERVER, 'main.ts'),
  ...args: string[]
) {
  const child = spawn(process.execPath, [program, ...args], {
    env: envWith({ PORT: '0', DEV_SIGN_IN: '1', ...settings }),
  });
  const exited = once(child, 'close');
  const output: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        output.push(line);
        const address = / is at (http\S+)$/.exec(line)?.[1];
        if (address) resolve(address);
      });
    }
    exited.then(() => reject(new Error(output.join('\n'))), reject);
  });
  return {
    url,
    pid: child.pid as number,
    output,
    /** Waits for a line of output, from the line `from` on. */
    async printed(pattern: RegExp, from = 0): Promise<string> {
      for (const deadline = Date.now() + 60_000; Date.now() < deadline; await setTimeout(20)) {
        const line = output.slice(from).find((candidate) => pattern.test(candidate));
        if (line) return line;
      }
      throw new Error(`Nothing like ${pattern} was printed:\n${output.join('\n')}`);
    },
    /** Resolves with the exit code, once it has ended by itself. */
    exited: exited.then(([code]): number | null => code),
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;
