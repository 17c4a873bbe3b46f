import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { ImportJob } from '../../model/import/import.model.ts';
import { detailOf, headlineOf } from './import-label.util.ts';

const base = { id: '1', source: 'mal', username: 'someone', state: 'running', progress: 0.5, found: 3000 };
const counts = { imported: 1490, added: 1300, changed: 160, kept: 3, skipped: 10 };

function said(job: Partial<ImportJob>): string {
  const whole = { ...base, ...counts, ...job } as ImportJob;
  return `${headlineOf(whole)}: ${detailOf(whole)}`;
}

test('a job says where it stands, and what it did', () => {
  assert.equal(said({ progress: null }), 'Importing from MyAnimeList: 3,000 titles found so far');
  assert.equal(said({ source: 'file' }), 'Importing from your file: 1,500 of 3,000 titles');
  assert.equal(
    said({ source: 'backup', state: 'done' }),
    'Restore done: 1,300 titles added, 160 changed, 3 kept as you had them, 27 already here, 10 skipped',
  );
  const nothing = { imported: 0, added: 0, changed: 0, kept: 0, skipped: 0 };
  assert.equal(
    said({ ...nothing, state: 'done', imported: 1, kept: 1 }),
    'Import done: 1 title kept as you had it',
  );
  assert.equal(said({ ...nothing, state: 'stopped' }), 'Import stopped: Nothing was changed');
});
