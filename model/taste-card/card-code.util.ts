/** Crockford's base 32, which leaves out the letters that look like digits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 12;

export const NOT_A_CODE =
  "That isn't a taste card code. A code has 12 letters and digits, such as 7K2M-9QXD-4TBA.";

const LINK_START = 'animewatch://compare?code=';
const CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

export const formatCardCode = (code: string): string => code.replace(/(.{4})(?=.)/g, '$1-');

/** What the QR holds: a link, so that a phone's own camera opens Compare too. */
export const cardLinkOf = (code: string): string => LINK_START + code;

const readCode = (typed: string): string | null => {
  const code = typed
    .toUpperCase()
    .replace(/[\s\p{Dash}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE.test(code) ? code : null;
};

/** Each place in a message where three groups of four stand as words of their own. Places may overlap. */
const IN_MESSAGE = /(?:^|[^\w/-])(?=([\da-z]{4}([ \p{Dash}]?)[\da-z]{4}\2[\da-z]{4})(?![\w-]))/giu;

/** Ordinary words can spell a code too, so a place counts by its digits, capitals and dashes. */
const codeMarksIn = (place: string): number => place.replace(/[a-z ]/g, '').length;
const MIN_MARKS = 2;

/** The code in a scanned link, in a pasted message or typed alone, in any case; null if there is none. */
export function parseCardCode(text: string): string | null {
  const plain = text.normalize('NFKC').replace(LINK_START, ' ');
  const [likeliest] = [...plain.matchAll(IN_MESSAGE)]
    .map(([, place = '']) => place)
    .filter((place) => codeMarksIn(place) >= MIN_MARKS && readCode(place))
    .sort((a, b) => codeMarksIn(b) - codeMarksIn(a));
  return readCode(likeliest ?? plain);
}
