import { wishOf } from '../../model/assistant/wish.util.ts';
import {
  episodeTagAnswer,
  fillerAheadAnswer,
  picksAnswer,
  timeAnswer,
} from '../../model/assistant/wording.util.ts';
import type { TaggedEpisode } from '../../model/episode.model.ts';
import { foldName } from '../../model/name-fold.util.ts';
import { confirmReminder } from '../../model/reminder.util.ts';
import type { CatalogTitle } from '../../model/title.model.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { recommend } from '../feed/feed.service.ts';
import { Refusal } from '../http/refusal.ts';
import { standingsOf } from '../list/list.service.ts';
import { oncePer } from '../memo.ts';
import { setReminder } from '../reminders/reminders.service.ts';
import { taggedEpisodes } from '../tags/tagged-episodes.ts';
import type { Answer, Asking } from './answer.ts';
import { titleNamedIn } from './named-title.ts';
import { readThread } from './thread.service.ts';

const PICKS = 3;
/** Messages within which a pick is not offered again. */
const REMEMBERED_MESSAGES = 8;

const genresOf = oncePer((catalog: Catalog) => [...new Set(catalog.titles.flatMap(({ genres }) => genres))]);

export async function recommendAnswer(
  { ctx, viewer, message }: Asking,
  open: CatalogTitle | undefined,
): Promise<Answer> {
  const catalog = ctx.catalog.current;
  const named = /\b(like|similar|loved|liked|enjoyed)\b/i.test(message)
    ? titleNamedIn(catalog, message)
    : undefined;
  const like = named?.title ?? (/\b(like (this|it)|similar)\b/i.test(message) ? open : undefined);
  const wish = wishOf(foldName(message).replace(named?.name ?? '', ''), genresOf(catalog), like);
  const { messages } = await readThread(ctx, viewer.uid, {}, REMEMBERED_MESSAGES);
  const shown = [...messages.flatMap(({ titles }) => titles), ...(like ? [like] : [])].map(({ id }) => id);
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
  episode: number | 'next' | null,
): Promise<Answer> {
  const { episodes, progress } = await placeIn(asking, title);
  if (episode === null) return { text: fillerAheadAnswer(title, episodes, progress) };
  const number = episode === 'next' ? progress + 1 : episode;
  return { text: episodeTagAnswer(title, number, episodes[number - 1]) };
}

export async function timeLeftAnswer(asking: Asking, title: CatalogTitle): Promise<Answer> {
  const { episodes, progress } = await placeIn(asking, title);
  return { text: timeAnswer(title, episodes, progress) };
}

export async function remindAnswer(
  { ctx, viewer }: Asking,
  title: CatalogTitle,
  enabled: boolean,
): Promise<Answer> {
  try {
    const reminder = await setReminder(ctx, viewer.uid, { titleId: title.id, enabled });
    const muted =
      enabled && viewer.mutedReminders
        ? " Reminders are muted, though: unmute them in this chat's settings."
        : '';
    return { text: confirmReminder(reminder) + muted };
  } catch (error) {
    if (error instanceof Refusal) return { text: error.message };
    throw error;
  }
}
