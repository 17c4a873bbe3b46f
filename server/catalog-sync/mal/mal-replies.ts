import { z } from 'zod';

// The service leaves out a field that has no value.

const id = z.int32().positive();
const maybeText = z.string().nullish();
const maybeNumber = z.number().nullish();
const names = z.array(z.object({ name: z.string() })).nullish();
const node = z.object({ id });

const listedFields = {
  main_picture: z.object({ medium: maybeText, large: maybeText }).nullish(),
  alternative_titles: z
    .object({ synonyms: z.array(z.string()).nullish(), en: maybeText, ja: maybeText })
    .nullish(),
  start_date: maybeText,
  synopsis: maybeText,
  mean: maybeNumber,
  num_list_users: maybeNumber,
  genres: names,
  studios: names,
  media_type: maybeText,
  status: maybeText,
  num_episodes: maybeNumber,
  broadcast: z.object({ day_of_the_week: maybeText, start_time: maybeText }).nullish(),
  /** In seconds. */
  average_episode_duration: maybeNumber,
  rating: maybeText,
};

const detailFields = {
  related_anime: z.array(z.object({ node, relation_type: z.string() })).nullish(),
  recommendations: z.array(z.object({ node, num_recommendations: z.int32() })).nullish(),
};

export const LISTED_FIELDS = Object.keys(listedFields).join();
export const DETAIL_FIELDS = Object.keys({ ...listedFields, ...detailFields }).join();

export const malAnimeSchema = z.object({ id, title: z.string(), ...listedFields, ...detailFields });
export type MalAnime = z.infer<typeof malAnimeSchema>;

/** Each title is read by itself, so that a bad one does not cost its page. */
export const rankingReply = z.object({
  data: z.array(z.object({ node: z.looseObject({ id }) })),
  paging: z.object({ next: maybeText }).nullish(),
});
