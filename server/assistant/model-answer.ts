import { buildPrompt, type Note } from './prompt.util.ts';
import { withheldNote } from './wording.util.ts';
import type { Passage } from '../shield/guard/story-index.util.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { storylessGuard, type WatchedStory } from '../shield/watched-story.ts';
import type { AnswerFacts, Asking } from './answer.ts';
import { modelFailure, modelSentences } from './chat-model.ts';
import { nearestEpisode } from './story-answers.ts';
import { readThread } from './thread.service.ts';

const EARLIER_MESSAGES = 6;

const lastWatched = ({ passages, title }: WatchedStory): Passage[] =>
  passages.filter(({ titleId, episode }) => titleId === title.id && episode).slice(-1);

/** The last watched episode and the premise, then what bears on the question, then the latest of the rest. */
function* notesFor(catalog: Catalog, story: WatchedStory, question: string): Generator<Note> {
  const premise = story.passages.filter(({ titleId, episode }) => titleId === story.title.id && !episode);
  const ranked = [
    ...lastWatched(story),
    ...premise,
    ...story.relevantTo(question),
    ...story.passages.toReversed(),
  ];
  for (const passage of new Set(ranked)) yield { ...passage, titleName: catalog.title(passage.titleId).name };
}

/** It follows the question, since a choice made by the withheld sentence would hint at that sentence. */
function passageInstead(story: WatchedStory, question: string): Passage | undefined {
  return nearestEpisode(story, question) ?? lastWatched(story).find(({ text }) => text);
}

/** Streams the model's answer for as long as the guard passes it. What follows a doubted sentence leans on it. */
export async function answerFromModel(asking: Asking, story: WatchedStory | undefined): Promise<AnswerFacts> {
  const { ctx, viewer, message, say } = asking;
  const thread =
    story && (await readThread(ctx, viewer.uid, { titleId: story.title.id }, EARLIER_MESSAGES + 1));
  const prompt = buildPrompt({
    question: message,
    show: story ? { name: story.title.name, watchedUpToEpisode: story.furthest } : null,
    notes: story ? notesFor(ctx.catalog.current, story, message) : [],
    earlierChat:
      thread?.messages.flatMap(({ role, text }) => (text && text !== message ? { role, text } : [])) ?? [],
  });

  const doubtAbout = story ? story.guard(message) : storylessGuard(message);
  let hasSpoken = false;
  for await (const sentence of modelSentences(ctx, prompt)) {
    if (doubtAbout(sentence)) {
      say(withheldNote(hasSpoken, story?.furthest ?? 0, story && passageInstead(story, message)));
      return { opensAfter: story?.opensAfter, withheld: true };
    }
    say(hasSpoken ? sentence : sentence.trimStart());
    hasSpoken = true;
  }
  if (!hasSpoken) throw modelFailure();
  return { opensAfter: story?.opensAfter };
}
