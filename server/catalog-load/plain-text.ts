import { decodeHTMLStrict } from 'entities';

// Only tags that sources use count as markup. An HTML parser would also drop a name such as <Infinite Dendrogram>.
const ATTRIBUTES = String.raw`(?:\s+[\w-]+=(?:"[^"<>]*"|'[^'<>]*'|[^\s"'<>]+))*\s*/?`;
const tag = (names: string): RegExp => new RegExp(`</?(?:${names})${ATTRIBUTES}>`, 'gi');

const LINE_BREAK = new RegExp(`${tag('br').source}\\n?`, 'gi');
const BLOCK_TAG = tag('p|div|ul|ol|li|hr|h[1-6]|blockquote|center');
const INLINE_TAG = tag('a|b|i|u|s|em|strong|span|small|sub|sup|font|img|cite|del|strike');
const FORUM_TAG = /\[\/?(?:b|i|u|s|center|(?:url|color|size)(?:=[^\][]*)?)\]/gi;

/** A source's text without its HTML and forum tags, and with its entities as the characters that they stand for. */
export function plainText(written: string): string {
  if (!/[<&[\r]/.test(written)) return written;
  const bare = written
    .replace(/\r\n?/g, '\n')
    .replace(LINE_BREAK, '\n')
    .replace(BLOCK_TAG, '\n\n')
    .replace(INLINE_TAG, '')
    .replace(FORUM_TAG, '')
    .replace(/\n{3,}/g, '\n\n');
  return decodeHTMLStrict(bare);
}
