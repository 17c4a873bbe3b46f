import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ApiClient } from '../../testing/api-client.ts';

export interface ExportedRow {
  id: number | string;
  name?: string;
  status?: string;
  progress?: number | string;
  score?: number | string;
  rewatching?: 0 | 1;
  rewatches?: number;
  started?: string;
  finished?: string;
  notes?: string;
  tags?: string;
  priority?: string;
}

const animeElement = (row: ExportedRow) => `
    <anime>
      <series_animedb_id>${row.id}</series_animedb_id>
      <series_title><![CDATA[${row.name ?? `Show ${row.id}`}]]></series_title>
      <series_type>TV</series_type>
      <series_episodes>0</series_episodes>
      <my_id>0</my_id>
      <my_watched_episodes>${row.progress ?? 0}</my_watched_episodes>
      <my_start_date>${row.started ?? '0000-00-00'}</my_start_date>
      <my_finish_date>${row.finished ?? '0000-00-00'}</my_finish_date>
      <my_rated></my_rated>
      <my_score>${row.score ?? 0}</my_score>
      <my_storage></my_storage>
      <my_storage_value>0.00</my_storage_value>
      <my_status>${row.status ?? 'Watching'}</my_status>
      <my_comments><![CDATA[${row.notes ?? ''}]]></my_comments>
      <my_times_watched>${row.rewatches ?? 0}</my_times_watched>
      <my_rewatch_value></my_rewatch_value>
      <my_priority>${row.priority ?? 'LOW'}</my_priority>
      <my_tags><![CDATA[${row.tags ?? ''}]]></my_tags>
      <my_rewatching>${row.rewatching ?? 0}</my_rewatching>
      <my_rewatching_ep>0</my_rewatching_ep>
      <my_discuss>1</my_discuss>
      <my_sns>default</my_sns>
      <update_on_import>0</update_on_import>
    </anime>`;

/** A file with every field that MyAnimeList's own exports have. */
export function malExport(rows: ExportedRow[], exportType = 1): Buffer {
  return Buffer.from(`<?xml version="1.0" encoding="UTF-8" ?>
  <myanimelist>
    <myinfo><user_export_type>${exportType}</user_export_type></myinfo>${rows.map(animeElement).join('')}
  </myanimelist>`);
}

export const numbersTo = (count: number): number[] => Array.from({ length: count }, (_, index) => index + 1);

/** Polls a job until `holds`, which by default is until it has ended. */
export async function jobWhen(
  viewer: ApiClient,
  { id }: { id: string },
  holds = (job: any): unknown => job.state === 'done' || job.state === 'failed',
  pollMs = 20,
): Promise<any> {
  const deadline = Date.now() + 120_000;
  for (;;) {
    const job = await viewer.get(`/import/${id}`);
    if (holds(job)) return job;
    assert.ok(Date.now() < deadline, `The job stayed at ${JSON.stringify(job)}`);
    await sleep(pollMs);
  }
}

/** Starts a job and waits for its end. */
export async function runJob(viewer: ApiClient, path: string, body: unknown): Promise<any> {
  return jobWhen(viewer, await viewer.call('POST', path, body));
}

export const importRows = (viewer: ApiClient, rows: ExportedRow[]) =>
  runJob(viewer, '/import/file', malExport(rows));

/** A list as `{ 'mal-1': [status, progress, furthest, rating] }`. */
export async function listOf(viewer: ApiClient): Promise<Record<string, unknown[]>> {
  const { entries } = await viewer.get('/list');
  return Object.fromEntries(
    entries.map(({ titleId, status, progress, furthest, rating }: any) => [
      titleId,
      [status, progress, furthest, rating],
    ]),
  );
}

export async function skippedNames(viewer: ApiClient): Promise<string[]> {
  return (await viewer.get('/import/skipped')).titles.map(({ name }: any) => name);
}

export const tally = ({ state, imported, skipped }: any) => [state, imported, skipped];
