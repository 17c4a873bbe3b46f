// The catalogue has no age ratings, so genres stand in for them, and every answer that relies on this says so.
const ADULT = 18;
const TEEN = 13;
/** Below this age, only what was made for children will do. */
const TWEEN = 11;
const UNSAID_CHILD = 7;

const NOT_FOR_TEENS = [
  'Hentai',
  'Erotica',
  'Ecchi',
  'Harem',
  'Gore',
  'Horror',
  'Seinen',
  'Josei',
  'Organized Crime',
];
const NOT_FOR_CHILDREN = [
  ...NOT_FOR_TEENS,
  ...['Psychological', 'Suspense', 'Thriller', 'Survival', 'Military', 'Demons', 'Vampire', 'Avant Garde'],
  ...['Love Polygon', 'Reverse Harem', 'Delinquents', 'High Stakes Game'],
];
const FOR_TWEENS = ['Kids', 'Sports', 'Iyashikei', 'Pets', 'Childcare'];

const YEARS =
  /\b(\d{1,2})[ -]?(?:years?[ -]?olds?|y\/?o|yrs?(?: old)?)\b|\b(?:aged?|(?:s?he|who)(?:'s| is)|(?:son|daughter|kid|niece|nephew|brother|sister|child) is|kids are) (\d{1,2})\b/g;
const CHILD =
  /\b(?:kids?|child(?:ren)?|toddlers?|preschoolers?|sons?|daughters?|nieces?|nephews?|grand(?:son|daughter|kid)s?|(?:little|younger|baby) (?:brother|sister|cousin|ones?)|family|all ages)\b/g;
const GROWN = /\b(?:teens?|teenagers?|parents|mum|mom|dad|grand(?:ma|pa|mother|father))\b/g;

/** The age of the youngest viewer that a marked text speaks of, and the text without those words. */
export function ageIn(text: string): { age: number; label: string; rest: string } | undefined {
  const ages = [...text.matchAll(YEARS)].map(([, a, b]) => Number(a ?? b));
  const rest = text.replace(YEARS, ' ').replace(CHILD, ' ').replace(GROWN, ' ');
  if (ages.length) {
    const age = Math.min(...ages);
    return age < ADULT ? { age, label: `for age ${age}`, rest } : undefined;
  }
  if (/(?:n't|\bnot|\bno|\bnothing)\b(?: \w+){0,2} (?:kids?|children)\b/.test(text)) return undefined;
  if (text.match(CHILD)) return { age: UNSAID_CHILD, label: 'for children', rest };
  return text.match(GROWN) ? { age: TEEN, label: 'nothing graphic', rest } : undefined;
}

export const genresAgainst = (genres: readonly string[], age: number): string[] =>
  genres.filter((genre) => (age < TEEN ? NOT_FOR_CHILDREN : NOT_FOR_TEENS).includes(genre));

export function suitsAge(genres: readonly string[], age: number): boolean {
  const needed = age < TWEEN ? ['Kids'] : age < TEEN ? FOR_TWEENS : genres;
  return !genresAgainst(genres, age).length && genres.some((genre) => needed.includes(genre));
}

export const AGE_CAVEAT = 'The catalogue has no age ratings, so I go by genre: have a look first.';
