import { remindersApi } from '../../model/reminders/reminders.endpoints.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { readReminders, setReminder, wakeReminders } from './reminders.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, remindersApi.list, async ({ viewer }) => ({
    reminders: await readReminders(ctx, viewer.uid),
  }));

  route(app, remindersApi.set, ({ viewer, body }) => setReminder(ctx, viewer.uid, body));

  route(app, remindersApi.wake, async ({ viewer }) => {
    await wakeReminders(ctx.db, viewer.uid);
    return { ok: true } as const;
  });
};
export default routes;
