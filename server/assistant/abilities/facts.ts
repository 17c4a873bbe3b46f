import { formatDuration } from '../../../model/tags/time-to-finish.util.ts';
import { describeDate } from '../../../model/time/date-label.util.ts';
import { countOf, describeTitle } from '../../../model/titles/title-label.util.ts';
import type { CatalogTitle } from '../../../model/titles/title.model.ts';
import { cardFor } from '../../feed/cards.ts';
import { sourcesFor } from '../../feed/feed.service.ts';
import { standingsOf } from '../../list/list.service.ts';
import { synopsisFor } from '../../shield/gate.ts';
import { watchLinksFor } from '../../watch/watch.service.ts';
import { answer, card, link, listOf, noAnswer, say, suggest, type Answer } from '../answer.ts';
import { quoteOf, shortened } from '../quote.ts';
import { AGE_CAVEAT, ageIn, genresAgainst } from '../reading/age.ts';
import type { AskingOf } from '../reading/asking.ts';
import { minutesOf } from '../reading/limits.ts';
import { describeStanding } from './my-list.ts';

const MOST_GENRES = 6;
const MOST_ACTORS = 8;
const MOST_COMPARED = 3;
const PREMISE_CHARACTERS = 480;
const UNSAID_AGE = 10;

const scoreOf = ({ score }: CatalogTitle): string | false =>
  score !== null && `Viewers score it ${score} out of 10.`;

function lengthOf(title: CatalogTitle): string | false {
  const { episodeCount, episodeMinutes } = title;
  if (!episodeCount)
    return !!episodeMinutes && `An episode runs ${episodeMinutes} minutes, and their number isn't known yet.`;
  if (episodeCount === 1) return !!episodeMinutes && `It runs ${formatDuration(episodeMinutes)}.`;
  return `It has ${countOf(episodeCount, 'episode')}${episodeMinutes ? ` of ${episodeMinutes} minutes, ${formatDuration(minutesOf(title))} in all` : ''}.`;
}

/** All the facts are few, so all are given, with the one that was asked for first. */
function factsOf(title: CatalogTitle, text: string): string[] {
  const { name, originalName, studios, startDate, genres, status, format, popularity } = title;
  const facts: [asked: RegExp, fact: string | false][] = [
    [/studio|made|animat|produc|CREDIT/, studios.length > 0 && `It was made by ${listOf(studios, 3)}.`],
    [
      /when|year|old|releas/,
      !!startDate &&
        `${status === 'upcoming' ? 'It is due' : 'It came out'}${startDate.length === 10 ? ' on' : ' in'} ${describeDate(startDate)}${status === 'airing' ? ', and is still airing' : ''}.`,
    ],
    [/episode|long|short|minute/, lengthOf(title)],
    [/scor|rat(?:ed|ing)|good|review|think|better/, scoreOf(title)],
    [/genre|kind|type|^is /, genres.length > 0 && `Its genres are ${listOf(genres, MOST_GENRES)}.`],
    [/popular/, /popular/.test(text) && `${countOf(popularity, 'member')} have it on their lists.`],
    [/name|called/, /name|called/.test(text) && `Its original name is ${originalName}.`],
  ];
  const sorted = facts.toSorted(([a], [b]) => Number(b.test(text)) - Number(a.test(text)));
  return [
    `${name} is a ${format === 'movie' ? 'film' : title.episodeCount === 1 ? 'single episode' : 'series'}.`,
    ...sorted.flatMap(([, fact]) => fact || []),
  ];
}

function comparison(titles: CatalogTitle[], text: string): Answer {
  const measures: [RegExp, string, (title: CatalogTitle) => number][] = [
    [/short/, 'shorter', (title) => -minutesOf(title)],
    [/long|more episodes/, 'longer', minutesOf],
    [/older|first/, 'older', ({ startDate }) => -Date.parse(startDate ?? '')],
    [/newer/, 'newer', ({ startDate }) => Date.parse(startDate ?? '')],
    [/popular/, 'more popular', ({ popularity }) => popularity],
    [/./, 'scored higher', ({ score }) => score ?? NaN],
  ];
  const [, word, measure] = measures.find(([asked]) => asked.test(text))!;
  const ranked = titles.slice(0, MOST_COMPARED).sort((a, b) => measure(b) - measure(a));
  const detailOf = (title: CatalogTitle): string =>
    [describeTitle(title), title.score && `scored ${title.score}`].filter(Boolean).join(' · ');
  return answer(
    measure(ranked[0]) > measure(ranked[1]) && say(`${ranked[0].name} is ${word}.`),
    ...ranked.map((title) => card(title, detailOf(title))),
  );
}

export function factsAnswer({ title, named, text }: AskingOf): Answer {
  return named.length > 1 ? comparison(named, text) : answer(say(...factsOf(title, text)), card(title));
}

export function castAnswer({ title, text, strange, mentions }: AskingOf): Answer {
  const { name, voiceActors } = title;
  if (!voiceActors.length) return noAnswer(say(`The catalogue has no cast for ${name}.`));
  const actor = mentions.find(({ credit }) => credit?.factor === 'voiceActors')?.credit?.name;
  return answer(
    say(
      actor && `${actor} is ${voiceActors.includes(actor) ? '' : 'not '}among those that I know of.`,
      `The cast of ${name}, leads first: ${listOf(voiceActors, MOST_ACTORS)}.`,
      (strange.length > 0 || /\b(?:voices|plays|voice of)\b/.test(text)) &&
        "The catalogue doesn't say who plays whom.",
    ),
    card(title),
  );
}

export const crewAnswer = ({ title, text }: AskingOf): Answer =>
  noAnswer(
    say(
      "The catalogue doesn't say: it has no staff, songs, dubs or source books.",
      ...factsOf(title, text).slice(0, 3),
    ),
    card(title),
  );

export async function whereAnswer({ ctx, viewer, title, named }: AskingOf): Promise<Answer> {
  const linksOf = await watchLinksFor(ctx, viewer);
  const titles = named.length > 1 ? named.slice(0, MOST_COMPARED) : [title];
  const parts = titles.flatMap((one) => {
    const links = [...Map.groupBy(linksOf(one), ({ service }) => service).values()].map(([first]) => first);
    if (!links.length)
      return [say(`${one.name} is not streaming in your region, as far as I know.`), card(one)];
    return [
      say(`${one.name} is on ${listOf(links.map(({ serviceName }) => serviceName))} in your region.`),
      card(one),
      ...links.map(({ serviceName, url }) => link(`Watch on ${serviceName}`, { to: 'stream', url })),
    ];
  });
  return answer(...parts);
}

export async function premiseAnswer({ ctx, viewer, title, text }: AskingOf): Promise<Answer> {
  const { synopsis, synopsisHidden, synopsisRequires } = await synopsisFor(ctx, viewer.uid, title.id);
  if (synopsisHidden)
    return answer(
      say(`The premise of ${title.name} would spoil what comes before it, which you haven't finished yet.`),
      card(title),
      suggest(`${title.name} watch order`),
    );
  if (!synopsis)
    return answer(say(...factsOf(title, text), 'The catalogue has no premise for it.'), card(title));
  const premise = shortened(
    { titleId: title.id, episode: 0, name: null, text: synopsis.split('\n')[0] },
    PREMISE_CHARACTERS - title.name.length,
  );
  const standing = synopsisRequires.length
    ? await standingsOf(ctx.db, viewer.uid, [title.id, ...synopsisRequires])
    : [];
  return {
    ...answer(card(title, describeTitle(title)), quoteOf(ctx.catalog.current, premise, title)),
    opensAfter: [...standing].map(([titleId, { furthest }]) => ({ titleId, episode: furthest })),
  };
}

export function suitableAnswer({ title, text }: AskingOf): Answer {
  const { name, genres } = title;
  const against = genresAgainst(genres, ageIn(text)?.age ?? UNSAID_AGE);
  const verdict = against.length
    ? `${name} is probably not suitable: it's tagged ${listOf(against)}.`
    : genres.includes('Kids')
      ? `${name} is made for children.`
      : `${name} isn't made for small children, but nothing in its genres warns against it${genres.length ? `: ${listOf(genres, MOST_GENRES)}` : ''}.`;
  return answer(say(verdict, AGE_CAVEAT), card(title));
}

export async function adviceAnswer(asking: AskingOf): Promise<Answer> {
  const { ctx, viewer, title, named, text } = asking;
  if (named.length > 1) return comparison(named, text);
  const [sources, standings] = await Promise.all([
    sourcesFor(ctx, viewer),
    standingsOf(ctx.db, viewer.uid, [title.id]),
  ]);
  const standing = standings.get(title.id);
  const reasons = cardFor(title, sources, 0).chips.map((chip) => chip.text);
  return answer(
    say(
      standing && describeStanding(title, standing),
      scoreOf(title),
      reasons.length ? "Here's what speaks for it." : 'Nothing in your ratings speaks for it yet.',
    ),
    card(title, describeTitle(title), reasons),
    standing?.status === 'watching'
      ? suggest('How long is left?', `Drop ${title.name}`)
      : suggest(`What is ${title.name} about?`, !standing && `Add ${title.name} to my list`),
  );
}
