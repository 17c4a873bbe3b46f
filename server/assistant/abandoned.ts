import { sql } from 'drizzle-orm';

import { DAILY_MESSAGES } from '../../model/assistant/assistant.model.ts';
import type { Context } from '../context.ts';
import { chatMessages } from '../thread/thread.tables.ts';
import { ANSWER_PREFIX } from './message-keys.ts';
import { usageCounters } from './usage.tables.ts';

/** A live server has stored its answer, or its failure, by then. */
const GRACE_SECONDS = 10;
/** A whole day's questions and answers. Older ones no longer hold anything back. */
const RECENT_MESSAGES = 2 * DAILY_MESSAGES.pro;
const CAUSE = 'The server stopped before it could answer. That message was not counted.';

/** Marks the questions that a stopped server left unanswered as failed, and gives each back to its day. */
export async function refundAbandoned({ db, now, settings }: Context, uid: string): Promise<void> {
  const deadline = new Date(now().getTime() - (settings.ASSISTANT_TIMEOUT_SECONDS + GRACE_SECONDS) * 1000);
  await db.execute(sql`
    with recent as (
      select id, key, role, created_at from ${chatMessages} where uid = ${uid} order by id desc limit ${RECENT_MESSAGES}
    ), abandoned as (
      update ${chatMessages} set failure = ${CAUSE} where failure is null and id = any(array(
        select id from recent where role = 'user' and created_at < ${deadline.toISOString()}::timestamptz
          and ${ANSWER_PREFIX}::text || key not in (select key from recent)
      )) returning created_at
    ), refunds as (
      select (select min(day) from ${usageCounters} where uid = ${uid} and ends_at > created_at) as day, count(*) as messages
      from abandoned group by 1
    )
    update ${usageCounters} counter set assistant_messages = greatest(0, assistant_messages - messages)
    from refunds where counter.uid = ${uid} and counter.day = refunds.day`);
}
