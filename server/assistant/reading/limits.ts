import { seasonAt, seasonOf, shiftSeason } from '../../../model/seasons/anime-season.util.ts';
import { plainEpisode } from '../../../model/tags/episode.util.ts';
import { formatDuration } from '../../../model/tags/time-to-finish.util.ts';
import type { CatalogTitle } from '../../../model/titles/title.model.ts';
import { ageIn, suitsAge } from './age.ts';

/** One thing that a title must be. */
export interface Limit {
  /** Limits of one kind replace each other in a follow-up. */
  kind: string;
  /** As the answer repeats it: "up to 12 episodes". */
  label: string;
  fits: (title: CatalogTitle) => boolean;
  /** The ids of all titles that may fit, where those are few. */
  among?: string[];
}

/** What "this year", "shorter" and "older" are measured from. */
export interface Scale {
  now: Date;
  than: readonly CatalogTitle[];
}

const SHORT_EPISODES = 13;
const LONG_EPISODES = 40;
const MINUTES = { film: 110, evening: 180, day: 360, weekend: 660 };
const RECENT_YEARS = 5;
const CLASSIC_UNTIL = 2005;
const HIGH_SCORE = 8;

export const minutesOf = (title: CatalogTitle): number =>
  (title.episodeCount ?? Infinity) * plainEpisode(title, 1).minutes;
const yearOf = ({ startDate }: CatalogTitle): number => parseInt(startDate ?? '');

const between = (
  kind: string,
  label: string,
  read: (title: CatalogTitle) => number,
  least: number,
  most: number,
): Limit => ({
  kind,
  label,
  fits: (title) => read(title) >= least && read(title) <= most,
});
const years = (label: string, least: number, most: number): Limit =>
  between('years', label, yearOf, least, most);
const episodes = (label: string, least: number, most: number): Limit =>
  between('length', label, ({ episodeCount }) => episodeCount ?? NaN, least, most);
const within = (minutes: number): Limit =>
  between('length', `up to ${formatDuration(minutes)}`, minutesOf, Math.min(20, minutes / 2), minutes);
const scored = (least: number): Limit =>
  between('score', `scored ${least} or more`, ({ score }) => score ?? 0, least, 10);
const FILM: Limit = { kind: 'format', label: 'a film', fits: ({ format }) => format === 'movie' };
const SERIES: Limit = {
  kind: 'format',
  label: 'a series',
  fits: ({ format, episodeCount }) => (format === 'tv' || format === 'ona') && episodeCount !== 1,
};

const AT_MOST =
  '(?:under|below|(?:less|fewer|shorter) than|at most|max(?:imum)?|up to|within|(?:no|not|nothing) (?:more than|longer than|over))';
const AT_LEAST = '(?:over|above|(?:more|longer|higher|better) than|at least|min(?:imum)?)';
const YEAR = '((?:19|20)\\d\\d)';
const DECADES = 'sixties seventies eighties nineties'.split(' ');

type Rule = [pattern: string, read: (match: string[], scale: Scale, text: string) => Limit | undefined];

/** Each takes its words out of the text, so the narrower of two that overlap stands first. */
const RULES: Rule[] = [
  ['(\\d+) ?(?:-|to|or|and) ?(\\d+) episodes?', ([, a, b]) => episodes(`${a} to ${b} episodes`, +a, +b)],
  [
    `(${AT_MOST}) (\\d+) episodes?`,
    ([, word, n]) => {
      const most = +n - Number(/^(?:under|below|less|fewer|shorter)/.test(word));
      return episodes(`up to ${most} episodes`, 2, most);
    },
  ],
  [
    `${AT_LEAST} (\\d+) episodes?|(\\d+)(?:\\+ episodes?| (?:or more|plus) episodes?| episodes? (?:or more|min(?:imum)?|at least|and up|plus))`,
    ([, a, b]) => episodes(`${a ?? b} episodes or more`, +(a ?? b), Infinity),
  ],
  ['(\\d+) or (?:less|fewer) episodes?', ([, n]) => episodes(`up to ${n} episodes`, 2, +n)],
  [
    '(\\d+)[ -]episodes?( or (?:less|fewer|under)| max(?:imum)?| tops| at (?:the )?most)?',
    ([, n, less]) => episodes(`up to ${n} episodes`, less ? 2 : +n * 0.8, +n),
  ],
  [
    '(?:1|single|one)[ -](?:season|cour)',
    () => episodes(`up to ${SHORT_EPISODES} episodes`, 2, SHORT_EPISODES),
  ],
  [`${AT_LEAST} (\\d+) hours`, ([, n]) => between('length', `over ${n} hours`, minutesOf, +n * 60, Infinity)],
  [
    `(?:${AT_MOST} )?(half an|an?|a couple(?: of)?|a few|[\\d.]+) ?(hours?|hrs?|h|min(?:ute)?s?)( and a half)?`,
    ([, n, unit, half]) => {
      const count = Number(n) || ({ h: 0.5 }[n[0]] ?? (n.includes('few') ? 3 : n.includes('couple') ? 2 : 1));
      return within((count + (half ? 0.5 : 0)) * (unit[0] === 'h' ? 60 : 1));
    },
  ],
  [
    '(?:finish|binge|through|done)(?: \\w+){0,3} (weekend|day|evening|night|tonight|sitting)|in (?:a|1|one) (weekend|day|evening|night|sitting)',
    ([, a, b]) => within({ weekend: MINUTES.weekend, day: MINUTES.day }[a ?? b] ?? MINUTES.evening),
  ],
  [
    'shorter|quicker|(?:fewer|less) episodes|too long(?<!(?:not|nothing|n.t)(?: \\w+)? too long)',
    (_, { than }) => {
      const least = Math.min(...than.map(minutesOf));
      // Shorter than one season is little but films, so there a season is enough.
      return least < SHORT_EPISODES * 24 && than.every(({ format }) => format === 'movie')
        ? within(least - 1)
        : episodes(`up to ${SHORT_EPISODES} episodes`, 1, SHORT_EPISODES);
    },
  ],
  [
    'short(?:est|ish)?|quick|brief|(?:not|nothing|\\w+n.t) (?:\\w+ ){0,2}long',
    (_, __, text) =>
      /\b(?:movie|film)/.test(text)
        ? within(MINUTES.film)
        : episodes(`up to ${SHORT_EPISODES} episodes`, 1, SHORT_EPISODES),
  ],
  [
    'long(?:er)?(?:[ -]running)?(?! (?:day|week|flight|time))|(?:lots of|more) episodes',
    () => episodes(`${LONG_EPISODES} episodes or more`, LONG_EPISODES, Infinity),
  ],

  [
    `(?:nothing (?:rated |scored )?(?:below|under) (?:an? )?|(?:rated|rating|scored?)(?: of)? (?:${AT_LEAST} )?(?:an? )?|${AT_LEAST} (?:an? )?)(\\d(?:\\.\\d+)?)(?: or (?:more|higher|above|better))?|(\\d(?:\\.\\d+)?) ?(?:\\+|or (?:higher|above|better))`,
    ([, a, b]) => scored(+(a ?? b)),
  ],
  [
    '(?:top|high(?:ly|est)?|best|well)[ -](?:rated|scor\\w+|reviewed)|acclaimed|masterpieces?|of all time|(?:the )?best',
    () => scored(HIGH_SCORE),
  ],

  [
    `(?:(this|last) season|(winter|spring|summer|fall|autumn) (?:of )?${YEAR})`,
    ([label, step, name, year], { now }) => {
      const wanted = step
        ? shiftSeason(seasonAt(now), step === 'last' ? -1 : 0)
        : { year: +year, season: name.replace('autumn', 'fall') };
      const fits = ({ startDate }: CatalogTitle): boolean => {
        const own = seasonOf(startDate);
        return own?.year === wanted.year && own.season === wanted.season;
      };
      return { kind: 'years', label, fits };
    },
  ],
  [`${YEAR} ?(?:-|to|and) ?${YEAR}`, ([, a, b]) => years(`${a} to ${b}`, +a, +b)],
  [
    `(?:(early|late) )?(?:(19|20)?(\\d)0'?s|(${DECADES.join('|')}))`,
    ([, half, century, digit, word]) => {
      const decade = word ? 6 + DECADES.indexOf(word) : +digit;
      const first = (century ? +century * 100 : decade < 3 ? 2000 : 1900) + decade * 10;
      return years(
        `from the ${half ? `${half} ` : ''}${first}s`,
        first + (half === 'late' ? 5 : 0),
        first + (half === 'early' ? 4 : 9),
      );
    },
  ],
  [
    `(?:before|pre|older than|(?:nothing|not) (?:after|newer than))(?<!(?:nothing|not) (?:before|older than))[ -]${YEAR}`,
    ([, year]) => years(`before ${year}`, 0, +year - 1),
  ],
  [
    `(after|post|newer than|since|(?:nothing|not) (?:before|older than))[ -]${YEAR}|${YEAR} (?:or (?:later|newer|after)|onwards?|and up)`,
    ([, word, a, b]) => {
      const first = +(a ?? b) + Number(/^(?:after|post|newer)/.test(word ?? ''));
      return years(`from ${first} on`, first, Infinity);
    },
  ],
  [YEAR, ([year]) => years(`from ${year}`, +year, +year)],
  [
    '(this|last) year',
    ([label, step], { now }) => {
      const year = now.getUTCFullYear() - Number(step === 'last');
      return years(`from ${label}`, year, year);
    },
  ],
  [
    '(?:last|past) (\\d+|few|couple(?: of)?) years|recent(?:ly)?|newer|newest|modern|latest|(?:not|nothing|too|less) (?:too |so )?old|new (?:anime|shows|releases)',
    ([, n], { now }) => {
      const first = now.getUTCFullYear() - (Number(n) || (n ? 3 : RECENT_YEARS));
      return years(`from ${first} on`, first, Infinity);
    },
  ],
  [
    'classics?|old[ -]school|retro|vintage|older|old',
    () => years(`up to ${CLASSIC_UNTIL}`, 0, CLASSIC_UNTIL),
  ],

  [
    '(?:currently |still |now )?airing(?<!(?:finished|done) airing)|ongoing',
    () => ({ kind: 'status', label: 'airing', fits: ({ status }) => status === 'airing' }),
  ],
  [
    '(?<=(?:a|is|s|already|something|only|fully) )(?:finished|completed?)(?: airing)?',
    () => ({ kind: 'status', label: 'finished', fits: ({ status }) => status === 'finished' }),
  ],
  ['(?:no|not an?|not|without) (?:movie|film)s?', () => SERIES],
  ['(?:no|not an?|not) (?:series|show)', () => FILM],
  [
    '(?:movie|film)s? or (?:a )?(?:series|shows?)|(?:series|shows?) or (?:a )?(?:movie|film)s?',
    () => undefined,
  ],
  ['(?:movie|film|flick)s?|feature[ -]length', () => FILM],
  ['series|tv', (_, __, text) => (/\b(?:movie|film)/.test(text) ? undefined : SERIES)],
];
const PATTERNS = RULES.map(([pattern]) => new RegExp(`\\b(?:${pattern})(?!\\w)`, 'g'));

/** The limits of age, length, score, date and format in a marked text, and the text without their words. */
export function boundsIn(text: string, scale: Scale): { limits: Limit[]; rest: string } {
  const limits = new Map<string, Limit>();
  const child = ageIn(text);
  let rest = child?.rest ?? text;
  if (child)
    limits.set('age', { kind: 'age', label: child.label, fits: ({ genres }) => suitsAge(genres, child.age) });
  for (const [at, [, read]] of RULES.entries()) {
    rest = rest.replace(PATTERNS[at], (...match: string[]) => {
      const limit = read(match, scale, text);
      if (limit && !limits.has(limit.kind)) limits.set(limit.kind, limit);
      return ' ';
    });
  }
  return { limits: [...limits.values()], rest };
}
