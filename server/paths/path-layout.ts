import type { PathOrder, PathSource, WatchPath } from '../../model/paths/path.model.ts';
import type { TaggedEpisode } from '../../model/tags/episode.model.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { WrittenChapter } from '../catalog/placement/written-path.ts';
import type { Context } from '../context.ts';
import { taggedEpisodesOf } from '../tags/tagged-episodes.ts';
import { automaticPath } from './automatic-path.util.ts';

export interface Franchise {
  id: string;
  /** In the franchise's order. */
  members: readonly CatalogTitle[];
  entry: CatalogTitle;
}

/** Any of a franchise's titles names it, so an address outlives a change of the franchise's id. */
export function franchiseOf(catalog: Catalog, titleId: string): Franchise {
  const id = catalog.placement(titleId).franchiseId;
  const members = catalog.inOrder(id);
  return { id, members, entry: members.find((title) => catalog.placement(title.id).isEntry)! };
}

export interface Layout {
  head: Pick<WatchPath, 'franchiseId' | 'name' | 'automatic' | 'source'>;
  entry: CatalogTitle;
  chapters: WrittenChapter[];
  /** The episodes of the steps' titles and of the rest of the franchise. */
  episodes: Map<string, TaggedEpisode[]>;
}

/** The curated path, else the shipped one, else an automatic one. */
export async function layOutPath(
  ctx: Context,
  catalog: Catalog,
  titleId: string,
  order: PathOrder,
): Promise<Layout> {
  const { id, members, entry } = franchiseOf(catalog, titleId);
  const path = catalog.writtenPath(id);
  const written = path?.[order];
  const stepIds = written?.flatMap(({ steps }) => steps.map((step) => step.titleId)) ?? [];
  const episodes = await taggedEpisodesOf(ctx, [
    ...new Set([...members.map((title) => title.id), ...stepIds]),
  ]);
  const source: PathSource = path ? (path.saves.length ? 'curated' : 'shipped') : 'automatic';
  const facts = {
    entry,
    placementOf: (other: string) => catalog.placement(other),
    episodesOf: (other: string) => episodes.get(other) ?? [],
  };
  return {
    head: { franchiseId: id, name: path?.name ?? entry.name, automatic: !path, source },
    entry,
    chapters: written ?? automaticPath(members, facts),
    episodes,
  };
}
