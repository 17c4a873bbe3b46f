import { Refusal } from '../http/refusal.ts';

const names = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
/** These have names, and no viewer lives in them. */
const NOT_COUNTRIES = new Set(['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ']);

const standard = new Map<string, string>();

function standardOf(code: string): string {
  if (!standard.has(code)) standard.set(code, new Intl.Locale('und', { region: code }).region ?? code);
  return standard.get(code)!;
}

/** With the codes that profiles use: GB for UK. */
export const inStandardRegions = <Item extends { regions: string[] }>(item: Item): Item => ({
  ...item,
  regions: [...new Set(item.regions.map(standardOf))],
});

/** The same for what a curator typed, where a code that could never match is refused. */
export function inCheckedRegions<Item extends { regions: string[] }>(item: Item): Item {
  const checked = inStandardRegions(item);
  const stray = checked.regions.find((code) => NOT_COUNTRIES.has(code) || !names.of(code));
  if (stray)
    throw new Refusal(
      400,
      'unknown_region',
      `${stray} is not a country's code. Use codes such as US, GB, JP.`,
    );
  return checked;
}
