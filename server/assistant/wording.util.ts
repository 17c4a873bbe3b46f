import { formatRange, formatRanges, rangesOf } from '../../model/tags/episode-range.util.ts';
import type { EpisodeRange, TaggedEpisode } from '../../model/tags/episode.model.ts';
import type { Card } from '../../model/feed/feed.model.ts';
import type { Passage } from '../shield/guard/story-index.util.ts';
import { rangesTagged } from '../../model/tags/filler-guide.util.ts';
import { explainTag, TAG_NAMES } from '../../model/tags/tag.util.ts';
import { formatDuration, timeToFinish } from '../../model/tags/time-to-finish.util.ts';
import { countOf } from '../../model/titles/title-label.util.ts';
import type { TitleSummary } from '../../model/titles/title.model.ts';

const MOST_RANGES = 8;

export const ABILITIES =
  'I can recommend something, recap where you are, say who a character is, tell you what is filler and how long is left, or set a reminder.';

/** With no model, the nearest watched passage may still be what the viewer is after. */
export function cannotAnswer(nearest: Passage | undefined): string {
  const refusal = "I can't answer that one, because this server has no chat model.";
  return nearest
    ? `${refusal} The nearest that you've seen:\n\n${quote(nearest)}`
    : `${refusal} ${ABILITIES}`;
}

export const WHICH_TITLE = 'Which title do you mean? Name it, or open it and ask me from there.';

export const unknownTitle = (name: string): string =>
  `I know of no title called “${name}”. Find it in Search, and ask me from its page.`;

/** It depends on the viewer's place alone, so it reads the same whether the answer is yes or no. */
export function futureRefusal(furthest: number): string {
  const limit = furthest ? `past episode ${furthest}` : "into a story that you haven't started";
  return `I don't go ${limit}, and I say this whatever the answer is, so read nothing into it. Ask me where you were for a recap.`;
}

export function quote({ episode, name, text }: Passage): string {
  if (!episode) return text ?? '';
  return `Episode ${episode}${name ? `, “${name}”` : ''}${text ? `: ${text}` : '.'}`;
}

export function withheldNote(isPartial: boolean, furthest: number, watched: Passage | undefined): string {
  const what = isPartial ? 'the rest' : 'my answer';
  const why = furthest ? `it might go past episode ${furthest}` : 'it might give the story away';
  const instead = watched ? ` From what you've seen:\n\n${quote(watched)}` : ` ${ABILITIES}`;
  return `${isPartial ? '\n\n' : ''}I'm holding back ${what}, because ${why}.${instead}`;
}

const TAG_ADVICE = {
  canon: 'is canon, so keep it in',
  mixed: 'mixes canon and filler, so it is worth watching',
  filler: 'is filler, so you can skip it',
  unknown: 'has no tag yet, so watch it to be safe',
};

const someRanges = (ranges: readonly EpisodeRange[]): string =>
  formatRanges(ranges.slice(0, MOST_RANGES)) + (ranges.length > MOST_RANGES ? ' and more' : '');

function episodeTagAnswer(title: TitleSummary, number: number, episode: TaggedEpisode | undefined): string {
  if (!episode) return `I know of no episode ${number} of ${title.name}.`;
  const basis = explainTag(episode.votes, episode.seed);
  return `Episode ${number} of ${title.name} ${TAG_ADVICE[episode.tag]}. (${basis}.)`;
}

export function rangeTagAnswer(
  title: TitleSummary,
  range: EpisodeRange,
  episodes: readonly TaggedEpisode[],
): string {
  const { from, to } = range;
  if (from === to || !episodes[from - 1]) return episodeTagAnswer(title, from, episodes[from - 1]);
  const asked = episodes.slice(from - 1, to);
  const lines = (['filler', 'mixed', 'canon', 'unknown'] as const).flatMap((tag) => {
    const ranges = rangesTagged(asked, tag);
    return ranges.length
      ? `${tag === 'unknown' ? 'No tag yet' : TAG_NAMES[tag]}: ${someRanges(ranges)}.`
      : [];
  });
  return [`Episodes ${formatRange({ from, to: from + asked.length - 1 })} of ${title.name}.`, ...lines].join(
    ' ',
  );
}

export function fillerAheadAnswer(
  title: TitleSummary,
  episodes: readonly TaggedEpisode[],
  progress: number,
): string {
  // Whoever has seen it all is asking about the whole of it.
  const ahead = episodes.slice(progress < episodes.length ? progress : 0);
  if (!ahead.length) return `I know of no episodes of ${title.name} yet.`;
  const filler = ahead.filter(({ tag }) => tag === 'filler').map(({ number }) => number);
  const untagged = ahead.filter(({ tag }) => tag === 'unknown').length;
  const caveat = untagged ? ` No tag yet on ${countOf(untagged, 'episode')}.` : '';
  if (!filler.length)
    return `Nothing ${ahead.length < episodes.length ? 'ahead of you ' : ''}in ${title.name} is tagged as filler.${caveat}`;
  return `You can skip ${countOf(filler.length, 'filler episode')} of ${title.name}: ${someRanges(rangesOf(filler))}.${caveat}`;
}

export function timeAnswer(
  title: TitleSummary,
  episodes: readonly TaggedEpisode[],
  progress: number,
): string {
  if (!episodes.length) return `I don't know yet how long ${title.name} is.`;
  const { total, fillerAware, isEstimate, isCatchUp } = timeToFinish(title, episodes, progress);
  if (!total) return isCatchUp ? `You are caught up with ${title.name}.` : `You have finished ${title.name}.`;
  const goal = isCatchUp ? 'catch up with' : 'finish';
  const left = episodes.filter(({ number, aired }) => number > progress && (aired || !isCatchUp)).length;
  const skipping = fillerAware < total ? `, or ${formatDuration(fillerAware)} without filler` : '';
  return `${countOf(left, 'episode')} to go. It takes ${isEstimate ? 'about ' : ''}${formatDuration(total)} to ${goal} ${title.name}${skipping}.`;
}

export function picksAnswer(cards: readonly Card[]): string {
  if (!cards.length) return "I found nothing that fits and that you haven't seen. Try asking more broadly.";
  const picks = cards.map(({ title, chips }) =>
    [title.name, ...chips.map(({ text }) => `• ${text}`)].join('\n'),
  );
  return ["Here's what I'd watch next.", ...picks].join('\n\n');
}
