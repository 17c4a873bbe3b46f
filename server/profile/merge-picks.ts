import type { ProfileChange } from '../../model/profile/profile.model.ts';
import type { Viewer } from './profile.tables.ts';

type Picks = Pick<Viewer, 'ownedServices' | 'favourites' | 'excludedGenres'>;

/** Does to the saved set what a device did to the one that it knew. */
export function mergeSet(saved: readonly string[], was: readonly string[], now: readonly string[]): string[] {
  const kept = saved.filter((pick) => now.includes(pick) || !was.includes(pick));
  return [...new Set([...kept, ...now.filter((pick) => !was.includes(pick))])];
}

/** A set that comes without what it was replaces the saved one. */
export function mergePicks(saved: Picks, { was = {}, ...change }: ProfileChange): Omit<ProfileChange, 'was'> {
  for (const set of ['ownedServices', 'excludedGenres'] as const) {
    if (change[set] && was[set]) change[set] = mergeSet(saved[set], was[set], change[set]);
  }
  const { favourites } = change;
  if (favourites && was.favourites) {
    change.favourites = { ...favourites };
    for (const kind of ['genre', 'studio', 'voiceActor'] as const)
      change.favourites[kind] = mergeSet(saved.favourites[kind], was.favourites[kind], favourites[kind]);
  }
  return change;
}
