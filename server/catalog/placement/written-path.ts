import type { Step } from '../../../model/paths/path.model.ts';
import type { CatalogTitle } from '../../../model/titles/title.model.ts';
import { byRelease, releaseOf } from '../../../model/titles/title.util.ts';
import { entryOf, type Lineup, type Place } from './lineup.ts';
import { belongsOnPath, opensChapter } from './title-traits.ts';

/** Where to find a chapter's name, which is story text. */
export type ChapterLabel = { pathId: string; index: number } | { shipped: string };

export interface WrittenChapter {
  /** Null for a chapter that is named after its first title. */
  label: ChapterLabel | null;
  steps: Step[];
}

type TitleOf = (titleId: string) => CatalogTitle | undefined;

const WEEK = 7 * 24 * 3_600_000;

/** Several paths' chapters as one, cut to fit today's catalogue. A title stays in the first path that has it. */
export function fitChapters(
  paths: readonly (readonly WrittenChapter[])[],
  titleOf: TitleOf,
): WrittenChapter[] {
  const placedBy = new Map<string, number>();
  function fit(step: Step, path: number): Step[] {
    const title = titleOf(step.titleId);
    const end = title?.episodeCount ?? Infinity;
    if (!title || step.from > end || (placedBy.get(title.id) ?? path) !== path) return [];
    placedBy.set(title.id, path);
    return [{ ...step, to: step.to && Math.min(step.to, end) }];
  }
  return paths
    .flatMap((chapters, path) =>
      chapters.map(({ label, steps }) => ({ label, steps: steps.flatMap((step) => fit(step, path)) })),
    )
    .filter(({ steps }) => steps.length);
}

/** The franchise's titles that have no step yet, and belong on a path. */
function unwritten(chapters: readonly WrittenChapter[], automatic: Lineup): Place[] {
  const written = new Set(chapters.flatMap(({ steps }) => steps.map(({ titleId }) => titleId)));
  const entry = entryOf(automatic);
  return automatic.filter(({ title }) => !written.has(title.id) && belongsOnPath(title, entry));
}

function stepOf({ title, waitsFor }: Place, kind: Step['kind']): Step {
  const after = kind !== 'required' && waitsFor?.length ? waitsFor.map(({ id }) => id) : undefined;
  return { titleId: title.id, kind, from: 1, to: null, after };
}

/** Adds the titles without a step at the end, as the automatic path has them. */
export function appendUnwritten(
  chapters: WrittenChapter[],
  automatic: Lineup,
  leftOut: ReadonlySet<string> = new Set(),
): WrittenChapter[] {
  const entry = entryOf(automatic);
  const kinds = new Map(chapters.flatMap(({ steps }) => steps.map(({ titleId, kind }) => [titleId, kind])));
  for (const place of unwritten(chapters, automatic)) {
    const { title, waitsFor } = place;
    if (leftOut.has(title.id)) continue;
    const before = waitsFor?.toSorted(byRelease).at(-1);
    // The next season of an optional series is optional with it.
    const kind =
      place.kind === 'required' && before && kinds.get(before.id) === 'optional' ? 'optional' : place.kind;
    kinds.set(title.id, kind);
    if (!chapters.length || opensChapter({ title, kind }, entry)) chapters.push({ label: null, steps: [] });
    chapters.at(-1)!.steps.push(stepOf(place, kind));
  }
  return chapters;
}

/** When a run began, if its episodes were weekly. */
function startOf({ from }: Step, title: CatalogTitle): string {
  const start = Date.parse(title.startDate ?? '');
  return from > 1 && start ? new Date(start + (from - 1) * WEEK).toISOString() : releaseOf(title);
}

/** Slots in by date, as extras, the titles without a step that are older than the path's newest required one. */
export function slotInOlder(
  chapters: WrittenChapter[],
  automatic: Lineup,
  titleOf: TitleOf,
): WrittenChapter[] {
  const stops = chapters.flatMap((chapter) =>
    chapter.steps.map((step) => {
      const title = titleOf(step.titleId)!;
      return { chapter, step, title, start: startOf(step, title) };
    }),
  );
  const required = stops.filter(({ step }) => step.kind === 'required');
  const newest = required
    .map(({ title }) => title)
    .sort(byRelease)
    .at(-1);
  for (const place of unwritten(chapters, automatic)) {
    const { title, kind, isSequel, waitsFor } = place;
    if (!newest || byRelease(title, newest) > 0) continue;
    const start = releaseOf(title);
    const last = stops.findLastIndex(
      (stop) => stop.start <= start || (waitsFor?.includes(stop.title) && (isSequel || stop.step.from === 1)),
    );
    const at = Math.max(last, stops.indexOf(required[0]));
    const { chapter, step: before } = stops[at];
    const step = stepOf(place, kind === 'recap' ? 'recap' : 'optional');
    chapter.steps.splice(chapter.steps.indexOf(before) + 1, 0, step);
    stops.splice(at + 1, 0, { chapter, step, title, start });
  }
  return chapters;
}
