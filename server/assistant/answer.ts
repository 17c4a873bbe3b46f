import type { AnswerPart, LinkTarget } from '../../model/assistant/answer-part.model.ts';
import type { Checkpoint } from '../../model/shield/shield.model.ts';
import type { TitleSummary } from '../../model/titles/title.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import type { Topic } from '../thread/thread.tables.ts';

export interface Answer {
  parts: AnswerPart[];
  /** Where the viewer must be to read it. */
  opensAfter?: Checkpoint[];
  /** A model's reply as it wrote it, if the guard kept some back. */
  wording?: string;
  /** It does not give what was asked, so the message may be given back. */
  isUnanswered?: boolean;
  /** What a follow-up takes it to be about, where that is not just the title in question. */
  about?: Pick<Topic, 'titleId' | 'episodes'>;
}

type Sentence = string | false | 0 | null | undefined;

export const say = (...sentences: Sentence[]): AnswerPart => ({
  type: 'text',
  text: sentences.filter(Boolean).join(' '),
});

export const card = (title: TitleSummary, detail?: string, reasons?: string[]): AnswerPart => ({
  type: 'card',
  title: summarize(title),
  detail,
  reasons,
});

export const link = (label: string, target: LinkTarget): AnswerPart => ({ type: 'link', label, target });

export const suggest = (...messages: Sentence[]): AnswerPart => ({
  type: 'suggestions',
  messages: messages.flatMap((message) => message || []),
});

export const answer = (...parts: (AnswerPart | Exclude<Sentence, string> | '')[]): Answer => ({
  parts: parts.flatMap((part) => part || []),
});

export const noAnswer = (...parts: Parameters<typeof answer>): Answer => ({
  ...answer(...parts),
  isUnanswered: true,
});

const ALL = new Intl.ListFormat('en-GB');
const ANY = new Intl.ListFormat('en-GB', { type: 'disjunction' });

/** "A, B and C", or "A, B and 4 more" past `most`. */
export const listOf = (items: readonly string[], most = Infinity): string =>
  ALL.format(items.length > most ? [...items.slice(0, most), `${items.length - most} more`] : items);

export const choiceOf = (items: readonly string[]): string => ANY.format(items);

export const quoted = (words: string): string => `“${words}”`;

/** A part in plain words. A link has none, nor has a card whose title the text has named. */
export function wordsOfPart(part: AnswerPart): string {
  switch (part.type) {
    case 'quote':
      return part.text ? `${part.source}: ${part.text}` : `${part.source}.`;
    case 'card':
      return part.detail === undefined
        ? ''
        : [`${part.title.name} (${part.detail})`, ...(part.reasons ?? [])].join('\n• ');
    case 'suggestions':
    case 'link':
      return '';
    default:
      return part.text;
  }
}

export const titleIdsIn = (parts: readonly AnswerPart[]): string[] => [
  ...new Set(parts.flatMap((part) => ('title' in part ? part.title.id : []))),
];
