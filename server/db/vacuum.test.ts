import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sql } from 'drizzle-orm';

import { startTestServer } from '../testing/test-server.ts';
import { vacuum } from './vacuum.jobs.ts';

test('vacuuming brings the embedded database’s row counts up to date', async (t) => {
  const server = await startTestServer({ env: { DATABASE_URL: '', DATA_DIR: 'memory://' } });
  t.after(() => server.stop());
  await Promise.all([server.signIn(), server.signIn()]);
  await vacuum(server.ctx.db);
  const { rows } = await server.ctx.db.execute(
    sql`select reltuples from pg_class where relname = 'profiles'`,
  );
  assert.deepEqual(rows, [{ reltuples: 2 }]);
});
