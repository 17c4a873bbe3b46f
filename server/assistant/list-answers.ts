import { TITLE_MARK } from './intent.util.ts';
import { splitWish, wishOf } from './wish.util.ts';
import { fillerAheadAnswer, picksAnswer, rangeTagAnswer, timeAnswer } from './wording.util.ts';
import type { EpisodeRange, TaggedEpisode } from '../../model/tags/episode.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { recommend } from '../feed/feed.service.ts';
import { standingsOf } from '../list/list.service.ts';
import { oncePer } from '../memo.ts';
import { taggedEpisodes } from '../tags/tagged-episodes.ts';
import type { Answer, Asking } from './answer.ts';
import type { Named } from './named-title.ts';
import { readThread } from './thread.service.ts';

const PICKS = 3;
/** Messages within which a pick is not offered again. */
const REMEMBERED_MESSAGES = 8;

const traitsOf = oncePer(({ titles }: Catalog) => ({
  genres: [...new Set(titles.flatMap(({ genres }) => genres))],
  studios: [...new Set(titles.flatMap(({ studios }) => studios))],
}));

export async function recommendAnswer(
  { ctx, viewer, message }: Asking,
  open: CatalogTitle | undefined,
  named: Named | undefined,
): Promise<Answer> {
  const catalog = ctx.catalog.current;
  // A name counts only as an example: "a monster movie" names no title.
  const example = /\b(like|similar|loved?|liked|enjoyed|hated?|after)\b/i.test(message) ? named : undefined;
  const words = example?.rest ?? message;
  const { wanted } = splitWish(words);
  const likedOpen = !example && /\b(like (this|it)|similar)\b/i.test(wanted) ? open : undefined;
  const like = wanted.includes(TITLE_MARK) ? example?.title : likedOpen;
  const wish = wishOf(words, traitsOf(catalog), like);
  const { messages } = await readThread(ctx, viewer.uid, {}, REMEMBERED_MESSAGES);
  const shown = [...messages.flatMap(({ titles }) => titles), example?.title ?? like].flatMap(
    (title) => title?.id ?? [],
  );
  const cards = await recommend(ctx, viewer, { ...wish, limit: PICKS, shown });
  return { text: picksAnswer(cards), shownTitleIds: cards.map(({ title }) => title.id) };
}

async function placeIn(
  { ctx, viewer }: Asking,
  { id }: CatalogTitle,
): Promise<{ episodes: TaggedEpisode[]; progress: number }> {
  const standing = (await standingsOf(ctx.db, viewer.uid, [id])).get(id);
  return { episodes: await taggedEpisodes(ctx, id, standing?.furthest), progress: standing?.progress ?? 0 };
}

export async function fillerAnswer(
  asking: Asking,
  title: CatalogTitle,
  asked: EpisodeRange | 'next' | null,
): Promise<Answer> {
  const { episodes, progress } = await placeIn(asking, title);
  if (!asked) return { text: fillerAheadAnswer(title, episodes, progress) };
  const range = asked === 'next' ? { from: progress + 1, to: progress + 1 } : asked;
  return { text: rangeTagAnswer(title, range, episodes) };
}

export async function timeLeftAnswer(asking: Asking, title: CatalogTitle): Promise<Answer> {
  const { episodes, progress } = await placeIn(asking, title);
  return { text: timeAnswer(title, episodes, progress) };
}
