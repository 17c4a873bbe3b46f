import type { ReachOf } from '../shield/shield.util.ts';
import type { PathNode } from './path.model.ts';

/** How a viewer got past a node. A rewatch undoes none of these. */
export type Passage = 'watched' | 'retold' | 'dropped';

/** Null while the node is still ahead. Dropping an extra skips it; dropping a series skips nothing. */
export function passageOf({ title, to, tellings, isCore }: PathNode, reach: ReachOf): Passage | null {
  const { isFinished, furthest, isDropped } = reach(title.id);
  if (isFinished || (to !== null && furthest >= to)) return 'watched';
  if (tellings.some((id) => reach(id).isFinished)) return 'retold';
  return isDropped && !isCore ? 'dropped' : null;
}

/** The ids of the chapters that a viewer has got to: by all the required nodes before, or within a title. */
export function reachedChapters(nodes: readonly PathNode[], reach: ReachOf): Set<string> {
  const reached = new Set<string>();
  let isClear = true;
  for (const node of nodes) {
    const { chapterId, kind, title, from } = node;
    const isAtHand = kind === 'required' && reach(title.id).furthest >= Math.max(1, from - 1);
    if (isClear || isAtHand) reached.add(chapterId);
    if (kind === 'required' && !passageOf(node, reach)) isClear = false;
  }
  return reached;
}
