import {
  relationTypeSchema,
  type AiringStatus,
  type Broadcast,
  type TitleFormat,
} from '../../../model/titles/title.model.ts';
import { titleRowSchema, type TitleRow } from '../../catalog-load/catalog-rows.ts';
import { weeklySlot } from '../broadcast.util.ts';
import { checkedRow, type Fetched } from '../store-titles.ts';
import type { MalAnime } from './mal-replies.ts';

const FORMATS: Record<string, TitleFormat> = {
  tv: 'tv',
  movie: 'movie',
  ova: 'ova',
  ona: 'ona',
  special: 'special',
  tv_special: 'special',
  music: 'music',
  cm: 'promo',
  pv: 'promo',
};

const STATUSES: Record<string, AiringStatus> = {
  finished_airing: 'finished',
  currently_airing: 'airing',
  not_yet_aired: 'upcoming',
};

const namesOf = (named: MalAnime['genres']): string[] => named?.map(({ name }) => name) ?? [];

function titleRowOf(anime: MalAnime): TitleRow {
  const { synonyms, en, ja } = anime.alternative_titles ?? {};
  const genres = namesOf(anime.genres);
  const { startDate, posterUrl } = titleRowSchema.shape;
  return checkedRow(titleRowSchema, {
    malId: anime.id,
    name: anime.title,
    englishName: en || undefined,
    altNames: [...(synonyms ?? []), ja ?? ''],
    format: FORMATS[anime.media_type ?? ''],
    status: STATUSES[anime.status ?? ''],
    startDate: startDate.safeParse(anime.start_date).data,
    episodeCount: anime.num_episodes ?? undefined,
    episodeMinutes: Math.round((anime.average_episode_duration ?? 0) / 6) / 10,
    genres,
    studios: namesOf(anime.studios),
    popularity: anime.num_list_users ?? undefined,
    score: anime.mean ?? undefined,
    // The service's own `nsfw` flag marks all-ages shows too.
    adult: anime.rating === 'rx' || genres.includes('Hentai'),
    posterUrl: posterUrl.safeParse(anime.main_picture?.large || anime.main_picture?.medium).data,
    synopsis: anime.synopsis || undefined,
    relations: anime.related_anime?.map(({ node, relation_type }) => ({
      malId: node.id,
      type: relationTypeSchema.catch('other').parse(relation_type),
    })),
    fanPairs: anime.recommendations
      ?.map(({ node, num_recommendations }) => ({ malId: node.id, votes: num_recommendations }))
      .filter(({ votes }) => votes > 0),
  });
}

const broadcastOf = ({ broadcast }: MalAnime): Broadcast | null =>
  weeklySlot(broadcast?.day_of_the_week, broadcast?.start_time, 'Asia/Tokyo');

export const fetchedOf = (anime: MalAnime): Fetched => ({
  title: titleRowOf(anime),
  broadcast: broadcastOf(anime),
});
