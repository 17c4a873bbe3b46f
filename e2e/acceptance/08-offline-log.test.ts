import { after, test } from 'node:test';

import { show } from '../../server/testing/test-server.ts';
import { press, see, startApp } from '../testing/browser.ts';

const app = await startApp({ titles: [show(1)] });
after(app.stop);

test('an episode logged offline reaches a second device within 10 s of reconnecting', async () => {
  const viewer = await app.server.signIn({ subject: 'two devices' });
  await viewer.sync('list', [{ titleId: 'mal-1', progress: 3 }]);
  const phone = await app.open('/library', { viewer });
  const tablet = await app.open('/library', { viewer: await app.server.signIn({ subject: 'two devices' }) });
  await Promise.all([see(phone, '3 / 12'), see(tablet, '3 / 12')]);

  await phone.context().setOffline(true);
  await press(phone, 'Log episode 4 of Show 1');
  await see(phone, '4 / 12');
  await see(phone, 'Offline · 1 change waiting to sync');
  await see(tablet, '3 / 12');

  await phone.context().setOffline(false);
  await tablet.getByText('4 / 12').waitFor({ timeout: 10_000 });
  await phone.getByText('waiting to sync').waitFor({ state: 'hidden' });
});
