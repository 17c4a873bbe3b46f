import { globSync } from 'node:fs';
import { join } from 'node:path';

import { ask } from '../../server/assistant/testing/ask.ts';
import { loadCatalog } from '../../server/catalog-load/catalog-loader.ts';
import type { TestServer } from '../../server/testing/test-server.ts';

const ROOT = join(import.meta.dirname, '../..');

/** A viewer with something to see on every screen, and the address of each route in app/. */
export async function prepareTour(server: TestServer) {
  await loadCatalog(server.ctx, process.env.TOUR_CATALOG ?? join(ROOT, 'starter'));
  const [NARUTO, TITAN, FULLMETAL, DEATH_NOTE, STEINS_GATE, BEBOP] = [20, 16498, 5114, 1535, 9253, 1].map(
    (id) => `mal-${id}`,
  );
  const viewer = await server.signIn({ isCurator: true, isOwner: true, displayName: 'Viewer' });
  await viewer.sync('list', [
    { titleId: FULLMETAL, status: 'completed', rating: 10 },
    { titleId: DEATH_NOTE, status: 'completed', rating: 9 },
    { titleId: STEINS_GATE, status: 'completed', rating: 9 },
    { titleId: NARUTO, progress: 96 },
    { titleId: TITAN, progress: 3, rating: 8 },
  ]);
  await ask(viewer, 'Where was I?', TITAN);
  await ask(viewer, 'Does Eren die?', TITAN);
  const friend = await server.signIn({ displayName: 'Friend' });
  await friend.sync(
    'list',
    [FULLMETAL, BEBOP, 'mal-11061', 'mal-1575'].map((titleId) => ({
      titleId,
      status: 'completed',
      rating: 9,
    })),
  );
  const { card } = await friend.call('POST', '/taste-card');
  const { franchiseId } = await viewer.get(`/titles/${TITAN}`);

  /** What a screen needs in its address. */
  const ADDRESSES = {
    'title/[id]': `title/${NARUTO}`,
    'episode/[id]': `episode/${TITAN}:5`,
    'path/[id]': `path/${franchiseId}`,
    'curator/path/[id]': `curator/path/${franchiseId}`,
    'curator/links/[id]': `curator/links/${TITAN}`,
    chat: `chat?titleId=${TITAN}`,
    compare: `compare?code=${card.code}`,
  };

  const routes = globSync('**/*.tsx', { cwd: join(ROOT, 'app'), exclude: ['**/_layout.tsx'] })
    .map((file) => file.replace(/^\(tabs\)\/|\.tsx$/g, ''))
    .sort();

  const addressOf = (route: string) => `/${ADDRESSES[route] ?? route.replace(/\/?index$/, '')}`;
  return { viewer, addresses: Object.fromEntries(routes.map((route) => [route, addressOf(route)])) };
}
