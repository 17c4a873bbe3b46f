import Fastify, { type FastifyReply } from 'fastify';

export interface MalRow {
  id: number;
  status?: string;
  score?: number;
  num_episodes_watched?: number;
  is_rewatching?: boolean;
  updated_at?: string;
  start_date?: string;
  finish_date?: string;
  /** These four come only when they are named in `fields`. */
  num_times_rewatched?: number;
  comments?: string;
  tags?: string[];
  priority?: number;
  /** The service leaves a flagged title out unless it is asked for with `nsfw=true`. */
  flagged?: boolean;
}

export interface AnilistRow {
  mediaId: number;
  idMal: number | null;
  status?: string;
  /** Out of 100. */
  score?: number;
  progress?: number;
  updatedAt?: number;
  /** These five come only when the query names them. */
  episodes?: number;
  repeat?: number;
  notes?: string;
  startedAt?: { year: number | null; month: number | null; day: number | null };
  completedAt?: AnilistRow['startedAt'];
  customLists?: string[];
  hiddenFromStatusLists?: boolean;
}

export interface CannedReply {
  status: number;
  body: unknown;
  headers?: Record<string, string>;
}

/** Answers in place of a user's list, given the page asked for and how many calls came before. */
type Fault = (
  page: number,
  earlierCalls: number,
) => CannedReply | undefined | Promise<CannedReply | undefined>;

export const anilistError = (status: number, message: string, httpStatus = status): CannedReply => ({
  status: httpStatus,
  body: { data: null, errors: [{ message, status }] },
});

const CLIENT_ID = 'test-client';
const ANILIST_CAP = 11_000;

/** Leaves out those of the named fields that a request does not ask for. */
const onlyAsked = (fields: object, names: string[], request = '') =>
  Object.fromEntries(
    Object.entries(fields).filter(([name]) => !names.includes(name) || request.includes(name)),
  );

const NO_DATE = { year: null, month: null, day: null };

function anilistChunk(rows: AnilistRow[], query: string, { chunk, perChunk }: any) {
  const size = Math.min(perChunk, 500);
  const reachable = rows.slice(0, ANILIST_CAP);
  const lists = new Map<string, unknown[]>();
  for (const row of reachable.slice((chunk - 1) * size, chunk * size)) {
    const { mediaId, idMal, status = 'CURRENT', score = 0, progress = 0, updatedAt = 0 } = row;
    const { episodes = null, repeat = 0, notes = null, startedAt = NO_DATE, completedAt = NO_DATE } = row;
    const optional = { repeat, notes, startedAt, completedAt };
    const entry = {
      ...{ mediaId, status, progress, updatedAt },
      ...onlyAsked(optional, Object.keys(optional), query),
      // Unless a format is forced, a score comes in the one that its owner chose.
      score: query.includes('score(format: POINT_100)') ? score : Math.round(score / 20),
      media: {
        idMal,
        ...onlyAsked({ episodes }, ['episodes'], query),
        title: { english: null, romaji: `Media ${mediaId}` },
      },
    };
    for (const name of [...(row.hiddenFromStatusLists ? [] : [status]), ...(row.customLists ?? [])])
      lists.set(name, [...(lists.get(name) ?? []), entry]);
  }
  const hasNextChunk = chunk * size < reachable.length;
  return {
    data: {
      MediaListCollection: {
        hasNextChunk,
        lists: [...lists].map(([name, entries]) => ({
          name,
          isCustomList: name !== name.toUpperCase(),
          entries,
        })),
      },
    },
  };
}

/** MyAnimeList's API v2 and AniList's GraphQL API on a local port, as far as an import uses them. */
export async function startListServices() {
  const app = Fastify({ forceCloseConnections: true });
  const mal = new Map<string, MalRow[] | 'private'>();
  const anilist = new Map<string, AnilistRow[]>();
  const faults = new Map<string, Fault>();
  const calls: { user: string; page: number }[] = [];

  async function faultFor(user: string, page: number) {
    const earlier = calls.filter((call) => call.user === user).length;
    calls.push({ user, page });
    return faults.get(user)?.(page, earlier);
  }
  const send = (reply: FastifyReply, { status, body, headers = {} }: CannedReply) =>
    reply.status(status).headers(headers).send(body);

  app.get('/v2/users/:user/animelist', async ({ params, query, headers }: any, reply) => {
    if (headers['x-mal-client-id'] !== CLIENT_ID)
      return send(reply, { status: 400, body: { error: 'bad_request' } });
    const [limit, offset] = [Math.min(Number(query.limit ?? 100), 1000), Number(query.offset ?? 0)];
    const fault = await faultFor(params.user, Math.floor(offset / limit) + 1);
    if (fault) return send(reply, fault);
    const list = mal.get(params.user);
    if (!list) return send(reply, { status: 404, body: { error: 'not_found', message: '' } });
    if (list === 'private')
      return send(reply, { status: 403, body: { error: 'not_permitted', message: 'Restricted.' } });

    const rows = list.filter(({ flagged }) => !flagged || query.nsfw === 'true');
    const defaults = {
      status: 'watching',
      score: 0,
      num_episodes_watched: 0,
      updated_at: '2021-05-01T10:00:00+00:00',
    };
    const data = rows.slice(offset, offset + limit).map(({ id, flagged: _, ...listed }) => ({
      node: { id, title: `Show ${id}` },
      ...(query.fields?.includes('list_status') && {
        list_status: {
          is_rewatching: false,
          ...defaults,
          ...onlyAsked(listed, ['num_times_rewatched', 'comments', 'tags', 'priority'], query.fields),
        },
      }),
    }));
    const next = `${url}/v2/users/${params.user}/animelist?${new URLSearchParams({ ...query, offset: offset + limit })}`;
    return { data, paging: offset + limit < rows.length ? { next } : {} };
  });

  app.post('/graphql', async ({ body: { query, variables } }: any, reply) => {
    const rows = anilist.get(variables.userName);
    const fault = await faultFor(variables.userName, variables.chunk);
    if (fault || !rows) return send(reply, fault ?? anilistError(404, 'User not found'));
    return anilistChunk(rows, query, variables);
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    ...{ url, mal, anilist, faults },
    env: { MAL_URL: `${url}/v2`, MAL_CLIENT_ID: CLIENT_ID, ANILIST_URL: `${url}/graphql` },
    pagesAsked: (user: string) => calls.filter((call) => call.user === user).map(({ page }) => page),
    stop: () => app.close(),
  };
}
