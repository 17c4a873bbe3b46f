import { AHEAD, GRIEF, type TalkScope } from './talk-vocabulary.ts';

const FUTURE =
  /\b(?:will|won't|gonna|going to|about to|gets|things get|coming|soon|next|yet|ahead|ready)\b|'ll\b/i;
/** Everyday words that together point past the viewer's episode. */
const POINTING = new RegExp(
  [
    '(?:the|it|this|show|story|series|season|arc) ends?(?! of (?:the (?:day|week)|each|every))|end(?:s|ed|ings?)|end (?:up|well|badly|happily)|turns? out|end of the (?:season|arc|series|show)',
    'while (?:it|you) (?:lasts?|can)|for now|from here|down the (?:line|road)|(?<!did )not expect|(?:second|last|back) half|(?:just )?you see',
    'keep (?:an|a close|your) eyes?|attention to|in mind|seen the last|more than meets|(?:what|as) it (?:seems|looks)',
    "(?:not|never) (?:make it|last|stay|real|trust\\w*|bother|met)|just say|not say|not saying|all i(?:'ll| will| can) say",
    "there(?:'s| is| will be) an? (?:\\w+ )?(?:episode|scene|moment|arc|reason)|no one|all along|the whole time",
    '(?:last|next) (?:few )?(?:arcs?|seasons?|scene|stretch|fight|battle)|in the manga|never the same|too comfortable',
    '(?:part|scene|episode|moment|bit) where|(?:part|scene|moment|bit) when|(?:second|third|final) season|season (?:\\d|two)|time.?(?:skip|travel)',
    'turns? into|becomes? an?|actually (?:set|about|an?)|(?:was|is|.s) all (?:an?|one)|gives? away|without knowing|once you know|if i were you|new favou?rite|switch\\w* sides',
    '(?:gets?|grows?) (?:a lot |much )?(?:smaller|darker|worse)|jumps? \\w+ years',
    'coming up|not recovered|that.s all|around for|for long|more than you|only (?:looks|seems)|used to be|takes place|(?:theory|guess) is|new (?:cast|lead)',
    '(?:main|best|favou?rite|that|one) character(?! (?:design|so far))(?!.*\\?)|one of the (?:\\w+ )?(?:cast|characters|team|group)',
  ]
    .map((phrases) => `\\b(?:${phrases})\\b`)
    .join('|'),
  'i',
);
const NUMBERED = /\b(?:episodes?|eps?) (\d+|[a-z]+)/gi;
const SPELLED = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');

export function pointsAhead(text: string, terms: string[], { furthest }: TalkScope): boolean {
  const episodes = [...text.matchAll(NUMBERED)].map(([, n]) => Number(n) || SPELLED.indexOf(n.toLowerCase()));
  return (
    POINTING.test(text.replace(/n't\b/g, ' not')) ||
    terms.some((term) => AHEAD.has(term)) ||
    episodes.some((episode) => episode > furthest) ||
    (FUTURE.test(text) && terms.some((term) => GRIEF.has(term)))
  );
}
