import type { Card } from '../../model/feed/feed.model.ts';
import type { TitleSummary } from '../../model/titles/title.model.ts';

/** `finished`: what to watch after a title. `stalled`: a title left lying. */
export type NudgeKind = 'finished' | 'stalled';

/** The assistant starts at most one conversation in this many days. */
export const QUIET_DAYS = 3;

/** How long after the last logged episode each kind may be sent, in hours. The first hour is for Undo. */
export const NUDGE_WINDOWS: Record<NudgeKind, { from: number; to: number }> = {
  finished: { from: 1, to: 3 * 24 },
  stalled: { from: 7 * 24, to: 14 * 24 },
};

export const stalledText = (title: TitleSummary, progress: number): string =>
  `You left ${title.name} at episode ${progress}. Ask me where you were, and I'll go no further than that.`;

export const continuationText = (finished: TitleSummary, next: TitleSummary): string =>
  `You finished ${finished.name}. The story goes on in ${next.name}.`;

export function suggestionText(finished: TitleSummary, { title, chips }: Card): string {
  const suggestion = `You finished ${finished.name}. How about ${title.name} next?`;
  const reason = chips.find(({ factor }) => factor !== 'regionalTrend');
  return reason ? `${suggestion} Why it matches: ${reason.text}.` : suggestion;
}
