import type { AnswerPart } from '../../../model/assistant/answer-part.model.ts';
import type { Catalog } from '../../catalog/catalog.ts';
import type { Passage } from '../../shield/guard/story-index.util.ts';
import { termsIn } from '../../shield/guard/words.util.ts';
import { guardStoryless, type WatchedStory } from '../../shield/watched-story.ts';
import { answer, say, type Answer } from '../answer.ts';
import { quoteOf } from '../quote.ts';
import type { Asking } from '../reading/asking.ts';
import { askModel } from './client.ts';
import { buildPrompt, type Note } from './prompt.util.ts';

/** A small model answers earlier questions again and copies earlier answers, so it gets one only to say who is meant. */
const THIRD_PERSON = /\b(?:he|she|him|her|his|they|them|that)\b/i;

/** For a season that is not begun, the last of the one before. */
function lastWatched({ passages, title }: WatchedStory): Passage[] {
  const episodes = passages.filter(({ episode }) => episode);
  const own = episodes.filter(({ titleId }) => titleId === title.id);
  return (own.length ? own : episodes).slice(-1);
}

/** The last watched episode, then what bears on the question and the premise, then the latest of the rest. */
function* notesFor(
  catalog: Catalog,
  story: WatchedStory,
  question: string,
  isTalk: boolean,
): Generator<Note> {
  const premise = story.passages.filter(({ titleId, episode }) => titleId === story.title.id && !episode);
  const relevant = story.matching(termsIn(question).map((term) => [term])).map(({ passage }) => passage);
  // Given the story, a small model retells it whatever it is asked.
  const ranked = [
    ...lastWatched(story),
    ...(isTalk ? [] : [...relevant.slice(0, 3), ...premise, ...relevant, ...story.passages.toReversed()]),
  ];
  for (const passage of new Set(ranked)) yield { ...passage, titleName: catalog.title(passage.titleId).name };
}

/** It reads the same whether or not the words behind it would spoil anything. */
const WITHHELD: AnswerPart = { type: 'withheld', text: 'My own words are hidden, in case they spoil.' };

/** The model's talk, and watched text in place of whatever it says of the story. */
export async function answerFromModel(asking: Asking, story: WatchedStory | undefined): Promise<Answer> {
  const { ctx, earlier, sent: message } = asking;
  const catalog = ctx.catalog.current;
  const guard = story?.guard ?? guardStoryless;
  const isTalk = !guard('', message).isWithheld;
  const reply = await askModel(
    ctx,
    buildPrompt({
      question: message,
      isTalk,
      show: story ? { name: story.title.name, watchedUpToEpisode: story.furthest } : null,
      notes: story ? notesFor(catalog, story, message, isTalk) : [],
      earlierQuestion: THIRD_PERSON.test(message) ? earlier?.messages.at(-1) : undefined,
    }),
  );

  const { talk, quotes, isWithheld } = guard(message, reply);
  const isEmpty = !talk.length && !quotes.length;
  const shown = isEmpty && story ? lastWatched(story).filter(({ text }) => text) : quotes;
  return {
    ...answer(
      talk.length > 0 && say(...talk),
      shown.length > 0 && say("From what you've watched:"),
      ...shown.map((passage) => quoteOf(catalog, passage, story?.title)),
      isWithheld && WITHHELD,
    ),
    opensAfter: story?.opensAfter,
    wording: isWithheld ? reply : undefined,
    isUnanswered: isEmpty,
  };
}
