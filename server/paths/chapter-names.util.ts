import { describeRange } from '../../model/paths/path-label.util.ts';
import { MAX_CHAPTER_NAME, type Step } from '../../model/paths/path.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';

const RANGE = /(?:^|, )Episodes? \d+(?:–\d+| on)?$/;

/** "Season 2" for "Lantern Road: Season 2", where the franchise is "Lantern Road". */
function shortNameOf({ name }: CatalogTitle, entry: CatalogTitle): string {
  const rest = name.startsWith(entry.name) ? name.slice(entry.name.length) : '';
  return /^[\s:–-]+(.*\p{L}{3}.*)$/u.exec(rest)?.[1] ?? name;
}

/** The name of a chapter that nobody named: that of its first required step. */
export function plainChapterName(
  steps: readonly Step[],
  entry: CatalogTitle,
  titleOf: (titleId: string) => CatalogTitle,
): string {
  const step = steps.find(({ kind }) => kind === 'required') ?? steps[0];
  const title = titleOf(step.titleId);
  const range = describeRange(step, title.episodeCount);
  const parts = range && title === entry ? [range] : [shortNameOf(title, entry), range];
  return [...parts.filter(Boolean).join(', ')].slice(0, MAX_CHAPTER_NAME).join('');
}

/** Whether a name says no more than a required title's own does, as one does that a curator left alone. */
export function isPlainName(name: string, required: readonly CatalogTitle[], entry: CatalogTitle): boolean {
  const words = name.replace(RANGE, '');
  const isCut = [...name].length === MAX_CHAPTER_NAME;
  return (
    !words ||
    required.some((title) =>
      [title.name, shortNameOf(title, entry)].some(
        (own) => own === words || (isCut && own.startsWith(words)),
      ),
    )
  );
}
