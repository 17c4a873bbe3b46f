import type { CatalogTitle } from '../../../model/titles/title.model.ts';
import type { Steps } from '../../steps.ts';
import { holdsBack, releasedBefore } from './title-traits.ts';

/** Pairs of titles, looked up from the first. */
export class Pairs {
  readonly #others = new Map<CatalogTitle, CatalogTitle[]>();

  add(title: CatalogTitle, other: CatalogTitle): void {
    const others = this.#others.get(title);
    if (!others) this.#others.set(title, [other]);
    else if (!others.includes(other)) others.push(other);
  }

  of(title: CatalogTitle): readonly CatalogTitle[] {
    return this.#others.get(title) ?? NONE;
  }

  *[Symbol.iterator](): Generator<[CatalogTitle, CatalogTitle]> {
    for (const [title, others] of this.#others) for (const other of others) yield [title, other];
  }
}
const NONE: readonly CatalogTitle[] = [];

export interface Links {
  /** By story time, not release. */
  prequels: Pairs;
  sequels: Pairs;
  /** What a side story hangs on. */
  parents: Pairs;
  /** What a recap sums up. */
  fullStories: Pairs;
  /** Remakes and recuts, from either end. */
  versions: Pairs;
  /** Titles that are kin, yet tell a story of their own: spin-offs, other settings and versions. */
  apart: Pairs;
}

export function addPrequel({ prequels, sequels }: Links, title: CatalogTitle, prequel: CatalogTitle): void {
  prequels.add(title, prequel);
  sequels.add(prequel, title);
}

/** Reads each relation from either end, since catalogues often record only one. */
export function* readLinks(
  titles: readonly CatalogTitle[],
  byId: ReadonlyMap<string, CatalogTitle>,
): Steps<Links> {
  const [prequels, sequels, sides, parents, fullStories, versions, apart, sources] = Array.from(
    { length: 8 },
    () => new Pairs(),
  );
  const links = { prequels, sequels, parents, fullStories, versions, apart };
  const addBoth = (pairs: Pairs, a: CatalogTitle, b: CatalogTitle): void => {
    pairs.add(a, b);
    pairs.add(b, a);
  };
  for (const [at, title] of titles.entries()) {
    if (at % 1000 === 0) yield;
    for (const { titleId, type } of title.relations) {
      const other = byId.get(titleId);
      if (!other || other === title) continue;
      if (type === 'prequel') addPrequel(links, title, other);
      if (type === 'sequel') addPrequel(links, other, title);
      if (type === 'parent_story') sides.add(title, other);
      if (type === 'side_story') sides.add(other, title);
      if (type === 'full_story') fullStories.add(title, other);
      if (type === 'summary') fullStories.add(other, title);
      if (type === 'spin_off') sources.add(other, title);
      if (type === 'alternative_version') addBoth(versions, title, other);
      if (['spin_off', 'alternative_version', 'alternative_setting'].includes(type))
        addBoth(apart, title, other);
    }
  }
  // A spin-off points back at its source with `parent_story`, just as a side story does.
  for (const [child, parent] of sides) if (!sources.of(child).includes(parent)) parents.add(child, parent);
  return links;
}

/** The titles that a title's prequel links reach, followed all the way, and that came out no later. */
export function earlierInStory(title: CatalogTitle, { prequels }: Links): CatalogTitle[] {
  if (!prequels.of(title).length) return [];
  const reached = new Set([title]);
  for (const step of reached) for (const prequel of prequels.of(step)) reached.add(prequel);
  return [...reached].filter((other) => other !== title && !releasedBefore(title, other));
}

export const isSequel = (title: CatalogTitle, links: Links): boolean =>
  earlierInStory(title, links).some((earlier) => holdsBack(earlier, title));
