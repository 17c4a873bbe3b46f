import type { Arc } from '../../model/tags/episode.model.ts';
import { isArcOpen } from '../../model/shield/shield.util.ts';
import type { Context } from '../context.ts';
import { reachFor } from './gate.ts';

/** A long show's arcs, each without its name until the viewer has got to it. */
export async function arcsFor(ctx: Context, uid: string, titleId: string): Promise<Arc[]> {
  const catalog = ctx.catalog.current;
  const arcs = catalog.arcsOf(titleId);
  if (!arcs.length) return [];
  const { shieldedBy } = catalog.placement(titleId);
  const reach = await reachFor(ctx, uid, [titleId, ...shieldedBy]);
  const { furthest } = reach(titleId);
  const isBegun = furthest > 0 || shieldedBy.every((id) => reach(id).isFinished);
  return arcs.map(({ from, to, label }) => ({
    from,
    to,
    name: isBegun && isArcOpen(from, furthest) ? label.shipped : null,
  }));
}
