import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { describeEpisodes } from '../../../model/seasons/airing-label.util.ts';
import { describeDate } from '../../../model/time/date-label.util.ts';
import { localDay, shiftDay } from '../../../model/time/local-day.util.ts';
import { countOf } from '../../../model/titles/title-label.util.ts';
import type { CatalogTitle } from '../../../model/titles/title.model.ts';
import { hasStarted } from '../../../model/titles/title.util.ts';
import { describeWait } from '../../../model/today/outlook-label.util.ts';
import { outlookOf } from '../../../model/today/outlook.util.ts';
import { standingsOf } from '../../list/list.service.ts';
import { readReminders } from '../../reminders/reminders.service.ts';
import { currentSchedule } from '../../seasons/schedule.ts';
import { answer, card, link, say, suggest, type Answer } from '../answer.ts';
import type { Asking, AskingOf } from '../reading/asking.ts';
import { episodesIn } from '../reading/episodes.ts';
import { stillToAir } from './reminders.ts';

const MOST_LINES = 7;
const MOST_CARDS = 3;
const DAYS_IN_WEEK = 7;
const SEASONS_LINK = link('Open Seasons', { to: 'seasons' });

const weekdayOf = (day: string): string => format(day, 'EEEE', { in: tz('UTC') });

function dayName({ ctx, viewer }: Asking, day: string): string {
  const today = localDay(ctx.now(), viewer.timeZone);
  const near = [-1, 0, 1].findIndex((days) => shiftDay(today, days) === day);
  if (near >= 0) return ['yesterday', 'today', 'tomorrow'][near];
  return `on ${day > today && day < shiftDay(today, DAYS_IN_WEEK) ? weekdayOf(day) : `${weekdayOf(day)} ${describeDate(day)}`}`;
}

const whenOf = (asking: Asking, at: number): string =>
  `${dayName(asking, localDay(at, asking.viewer.timeZone))} at ${format(at, 'HH:mm', { in: tz(asking.viewer.timeZone) })}`;

/** The next airing, which for a long runner may be known only as its weekly slot. */
async function comingOf(
  { ctx }: Asking,
  title: CatalogTitle,
): Promise<{ number: number | null; airsAt: number } | null> {
  const now = ctx.now().getTime();
  const slots = (await currentSchedule(ctx))
    .releasesOf(title.id)
    .flatMap(({ number, airsAt }) => (number === null && airsAt ? airsAt : []));
  return outlookOf({ ...title, slots }, null, now).coming;
}

/** Whatever is asked of a show on air, its next episode and how many wait are part of the answer. */
export const withAiring =
  (ability: (asking: AskingOf) => Answer | Promise<Answer>) =>
  async (asking: AskingOf): Promise<Answer> => {
    const { ctx, title, named, watching } = asking;
    const given = await ability(asking);
    const coming = title.status === 'airing' && named.length < 2 && (await comingOf(asking, title));
    if (!coming) return given;
    const entry = watching.find((other) => other.title === title);
    const [out, waiting] = [null, entry ?? null].map(
      (place) => outlookOf(title, place, ctx.now().getTime()).waiting,
    );
    const place = waiting ? `You're ${countOf(waiting, 'episode')} behind.` : "You're caught up.";
    const note = say(
      `${countOf(out, 'episode')} ${out === 1 ? 'is' : 'are'} out.`,
      entry && place,
      `${coming.number ? `Episode ${coming.number}` : 'The next'} airs ${whenOf(asking, coming.airsAt)}.`,
    );
    return { ...given, parts: given.parts.toSpliced(1, 0, note) };
  };

export async function airingAnswer(asking: AskingOf): Promise<Answer> {
  const { ctx, text, named, open, earlier } = asking;
  const now = ctx.now();
  const isOnAir = ({ status }: CatalogTitle): boolean => status === 'airing';
  const unnamed =
    named.length || earlier || isOnAir(asking.title)
      ? undefined
      : asking.watching.find(({ title }) => isOnAir(title));
  const title = stillToAir(asking, (open ? undefined : unnamed?.title) ?? asking.title);
  const moved =
    title !== asking.title &&
    asking.title.status === 'finished' &&
    `${asking.title.name} has finished airing.`;
  const about = { titleId: title.id };

  const asked = /\b(?:finale|(?:last|final) episode|end)\b/.test(text)
    ? title.episodeCount
    : /\d/.test(text) && episodesIn(text, { progress: 0 })[0]?.from;
  const dated = title.scheduledEpisodes.find(({ number }) => number === asked);
  const coming = dated && dated.airsAt > now.getTime() ? dated : await comingOf(asking, title);
  if (coming) {
    const { number, airsAt } = coming;
    const isExpected =
      title.scheduledEpisodes.find((episode) => episode.number === number)?.isExpected ?? number === null;
    const out = outlookOf(title, null, now.getTime()).waiting;
    const parts = answer(
      say(
        moved,
        asked && asked <= out && `Episode ${asked} is already out.`,
        asked && asked > out && !dated && `I have no date for episode ${asked}.`,
        `${number ? `Episode ${number}` : 'The next episode'} of ${title.name} ${isExpected ? 'is expected' : 'airs'} ${whenOf(asking, airsAt)}, in ${describeWait(airsAt - now.getTime())}.`,
        out > 0 && `It is still airing, with ${countOf(out, 'episode')} out so far.`,
      ),
      card(title),
      suggest(`Remind me about ${title.name}`),
    );
    return { ...parts, about };
  }
  const began = title.startDate && describeDate(title.startDate);
  const state = !hasStarted(title, now)
    ? began
      ? `is due to begin: ${began}.`
      : 'is announced, with no date yet.'
    : title.status === 'finished'
      ? `has finished airing${title.episodeCount ? `, with all ${countOf(title.episodeCount, 'episode')} out` : ''}.${began ? ` It began: ${began}.` : ''} The catalogue has no new season on the way.`
      : 'is still airing, but I have no date for its next episode.';
  return { ...answer(say(moved, `${title.name} ${state}`), card(title)), about };
}

/** The days that a message asks about, within the week from today. Unset for the whole week. */
function daysIn(text: string, today: string): string[] | undefined {
  const week = Array.from({ length: DAYS_IN_WEEK }, (_, ahead) => shiftDay(today, ahead));
  const words = [
    ['yesterday|last night', shiftDay(today, -1)],
    ['today|tonight|this (?:evening|afternoon|morning)', today],
    ['tomorrow', week[1]],
    ...week.map((day) => [weekdayOf(day).toLowerCase() + (/^S/.test(weekdayOf(day)) ? '|weekend' : ''), day]),
  ];
  const days = words.filter(([said]) => new RegExp(`\\b(?:${said})`).test(text)).map(([, day]) => day);
  return days.length ? [...new Set(days)].sort() : undefined;
}

export async function weekAnswer(asking: Asking): Promise<Answer> {
  const { ctx, viewer, text, watching } = asking;
  if (asking.title && asking.named.length) return airingAnswer({ ...asking, title: asking.title });
  const [schedule, reminders] = await Promise.all([currentSchedule(ctx), readReminders(ctx, viewer.uid)]);
  const today = localDay(ctx.now(), viewer.timeZone);
  const days = daysIn(text, today);
  const week = schedule.week(today, viewer.timeZone);
  const airingsOn = (some: typeof week) =>
    some.flatMap(({ day, airings }) => airings.map((airing) => ({ ...airing, day })));
  const all = airingsOn(
    days
      ? [schedule.yesterday(today, viewer.timeZone), ...week].filter(({ day }) => days.includes(day))
      : week,
  );
  const followed = new Set([...watching, ...reminders].map(({ title }) => title.id));
  const mine = all.filter(({ title }) => followed.has(title.id));
  const period = days ? days.map((day) => dayName(asking, day)).join(' or ') : 'in the next seven days';
  const timeOf = ({ airsAt, day }: (typeof all)[number]): string =>
    airsAt ? whenOf(asking, Date.parse(airsAt)) : dayName(asking, day);

  const next = airingsOn(week).find(({ title, day }) => followed.has(title.id) && day > (days?.at(-1) ?? ''));
  const isPersonal = mine.length > 0 || !!next || /\b(?:i|my|me|mine)\b/.test(text);
  const shown = isPersonal ? mine : all.toSorted((a, b) => b.title.popularity - a.title.popularity);
  if (!shown.length) {
    const none = isPersonal
      ? `None of your shows airs ${period}.`
      : `The catalogue has nothing airing ${period}.`;
    return answer(say(none, next && `Your next is ${next.title.name}, ${timeOf(next)}.`), SEASONS_LINK);
  }
  const detailOf = (airing: (typeof all)[number]): string => `${describeEpisodes(airing)}, ${timeOf(airing)}`;
  const more = shown.length - MOST_LINES;
  return {
    ...answer(
      say(`${isPersonal ? 'Your shows' : 'Airing'} ${period}:`),
      ...(shown.length <= MOST_CARDS
        ? shown.map((airing) => card(airing.title, detailOf(airing)))
        : [
            say(
              shown
                .slice(0, MOST_LINES)
                .map((airing) => `${airing.title.name}: ${detailOf(airing)}`)
                .join('\n'),
            ),
          ]),
      more > 0 && say(`And ${more} more.`),
      SEASONS_LINK,
    ),
    about: { titleId: shown[0].title.id },
  };
}

export async function behindAnswer(asking: Asking): Promise<Answer> {
  const { ctx, viewer, title, text, named, watching } = asking;
  const now = ctx.now().getTime();
  const onAir = watching.filter((entry) => entry.title.status !== 'finished');
  const isOfAll =
    /\b(?:shows|anything|everything|any|which|what|overall|all my)\b/.test(text) &&
    !/\b(?:it|this)\b/.test(text);
  if (title && (named.length || (!isOfAll && (asking.open || asking.earlier || onAir.length < 2)))) {
    const meant = named.length || asking.open || asking.earlier ? title : (onAir[0]?.title ?? title);
    const standing = (await standingsOf(ctx.db, viewer.uid, [meant.id])).get(meant.id) ?? null;
    const { waiting, next, coming } = outlookOf(meant, standing, now);
    const place = waiting
      ? `You're ${countOf(waiting, 'episode')} behind on ${meant.name}: you've logged ${next - 1}, and ${next - 1 + waiting} are out.`
      : `You're caught up with ${meant.name}.`;
    const ahead = coming && `Episode ${coming.number} airs ${whenOf(asking, coming.airsAt)}.`;
    return { ...answer(say(place, ahead), card(meant)), about: { titleId: meant.id } };
  }
  if (!onAir.length)
    return answer(say("Nothing that you're watching is still airing."), suggest('What am I watching?'));
  const behind = onAir
    .map((entry) => ({ ...entry, ...outlookOf(entry.title, entry, now) }))
    .filter(({ waiting }) => waiting > 0);
  if (!behind.length)
    return answer(say("You're caught up with all your airing shows."), suggest('What airs this week?'));
  const total = behind.reduce((sum, { waiting }) => sum + waiting, 0);
  const lines = behind
    .slice(0, MOST_LINES)
    .map(({ title, waiting }) => `${title.name}: ${countOf(waiting, 'episode')} waiting`);
  return {
    ...answer(
      say(`You're ${countOf(total, 'episode')} behind, on ${countOf(behind.length, 'show')}.`),
      ...(behind.length <= MOST_CARDS
        ? behind.map(({ title, waiting }) => card(title, `${countOf(waiting, 'episode')} waiting`))
        : [say(lines.join('\n'))]),
    ),
    about: { titleId: behind[0].title.id },
  };
}
