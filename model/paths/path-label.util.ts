import type { PathSource, Step, StepKind } from './path.model.ts';
import type { NodeProgress, PathProgress } from './path.util.ts';
import { formatDuration } from '../tags/time-to-finish.util.ts';
import { countOf, FORMAT_NAMES } from '../titles/title-label.util.ts';

export const KIND_NAMES: Record<StepKind, string> = {
  required: 'Required',
  optional: 'Optional',
  recap: 'Recap',
};

export const SOURCE_NAMES: Record<PathSource, string> = {
  automatic: 'Automatic',
  shipped: 'Built-in',
  curated: 'Curated',
};

const KIND_MEANINGS: Record<StepKind, string> = {
  required: 'Part of the main story',
  optional: 'The story works without it',
  recap: 'Retells what came before',
};

/** A node's kind as it stands for this viewer. */
export function describeKind({ node, isFiller, logged, state }: NodeProgress): {
  name: string;
  meaning: string;
} {
  if (!isFiller) return { name: KIND_NAMES[node.kind], meaning: KIND_MEANINGS[node.kind] };
  return {
    name: 'Filler',
    meaning: `${logged && state === 'open' ? 'The rest' : 'All'} of it can be skipped`,
  };
}

/** "Special, 2014" for a veiled node, else its title's name. */
export function nodeName({ node: { title }, isVeiled }: NodeProgress): string {
  if (!isVeiled) return title.name;
  return [title.format ? FORMAT_NAMES[title.format] : 'Extra', title.startDate?.slice(0, 4)]
    .filter(Boolean)
    .join(', ');
}

/** "Episodes 14–26"; null for a whole title. */
export function describeRange(
  { from, to }: Pick<Step, 'from' | 'to'>,
  episodeCount: number | null = null,
): string | null {
  if (from === 1 && (to === null || to === episodeCount)) return null;
  const last = to ?? episodeCount;
  if (last === null) return `Episodes ${from} on`;
  return from === last ? `Episode ${from}` : `Episodes ${from}–${last}`;
}

/** Minutes as "4h 48m", marked where some episode's length is a guess. */
export const describeMinutes = (minutes: number, isEstimate: boolean): string =>
  `${isEstimate && minutes ? '~' : ''}${formatDuration(minutes)}`;

/** "4h 48m+" where more is left than is known, and "Unknown" where that is all there is. */
export function describeTimeLeft(progress: PathProgress, figure: 'essential' | 'total'): string {
  const time = describeMinutes(progress[figure], progress.isEstimate);
  if (!progress.isPartial) return time;
  return progress[figure] ? `${time}+` : 'Unknown';
}

/** "Episodes 14–26 · 5h 12m", "12 episodes · 4h 48m" or "Film · 1h 45m", with whatever is known. */
export function describeExtent({ node, runtime, isVeiled }: NodeProgress): string {
  const { episodeCount, format } = node.title;
  const whole =
    episodeCount && episodeCount > 1
      ? countOf(episodeCount, 'episode')
      : !isVeiled && format && FORMAT_NAMES[format];
  const time = runtime.total && describeMinutes(runtime.total, runtime.isEstimate);
  return [describeRange(node, episodeCount) ?? whole, time].filter(Boolean).join(' · ');
}

/** Null for a node that is simply unwatched. */
export function describeState({ node, state, logged }: NodeProgress): string | null {
  if (state === 'watched') return 'Watched';
  if (state === 'retold') return 'Seen in another version';
  if (state === 'dropped') return 'Dropped';
  if (state === 'waiting') return logged ? 'Caught up' : 'Not aired yet';
  return logged ? `Episode ${node.from + logged} next` : null;
}
