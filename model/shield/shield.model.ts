import { z } from 'zod';

import { idSchema } from '../api/api.model.ts';

/** A point in a story: an episode of a title, or its end where `episode` is null. */
export const checkpointSchema = z.object({ titleId: z.string(), episode: z.number().nullable() });
export type Checkpoint = z.infer<typeof checkpointSchema>;

/** The body of `POST /reveal`: one episode's name and summary, or one title's synopsis. */
export const revealRequestSchema = z.object({ kind: z.enum(['episode', 'synopsis']), id: idSchema });
export type RevealRequest = z.infer<typeof revealRequestSchema>;

export const revealedSchema = z.object({ name: z.string().nullable(), text: z.string().nullable() });
export type Revealed = z.infer<typeof revealedSchema>;
