import assert from 'node:assert/strict';
import { mkdtempDisposableSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { show } from '../../server/testing/test-server.ts';
import { assertAccessible, launchBrowser, press, see, startApp } from '../testing/browser.ts';

const app = await startApp({
  titles: [
    show(1, { genres: ['Drama'], studios: ['Kite'] }),
    ...[2, 3, 4, 5].map((malId) => show(malId, { genres: [`Genre ${malId}`] })),
  ],
});
after(app.stop);

async function viewerWhoLoved(displayName: string, malIds: number[]) {
  const viewer = await app.server.signIn({ displayName });
  await viewer.sync(
    'list',
    malIds.map((malId) => ({ titleId: `mal-${malId}`, status: 'completed', rating: 10 })),
  );
  return viewer;
}

/** The image that Share exports, as one frame of Motion JPEG, which Chromium's fake camera can play. */
async function filmSharedCard(viewer: Awaited<ReturnType<typeof viewerWhoLoved>>): Promise<Buffer> {
  const page = await app.open('/taste-card', { viewer });
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Share')]);
  const image = readFileSync(await download.path()).toString('base64');
  const table = await page.context().newPage();
  await table.setContent(`<img width="320" src="data:image/png;base64,${image}">`);
  return table.screenshot({ type: 'jpeg' });
}

test("10. scanning a friend's card shows the overlap and three suggestions", async (t) => {
  const folder = mkdtempDisposableSync(join(tmpdir(), 'anime-camera-'));
  const film = join(folder.path, 'card.mjpeg');
  writeFileSync(film, await filmSharedCard(await viewerWhoLoved('Friend', [1, 2, 3, 4, 5])));
  const phone = await launchBrowser(app.server.url, [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${film}`,
  ]);
  t.after(() => phone.stop().finally(folder.remove));

  const viewer = await viewerWhoLoved('Viewer', [1]);
  const page = await phone.open('/taste-card', { viewer, permissions: ['camera'] });
  await press(page, 'Scan');

  // Two likings in common, of two and of six: 2 / √12.
  await see(page, '58%');
  await see(page, 'Taste overlap with Friend');
  assert.equal(await page.getByRole('link', { name: /Show [2-5]/ }).count(), 3);
  assert.deepEqual(phone.blocked, [], 'The QR reader must not come from another host');
  await assertAccessible(page);
});
