import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { addHours } from 'date-fns/addHours';

import { show, startTestServer } from '../testing/test-server.ts';
import { dumpIfDue } from './daily-dumps.ts';
import { dumpDatabase, dumpEmbedded } from './dump.ts';

const folder = mkdtempSync(join(tmpdir(), 'anime-daily-'));
const server = await startTestServer({
  titles: Array.from({ length: 1200 }, (_, index) => show(index + 1)),
  env: { DATABASE_URL: '', DATA_DIR: 'memory://' },
});
after(() => server.stop().finally(() => rmSync(folder, { recursive: true })));
// Set only now, so that the server's own schedule stays out of the way.
server.ctx.settings.DUMP_DIR = folder;
const owner = await server.signIn({ isOwner: true, displayName: 'Before' });
const textOf = (name: string) => gunzipSync(readFileSync(join(folder, name))).toString();

function dumpAfter(hours: number, into = folder) {
  server.setTime(addHours(server.ctx.now(), hours));
  return dumpIfDue(server.ctx, into);
}

test('a serving embedded database is dumped as of one moment, and takes writes meanwhile', async () => {
  await dumpDatabase(server.ctx.db, join(folder, 'still'));
  const order: string[] = [];
  const dumping = dumpEmbedded(server.ctx.db, join(folder, 'serving')).then(() => order.push('dump'));
  await server.ctx.db.execute('select 1');
  await server.ctx.db.execute(`update profiles set display_name = 'After'`).then(() => order.push('write'));
  await dumping;
  assert.deepEqual(order, ['write', 'dump']);
  assert.equal(textOf('serving'), textOf('still'));
});

test('a dump is made once a day, the newest seven are kept, and other files are left', async () => {
  const dumps = () => readdirSync(folder).filter((name) => name.startsWith('daily-'));
  await dumpAfter(0);
  assert.deepEqual(dumps(), []);
  await dumpAfter(2);
  await dumpAfter(12);
  const [first, ...others] = dumps();
  assert.deepEqual([textOf(first).includes(owner.uid), others], [true, []]);

  writeFileSync(join(folder, 'daily-2001-01-01T0000.dump.partial'), '');
  for (let day = 0; day < 7; day++) await dumpAfter(24);
  assert.deepEqual([dumps().length, dumps().includes(first), readdirSync(folder).length], [7, false, 9]);
  assert.equal((await owner.get('/server')).dumps.lastAt.slice(0, 10), dumps().at(-1).slice(6, 16));
});

test('the owner is shown why a dump failed, until one succeeds', async () => {
  await assert.rejects(dumpAfter(24, join(folder, 'still', 'inside a file')));
  assert.match((await owner.get('/server')).dumps.failure, /not a directory/);
  await dumpAfter(1);
  assert.equal((await owner.get('/server')).dumps.failure, null);
});
