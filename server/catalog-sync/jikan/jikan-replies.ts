import { z } from 'zod';

// Only the fields that are used, and nearly all optional: compatible servers differ in the rest.

const maybeText = z.string().nullish();
const maybeNumber = z.number().nullish();
const id = z.int32().positive();
const listOf = <Item extends z.ZodType>(item: Item) =>
  z
    .array(item)
    .nullish()
    .transform((items) => items ?? []);
const names = listOf(z.object({ name: z.string() }).transform(({ name }) => name));

const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ data: z.array(item), pagination: z.object({ has_next_page: z.boolean() }).optional() });

const listedAnime = z.object({
  mal_id: id,
  members: maybeNumber,
  status: maybeText,
  episodes: maybeNumber,
  aired: z.object({ from: maybeText, string: maybeText }).nullish(),
});
export type ListedAnime = z.infer<typeof listedAnime>;

const fullAnime = listedAnime.extend({
  title: z.string(),
  title_english: maybeText,
  titles: listOf(z.object({ title: z.string() })),
  type: maybeText,
  duration: maybeText,
  rating: maybeText,
  score: maybeNumber,
  synopsis: maybeText,
  images: z.object({ jpg: z.object({ image_url: maybeText, large_image_url: maybeText }) }).nullish(),
  broadcast: z.object({ day: maybeText, time: maybeText, timezone: maybeText }).nullish(),
  studios: names,
  genres: names,
  explicit_genres: names,
  themes: names,
  demographics: names,
  relations: listOf(
    z.object({ relation: z.string(), entry: listOf(z.object({ mal_id: id, type: z.string() })) }),
  ),
  streaming: listOf(z.object({ name: z.string(), url: z.string() })),
});
export type FullAnime = z.infer<typeof fullAnime>;

const character = z.object({
  role: z.string(),
  favorites: maybeNumber,
  voice_actors: listOf(z.object({ person: z.object({ name: z.string() }), language: z.string() })),
});
export type Character = z.infer<typeof character>;

const episode = z.object({
  /** The episode's number. */
  mal_id: id,
  title: maybeText,
  aired: maybeText,
  filler: z.boolean().nullish(),
  recap: z.boolean().nullish(),
});
export type ListedEpisode = z.infer<typeof episode>;

export const animePageReply = pageOf(listedAnime);
export const fullAnimeReply = z.object({ data: fullAnime });
export const charactersReply = z.object({ data: z.array(character) });
export const episodePageReply = pageOf(episode);
export const episodeReply = z.object({ data: z.object({ synopsis: maybeText, duration: maybeNumber }) });
