import { formatRange, formatRanges, sizeOf } from '../../../model/tags/episode-range.util.ts';
import type { EpisodeRange, TaggedEpisode } from '../../../model/tags/episode.model.ts';
import {
  countTags,
  describeFillerShare,
  fillerAhead,
  rangesTagged,
} from '../../../model/tags/filler-guide.util.ts';
import { explainTag, TAG_NAMES } from '../../../model/tags/tag.util.ts';
import { formatDuration, timeToFinish } from '../../../model/tags/time-to-finish.util.ts';
import { countOf } from '../../../model/titles/title-label.util.ts';
import { standingsOf } from '../../list/list.service.ts';
import { taggedEpisodes } from '../../tags/tagged-episodes.ts';
import { answer, card, say, type Answer } from '../answer.ts';
import type { AskingOf } from '../reading/asking.ts';
import { episodesIn, isAmong, spanOf } from '../reading/episodes.ts';
import { factsAnswer } from './facts.ts';
import { franchiseTimeAnswer, skipAnswer } from './order.ts';

const MOST_RANGES = 12;
const ADVICE = {
  canon: 'canon, so keep watching',
  mixed: 'mixed: part story and part padding, so worth watching',
  filler: 'filler, so safe to skip',
  unknown: 'not tagged yet, so watch to be safe',
};

const someRanges = (ranges: readonly EpisodeRange[]): string =>
  formatRanges(ranges.slice(0, MOST_RANGES)) + (ranges.length > MOST_RANGES ? ' and more' : '');

async function placeIn({
  ctx,
  viewer,
  title,
  watching,
}: AskingOf): Promise<{ episodes: TaggedEpisode[]; progress: number }> {
  const standing =
    watching.find((entry) => entry.title === title) ??
    (await standingsOf(ctx.db, viewer.uid, [title.id])).get(title.id);
  return {
    episodes: await taggedEpisodes(ctx, title.id, standing?.furthest),
    progress: standing?.progress ?? 0,
  };
}

function tagsOf(name: string, asked: TaggedEpisode[], ranges: EpisodeRange[]): string {
  const [first] = asked;
  if (asked.length === 1)
    return `Episode ${first.number} of ${name} is ${ADVICE[first.tag]}. (${explainTag(first.votes, first.seed)}.)`;
  const which = `${someRanges(ranges.filter(({ from }) => from <= asked.at(-1)!.number).map(({ from, to }) => ({ from, to: Math.min(to, asked.at(-1)!.number) })))} of ${name}`;
  if (asked.every(({ tag }) => tag === first.tag)) return `Episodes ${which} are all ${ADVICE[first.tag]}.`;
  const lines = (['filler', 'mixed', 'canon', 'unknown'] as const).flatMap((tag) => {
    const own = rangesTagged(asked, tag);
    return own.length ? `${tag === 'unknown' ? 'No tag yet' : TAG_NAMES[tag]}: ${someRanges(own)}.` : [];
  });
  return [`Episodes ${which}:`, ...lines].join('\n');
}

function fillerGuide(
  name: string,
  episodes: TaggedEpisode[],
  progress: number,
  where = 'ahead of you',
): (string | false)[] {
  // Whoever has seen it all is asking about the whole of it.
  const from = progress < episodes.length ? progress : 0;
  const ahead = fillerAhead(episodes, from);
  const { filler, unknown } = countTags(episodes);
  const caveat = unknown > 0 && `No tag yet on ${countOf(unknown, 'episode')}.`;
  if (!filler) return [`${name} has no filler${unknown ? ' that anyone has tagged' : ''}.`, caveat];
  const share = `${filler} of the ${countOf(episodes.length, 'episode')} of ${name} can be skipped (${describeFillerShare(episodes)}).`;
  if (!ahead.length) return [`No filler lies ${where}.`, share, caveat];
  const [run] = ahead;
  const count = ahead.reduce((sum, range) => sum + sizeOf(range), 0);
  const resumes = run.to < episodes.length && `The story picks up again at episode ${run.to + 1}.`;
  if (!from) return [share, `They are ${someRanges(ahead)}.`, caveat];
  const next =
    run.from === from + 1
      ? `The next episode is filler, up to episode ${run.to}.`
      : `The next filler is at ${formatRange(run)}.`;
  return [next, resumes, `${count} lie ${where}: ${someRanges(ahead)}.`, `In all, ${share}`, caveat];
}

export async function fillerAnswer(asking: AskingOf): Promise<Answer> {
  const { title, text, earlier, isEllipsis } = asking;
  if (title.episodeCount === 1) return skipAnswer(asking);
  if (
    earlier?.ability === 'time' &&
    /\b(?:if|without|minus|skipping|excluding)\b/.test(text) &&
    !/\d/.test(text)
  )
    return timeAnswer(asking);
  const { episodes, progress } = await placeIn(asking);
  if (!episodes.length) return answer(say(`I know of no episodes of ${title.name} yet.`));
  const place = {
    progress,
    earlier:
      earlier?.titleId === title.id && (isEllipsis || /\bthat\b/.test(text)) ? earlier.episodes : undefined,
  };
  const after = /\b(?:next|first) (?:canon|filler)\b.*\b(?:after|from) (?:episode )?(\d+)/.exec(text)?.[1];
  if (after)
    return answer(say(...fillerGuide(title.name, episodes, Number(after), `after episode ${after}`)));
  const own = episodesIn(text, place);
  const ranges = !own.length && isEllipsis && earlier?.episodes ? [earlier.episodes] : own;
  if (!ranges.length) return answer(say(...fillerGuide(title.name, episodes, progress)));
  const asked = episodes.filter(({ number }) => isAmong(ranges, number));
  const words = asked.length
    ? tagsOf(title.name, asked, ranges)
    : `${title.name} has no episode ${ranges[0].from}: I know of ${episodes.length}.`;
  return { ...answer(say(words)), about: { episodes: spanOf(ranges) } };
}

export async function timeAnswer(asking: AskingOf): Promise<Answer> {
  const { title, text, named } = asking;
  if (named.length > 1) return factsAnswer(asking);
  if (
    /\bfranchise\b|\b(?:all|every)(?: the| of the)? seasons?\b|\b(?:whole|entire) (?:TITLE )?(?:series|path|saga)\b/.test(
      text,
    )
  )
    return franchiseTimeAnswer(asking);
  const { episodes: all, progress } = await placeIn(asking);
  if (!all.length) return answer(say(`I don't know yet how long ${title.name} is.`), card(title));
  const goal = Number(/\b(?:to|until|till|reach) episode (\d+)/.exec(text)?.[1]) || undefined;
  const episodes = all.slice(0, goal);
  const whole = timeToFinish(title, episodes, 0);
  const left = timeToFinish(title, episodes, progress);
  const lengthOf = ({ total, fillerAware, isEstimate }: typeof left, purpose = ''): string =>
    `${isEstimate ? 'about ' : ''}${formatDuration(total)}${purpose}${fillerAware < total ? `, or ${formatDuration(fillerAware)} without filler` : ''}`;
  if (all.length === 1) return answer(say(`${title.name} runs ${lengthOf(whole)}.`), card(title));

  const ahead = episodes.filter(({ number, aired }) => number > progress && (aired || !left.isCatchUp));
  const canon = ahead.filter(({ tag }) => tag !== 'filler').length;
  const aim = goal ? `reach episode ${goal} of` : left.isCatchUp ? 'catch up with' : 'finish';
  const [, pace, period] =
    /(\d+|one|an?) (?:episodes? )?(?:a|per|each|every) (day|night|evening|week)/.exec(text) ?? [];
  const periodsFor = (count: number): string =>
    countOf(Math.ceil(count / (Number(pace) || 1)), period === 'week' ? 'week' : 'day');
  return answer(
    say(
      ahead.length
        ? `${countOf(ahead.length, 'episode')} to go. It takes ${lengthOf(left, ` to ${aim} ${title.name}`)}.`
        : `You have ${left.isCatchUp ? 'caught up with' : 'nothing left of'} ${title.name}.`,
      canon < ahead.length &&
        `Skipping filler leaves ${canon.toLocaleString('en')}, and saves ${formatDuration(left.total - left.fillerAware)}.`,
      pace &&
        ahead.length &&
        `At ${Number(pace) || 1} a ${period} that is ${periodsFor(ahead.length)}${canon < ahead.length ? `, or ${periodsFor(canon)} without filler` : ''}.`,
      progress > 0 && !goal && `All ${episodes.length} take ${lengthOf(whole)}.`,
    ),
  );
}
