import { remindersApi } from '../../model/reminders/reminders.endpoints.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { readReminderList, setReminder, wakeReminders } from './reminders.service.ts';
import { setAllWatching } from './watching-reminders.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, remindersApi.list, ({ viewer }) => readReminderList(ctx, viewer.uid));

  route(app, remindersApi.set, ({ viewer, body }) => setReminder(ctx, viewer.uid, body));

  route(app, remindersApi.setAllWatching, async ({ viewer, body }) => {
    await setAllWatching(ctx, viewer.uid, body);
    return readReminderList(ctx, viewer.uid);
  });

  route(app, remindersApi.wake, async ({ viewer }) => {
    await wakeReminders(ctx.db, viewer.uid);
    return { ok: true } as const;
  });
};
export default routes;
