import { and, eq } from 'drizzle-orm';

import type { PathOrder } from '../../model/paths/path.model.ts';
import type { Context } from '../context.ts';
import { isAnyOf } from '../db/any-of.ts';
import { Refusal, signedOut } from '../http/refusal.ts';
import { holdProfile } from '../profile/hold-profile.ts';
import { storyOrders } from './story-orders.tables.ts';

export type OrderOf = (franchiseId: string) => PathOrder;

/** The order in which a viewer follows each franchise. */
export async function ordersFor(ctx: Context, uid: string): Promise<OrderOf> {
  const catalog = ctx.catalog.current;
  const rows = await ctx.db.select().from(storyOrders).where(eq(storyOrders.uid, uid));
  const chosen = new Set(rows.map(({ titleId }) => catalog.placements.get(titleId)?.franchiseId));
  return (franchiseId) =>
    chosen.has(franchiseId) && catalog.writtenPath(franchiseId)?.story ? 'story' : 'release';
}

/** The same for one title's franchise. It asks the database only where there is a choice. */
export async function orderFor(ctx: Context, uid: string, titleId: string): Promise<PathOrder> {
  const catalog = ctx.catalog.current;
  const { franchiseId } = catalog.placement(titleId);
  return catalog.writtenPath(franchiseId)?.story ? (await ordersFor(ctx, uid))(franchiseId) : 'release';
}

export async function chooseOrder(
  ctx: Context,
  uid: string,
  titleId: string,
  order: PathOrder,
): Promise<void> {
  const catalog = ctx.catalog.current;
  const { franchiseId } = catalog.placement(titleId);
  if (order === 'story' && !catalog.writtenPath(franchiseId)?.story)
    throw new Refusal(422, 'no_story_order', 'This path has only one order.');
  const titleIds = catalog.franchise(franchiseId).map(({ id }) => id);
  await ctx.db.transaction(async (tx) => {
    if (!(await holdProfile(tx, uid))) throw signedOut();
    await tx.delete(storyOrders).where(and(eq(storyOrders.uid, uid), isAnyOf(storyOrders.titleId, titleIds)));
    if (order === 'story') await tx.insert(storyOrders).values({ uid, titleId: titleIds[0] });
  });
}
