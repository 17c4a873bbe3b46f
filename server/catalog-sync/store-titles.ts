import { isDeepStrictEqual } from 'node:util';

import { addDays } from 'date-fns/addDays';
import { and } from 'drizzle-orm';
import type { z } from 'zod';

import { describeIssues } from '../../model/api/api.model.ts';
import type { AiringStatus, Broadcast } from '../../model/titles/title.model.ts';
import type { EpisodeRow, TitleRow } from '../catalog-load/catalog-rows.ts';
import { factsOf, storedTitles, writeEpisodeTexts, writeSynopses } from '../catalog-load/catalog-writer.ts';
import { mergeTitle } from '../catalog-load/merge-title.ts';
import { episodes, titles, type TitleFacts } from '../catalog/catalog.tables.ts';
import { isAnyOf } from '../db/any-of.ts';
import type { Db } from '../db/database.ts';
import { upsert } from '../db/upsert.ts';
import type { Task } from './catalog-sync.tables.ts';
import { mergeEpisodes, withSchedule } from './merge-episodes.ts';
import { reschedule, titleTask, type NewTask } from './task-list.ts';

/** A title as a source gave it. */
export interface Fetched {
  title: TitleRow;
  broadcast: Broadcast | null;
  episodes?: EpisodeRow[];
}

const REFRESH_DAYS: Record<AiringStatus, number> = { airing: 1, upcoming: 7, finished: 60 };
const UNKNOWN_TITLE_DAYS = 30;

/** Synced rows obey the same rules as loaded ones. */
export function checkedRow<Row>(schema: z.ZodType<Row>, row: object): Row {
  const parsed = schema.safeParse(row);
  if (!parsed.success) throw new Error(describeIssues(parsed.error));
  return parsed.data;
}

async function storeEpisodes(db: Db, synced: Map<TitleFacts, EpisodeRow[]>, now: Date): Promise<void> {
  if (synced.size === 0) return;
  const ids = [...synced.keys()].map(({ id }) => id);
  const isOfTitles = isAnyOf(episodes.titleId, ids);
  const stored = Map.groupBy(await db.select().from(episodes).where(isOfTitles), (row) => row.titleId);
  const changed = [...synced].flatMap(([title, rows]) => {
    const before = stored.get(title.id) ?? [];
    const listed = new Map(before.filter((row) => !row.isExpected).map((row) => [row.number, row]));
    const after = withSchedule(title, mergeEpisodes(title.id, before, rows), now);
    return after.filter((row) => !isDeepStrictEqual(row, listed.get(row.number)));
  });
  await db.delete(episodes).where(and(isOfTitles, episodes.isExpected));
  await upsert(db, episodes, ['titleId', 'number'], changed);
  await writeEpisodeTexts(db, 'name', [...synced.values()].flat());
}

/** Lays titles over those that are stored, with their episodes and schedule. No id may repeat. */
export async function storeTitles(db: Db, fetched: Fetched[], now: Date): Promise<void> {
  const rows = fetched.map(({ title }) => title);
  const stored = await storedTitles(db, rows);
  const changed: TitleFacts[] = [];
  const withEpisodes = new Map<TitleFacts, EpisodeRow[]>();
  for (const { title: row, broadcast, episodes: listed = [] } of fetched) {
    const before = stored.get(row.malId);
    const slot = row.status === 'finished' ? null : broadcast;
    const title = mergeTitle(before, { ...factsOf(row), broadcast: slot });
    if (!isDeepStrictEqual(title, before)) changed.push(title);
    const wasRunning = before && before.status !== 'finished';
    if (listed.length > 0 || title.broadcast || wasRunning) withEpisodes.set(title, listed);
  }
  await upsert(db, titles, ['id'], changed);
  await writeSynopses(
    db,
    rows.filter(({ synopsis }) => synopsis),
  );
  await storeEpisodes(db, withEpisodes, now);
}

/** Until the story before it is in, a sequel would pass for a place to start. */
export const earlierStories = (task: Task, { relations }: TitleRow): NewTask[] =>
  relations
    .filter(({ type }) => type === 'prequel' || type === 'parent_story' || type === 'full_story')
    .map(({ malId }) => titleTask(task.kind, malId, task.priority + 1));

/** Sets when a title is fetched again. One that the source lacks is kept, and asked for now and then. */
export function settleTitle(db: Db, task: Task, title: TitleRow | null, now: Date): Promise<void> {
  const days = title ? REFRESH_DAYS[title.status ?? 'finished'] : UNKNOWN_TITLE_DAYS;
  return reschedule(db, { ...task, priority: title?.popularity ?? 0 }, addDays(now, days));
}
