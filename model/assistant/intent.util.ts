/** What a message asks for. All but `open` are answered from our own data. */
export type Intent =
  | { kind: 'future' | 'time' | 'recommend' | 'help' | 'open' }
  | { kind: 'recap'; episode: number | null }
  | { kind: 'filler'; episode: number | 'next' | null }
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
  /\bhow (?:does|did|will) [^?.!]*\bend\b|\b(?:the|happy|sad|good|bad) ending(?! (?:song|theme))|\bplot twists?\b/,
  /(?<!n't |no |not |without )\bspoil (?:me|it|the)\b|\b(?:real|true) identity\b|\bwho(?:'s| is) (?:really )?behind\b/,
];
const REMIND = /\b(?:remind(?:ers?|ing)?|notify|alert me|let me know when|tell me when)\b/;
const REMIND_OF_STORY =
  /\bremind me (?:who|what|where|why|how)\b|\btell me when (?!.*\b(?:out|airs?|premieres?|starts)\b)/;
const STOP = /\b(?:stop|cancel|don't|no more|turn off|remove|disable)\b/;
const FILLER = /\b(?:fillers?|canon|skip|skippable)\b/;
const TIME =
  /\bhow (?:long|much time|many (?:more )?(?:episodes|eps|hours))\b.*\b(?:left|finish|take|remain\w*|catch up|to go|there|is it|is this)\b|\b(?:time|episodes) (?:left|to finish)\b|^how (?:long is|many (?:episodes|eps) (?:does|are|in))\b/;
const RECAP =
  /\b(?:where (?:was|am) i|where did i (?:leave|stop)|recap|catch me up|summari[sz]e|summary|story so far|refresh my memory|what(?:'s| has)? happen(?:ed|s)(?: so far| last| in\b|\W*$))/;
const RECOMMEND =
  /\b(?:recommend\w*|suggest\w*|what (?:should|can|do|to) (?:i )?watch|(?:something|anything|shows?|anime|more) (?:\w+ )?(?:like|similar|to watch)|watch next|hidden gems?)\b/;
const WHO =
  /\b(?:who(?:'s| is| was| are)|tell me about|remind me who) (.{1,60}?)(?: (?:is|was|again|in .*|from .*))?\W*$/i;
const OPINION =
  /^(?:your|my|this|it|the (?:best|worst|most|\w+est|show|series|studio|director|characters|story|plot|music|cast|world|setting))\b/i;
const HELP = /^\W*(?:hi|hello|hey|help|what can you do)\W*$/;

export function intentOf(message: string): Intent {
  const typed = message.replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim();
  const text = typed.toLowerCase();
  const number = /\b(?:episode|ep\.?|e) ?#?(\d{1,5})\b/.exec(text)?.[1];
  const episode = number === undefined ? null : Number(number);

  if (REMIND.test(text) && !REMIND_OF_STORY.test(text)) return { kind: 'remind', enabled: !STOP.test(text) };
  if (FILLER.test(text) && !/\b(?:opening|intro|credits)\b/.test(text) && !RECOMMEND.test(text)) {
    const bare = /\b(?:is|skip) (\d{1,5})\b/.exec(text)?.[1];
    const next = /\bnext (?:one|ep\w*)\b/.test(text) ? 'next' : null;
    return { kind: 'filler', episode: episode ?? (bare ? Number(bare) : next) };
  }
  if (TIME.test(text) && !/\b(?:until|till|before) (?!i\b)/.test(text)) return { kind: 'time' };
  if (FUTURE.some((pattern) => pattern.test(text))) return { kind: 'future' };
  if (RECAP.test(text)) return { kind: 'recap', episode };
  if (RECOMMEND.test(text)) return { kind: 'recommend' };
  const name = WHO.exec(typed)?.[1];
  if (name && !OPINION.test(name) && name.split(' ').length <= 4) return { kind: 'who', name };
  if (episode !== null && /\b(?:about|happen\w*|name|title|called)\b/.test(text))
    return { kind: 'recap', episode };
  return { kind: HELP.test(text) ? 'help' : 'open' };
}
