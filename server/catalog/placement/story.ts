import type { CatalogTitle } from '../../../model/titles/title.model.ts';
import { byRelease } from '../../../model/titles/title.util.ts';
import type { Grouping } from './grouping.ts';
import { earlierInStory, type Links, type Pairs } from './links.ts';
import { byPopularity, holdsBack, isSeries, releasedBefore, runtimeOf } from './title-traits.ts';

/** A retelling that is shorter than this share of a title leaves too much out to stand for it. */
const FULL_RETELLING = 0.5;

/** What the links say of one franchise's titles. Links that lead out of it are not seen. */
export class Story {
  readonly titles: readonly CatalogTitle[];
  readonly #links: Links;
  readonly #grouping: Grouping;
  readonly #members: Set<CatalogTitle>;
  readonly #earlier: Map<CatalogTitle, CatalogTitle[]>;
  readonly #follows = new Map<CatalogTitle, CatalogTitle[]>();

  constructor(titles: readonly CatalogTitle[], links: Links, grouping: Grouping) {
    this.titles = titles;
    this.#links = links;
    this.#grouping = grouping;
    this.#members = new Set(titles);
    this.#earlier = new Map(
      titles.map((title) => [
        title,
        earlierInStory(title, links).filter((other) => this.#members.has(other)),
      ]),
    );
  }

  #within(pairs: Pairs, title: CatalogTitle): CatalogTitle[] {
    return pairs.of(title).filter((other) => this.#members.has(other));
  }

  prequelsOf(title: CatalogTitle): CatalogTitle[] {
    return this.#within(this.#links.prequels, title);
  }

  #sequelsOf(title: CatalogTitle): CatalogTitle[] {
    return this.#within(this.#links.sequels, title);
  }

  /** All that comes before a title in the story and came out no later. */
  earlier(title: CatalogTitle): readonly CatalogTitle[] {
    return this.#earlier.get(title)!;
  }

  /** Some pairs each call the other their summary, and a recap cannot come before its story. */
  #fullStoriesOf(title: CatalogTitle): CatalogTitle[] {
    return this.#within(this.#links.fullStories, title).filter((full) =>
      isSeries(title) ? releasedBefore(full, title) : isSeries(full) || !releasedBefore(title, full),
    );
  }

  isRecap(title: CatalogTitle): boolean {
    return this.#fullStoriesOf(title).length > 0;
  }

  /** What a side story or recap draws on, oldest first. */
  sourcesOf(title: CatalogTitle): CatalogTitle[] {
    return [...this.#within(this.#links.parents, title), ...this.#fullStoriesOf(title)].sort(byRelease);
  }

  /** On the main chain of sequels, and no side story or recap. A series there is never a side story. */
  isOnChain(title: CatalogTitle): boolean {
    if (!this.#grouping.isOnMainChain(title) || this.isRecap(title)) return false;
    return isSeries(title) || !this.#within(this.#links.parents, title).length;
  }

  /** A prequel that came out after the story it leads into. */
  isMadeLater(title: CatalogTitle): boolean {
    const sequels = this.#sequelsOf(title);
    return sequels.length > 0 && sequels.every((sequel) => releasedBefore(sequel, title));
  }

  /** The titles that make this one a sequel. Of two tellings on the way back it names one, the original. */
  follows(title: CatalogTitle): readonly CatalogTitle[] {
    const known = this.#follows.get(title);
    if (known) return known;
    const earlier = this.earlier(title);
    const originalOf = (other: CatalogTitle): CatalogTitle =>
      this.#fullStoriesOf(other).find((full) => releasedBefore(full, title)) ??
      this.#betterKnownVersions(other).find((version) => earlier.includes(version)) ??
      other;
    const holding = earlier.filter((other) => holdsBack(other, title));
    const needed = holding.filter((other) => !this.isMadeLater(other));
    const follows = [...new Set((needed.length ? needed : holding).map(originalOf))];
    this.#follows.set(title, follows);
    return follows;
  }

  #betterKnownVersions(title: CatalogTitle): CatalogTitle[] {
    return this.#within(this.#links.versions, title).filter((other) => byPopularity(other, title) < 0);
  }

  /** A version that goes on from the other is a sequel, whatever the link calls it. */
  hasBetterKnownVersion(title: CatalogTitle): boolean {
    return this.#betterKnownVersions(title).some(
      (other) => this.isOnChain(other) && !this.follows(title).includes(other),
    );
  }

  isOnlyWayOnward(title: CatalogTitle): boolean {
    return this.#sequelsOf(title).some(
      (next) =>
        this.isOnChain(next) &&
        next.format !== 'special' &&
        this.prequelsOf(next).length === 1 &&
        !this.hasBetterKnownVersion(next),
    );
  }

  /** The titles that this one tells again at length. */
  retoldBy(title: CatalogTitle): CatalogTitle[] {
    const minutes = runtimeOf(title) ?? 0;
    return [...this.#within(this.#links.versions, title), ...this.#fullStoriesOf(title)].filter(
      (other) =>
        minutes >= (runtimeOf(other) ?? Infinity) * FULL_RETELLING &&
        !this.earlier(title).includes(other) &&
        !this.earlier(other).includes(title),
    );
  }
}
