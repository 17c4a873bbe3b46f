import type { AnswerPart } from '../../model/assistant/answer-part.model.ts';
import type { TitleSummary } from '../../model/titles/title.model.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { sentencesOf } from '../shield/guard/sentences.util.ts';
import type { Passage } from '../shield/guard/story-index.util.ts';
import { quoted } from './answer.ts';

/** A watched passage with its source. One from another title than `about` names that title. */
export function quoteOf(catalog: Catalog, passage: Passage, about: TitleSummary | undefined): AnswerPart {
  const { titleId, episode, name, text } = passage;
  const place = episode ? `Episode ${episode}` : 'The premise';
  const of = titleId === about?.id ? '' : ` of ${catalog.title(titleId).name}`;
  const source = `${place}${of}${name && !of ? `, ${quoted(name)}` : ''}`;
  return { type: 'quote', titleId, episode, source, text: text ?? '' };
}

/** A passage's opening sentences, within a length. A first sentence that is longer is cut at a word. */
export function shortened(passage: Passage, mostCharacters: number): Passage {
  const whole = passage.text ?? '';
  if (whole.length <= mostCharacters) return passage;
  const sentences = sentencesOf(whole);
  const count = sentences.findIndex((_, at) => sentences.slice(0, at + 1).join(' ').length > mostCharacters);
  const text = count
    ? sentences.slice(0, count < 0 ? undefined : count).join(' ')
    : `${whole.slice(0, whole.lastIndexOf(' ', mostCharacters))}…`;
  return { ...passage, text };
}
