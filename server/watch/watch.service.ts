import { sql } from 'drizzle-orm';

import { DEFAULT_SERVICES, serviceIdOf } from '../../model/watch/services.util.ts';
import type { CatalogTitle, StreamingLink } from '../../model/titles/title.model.ts';
import type { ServiceList, WatchLink } from '../../model/watch/watch.model.ts';
import { linkChooser, tidyLinks, type Audience } from './watch.util.ts';
import { catalogIndex } from '../catalog/catalog-index.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { oncePer } from '../memo.ts';
import { eachOf } from '../steps.ts';
import { inStandardRegions } from './regions.ts';
import { curatedLinks, curatedServices, watchRevision } from './watch.tables.ts';

/** The catalogue's links and services with the curators' edits laid over them. */
export interface WatchGuide extends ServiceList {
  linksOf: (titleId: string) => StreamingLink[];
  isEdited: (titleId: string) => boolean;
  /** The titles whose curated links name the service. */
  curatedOn: (serviceId: string) => string[];
}

const listedServices = catalogIndex(function* ({ titles }) {
  const names = new Set<string>();
  yield* eachOf(titles, ({ streamingLinks }) => streamingLinks.forEach(({ service }) => names.add(service)));
  return [...names].map((name) => ({ id: serviceIdOf(name), name, coverage: 'only' as const, regions: [] }));
});

const tidiedLinks = oncePer(({ streamingLinks }: CatalogTitle) =>
  tidyLinks(streamingLinks).map(inStandardRegions),
);

const listedLinks = (title?: CatalogTitle): StreamingLink[] =>
  title?.streamingLinks.length ? tidiedLinks(title) : [];

async function readGuide(db: Db, catalog: Catalog): Promise<WatchGuide> {
  const edited = new Map(
    (await db.select().from(curatedLinks)).map(({ titleId, links }) => [
      titleId,
      links.map(inStandardRegions),
    ]),
  );
  const services = [
    ...[...listedServices(catalog), ...DEFAULT_SERVICES].map((service) => ({ ...service, edited: false })),
    ...(await db.select().from(curatedServices)).map((service) => ({
      ...inStandardRegions(service),
      edited: true,
    })),
  ];
  const latest = new Map(services.filter(({ id }) => id).map((service) => [service.id, service]));
  return {
    services: [...latest.values()].sort((a, b) => a.name.localeCompare(b.name, 'en')),
    linksOf: (titleId) => edited.get(titleId) ?? listedLinks(catalog.find(titleId)),
    isEdited: (titleId) => edited.has(titleId),
    curatedOn: (id) =>
      [...edited]
        .filter(([, links]) => links.some(({ service }) => service === id))
        .map(([titleId]) => titleId),
  };
}

const revisionQuery = oncePer((db: Db) => db.select().from(watchRevision).prepare('watch_revision'));
const guides = new WeakMap<Catalog, { revision: number; guide: WatchGuide }>();

/** Costs one small query, unless the catalogue or an edit has changed since the last call. */
export async function watchGuide({ db, catalog: { current: catalog } }: Context): Promise<WatchGuide> {
  const [{ revision } = { revision: 0 }] = await revisionQuery(db).execute();
  const known = guides.get(catalog);
  if (known?.revision === revision) return known.guide;
  const guide = await readGuide(db, catalog);
  guides.set(catalog, { revision, guide });
  return guide;
}

/** Returns the function that gives a title's links for a viewer, best first. It reads only memory. */
export async function watchLinksFor(
  ctx: Context,
  viewer: Audience,
): Promise<(title: Pick<CatalogTitle, 'id'>) => WatchLink[]> {
  const { services, linksOf } = await watchGuide(ctx);
  const choose = linkChooser(services, viewer);
  return ({ id }) => choose(linksOf(id));
}

/** Runs changes of links or services one at a time, each on the guide as it stands, and tells every server. */
export async function editGuide(
  { db, catalog }: Context,
  change: (tx: Db, guide: WatchGuide) => Promise<unknown>,
): Promise<{ ok: true }> {
  await db.transaction(async (tx) => {
    await tx
      .insert(watchRevision)
      .values({ revision: 1 })
      .onConflictDoUpdate({
        target: watchRevision.id,
        set: { revision: sql`${watchRevision.revision} + 1` },
      });
    await change(tx, await readGuide(tx, catalog.current));
  });
  return { ok: true };
}
