/** A name as words, without case, accents, letter width or punctuation: "Pokémon!" is "pokemon". */
export function foldName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Whether a folded name holds each word of a folded query, in any order. */
export function holdsWords(name: string, query: string): boolean {
  return query.split(' ').every((word) => name.includes(word));
}
