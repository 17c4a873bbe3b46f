import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { doneSchema, idSchema } from '../../model/api/api.model.ts';
import { serviceIdOf } from '../../model/watch/services.util.ts';
import {
  linksEditSchema,
  serviceEditSchema,
  serviceIdSchema,
  titleLinksSchema,
} from '../../model/watch/watch.model.ts';
import { upsert } from '../db/upsert.ts';
import { Refusal } from '../http/refusal.ts';
import type { FeatureRoutes } from '../http/routes.ts';
import { editGuide, watchGuide } from './watch.service.ts';
import { curatedLinks, curatedServices } from './watch.tables.ts';

const config = { access: 'curator' } as const;
const response = { 200: doneSchema };
const ofTitle = z.object({ titleId: idSchema });
const ofService = z.object({ id: serviceIdSchema.transform(serviceIdOf) });

const routes: FeatureRoutes = async (app, { ctx }) => {
  app.get(
    '/curator/links/:titleId',
    { config, schema: { params: ofTitle, response: { 200: titleLinksSchema } } },
    async ({ params }) => {
      const { id, name } = ctx.catalog.current.title(params.titleId);
      const guide = await watchGuide(ctx);
      return { titleName: name, links: guide.linksOf(id), edited: guide.isEdited(id) };
    },
  );

  app.put(
    '/curator/links/:titleId',
    { config, schema: { params: ofTitle, body: linksEditSchema, response } },
    async ({ params, body: { links } }) => {
      const titleId = ctx.catalog.current.title(params.titleId).id;
      const { services } = await watchGuide(ctx);
      const stray = links.find((link) => !services.some(({ id }) => id === link.service));
      if (stray) throw new Refusal(400, 'unknown_service', `Add the service ${stray.service} first.`);
      return editGuide(ctx.db, (tx) => upsert(tx, curatedLinks, ['titleId'], [{ titleId, links }]));
    },
  );

  app.delete('/curator/links/:titleId', { config, schema: { params: ofTitle, response } }, ({ params }) =>
    editGuide(ctx.db, (tx) => tx.delete(curatedLinks).where(eq(curatedLinks.titleId, params.titleId))),
  );

  app.put(
    '/curator/services/:id',
    { config, schema: { params: ofService, body: serviceEditSchema, response } },
    ({ params, body }) =>
      editGuide(ctx.db, (tx) => upsert(tx, curatedServices, ['id'], [{ ...params, ...body }])),
  );

  app.delete('/curator/services/:id', { config, schema: { params: ofService, response } }, ({ params }) =>
    editGuide(ctx.db, (tx) => tx.delete(curatedServices).where(eq(curatedServices.id, params.id))),
  );
};
export default routes;
