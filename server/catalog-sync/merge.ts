import type { Broadcast } from '../../model/titles/title.model.ts';
import type { TitleFacts, episodes } from '../catalog/catalog.tables.ts';
import { airTime, expectedAirings } from './broadcast.util.ts';
import type { EpisodeRow } from '../catalog-load/catalog-rows.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { oncePer } from '../memo.ts';

export type EpisodeFacts = typeof episodes.$inferSelect;

const blankEpisode = (titleId: string, number: number): EpisodeFacts => ({
  titleId,
  number,
  minutes: null,
  airDate: null,
  airsAt: null,
  seedTag: null,
  seedIsSynced: false,
  isExpected: false,
});

function mergeEpisode(stored: EpisodeFacts, synced: EpisodeRow): EpisodeFacts {
  const airDate = synced.airDate ?? stored.airDate;
  const merged = { ...stored, airDate, airsAt: airDate === stored.airDate ? stored.airsAt : null };
  const hasLoadedSeed = stored.seedTag !== null && !stored.seedIsSynced;
  return hasLoadedSeed ? merged : { ...merged, seedTag: synced.seedTag ?? null, seedIsSynced: true };
}

/** A title's listed episodes, by number. None that was listed before is lost. */
export function mergeEpisodes(titleId: string, stored: EpisodeFacts[], synced: EpisodeRow[]): EpisodeFacts[] {
  const byNumber = new Map(stored.filter((row) => !row.isExpected).map((row) => [row.number, row]));
  for (const row of synced) {
    byNumber.set(
      row.number,
      mergeEpisode(byNumber.get(row.number) ?? blankEpisode(titleId, row.number), row),
    );
  }
  return [...byNumber.values()].sort((a, b) => a.number - b.number);
}

/** Adds air times, and the coming episodes, from the weekly slot of a title that has not finished. */
export function withSchedule(
  title: TitleFacts,
  listed: EpisodeFacts[],
  broadcast: Broadcast | null,
  now: Date,
): EpisodeFacts[] {
  if (!broadcast || title.status === 'finished') return listed;
  const byNumber = new Map(listed.map((row) => [row.number, row]));
  const expect = (number: number, facts: Partial<EpisodeFacts>): void => {
    const row = byNumber.get(number) ?? { ...blankEpisode(title.id, number), isExpected: true };
    byNumber.set(number, { ...row, ...facts });
  };

  for (const { number, airDate, airsAt } of listed) {
    if (airDate && !airsAt) expect(number, { airsAt: airTime(airDate, broadcast) });
  }
  const dated = listed.findLast(({ airDate }) => airDate);
  const airDate = dated?.airDate ?? title.startDate;
  if (airDate?.length !== 'yyyy-MM-dd'.length) return listed;
  if (!dated) expect(1, { airsAt: airTime(airDate, broadcast) });

  const run = { broadcast, episodeCount: title.episodeCount, last: { number: dated?.number ?? 1, airDate } };
  for (const { number, airsAt } of expectedAirings(run, now)) expect(number, { airsAt });
  return [...byNumber.values()];
}

/** Sources differ in how they write long vowels and in which name comes first. */
function soundOf(name: string): string {
  const shortened = name.toLowerCase().replace(/o[ou]/g, 'o').replaceAll('uu', 'u');
  return shortened.split(' ').sort().join(' ');
}

const actorsOf = oncePer((catalog: Catalog) => {
  const names = new Set(catalog.titles.flatMap((title) => title.voiceActors));
  return { names, bySound: new Map([...names].reverse().map((name) => [soundOf(name), name])) };
});

/** Tastes are keyed by name, so "Yuuki Kaji" must not become a second "Yuki Kaji". */
export function knownSpelling(catalog: Catalog, name: string): string {
  const { names, bySound } = actorsOf(catalog);
  return names.has(name) ? name : (bySound.get(soundOf(name)) ?? name);
}
