// Runs a command with TEST_DATABASE_URL pointing at a new PostgreSQL, and removes that afterwards.
import { spawnSync } from 'node:child_process';

import { startPostgres } from './postgres-cluster.ts';

const [command, ...args] = process.argv.slice(2);
const postgres = await startPostgres();
const { status } = spawnSync(command, args, {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
await postgres.stop();
process.exit(status ?? 1);
