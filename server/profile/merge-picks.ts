import type { ProfileChange } from '../../model/profile/profile.model.ts';
import type { Viewer } from './profile.tables.ts';

type Picks = Pick<Viewer, 'ownedServices' | 'favourites'>;

/** Does to the saved set what a device did to the one that it knew. */
export function mergeSet(saved: readonly string[], was: readonly string[], now: readonly string[]): string[] {
  const kept = saved.filter((pick) => now.includes(pick) || !was.includes(pick));
  return [...new Set([...kept, ...now.filter((pick) => !was.includes(pick))])];
}

/** A set that comes without what it was replaces the saved one. */
export function mergePicks(saved: Picks, { was = {}, ...change }: ProfileChange): Omit<ProfileChange, 'was'> {
  const { ownedServices, favourites } = change;
  if (ownedServices && was.ownedServices)
    change.ownedServices = mergeSet(saved.ownedServices, was.ownedServices, ownedServices);
  if (favourites && was.favourites) {
    change.favourites = { ...favourites };
    for (const kind of ['genre', 'studio', 'voiceActor'] as const)
      change.favourites[kind] = mergeSet(saved.favourites[kind], was.favourites[kind], favourites[kind]);
  }
  return change;
}
