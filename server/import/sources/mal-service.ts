import { z } from 'zod';

import { SERVICE_NAMES, type SourceEntry } from '../../../model/import/import.model.ts';
import { readLooseDay } from '../../../model/list/loose-day.util.ts';
import { ratingOfScore, tidyName, viewingOf } from '../import.util.ts';
import { ImportFailure, noSuchUser } from '../import-failure.ts';
import { ask, busy, ifReadable, statusSchema, unavailable, type ListSource } from './list-source.ts';

const SERVICE = SERVICE_NAMES.mal;

// Comments, tags and the rewatch count come only when they are named.
const FIELDS =
  'list_status{status,score,num_episodes_watched,is_rewatching,updated_at,start_date,finish_date,' +
  'num_times_rewatched,comments,tags,priority,rewatch_value}';

// Without `nsfw`, ordinary shows that the service has flagged go missing.
const QUERY = { fields: FIELDS, limit: '1000', nsfw: 'true' };

const STATUSES = {
  watching: 'watching',
  completed: 'completed',
  on_hold: 'onHold',
  dropped: 'dropped',
  plan_to_watch: 'planned',
} as const;

/** The export's words for the API's numbers. The first of each is the default. */
const PRIORITIES = ['', 'MEDIUM', 'HIGH'];
const REWATCH_VALUES = ['', 'Very Low', 'Low', 'Medium', 'High', 'Very High'];

const dateSchema = z.string().transform(readLooseDay);

const rowSchema = z.object({
  node: z.object({ id: z.int32().positive(), title: z.string() }),
  list_status: z.object({
    status: statusSchema(STATUSES),
    score: z.number().min(0).max(10).nullish(),
    num_episodes_watched: z.int32().min(0).nullish(),
    is_rewatching: ifReadable(z.boolean()),
    num_times_rewatched: ifReadable(z.int().min(0)),
    start_date: ifReadable(dateSchema),
    finish_date: ifReadable(dateSchema),
    comments: ifReadable(z.string()),
    tags: ifReadable(z.array(z.string())),
    priority: ifReadable(z.int()),
    rewatch_value: ifReadable(z.int()),
    updated_at: z.string().nullish(),
  }),
});

const pageSchema = z.object({
  data: z.array(rowSchema),
  paging: z.object({ next: z.url().nullish() }).optional(),
});

const privateListSchema = z.object({ error: z.literal('not_permitted') });

function entryOf({ node, list_status: listed }: z.infer<typeof rowSchema>): SourceEntry {
  const progress = listed.num_episodes_watched ?? 0;
  const extras = Object.entries({
    my_priority: PRIORITIES[listed.priority ?? 0] ?? '',
    my_rewatch_value: REWATCH_VALUES[listed.rewatch_value ?? 0] ?? '',
  }).filter(([, word]) => word);
  return {
    malId: node.id,
    name: tidyName(node.title),
    ...viewingOf({
      shelf: STATUSES[listed.status ?? (progress ? 'watching' : 'plan_to_watch')],
      progress,
      isRewatching: listed.is_rewatching,
      rewatches: listed.num_times_rewatched,
      startedOn: listed.start_date,
      finishedOn: listed.finish_date,
      notes: listed.comments,
      tags: listed.tags,
      extras: extras.length ? Object.fromEntries(extras) : undefined,
    }),
    rating: ratingOfScore(listed.score ?? 0, 10),
    changedAt: Date.parse(listed.updated_at ?? '') || undefined,
  };
}

/** MyAnimeList's API v2. Of a `next` address only the query is used, so the client id goes nowhere else. */
export function malService(baseURL: string, clientId: string): ListSource {
  return async (username, cursor) => {
    const reply = await ask(SERVICE, {
      baseURL,
      url: `users/${encodeURIComponent(username)}/animelist`,
      params: { ...Object.fromEntries(new URLSearchParams(cursor)), ...QUERY },
      headers: { 'X-MAL-CLIENT-ID': clientId },
    });
    if (reply.status === 404 || privateListSchema.safeParse(reply.data).success) throw noSuchUser();
    if (reply.status === 429) throw busy(SERVICE, reply);
    if (reply.status === 400 || reply.status === 401)
      throw new ImportFailure(`${SERVICE} refused this server's client id. Import an export file instead.`);

    const page = pageSchema.safeParse(reply.data).data;
    if (!page) throw unavailable(SERVICE);
    const next = page.data.length ? page.paging?.next : null;
    return { entries: page.data.map(entryOf), next: next ? new URL(next).search : null };
  };
}
