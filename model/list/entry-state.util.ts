import {
  later,
  NEVER,
  type ChosenShelf,
  type DetailName,
  type Edits,
  type Stamped,
} from './list-merge.util.ts';
import type { Logged, Shelf, Standing, StoredDetails } from './list.model.ts';
import { statusOf } from './shelf.util.ts';

/** What imports have brought to an entry. It is kept apart from the edits, which overrule it field by field. */
export interface Brought extends Logged {
  /** Just after the last edit that the first of these imports found, so any later edit was made "since". */
  at: number;
  /** When the entry last changed at the source, if that says. */
  changedAt?: number;
  shelf: Shelf;
  /** How far Completed shows progress. */
  filled?: number;
  rating: number | null;
  details?: StoredDetails;
}

/** What an entry's writes come to. */
export interface EntryState extends Standing {
  logged?: Logged;
  /** Only those that hold something. */
  details: StoredDetails;
}

export const isBlank = (value: unknown): boolean => !value || (Array.isArray(value) && !value.length);

/** A value set by hand stands. One that was cleared stays so only if that was done since the import. */
function valueOf<Value>(own: Stamped<Value> | undefined, theirs: Value, broughtAt: number): Value {
  return own && (!isBlank(own.value) || own.at > broughtAt) ? own.value : theirs;
}

function detailsOf({ details }: Edits, brought?: Brought): StoredDetails {
  const names = Object.keys({ ...brought?.details, ...details }) as DetailName[];
  const values = names.map((name) => [
    name,
    valueOf(details?.[name], brought?.details?.[name], brought?.at ?? NEVER),
  ]);
  return Object.fromEntries(values.filter(([, value]) => !isBlank(value)));
}

/** The imported shelf, unless the viewer had done more with the title than touch it. */
function broughtShelf(brought: Brought, own: EntryState | null): ChosenShelf | undefined {
  const isDecided = own?.status === 'completed' || own?.status === 'dropped' || own?.onHold;
  const isRewatch = own && own.furthest > own.progress;
  const isAhead = own && brought.shelf === 'planned' && own.progress > brought.progress;
  if (isDecided || isRewatch || isAhead) return undefined;
  return { at: brought.at, value: brought.shelf, filled: Math.max(brought.filled ?? 0, brought.progress) };
}

/** Whether progress has moved on from a chosen shelf. A log within what Completed filled has not. */
function hasMoved({ logs = [], correction }: Edits, { at, value, filled = 0 }: ChosenShelf): boolean {
  if (correction && correction.at > at) return true;
  return logs.some((log) => log.at > at && (value !== 'completed' || log.progress > filled));
}

/** What an entry comes to; null if the title is not on the list. */
export function stateOf(edits: Edits, episodeCount: number | null, imported?: Brought): EntryState | null {
  const { touchedAt = NEVER, removedAt = NEVER, correction, logs = [] } = edits;
  const brought = imported && imported.at > removedAt ? imported : undefined;
  if (touchedAt <= removedAt && !brought) return null;

  const positions: Logged[] = correction ? [...logs, correction] : [...logs];
  const isOverruled =
    brought && correction && (correction.at > brought.at || correction.furthest > correction.progress);
  if (brought && !isOverruled) positions.push(brought);
  const logged = {
    progress: Math.max(0, ...positions.map(({ progress }) => progress)),
    furthest: Math.max(0, ...positions.map(({ furthest }) => furthest)),
  };
  const rating = valueOf(edits.rating, brought?.rating ?? null, brought?.at ?? NEVER);

  const chosen = later(edits.status, brought && broughtShelf(brought, stateOf(edits, episodeCount)));
  const standing = chosen && !hasMoved(edits, chosen) ? chosen : undefined;
  // A rating alone never completes: that would lift the shield.
  let shelf: Shelf = positions.length || rating !== null ? 'watching' : 'planned';
  if (chosen?.value === 'dropped' || chosen?.value === 'onHold') shelf = chosen.value;
  if (episodeCount && logged.progress >= episodeCount) shelf = 'completed';
  if (standing) shelf = standing.value;

  const filled = standing?.value === 'completed' ? (standing.filled ?? 0) : 0;
  return {
    ...statusOf(shelf),
    progress: Math.max(logged.progress, filled),
    furthest: Math.max(logged.furthest, filled),
    rating,
    ...(filled > logged.progress && { logged }),
    details: detailsOf(edits, brought),
  };
}
