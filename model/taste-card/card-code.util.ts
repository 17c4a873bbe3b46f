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

/** The code in a scanned link or in typed text, in any case and spacing; null if there is none. */
export function parseCardCode(text: string): string | null {
  const code = text
    .replace(LINK_START, '')
    .toUpperCase()
    .replace(/[\s–-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE.test(code) ? code : null;
}
