import { intentOf, TITLE_MARK, type Intent } from './intent.util.ts';
import { ABILITIES, cannotAnswer, futureRefusal, unknownTitle, WHICH_TITLE } from './wording.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { standingsOf } from '../list/list.service.ts';
import { watchedStoryFor } from '../shield/watched-story.ts';
import type { Answer, AnswerFacts, Asking } from './answer.ts';
import { fillerAnswer, recommendAnswer, timeLeftAnswer } from './list-answers.ts';
import { answerFromModel } from './model-answer.ts';
import { titleGuessedIn, titleNamedIn, type Named } from './named-title.ts';
import { remindAnswer, stopReminders } from './reminder-answers.ts';
import { nearestEpisode, premiseAnswer, recapAnswer, whoAnswer } from './story-answers.ts';
import { subjectOf } from './subject.ts';

/** What a message asks, and of which title. */
export interface Reading {
  intent: Intent;
  title: CatalogTitle | undefined;
  named?: Named;
}

/** Answered about the wrong title, these would mislead, so a name that is only near one is looked up. */
const ABOUT_ONE_TITLE = new Set<Intent['kind']>(['filler', 'time', 'remind']);

export async function readMessage(
  { ctx, viewer, message }: Omit<Asking, 'say'>,
  open: CatalogTitle | undefined,
): Promise<Reading> {
  const catalog = ctx.catalog.current;
  let named = titleNamedIn(catalog, message);
  let intent = intentOf(named?.rest ?? message);
  if (intent.kind === 'recommend' || intent.kind === 'help') return { intent, title: open, named };
  if (named && intent.kind === 'who' && intent.name.includes(TITLE_MARK)) {
    // A character may share a name with some other title.
    const [before, after] = intent.name.split(TITLE_MARK);
    intent = { kind: 'who', name: before + named.name + after };
    if (open) named = titleNamedIn(catalog, named.rest.replace(TITLE_MARK, ''));
  }
  if (!named && (ABOUT_ONE_TITLE.has(intent.kind) || intent.kind === 'recap')) {
    const guess = titleGuessedIn(catalog, message);
    // A recap may ask what happened in a place or to a person.
    const isRecapOfOther = intent.kind === 'recap' && (!guess?.title || /\bhappen/i.test(message));
    if (guess && !isRecapOfOther) [named, intent] = [guess, intentOf(guess.rest)];
  }
  if (named && !named.title) return { intent, title: undefined, named };
  return { intent, title: await subjectOf(ctx, viewer.uid, message, named, open), named };
}

/** The answer from our own data; null if the question is an open one. */
async function ownAnswer(asking: Asking, { intent, title, named }: Reading): Promise<Answer | null> {
  const { ctx, viewer } = asking;
  if (intent.kind === 'open') return null;
  if (intent.kind === 'help') return { text: ABILITIES };
  if (intent.kind === 'recommend') return recommendAnswer(asking, title, named);
  if (named && !named.title) return { text: unknownTitle(named.name) };
  if (intent.kind === 'remind' && !intent.enabled) return stopReminders(asking, title, !!named);
  if (!title) return { text: intent.kind === 'future' ? futureRefusal(0) : WHICH_TITLE };
  if (intent.kind === 'filler') return fillerAnswer(asking, title, intent.episodes);
  if (intent.kind === 'time') return timeLeftAnswer(asking, title);
  if (intent.kind === 'remind') return remindAnswer(asking, title);

  const story = await watchedStoryFor(ctx, viewer.uid, title);
  if (intent.kind === 'recap') {
    const standing = (await standingsOf(ctx.db, viewer.uid, [title.id])).get(title.id);
    return recapAnswer(story, intent.episodes, standing?.progress ?? 0);
  }
  if (intent.kind === 'premise') return premiseAnswer(story);
  if (intent.kind === 'who') return whoAnswer(ctx.catalog.current, story, intent.name);
  return story.isOver ? null : { text: futureRefusal(story.furthest) };
}

export async function respond(asking: Asking, reading: Reading): Promise<AnswerFacts> {
  const { ctx, viewer, message, say } = asking;
  let answer = await ownAnswer(asking, reading);
  if (!answer) {
    const story = reading.title && (await watchedStoryFor(ctx, viewer.uid, reading.title));
    if (ctx.settings.ASSISTANT_URL) return answerFromModel(asking, story);
    const nearest = story && nearestEpisode(story, reading.named?.rest.replace(TITLE_MARK, '') ?? message);
    answer = { text: cannotAnswer(nearest), opensAfter: nearest && story?.opensAfter };
  }
  const { text, ...facts } = answer;
  say(text);
  return facts;
}
