import { z } from 'zod';

const rangesSchema = z.array(z.object({ from: z.number(), to: z.number() }));

const runSchema = z.object({
  titleId: z.string(),
  /** The highest episode number that the catalogue lists; 0 if it lists none. */
  lastListedEpisode: z.number(),
  /** The last week's episodes and those to come, by number. `airsAt` is in epoch ms. */
  scheduledEpisodes: z.array(
    z.object({ number: z.number(), airsAt: z.number(), isExpected: z.boolean().optional() }),
  ),
  /** For a title with no dated episodes, its weekly slots of the same days. */
  slots: z.array(z.number()),
  filler: rangesSchema,
  mixed: rangesSchema,
});
/** What a device needs, beside its list, to tell by itself which episodes of a title are out. */
export type Run = z.infer<typeof runSchema>;

/** A title with no schedule and no filler is left out. */
export const runListSchema = z.object({ runs: z.array(runSchema) });
