import { z } from 'zod';

import { describeIssues, filledText } from '../../model/api/api.model.ts';
import { chapterNameSchema, MAX_WHY, stepSchema, type Step } from '../../model/paths/path.model.ts';
import { titleIdOf } from '../../model/titles/title.util.ts';
import type { WrittenChapter } from './placement/written-path.ts';

const malIds = z.array(z.int()).transform((ids) => ids.map(titleIdOf));

const shippedStepSchema = stepSchema.pick({ kind: true, from: true, to: true }).extend({
  malId: z.int(),
  why: filledText(MAX_WHY),
  after: malIds.optional(),
  insteadOf: malIds.optional(),
  /** Pointed to from this path, but a franchise of its own. */
  standalone: z.boolean().default(false),
});

const chaptersOf = <Item extends z.ZodType>(step: Item) =>
  z.array(z.object({ name: chapterNameSchema, steps: z.array(step) }));

const fileSchema = z.object({
  name: chapterNameSchema,
  chapters: chaptersOf(shippedStepSchema.strict()),
  /** The same steps again, each as `malId` or `malId:from`. */
  storyOrder: chaptersOf(z.string()).optional(),
});
export type ShippedPathFile = z.input<typeof fileSchema>;

/** A watch order that comes with the app, for whichever of its titles the catalogue has. */
export interface ShippedPath {
  name: string;
  /** The titles that it makes one franchise. */
  titleIds: string[];
  standaloneIds: string[];
  release: WrittenChapter[];
  story?: WrittenChapter[];
}

export function parseShippedPath(file: unknown): ShippedPath {
  const parsed = fileSchema.safeParse(file);
  if (!parsed.success) throw new Error(`A shipped path cannot be read. ${describeIssues(parsed.error)}`);
  const { name, chapters, storyOrder } = parsed.data;
  const all = chapters.flatMap(({ steps }) => steps);
  const idsOf = (steps: typeof all): string[] => [...new Set(steps.map(({ malId }) => titleIdOf(malId)))];
  const toStep = ({ malId, standalone: _, ...step }: (typeof all)[number]): Step => ({
    titleId: titleIdOf(malId),
    ...step,
  });
  function stepNamed(key: string): Step {
    const step = all.find(
      ({ malId, from }) => key === `${malId}:${from}` || (from === 1 && key === `${malId}`),
    );
    if (!step) throw new Error(`The story order of ${name} names ${key}, which is no step.`);
    return toStep(step);
  }
  return {
    name,
    titleIds: idsOf(all.filter(({ standalone }) => !standalone)),
    standaloneIds: idsOf(all.filter(({ standalone }) => standalone)),
    release: chapters.map((chapter) => ({
      label: { shipped: chapter.name },
      steps: chapter.steps.map(toStep),
    })),
    story: storyOrder?.map((chapter) => ({
      label: { shipped: chapter.name },
      steps: chapter.steps.map(stepNamed),
    })),
  };
}
