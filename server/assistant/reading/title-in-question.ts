import { foldName } from '../../../model/titles/name-fold.util.ts';
import type { CatalogTitle } from '../../../model/titles/title.model.ts';
import type { Catalog } from '../../catalog/catalog.ts';
import { seasonIn, seasonsOf } from '../../search/season-query.ts';
import type { Asking } from './asking.ts';
import { ORDINAL, ordinalOf } from './episodes.ts';
import type { AbilityName } from './examples.ts';
import type { Mention } from './mentions.ts';

type Clues = Omit<Asking, 'title' | 'named' | 'unknownName'>;

const THE_FILM = /\b(?:the|TITLE) (?:movie|film)\b/;
const POINTER = new RegExp(
  `\\b(?:the |that )(${ORDINAL}|last|middle|top)(?: (?:one|pick|show|option|suggestion)\\b|\\W*$| (?=to|on|about))|(?:number|#) ?(\\d)\\b`,
);
const PRONOUN = /\b(?:it|its|that|they|them|he|she|him|his|her|there)\b/;
/** These are about the viewer's place, so a franchise's name means the season under way. */
const ABOUT_PROGRESS = new Set<AbilityName>([
  'filler',
  'time',
  'recap',
  'story',
  'future',
  'open',
  'behind',
  'airing',
  'change',
  'standing',
]);
const OF_STORY = new Set<string | undefined>(['recap', 'story', 'future']);
/** In these "the first one" is an episode or a season, unless picks have just been shown. */
const COUNTS_OTHERWISE = new Set<AbilityName>(['filler', 'recap', 'story', 'order', 'next']);

export const seasonNumberIn = (text: string): number | undefined => seasonIn(` ${foldName(text)}`)?.number;

/** A season of a title's franchise, counted from the entry to start with. */
export function seasonOf(catalog: Catalog, title: CatalogTitle, season: number): CatalogTitle | undefined {
  const entry = catalog
    .franchise(catalog.placement(title.id).franchiseId)
    .find(({ id }) => catalog.placement(id).isEntry);
  return seasonsOf(catalog, entry ?? title, season)[0];
}

/** "The movie" of a series: one that the story needs, else the best known. */
function filmOf(catalog: Catalog, title: CatalogTitle): CatalogTitle | undefined {
  const films = catalog
    .franchise(catalog.placement(title.id).franchiseId)
    .filter(({ format }) => format === 'movie');
  return title.format === 'movie'
    ? title
    : (films.find(({ id }) => catalog.placement(id).role === 'main') ?? films[0]);
}

/** The titles of the answer before that "the second one" or "them all" points at. */
function pointedAt({ text, earlier, ability }: Clues): CatalogTitle[] {
  const shown = earlier?.shown ?? [];
  if (earlier?.ability !== 'picks' && (shown.length < 2 || COUNTS_OTHERWISE.has(ability))) return [];
  if (
    /\b(?:them all|all (?:of )?(?:them|those|3)|both|(?:add|save|of|are) (?:them|those|these))\b/.test(text)
  )
    return shown;
  const [, word, number] = POINTER.exec(text) ?? [];
  const place = { last: shown.length, middle: 2, top: 1 }[word] ?? (word ? ordinalOf(word) : Number(number));
  return shown.slice(place - 1, place || 0);
}

/** Someone in a third season calls it by the name of the first, and a series often bears its hero's name. */
function seasonUnderWay(
  { ctx, open, watching, text, ability }: Clues,
  { title, typed }: Required<Pick<Mention, 'title' | 'typed'>>,
): CatalogTitle {
  const catalog = ctx.catalog.current;
  const { franchiseId, isEntry } = catalog.placement(title.id);
  const isOfOpinion =
    /\b(?:rat(?:e|ed|ing)|score|give|gave|seen|like|add|remove)\b|\/10/.test(text) && !/\bepisode/.test(text);
  if (!ABOUT_PROGRESS.has(ability) || isOfOpinion || watching.some((entry) => entry.title === title))
    return title;
  const bearsName = ({ name, originalName }: CatalogTitle): boolean =>
    ` ${foldName(`${name} ${originalName}`)} `.includes(` ${foldName(typed)} `);
  const own = [...(open ? [open] : []), ...watching.map((entry) => entry.title)].find((other) => {
    const placement = catalog.placement(other.id);
    return (
      other === title ||
      (placement.franchiseId === franchiseId && (isEntry ? placement.role === 'main' : bearsName(other)))
    );
  });
  return own ?? title;
}

/** The title that a message names or points at, else that of the talk so far, the open one or the current watch. */
export function titleInQuestion(clues: Clues): Pick<Asking, 'title' | 'named'> {
  const { ctx, text, mentions, earlier, open, watching, isEllipsis } = clues;
  const catalog = ctx.catalog.current;
  const mentioned = mentions.flatMap(({ title, typed }) =>
    title ? seasonUnderWay(clues, { title, typed }) : [],
  );
  const named = mentioned.length ? mentioned : pointedAt(clues);

  const talkedOf = earlier?.titleId ? catalog.find(earlier.titleId) : undefined;
  // A pick or a fact does not take "Where was I?" away from what the viewer is watching.
  const isInStep = OF_STORY.has(clues.ability)
    ? OF_STORY.has(earlier?.ability)
    : earlier?.ability !== 'picks';
  const goesOn =
    isEllipsis ||
    PRONOUN.test(text) ||
    !ABOUT_PROGRESS.has(clues.ability) ||
    watching.some(({ title }) => title === talkedOf) ||
    (isInStep && !/\b(?:i|me|my|this)\b/.test(text));
  const title = named[0] ?? (goesOn ? talkedOf : undefined) ?? open ?? watching[0]?.title ?? talkedOf;
  const season = seasonNumberIn(text);
  // Whether a season exists, or what stands before it, is a question about the franchise.
  const isOfFranchise = ['next', 'order', 'skip', 'future', 'picks'].includes(clues.ability);
  const isOfFilm = THE_FILM.test(text) && clues.ability !== 'story';
  if (!title || !(season || isOfFilm) || isOfFranchise) return { title, named };
  const meant = season ? seasonOf(catalog, title, season) : filmOf(catalog, title);
  return meant
    ? { title: meant, named: named.length ? [meant, ...named.slice(1)] : [] }
    : { title: undefined, named };
}
