import type { CatalogTitle } from '../../../model/titles/title.model.ts';
import type { Context } from '../../context.ts';
import type { Viewer } from '../../profile/profile.tables.ts';
import type { Asking, Earlier, Marked } from './asking.ts';
import { changesIn, isQuestion } from './changes.ts';
import { classify, type Guess } from './classifier.ts';
import type { AbilityName } from './examples.ts';
import { markedText, mentionsIn, type Mention, type NameScope } from './mentions.ts';
import { nameTablesOf, type NameTables } from './name-tables.ts';
import { settingOf } from './setting.ts';
import { normalised } from './spelling.ts';
import { titleInQuestion } from './title-in-question.ts';
import { namesKind, onlyNarrows } from './wish.ts';

/** Below this score a message is an open one. */
const LEAST_SCORE = 0.15;
const SURE_SCORE = 0.5;
/** Of the titles under way, only the latest go by any word of their names. */
const NEAR_TITLES = 30;
/** In these a name is a character's or a subject, unless a word before it makes it a title. */
const TITLE_INTRODUCERS: Partial<Record<AbilityName, RegExp>> = {
  story: /^(?:in|from)$/,
  future: /^(?:in|of|from)$/,
  cast: /^(?:in|of|for)$/,
  open: /^(?:in|on)$/,
  change:
    /^(?:|\w+ed|\w+ing|add|drop|rate|give|gave|log|mark|put|save|set|move|plan|start|remove|delete|take|pause|resume|quit|seen|saw|of|on|in|for|with|and)$/,
  picks: /^(?:like[ds]?|to|as|loved?|enjoyed|adored|hated|finished|watched|after|miss|into|than|of)$/,
};
/** These need no title, so a strange word in them is no unknown one. */
const TITLELESS = new Set<AbilityName>([
  'picks',
  'more',
  'week',
  'shelf',
  'stats',
  'help',
  'thanks',
  'open',
  'story',
  'future',
  'again',
]);

/** The clause that a message ends on, if it asks something of its own: "my friend liked it, who made it". */
const LAST_QUESTION =
  /(?<=\S)(?:[,.;!?]| but| and| so| anyway|(?= what's| who's)) +(?:anyway )?((?:what|which|who|when|where|how|is|are|does|do|can|any|got any)\b[^,.;!?]{8,})\W*$/;
/** How a message opens that carries on from the one before, and how much that speaks for the same ability. */
const CARRIES_ON = /^(?:and|but|what about|how about|same)\b/;
const CARRYING_WEIGHT = 0.3;

/** The likeliest ability that the message and the talk so far allow. */
function abilityOf(text: string, earlier: Earlier | undefined): Guess {
  const clause = LAST_QUESTION.exec(text)?.[1];
  const ofClause = clause ? classify(clause) : undefined;
  const guesses = classify(text)
    .map(({ ability, score: whole }) => {
      const score = ofClause
        ? (whole + ofClause.find((guess) => guess.ability === ability)!.score) / 2
        : whole;
      const carriesOn = score >= LEAST_SCORE && ability === earlier?.ability && CARRIES_ON.test(text);
      return { ability, score: score + (carriesOn ? CARRYING_WEIGHT : 0) };
    })
    .sort((a, b) => b.score - a.score);
  const isOrder = !isQuestion(text) && changesIn(text).length > 0;
  const best = guesses.find(({ ability }) =>
    ability === 'again' ? !!earlier : ability !== 'change' || isOrder,
  )!;
  // A report of progress is in the words of a question about it.
  if (isOrder && best.ability === 'behind') return { ...best, ability: 'change' };
  if (best.score >= LEAST_SCORE) return best;
  // What sounds like an order and is none is answered with the orders, ready to tap.
  return guesses[0].ability === 'change' && guesses[0].score > 2 * LEAST_SCORE
    ? guesses[0]
    : { ...best, ability: 'open' };
}

/** Whether doubtful words may be a second title, beside one that is not in doubt. */
const standsBeside = ({ title, typed, after }: Mention): boolean =>
  /\p{Lu}/u.test(typed) ||
  (title!.popularity > 500_000 &&
    /^(?:|or|and|vs|versus|than|before|after|then|like|to|is|add|drop|rate|skip)$/.test(after));

function read(
  message: string,
  scope: NameScope,
  earlier: Earlier | undefined,
): Marked & Guess & { strange: Mention[] } {
  const all = mentionsIn(message, scope);
  const attempt = (mentions: Mention[]): ReturnType<typeof read> => {
    const text = markedText(message, mentions);
    return {
      message,
      text,
      mentions,
      strange: all.filter((other) => !mentions.includes(other)),
      ...abilityOf(text, earlier),
    };
  };
  const sure = attempt(all.filter(({ isSure }) => isSure));
  if (!sure.strange.some(({ title }) => title)) return sure;

  const isFirm = ({ isSure, typed }: Mention): boolean => isSure || typed.includes(' ');
  const hasTitle = (beside: Mention): boolean =>
    all.some((other) => other.title && (other.isSure || (isFirm(other) && !isFirm(beside))));
  const bold = attempt(
    all.filter(
      (mention) => mention.isSure || (mention.title && (!hasTitle(mention) || standsBeside(mention))),
    ),
  );
  // "Does Ace die?" and "Is Monster any good?" differ in what the rest of the words make of the name.
  const asName = sure.ability === 'again' ? (earlier?.ability as AbilityName) : sure.ability;
  const introducers =
    TITLE_INTRODUCERS[bold.ability] ??
    (sure.score * 1.3 > bold.score ? TITLE_INTRODUCERS[asName] : undefined);
  // In "Sounds good, save it" the first word is no title, though there are titles so called.
  return introducers
    ? attempt(
        all.filter(
          ({ isSure, title, after }) =>
            isSure || (title && introducers.test(after) && (after || !/\b(?:it|this|that)\b/i.test(message))),
        ),
      )
    : bold;
}

/** The classifier knows no genres or dates, so a message that is made of them may be taken for one of these. */
const MAY_NARROW = new Set<AbilityName>(['picks', 'change', 'open', 'next']);
const MAY_NAME_KIND = new Set<AbilityName>(['open', 'facts', 'story', 'advice']);

function asPicks(
  ability: AbilityName,
  marked: Marked & Pick<Guess, 'score'>,
  { tables, now, isAfterPicks }: { tables: NameTables; now: Date; isAfterPicks: boolean },
): AbilityName | undefined {
  const mayNarrow = isAfterPicks && MAY_NARROW.has(ability) && !changesIn(marked.text).length;
  if (mayNarrow && onlyNarrows(marked, tables, now)) return 'more';
  const isTalk = ability === 'open' && marked.score > SURE_SCORE;
  return MAY_NAME_KIND.has(ability) && !isTalk && namesKind(marked, tables, now) ? 'picks' : undefined;
}

/** Works out what a message asks for, and of which title. */
export async function readMessage(
  ctx: Context,
  viewer: Viewer,
  sent: string,
  open: CatalogTitle | undefined,
): Promise<Asking> {
  const catalog = ctx.catalog.current;
  const [setting, tables] = await Promise.all([settingOf(ctx, viewer.uid, open?.id), nameTablesOf(catalog)]);
  const { earlier, watching } = setting;
  const near = [
    ...(open ? [open] : []),
    ...watching.slice(0, NEAR_TITLES).map(({ title }) => title),
    ...(earlier?.shown ?? []),
  ];
  const scope = { catalog, tables, near };
  const { ability: first, strange, ...marked } = read(normalised(sent), scope, earlier);

  const isAfterPicks = earlier?.ability === 'picks';
  const guessed = asPicks(first, marked, { tables, now: ctx.now(), isAfterPicks }) ?? first;
  const isEllipsis =
    guessed === 'again' ||
    (guessed === 'more' &&
      !!earlier &&
      !isAfterPicks &&
      ['filler', 'recap', 'shelf'].includes(earlier.ability));
  const followed = isEllipsis ? (earlier?.ability as AbilityName) : guessed;
  // "What about the second one?" asks after a pick, and "What about a film?" for others.
  const isOfPick = isEllipsis && isAfterPicks && /TITLE|\bone\b/.test(marked.text);
  const ability = isOfPick ? 'advice' : followed === 'more' ? 'picks' : followed;
  const refines =
    isEllipsis ||
    (isAfterPicks && (guessed === 'more' || (guessed === 'picks' && CARRIES_ON.test(marked.text))));
  const refined =
    refines && earlier ? earlier.messages.map((message) => read(message, scope, undefined)) : [];

  const clues = { ctx, viewer, sent, open, ...setting, ...marked, strange, ability, refined, isEllipsis };
  const found = titleInQuestion(clues);
  const unknown =
    found.named.length || TITLELESS.has(ability)
      ? undefined
      : strange.find(({ title, after }) => !title && (ability !== 'cast' || /^(?:in|of)$/.test(after)));
  return { ...clues, ...found, unknownName: unknown?.typed };
}
