import { sql } from 'drizzle-orm';

import type { MessageKind } from '../../model/assistant/assistant.model.ts';
import type { Context } from '../context.ts';
import { profiles } from '../profile/profile.tables.ts';
import { chatMessages } from './thread.tables.ts';

export interface AssistantPost {
  uid: string;
  /** Posting the same key to the same viewer again does nothing. */
  key: string;
  kind: Exclude<MessageKind, 'chat'>;
  /** Must hold no story text: an episode is "Episode 5". */
  text: string;
  /** Shown under the text, as a link. */
  titleId?: string;
}

/**
 * Posts messages that the assistant starts, and resolves with how many were new. They count toward no
 * limit. A viewer who has muted the kind, or whose account is gone, gets nothing.
 */
export async function postAssistantMessages(
  { db, now }: Pick<Context, 'db' | 'now'>,
  posts: readonly AssistantPost[],
): Promise<number> {
  const { rows } = await db.execute(sql`
    insert into ${chatMessages} (uid, key, role, kind, title_id, text, shown_title_ids, created_at)
    select uid, post.kind || ':' || post.key, 'assistant', post.kind, post."titleId", post.text,
      to_jsonb(array_remove(array[post."titleId"], null)), ${now().toISOString()}::timestamptz
    from json_to_recordset(${JSON.stringify(posts)}::text::json)
      as post(uid text, key text, kind text, text text, "titleId" text)
    join ${profiles} using (uid)
    where not case post.kind when 'reminder' then muted_reminders else muted_proactive end
    on conflict (uid, key) do nothing
    returning id`);
  return rows.length;
}
