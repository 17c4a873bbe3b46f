import type { Step } from '../../../model/paths/path.model.ts';
import type { CatalogTitle } from '../../../model/titles/title.model.ts';
import { entryOf, isCoreBeside, type Lineup, type Place } from './lineup.ts';
import { holdsBack } from './title-traits.ts';
import type { WrittenChapter } from './written-path.ts';

/**
 * The lineup that a written path gives. Titles of other franchises are passed over, and those left off the
 * path come last, as optional. Null if no step is required.
 */
export function writtenLineup(chapters: readonly WrittenChapter[], automatic: Lineup): Lineup | null {
  const places = new Map(automatic.map((place) => [place.title.id, place]));
  const titlesOf = (ids: readonly string[]): CatalogTitle[] =>
    ids.flatMap((id) => places.get(id)?.title ?? []);
  const runs = Map.groupBy(
    chapters.flatMap(({ steps }) => steps).filter(({ titleId }) => places.has(titleId)),
    ({ titleId }) => titleId,
  );
  const written = [...runs].map(([titleId, own]) => ({
    ...places.get(titleId)!,
    step: own[0],
    kind: own.some(({ kind }) => kind === 'required') ? ('required' as const) : own[0].kind,
  }));
  if (!written.some(({ kind }) => kind === 'required')) return null;

  const entry = entryOf(written);
  const required: CatalogTitle[] = [];
  function waitsFor(title: CatalogTitle, { after }: Step, isRequired: boolean): Place['waitsFor'] {
    // A required title waits at least for the entry, and never for what the path lets a viewer skip.
    if (after && isRequired) return titlesOf(after).filter((other) => required.includes(other));
    if (after) return after.length ? titlesOf(after) : null;
    const lastCore = required.findLastIndex((other) => isCoreBeside(entry, other));
    return required.filter(
      (other, at) =>
        isCoreBeside(entry, other) || (at > lastCore && (!isRequired || holdsBack(other, title))),
    );
  }
  const lineup = written.map(({ title, step, kind, isSequel, standsFor }): Place => {
    const place = {
      title,
      kind,
      isSequel,
      waitsFor: waitsFor(title, step, kind === 'required'),
      standsFor: step.insteadOf ? titlesOf(step.insteadOf) : standsFor,
    };
    if (kind === 'required') required.push(title);
    return place;
  });

  const leftOut = automatic.filter(({ title }) => !runs.has(title.id));
  return [...lineup, ...leftOut.map((place): Place => ({ ...place, kind: 'optional' }))];
}
