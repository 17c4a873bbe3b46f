import { serviceIdOf } from '../../../model/watch/services.util.ts';
import {
  relationTypeSchema,
  type AiringStatus,
  type Broadcast,
  type TitleFormat,
} from '../../../model/titles/title.model.ts';
import {
  episodeRowSchema,
  linkRowSchema,
  titleRowSchema,
  type EpisodeRow,
  type TitleRow,
} from '../../catalog-load/catalog-rows.ts';
import { weeklySlot } from '../broadcast.util.ts';
import { checkedRow } from '../store-titles.ts';
import type { Character, FullAnime, ListedAnime, ListedEpisode } from './jikan-replies.ts';

const CAST_SIZE = 10;
const MINUTES_IN: Record<string, number> = { hr: 60, min: 1, sec: 1 / 60 };

const FORMATS: Record<string, TitleFormat> = {
  TV: 'tv',
  Movie: 'movie',
  OVA: 'ova',
  ONA: 'ona',
  Special: 'special',
  'TV Special': 'special',
  Music: 'music',
  CM: 'promo',
  PV: 'promo',
};

const STATUSES: Record<string, AiringStatus> = {
  'Finished Airing': 'finished',
  'Currently Airing': 'airing',
  'Not yet aired': 'upcoming',
};

/** Reads prose such as "1 hr 30 min" or "24 min per ep". */
export function minutesOf(duration: string): number | undefined {
  const parts = [...duration.matchAll(/(\d+) (hr|min|sec)/g)];
  return parts.reduce((total, [, amount, unit]) => total + Number(amount) * MINUTES_IN[unit], 0) || undefined;
}

/** `from` fills an unknown month or day with 1; only the prose shows how much is known. */
function startDateOf({ aired }: ListedAnime): string | undefined {
  const prose = aired?.string ?? '';
  if (/^\d{4}/.test(prose)) return aired?.from?.slice(0, 'yyyy'.length);
  if (/^[a-z]+,? \d{4}/i.test(prose)) return aired?.from?.slice(0, 'yyyy-MM'.length);
  return aired?.from?.slice(0, 'yyyy-MM-dd'.length);
}

/** The facts that decide when a title airs. */
export function runOf(anime: ListedAnime): Pick<TitleRow, 'status' | 'startDate' | 'episodeCount'> {
  return {
    status: STATUSES[anime.status ?? ''],
    startDate: startDateOf(anime),
    episodeCount: anime.episodes ?? undefined,
  };
}

/** The Japanese cast, leads first, given name first. */
export function castOf(characters: Character[]): string[] {
  const isLead = ({ role }: Character): number => Number(role === 'Main');
  const actors = characters
    .toSorted((a, b) => isLead(b) - isLead(a) || (b.favorites ?? 0) - (a.favorites ?? 0))
    .flatMap(({ voice_actors }) => voice_actors.find(({ language }) => language === 'Japanese') ?? [])
    .map(({ person }) => person.name.split(', ').reverse().join(' '));
  return [...new Set(actors)].slice(0, CAST_SIZE);
}

function relationsOf({ relations }: FullAnime): TitleRow['relations'] {
  return relations.flatMap(({ relation, entry }) => {
    const type = relationTypeSchema.catch('other').parse(relation.toLowerCase().replace(/[ -]/g, '_'));
    return entry.filter((related) => related.type === 'anime').map(({ mal_id }) => ({ malId: mal_id, type }));
  });
}

function linksOf({ streaming }: FullAnime): TitleRow['streamingLinks'] {
  return streaming.flatMap(({ name, url }) => {
    const service = serviceIdOf(name);
    return linkRowSchema.safeParse({ service, url: url.replace(/^http:/, 'https:') }).data ?? [];
  });
}

export function titleRowOf(anime: FullAnime, voiceActors: string[]): TitleRow {
  const genres = [...anime.genres, ...anime.explicit_genres, ...anime.themes, ...anime.demographics];
  return checkedRow(titleRowSchema, {
    ...runOf(anime),
    malId: anime.mal_id,
    name: anime.title,
    englishName: anime.title_english ?? undefined,
    altNames: anime.titles.map(({ title }) => title).filter((title) => title !== anime.title),
    format: FORMATS[anime.type ?? ''],
    episodeMinutes: minutesOf(anime.duration ?? ''),
    genres,
    studios: anime.studios,
    voiceActors,
    popularity: anime.members ?? undefined,
    score: anime.score ?? undefined,
    adult: anime.rating?.startsWith('Rx') || genres.includes('Hentai'),
    posterUrl: anime.images?.jpg.large_image_url || anime.images?.jpg.image_url || undefined,
    synopsis: anime.synopsis ?? undefined,
    relations: relationsOf(anime),
    streamingLinks: linksOf(anime),
  });
}

export const broadcastOf = ({ broadcast }: FullAnime): Broadcast | null =>
  weeklySlot(broadcast?.day, broadcast?.time, broadcast?.timezone);

/**
 * "Not filler" is also what an episode says that nobody has looked at. So it counts as Canon only
 * before the last flagged episode, which shows how far someone got.
 */
export function episodeRowsOf(malId: number, episodes: ListedEpisode[]): EpisodeRow[] {
  const isFlagged = ({ filler, recap }: ListedEpisode): boolean => Boolean(filler || recap);
  const lastFlagged = Math.max(0, ...episodes.filter(isFlagged).map((episode) => episode.mal_id));
  return episodes.map((episode) => {
    const seedTag = isFlagged(episode) ? 'filler' : 'canon';
    return checkedRow(episodeRowSchema, {
      malId,
      number: episode.mal_id,
      name: episode.title ?? undefined,
      airDate: episode.aired?.slice(0, 'yyyy-MM-dd'.length),
      seedTag: episode.mal_id <= lastFlagged ? seedTag : undefined,
    });
  });
}
