import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import { describeIssues } from '../../model/api/api.model.ts';
import { writeSchema, type SyncRequest, type Write, type WriteResult } from '../../model/sync/sync.model.ts';
import { isVoteWrite } from '../../model/tags/vote.util.ts';
import { clampTimes } from './write-time.util.ts';
import type { Context } from '../context.ts';
import { isAnyOf } from '../db/any-of.ts';
import type { Db } from '../db/database.ts';
import { upsert } from '../db/upsert.ts';
import { Refusal, signedOut } from '../http/refusal.ts';
import { changeByHand, changeEntries, type EntryChange } from '../list/list-writer.ts';
import { holdProfile } from '../profile/hold-profile.ts';
import { type Viewer } from '../profile/profile.tables.ts';
import { castVotes, datedVote, type DatedVote } from '../tags/votes.service.ts';
import { appliedWrites } from './sync.tables.ts';

type Sent = SyncRequest['writes'][number];

const datedWriteSchema = writeSchema.and(z.object({ updatedAt: z.iso.datetime({ offset: true }) }));

function parseWrite(sent: Sent): Write {
  const parsed = datedWriteSchema.safeParse(sent);
  if (!parsed.success) throw new Refusal(400, 'bad_input', describeIssues(parsed.error));
  return parsed.data;
}

/** The writes whose ids are new, each once. Locks the profile, so that two replays take turns. */
async function unapplied(tx: Db, uid: string, writes: Sent[]): Promise<Sent[]> {
  if (!(await holdProfile(tx, uid))) throw signedOut();
  const ids = writes.map(({ id }) => id);
  const applied = await tx
    .select({ id: appliedWrites.id })
    .from(appliedWrites)
    .where(and(eq(appliedWrites.uid, uid), isAnyOf(appliedWrites.id, ids)));
  const seen = new Set(applied.map(({ id }) => id));
  return writes.filter(({ id }) => !seen.has(id) && seen.add(id));
}

/** Applies a batch in one transaction. A refused write gets its cause, and the rest still land. */
export function applyWrites(ctx: Context, viewer: Viewer, writes: Sent[]): Promise<WriteResult[]> {
  return ctx.db.transaction(async (tx) => {
    const fresh = await unapplied(tx, viewer.uid, writes);
    const times = clampTimes(
      fresh.map(({ updatedAt }) => Date.parse(updatedAt)),
      ctx.now().getTime(),
    );
    const errors = new Map<string, string>();
    const changes: EntryChange[] = [];
    const votes = new Map<string, DatedVote>();

    for (const [index, sent] of fresh.entries()) {
      try {
        const write = parseWrite(sent);
        if (isVoteWrite(write)) votes.set(sent.id, datedVote(ctx, write, times[index]));
        else changes.push(changeByHand(ctx, write, times[index]));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        errors.set(sent.id, error.message);
      }
    }
    // The list comes first, since a viewer may vote up to their own progress.
    await changeEntries(tx, viewer.uid, changes);
    const refusals = await castVotes(ctx, tx, viewer.uid, [...votes.values()]);
    for (const [id, vote] of votes) {
      const refusal = refusals.get(vote);
      if (refusal) errors.set(id, refusal.message);
    }

    const applied = fresh.filter(({ id }) => !errors.has(id)).map(({ id }) => ({ uid: viewer.uid, id }));
    await upsert(tx, appliedWrites, ['uid', 'id'], applied);
    return writes.map(({ id }) => ({ id, ok: !errors.has(id), error: errors.get(id) }));
  });
}
