import { foldName } from '../../../model/titles/name-fold.util.ts';
import type { Passage } from '../../shield/guard/story-index.util.ts';
import { sentencesOf } from '../../shield/guard/sentences.util.ts';
import { termSet, termsIn } from '../../shield/guard/words.util.ts';
import { watchedStoryFor, type WatchedStory } from '../../shield/watched-story.ts';
import { answer, say, suggest, type Answer } from '../answer.ts';
import { answerFromModel } from '../chat-model/model-answer.ts';
import { quoteOf, shortened } from '../quote.ts';
import type { Asking, AskingOf } from '../reading/asking.ts';
import { episodesIn, isAmong, spanOf } from '../reading/episodes.ts';
import synonyms from './story-synonyms.json' with { type: 'json' };

const RECAP_EPISODES = 3;
/** A longer range is told by this many of its episodes, evenly spaced. */
const MOST_RECAP_EPISODES = 8;
const RECAP_CHARACTERS = 1100;
const FOUND_CHARACTERS = 380;
/** The share of a question's words that a passage must hold to be called its answer. */
const ANSWERING_SHARE = 0.66;
const ASKING =
  termSet(`episode ep eps happen tell remind forgot know think mean explain please guy girl deal hell first
  far find number rewatch bit part scene want character main again introduce appear show season anime exactly people wait saw see watch remember try`);
const SYNONYMS = synonyms.map((words) => [...termSet(words)]);

/** It depends on the viewer's place alone, so it reads the same whether the answer is yes or no. */
export function refusal(furthest: number): string {
  const limit = furthest ? `past episode ${furthest}` : "into a story that you haven't started";
  return `No spoilers: I don't go ${limit}, and I say this whatever the answer is, so read nothing into it.`;
}

const namesEpisode = (text: string): boolean =>
  /\b(?:in|was|did|of|TITLE) episode \d/.test(text) && /\b(?:did|was|were)\b/.test(text);

const storyOf = ({ ctx, viewer, title }: AskingOf): Promise<WatchedStory> =>
  watchedStoryFor(ctx, viewer.uid, title);

function quoting(
  { ctx }: Asking,
  story: WatchedStory,
  passages: Passage[],
  ...lead: Parameters<typeof say>
): Answer {
  const quotes = passages.map((passage) => quoteOf(ctx.catalog.current, passage, story.title));
  const episodes = passages.flatMap(({ episode, titleId }) =>
    episode && titleId === story.title.id ? { from: episode, to: episode } : [],
  );
  return {
    ...answer(lead.some(Boolean) && say(...lead), ...quotes),
    opensAfter: story.opensAfter,
    about: { episodes: spanOf(episodes) },
  };
}

export async function recapAnswer(asking: AskingOf): Promise<Answer> {
  const { title, text, watching, earlier, isEllipsis } = asking;
  const story = await storyOf(asking);
  const { furthest } = story;
  const progress = watching.find((entry) => entry.title === title)?.progress || furthest;
  const asked = episodesIn(text, {
    progress,
    earlier: isEllipsis || /\bthat\b/.test(text) ? earlier?.episodes : undefined,
  });
  if (asked.length && asked[0].from > furthest) return answer(say(refusal(furthest)));
  if (!furthest)
    return answer(
      say(`You haven't logged an episode of ${title.name} yet, so a recap would spoil it.`),
      suggest(`What is ${title.name} about?`),
    );

  const isWhole = /\b(?:so far|everything|whole|all|season|from the (?:start|beginning))\b/.test(text);
  const ranges = asked.length ? asked : [{ from: isWhole ? 1 : progress - RECAP_EPISODES + 1, to: progress }];
  const own = story.passages.filter(
    ({ titleId, episode }) => titleId === title.id && episode && isAmong(ranges, episode),
  );
  const told = own.some((passage) => passage.text) ? own.filter((passage) => passage.text) : own;
  const count = Math.min(told.length, MOST_RECAP_EPISODES);
  const chosen = Array.from(
    { length: count },
    (_, at) => told[count > 1 ? Math.round((at * (told.length - 1)) / (count - 1)) : 0],
  );
  const last = spanOf(ranges)!.to;
  return quoting(
    asking,
    story,
    chosen.map((passage) => shortened(passage, RECAP_CHARACTERS / Math.max(2, count))),
    (!asked.length || last > furthest) &&
      `You've ${progress < furthest ? 'rewatched' : 'seen'} ${title.name} up to episode ${progress}.`,
    asked.length > 0 && last <= furthest && title !== asking.open && `From ${title.name}:`,
    asked.length > 0 && last > furthest && 'I stop there, so as not to spoil the rest.',
    count < told.length &&
      `Here are ${count} of those ${told.length} episodes. Ask for a shorter range to get each one.`,
    !told.some((passage) => passage.text) &&
      `I have no summary of episode ${Math.min(last, furthest)}${asked.length ? ` of ${title.name}` : ''}.`,
  );
}

/** What a question asks after, each word with its synonyms. A title says only where to look, unless it is its hero's name. */
function meaningsOf({ message, mentions }: Asking): string[][] {
  const places = mentions.filter(
    ({ after, typed, title }) =>
      /^(?:in|of|from|on)$/.test(after) || (title && !foldName(title.name).startsWith(foldName(typed))),
  );
  const words = places.reduce((rest, { typed }) => rest.replace(typed, ''), message);
  const terms = new Set(termsIn(words).filter((term) => !ASKING.has(term) && !/^\d/.test(term)));
  return [...terms].map((term) => SYNONYMS.find((group) => group.includes(term)) ?? [term]);
}

/** The sentences of a passage that hold most of the meanings, within a length. */
function excerptOf(passage: Passage, meanings: string[][], mostCharacters: number): Passage {
  if ((passage.text?.length ?? 0) <= mostCharacters) return passage;
  const sentences = sentencesOf(passage.text!);
  const held = sentences
    .map(termsIn)
    .map((terms) => meanings.filter((group) => group.some((term) => terms.includes(term))).length);
  return shortened(
    { ...passage, text: sentences.slice(held.indexOf(Math.max(...held))).join(' ') },
    mostCharacters,
  );
}

/** The watched passages that answer a question. Undefined reads the same for what comes later and what never does. */
export function foundIn(
  asking: Asking,
  story: WatchedStory,
  leastShare = ANSWERING_SHARE,
): Answer | undefined {
  const { text } = asking;
  const meanings = meaningsOf(asking);
  const matches = story.matching(meanings).filter(({ held }) => held.length >= meanings.length * leastShare);
  if (!matches.length) return undefined;
  const isWhen = /\b(?:when|episode|ep|which one)\b/.test(text);
  const best = matches
    .filter(({ weight }) => weight >= matches[0].weight * 0.99)
    .map(({ passage }) => passage);
  const episodes = best.filter(({ episode }) => episode);
  const isWho = !isWhen && meanings.length <= 2 && best.length > 1;
  const shown = isWho ? [best[0], best.at(-1)!] : (isWhen && episodes.length ? episodes : best).slice(0, 2);
  const excerpts = shown.map((passage) => excerptOf(passage, meanings, FOUND_CHARACTERS / shown.length));
  const isExact = matches[0].held.length === meanings.length;
  const lead = isWho
    ? 'The first and the latest that you have seen:'
    : isExact
      ? "From what you've watched:"
      : "The nearest in what you've watched:";
  const found = quoting(asking, story, excerpts, lead);
  const limit = say(`I look no further than where you are, so there are no spoilers.`);
  return story.isOver ? found : { ...found, parts: [...found.parts, limit] };
}

export async function storyAnswer(asking: AskingOf): Promise<Answer> {
  const { ctx, text, named, open, watching } = asking;
  const story = await storyOf(asking);
  const meanings = meaningsOf(asking);
  if (!meanings.length || namesEpisode(text)) return recapAnswer(asking);
  // A model finds the passages behind a "why" better than its words do.
  if (ctx.settings.ASSISTANT_URL && /\b(?:why|how)\b/.test(text)) return answerFromModel(asking, story);
  let found = foundIn(asking, story);
  // A character from another show under way needs no introduction.
  for (const { title } of named.length || open ? [] : watching.slice(0, 3)) {
    if (found || title === asking.title) continue;
    const other = foundIn({ ...asking, title }, await storyOf({ ...asking, title }), 1);
    found = other && {
      ...other,
      parts: [say(`That's in ${title.name}.`), ...other.parts],
      about: { ...other.about, titleId: title.id },
    };
  }
  const none = `My summaries of what you've watched of ${story.title.name} don't tell that.`;
  return (
    found ?? {
      ...answer(say(none, !story.isOver && refusal(story.furthest)), suggest('Where was I?')),
      isUnanswered: true,
    }
  );
}

export async function futureAnswer(asking: Asking): Promise<Answer> {
  const { title, text } = asking;
  if (!title) return answer(say(refusal(0)));
  const story = await storyOf({ ...asking, title });
  if (story.isOver)
    return /\bend(?:s|ing)?\b/.test(text)
      ? recapAnswer({ ...asking, title })
      : storyAnswer({ ...asking, title });
  // A recap refuses what lies ahead.
  if (namesEpisode(text)) return recapAnswer({ ...asking, title });
  const isOfPast = /\b(?:did|was|were|died|forgot)\b/.test(text) && meaningsOf(asking).length > 1;
  return (
    (isOfPast && foundIn(asking, story, 1)) ||
    answer(say(refusal(story.furthest)), suggest(story.furthest && 'Where was I?'))
  );
}
