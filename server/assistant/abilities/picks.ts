import type { Card } from '../../../model/feed/feed.model.ts';
import { describeTitle } from '../../../model/titles/title-label.util.ts';
import type { CatalogTitle } from '../../../model/titles/title.model.ts';
import { isSuggestible } from '../../catalog/exclusions.util.ts';
import { matchScorer, recommend, recommendLike } from '../../feed/feed.service.ts';
import { viewerTasteOf } from '../../feed/viewer-taste.ts';
import { premisesUsing } from '../../shield/premise-search.ts';
import { watchGuide, watchLinksFor } from '../../watch/watch.service.ts';
import { answer, card, choiceOf, listOf, noAnswer, quoted, say, suggest, type Answer } from '../answer.ts';
import { AGE_CAVEAT } from '../reading/age.ts';
import type { Asking } from '../reading/asking.ts';
import { minutesOf, type Limit } from '../reading/limits.ts';
import { nameTablesOf } from '../reading/name-tables.ts';
import { refinedWish, wishIn, type Wish } from '../reading/wish.ts';

const PICKS = 3;
const REASONS = 2;
const MOST_SUBJECTS = 4;
const MOST_NAMED_WORDS = 5;

type Pick = { title: Card['title']; reasons: string[] };

export async function wishOf(asking: Asking): Promise<Wish> {
  const { ctx, refined, earlier, named, mentions, text, title } = asking;
  const tables = await nameTablesOf(ctx.catalog.current);
  const scale = { now: ctx.now(), than: earlier?.shown ?? [] };
  const wish = [...refined, asking].map((marked) => wishIn(marked, tables, scale)).reduce(refinedWish);
  const pointsAtOne =
    /\b(?:like|similar to) (?:this|it|that|the)\b|\bsimilar\b(?! to)|\b(?:this|that|same) vein\b/.test(text);
  const example = mentions.some((mention) => mention.title) ? undefined : (named[0] ?? title);
  return pointsAtOne && example ? { ...wish, like: [example] } : wish;
}

async function serviceLimit({ ctx, viewer }: Asking, ids: string[]): Promise<Limit> {
  const [linksOf, { services }] = await Promise.all([watchLinksFor(ctx, viewer), watchGuide(ctx)]);
  const names = services.filter(({ id }) => ids.includes(id)).map(({ name }) => name);
  return {
    kind: 'service',
    label: `on ${ids.includes('mine') ? 'your services' : choiceOf(names)}`,
    fits: (title) =>
      linksOf(title).some(
        ({ service, owned }) => ids.includes(owned ? 'mine' : service) || ids.includes(service),
      ),
  };
}

/** Ways to hold a title to the subjects, strictest first, and the words that no premise has. */
async function subjectLimits(
  { ctx }: Asking,
  words: string[],
): Promise<{ tries: Limit[]; unknown: string[] }> {
  const uses = await Promise.all(words.slice(0, MOST_SUBJECTS).map((word) => premisesUsing(ctx, word)));
  const known = words.filter((_, at) => uses[at]?.size);
  const among = uses.flatMap((counts) => [...counts.keys()]);
  const aboutAny: Limit = {
    among,
    kind: 'subject',
    label: `about ${choiceOf(known)}`,
    fits: ({ id }) => uses.some((counts) => counts.has(id)),
  };
  const about = (least: number): Limit => ({
    among,
    kind: 'subject',
    label: `about ${listOf(known)}`,
    fits: ({ id }) => uses.every((counts) => !counts.size || (counts.get(id) ?? 0) >= least),
  });
  return {
    tries: known.length ? [about(2), about(1), aboutAny].slice(0, known.length + 1) : [],
    unknown: words.filter((word) => !known.includes(word)),
  };
}

/** Unlike the feed, the plan may hold sequels and titles too small for a card. */
async function fromPlan(
  { ctx, viewer, text }: Asking,
  accept: Limit['fits'],
  shown: string[],
): Promise<Pick[]> {
  const [{ catalog, history }, matchOf] = await Promise.all([
    viewerTasteOf(ctx, viewer),
    matchScorer(ctx, viewer),
  ]);
  const worthOf = /\bshortest\b/.test(text)
    ? (title: CatalogTitle) => -Math.min(minutesOf(title), 1e9)
    : matchOf;
  return [...history.statuses]
    .flatMap(([id, status]) => (status === 'planned' ? (catalog.find(id) ?? []) : []))
    .filter((title) => isSuggestible(title, catalog.placement(title.id), history, ctx.now()) && accept(title))
    .map((title) => ({ title, worth: worthOf(title), wasShown: shown.includes(title.id) }))
    .sort((a, b) => Number(a.wasShown) - Number(b.wasShown) || b.worth - a.worth)
    .filter(({ wasShown }, _, [first]) => wasShown === first.wasShown)
    .slice(0, PICKS)
    .map(({ title }) => ({ title, reasons: [] }));
}

async function picksFor(asking: Asking, wish: Wish, limits: Limit[]): Promise<Pick[]> {
  const { ctx, viewer, offeredIds } = asking;
  const accept: Limit['fits'] = (title) => limits.every(({ fits }) => fits(title));
  if (wish.isFromPlan) return fromPlan(asking, accept, offeredIds);
  const shown = [...offeredIds, ...[...wish.like, ...wish.unlike].map(({ id }) => id)];
  const options = { accept, shown, among: limits.find(({ among }) => among)?.among, limit: PICKS };
  const cards = await (wish.like.length
    ? recommendLike(ctx, viewer, wish.like[0].id, options)
    : recommend(ctx, viewer, { ...options, gems: wish.gems ?? (limits.length ? 0 : undefined) }));
  return cards.map(({ title, chips }) => ({
    title,
    reasons: chips.slice(0, REASONS).map(({ text }) => text),
  }));
}

export async function picksAnswer(asking: Asking): Promise<Answer> {
  const wish = await wishOf(asking);
  const { tries, unknown } = await subjectLimits(asking, wish.subjects);
  const limits = [
    ...wish.limits,
    ...(wish.services.length ? [await serviceLimit(asking, wish.services)] : []),
  ];

  let picks: Pick[] = [];
  let subject: Limit | undefined;
  for (subject of [...tries, undefined]) {
    picks = await picksFor(asking, wish, subject ? [subject, ...limits] : limits);
    if (picks.length) break;
  }
  const [example, ...otherExamples] = wish.isFromPlan ? [undefined, ...wish.like] : wish.like;
  const unused = [
    ...wish.unused,
    ...(subject ? unknown : wish.subjects),
    ...otherExamples.map((title) => title!.name),
  ];
  const labels = [
    wish.isFromPlan && 'from your plan',
    example && `like ${example.name}`,
    wish.gems === 100 && !example && !wish.isFromPlan && 'little known',
    ...[...limits, subject].map((limit) => limit?.label),
  ].flatMap((label) => label || []);
  const asked = [...new Set(labels)].join(', ');
  const ignored = unused.length > 0 && `I couldn't use ${listOf(unused.map(quoted), MOST_NAMED_WORDS)}.`;

  if (!picks.length) {
    const hasNoServices = wish.services.includes('mine') && !asking.viewer.ownedServices.length;
    return noAnswer(
      say(
        asked ? `I found nothing new for you that fits: ${asked}.` : 'I have nothing new to offer you.',
        hasNoServices
          ? 'Choose your services in Profile first.'
          : limits.length > 1 && 'Try leaving one of those out.',
        ignored,
      ),
      suggest(asked && 'What should I watch next?'),
    );
  }
  return {
    ...answer(
      say(asked ? `My picks (${asked}):` : "Here's what I'd watch next."),
      ...picks.map(({ title, reasons }) => card(title, describeTitle(title), reasons)),
      (ignored || limits.some(({ kind }) => kind === 'age')) &&
        say(ignored, limits.some(({ kind }) => kind === 'age') && AGE_CAVEAT),
      suggest(
        'Something else',
        'Tell me about the first one',
        !wish.isFromPlan && 'Add the first one to my list',
      ),
    ),
    about: { titleId: picks[0].title.id },
  };
}
