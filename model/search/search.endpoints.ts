import type { Endpoints } from '../api/endpoint.model.ts';
import { genresReplySchema, searchQuerySchema, searchReplySchema } from './search.model.ts';

export const searchApi = {
  titles: { method: 'GET', path: '/search', query: searchQuerySchema, reply: searchReplySchema },
  popular: { method: 'GET', path: '/search/popular', reply: searchReplySchema },
  genres: { method: 'GET', path: '/genres', reply: genresReplySchema },
} as const satisfies Endpoints;
