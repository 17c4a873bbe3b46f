import { linksAmong, type PlacementOf } from './path-order.util.ts';
import type { StepKind } from './path.model.ts';
import type { CatalogTitle } from '../titles/title.model.ts';

/**
 * Returns the function that gives each of a franchise's titles its kind. In doubt a title is required:
 * watching too much costs an evening, and skipping too much costs the story.
 */
export function kindsOf(
  titles: readonly CatalogTitle[],
  entry: CatalogTitle,
  placementOf: PlacementOf,
): (title: CatalogTitle) => StepKind {
  const versionsOf = linksAmong(titles, ['alternative_version'], ['alternative_version']);
  const prequelsOf = linksAmong(titles, ['prequel'], ['sequel']);
  const sequelsOf = linksAmong(titles, ['sequel'], ['prequel']);
  const isMain = ({ id }: CatalogTitle): boolean => placementOf(id).role === 'main';
  const builtOn = new Set(titles.filter(isMain).flatMap(({ id }) => placementOf(id).requires));

  const hasBetterKnownVersion = (title: CatalogTitle): boolean =>
    versionsOf(title).some(
      (other) =>
        isMain(other) &&
        other.popularity > title.popularity &&
        !placementOf(title.id).requires.includes(other.id),
    );
  const isOnlyWayOnward = (title: CatalogTitle): boolean =>
    sequelsOf(title).some(
      (next) =>
        isMain(next) &&
        next.format !== 'special' &&
        prequelsOf(next).length === 1 &&
        !hasBetterKnownVersion(next),
    );

  function ownKindOf(title: CatalogTitle): StepKind {
    const { role } = placementOf(title.id);
    if (title === entry) return 'required';
    if (role === 'recap') return 'recap';
    if (role === 'side') return builtOn.has(title.id) ? 'required' : 'optional';
    return hasBetterKnownVersion(title) && !isOnlyWayOnward(title) ? 'optional' : 'required';
  }

  // The path must not call skippable what Up next and the shield wait for, so a title that rests on a
  // skippable one either makes that one required or, if it is only an extra, is optional with it.
  const skippable = new Set(titles.filter((title) => ownKindOf(title) !== 'required').map(({ id }) => id));
  const isOptionalExtra = (title: CatalogTitle): boolean =>
    (title.format === 'special' || !isMain(title)) &&
    placementOf(title.id).requires.some((id) => skippable.has(id));
  const awaited = new Set(
    titles
      .filter((title) => !skippable.has(title.id) && !isOptionalExtra(title))
      .flatMap(({ id }) => placementOf(id).requires),
  );
  return (title) => {
    if (awaited.has(title.id)) return 'required';
    return !skippable.has(title.id) && isOptionalExtra(title) ? 'optional' : ownKindOf(title);
  };
}
