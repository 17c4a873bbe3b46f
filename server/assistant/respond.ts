import { intentOf, type Intent } from '../../model/assistant/intent.util.ts';
import { ABILITIES, cannotAnswer, futureRefusal, WHICH_TITLE } from '../../model/assistant/wording.util.ts';
import type { CatalogTitle } from '../../model/title.model.ts';
import { watchedStoryFor } from '../shield/watched-story.ts';
import type { Answer, AnswerFacts, Asking } from './answer.ts';
import { fillerAnswer, recommendAnswer, remindAnswer, timeLeftAnswer } from './list-answers.ts';
import { answerFromModel } from './model-answer.ts';
import { nearestEpisode, recapAnswer, whoAnswer } from './story-answers.ts';
import { subjectOf } from './subject.ts';

/** What a message asks, and of which title. */
export interface Reading {
  intent: Intent;
  title: CatalogTitle | undefined;
}

export async function readMessage(
  { ctx, viewer, message }: Omit<Asking, 'say'>,
  open: CatalogTitle | undefined,
): Promise<Reading> {
  const intent = intentOf(message);
  if (intent.kind === 'recommend' || intent.kind === 'help') return { intent, title: open };
  // A character may share a name with some other title.
  const text = intent.kind === 'who' && open ? message.replace(intent.name, '') : message;
  return { intent, title: await subjectOf(ctx, viewer.uid, text, open) };
}

/** The answer from our own data; null if the question is an open one. */
async function ownAnswer(asking: Asking, { intent, title }: Reading): Promise<Answer | null> {
  const { ctx, viewer } = asking;
  if (intent.kind === 'open') return null;
  if (intent.kind === 'help') return { text: ABILITIES };
  if (intent.kind === 'recommend') return recommendAnswer(asking, title);
  if (!title) return { text: intent.kind === 'future' ? futureRefusal(0) : WHICH_TITLE };
  if (intent.kind === 'filler') return fillerAnswer(asking, title, intent.episode);
  if (intent.kind === 'time') return timeLeftAnswer(asking, title);
  if (intent.kind === 'remind') return remindAnswer(asking, title, intent.enabled);

  const story = await watchedStoryFor(ctx, viewer.uid, title);
  if (intent.kind === 'recap') return recapAnswer(story, intent.episode);
  if (intent.kind === 'who') return whoAnswer(ctx.catalog.current, story, intent.name);
  return story.isOver ? null : { text: futureRefusal(story.furthest) };
}

export async function respond(asking: Asking, reading: Reading): Promise<AnswerFacts> {
  const { ctx, viewer, message, say } = asking;
  let answer = await ownAnswer(asking, reading);
  if (!answer) {
    const story = reading.title && (await watchedStoryFor(ctx, viewer.uid, reading.title));
    if (ctx.settings.ASSISTANT_URL) return answerFromModel(asking, story);
    const nearest = story && nearestEpisode(story, message);
    answer = { text: cannotAnswer(nearest), opensAfter: nearest && story?.opensAfter };
  }
  const { text, ...facts } = answer;
  say(text);
  return facts;
}
