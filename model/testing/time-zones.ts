import { tzScan } from '@date-fns/tz';
import { constantFrom, integer } from 'fast-check';

export const HOUR = 3_600_000;

/** Zones that skip or repeat midnight, shift by half an hour, or lie at the date line, with plain ones. */
export const ODD_ZONES = [
  'Africa/Cairo',
  'America/Havana',
  'America/Los_Angeles',
  'America/Nuuk',
  'America/Santiago',
  'America/St_Johns',
  'Asia/Beirut',
  'Asia/Kathmandu',
  'Asia/Tokyo',
  'Atlantic/Azores',
  'Australia/Lord_Howe',
  'Europe/London',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'UTC',
];

const YEARS = { start: new Date('2026-01-01'), end: new Date('2029-01-01') };

export const zones = constantFrom(...ODD_ZONES, ...Intl.supportedValuesOf('timeZone'));
export const instants = integer({ min: YEARS.start.getTime(), max: YEARS.end.getTime() });

export const clockChanges = (zone: string): number[] => tzScan(zone, YEARS).map(({ date }) => date.getTime());

const calendars = new Map<string, Intl.DateTimeFormat>();

/** The local day by a second route, to check ours against. */
export function dayByIntl(at: number, timeZone: string): string {
  const calendar = calendars.get(timeZone) ?? new Intl.DateTimeFormat('sv', { timeZone });
  calendars.set(timeZone, calendar);
  return calendar.format(at);
}
