import { eq } from 'drizzle-orm';

import { DEFAULT_SERVICES } from '../../model/watch/services.util.ts';
import { watchApi } from '../../model/watch/watch.endpoints.ts';
import type { Context } from '../context.ts';
import { upsert } from '../db/upsert.ts';
import { requireUnchanged } from '../http/conflict.ts';
import { Refusal } from '../http/refusal.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { inCheckedRegions } from './regions.ts';
import { editGuide, watchGuide } from './watch.service.ts';
import { curatedLinks, curatedServices } from './watch.tables.ts';

const MOST_NAMED = 3;

function stillLinked({ catalog }: Context, titleIds: string[]): Refusal {
  const names = titleIds.slice(0, MOST_NAMED).map((id) => catalog.current.find(id)?.name ?? id);
  const more = titleIds.length > MOST_NAMED ? ` and ${titleIds.length - MOST_NAMED} more` : '';
  return new Refusal(
    409,
    'service_in_use',
    `Its links would stop working. First remove them from ${names.join(', ')}${more}.`,
  );
}

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, watchApi.titleLinks, async ({ params }) => {
    const { id, name } = ctx.catalog.current.title(params.titleId);
    const guide = await watchGuide(ctx);
    return { titleName: name, links: guide.linksOf(id), edited: guide.isEdited(id) };
  });

  route(app, watchApi.saveLinks, ({ params, body }) => {
    const titleId = ctx.catalog.current.title(params.titleId).id;
    const links = body.links.map(inCheckedRegions);
    return editGuide(ctx, (tx, { services, linksOf }) => {
      const stray = links.find((link) => !services.some(({ id }) => id === link.service));
      if (stray) throw new Refusal(400, 'unknown_service', `Add the service ${stray.service} first.`);
      requireUnchanged(linksOf(titleId), body.was, links);
      return upsert(tx, curatedLinks, ['titleId'], [{ titleId, links }]);
    });
  });

  route(app, watchApi.resetLinks, ({ params }) =>
    editGuide(ctx, (tx) => tx.delete(curatedLinks).where(eq(curatedLinks.titleId, params.titleId))),
  );

  route(app, watchApi.saveService, ({ params: { id }, body: { was, ...typed } }) => {
    const edit = inCheckedRegions(typed);
    return editGuide(ctx, (tx, { services }) => {
      const saved = services.find((service) => service.id === id);
      requireUnchanged(
        saved ? { name: saved.name, coverage: saved.coverage, regions: saved.regions } : null,
        was,
        edit,
      );
      return upsert(tx, curatedServices, ['id'], [{ id, ...edit }]);
    });
  });

  route(app, watchApi.resetService, ({ params: { id } }) =>
    editGuide(ctx, (tx, { curatedOn }) => {
      const hasDefaults = DEFAULT_SERVICES.some((service) => service.id === id);
      const linked = hasDefaults ? [] : curatedOn(id);
      if (linked.length) throw stillLinked(ctx, linked);
      return tx.delete(curatedServices).where(eq(curatedServices.id, id));
    }),
  );
};
export default routes;
