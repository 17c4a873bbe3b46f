import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

/** Runs Expo's command line with no account, no telemetry and no calls to Expo's servers. */
export function spawnExpo(args: string[], env: NodeJS.ProcessEnv = {}): ChildProcess {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, ...args], {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...env },
  });
}
