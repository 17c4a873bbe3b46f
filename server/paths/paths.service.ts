import type { PathNode, Step, WatchPath } from '../../model/paths/path.model.ts';
import { fillerOf } from '../../model/paths/path.util.ts';
import type { TaggedEpisode } from '../../model/tags/episode.model.ts';
import { loggableEpisodes, summarize } from '../../model/titles/title.util.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { orderFor } from '../catalog/story-orders.ts';
import type { Context } from '../context.ts';
import { shieldedChapters } from '../shield/chapters.ts';
import { taggedEpisodesOf } from '../tags/tagged-episodes.ts';
import { chaptersByArc } from './arc-chapters.util.ts';
import { isPlainName, plainChapterName } from './chapter-names.util.ts';
import { kinChapters } from './kin.ts';
import { layOutPath } from './path-layout.ts';

const stepsOf = (chapters: readonly { steps: Step[] }[]): Step[] => chapters.flatMap(({ steps }) => steps);

function nodeOf(
  catalog: Catalog,
  step: Step,
  episodes: TaggedEpisode[],
  now: Date,
): Omit<PathNode, 'isApart' | 'chapterId' | 'order'> {
  const { titleId, from, kind } = step;
  const title = catalog.title(titleId);
  const own = episodes.slice(from - 1, step.to ?? undefined);
  return {
    id: `${titleId}:${from}`,
    kind,
    title: summarize(title),
    why: step.why ?? null,
    isCore: catalog.placement(titleId).isCore,
    tellings: catalog.tellingsOf(titleId),
    from,
    to: step.to ?? title.episodeCount,
    available: loggableEpisodes(title, now) ?? (episodes.length || null),
    minutes: own.map(({ minutes }) => minutes),
    minutesEstimated: own.some(({ minutesEstimated }) => minutesEstimated),
    ...fillerOf(own),
  };
}

/** A franchise's path in the order that the viewer chose, with the chapter names that they may see. */
export async function readPath(ctx: Context, uid: string, titleId: string): Promise<WatchPath> {
  const catalog = ctx.catalog.current;
  const order = await orderFor(ctx, uid, titleId);
  const { head, entry, episodes, ...layout } = await layOutPath(ctx, catalog, titleId, order);
  const story = chaptersByArc(layout.chapters, {
    arcsOf: (id) => catalog.arcsOf(id),
    lengthOf: (id) => episodes.get(id)!.length,
  });
  const kin = kinChapters(catalog, { id: head.franchiseId, entry }, stepsOf(story));
  const kinIds = stepsOf(kin).map((step) => step.titleId);
  if (kinIds.length) for (const [id, own] of await taggedEpisodesOf(ctx, kinIds)) episodes.set(id, own);
  const laid = [...story, ...kin].map(({ label, steps }, index) => ({
    id: `chapter-${index + 1}`,
    label: label ?? plainChapterName(steps, entry, (id) => catalog.title(id)),
    steps,
  }));
  const nodes = laid
    .flatMap(({ id, steps }) => steps.map((step) => ({ step, chapterId: id })))
    .map(({ step, chapterId }, index) => ({
      ...nodeOf(catalog, step, episodes.get(step.titleId)!, ctx.now()),
      isApart: kinIds.includes(step.titleId),
      chapterId,
      order: index + 1,
    }));
  const required = nodes
    .filter(({ kind }) => kind === 'required')
    .map(({ title }) => catalog.title(title.id));
  const chapters = await shieldedChapters(ctx, uid, laid, nodes, (name) =>
    isPlainName(name, required, entry),
  );
  return { ...head, order, hasStoryOrder: !!catalog.writtenPath(head.franchiseId)?.story, chapters, nodes };
}
