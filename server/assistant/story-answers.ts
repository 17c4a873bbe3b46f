import { futureRefusal, quote } from './wording.util.ts';
import type { EpisodeRange } from '../../model/tags/episode.model.ts';
import { VIEWING } from '../shield/guard/cues.util.ts';
import { sentencesOf } from '../shield/guard/sentences.util.ts';
import type { Passage } from '../shield/guard/story-index.util.ts';
import { FUNCTION_TERMS, termSet, wordsOf } from '../shield/guard/words.util.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { WatchedStory } from '../shield/watched-story.ts';
import type { Answer } from './answer.ts';

const RECAP_EPISODES = 3;
const MOST_RECAP_EPISODES = 12;
const ASKING = termSet('think thought opinion tell know feel mean explain please good bad best far');

export function recapAnswer(
  { title, furthest, passages, opensAfter }: WatchedStory,
  asked: EpisodeRange | null,
  progress: number,
): Answer {
  if (asked && asked.from > furthest) return { text: futureRefusal(furthest) };
  if (!furthest)
    return { text: `You haven't logged an episode of ${title.name} yet, so there is nothing to recap.` };
  const isRewatch = !asked && progress > 0 && progress < furthest;
  const last = Math.min(asked?.to ?? (isRewatch ? progress : furthest), furthest);
  const first = asked ? Math.max(asked.from, last - MOST_RECAP_EPISODES + 1) : last - RECAP_EPISODES + 1;
  const told = passages.filter(
    (passage) =>
      passage.titleId === title.id && passage.episode >= Math.max(first, 1) && passage.episode <= last,
  );
  const place =
    last !== asked?.to
      ? [`You've ${isRewatch ? 'rewatched' : 'seen'} ${title.name} up to episode ${last}.`]
      : [];
  const gap = told.some(({ text }) => text) ? [] : [`I have no summary of episode ${last}.`];
  return { text: [...place, ...told.map(quote), ...gap].join('\n\n'), opensAfter };
}

export function premiseAnswer({ title, passages, opensAfter }: WatchedStory): Answer {
  const premise = passages.find(({ titleId, episode }) => titleId === title.id && !episode);
  if (premise) return { text: quote(premise), opensAfter };
  return { text: `I have no premise of ${title.name} that stays within what you've watched.` };
}

/** A name that is still to come gets the same answer as one that the story never has. */
export function whoAnswer(catalog: Catalog, story: WatchedStory, name: string): Answer {
  const terms = wordsOf(name).flatMap(({ term }) => (FUNCTION_TERMS.has(term) ? [] : term));
  const mentionIn = (passage: Passage): string[] => {
    const sentence = sentencesOf(passage.text ?? '').find((candidate) => {
      const own = wordsOf(candidate).map(({ term }) => term);
      return terms.every((term) => own.includes(term));
    });
    const source = passage.titleId === story.title.id ? '' : ` of ${catalog.title(passage.titleId).name}`;
    const place = passage.episode ? `Episode ${passage.episode}` : 'The premise';
    return sentence ? [`${place}${source}: ${sentence}`] : [];
  };
  const passages = story.mentioning(name).filter(({ text }) => text);
  const mentions = [...new Set([...passages.slice(0, 2), ...passages.slice(-1)])].flatMap(mentionIn);
  if (!mentions.length)
    return {
      text: `My summaries of what you've watched of ${story.title.name} don't mention “${name}”, and I look no further.`,
    };
  return {
    text: [`Here's what you've seen of ${name}.`, ...mentions].join('\n\n'),
    opensAfter: story.opensAfter,
  };
}

/** The watched episode of the title that bears most on a question's own subject, as opposed to its small talk. */
export function nearestEpisode(story: WatchedStory, question: string): Passage | undefined {
  const topic = wordsOf(question).filter(({ term }) => !VIEWING.has(term) && !ASKING.has(term));
  return story
    .relevantTo(topic.map(({ text }) => text).join(' '))
    .find(({ titleId, episode, text }) => titleId === story.title.id && episode && text);
}
