import type { Story } from './story-index.util.ts';
import lists from './talk-words.json' with { type: 'json' };
import { FUNCTION_TERMS, termSet, type Word } from './words.util.ts';

export interface TalkScope extends Story {
  /** The terms of the show's studios and cast. */
  credits: ReadonlySet<string>;
  furthest: number;
  /** Whether summaries can tell a stray word from one that the story comes to use. */
  hasSummaries: boolean;
}

const setOf = (...parts: string[][]): ReadonlySet<string> => termSet(parts.flat().join(' '));
export const CRAFT = setOf(lists.craft);
/** Words for a show and for watching it, as opposed to what happens in it. */
export const VIEWING = setOf(lists.craft, lists.viewing);
export const VOCABULARY = setOf(lists.craft, lists.viewing, lists.general, lists.ahead, [...FUNCTION_TERMS]);
export const PLOT = setOf(lists.plot);
export const AHEAD = setOf(lists.ahead);
export const GRIEF = setOf(lists.grief);
export const WORLDLY_NAMES =
  termSet(`i english japanese japan western european american korean chinese french german italian british victorian
  j k tv ova ona op ed ost cgi cg dvd netflix crunchyroll studio
  season episode monday tuesday wednesday thursday friday saturday sunday`);

export const PERSONAL = /\b(?:i|me|my|you|your|we)\b|^(?:please|don't|try|grab|take|give|feel free)\b/i;
export const DEFINITE = /^(?:the|that|those)$/i;

export const isOnCraft = (words: Word[]): boolean => words.slice(0, 5).some(({ term }) => CRAFT.has(term));
