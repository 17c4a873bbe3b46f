import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';

import type { Shelf, Standing } from '../../../model/list/list.model.ts';
import { SHELF_NAMES, shelfOf } from '../../../model/list/shelf.util.ts';
import { formatDuration } from '../../../model/tags/time-to-finish.util.ts';
import { countOf } from '../../../model/titles/title-label.util.ts';
import type { CatalogTitle, TitleSummary } from '../../../model/titles/title.model.ts';
import { viewerTasteOf } from '../../feed/viewer-taste.ts';
import { standingsOf } from '../../list/list.service.ts';
import { listEntries } from '../../list/list.tables.ts';
import { readStats } from '../../list/stats.service.ts';
import { eachOf, gradually } from '../../steps.ts';
import { answer, card, link, listOf, say, suggest, type Answer } from '../answer.ts';
import type { Asking, AskingOf } from '../reading/asking.ts';
import { nameTablesOf } from '../reading/name-tables.ts';
import { wishIn } from '../reading/wish.ts';

const MOST_CARDS = 3;
const MOST_LINES = 8;
const LIBRARY_LINK = link('Open the Library', { to: 'library' });
const SHELF_WORDS: [Shelf, RegExp][] = [
  ['onHold', /\bhold\b|\bpaused?\b/],
  ['dropped', /\bdrop|\b(?:give|gave|given) up\b|\b(?:quit|abandon|bail|ditch|dnf|binned)/],
  [
    'planned',
    /\bplan|\bbacklog\b|\bwatch ?list\b|\bqueue\b|\bptw\b|\b(?:want|meant|meaning) to watch\b|\b(?:some ?day|later|saved|lined up|to.watch)\b/,
  ],
  [
    'watching',
    /\bwatching\b|\bmiddle of\b|\b(?:going|on the go|ongoing|currently|partway|halfway)\b|\bin progress\b|n't (?:i )?finished|\bunfinished\b|\bstarted\b/,
  ],
  ['completed', /\bcomplete|\bfinish|\bseen\b|\bwatched\b/],
];

type Entry = Standing & { title: CatalogTitle };

const placeIn = ({ episodeCount }: TitleSummary, { progress }: Standing): string =>
  `episode ${progress}${episodeCount ? ` of ${episodeCount}` : ''}`;

export function describeStanding(title: TitleSummary, standing: Standing): string {
  const { name } = title;
  const { progress, rating } = standing;
  const at = progress ? `, at ${placeIn(title, standing)}` : '';
  const sentence = {
    watching: progress
      ? `You're watching ${name}${at}.`
      : `${name} is under Watching, with no episode logged yet.`,
    onHold: `You have ${name} on hold${at}.`,
    planned: `${name} is on your list as Planned.`,
    completed: `You've completed ${name}.`,
    dropped: `You dropped ${name}${at}.`,
  }[shelfOf(standing)];
  return rating ? `${sentence} You rated it ${rating} out of 10.` : sentence;
}

export async function standingAnswer({ ctx, viewer, title, text }: AskingOf): Promise<Answer> {
  const standing = (await standingsOf(ctx.db, viewer.uid, [title.id])).get(title.id);
  if (!standing)
    return answer(
      say(`No, ${title.name} is not on your list.`),
      card(title),
      suggest(`Add ${title.name} to my list`),
    );
  const isGoingOn = standing.status === 'watching' && standing.progress !== title.episodeCount;
  const isWhole = title.status === 'finished' && title.episodeCount;
  const toGo = isWhole ? `, with ${title.episodeCount! - standing.progress} to go` : '';
  return answer(
    say(
      describeStanding(title, standing),
      !standing.rating && /\brat(?:e|ed|ing)\b|\bscore|\bgive\b/.test(text) && "You haven't rated it.",
      isGoingOn && `Episode ${standing.progress + 1} is next${toGo}.`,
    ),
    card(title),
  );
}

/** The best rated first. */
const entriesOf = async ({ ctx, viewer }: Asking): Promise<readonly Entry[]> =>
  (await viewerTasteOf(ctx, viewer)).entries;

function listing(lead: string, entries: readonly Entry[]): Answer {
  const detailOf = (entry: Entry): string =>
    [
      entry.status === 'watching' && entry.progress
        ? placeIn(entry.title, entry)
        : SHELF_NAMES[shelfOf(entry)],
      entry.rating && `rated ${entry.rating}`,
    ]
      .filter(Boolean)
      .join(', ');
  const lines = entries.slice(0, MOST_LINES).map((entry) => `${entry.title.name} (${detailOf(entry)})`);
  const rows =
    entries.length > MOST_CARDS
      ? [say(lines.join('\n'))]
      : entries.map((entry) => card(entry.title, detailOf(entry)));
  return {
    ...answer(
      say(lead),
      ...rows,
      entries.length > MOST_LINES && say(`And ${entries.length - MOST_LINES} more.`),
      entries.length > MOST_CARDS && LIBRARY_LINK,
    ),
    about: { titleId: entries[0]?.title.id },
  };
}

function byRating(entries: readonly Entry[], text: string): Answer | undefined {
  const rated = entries.slice(0, entries.findLastIndex(({ rating }) => rating) + 1);
  if (/n't (?:i )?rated|\bunrated\b|not rated/.test(text)) {
    const unrated = entries.filter(({ rating, status }) => !rating && status === 'completed');
    return listing(`You have ${countOf(unrated.length, 'completed title')} with no rating.`, unrated);
  }
  const [, before = '', number, after = ''] =
    /(?:\b(?:rated?|g[ia]ven?|scored?|my)\b(?! top)\D*?)(above |over |below |under |at least )?(?:an? )?(\d+)(s| or \w+|\+)?/.exec(
      text.replace(/\btop \d+/, 'top'),
    ) ?? [];
  if (number) {
    const signs = /above|over/.test(before)
      ? [1]
      : /below|under/.test(before)
        ? [-1]
        : /least|\+|high|more|above|better/.test(before + after)
          ? [0, 1]
          : /low|less|below/.test(after)
            ? [-1, 0]
            : [0];
    const found = rated.filter(({ rating }) => signs.includes(Math.sign(rating! - Number(number))));
    return listing(
      `You rated ${countOf(found.length, 'title')} ${before}${number}${after === 's' ? '' : after}.`,
      found,
    );
  }
  const isWorst = /\b(?:worst|lowest|least|hated?)\b/.test(text);
  if (!isWorst && !/\b(?:best|top|number (?:1|one)|highest|fav\w*|most|loved?)\b(?! recent)/.test(text))
    return undefined;
  if (!rated.length) return answer(say("You haven't rated anything yet."));
  const ranked = isWorst ? rated.toReversed() : rated;
  const firstLesser = ranked.findIndex(({ rating }) => rating !== ranked[0].rating);
  const equals = firstLesser < 0 ? ranked.length : firstLesser;
  const count =
    Number(/\btop (\d+)/.exec(text)?.[1]) ||
    (/\b(?:are|shows|titles|favou?rites)\b/.test(text) ? Math.max(equals, MOST_CARDS) : equals);
  return listing(`Your ${isWorst ? 'lowest' : 'highest'} rated:`, ranked.slice(0, count));
}

async function latestAnswer({ ctx, viewer }: Asking, isFinished: boolean): Promise<Answer> {
  const { uid, titleId, status, progress, furthest, rating, loggedAt, updatedAt } = listEntries;
  const [row] = await ctx.db
    .select({ titleId, status, progress, furthest, rating })
    .from(listEntries)
    .where(
      and(
        eq(uid, viewer.uid),
        isFinished ? eq(status, 'completed') : and(isNotNull(status), sql`${progress} > 0`),
      ),
    )
    .orderBy(desc(sql`coalesce(${loggedAt}, ${updatedAt})`))
    .limit(1);
  const title = row && ctx.catalog.current.find(row.titleId);
  if (!title) return answer(say(`You haven't ${isFinished ? 'completed' : 'logged'} anything yet.`));
  return {
    ...answer(
      say(`The latest is ${title.name}.`, describeStanding(title, { ...row, status: row.status! })),
      card(title),
    ),
    about: { titleId: title.id },
  };
}

export async function shelfAnswer(asking: Asking): Promise<Answer> {
  const { ctx, text, named, watching } = asking;
  if (named.length === 1) return standingAnswer({ ...asking, title: named[0] });
  const shelf = SHELF_WORDS.find(([, words]) => words.test(text))?.[0];
  if (/\b(?:last|latest|recently)\b/.test(text)) return latestAnswer(asking, /finish|complete/.test(text));

  const wish = wishIn(asking, await nameTablesOf(ctx.catalog.current), { now: ctx.now(), than: [] });
  const limits = wish.limits.filter(
    ({ kind, label }) => !['score', 'status'].includes(kind) && label !== 'a series',
  );
  const entries: Entry[] = [];
  await gradually(
    eachOf(
      await entriesOf(asking),
      (entry) => limits.every(({ fits }) => fits(entry.title)) && entries.push(entry),
    ),
  );
  const which = limits.length ? ` (${limits.map(({ label }) => label).join(', ')})` : '';
  const rated = byRating(entries, text);
  if (rated) return rated;
  if (!entries.length)
    return answer(say(`Your list has nothing yet${which}.`), suggest('What should I watch next?'));

  const shelves = Map.groupBy(entries, shelfOf);
  const places = new Map(watching.map(({ title }, at) => [title.id, at]));
  const placeOf = ({ title }: Entry): number => places.get(title.id) ?? places.size;
  const underWay = shelves.get('watching')?.sort((a, b) => placeOf(a) - placeOf(b)) ?? [];
  if (shelf) {
    const own = shelves.get(shelf) ?? [];
    return listing(`You have ${countOf(own.length, 'title')} under ${SHELF_NAMES[shelf]}${which}.`, own);
  }
  const counts = [...shelves].map(([name, own]) => `${own.length} ${SHELF_NAMES[name].toLowerCase()}`);
  const all = underWay.concat(entries.filter((entry) => shelfOf(entry) !== 'watching'));
  return listing(`Your list has ${countOf(all.length, 'title')}${which}: ${listOf(counts)}.`, all);
}

export async function statsAnswer(asking: Asking): Promise<Answer> {
  const { ctx, viewer, text } = asking;
  const { episodes, minutes, completed, meanRating, genres } = await readStats(ctx, viewer.uid);
  if (!episodes) return answer(say("You haven't logged anything yet."));
  const seen = /\bstudio/.test(text) ? (await entriesOf(asking)).filter(({ progress }) => progress > 0) : [];
  const [studio] = [
    ...Map.groupBy(
      seen.flatMap(({ title }) => title.studios),
      (name) => name,
    ),
  ].sort(([, a], [, b]) => b.length - a.length);
  return answer(
    say(
      studio && `Your most watched studio is ${studio[0]}.`,
      `You've watched ${countOf(episodes, 'episode')}, in ${formatDuration(minutes)}, and completed ${countOf(completed, 'title')}.`,
      meanRating && `Your average rating is ${meanRating.toFixed(1)}.`,
      genres.length > 0 && `You watch ${listOf(genres.slice(0, MOST_CARDS).map(({ label }) => label))} most.`,
    ),
    link('Open your stats', { to: 'stats' }),
  );
}
