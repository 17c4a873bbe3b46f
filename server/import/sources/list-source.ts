import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';

import type { SourceEntry } from '../../../model/import/import.model.ts';
import { ImportDelay } from '../import-failure.ts';

export interface SourcePage {
  entries: SourceEntry[];
  /** The cursor of the next page; null on the last. */
  next: string | null;
  /** How long to wait before asking for it. */
  waitSeconds?: number;
  warning?: string;
}

/** Reads one page of a public list; the first has the empty cursor. Throws `ImportFailure` or `ImportDelay`. */
export type ListSource = (username: string, cursor: string) => Promise<SourcePage>;

/** One of a service's status words. Old entries may lack one, which must not fail the whole list. */
export function statusSchema<Word extends string>(statuses: Record<Word, unknown>): z.ZodType<Word | null> {
  return z
    .literal(Object.keys(statuses) as Word[])
    .nullable()
    .catch(null);
}

/** A field that the entry can do without, so an odd value in it fails nothing. */
export const ifReadable = <Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> =>
  schema.optional().catch(undefined);

const TIMEOUT_MS = 20_000;
const MAX_REPLY_BYTES = 8 * 1024 * 1024;

export function busy(service: string, { headers }: AxiosResponse): ImportDelay {
  return new ImportDelay(`${service} is busy.`, Number(headers['retry-after']) || undefined);
}

export const unavailable = (service: string): ImportDelay => new ImportDelay(`${service} isn't answering.`);

/** Resolves with a reply of any status. Redirects are not followed, so no call leaves the configured service. */
export async function ask(service: string, request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
  try {
    return await axios.request({
      ...request,
      signal: AbortSignal.timeout(TIMEOUT_MS),
      maxContentLength: MAX_REPLY_BYTES,
      maxRedirects: 0,
      validateStatus: null,
    });
  } catch {
    throw unavailable(service);
  }
}
