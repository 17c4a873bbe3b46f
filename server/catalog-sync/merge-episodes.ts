import { subWeeks } from 'date-fns/subWeeks';

import type { TitleFacts, episodes } from '../catalog/catalog.tables.ts';
import { airTime, expectedAirings } from './broadcast.util.ts';
import type { EpisodeRow } from '../catalog-load/catalog-rows.ts';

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
export function withSchedule(title: TitleFacts, listed: EpisodeFacts[], now: Date): EpisodeFacts[] {
  const { broadcast } = title;
  if (!broadcast) return listed;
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

  const run = { broadcast, episodeCount: title.episodeCount, last: { number: dated?.number ?? 1, airDate } };
  const airings = expectedAirings(run, now);
  // Episode 1 alone would make a show of many years look one episode long.
  const isLongAgo = airings.length === 0 && new Date(airDate) < subWeeks(now, 1);
  if (!dated && !isLongAgo) expect(1, { airsAt: airTime(airDate, broadcast) });
  for (const { number, airsAt } of airings) expect(number, { airsAt });
  return [...byNumber.values()];
}
