import { addMinutes } from 'date-fns/addMinutes';
import { secondsInHour } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import ical, { ICalAlarmType, ICalEventTransparency, type ICalEventData } from 'ical-generator';

import type { Airing } from '../../model/seasons/season.model.ts';
import { plainEpisode } from '../../model/tags/episode.util.ts';
import { localDay, shiftDay } from '../../model/time/local-day.util.ts';
import { isBeingWatched, isMyShow } from '../../model/today/following.util.ts';
import { describeEpisodes } from '../../model/seasons/airing-label.util.ts';
import { endOfBroadcastDay } from '../../model/reminders/reminder.util.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { inAccountTurn } from '../http/turns.ts';
import { standingsOf } from '../list/list.service.ts';
import { profiles } from '../profile/profile.tables.ts';
import { readReminders } from '../reminders/reminders.service.ts';
import { readReleases } from '../seasons/releases.ts';
import { toAirings } from '../seasons/season.util.ts';
import { calendars } from './calendar.tables.ts';

const DAYS_BACK = 14;
const DAYS_AHEAD = 183;
const REFRESH_SECONDS = 6 * secondsInHour;

/** Episodes go by number, since their names tell the story. */
function eventOf(airing: Airing, day: string, hasAlarm: boolean): ICalEventData {
  const { title, firstEpisode, lastEpisode, airsAt } = airing;
  const summary = `${title.name}: ${describeEpisodes(airing)}`;
  const count = (lastEpisode ?? 0) - (firstEpisode ?? 0) + 1;
  const minutes = Math.ceil(plainEpisode(title, 1).minutes) * count;
  const when = airsAt
    ? { start: new Date(airsAt), end: addMinutes(airsAt, minutes) }
    : { start: new Date(day), allDay: true };
  const trigger = airsAt ? 0 : new Date(endOfBroadcastDay(day));
  return {
    id: `${title.id}-${firstEpisode ?? airsAt}@anime-watch`,
    summary,
    ...when,
    transparency: ICalEventTransparency.TRANSPARENT,
    alarms: hasAlarm ? [{ type: ICalAlarmType.display, description: summary, trigger }] : [],
  };
}

async function calendarOf(ctx: Context, owner: { uid: string; isMuted: boolean }): Promise<string> {
  const reminders = await readReminders(ctx, owner.uid);
  const standings = await standingsOf(ctx.db, owner.uid);
  const kinds = new Map(reminders.map(({ title, kind }) => [title.id, kind]));
  const catalog = ctx.catalog.current;
  const watched = [...standings.keys()].filter((id) => isBeingWatched(standings.get(id)));
  const titles = [...new Set([...watched, ...kinds.keys()])]
    .filter((id) => isMyShow(standings.get(id), kinds.has(id)))
    .flatMap((id) => catalog.find(id) ?? []);
  const today = localDay(ctx.now(), 'UTC');
  const releases = await readReleases(
    ctx.db,
    catalog,
    [shiftDay(today, -DAYS_BACK), shiftDay(today, DAYS_AHEAD)],
    titles,
  );
  const wanted = releases.filter(
    ({ title, number }) =>
      number === 1 || isMyShow(standings.get(title.id), kinds.get(title.id) === 'episode'),
  );
  const events = [...Map.groupBy(wanted, ({ airDate }) => airDate ?? '')].flatMap(([day, onDay]) =>
    toAirings(onDay).map((airing) => {
      const isUnseen = (airing.lastEpisode ?? Infinity) > (standings.get(airing.title.id)?.furthest ?? 0);
      return { ...eventOf(airing, day, isUnseen && !owner.isMuted), stamp: ctx.now() };
    }),
  );
  const prodId = { company: 'Anime Watch', product: 'My shows' };
  return ical({ name: 'Anime Watch', prodId, ttl: REFRESH_SECONDS, events }).toString();
}

/** The iCalendar file of the viewer whose key this is. */
export async function writeCalendar(ctx: Context, key: string): Promise<string> {
  const [owner] = await ctx.db
    .select({ uid: profiles.uid, isMuted: profiles.mutedReminders })
    .from(calendars)
    .innerJoin(profiles, eq(profiles.uid, calendars.uid))
    .where(eq(calendars.key, key));
  if (!owner) throw new Refusal(404, 'unknown_calendar', 'This calendar address is mistyped or was revoked.');
  return inAccountTurn(owner.uid, 'calendar', () => calendarOf(ctx, owner));
}
