import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { show } from '../../server/testing/test-server.ts';
import { assertAccessible, press, see, startApp } from '../testing/browser.ts';

const app = await startApp({
  titles: [show(1, { genres: ['Slice of Life'] }), show(2, { genres: ['Comedy'] })],
});
after(app.stop);

test('a streak of 4 from yesterday becomes 5, and a second check today is blocked', async () => {
  app.server.setTime('2041-01-09T12:00:00Z');
  const viewer = await app.server.signIn({ streak: 4, lastMoodDate: '2041-01-08' });
  const [phone, tablet] = [await app.open('/', { viewer }), await app.open('/mood', { viewer })];
  await press(tablet, 'Funny', 'radio');

  await press(phone, /4-day streak/, 'link');
  await press(phone, 'Cozy', 'radio');
  await assertAccessible(phone);
  await press(phone, 'Get my pick');
  await see(phone, '5-day streak');
  await see(phone, /I picked this for its small everyday moments/);
  await see(phone, "Today's check is done");
  assert.equal(await phone.getByRole('radio').count(), 0);
  await assertAccessible(phone);
  await press(phone, 'Back');
  await see(phone, "Today's cozy pick");

  // The tablet still offers the moods, so only the server can block it.
  await press(tablet, 'Get my pick');
  await see(tablet, "Today's check is done");
  await see(tablet, 'Show 1');
  assert.equal((await viewer.get('/profile')).streak, 5);
});
