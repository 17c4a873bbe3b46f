import { doneSchema } from '../../model/api/api.model.ts';
import { reminderChangeSchema, reminderListSchema, reminderSchema } from '../../model/reminders/reminder.model.ts';
import type { FeatureRoutes } from '../http/routes.ts';
import { readReminders, setReminder, wakeReminders } from './reminders.service.ts';

const routes: FeatureRoutes = async (app, { ctx }) => {
  app.get('/reminders', { schema: { response: { 200: reminderListSchema } } }, async ({ viewer }) => ({
    reminders: await readReminders(ctx, viewer.uid),
  }));

  app.put(
    '/reminders',
    { schema: { body: reminderChangeSchema, response: { 200: reminderSchema } } },
    ({ viewer, body }) => setReminder(ctx, viewer.uid, body),
  );

  app.post('/reminders/wake', { schema: { response: { 200: doneSchema } } }, async ({ viewer }) => {
    await wakeReminders(ctx.db, viewer.uid);
    return { ok: true } as const;
  });
};
export default routes;
