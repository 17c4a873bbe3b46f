import { and, between, isNull, or } from 'drizzle-orm';

import { premiereDayOf } from '../../model/reminders/reminder.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import { episodes } from '../catalog/catalog.tables.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { isOfferable } from '../catalog/exclusions.util.ts';
import { isAnyOf } from '../db/any-of.ts';
import type { Db } from '../db/database.ts';
import type { Release } from './season.util.ts';
import { weeklySlots } from './weekly-slots.ts';

/** What comes out between two UTC days: of the titles given, or of all. */
export async function readReleases(
  db: Db,
  catalog: Catalog,
  [from, to]: [string, string],
  only?: readonly CatalogTitle[],
): Promise<Release[]> {
  const { titleId, number, airsAt, airDate } = episodes;
  const rows = await db
    .select({ titleId, number, airsAt, airDate })
    .from(episodes)
    .where(
      and(
        only &&
          isAnyOf(
            titleId,
            only.map(({ id }) => id),
          ),
        or(between(airsAt, new Date(from), new Date(to)), and(isNull(airsAt), between(airDate, from, to))),
      ),
    );
  const listed = rows.flatMap((row): Release[] => {
    const title = catalog.find(row.titleId);
    if (!title || !isOfferable(title)) return [];
    const when = row.airsAt ? { airsAt: row.airsAt.getTime() } : { airDate: row.airDate! };
    return [{ title: summarize(title), number: row.number, ...when }];
  });

  // A premiere often has a start date before it has any dated episode.
  const dated = new Set(rows.map((row) => row.titleId));
  const premieres = (only ?? catalog.titles).flatMap((title): Release[] => {
    const day = premiereDayOf(title);
    if (!day || day < from || day > to || !isOfferable(title)) return [];
    const isDated = dated.has(title.id) || title.scheduledEpisodes[0]?.number === 1;
    return isDated ? [] : [{ title: summarize(title), number: 1, airDate: day }];
  });
  const slots = (only ?? catalog.titles)
    .filter((title) => title.broadcast && !dated.has(title.id) && isOfferable(title))
    .flatMap((title) =>
      weeklySlots(title, Date.parse(from), Date.parse(to)).map((airsAt): Release => ({
        title: summarize(title),
        number: null,
        airsAt,
      })),
    );
  return [...listed, ...premieres, ...slots];
}
