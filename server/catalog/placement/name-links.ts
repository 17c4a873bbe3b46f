// Every new title lacks links for a while, so a name that starts with an earlier title's counts as one.
import type { CatalogTitle } from '../../../model/titles/title.model.ts';
import { byRelease } from '../../../model/titles/title.util.ts';
import type { Steps } from '../../steps.ts';
import type { Grouping } from './grouping.ts';
import { addPrequel, isSequel, Pairs, type Links } from './links.ts';
import { compareCasts, NameBearers, type NameMatch } from './name-matches.ts';
import { hasFullEpisodes, hasSeriesLength, isSeries, releasedBefore } from './title-traits.ts';

/** The series of each story, as names join the chains that links left apart. */
class Seasons {
  readonly #linked: Grouping;
  readonly #byChain: Map<CatalogTitle, CatalogTitle[]>;
  /** Placed by a subtitle alone, so perhaps a spin-off, which a numbered season must not wait for. */
  readonly #doubtful = new Set<CatalogTitle>();

  constructor(titles: readonly CatalogTitle[], linked: Grouping) {
    this.#linked = linked;
    this.#byChain = Map.groupBy(titles.filter(isSeries), (title) => linked.chainOf(title));
  }

  of(title: CatalogTitle): CatalogTitle[] {
    return this.#byChain.get(this.#linked.chainOf(title)) ?? [];
  }

  /** The last series before `title` in the story that it matches. */
  before(title: CatalogTitle, { earlier, stem }: NameMatch): CatalogTitle {
    const counts = (season: CatalogTitle): boolean =>
      releasedBefore(season, title) &&
      (season === earlier || stem.ending !== 'number' || !this.#doubtful.has(season));
    return (isSeries(earlier) && this.of(earlier).filter(counts).sort(byRelease).at(-1)) || earlier;
  }

  join(title: CatalogTitle, { earlier, stem }: NameMatch): void {
    const [own, theirs] = [this.of(title), this.of(earlier)];
    if (own === theirs || !theirs.length) return;
    const isSure = stem.ending === 'number' || compareCasts(title, earlier) === 'same';
    for (const season of own) {
      if (!isSure || this.#doubtful.has(earlier)) this.#doubtful.add(season);
      theirs.push(season);
      this.#byChain.set(this.#linked.chainOf(season), theirs);
    }
  }
}

/** A sequel is built like the title before it. Anything else of the same name is a side story. */
function isBuiltAlike(title: CatalogTitle, { earlier, stem }: NameMatch): boolean {
  if (isSeries(title)) {
    // Most streamed titles of unknown length are shorts.
    const isOfKnownBuild =
      title.format === 'tv' || title.format === earlier.format || title.episodeMinutes !== null;
    return (
      stem.ending === 'number' || (isOfKnownBuild && hasFullEpisodes(title) === hasFullEpisodes(earlier))
    );
  }
  return title.format === earlier.format && !isSeries(earlier) && stem.ending === 'number';
}

/** Adds the links that names imply for each title that `linked`, the grouping by links alone, leaves first. */
export function* linkByName(titles: readonly CatalogTitle[], links: Links, linked: Grouping): Steps<void> {
  const bearers = new NameBearers();
  const seasons = new Seasons(titles, linked);
  const speaksForChain = (title: CatalogTitle): boolean => isSeries(title) || !seasons.of(title).length;
  const unplaced: CatalogTitle[] = [];
  for (const [at, title] of titles.entries()) {
    if (at % 200 === 0) yield;
    bearers.add(title);
    const isPlaced = !linked.isOnMainChain(title) || linked.isHoused(title) || isSequel(title, links);
    if (speaksForChain(title) && !isPlaced) unplaced.push(title);
  }
  yield;
  const apart = new Pairs();
  for (const [a, b] of links.apart)
    if (speaksForChain(a)) apart.add(linked.franchiseOf(a), linked.franchiseOf(b));

  const found: [CatalogTitle, NameMatch][] = [];
  for (const [at, title] of unplaced.entries()) {
    if (at % 200 === 0) yield;
    const own = linked.franchiseOf(title);
    const matches = bearers.continuedBy(title).filter(({ earlier }) => linked.franchiseOf(earlier) !== own);
    // A remake or spin-off stays apart if a link says so, unless it is only an extra or is named as one.
    const isApart =
      (isSeries(title) || title.format === 'movie' || hasSeriesLength(title)) &&
      matches.some(({ earlier }) => apart.of(own).includes(linked.franchiseOf(earlier)));
    const match = matches.find(({ stem }) => !isApart || stem.ending === 'number' || stem.ending === 'extra');
    if (match) found.push([title, match]);
  }
  yield;
  for (const [title, match] of found.sort(([a], [b]) => byRelease(a, b))) {
    const isAlike = isBuiltAlike(title, match);
    const before = seasons.before(title, match);
    if (isAlike) addPrequel(links, title, before);
    else links.parents.add(title, before);
    if (isAlike && isSeries(title)) seasons.join(title, match);
  }
}
