import { eq } from 'drizzle-orm';

import { chatMessages } from '../../thread/thread.tables.ts';
import type { TestServer } from '../../testing/test-server.ts';

/** The texts in a viewer's thread, oldest first. */
export async function threadOf(server: TestServer, { uid }: { uid: string }): Promise<string[]> {
  const rows = await server.ctx.db
    .select()
    .from(chatMessages)
    .where(eq(chatMessages.uid, uid))
    .orderBy(chatMessages.id);
  return rows.map(({ text }) => text);
}
