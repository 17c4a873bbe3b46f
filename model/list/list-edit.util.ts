import type { EpisodeRange } from '../tags/episode.model.ts';
import type { TitleSummary } from '../titles/title.model.ts';
import {
  MAX_REWATCHES,
  MAX_SKIPS,
  type Details,
  type ListEdit,
  type Shelf,
  type Standing,
} from './list.model.ts';
import { statusOf } from './shelf.util.ts';

export const shelfWrite = (titleId: string, shelf: Shelf): ListEdit => ({
  op: 'list',
  payload: { titleId, ...statusOf(shelf) },
});

export const isRewatch = ({ progress, furthest }: Standing): boolean => furthest > progress;

/**
 * Sets progress to a number; a title that is Dropped or On hold stays so. Going forward is a log.
 * Going back is a correction, which hides episodes again except on a rewatch.
 */
export function progressWrite(titleId: string, before: Standing | null, progress: number): ListEdit {
  if (!before || progress >= before.progress) return { op: 'list', payload: { titleId, progress } };
  const furthest = isRewatch(before) ? before.furthest : progress;
  const reopened = before.status === 'completed' && { status: 'watching' as const };
  return { op: 'correct', payload: { titleId, progress, furthest, ...reopened } };
}

/** Logs an episode as just watched. That takes a Dropped or On hold title up again, and the last one counts a rewatch. */
export function logWrite(
  { id, episodeCount }: Pick<TitleSummary, 'id' | 'episodeCount'>,
  before: (Standing & Details) | null,
  episode: number,
): ListEdit {
  if (!before || episode <= before.progress) return progressWrite(id, before, episode);
  const payload = { titleId: id, progress: episode };
  if (episodeCount && episode >= episodeCount) {
    const rewatches = Math.min(MAX_REWATCHES, (before.rewatches ?? 0) + 1);
    const endsRewatch = before.progress < episodeCount && before.furthest >= episodeCount;
    return { op: 'list', payload: endsRewatch ? { ...payload, rewatches } : payload };
  }
  const isSetAside = before.status === 'dropped' || before.onHold;
  return { op: 'list', payload: isSetAside ? { ...payload, status: 'watching' } : payload };
}

/** Logs a run of filler, and notes that it was skipped. */
export function skipWrite(
  title: Pick<TitleSummary, 'id' | 'episodeCount'>,
  before: (Standing & Details) | null,
  { from, to }: EpisodeRange,
): ListEdit {
  const log = logWrite(title, before, to);
  const others = before?.skips?.filter((skip) => skip.from !== from || skip.to !== to) ?? [];
  const skips = [...others, { from, to }].slice(-MAX_SKIPS);
  return log.op === 'list' ? { op: 'list', payload: { ...log.payload, skips } } : log;
}

export function rewatchWrite(titleId: string, { furthest }: Standing): ListEdit {
  return { op: 'correct', payload: { titleId, progress: 0, furthest, status: 'watching' } };
}

/** Says that nothing past the present episode has been seen, which closes the shield after it. */
export function closeShieldWrite(titleId: string, { progress, status, onHold }: Standing): ListEdit {
  return { op: 'correct', payload: { titleId, progress, furthest: progress, status, onHold } };
}
