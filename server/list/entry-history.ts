import { stateOf, type Brought, type EntryState } from '../../model/list/entry-state.util.ts';
import { merge, type Edits } from '../../model/list/list-merge.util.ts';

export const UNDO_DAYS = 7;
export const UNDOABLE_IMPORTS = 10;
const UNDOABLE_EDITS = 100;
/** Each may hold a long note. */
const UNDOABLE_DETAILS = 5;
/** A day longer than Undo is offered, which covers the time that a job waits and runs. */
const KEPT_MS = (UNDO_DAYS + 1) * 86_400_000;

/** An entry's edits, and what imports have brought to it. */
export interface Layers extends Edits {
  brought?: Brought;
}

/** What one write, import or restore did to an entry. */
export interface Act extends Layers {
  /** The write's id, or the job's. */
  id: string;
  /** Forgets what was brought before it. */
  anew?: true;
}

/** Recent acts stay apart from the settled rest, so that an Undo leaves exactly what the others come to. */
export interface EntryHistory extends Layers {
  /** In the order of their arrival. */
  recent?: (Act & { arrivedAt: number })[];
  /** Ids taken back, since an Undo may arrive before its write, and a write may be sent twice. */
  undone?: string[];
}

const shownProgress = ({ progress, filled = 0 }: Brought): number => Math.max(progress, filled);

/** A later import over an earlier one. It lowers and clears nothing, and an older list takes no title back. */
function joinImports(held: Brought, next: Brought): Brought {
  const isOlder = !!held.changedAt && !!next.changedAt && next.changedAt < held.changedAt;
  const [lesser, greater] = isOlder ? [next, held] : [held, next];
  const [wasCompleted, isPlanned] = [held.shelf === 'completed', next.shelf === 'planned'];
  const goesBack =
    shownProgress(next) < shownProgress(held) ? wasCompleted || isPlanned : wasCompleted && isPlanned;
  const { shelf, filled, details } = goesBack ? held : greater;
  return {
    at: held.at,
    changedAt: greater.changedAt ?? lesser.changedAt,
    shelf,
    filled,
    progress: Math.max(held.progress, next.progress),
    furthest: Math.max(held.furthest, next.furthest),
    rating: greater.rating ?? lesser.rating,
    details: { ...lesser.details, ...greater.details, stated: details?.stated },
  };
}

/** A removal holds off later imports, until the viewer has added the title again. */
function wasAddedAgain({ brought, touchedAt = 0, removedAt = 0 }: Layers, next?: Brought): boolean {
  return !!brought && !!next && brought.at < removedAt && removedAt < Math.min(touchedAt, next.at);
}

function applyAct(layers: Layers, act: Act): Layers {
  const held = act.anew || wasAddedAgain(layers, act.brought) ? undefined : layers.brought;
  const brought = held && act.brought ? joinImports(held, act.brought) : (act.brought ?? held);
  return { ...merge(layers, act), brought };
}

export function layersOf({ recent = [], undone: _undone, ...settled }: EntryHistory): Layers {
  return recent.reduce(applyAct, settled);
}

export const stateOfLayers = (layers: Layers, episodeCount: number | null): EntryState | null =>
  stateOf(layers, episodeCount, layers.brought);

/** Whether an act is known by its id, as standing or as taken back. */
export const knowsAct = ({ recent, undone }: EntryHistory, id: string): boolean =>
  !!recent?.some((act) => act.id === id) || !!undone?.includes(id);

const isOfJob = (act: Act): boolean => !!(act.brought || act.anew);

/** Adds an act, and settles those that are too old or too many to be undone. */
export function withAct(history: EntryHistory, act: Act, now: number): EntryHistory {
  const { recent = [], undone, ...settled } = history;
  // One job may act twice on a title; a write applies once.
  if (undone?.includes(act.id) || (!isOfJob(act) && knowsAct(history, act.id))) return history;
  const all = [...recent, { ...act, arrivedAt: now }];
  const young = all.filter(({ arrivedAt }) => now - arrivedAt < KEPT_MS);
  const open = new Set([
    ...young.filter(isOfJob).slice(-UNDOABLE_IMPORTS),
    ...young.filter((one) => !isOfJob(one) && !one.details).slice(-UNDOABLE_EDITS),
    ...young.filter((one) => !isOfJob(one) && one.details).slice(-UNDOABLE_DETAILS),
  ]);
  return {
    ...all.filter((one) => !open.has(one)).reduce(applyAct, settled),
    recent: all.filter((one) => open.has(one)),
    undone,
  };
}

export function withoutAct(history: EntryHistory, id: string): EntryHistory {
  return {
    ...history,
    recent: history.recent?.filter((act) => act.id !== id),
    undone: [...new Set([...(history.undone ?? []), id])].slice(-UNDOABLE_EDITS),
  };
}
