import type { Mood } from '../../../model/mood/mood.model.ts';
import { foldName } from '../../../model/titles/name-fold.util.ts';
import type { CatalogTitle } from '../../../model/titles/title.model.ts';
import { DEFAULT_SERVICES } from '../../../model/watch/services.util.ts';
import { moodFit, MOOD_FITS } from '../../mood/mood.util.ts';
import { oncePer } from '../../memo.ts';
import { FUNCTION_TERMS, termOf, termSet } from '../../shield/guard/words.util.ts';
import type { Marked } from './asking.ts';
import { CREDIT, TITLE } from './features.ts';
import { boundsIn, type Limit } from './limits.ts';
import type { NameTables } from './name-tables.ts';
import words from './wish-words.json' with { type: 'json' };

/** What a request for picks asks of a title. */
export interface Wish {
  limits: Limit[];
  /** Titles given as examples, and as examples of what is not wanted. */
  like: CatalogTitle[];
  unlike: CatalogTitle[];
  /** Services' ids, or `mine` for those that the viewer has. */
  services: string[];
  isFromPlan: boolean;
  gems?: number;
  /** Words for what it should be about. */
  subjects: string[];
  unused: string[];
}

const IDLE = termSet(words.idle);
const LONGEST_PHRASE = 4;
const REFUSAL =
  /n't\b|\b(?:no|not|non|zero|without|except|nothing|hated?|dislike|avoid|less|cannot|(?:tired|sick|enough|bored) of|(?:fed up|done) with|burn(?:t|ed) out on|(?:i see|watch) (?:1|one) more|opposite of)\b/;
/** "No more than 12" and "I haven't seen" refuse nothing. */
const NO_REFUSAL =
  /\b(?:have|has|had)(?:n't| not| never)(?: \w+)? (?:seen|watched|heard of)|\bnothing (?:to (?:watch|do)|lined up|planned|left)|\bdon't know|^\W*no\b(?=,| something| give)|\bcan't (?:sleep|decide)/g;
/** The refusal comes after what is refused. */
const REFUSED_AFTER =
  /\b((?:[\w-]+ )?[\w-]+) (?:puts? me to sleep|bores? me|(?:is|are)(?: not|n't) (?:for me|my thing)|(?:so )?anything but that)\b(?: so anything but that)?/;
const CLAUSE_END =
  /[.;!?]|\bbut\b|,(?= *(?:\S+ +){2})(?! *\S+ +(?:or|and)\b)|(?=\b(?:recommend|suggest|give me|i want|something|anything|about)\b)/;
/** How the viewer is, as opposed to how the show should be. */
const LOW_SPIRITS =
  /\b(?:i'm|i am|i feel|feeling|been) (?:\w+ ){0,2}?(?:sad|down|low|blue|tired|exhausted|stressed|anxious|lonely|depressed|sick(?! of)|ill|upset|burn(?:t|ed) out)\b(?! of)|\b(?:bad|rough|long|awful|terrible|hard|stressful) (?:day|week)\b/;
const PLAN =
  /\bplan(?:ned| to watch)?\b|\b(?:backlog|ptw|watch ?list|queue)\b|\b(?:from|on|off|of|in) my (?:own )?list\b/g;
const GEMS =
  /\b(?:hidden )?gems?\b|\b(?:obscure|underrated|overlooked|niche|(?:less|lesser|little)[ -](?:known|popular)|not (?:so |too )?(?:popular|mainstream)|nobody (?:knows|has heard|talks)\w*)\b/g;
const MAINSTREAM =
  /\b(?:popular|mainstream|famous|trending|well[ -]known|must[ -](?:watch|see)|beginners?|starter|newcomer|gateway|first anime)\b/g;
const MY_SERVICES = /\bmy (?:streaming )?(?:services?|subscriptions?|apps)\b/g;
const SUBJECT_BEFORE =
  /\b(?:about|with|involving|featuring|set in|set on|has|have|around|where|themed)\b[^,.]*$/;
const SUBJECT_AFTER = /^\W*(?:\w+ )?(?:anime|shows?|series|themed|story|stories)\b/;

type Kind = { genres: string[]; mood?: undefined } | { genres?: undefined; mood: Mood };

const stemsOf = (phrase: string): string => foldName(phrase).split(' ').map(termOf).join(' ');

/** The phrases for genres and feelings, by their stems. */
const kindsOf = oncePer(({ genres }: NameTables) => {
  const phrased = (phrases: string, kind: Kind): [string, Kind][] =>
    phrases.split(', ').map((phrase) => [stemsOf(phrase), kind]);
  const written = [
    ...Object.entries(words.genres).flatMap(([names, phrases]) =>
      phrased(phrases, { genres: names.split(', ') }),
    ),
    ...Object.entries(words.moods).flatMap(([mood, phrases]) => phrased(phrases, { mood: mood as Mood })),
  ];
  const table = Map.groupBy(written, ([stems]) => stems);
  for (const genre of genres)
    if (!table.has(stemsOf(genre))) table.set(stemsOf(genre), phrased(genre, { genres: [genre] }));
  return new Map([...table].map(([stems, rows]) => [stems, rows.map(([, kind]) => kind)]));
});

function limitOf({ genres, mood }: Kind, isRefused: boolean): Limit {
  const label = genres?.[0] ?? mood!;
  const fits = (title: CatalogTitle): boolean =>
    genres
      ? genres.some((genre) => title.genres.includes(genre))
      : moodFit(mood, title.genres) >= MOOD_FITS[isRefused ? 1 : 0];
  return isRefused
    ? { kind: label, label: `${genres ? 'no' : 'not'} ${label}`, fits: (title) => !fits(title) }
    : { kind: mood ? 'mood' : label, label, fits };
}

const anyOf = (limits: Limit[]): Limit => ({
  kind: limits[0].kind,
  label: limits.map(({ label }) => label).join(' or '),
  fits: (title) => limits.some(({ fits }) => fits(title)),
});

/** Reads a part of a message that is all wanted, or all refused. Every word becomes a limit, a subject or unused. */
function readPart(wish: Wish, part: string, isRefused: boolean, tables: NameTables): void {
  const typed = [...part.matchAll(/[\p{L}\p{N}]+(?:'\w+)?/gu)];
  const stems = typed.map(([word]) => termOf(word));
  const found: Limit[] = [];
  for (let at = 0; at < typed.length; at++) {
    const length = Array.from({ length: LONGEST_PHRASE }, (_, less) => LONGEST_PHRASE - less).find(
      (size) => at + size <= stems.length && kindsOf(tables).has(stems.slice(at, at + size).join(' ')),
    );
    const { 0: word, index } = typed[at];
    // "A happy ending" is no feeling of the whole show, and the catalogue does not tell endings.
    if (stems[at + 1] === 'end') wish.unused.push(`${word} ${typed[++at][0]}`);
    else if (length) {
      found.push(
        ...kindsOf(tables)
          .get(stems.slice(at, at + length).join(' '))!
          .map((kind) => limitOf(kind, isRefused)),
      );
      at += length - 1;
    } else if (
      !FUNCTION_TERMS.has(stems[at]) &&
      !IDLE.has(stems[at]) &&
      word !== TITLE &&
      word !== CREDIT &&
      !REFUSAL.test(word)
    ) {
      const isSubject =
        SUBJECT_BEFORE.test(part.slice(0, index)) || SUBJECT_AFTER.test(part.slice(index + word.length));
      if (isRefused) wish.unused.push(`no ${word}`);
      else (isSubject ? wish.subjects : wish.unused).push(word);
    }
  }
  wish.limits.push(...(found.length > 1 && !isRefused && / or /.test(part) ? [anyOf(found)] : found));
}

export function wishIn(
  { text: marked, mentions }: Marked,
  tables: NameTables,
  scale: Parameters<typeof boundsIn>[1],
): Wish {
  let text = marked
    .replace(NO_REFUSAL, ' ')
    .replace(REFUSED_AFTER, ' no $1,')
    .replace(
      /\banything but\b|\b(?:keep|leave)(?= (?:\w+ ){1,5}out\b)|\b(?:hold|skip|minus)(?= the\b)/g,
      'no',
    );
  const take = (pattern: RegExp): boolean => text !== (text = text.replace(pattern, ' '));
  const isFromPlan = take(PLAN);
  const gems = take(GEMS) ? 100 : take(MAINSTREAM) ? 0 : undefined;
  const services = DEFAULT_SERVICES.filter(({ name }) =>
    take(new RegExp(`\\b(?:amazon )?${foldName(name).split(' ')[0]}(?: plus| video|\\+)?`, 'g')),
  );
  const isLow = take(LOW_SPIRITS);
  const { limits, rest } = boundsIn(text, scale);
  text = rest;
  const wish: Wish = {
    ...{ limits, isFromPlan, gems, like: [], unlike: [], subjects: [], unused: [] },
    services: take(MY_SERVICES) ? ['mine'] : services.map(({ id }) => id),
  };

  const unread = [...mentions];
  for (const clause of text.split(CLAUSE_END)) {
    const at = REFUSAL.exec(clause)?.index ?? clause.length;
    for (const [part, isRefused] of [
      [clause.slice(0, at), false],
      [clause.slice(at), true],
    ] as const) {
      readPart(wish, part, isRefused, tables);
      for (const { title, credit } of unread.splice(0, part.match(/TITLE|CREDIT/g)?.length ?? 0)) {
        if (title) (isRefused ? wish.unlike : wish.like).push(title);
        if (credit) {
          const label = `${isRefused ? 'not ' : ''}${credit.factor === 'studios' ? 'by' : 'with'} ${credit.name}`;
          limits.push({
            kind: credit.factor,
            label,
            fits: (other) => other[credit.factor].includes(credit.name) !== isRefused,
          });
        }
      }
    }
  }
  if (isLow && !limits.some(({ kind }) => kind === 'mood')) limits.push(limitOf({ mood: 'cozy' }, false));
  return wish;
}

/** A wish with what a follow-up adds. Where both speak of one thing, such as length, the later holds. */
export const refinedWish = (wish: Wish, added: Wish): Wish => ({
  limits: [
    ...wish.limits.filter(({ kind }) => !added.limits.some((limit) => limit.kind === kind)),
    ...added.limits,
  ],
  like: added.like.length ? added.like : wish.like,
  unlike: [...wish.unlike, ...added.unlike],
  services: added.services.length ? added.services : wish.services,
  isFromPlan: wish.isFromPlan || added.isFromPlan,
  gems: added.gems ?? wish.gems,
  subjects: added.subjects.length ? added.subjects : wish.subjects,
  unused: added.unused,
});

const isBound = ({ kind }: Limit): boolean => ['length', 'years', 'score', 'format'].includes(kind);

/** Whether a message sets a length, date, score or format and asks for no kind of its own, as one about the last picks does. */
export function onlyNarrows(marked: Marked, tables: NameTables, now: Date): boolean {
  const { limits, like, subjects, isFromPlan } = wishIn(marked, tables, { now, than: [] });
  return limits.length > 0 && limits.every(isBound) && !like.length && !subjects.length && !isFromPlan;
}

/** Whether a message names a maker, or is little but kinds of show: "giant robots", "supernatural romance?" */
export function namesKind(marked: Marked, tables: NameTables, now: Date): boolean {
  const { limits, like, unused, subjects } = wishIn(marked, tables, { now, than: [] });
  if (like.length || /\b(?:it|this|here)\b/.test(marked.text)) return false;
  const isBare = unused.length + subjects.length < 2 && !/^(?:wh|how|is|did|does|i )/.test(marked.text);
  return marked.text.includes(CREDIT) || (isBare && limits.some((limit) => !isBound(limit)));
}
