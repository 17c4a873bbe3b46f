import { isDeepStrictEqual } from 'node:util';

import { differencesOf } from '../../model/import/difference.util.ts';
import type {
  EntryStep,
  ImportStep,
  Offered,
  SourceEntry,
  UnreadRow,
} from '../../model/import/import.model.ts';
import { stateOf, type Brought, type EntryState } from '../../model/list/entry-state.util.ts';
import { DETAIL_NAMES, stampDetails } from '../../model/list/list-merge.util.ts';
import { shelfOf } from '../../model/list/shelf.util.ts';
import { MAX_EPISODE, type CatalogTitle } from '../../model/titles/title.model.ts';
import {
  layersOf,
  stateOfLayers,
  withAct,
  withoutAct,
  type Act,
  type EntryHistory,
  type Layers,
} from '../list/entry-history.ts';

export type TitleLength = Pick<CatalogTitle, 'episodeCount' | 'lastListedEpisode'>;
/** Of a title that the catalogue lacks. */
export const UNKNOWN_LENGTH: TitleLength = { episodeCount: null, lastListedEpisode: 0 };

export type TitleStep = Exclude<ImportStep, UnreadRow>;

/** Edits are dated in whole milliseconds, so this falls between two. */
const INSTANT = 0.5;

/** Progress stops at the title's end, but not at what has aired: the source may be ahead of the catalogue. */
function broughtOf(entry: SourceEntry, title: TitleLength, at: number): Brought {
  const end = title.episodeCount ? Math.max(title.episodeCount, title.lastListedEpisode) : MAX_EPISODE;
  // A source with one episode more may be counting an episode 0, so the viewer may not have seen our last.
  const watched = Math.max(0, entry.progress - Number(entry.episodes === end + 1));
  const seen = entry.seenAll ? (title.episodeCount ?? 0) : 0;
  const filled = entry.status === 'completed' ? Math.min(end, Math.max(watched, seen)) : undefined;
  const progress = Math.min(end, entry.logged?.progress ?? watched);
  const furthest = entry.logged?.furthest ?? Math.max(filled === undefined ? seen : 0, entry.furthest ?? 0);
  const shelf = shelfOf(entry);
  const isRestated = !entry.source && watched !== (filled ?? progress);
  return {
    ...{ at, shelf, filled, progress, rating: entry.rating, changedAt: entry.changedAt },
    furthest: Math.min(end, Math.max(progress, furthest)),
    details: isRestated
      ? { stated: { shelf, isRewatching: false, progress: watched }, ...entry.details }
      : entry.details,
  };
}

/** What a source's entry comes to by itself. */
export const stateOfEntry = (entry: SourceEntry, title: TitleLength): EntryState =>
  stateOf({}, title.episodeCount, broughtOf(entry, title, 1))!;

function offeredOf({ details, logged: _logged, ...standing }: EntryState): Offered {
  const { extras: _extras, stated: _stated, ...shown } = details;
  return { ...standing, ...shown };
}

const lastEditOf = ({ touchedAt = 0, removedAt = 0 }: Layers): number => Math.max(touchedAt, removedAt);

const isEditedAfter = (layers: Layers, at: number): boolean => lastEditOf(layers) > at;

const justAfter = (layers: Layers, at: number): number =>
  Math.max(at, lastEditOf(layers) + 1, (layers.brought?.at ?? 0) + 1);

type Deed = Omit<Act, 'id'>;

function restored(entry: SourceEntry, askedAt: number, title: TitleLength, layers: Layers): Deed {
  // With nothing to overrule, the entry keeps its own time, and so its place in the Library.
  const isNew = !layers.brought && !lastEditOf(layers);
  const at = justAfter(layers, isNew ? Math.min(askedAt, entry.changedAt ?? 1) : askedAt);
  const brought = broughtOf({ ...entry, changedAt: undefined }, title, at);
  const wipe = { anew: true, removedAt: at - INSTANT } as const;
  if (entry.source !== 'manual') return { ...wipe, brought };
  const { shelf, filled, progress, furthest, rating, details = {} } = brought;
  return {
    ...wipe,
    touchedAt: at,
    status: { at, value: shelf, filled },
    rating: { at, value: rating },
    correction: { at, progress, furthest },
    details: stampDetails(details, [...DETAIL_NAMES, 'extras', 'stated'], at),
  };
}

/** What a step does to an entry; null if nothing. A restore gives way to an edit made after it was asked for. */
function deedOf(step: Exclude<TitleStep, { op: 'undo' }>, title: TitleLength, layers: Layers): Deed | null {
  // An import takes the earliest time that it can, so that an edit still waiting on a phone is made "since".
  // It is recorded even if it changes nothing, as it must still hold once an earlier one is undone.
  if (step.op === 'import') return { brought: broughtOf(step.entry, title, lastEditOf(layers) + INSTANT) };
  const held = stateOfLayers(layers, title.episodeCount);
  if (isEditedAfter(layers, step.at)) return null;
  if (step.op === 'remove') return held && { anew: true, removedAt: justAfter(layers, step.at) };
  // A backup from before entries had details says nothing of them.
  const entry = { details: held?.details, ...step.entry };
  return isDeepStrictEqual(held, stateOfEntry(entry, title)) ? null : restored(entry, step.at, title, layers);
}

/** An entry's history after one step of a job. */
export function applyStep(
  history: EntryHistory,
  step: TitleStep,
  title: TitleLength,
  job: { id: string; now: number },
): EntryHistory {
  if (step.op === 'undo') return withoutAct(history, step.jobId);
  const deed = deedOf(step, title, layersOf(history));
  return deed ? withAct(history, { ...deed, id: job.id }, job.now) : history;
}

export type Outcome = { kind: 'added' | 'changed' | 'same' } | { kind: 'kept'; offered: Offered };

/** What to tell the viewer of a step. */
export function outcomeOf(
  step: EntryStep,
  title: TitleLength,
  before: EntryHistory,
  after: EntryHistory,
): Outcome {
  const [was = null, is = null] = [before, after].map((history) => {
    const state = stateOfLayers(layersOf(history), title.episodeCount);
    return state && offeredOf(state);
  });
  const offered = offeredOf(stateOfEntry(step.entry, title));
  if (differencesOf(is, offered).length) return { kind: 'kept', offered };
  if (!was) return { kind: 'added' };
  return { kind: isDeepStrictEqual(was, is) ? 'same' : 'changed' };
}
