import type { Step, StepKind } from './path.model.ts';
import type { NodeProgress } from './path.util.ts';
import { formatDuration } from '../tags/time-to-finish.util.ts';
import { countOf, FORMAT_NAMES } from '../titles/title-label.util.ts';

export const KIND_NAMES: Record<StepKind, string> = {
  required: 'Required',
  optional: 'Optional',
  recap: 'Recap',
};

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

/** "Episodes 14–26 · 5h 12m", "12 episodes · 4h 48m" or "Film · 1h 45m", with whatever is known. */
export function describeExtent({ node, runtime }: NodeProgress): string {
  const { episodeCount, format } = node.title;
  const whole =
    episodeCount && episodeCount > 1 ? countOf(episodeCount, 'episode') : format && FORMAT_NAMES[format];
  const time = runtime.total && describeMinutes(runtime.total, runtime.isEstimate);
  return [describeRange(node, episodeCount) ?? whole, time].filter(Boolean).join(' · ');
}

/** Null for a node that is simply unwatched. */
export function describeState({ node, state, logged }: NodeProgress): string | null {
  if (state === 'watched') return 'Watched';
  if (state === 'waiting') return logged ? 'Caught up' : 'Not aired yet';
  return logged ? `Episode ${node.from + logged} next` : null;
}
