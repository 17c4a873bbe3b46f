import { looseDaySchema } from './list.model.ts';

type DayPart = number | null | undefined;

/** A date with as much as is known of it, 0 being unknown; undefined if nothing is, or it is no date. */
export function looseDayOf(year: DayPart, month: DayPart, day: DayPart): string | undefined {
  const written = [year, month, day].map((part, index) => String(part ?? 0).padStart(index ? 2 : 4, '0'));
  return year || month || day
    ? looseDaySchema.safeParse(written.join('-').replace(/(-00)+$/, '')).data
    : undefined;
}

/** A written date, year first only: 01/02/2024 could be either of two days. Null if it is all zeros. */
export function readLooseDay(text: string): string | null | undefined {
  if (/^[0\s:./T-]*$/.test(text)) return null;
  const parts = /^(\d{4})(?:[-/.](\d\d?)(?:[-/.](\d\d?))?)?(?:$|[T\s]|-(?:null|undefined))/.exec(text);
  const [year, month, day] = parts?.slice(1).map((part) => Number(part ?? 0)) ?? [];
  return looseDayOf(year, month, day);
}
