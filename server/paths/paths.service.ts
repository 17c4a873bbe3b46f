import type { TaggedEpisode } from '../../model/tags/episode.model.ts';
import type { PathNode, Step, WatchPath } from '../../model/paths/path.model.ts';
import { opensAfter } from '../../model/paths/path.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { loggableEpisodes, summarize } from '../../model/titles/title.util.ts';
import type { Context } from '../context.ts';
import { shieldedChapterNames } from '../shield/chapters.ts';
import { layOutPath } from './path-layout.ts';

function nodeOf(
  step: Step,
  title: CatalogTitle,
  episodes: TaggedEpisode[],
  now: Date,
): Omit<PathNode, 'chapterId' | 'order'> {
  const { from, kind } = step;
  const own = episodes.slice(from - 1, step.to ?? undefined);
  return {
    id: `${title.id}:${from}`,
    kind,
    title: summarize(title),
    from,
    to: step.to ?? title.episodeCount,
    available: loggableEpisodes(title, now) ?? (episodes.length || null),
    minutes: own.map(({ minutes }) => minutes),
    minutesEstimated: own.some(({ minutesEstimated }) => minutesEstimated),
    filler: own.filter(({ tag }) => tag === 'filler').map(({ number }) => number),
  };
}

export async function readPath(ctx: Context, uid: string, titleId: string): Promise<WatchPath> {
  const catalog = ctx.catalog.current;
  const { head, chapters: laid, episodes } = await layOutPath(ctx, titleId);
  const chapters = laid.map(({ label }, index) => ({
    id: `chapter-${index + 1}`,
    order: index + 1,
    curated: typeof label !== 'string',
  }));
  const nodes = laid
    .flatMap(({ steps }, index) => steps.map((step) => ({ step, chapterId: chapters[index].id })))
    .map(({ step, chapterId }, index) => ({
      ...nodeOf(step, catalog.title(step.titleId), episodes.get(step.titleId) ?? [], ctx.now()),
      chapterId,
      order: index + 1,
    }));
  const gated = laid.map(({ label }, index) => ({ label, opensAfter: opensAfter(chapters[index], nodes) }));
  const names = await shieldedChapterNames(ctx, uid, gated);
  return { ...head, chapters: chapters.map((chapter, index) => ({ ...chapter, name: names[index] })), nodes };
}
