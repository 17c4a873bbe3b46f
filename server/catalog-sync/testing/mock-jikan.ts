import { startMockSource, type MockReply } from './mock-source.ts';

/** A show at the source: fields of `/anime/{id}/full`, with what its other routes return. */
export type MockAnime = Record<string, any> & { mal_id: number; characters: any[]; episodeList: any[] };

export const named = (...names: string[]) =>
  names.map((name, index) => ({ mal_id: index + 1, type: 'anime', name }));

export function anime(id: number, facts: Record<string, unknown> = {}): MockAnime {
  return {
    mal_id: id,
    images: { jpg: { image_url: `https://posters.example/${id}.jpg`, large_image_url: null } },
    titles: [{ type: 'Default', title: `Anime ${id}` }],
    title: `Anime ${id}`,
    title_english: null,
    type: 'TV',
    episodes: 12,
    status: 'Finished Airing',
    aired: { from: '2015-04-04T00:00:00+00:00', to: null, string: 'Apr 4, 2015 to ?' },
    duration: '24 min per ep',
    rating: 'PG-13 - Teens 13 or older',
    score: 7.5,
    members: 1000,
    synopsis: null,
    broadcast: { day: null, time: null, timezone: null, string: 'Unknown' },
    studios: [],
    genres: [],
    explicit_genres: [],
    themes: [],
    demographics: [],
    relations: [],
    streaming: [],
    characters: [],
    episodeList: [],
    ...facts,
  };
}

export function episode(number: number, facts: Record<string, unknown> = {}) {
  return {
    mal_id: number,
    title: `Part ${number}`,
    aired: null,
    filler: false,
    recap: false,
    synopsis: null,
    duration: null,
    ...facts,
  };
}

export function character(role: string, voices: Record<string, string>, favorites = 0) {
  const voice_actors = Object.entries(voices).map(([language, name]) => ({ person: { name }, language }));
  return { character: { name: 'Someone' }, role, favorites, voice_actors };
}

export const failure = (status: number, headers = {}): MockReply => ({
  status,
  headers,
  body: { status, type: 'HttpException', message: 'Failed', error: null },
});

const without = (record: object, ...keys: string[]) =>
  Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)));

function listing(shows: MockAnime[], page: number): MockReply {
  const data = shows
    .slice((page - 1) * 25, page * 25)
    .map((show) => without(show, 'relations', 'streaming', 'characters', 'episodeList'));
  return { body: { pagination: { has_next_page: shows.length > page * 25, current_page: page }, data } };
}

function answer(shows: MockAnime[], { pathname, searchParams }: URL): MockReply {
  const page = Number(searchParams.get('page') ?? 1);
  const withStatus = (status: string) => shows.filter((show) => show.status === status);
  const airing = withStatus('Currently Airing');
  if (pathname === '/v4/schedules')
    return listing(
      airing.filter(({ type }) => type === 'TV'),
      page,
    );
  if (pathname === '/v4/top/anime' && searchParams.get('filter') === 'airing') return listing(airing, page);
  if (pathname === '/v4/seasons/upcoming') return listing(withStatus('Not yet aired'), page);
  if (pathname === '/v4/top/anime' && searchParams.get('filter') === 'bypopularity') {
    const ranked = shows.filter((show) => show.members).sort((a, b) => b.members - a.members);
    return listing(ranked, page);
  }

  const [, id, route, number] = /^\/v4\/anime\/(\d+)\/(\w+)(?:\/(\d+))?$/.exec(pathname) ?? [];
  const show = shows.find(({ mal_id }) => mal_id === Number(id));
  if (show && route === 'full') return { body: { data: without(show, 'characters', 'episodeList') } };
  if (show && route === 'characters') return { body: { data: show.characters } };
  if (!show || route !== 'episodes') return failure(404);
  if (number) {
    const data = show.episodeList.find(({ mal_id }) => mal_id === Number(number));
    return data ? { body: { data } } : failure(404);
  }
  const data = show.episodeList
    .slice((page - 1) * 100, page * 100)
    .map((row) => without(row, 'synopsis', 'duration'));
  // As recorded from Jikan, the last page claims a next one.
  return { body: { pagination: { has_next_page: true }, data } };
}

/** A Jikan v4 server. */
export const startMockJikan = () => startMockSource('/v4', answer);
