import { z } from 'zod';

export const catalogStateSchema = z.object({
  titles: z.number(),
  /** `off` while no source is set up; `listing` while its titles come in, or `stalled` if that has met a problem. */
  stage: z.enum(['off', 'listing', 'stalled', 'listed']),
});
export type CatalogState = z.infer<typeof catalogStateSchema>;

const sourceProgressSchema = z.object({
  id: z.enum(['mal', 'jikan']),
  /** After the listings come the `details`, a title at a time. */
  stage: z.enum(['listing', 'stalled', 'details', 'current']),
  /** Pages while listing, and titles after that. A listing's total is an estimate. */
  done: z.number(),
  total: z.number(),
  /** Until the stage ends; null where the source does not tell how much it has. */
  secondsLeft: z.number().nullable(),
  /** The titles that go first, because viewers have listed, opened or been offered them. */
  neededTitles: z.number(),
  /** How long the sync still keeps away from a source that throttles it. */
  pauseSeconds: z.number(),
  problem: z.string().nullable(),
});
export type SourceProgress = z.infer<typeof sourceProgressSchema>;

export const syncStatusSchema = z.object({
  titles: z.number(),
  /** Where the client id is from. The id itself never leaves the server. */
  clientIdFrom: z.enum(['app', 'environment']).nullable(),
  sources: z.array(sourceProgressSchema),
});
export type SyncStatus = z.infer<typeof syncStatusSchema>;

export const clientIdSchema = z
  .string()
  .trim()
  .regex(/^[\w-]{8,128}$/, 'A client id is one line of letters and digits, usually 32 of them.');
