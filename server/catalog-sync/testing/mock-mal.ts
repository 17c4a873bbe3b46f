import type { IncomingHttpHeaders } from 'node:http';

import { startMockSource, type MockReply } from './mock-source.ts';

export const CLIENT_ID = '0123456789abcdef0123456789abcdef';

/** A title at the service, with all the fields of `/anime/{id}`. */
export type MalShow = Record<string, any> & { id: number };

export function malShow(id: number, facts: Record<string, unknown> = {}): MalShow {
  return {
    id,
    title: `Anime ${id}`,
    main_picture: {
      medium: `https://posters.example/${id}.jpg`,
      large: `https://posters.example/${id}l.jpg`,
    },
    alternative_titles: { synonyms: [], en: '', ja: '' },
    start_date: '2015-04-04',
    mean: 7.5,
    num_list_users: 1000,
    media_type: 'tv',
    status: 'finished_airing',
    num_episodes: 12,
    average_episode_duration: 1440,
    rating: 'pg_13',
    nsfw: 'white',
    studios: [],
    related_anime: [],
    recommendations: [],
    ...facts,
  };
}

export const related = (id: number, relation_type: string) => ({ node: { id, title: '' }, relation_type });

/** How the service throttles: first with this page, and then with this redirect. */
export const ERROR_PAGE: MockReply = {
  status: 403,
  headers: { 'content-type': 'text/html' },
  body: '<html><title>Error</title></html>',
};
export const ERROR_REDIRECT: MockReply = { status: 307, headers: { location: '/error.json' }, body: '' };

const refusal = (status: number, error: string, message = ''): MockReply => ({
  status,
  body: { message, error },
});

const RANKED: Record<string, (show: MalShow) => boolean> = {
  bypopularity: (show) => show.num_list_users,
  airing: (show) => show.status === 'currently_airing',
  upcoming: (show) => show.status === 'not_yet_aired',
};

function withFields(show: MalShow, fields: string[]) {
  const given = ['id', 'title', 'main_picture', ...fields];
  return Object.fromEntries(Object.entries(show).filter(([field]) => given.includes(field)));
}

function ranking(shows: MalShow[], url: URL, fields: string[]): MockReply {
  const { ranking_type = '', limit = '100', offset = '0', nsfw } = Object.fromEntries(url.searchParams);
  if (!RANKED[ranking_type] || Number(limit) > 500) return refusal(400, 'bad_request');
  const ranked = shows
    .filter((show) => RANKED[ranking_type](show) && (show.nsfw === 'white' || nsfw === 'true'))
    .sort((a, b) => b.num_list_users - a.num_list_users);
  const end = Number(offset) + Number(limit);
  const listed = fields.filter((field) => field !== 'related_anime' && field !== 'recommendations');
  const data = ranked.slice(Number(offset), end).map((show) => ({ node: withFields(show, listed) }));
  url.searchParams.set('offset', String(end));
  return { body: { data, paging: end < ranked.length ? { next: url.href } : {} } };
}

function answer(shows: MalShow[], url: URL, headers: IncomingHttpHeaders): MockReply {
  if (headers['x-mal-client-id'] !== CLIENT_ID) return refusal(400, 'bad_request', 'Invalid client id');
  const fields = url.searchParams.get('fields')?.split(',') ?? [];
  if (url.pathname === '/v2/anime/ranking') return ranking(shows, url, fields);
  const id = Number(/^\/v2\/anime\/(\d+)$/.exec(url.pathname)?.[1]);
  const show = shows.find((one) => one.id === id);
  return show ? { body: withFields(show, fields) } : refusal(404, 'not_found');
}

/** The catalogue half of MyAnimeList's API v2. */
export const startMockMal = () => startMockSource('/v2', answer);
