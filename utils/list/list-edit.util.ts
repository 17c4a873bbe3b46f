import type { ListStatus, ListWrite, Standing } from '../../model/list/list.model.ts';

export const STATUS_NAMES: Record<ListStatus, string> = {
  watching: 'Watching',
  planned: 'Planned',
  completed: 'Completed',
  dropped: 'Dropped',
};

/** Going forward is a log. Going back is a correction, which hides episodes again except on a rewatch. */
export function progressWrite(titleId: string, before: Standing | null, progress: number): ListWrite {
  if (!before || progress >= before.progress) return { op: 'list', payload: { titleId, progress } };
  const isRewatch = before.furthest > before.progress;
  return { op: 'correct', payload: { titleId, progress, furthest: isRewatch ? before.furthest : progress } };
}

/** Puts status and progress back as they were. */
export function undoWrite(titleId: string, before: Standing | null): ListWrite {
  if (!before) return { op: 'remove', payload: { titleId } };
  const { progress, furthest, status } = before;
  return { op: 'correct', payload: { titleId, progress, furthest, status } };
}

export function rewatchWrite(titleId: string, { furthest }: Standing): ListWrite {
  return { op: 'correct', payload: { titleId, progress: 0, furthest, status: 'watching' } };
}
