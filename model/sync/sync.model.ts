import { z } from 'zod';

import { filledText, text } from '../api/api.model.ts';
import { listWriteSchema } from '../list/list.model.ts';
import { markWriteSchema, voteWriteSchema } from '../tags/vote.model.ts';

export const MAX_WRITES_PER_SYNC = 1000;

export const writeSchema = z.discriminatedUnion('op', [
  ...listWriteSchema.options,
  ...voteWriteSchema.options,
  markWriteSchema,
]);
export type Write = z.infer<typeof writeSchema>;

/** A write on the device, waiting for the server. */
export type PendingWrite = Write & { id: string; updatedAt: string; attempts: number; lastError?: string };

/** Loose on purpose: each write is judged alone, so that a bad one never holds up the rest. */
export const syncRequestSchema = z.object({
  writes: z
    .array(z.object({ id: filledText(100), op: text(40), payload: z.unknown(), updatedAt: text(40) }))
    .max(MAX_WRITES_PER_SYNC),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

/** `ok: false` is final: sending the write again cannot help. */
const writeResultSchema = z.object({ id: z.string(), ok: z.boolean(), error: z.string().optional() });
export type WriteResult = z.infer<typeof writeResultSchema>;

export const syncReplySchema = z.object({ results: z.array(writeResultSchema) });
export type SyncReply = z.infer<typeof syncReplySchema>;
