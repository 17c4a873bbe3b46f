import { z } from 'zod';

import { filledText, idSchema, regionSchema } from '../api/api.model.ts';

export const MAX_CONVENTIONS = 2000;

const daySchema = z.iso
  .date({ error: 'must be a real day, written as YYYY-MM-DD', abort: true })
  .regex(/^2/, 'must be in the year 2000 or later');

/** The rules of the curator's form. */
export const conventionDraftSchema = z
  .object({
    name: filledText(120),
    city: filledText(80),
    country: regionSchema,
    startDate: daySchema,
    endDate: daySchema,
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    error: 'must not be before the first day',
  });
export type ConventionDraft = z.infer<typeof conventionDraftSchema>;

export const conventionSchema = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string(),
  country: z.string(),
  startDate: z.string(),
  endDate: z.string(),
});
export type Convention = z.infer<typeof conventionSchema>;

/** With an id of the sender's making, sending it again adds no second entry. */
export const conventionAddSchema = conventionDraftSchema.safeExtend({ id: idSchema.optional() });

/** `was` is the entry as the curator found it. */
export const conventionChangeSchema = conventionDraftSchema.safeExtend({ was: conventionSchema.optional() });

/** The reply of `GET /conventions`: past ones too, the latest first. */
export const conventionListSchema = z.object({ conventions: z.array(conventionSchema) });
export type ConventionList = z.infer<typeof conventionListSchema>;
