import { MAX_STEPS, type Chapter, type Step } from './path.model.ts';
import type { TitleSummary } from '../titles/title.model.ts';

type TitleOf = (titleId: string) => TitleSummary | undefined;

/** Where a step stands in a list of chapters. */
export interface StepPlace {
  chapter: number;
  step: number;
}

export interface PlacedStep {
  step: Step;
  place: StepPlace;
}

export function rangeProblem({ from, to }: Step, { name, episodeCount }: TitleSummary): string | null {
  if (to !== null && to < from) return `The last episode of ${name} comes before its first.`;
  if (episodeCount !== null && (to ?? from) > episodeCount) return `${name} ends at episode ${episodeCount}.`;
  return null;
}

/** Why a path cannot be saved; null if it can. */
export function pathProblem(chapters: readonly Chapter[], titleOf: TitleOf): string | null {
  const steps = chapters.flatMap((chapter) => chapter.steps);
  if (steps.length > MAX_STEPS) return `A path holds at most ${MAX_STEPS} steps.`;
  if (!steps.some(({ kind }) => kind === 'required')) return 'A path needs at least one required step.';
  const empty = chapters.find((chapter) => !chapter.steps.length);
  if (empty) return `The chapter "${empty.name}" has no steps.`;

  const reached = new Map<string, number>();
  for (const step of steps) {
    const title = titleOf(step.titleId);
    if (!title) return `The catalogue has no title ${step.titleId}.`;
    const problem = rangeProblem(step, title);
    if (problem) return problem;
    // Progress is one number for a title, so its steps can only run forward.
    if (step.from <= (reached.get(title.id) ?? 0))
      return `The steps of ${title.name} must follow its episodes in order, with no overlap.`;
    reached.set(title.id, step.to ?? Infinity);
  }
  return null;
}

const stepsOf = (chapters: readonly Chapter[], index: number): Step[] => chapters[index]?.steps ?? [];

export function removeStep(chapters: readonly Chapter[], place: StepPlace): Chapter[] {
  return chapters.map((chapter, index) =>
    index === place.chapter
      ? { ...chapter, steps: chapter.steps.filter((_, at) => at !== place.step) }
      : chapter,
  );
}

function insertStep(chapters: readonly Chapter[], place: StepPlace, step: Step): Chapter[] {
  return chapters.map((chapter, index) => {
    if (index !== place.chapter) return chapter;
    return {
      ...chapter,
      steps: [...chapter.steps.slice(0, place.step), step, ...chapter.steps.slice(place.step)],
    };
  });
}

/** Adds a title at a chapter's end. It starts where the title's earlier steps leave off. */
export function appendStep(
  chapters: readonly Chapter[],
  chapter: number,
  titleId: string,
): PlacedStep & { chapters: Chapter[] } {
  const earlier = chapters.slice(0, chapter + 1).flatMap(({ steps }) => steps);
  const reached = earlier.filter((step) => step.titleId === titleId).at(-1)?.to ?? 0;
  const step: Step = { titleId, kind: 'required', from: reached + 1, to: null };
  const place = { chapter, step: stepsOf(chapters, chapter).length };
  return { step, place, chapters: insertStep(chapters, place, step) };
}

/** Replaces a step. Given another chapter, it goes to that chapter's nearer end. */
export function changeStep(
  chapters: readonly Chapter[],
  place: StepPlace,
  step: Step,
  chapter: number,
): Chapter[] {
  const nearerEnd = chapter > place.chapter ? 0 : stepsOf(chapters, chapter).length;
  const target = chapter === place.chapter ? place : { chapter, step: nearerEnd };
  return moveStep(chapters, step, place, target);
}

/** Where a step lands when moved by one. At a chapter's edge it crosses over; at the path's it gets null. */
export function placeAfterMove(chapters: readonly Chapter[], place: StepPlace, by: -1 | 1): StepPlace | null {
  if (stepsOf(chapters, place.chapter)[place.step + by]) return { ...place, step: place.step + by };
  const next = chapters[place.chapter + by];
  return next ? { chapter: place.chapter + by, step: by > 0 ? 0 : next.steps.length } : null;
}

export function moveStep(
  chapters: readonly Chapter[],
  step: Step,
  from: StepPlace,
  to: StepPlace,
): Chapter[] {
  return insertStep(removeStep(chapters, from), to, step);
}

/** Starts a new chapter at a step, which takes that step and those after it in its old chapter. */
export function splitChapter(chapters: readonly Chapter[], place: StepPlace, name: string): Chapter[] {
  return chapters.flatMap((chapter, index) => {
    if (index !== place.chapter) return [chapter];
    const kept = { ...chapter, steps: chapter.steps.slice(0, place.step) };
    return [kept, { name, steps: chapter.steps.slice(place.step) }];
  });
}

/** Removes a chapter. Its steps keep their order and join the chapter before it, or else the one after. */
export function dissolveChapter(chapters: readonly Chapter[], index: number): Chapter[] {
  const heir = index === 0 ? 1 : index - 1;
  const steps = [...stepsOf(chapters, Math.min(index, heir)), ...stepsOf(chapters, Math.max(index, heir))];
  return chapters
    .map((chapter, at) => (at === heir ? { ...chapter, steps } : chapter))
    .filter((_, at) => at !== index);
}
