import { inArray } from 'drizzle-orm';

import { titles } from '../../catalog/catalog.tables.ts';
import type { TestServer } from '../../testing/test-server.ts';

/** Gives titles the slot of Sunday, 09:30 in Tokyo. Only a sync writes slots, so no catalogue row can. */
export async function giveSundaySlot(server: TestServer, ...titleIds: string[]): Promise<void> {
  const broadcast = { weekday: 0, hour: 9, minute: 30, timeZone: 'Asia/Tokyo' };
  await server.ctx.db.update(titles).set({ broadcast }).where(inArray(titles.id, titleIds));
  await server.addToCatalog({});
}
