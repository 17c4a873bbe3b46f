import { LIST_WAIT_MS, listWatchApi } from '../../model/list/list-watch.endpoints.ts';
import { isAnyOf } from '../db/any-of.ts';
import { limitAccounts } from '../http/account-limit.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { profiles } from '../profile/profile.tables.ts';

const LOOK_MS = 1000;
/** A device asks again after each change, so at most once for each look. */
const WAITS_PER_MINUTE = 300;

interface Waiter {
  uid: string;
  known: number;
  answer: (revision: number) => void;
}

/** Devices wait here for a change. One query a second serves them all, and sees other servers' writes too. */
const routes: FeatureRoutes = async (app, { ctx }) => {
  limitAccounts(app, WAITS_PER_MINUTE);
  const waiters = new Set<Waiter>();
  const releaseAll = (): void => waiters.forEach(({ answer, known }) => answer(known));

  async function look(): Promise<void> {
    const waiting = [...waiters];
    if (waiting.length === 0) return;
    const rows = await ctx.db
      .select({ uid: profiles.uid, revision: profiles.listRevision })
      .from(profiles)
      .where(isAnyOf(profiles.uid, [...new Set(waiting.map(({ uid }) => uid))]));
    const revisions = new Map(rows.map(({ uid, revision }) => [uid, revision]));
    // The device of a deleted account learns of it from its next call.
    for (const { uid, known, answer } of waiting)
      if (revisions.get(uid) !== known) answer(revisions.get(uid) ?? known);
  }

  const looking = setInterval(() => look().catch(releaseAll), LOOK_MS);
  app.addHook('preClose', async () => {
    clearInterval(looking);
    releaseAll();
  });

  route(app, listWatchApi.revision, async ({ viewer: { uid, listRevision }, query: { known } }, reply) => {
    if (known !== listRevision) return { revision: listRevision };
    const { promise, resolve: answer } = Promise.withResolvers<number>();
    const waiter = { uid, known, answer };
    const timeout = setTimeout(answer, LIST_WAIT_MS, known);
    reply.raw.once('close', () => answer(known));
    waiters.add(waiter);
    const revision = await promise;
    waiters.delete(waiter);
    clearTimeout(timeout);
    return { revision };
  });
};
export default routes;
