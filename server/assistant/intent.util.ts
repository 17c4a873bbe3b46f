import type { EpisodeRange } from '../../model/tags/episode.model.ts';

/** Stands in a message for the name of a title, whose own words ("Kill la Kill", "Skip Beat") ask nothing. */
export const TITLE_MARK = 'Title';

/** What a message asks for. All but `open` are answered from our own data. */
export type Intent =
  | { kind: 'future' | 'time' | 'recommend' | 'premise' | 'help' | 'open' }
  | { kind: 'recap'; episodes: EpisodeRange | null }
  | { kind: 'filler'; episodes: EpisodeRange | 'next' | null }
  | { kind: 'remind'; enabled: boolean }
  | { kind: 'who'; name: string };

const FATE =
  'die|dies|died|dead|alive|survives?|survived|killed|kills?|betray\\w*|traitor|evil|win|wins|lose|loses|beats?|' +
  'defeats?|marry|married|together|confess\\w*|comes? back|returns?|make it|end up|ends up|finds? out|' +
  'caught|becomes?|revealed|escapes?|leaves?|joins?|villain|killer|culprit|mastermind|murderer';
const PEOPLE_ASKED = '(?!(?:i|you|we|it|this|that|there)\\b)';

/** These read the question alone. A look at later episodes would let the refusal itself tell the answer. */
const FUTURE = [
  new RegExp(
    `(?<!why |how )\\b(?:does|do|did|is|are|was|has|can|if|whether) ${PEOPLE_ASKED}[^?.!]*\\b(?:${FATE})\\b`,
  ),
  new RegExp(`\\bwho(?:'s| \\w+){0,4} (?:${FATE})\\b`),
  /(?:^|[.,!?] |\b(?:when|how|who|what|where|and|but|so) )(?:will|won't) (?!(?:i|you|we)\b|(?:it|this) take)/,
  /\b(?:does|do|is|are) (?!(?:i|you|we)\b)[^?.!]*\b(?:ever|eventually|going to|gonna|later)\b/,
  /\bwhat(?:'s| is)? (?:happens?|comes?|going to happen) (?:next|after|later|to|at the end|in the (?:end|next|last|final|manga))/,
  /\btell me when \w+ (?:dies|gets|is)\b/,
  /\b(?:when|which episode|what episode) (?:does|do) (?!(?:i|you|we)\b|.*\b(?:air|come out)\b)|\b(?:until|till|before) \w+ (?:dies|is|gets|comes)\b/,
  new RegExp(
    `\\b(?:why|how) (?:does|do|is) ${PEOPLE_ASKED}[^?.!]*\\b(?:${FATE})\\b|\\bhow did [^?.!]* die\\b`,
  ),
  /\bhow (?:does|did|will) [^?.!]*\bend\b|\bhow (?:it|title|th\w+(?: \w+)?) ends\b|\b(?:the|happy|sad|good|bad) ending(?! (?:song|theme))|\bplot twists?\b/,
  /(?<!n't |no |not |without )\bspoil (?:me|it|the)\b|\b(?:real|true) identity\b|\bwho(?:'s| is) (?:really )?behind\b/,
];
const REMIND = /\b(?:remind(?:ers?|ing)?|notify|alert me|let me know when|tell me when)\b/;
const REMIND_OF_STORY =
  /\bremind me (?:(?:of|about) )?(?:who|what|where|why|how|the (?:plot|story))\b|\btell me when (?!.*\b(?:out|airs?|premieres?|starts)\b)/;
/** The refusal must govern the reminding: "don't forget to remind me" asks for one. */
const STOP =
  /\b(?:stop|cancel|don't|do not|no more|no longer|off|remove|delete|disable|mute)(?: (?!forget)[\w']+){0,4} (?:remind|notify|alert|let me know|tell me)|\breminders?\b.*\b(?:off|stop)\b/;
const FILLER = /\b(?:fillers?|canon|skip|skipping|skippable)\b/;
const TIME =
  /\bhow (?:long|much time|many (?:more )?(?:episodes|eps|hours))\b.*\b(?:left|finish|take|remain\w*|catch up|to go|there|is it|is this)\b|\b(?:time|episodes|much is|much do i have) (?:left|to finish)\b|\btake long\b|^how (?:long is|many (?:episodes|eps) (?:does|are|in))\b/;
const RECAP =
  /\b(?:where (?:was|am) i|where did i (?:leave|stop)|how far (?:am|was) i|(?:what|which) episode (?:am|was) i|remind me (?:of|about) the (?:plot|story)|recap|catch me up|summari[sz]e|summary|story so far|refresh my memory|what(?:'s| has)? happen(?:ed|s)(?: so far| last| in\b| on\b|\W*$))/;
const RECOMMEND =
  /\b(?:what (?:should|can|do|to) (?:i )?watch|(?:something|anything|shows?|anime|more) (?:\w+ )?(?:like|similar|to watch)|watch next|hidden gems?)\b/;
const ASKS_FOR_PICKS =
  /\b(?:recommend|suggest)\w*\b|^(?:give me|find me|show me|i want|i need|i'm looking for|looking for|any (?:good|other|more)) (?:(?!th(?:e|is|at) )[\w-]+ ){0,4}(?:anime|shows?|series|movies?|films?)\b|^(?:give me|find me|i want|i need) something\b|^what next\W*$/;
const PREMISE =
  /\bwhat(?:'s| is) (?:it|this(?: show| one| anime)?|(?: ?(?:title|season \d+|of))+) about\b|\btell me about(?: (?:title|season \d+|of))+\W*$/;
const WHO =
  /\b(?:who(?:'s| is| was| are)|tell me about|remind me who) (.{1,60}?)(?: (?:is|was|again|in .*|from .*))?\W*$/i;
const OPINION =
  /^(?:your|my|this|it|the (?:best|worst|most|\w+est|show|series|studio|director|characters|story|plot|music|cast|world|setting))\b/i;
const HELP = /^\W*(?:hi|hello|hey|help|what can you do)\W*$/;

const NUMBERS = '#?(\\d{1,5})(?: ?(?:-|–|to|through) ?(\\d{1,5}))?\\b';
const EPISODES = new RegExp(`\\b(?:episodes?|eps?\\.?|e) ?${NUMBERS}`);
const ORDINAL = /\b(\d{1,5})(?:st|nd|rd|th) ep/;
/** Where a question is about filler, a number can only be an episode's. */
const BARE_EPISODES = new RegExp(`\\b(?:is|are|skip|skipping|title) ${NUMBERS}(?! ep)`);

function episodesIn(text: string, ...patterns: RegExp[]): EpisodeRange | null {
  const match = patterns.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) return null;
  const ends = [Number(match[1]), Number(match[2] ?? match[1])];
  return { from: Math.min(...ends), to: Math.max(...ends) };
}

export function intentOf(message: string): Intent {
  const typed = message.replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim();
  const text = typed.toLowerCase();
  const episodes = episodesIn(text, EPISODES, ORDINAL);
  const wantsPicks = RECOMMEND.test(text) || ASKS_FOR_PICKS.test(text);

  if (REMIND.test(text) && !REMIND_OF_STORY.test(text)) return { kind: 'remind', enabled: !STOP.test(text) };
  if (FILLER.test(text) && !/\b(?:opening|intro|credits)\b/.test(text) && (episodes || !wantsPicks)) {
    const next = /\bnext (?:one|ep\w*)\b/.test(text) ? 'next' : null;
    return { kind: 'filler', episodes: episodes ?? episodesIn(text, BARE_EPISODES) ?? next };
  }
  if (TIME.test(text) && !/\b(?:until|till|before) (?!i\b)/.test(text)) return { kind: 'time' };
  // "Recommend one with a happy ending" asks nothing about the story under way.
  if (ASKS_FOR_PICKS.test(text)) return { kind: 'recommend' };
  if (FUTURE.some((pattern) => pattern.test(text))) return { kind: 'future' };
  if (RECAP.test(text)) return { kind: 'recap', episodes };
  if (wantsPicks) return { kind: 'recommend' };
  if (PREMISE.test(text)) return { kind: 'premise' };
  const name = WHO.exec(typed)?.[1];
  if (name && !OPINION.test(name) && name.split(' ').length <= 4) return { kind: 'who', name };
  if (episodes && /\b(?:about|happen\w*|name|title|called)\b/.test(typed)) return { kind: 'recap', episodes };
  return { kind: HELP.test(text) ? 'help' : 'open' };
}
