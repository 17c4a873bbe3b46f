import { sql } from 'drizzle-orm';

import { automaticPath } from './automatic-path.util.ts';
import type { TaggedEpisode } from '../../model/tags/episode.model.ts';
import type { Step, WatchPath } from '../../model/paths/path.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { releaseOf } from '../../model/titles/title.util.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { oncePer } from '../memo.ts';
import type { ChapterLabel } from '../shield/chapters.ts';
import { taggedEpisodesOf } from '../tags/tagged-episodes.ts';
import { curatedPaths, type CuratedPath } from '../catalog/curated-paths.tables.ts';

export interface Franchise {
  id: string;
  members: readonly CatalogTitle[];
  entry: CatalogTitle;
}

/** Any of a franchise's titles names it, so an address outlives a change of the franchise's id. */
export function franchiseOf(catalog: Catalog, titleId: string): Franchise {
  const id = catalog.placement(titleId).franchiseId;
  const members = catalog.franchise(id);
  return { id, members, entry: members.find((title) => catalog.placement(title.id).isEntry) ?? members[0] };
}

const anchoredQuery = oncePer((db: Db) =>
  db
    .select()
    .from(curatedPaths)
    .where(sql`${curatedPaths.anchorId} = any(${sql.placeholder('titleIds')}::text[])`)
    .prepare('curated_paths_of'),
);

/** There are several where a reload has joined franchises that each had one. */
function curatedPathsOf(db: Db, { members }: Franchise): Promise<CuratedPath[]> {
  return anchoredQuery(db).execute({ titleIds: members.map(({ id }) => id) });
}

export const revisionOf = (paths: CuratedPath[]): string =>
  paths
    .map(({ id }) => id)
    .sort()
    .join() || 'automatic';

interface LaidChapter {
  label: ChapterLabel;
  steps: Step[];
}

/** The curators' chapters, oldest story first, cut to fit today's catalogue. A title stays in the first path that has it. */
function curatedChapters(catalog: Catalog, paths: CuratedPath[]): LaidChapter[] {
  const released = ({ anchorId }: CuratedPath): string => releaseOf(catalog.title(anchorId)) + anchorId;
  const placedBy = new Map<string, CuratedPath>();
  function fit(step: Step, path: CuratedPath): Step[] {
    const title = catalog.find(step.titleId);
    const end = title?.episodeCount ?? Infinity;
    if (!title || step.from > end || (placedBy.get(title.id) ?? path) !== path) return [];
    placedBy.set(title.id, path);
    return [{ ...step, to: step.to && Math.min(step.to, end) }];
  }
  return paths
    .toSorted((a, b) => (released(a) < released(b) ? -1 : 1))
    .flatMap((path) =>
      path.chapters.map((steps, index) => ({
        label: { pathId: path.id, index },
        steps: steps.flatMap((step) => fit(step, path)),
      })),
    )
    .filter(({ steps }) => steps.length);
}

export interface Layout {
  head: Pick<WatchPath, 'franchiseId' | 'name' | 'automatic'>;
  revision: string;
  chapters: LaidChapter[];
  /** The episodes of the steps' titles and of the rest of the franchise. */
  episodes: Map<string, TaggedEpisode[]>;
}

/** The curated path, then an automatic one through the titles that no curator has considered. */
export async function layOutPath(ctx: Context, titleId: string): Promise<Layout> {
  const catalog = ctx.catalog.current;
  const franchise = franchiseOf(catalog, titleId);
  const { id, members, entry } = franchise;
  const paths = await curatedPathsOf(ctx.db, franchise);
  const curated = curatedChapters(catalog, paths);
  const placedIds = curated.flatMap(({ steps }) => steps.map((step) => step.titleId));
  const episodes = await taggedEpisodesOf(ctx, [
    ...new Set([...members.map((title) => title.id), ...placedIds]),
  ]);

  const considered = new Set([...placedIds, ...paths.flatMap((path) => path.consideredIds)]);
  const rest = automaticPath(
    members.filter((title) => !considered.has(title.id)),
    {
      entry,
      placementOf: (other) => catalog.placement(other),
      episodesOf: (other) => episodes.get(other) ?? [],
    },
  );
  return {
    head: { franchiseId: id, name: entry.name, automatic: !paths.length },
    revision: revisionOf(paths),
    chapters: [...curated, ...rest.map(({ name, steps }) => ({ label: name, steps }))],
    episodes,
  };
}
