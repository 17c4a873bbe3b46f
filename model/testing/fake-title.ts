import type { CatalogTitle, RelationType } from '../titles/title.model.ts';
import { titleIdOf } from '../titles/title.util.ts';

export type FakeFacts = Partial<CatalogTitle> & { links?: [RelationType, number][] };

/** A finished twelve-episode series, for tests of the rules. */
export function fakeTitle(malId: number, { links = [], ...facts }: FakeFacts = {}): CatalogTitle {
  return {
    id: titleIdOf(malId),
    malId,
    anilistId: null,
    name: `Title ${malId}`,
    originalName: `Title ${malId}`,
    altNames: [],
    format: 'tv',
    status: 'finished',
    startDate: '2010-04-01',
    episodeCount: 12,
    episodeMinutes: 24,
    popularity: 1000,
    score: 7.5,
    adult: false,
    posterUrl: null,
    genres: [],
    studios: [],
    voiceActors: [],
    relations: links.map(([type, other]) => ({ type, titleId: titleIdOf(other) })),
    streamingLinks: [],
    fanPairs: [],
    similar: [],
    broadcast: null,
    lastListedEpisode: 0,
    scheduledEpisodes: [],
    ...facts,
  };
}
