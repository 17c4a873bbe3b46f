import { z } from 'zod';

import { SERVICE_NAMES, type SourceEntry } from '../../../model/import/import.model.ts';
import { looseDayOf } from '../../../model/list/loose-day.util.ts';
import { ratingOfScore, tidyName, viewingOf } from '../import.util.ts';
import { ImportFailure, noSuchUser } from '../import-failure.ts';
import { ask, busy, ifReadable, statusSchema, unavailable, type ListSource } from './list-source.ts';

const SERVICE = SERVICE_NAMES.anilist;
const PER_CHUNK = 500;
const ENTRY_CAP = 11_000;
const RATE_WINDOW_SECONDS = 60;

const QUERY = `query ($userName: String, $chunk: Int, $perChunk: Int) {
  MediaListCollection(userName: $userName, type: ANIME, chunk: $chunk, perChunk: $perChunk, forceSingleCompletedList: true) {
    hasNextChunk
    lists {
      name isCustomList
      entries {
        mediaId status progress repeat updatedAt score(format: POINT_100) notes
        startedAt { year month day } completedAt { year month day }
        media { idMal episodes title { english romaji } }
      }
    }
  }
}`;

const STATUSES = {
  CURRENT: 'watching',
  PLANNING: 'planned',
  COMPLETED: 'completed',
  DROPPED: 'dropped',
  PAUSED: 'onHold',
  // With the mark of a rewatch, as MyAnimeList has it.
  REPEATING: 'completed',
} as const;

const namesSchema = z.object({ english: z.string().nullish(), romaji: z.string().nullish() });

const part = z.int().min(0).nullish();
const dateSchema = z
  .object({ year: part, month: part, day: part })
  .transform(({ year, month, day }) => looseDayOf(year, month, day));

const rowSchema = z.object({
  mediaId: z.int32().positive(),
  status: statusSchema(STATUSES),
  progress: z.int32().min(0).nullish(),
  repeat: ifReadable(z.int().min(0)),
  notes: ifReadable(z.string()),
  startedAt: ifReadable(dateSchema),
  completedAt: ifReadable(dateSchema),
  updatedAt: z.number().nullish(),
  score: z.number().min(0).max(100).nullish(),
  media: z
    .object({
      idMal: z.int32().min(0).nullish(),
      episodes: ifReadable(z.int32().positive()),
      title: namesSchema.nullish(),
    })
    .nullish(),
});

const chunkSchema = z.object({
  data: z.object({
    MediaListCollection: z.object({
      hasNextChunk: z.boolean().nullish(),
      lists: z.array(
        z.object({
          name: ifReadable(z.string()),
          isCustomList: ifReadable(z.boolean()),
          entries: z.array(rowSchema),
        }),
      ),
    }),
  }),
});

const errorsSchema = z.object({
  errors: z.array(z.object({ message: z.string(), status: z.number().nullish() })),
});

function entryOf({ mediaId, media, ...row }: z.infer<typeof rowSchema>, tags?: string[]): SourceEntry {
  const progress = row.progress ?? 0;
  return {
    malId: media?.idMal || null,
    anilistId: mediaId,
    name: tidyName(media?.title?.english ?? media?.title?.romaji ?? ''),
    ...viewingOf({
      shelf: STATUSES[row.status ?? (progress ? 'CURRENT' : 'PLANNING')],
      progress,
      isRewatching: row.status === 'REPEATING',
      rewatches: row.repeat,
      startedOn: row.startedAt,
      finishedOn: row.completedAt,
      notes: row.notes,
      tags,
    }),
    episodes: media?.episodes,
    rating: ratingOfScore(row.score ?? 0, 100),
    changedAt: row.updatedAt ? row.updatedAt * 1000 : undefined,
  };
}

/** AniList's GraphQL API. Every list is read, since an entry may stand only in a custom one, whose name becomes a tag. */
export function anilistService(url: string): ListSource {
  return async (userName, cursor) => {
    const chunk = Number(cursor) || 1;
    const variables = { userName, chunk, perChunk: PER_CHUNK };
    const reply = await ask(SERVICE, { method: 'POST', url, data: { query: QUERY, variables } });

    // Errors come with any HTTP status, and a 403 is never a private list: the message decides.
    const errors = errorsSchema.safeParse(reply.data).data?.errors ?? [];
    if (errors.some(({ message }) => /user not found|private user/i.test(message))) throw noSuchUser();
    if ([reply, ...errors].some(({ status }) => status === 429)) throw busy(SERVICE, reply);
    if ([reply, ...errors].some(({ status }) => status === 403)) {
      const cause = errors[0] ? `It says: "${tidyName(errors[0].message)}"` : 'It gave no reason.';
      throw new ImportFailure(
        `${SERVICE} refused this server's request. ${cause} Import an export file instead.`,
      );
    }
    const collection = chunkSchema.safeParse(reply.data).data?.data.MediaListCollection;
    if (!collection || errors.length) throw unavailable(SERVICE);

    const tags = new Map<number, string[]>();
    for (const { name, isCustomList, entries } of collection.lists)
      if (isCustomList && name)
        for (const { mediaId } of entries) tags.set(mediaId, [...(tags.get(mediaId) ?? []), name]);
    const entries = collection.lists.flatMap((list) =>
      list.entries.map((row) => entryOf(row, tags.get(row.mediaId))),
    );
    const distinct = new Set(entries.map(({ anilistId }) => anilistId)).size;
    const isCapped = (chunk - 1) * PER_CHUNK + distinct >= ENTRY_CAP;
    return {
      entries,
      next: collection.hasNextChunk && entries.length ? String(chunk + 1) : null,
      waitSeconds: reply.headers['x-ratelimit-remaining'] === '0' ? RATE_WINDOW_SECONDS : 0,
      warning: isCapped
        ? `${SERVICE} gives only the ${ENTRY_CAP.toLocaleString('en')} entries changed last, so older ones may be missing.`
        : undefined,
    };
  };
}
