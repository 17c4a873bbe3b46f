import type { EntryState } from '../../model/list/entry-state.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { layersOf, stateOfLayers, type EntryHistory } from './entry-history.ts';
import type { EntryRow } from './list.tables.ts';

const UNLISTED = { status: null, progress: 0, furthest: 0, rating: null };

const dateOf = (at: number | undefined): Date | null => (at ? new Date(at) : null);

/** A history with the columns that it comes to. */
export function entryRowOf(
  title: Pick<CatalogTitle, 'id' | 'episodeCount'>,
  history: EntryHistory,
): Omit<EntryRow, 'uid' | 'revision'> {
  const layers = layersOf(history);
  const { touchedAt = 0, removedAt = 0, loggedAt, brought } = layers;
  const state: Partial<EntryState> = stateOfLayers(layers, title.episodeCount) ?? {};
  const { onHold = false, logged = null, details = {}, ...standing } = state;
  return {
    titleId: title.id,
    ...UNLISTED,
    ...standing,
    onHold,
    logged,
    details: Object.keys(details).length ? details : null,
    source: brought && touchedAt <= removedAt ? 'import' : 'manual',
    history,
    updatedAt: new Date(Math.max(1, touchedAt, removedAt, brought?.at ?? 0, brought?.changedAt ?? 0)),
    loggedAt: standing.progress ? dateOf(loggedAt) : null,
  };
}
