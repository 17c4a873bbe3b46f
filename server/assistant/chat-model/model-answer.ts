import type { AnswerPart } from '../../../model/assistant/answer-part.model.ts';
import type { Catalog } from '../../catalog/catalog.ts';
import type { Passage } from '../../shield/guard/story-index.util.ts';
import { termsIn } from '../../shield/guard/words.util.ts';
import { guardStoryless, type WatchedStory } from '../../shield/watched-story.ts';
import { answer, say, type Answer } from '../answer.ts';
import { quoteOf } from '../quote.ts';
import type { Asking } from '../reading/asking.ts';
import { readThread } from '../thread.service.ts';
import { askModel } from './client.ts';
import { buildPrompt, type Note } from './prompt.util.ts';

const EARLIER_MESSAGES = 6;

const lastWatched = ({ passages, title }: WatchedStory): Passage[] =>
  passages.filter(({ titleId, episode }) => titleId === title.id && episode).slice(-1);

/** The last watched episode and the premise, then what bears on the question, then the latest of the rest. */
function* notesFor(catalog: Catalog, story: WatchedStory, question: string): Generator<Note> {
  const premise = story.passages.filter(({ titleId, episode }) => titleId === story.title.id && !episode);
  const relevant = story.matching(termsIn(question).map((term) => [term])).map(({ passage }) => passage);
  const ranked = [...lastWatched(story), ...premise, ...relevant, ...story.passages.toReversed()];
  for (const passage of new Set(ranked)) yield { ...passage, titleName: catalog.title(passage.titleId).name };
}

/** It reads the same whether or not the words behind it would spoil anything. */
const WITHHELD: AnswerPart = { type: 'withheld', text: 'My own words are hidden, in case they spoil.' };

/** The model's talk, and watched text in place of whatever it says of the story. */
export async function answerFromModel(asking: Asking, story: WatchedStory | undefined): Promise<Answer> {
  const { ctx, viewer, sent: message } = asking;
  const catalog = ctx.catalog.current;
  const thread =
    story && (await readThread(ctx, viewer.uid, { titleId: story.title.id }, EARLIER_MESSAGES + 1));
  const reply = await askModel(
    ctx,
    buildPrompt({
      question: message,
      show: story ? { name: story.title.name, watchedUpToEpisode: story.furthest } : null,
      notes: story ? notesFor(catalog, story, message) : [],
      earlierChat:
        thread?.messages.flatMap(({ role, text }) => (text && text !== message ? { role, text } : [])) ?? [],
    }),
  );

  const { talk, quotes, isWithheld } = (story?.guard ?? guardStoryless)(message, reply);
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
