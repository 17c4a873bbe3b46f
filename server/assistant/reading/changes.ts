import type { Shelf } from '../../../model/list/list.model.ts';
import { FUNCTION_TERMS, termOf } from '../../shield/guard/words.util.ts';
import { isAskingPhrase } from './classifier.ts';
import { episodesIn, spanOf } from './episodes.ts';
import { TITLE } from './features.ts';

/** What a message asks to be done to one entry. */
export interface Change {
  /** Which of the message's titles, by position. With none named, 0 is the title in question. */
  titleAt: number;
  shelf?: Shelf | 'removed';
  /** Given the entry's progress and the latest episode out. */
  progress?: (now: number, latest: number) => number;
  /** NaN if a rating is asked for with no number. */
  rating?: number;
}

const POLITE =
  /^(?:(?:hey|hi|ok|okay|so|and|please|pls),? )*(?:(?:can|could) you (?:please |just )?|(?:would|will) you please )(?!tell|say|check|show|see|let|remind|confirm)/;
const ASKS =
  /(?:^|[.,;!] ?|^(?:so|ok|hey|wait) |\b(?:and|but) )(?:what|which|who|when|where|why|how|is|are|am|was|were|do(?! not|n't)|does|did|have|has|should|shall|can|could|would|will|may)(?:'s|n't|s)?\b(?! not)/;
const ASKS_WITHIN =
  /\b(?:what's|who's|how (?:many|much|long|do)|(?:should|did|do|have|am|can) i|is (?:it|that|there|TITLE))\b|(?<!\ball)\b(?: or not| or nah| right| correct|n't (?:i|it))\W*$/;
/** A clause with one of these reports nothing as done, and orders nothing. */
const HEDGE =
  /n't\b|'ll\b|\b(?:not|never|might|maybe|perhaps|should|probably|think(?:ing)?|planning|(?<!you )to (?:log|mark|rate|drop|add|remove|finish|start|see|quit)|considering|tempted|almost|nearly|will|gonna|going to|about to|if|once|before|when|whether|wish|wonder\w*|hope|tomorrow|(?<!plan )to watch(?= \d| episode)|need to|have to|want to (?:finish|watch episode|start|see episode))\b/;
/** A number logs nothing without a word that reports it as seen, or orders it logged. */
const LOGGING =
  /\+|\b(?:watched|rewatched|saw|seen|binged|did|finish(?:ed)?|completed?|done|log(?:ged)?|mark|record|register|tick|check|cross|set|update|bump|lower|raise|move|put|add|plus|count|note|change|make|correct|fix|progress|reached|made it|(?:got|went|sat|powered|blew) (?:through|to|up to)|knocked|caught up|episodes? (?:in|deep)|up to|(?:i'm|i am|now|we're|currently)(?: \w+)? (?:on|at)|down)\b/;
/** These are said of a part of a show, or of how it goes. */
const OF_A_PART =
  /\b(?:fight|scene|arc|opening|ending|music|soundtrack|animation|art|that episode|finale)s? (?:is|was|gets)\b|\b(?:episode|season|quality|trailer)(?: \w+)? drop|\bdrop\w* off\b/;
const OF_OTHERS =
  /^\W*(?:my (?!rating|score|progress|list|plan)|he|she|they|everyone|people|someone|you|critics)\b/;

const SHELVES: [NonNullable<Change['shelf']>, RegExp][] = [
  ['watching', /\b(?:off hold|resume|unpause)\b/],
  ['removed', /\b(?:remove|delete|get rid of)\b|\btake .*\boff\b/],
  ['onHold', /\bon.hold\b|\b(?:paused?|park|shelve|a break from)\b/],
  [
    'dropped',
    /\b(?:drop(?:ped|ping)?|abandon(?:ed|ing)?|quit(?:ting)?|ditch(?:ed|ing)?|bail(?:ed|ing)? on|bin(?:ned|ning)?|dnf|(?:give|gave|giving|given) up|stopped watching)\b/,
  ],
  [
    'planned',
    /\b(?:plan(?:ned)?|watch ?list|backlog|ptw|queue|bookmark|(?:for|watch) later)\b|\bwant to watch\b.*\blater\b/,
  ],
  [
    'completed',
    /\b(?:finish(?:ed)?|complete(?:d)?|done|wrapped up|(?:as|i've|have|already) (?:seen|watched)|all of|whole thing)\b|\b(?:watched|saw|binged) (?:TITLE|it|this)\b/,
  ],
  ['watching', /\b(?:start(?:ed|ing)?|begun|began|picked up|watching)\b/],
  [
    'planned',
    /\b(?:add|save|put|stick|chuck|throw|pop)\b.*\blist\b|^\W*(?:\w+ )?(?:add|save)\b|\b(?:to|on) my list\b/,
  ],
];

/** "I'm done with it" may mean finished or fed up, and Completed would lift the shield. */
const DONE_WITH = /\b(?:i'm|i am) (?:\w+ )?(?:done|finished|through) with (?!episode)/;
const PRAISE = /\b(?:loved?|great|amazing|good|finally|mark)\b|\/ ?10/;

/** A question never changes anything. "Can you add it?" is an order. */
export const isQuestion = (text: string): boolean =>
  !POLITE.test(text) && (text.includes('?') || ASKS.test(text) || ASKS_WITHIN.test(text));

const RATING = [
  /(\d+(?:\.\d+)?) ?(?:\/|out of) ?(10|5|100)\b/,
  /\b(?:rat(?:e|ed|ing)|scor(?:e|ed)|g[ia]ve|gets)\b.*?(?<!episode |season |\d)(\d+(?:\.\d+)?)\b(?! (?:more|episodes?))/,
  /\b(?:an?|solid|easy|strong|perfect|decent|weak) (\d+(?:\.\d+)?)\b(?! (?:more|episodes?))|(\d+) stars?/,
];

function ratingIn(clause: string): { rating: number; rest: string } | undefined {
  const match = RATING.map((pattern) => pattern.exec(clause)).find(Boolean);
  if (!match) return /^\W*(?:please )?rate\b/.test(clause) ? { rating: NaN, rest: '' } : undefined;
  const scale = match[0].includes('star') ? 10 : Number(match[2] ?? 10);
  const number = match[1] ?? match[2];
  const at =
    match.index + match[0].indexOf(number, match[0].length - number.length - (match[1] && match[2] ? 12 : 7));
  return {
    rating: (Number(number) * 10) / scale,
    rest: clause.slice(0, at) + clause.slice(match.index + match[0].length),
  };
}

function progressIn(clause: string): Change['progress'] {
  if (
    /\b(?:caught up|up to date|(?:latest|newest|today's|tonight's|this week's) (?:episode|one))\b/.test(
      clause,
    )
  )
    return (now, latest) => Math.max(latest, now);
  const [, more, plus] =
    /(?<!(?:first|episode|season|to|-) ?)\b(\d+) (?:more|episodes?)\b|(?:\+ ?|\b(?:plus|by|another|next) )(\d+)\b/.exec(
      clause,
    ) ?? [];
  const isTotal = /\b(?:so far|in total|total|in|into|deep|only)\b/.test(clause) && !/\bmore\b/.test(clause);
  if (more ?? plus) return (now) => (isTotal && more ? 0 : now) + Number(more ?? plus);
  if (/\b(?:last|final) episode\b/.test(clause) && /\b(?:finish|final)/.test(clause))
    return (_, latest) => latest;
  const last = /\d|\b(?:first|second|third|\w+th) episode/.test(clause)
    ? spanOf(episodesIn(clause.replace(/\blast (?:night|time)/, ''), { progress: 0 }))?.to
    : undefined;
  if (last !== undefined) return () => last;
  const isOneMore =
    /\b(?:next (?:episode|one)|another|(?:one|1) more|an episode|(?:plus|by) one|(?:that|this|the) episode)\b|^\W*log (?:TITLE|it)\W*$/.test(
      clause,
    );
  return isOneMore ? (now) => now + 1 : undefined;
}

/** The changes that a marked message orders or reports as done, each title's together. */
export function changesIn(text: string): Change[] {
  const changes: Change[] = [];
  let titles = 0;
  let previous: Omit<Change, 'titleAt'> = {};
  // Neither "episodes 4, 5 and 6" nor "TITLE and TITLE" is parted.
  for (const whole of text
    .replace(POLITE, '')
    .split(
      /(?<!\d)\.|\.(?!\d)|[;!?]|(?:,| and | but | then )(?!(?<=\d\D+) ?(?:and )?\d+\b(?! ?\/| out))(?!(?<=TITLE\W*(?:and )?) ?(?:and )?TITLE)/,
    )) {
    const own = whole.split(TITLE).length - 1;
    const places = own ? Array.from({ length: own }, (_, at) => titles + at) : [Math.max(0, titles - 1)];
    titles += own;
    // In "drop it I can't stand it" the order is over before the reason begins.
    const clause = whole.replace(/(?<=(?:TITLE|\bit|\bthis)) (?:i|it's|because|cos|cause)\b.*/, '');
    if (DONE_WITH.test(clause) && !PRAISE.test(text)) continue;
    if (HEDGE.test(clause) || OF_OTHERS.test(clause) || OF_A_PART.test(clause)) continue;
    const { rating, rest = clause } = ratingIn(clause) ?? {};
    const progress = LOGGING.test(text) ? progressIn(rest) : undefined;
    const named = SHELVES.find(([, pattern]) => pattern.test(rest))?.[0];
    // "Finished episode 3" and "add an episode" log, and move nothing.
    const isOfEpisode =
      progress ||
      (named === 'completed' &&
        /\bepisode \d/.test(text) &&
        !/TITLE/.test(rest) &&
        /\b(?:watched|saw|seen)\b/.test(rest));
    const shelf =
      isOfEpisode && (named === 'completed' || named === 'planned' || named === 'watching')
        ? undefined
        : named;
    const found = {
      ...(shelf && { shelf }),
      ...(progress && { progress }),
      ...(rating !== undefined && { rating }),
    };
    previous = Object.keys(found).length
      ? found
      : /^\W*TITLE(?: too| as well)?\W*$/.test(clause)
        ? previous
        : {};
    for (const titleAt of Object.keys(previous).length ? places : []) {
      const change = changes.find((other) => other.titleAt === titleAt);
      if (change) Object.assign(change, previous);
      else changes.push({ titleAt, ...previous });
    }
  }
  return changes;
}

/** The words that stand where a title would, right after the verb of an order, and ask nothing. */
export const strayWordsIn = (text: string): string[] =>
  [
    ...text.matchAll(
      /\b(?:add|drop(?:ped)?|rate|give|log|mark|finished|completed|remove|start(?:ed)?|watched|of|put|save) (?:the |an? )?([a-z]+)/g,
    ),
  ]
    .map(([, word]) => word)
    .filter((word) => !isAskingPhrase(word) && !FUNCTION_TERMS.has(termOf(word)));
