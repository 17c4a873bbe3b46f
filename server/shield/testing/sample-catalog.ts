import { EPISODES, SEQUEL_SYNOPSIS, SYNOPSIS } from './sample-story.ts';
import type { ApiClient } from '../../testing/api-client.ts';
import { show, type TestServer } from '../../testing/test-server.ts';

export const SERIES = 'mal-1';
export const SEQUEL = 'mal-2';
export const RECAP_FILM = 'mal-3';
export const AIRING = 'mal-4';
export const UPCOMING_SEQUEL = 'mal-8';

const inDays = (days: number) => new Date(Date.now() + days * 86_400_000).toISOString();
const adventure = { genres: ['Adventure'], studios: ['Studio Gull'], popularity: 400_000 };

export const sampleCatalog = {
  titles: [
    show(1, {
      ...adventure,
      name: 'Drowned Atlas',
      episodeCount: 6,
      synopsis: SYNOPSIS,
      relations: [
        { malId: 2, type: 'sequel' },
        { malId: 3, type: 'summary' },
      ],
    }),
    show(2, {
      ...adventure,
      name: 'Drowned Atlas II',
      startDate: '2012-04-01',
      synopsis: SEQUEL_SYNOPSIS,
      popularity: 200_000,
    }),
    show(3, {
      name: 'Drowned Atlas: The Film',
      format: 'movie',
      episodeCount: 1,
      startDate: '2011-04-01',
      synopsis: SEQUEL_SYNOPSIS,
    }),
    show(4, { ...adventure, name: 'Paper Comets', status: 'airing', synopsis: 'Two rivals build rockets.' }),
    show(5, { name: 'Teacup Wars', genres: ['Comedy'], synopsis: 'A cafe goes to war.' }),
    show(6, { name: 'After Hours', genres: ['Comedy'], adult: true }),
    show(7, { name: 'Next', genres: ['Drama'], popularity: 20_000 }),
    show(8, {
      ...adventure,
      name: 'Drowned Atlas III',
      status: 'upcoming',
      startDate: inDays(20).slice(0, 10),
      synopsis: SEQUEL_SYNOPSIS,
      relations: [{ malId: 2, type: 'prequel' }],
      popularity: 90_000,
    }),
  ],
  episodes: [
    ...EPISODES.map((episode) => ({
      malId: 1,
      ...episode,
      seedTag: episode.number === 4 ? ('filler' as const) : ('canon' as const),
    })),
    { malId: 2, number: 1, name: 'The Traitor Runs', summary: 'Mira corners Veskari on a glacier.' },
    { malId: 4, number: 5, name: 'The Captain Dies', airsAt: inDays(1) },
  ],
};

/** A new viewer at an episode of the series. */
export async function viewerAt(
  server: TestServer,
  progress: number,
  profile: Parameters<TestServer['signIn']>[0] = {},
): Promise<ApiClient> {
  const viewer = await server.signIn(profile);
  await viewer.sync('list', [{ titleId: SERIES, progress }]);
  return viewer;
}
