import type { PathOrder } from '../../../model/paths/path.model.ts';
import type { CatalogTitle, Placement } from '../../../model/titles/title.model.ts';
import { byRelease } from '../../../model/titles/title.util.ts';
import type { Steps } from '../../steps.ts';
import type { CuratedPath } from '../curated-paths.tables.ts';
import type { ShippedPath } from '../shipped-path.ts';
import { automaticLineup } from './automatic-lineup.ts';
import { Grouping, type Homes } from './grouping.ts';
import { aloneLineup, placeLineup, type Lineup } from './lineup.ts';
import { readLinks } from './links.ts';
import { linkByName } from './name-links.ts';
import { Story } from './story.ts';
import { writtenLineup } from './written-lineup.ts';
import { appendUnwritten, fitChapters, slotInOlder, type WrittenChapter } from './written-path.ts';

/** What people wrote about the order of franchises. */
export interface Guidance {
  shipped?: readonly ShippedPath[];
  curated?: readonly CuratedPath[];
}

/** A franchise's shipped or curated path, laid over today's catalogue. */
export interface WrittenPath {
  /** A shipped path's heading. */
  name?: string;
  /** The curators' saves that it is made of; none if it is shipped. */
  saves: readonly CuratedPath[];
  release: WrittenChapter[];
  story?: WrittenChapter[];
}

export interface Placed {
  byId: ReadonlyMap<string, CatalogTitle>;
  /** By franchise id, in the order given. */
  members: Map<string, CatalogTitle[]>;
  /** `story` holds only the titles of franchises that have such an order. */
  placements: Record<PathOrder, Map<string, Placement>>;
  /** By franchise id. */
  paths: Map<string, WrittenPath>;
}

/** A franchise's work grows with the square of its size. */
const WORK_PER_STEP = 500;

type ById = ReadonlyMap<string, CatalogTitle>;

const titlesAmong = (ids: readonly string[], byId: ById): CatalogTitle[] =>
  ids.flatMap((id) => byId.get(id) ?? []);

function homesOf(shipped: readonly ShippedPath[], byId: ById): Homes {
  const owned = new Set(shipped.flatMap(({ titleIds }) => titleIds));
  const guests = new Set(
    shipped.flatMap(({ standaloneIds }) => standaloneIds).filter((id) => !owned.has(id)),
  );
  return [...shipped.map(({ titleIds }) => titleIds), ...[...guests].map((id) => [id])]
    .map((ids) => titlesAmong(ids, byId))
    .filter((home) => home.length);
}

/** There are several saves where a reload has joined franchises that each had one. The older story goes first. */
function curatedPath(saves: CuratedPath[], automatic: Lineup, byId: ById): WrittenPath {
  const paths = saves
    .toSorted((a, b) => byRelease(byId.get(a.anchorId)!, byId.get(b.anchorId)!) || a.id.localeCompare(b.id))
    .map(({ id, chapters }) => chapters.map((steps, index) => ({ label: { pathId: id, index }, steps })));
  const leftOut = new Set(saves.flatMap(({ consideredIds }) => consideredIds));
  return {
    saves,
    release: appendUnwritten(
      fitChapters(paths, (id) => byId.get(id)),
      automatic,
      leftOut,
    ),
  };
}

function shippedPath({ name, release, story }: ShippedPath, automatic: Lineup, byId: ById): WrittenPath {
  const titleOf = (id: string): CatalogTitle | undefined => byId.get(id);
  const lay = (chapters: readonly WrittenChapter[]): WrittenChapter[] =>
    appendUnwritten(slotInOlder(fitChapters([chapters], titleOf), automatic, titleOf), automatic);
  return { name, saves: [], release: lay(release), story: story && lay(story) };
}

/**
 * Places every title in a franchise, from links and names together, and orders each franchise by its
 * curated path, its shipped one, or else its dates. A franchise takes the id of its main chain's
 * lowest-numbered title, which titles added later leave alone. Pass the best-known titles first.
 */
export function* placeTitles(
  titles: readonly CatalogTitle[],
  { shipped = [], curated = [] }: Guidance = {},
): Steps<Placed> {
  yield;
  const byId = new Map(titles.map((title) => [title.id, title]));
  const homes = homesOf(shipped, byId);
  const links = yield* readLinks(titles, byId);
  yield* linkByName(titles, links, yield* Grouping.of(titles, links, homes));
  const grouping = yield* Grouping.of(titles, links, homes);
  const rootOf = (ids: readonly string[]): CatalogTitle | undefined =>
    titlesAmong(ids, byId).map((title) => grouping.franchiseOf(title))[0];
  const savesByRoot = Map.groupBy(curated, ({ anchorId }) => rootOf([anchorId]));
  const shippedByRoot = new Map(shipped.map((path) => [rootOf(path.titleIds), path]));

  const placed: Placed = {
    byId,
    members: new Map(),
    placements: { release: new Map(), story: new Map() },
    paths: new Map(),
  };
  let work = 0;
  for (const [root, members] of Map.groupBy(titles, (title) => grouping.franchiseOf(title))) {
    work += members.length ** 2;
    if (work > WORK_PER_STEP) {
      work = 0;
      yield;
    }
    const { id } = members
      .filter((title) => grouping.isOnMainChain(title))
      .reduce((a, b) => (b.malId < a.malId ? b : a));
    placed.members.set(id, members);
    const automatic =
      members.length === 1 ? aloneLineup(root) : automaticLineup(new Story(members, links, grouping));
    const [saves, guide] = [savesByRoot.get(root), shippedByRoot.get(root)];
    const path = saves ? curatedPath(saves, automatic, byId) : guide && shippedPath(guide, automatic, byId);
    const lineup = path && writtenLineup(path.release, automatic);
    placeLineup(id, lineup ?? automatic, placed.placements.release);
    if (path && (lineup || saves)) placed.paths.set(id, path);
    if (lineup && path.story) placeLineup(id, writtenLineup(path.story, automatic)!, placed.placements.story);
  }
  return placed;
}
