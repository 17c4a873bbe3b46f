import { and, count, eq, gt, gte, inArray, lte, max, or, sql, type SQL } from 'drizzle-orm';

import type { CatalogState, SourceProgress, SyncStatus } from '../../model/catalog/catalog.model.ts';
import { savedClientId } from '../catalog/mal-access.ts';
import type { Context } from '../context.ts';
import { activeSources } from './catalog-sync.service.ts';
import { fetchTasks, type Hitch } from './catalog-sync.tables.ts';
import { hitchOf } from './hitches.ts';
import { NEED } from './needs.ts';
import { listingKindsOf, rateOf, type Source } from './source.ts';

const { kind, part, priority, dueAt, failures } = fetchTasks;

const isLeft = (now: Date): SQL | undefined => or(lte(dueAt, now), gt(failures, 0));
const countOf = (condition: SQL | undefined): SQL<number> =>
  sql`count(*) filter (where ${condition})`.mapWith(Number);

/** The page that the listings are at; null once they are in. Before its first run a source has no tasks at all. */
async function listingPage({ db, now }: Context, source: Source): Promise<number | null> {
  const [{ planned, page }] = await db
    .select({ planned: count(), page: max(sql`case when ${isLeft(now())} then ${part} end`) })
    .from(fetchTasks)
    .where(and(inArray(kind, listingKindsOf(source)), eq(priority, NEED.listing)));
  return planned === 0 ? 1 : Number(page) || null;
}

const listingStage = (hitch?: Hitch): 'listing' | 'stalled' => (hitch?.problem ? 'stalled' : 'listing');

async function workOf(
  ctx: Context,
  source: Source,
  hitch?: Hitch,
): Promise<Pick<SourceProgress, 'stage' | 'done' | 'total' | 'neededTitles'>> {
  const page = await listingPage(ctx, source);
  if (page) {
    const total = Math.max(page, source.listingPages ?? 0);
    return { stage: listingStage(hitch), done: page - 1, total, neededTitles: 0 };
  }
  const left = isLeft(ctx.now());
  const [{ total, waiting, neededTitles }] = await ctx.db
    .select({
      total: count(),
      waiting: countOf(left),
      neededTitles: countOf(and(left, gte(priority, NEED.listed))),
    })
    .from(fetchTasks)
    .where(eq(kind, source.titleKind));
  return { stage: waiting > 0 ? 'details' : 'current', done: total - waiting, total, neededTitles };
}

async function progressOf(ctx: Context, source: Source): Promise<SourceProgress> {
  const hitch = await hitchOf(ctx.db, source.id);
  const work = await workOf(ctx, source, hitch);
  const pauseSeconds = Math.max(0, Math.ceil((Number(hitch?.pausedUntil ?? 0) - ctx.now().getTime()) / 1000));
  const workSeconds = Math.ceil(((work.total - work.done) * 60) / rateOf(ctx, source));
  return {
    ...work,
    id: source.id,
    secondsLeft: source.listingPages ? pauseSeconds + workSeconds : null,
    pauseSeconds,
    problem: hitch?.problem ?? null,
  };
}

export async function syncStatus(ctx: Context): Promise<SyncStatus> {
  const sources = await Promise.all((await activeSources(ctx)).map((source) => progressOf(ctx, source)));
  const saved = (await savedClientId.read(ctx.db)) ? 'app' : null;
  return {
    titles: ctx.catalog.current.titles.length,
    clientIdFrom: ctx.settings.MAL_CLIENT_ID ? 'environment' : saved,
    sources,
  };
}

async function stageOf(ctx: Context): Promise<CatalogState['stage']> {
  const [source] = await activeSources(ctx);
  if (!source) return 'off';
  return (await listingPage(ctx, source)) ? listingStage(await hitchOf(ctx.db, source.id)) : 'listed';
}

/** What any viewer may know. It reads only a few rows. */
export async function catalogState(ctx: Context): Promise<CatalogState> {
  return { stage: await stageOf(ctx), titles: ctx.catalog.current.titles.length };
}
