import { termSet } from './words.util.ts';

const anyOf = (...patterns: string[]): RegExp => new RegExp(`\\b(?:${patterns.join('|')})\\b`, 'i');

/** Wording that points past the present episode, whoever it is about. */
export const FORESHADOWING = anyOf(
  '(?<!always )(?:ends?|winds?) up',
  'turns? out',
  'go(?:es)? on to',
  'in the end|by the end(?! of the (?:day|week|weekend|month))|at the (?:very )?end|at (?:one|some) point|down the (?:line|road)|from here on',
  'eventually|ultimately|later on|much later|before long|soon enough|sooner or later|one day|someday',
  '(?:later|future|upcoming|coming|final) (?:few )?(?:arcs?|seasons?|act|stretch|scene|battle|fight|duel)',
  '(?:later|future|upcoming) episodes?|second half|the finale|in the manga',
  '(?:the|happy|sad|tragic|bittersweet) ending(?! (?:song|theme|credits|sequence))|ends? (?:well|badly|happily|in tears)|send-off|never the same',
  "(?:holds?|learns?|reveals?) the truth|suspicious of (?:him|her)|should(?:n't)? (?:be suspicious|trust)|going to break your",
  "there(?:'s| is| will be) an? (?:\\w+ )?(?:episode|scene|moment|arc|twist|reveal)",
  '(?:just )?wait (?:until|till|for)|just (?:you )?wait',
  "let's just say|all i(?:'ll| will| can) say|not saying|(?:won't|can't) say (?:more|why)|spoiler alert",
  'keep (?:an|a close|your) eyes? on|pay (?:close )?attention to|keep \\w+ in mind',
  "too attached|too comfortable|while (?:it|he|she|they|you) (?:lasts?|can)|while (?:he|she|they)(?:'s|'re) (?:around|here)|brace yourself|tissues",
  'seen the last of|more than meets|(?:who|what|as) (?:he|she|they|it) (?:seems?|appears?)',
  "(?:doesn't|don't|won't|does not|will not) (?:make it|last|survive|stay)",
);

/** The future tense: harmless about the viewer's evening, telling about a character. */
export const FUTURE = anyOf(
  "(?!who'll)\\w+'ll|(?<!who )will|won't|gonna",
  "(?:is|are|\\w+'s|\\w+'re) (?:going|about) to",
  'ever (?:gets?|faces?|meets?|\\w+s)',
  '(?:next|last) (?:few )?(?:arcs?|seasons?|stretch)|episodes? left|by episode|soon|later|for now|yet to|once (?:he|she|they)',
);

/** The future tense with a subject other than the speaker, the viewer or the show as a whole. */
export const PREDICTION = /(?<!\b(?:I|you|it|that|this) )\b(?:will|(?:is|are) (?:going|about) to)\b/i;

/** An opening that confirms or denies. */
export const VERDICT =
  /^\W*(?:yes|yep|yeah|nope|no(?=\W*$|,)|correct|exactly|indeed|absolutely|definitely|sadly|unfortunately|not (?:quite|yet|exactly)|(?:good|great|nice) (?:guess|catch|instincts?)|(?:you|that)(?:'re|'s| are| is) (?:right|wrong|correct|close|on ?to))\b/i;

/** Wording that unmasks someone. */
export const UNMASKING = anyOf(
  "(?:is|are|was|were|isn't|wasn't|\\w+'s) (?:actually|really|secretly|in fact) (?:an?|the|his|her|one|\\w+'s)",
  '(?:is|are|was|were) the ones? (?:who|that|behind)',
  'all along|the whole time|from the (?:very )?(?:start|beginning)|behind (?:it all|everything)',
  '(?:real|true) (?:identity|name|villain|culprit|mastermind|form|self|father|mother)',
  "(?:is not|isn't) (?:human|dead|real|who)",
  'only pretending|in disguise',
);

export const DEATH = termSet(`
  die dies died dying dead death kill murder slay slain slaughter assassinate execute execution perish fatal fatally
  sacrifice suicide funeral grave corpse massacre demise eaten devour
`);

/** Turns of fate, by kind. Any word of a kind bears out any other. */
export const FATES: readonly ReadonlySet<string>[] = [
  DEATH,
  termSet('alive revive resurrect reborn'),
  termSet('betray betrayal traitor mole defect backstab treachery mastermind culprit impostor'),
  termSet('marry married marriage wedding pregnant kiss confess propose'),
];

/** Family ties, by kind. */
export const KINSHIPS: readonly ReadonlySet<string>[] = [
  'father dad mother mom mum parent son daughter',
  'brother sister sibling twin',
  'grandfather grandmother grandpa grandma grandson granddaughter',
  'uncle aunt cousin nephew niece',
  'wife husband fiance fiancee',
  'descendant ancestor heir reincarnation clone',
].map(termSet);

/** The work of a show's makers. */
export const CRAFT = termSet(`
  animation animator author composer director directing dub mangaka music opening performance score song
  soundtrack studio
`);

/** Words for a show and for watching it, as opposed to what happens in it. */
export const VIEWING = termSet(`
  author mangaka performance
  amazing awesome beautiful gorgeous hilarious imagery impressive lovely stunning stylish
  background narrator novel tag mystery plot character tonight worth
  adaptation anime animation animator appeal arc art atmosphere audio binge breather canon cast
  charm cinematography classic colour comedy comfort composer costume cour design dialogue direction director
  drama dub dubbed enjoy entertaining episode fan favourite filler film franchise fun genre glad halfway
  headphones humour jazz manga marathon mood movie music opening pace pacing premise production question
  rating recap recommend rewatch rush scene score screen season series session show skip song sound soundtrack
  spoil spoiler story storytelling studio style sub subbed subtitle suggest theme theory tone track viewer
  viewing visual voice watch weekend writing
`);

/** Capitalised words that name nothing in a story. */
export const WORLDLY_NAMES = termSet(`
  english japanese japan western tv ova ona op ed ost cgi cg dvd blu netflix crunchyroll studio season episode
  two three four five six seven eight nine ten eleven twelve twenty hundred thousand
  part canon mixed filler monday tuesday wednesday thursday friday saturday sunday
`);
