import { isExists } from 'date-fns/isExists';

import {
  detailsSchema,
  MAX_REWATCHES,
  MAX_TAG_LENGTH,
  MAX_TAGS,
  type Details,
} from '../../model/list/list.model.ts';
import { readLooseDay } from '../../model/list/loose-day.util.ts';

export type Field = 'startedOn' | 'finishedOn' | 'rewatches' | 'tags' | 'notes';
export type Draft = Partial<Record<Field, string>>;

export const draftOf = ({ startedOn, finishedOn, rewatches, tags, notes }: Details): Required<Draft> => ({
  startedOn: startedOn ?? '',
  finishedOn: finishedOn ?? '',
  rewatches: rewatches ? String(rewatches) : '',
  tags: tags?.join(', ') ?? '',
  notes: notes ?? '',
});

function readDay(typed: string): string | null | undefined {
  const read = readLooseDay(typed);
  const [year = 0, month = 0, day = 0] = read?.split('-').map(Number) ?? [];
  return year && month && day && !isExists(year, month - 1, day) ? undefined : read;
}

const DATE_ERROR = 'Enter a date such as 2024-06-24, a month or a year.';

/** Each field's reader, which gives undefined for what it cannot read, and what to say then. */
const FIELDS: Record<Field, [(typed: string) => unknown, string]> = {
  startedOn: [readDay, DATE_ERROR],
  finishedOn: [readDay, DATE_ERROR],
  rewatches: [
    (typed) => (/^\d*$/.test(typed) ? Number(typed) : undefined),
    `Enter a number from 0 to ${MAX_REWATCHES}.`,
  ],
  tags: [
    (typed) => [...new Set(typed.split(/[,、，]/).map((tag) => tag.trim()))].filter(Boolean),
    `Use up to ${MAX_TAGS} tags, each of up to ${MAX_TAG_LENGTH} characters.`,
  ],
  notes: [(typed) => typed, 'The note holds a character that cannot be saved.'],
};

/** The typed fields that differ from the entry's, and what is wrong with those that cannot be saved. */
export function readDetails(draft: Draft, held: Details): { changes: Details; errors: Draft } {
  const before = draftOf(held);
  const changes: Details = {};
  const errors: Draft = {};
  for (const field of Object.keys(draft) as Field[]) {
    const typed = draft[field]?.trim();
    if (typed === undefined || typed === before[field]) continue;
    const [read, error] = FIELDS[field];
    const parsed = detailsSchema.safeParse({ [field]: read(typed) }).data;
    if (parsed?.[field] === undefined) errors[field] = error;
    else Object.assign(changes, parsed);
  }
  return { changes, errors };
}
