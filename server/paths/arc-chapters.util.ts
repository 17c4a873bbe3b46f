import type { Step } from '../../model/paths/path.model.ts';
import type { WrittenChapter } from '../catalog/placement/written-path.ts';
import type { ShippedArc } from '../catalog/shipped.ts';

export interface ArcFacts {
  arcsOf: (titleId: string) => readonly ShippedArc[];
  /** How many of a title's episodes are known. */
  lengthOf: (titleId: string) => number;
}

/** The episodes at which an arc, or a stretch that is in none, begins. */
const turnsOf = (arcs: readonly ShippedArc[]): number[] =>
  [...new Set([1, ...arcs.flatMap(({ from, to }) => (to === null ? [from] : [from, to + 1]))])].sort(
    (a, b) => a - b,
  );

function cutAt(turns: number[], step: Step, length: number): Step[] {
  const starts = [step.from, ...turns.filter((turn) => turn > step.from && turn <= (step.to ?? length))];
  return starts.map((from, at) => ({
    ...step,
    from,
    to: at + 1 < starts.length ? starts[at + 1] - 1 : step.to,
    why: at ? undefined : step.why,
  }));
}

/** Makes each arc of a long show a chapter. A curator's chapters stay, and the others give way to the arcs. */
export function chaptersByArc(
  chapters: readonly WrittenChapter[],
  { arcsOf, lengthOf }: ArcFacts,
): WrittenChapter[] {
  const laid: WrittenChapter[] = [];
  for (const { label, steps } of chapters) {
    const isCurators = !!label && 'pathId' in label;
    for (const [at, step] of steps.entries()) {
      const arcs = step.kind === 'required' ? arcsOf(step.titleId) : [];
      const turns = arcs.length ? turnsOf(arcs) : [];
      for (const piece of cutAt(turns, step, lengthOf(step.titleId))) {
        const opensOwn = at === 0 && piece.from === step.from && (isCurators || !arcs.length);
        if (opensOwn) laid.push({ label, steps: [] });
        else if (turns.includes(piece.from) || !laid.length)
          laid.push({ label: arcs.find(({ from }) => from === piece.from)?.label ?? null, steps: [] });
        laid.at(-1)!.steps.push(piece);
      }
    }
  }
  return laid;
}
