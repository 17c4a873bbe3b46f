import { calendarApi } from '../../model/calendar/calendar.endpoints.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { openAddress, readAddress, revokeAddress } from './calendar-address.ts';
import { writeCalendar } from './calendar-file.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, calendarApi.address, ({ viewer }) => readAddress(ctx.db, viewer.uid));

  route(app, calendarApi.open, ({ viewer }) => openAddress(ctx.db, viewer.uid));

  route(app, calendarApi.revoke, ({ viewer }) => revokeAddress(ctx.db, viewer.uid));

  route(app, calendarApi.file, async ({ params }, reply) => {
    const file = await writeCalendar(ctx, params.key);
    return reply.type('text/calendar; charset=utf-8').send(file);
  });
};
export default routes;
