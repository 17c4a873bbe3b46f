import { z } from 'zod';

/** Every refusal has this body: `code` is for programs, `message` can be shown as it is. */
export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });

/** Carries the contract version of the app on a call, and that of the server on its reply. */
export const CONTRACT_HEADER = 'x-contract-version';

/** The oldest app that this server still serves. Raise it with a change that older apps cannot follow. */
export const OLDEST_CONTRACT = 2;

export const APP_TOO_OLD = {
  code: 'app_too_old',
  message: 'This app is too old for its server. Update it, or reload the page. Your changes are kept.',
};

export const doneSchema = z.object({ ok: z.literal(true) });

/** Text that a database can store: no NUL character and no half of a surrogate pair. */
export const text = (max: number): z.ZodString =>
  z
    .string()
    .max(max)
    .regex(/^[^\0\p{Surrogate}]*$/u, 'holds a character that cannot be stored');

export const filledText = (max: number): z.ZodString => text(max).trim().min(1, 'must not be empty');

export const idSchema = z.string().regex(/^[\w:.-]{1,80}$/, 'is not an id');

export const regionSchema = z.string().regex(/^[A-Z]{2}$/, 'must be a two-letter country code, such as US');

/** Names each failing field with its cause, on one line. */
export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, 5)
    .map(({ path, message }) => (path.length ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
