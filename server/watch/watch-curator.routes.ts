import { eq } from 'drizzle-orm';

import { watchApi } from '../../model/watch/watch.endpoints.ts';
import { upsert } from '../db/upsert.ts';
import { Refusal } from '../http/refusal.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { editGuide, watchGuide } from './watch.service.ts';
import { curatedLinks, curatedServices } from './watch.tables.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, watchApi.titleLinks, async ({ params }) => {
    const { id, name } = ctx.catalog.current.title(params.titleId);
    const guide = await watchGuide(ctx);
    return { titleName: name, links: guide.linksOf(id), edited: guide.isEdited(id) };
  });

  route(app, watchApi.saveLinks, async ({ params, body: { links } }) => {
    const titleId = ctx.catalog.current.title(params.titleId).id;
    const { services } = await watchGuide(ctx);
    const stray = links.find((link) => !services.some(({ id }) => id === link.service));
    if (stray) throw new Refusal(400, 'unknown_service', `Add the service ${stray.service} first.`);
    return editGuide(ctx.db, (tx) => upsert(tx, curatedLinks, ['titleId'], [{ titleId, links }]));
  });

  route(app, watchApi.resetLinks, ({ params }) =>
    editGuide(ctx.db, (tx) => tx.delete(curatedLinks).where(eq(curatedLinks.titleId, params.titleId))),
  );

  route(app, watchApi.saveService, ({ params, body }) =>
    editGuide(ctx.db, (tx) => upsert(tx, curatedServices, ['id'], [{ ...params, ...body }])),
  );

  route(app, watchApi.resetService, ({ params }) =>
    editGuide(ctx.db, (tx) => tx.delete(curatedServices).where(eq(curatedServices.id, params.id))),
  );
};
export default routes;
