import { z } from 'zod';

import { describeIssues } from '../../model/api/api.model.ts';
import { writeSchema, type SyncRequest, type Write, type WriteResult } from '../../model/sync/sync.model.ts';
import { isVoteWrite } from '../../model/tags/vote.util.ts';
import type { Context } from '../context.ts';
import { Refusal, signedOut } from '../http/refusal.ts';
import { knowsAct } from '../list/entry-history.ts';
import { changeByHand, changeEntries, type EntryChange } from '../list/list-writer.ts';
import { holdProfile } from '../profile/hold-profile.ts';
import { type Viewer } from '../profile/profile.tables.ts';
import { castVotes, datedVote, type DatedVote } from '../tags/votes.service.ts';
import { castMarks, datedMark, type DatedMark } from '../tags/worth-marks.ts';
import { appliedAmong, rememberIds } from './write-ids.ts';
import { clampTimes } from './write-time.util.ts';

type Sent = SyncRequest['writes'][number];

const TOO_LATE = 'It is too late to undo that change.';

const datedWriteSchema = writeSchema.and(z.object({ updatedAt: z.iso.datetime({ offset: true }) }));

function parseWrite(sent: Sent): Write {
  const parsed = datedWriteSchema.safeParse(sent);
  if (!parsed.success) throw new Refusal(400, 'bad_input', describeIssues(parsed.error));
  return parsed.data;
}

/** The id that an Undo names. */
function targetOf({ op, payload }: Sent): string[] {
  const write = op === 'undo' ? writeSchema.safeParse({ op, payload }).data : undefined;
  return write?.op === 'undo' ? [write.payload.writeId] : [];
}

/** An Undo of a write that has been applied and since settled can do nothing, and says so. */
function unlessSettled(change: EntryChange, writeId: string, refuse: () => void): EntryChange {
  const apply: EntryChange['apply'] = (history) => {
    if (knowsAct(history, writeId)) return change.apply(history);
    refuse();
    return history;
  };
  return { ...change, apply };
}

/** Applies a batch in one transaction. A refused write gets its cause, and the rest still land. */
export function applyWrites(ctx: Context, viewer: Viewer, writes: Sent[]): Promise<WriteResult[]> {
  return ctx.db.transaction(async (tx) => {
    // Two replays of one batch take turns.
    if (!(await holdProfile(tx, viewer.uid))) throw signedOut();
    const seen = await appliedAmong(
      tx,
      viewer.uid,
      writes.flatMap((sent) => [sent.id, ...targetOf(sent)]),
    );
    const earlier = new Set(seen);
    const fresh = writes.filter(({ id }) => !seen.has(id) && seen.add(id));
    const now = ctx.now();
    const times = clampTimes(
      fresh.map(({ updatedAt }) => Date.parse(updatedAt)),
      now.getTime(),
    );
    const errors = new Map<string, string>();
    const changes: EntryChange[] = [];
    const votes = new Map<string, DatedVote>();
    const marks = new Map<string, DatedMark>();

    for (const [index, sent] of fresh.entries()) {
      try {
        const write = parseWrite(sent);
        if (isVoteWrite(write)) {
          votes.set(sent.id, datedVote(ctx, write, times[index]));
          continue;
        }
        if (write.op === 'worth') {
          marks.set(sent.id, datedMark(ctx, write.payload, times[index]));
          continue;
        }
        const change = changeByHand(ctx, sent.id, write, times[index]);
        const target = write.op === 'undo' && earlier.has(write.payload.writeId) && write.payload.writeId;
        changes.push(target ? unlessSettled(change, target, () => errors.set(sent.id, TOO_LATE)) : change);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        errors.set(sent.id, error.message);
      }
    }
    // The list comes first, since a viewer may vote up to their own progress.
    await changeEntries(tx, viewer.uid, changes);
    const refusals = new Map<DatedVote | DatedMark, Refusal>([
      ...(await castVotes(ctx, tx, viewer, [...votes.values()])),
      ...(await castMarks(ctx, tx, viewer.uid, [...marks.values()])),
    ]);
    for (const [id, cast] of [...votes, ...marks]) {
      const refusal = refusals.get(cast);
      if (refusal) errors.set(id, refusal.message);
    }

    const applied = fresh
      .filter(({ id }) => !errors.has(id))
      .map(({ id, updatedAt }) => ({ id, wasAhead: Date.parse(updatedAt) > now.getTime() }));
    await rememberIds(tx, viewer.uid, applied, now);
    return writes.map(({ id }) => ({ id, ok: !errors.has(id), error: errors.get(id) }));
  });
}
