import { VIEWING } from '../../shield/guard/talk-vocabulary.ts';
import { termsIn } from '../../shield/guard/words.util.ts';
import { watchedStoryFor } from '../../shield/watched-story.ts';
import { answer, link, noAnswer, quoted, say, suggest, type Answer } from '../answer.ts';
import { answerFromModel } from '../chat-model/model-answer.ts';
import type { Asking } from '../reading/asking.ts';
import { foundIn } from './story.ts';

const ABILITIES =
  "I can pick your next show, give a watch order, say what airs or is filler, recap what you've seen, and log, rate, add or drop a title.";

const suggestionsFor = ({ title }: Asking): ReturnType<typeof suggest> =>
  title
    ? suggest(
        `Where was I in ${title.name}?`,
        `What comes after ${title.name}?`,
        `Something like ${title.name}`,
      )
    : suggest('What should I watch next?', 'What airs this week?', "What's on my list?");

export const helpAnswer = (asking: Asking): Answer => answer(say(ABILITIES), suggestionsFor(asking));

export const thanksAnswer = (): Answer => answer(say('Any time. Enjoy the show!'));

export const whichTitleAnswer = (asking: Asking): Answer =>
  noAnswer(
    say('Which title do you mean? Name it, or open it and ask me from there.'),
    suggestionsFor({ ...asking, title: undefined }),
  );

export const unknownTitleAnswer = (name: string): Answer =>
  noAnswer(
    say(
      `I know of no title called ${quoted(name.slice(0, 80))}. Find it in Search, and ask me from its page.`,
    ),
    link('Open Search', { to: 'search' }),
  );

export async function openAnswer(asking: Asking): Promise<Answer> {
  const { ctx, viewer, title, message } = asking;
  const story = title && (await watchedStoryFor(ctx, viewer.uid, title));
  if (ctx.settings.ASSISTANT_URL) return answerFromModel(asking, story);
  const isOfStory = message.includes('?') && !termsIn(message).some((term) => VIEWING.has(term));
  return (
    (story && isOfStory && foundIn(asking, story, 1)) ||
    noAnswer(say("I can't answer that one.", ABILITIES), suggestionsFor(asking))
  );
}
