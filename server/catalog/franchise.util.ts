import { DisjointSets } from './disjoint-sets.util.ts';
import { isSeries, seasonsBefore } from './season-names.util.ts';
import type { CatalogTitle, Placement } from '../../model/titles/title.model.ts';

type Chains = DisjointSets<CatalogTitle>;

/** A side story or recap, and the title that it hangs on. */
interface Attachment {
  child: CatalogTitle;
  parent: CatalogTitle;
  role: 'side' | 'recap';
}

interface Links {
  prequels: Map<CatalogTitle, CatalogTitle[]>;
  attachments: Attachment[];
  /** For a recap, its full story; for a remake or recut, the better-known version. */
  originals: Map<CatalogTitle, CatalogTitle[]>;
}

function append<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

const byPopularity = (a: CatalogTitle, b: CatalogTitle): number =>
  b.popularity - a.popularity || a.malId - b.malId;

/** Reads each relation from either end, since catalogues often record only one. */
function readLinks(titles: readonly CatalogTitle[]): Links {
  const byId = new Map(titles.map((title) => [title.id, title]));
  const prequels = new Map<CatalogTitle, CatalogTitle[]>();
  const attachments: Attachment[] = [];
  const originals = new Map<CatalogTitle, CatalogTitle[]>();
  const spinOffs = new Set<string>();
  for (const title of titles) {
    for (const { titleId, type } of title.relations) {
      const other = byId.get(titleId);
      if (!other || other === title) continue;
      if (type === 'prequel') append(prequels, title, other);
      if (type === 'sequel') append(prequels, other, title);
      if (type === 'side_story') attachments.push({ child: other, parent: title, role: 'side' });
      if (type === 'parent_story') attachments.push({ child: title, parent: other, role: 'side' });
      if (type === 'summary') attachments.push({ child: other, parent: title, role: 'recap' });
      if (type === 'full_story') attachments.push({ child: title, parent: other, role: 'recap' });
      if (type === 'spin_off') spinOffs.add(`${title.id} ${other.id}`);
      if (type === 'alternative_version') {
        const [better, lesser] = byPopularity(title, other) < 0 ? [title, other] : [other, title];
        append(originals, lesser, better);
      }
    }
  }
  // Some pairs each call the other their summary, and a recap cannot come before its story.
  for (const { child, parent, role } of attachments)
    if (role === 'recap' && !releasedBefore(child, parent)) append(originals, child, parent);
  // A spin-off points back at its source with `parent_story`, just as a side story does.
  const own = attachments.filter(({ child, parent }) => !spinOffs.has(`${parent.id} ${child.id}`));
  return { prequels, attachments: own, originals };
}

/**
 * Hangs each side chain on one parent only, so that a crossover cannot merge the two stories that it
 * belongs to. A franchise's root is the root of its main chain.
 */
function joinFranchises(titles: readonly CatalogTitle[], chains: Chains, attachments: Attachment[]): Chains {
  const leads = new Map<CatalogTitle, CatalogTitle>();
  const serial = new Set<CatalogTitle>();
  for (const title of titles) {
    const chain = chains.root(title);
    const lead = leads.get(chain);
    if (!lead || byPopularity(title, lead) < 0) leads.set(chain, title);
    if (title.format === 'tv') serial.add(chain);
  }
  const leadOf = (title: CatalogTitle): CatalogTitle => leads.get(chains.root(title))!;
  // One stray link must not turn a whole series into a side story: only its best-known title speaks for it.
  const binding = attachments.filter(
    ({ child }) => !serial.has(chains.root(child)) || child === leadOf(child),
  );
  // Best-known parents first, which also settles chains that each claim to hang on the other.
  binding.sort((a, b) => byPopularity(leadOf(a.parent), leadOf(b.parent)));

  const franchises: Chains = new DisjointSets();
  for (const { child, parent } of binding) {
    const chain = chains.root(child);
    if (franchises.root(chain) === chain) franchises.join(chain, chains.root(parent));
  }
  return franchises;
}

/** A title with no date is taken to be the newest. */
const releasedBefore = (a: CatalogTitle, b: CatalogTitle): boolean =>
  a.startDate !== null && (b.startDate === null || a.startDate < b.startDate);

function requirementsOf(title: CatalogTitle, { prequels, originals }: Links): string[] {
  if (!prequels.has(title)) return [];
  const reached = new Set([title]);
  for (const step of reached) prequels.get(step)?.forEach((prequel) => reached.add(prequel));
  const isEarlier = (other: CatalogTitle): boolean => reached.has(other) && releasedBefore(other, title);
  const required = [...reached]
    .filter((other) => isEarlier(other) && (other.format === 'tv' || other.format === title.format))
    // Where the way back passes two tellings of one story, the viewer need not sit through both.
    .map((other) => originals.get(other)?.find(isEarlier) ?? other);
  return [...new Set(required)]
    .sort((a, b) => a.startDate!.localeCompare(b.startDate!) || a.malId - b.malId)
    .map(({ id }) => id);
}

/** A later season that no link places follows the season before it; its specials hang on that one. */
function linkByName(titles: readonly CatalogTitle[], links: Links): void {
  const attached = new Set(links.attachments.map(({ child }) => child));
  for (const [title, before] of seasonsBefore(titles)) {
    if (attached.has(title) || requirementsOf(title, links).length) continue;
    if (isSeries(title)) append(links.prequels, title, before);
    else links.attachments.push({ child: title, parent: before, role: 'side' });
  }
}

function markEntry(members: CatalogTitle[], placements: Map<string, Placement>): void {
  const unfitness = (title: CatalogTitle): number => {
    const { requires, role } = placements.get(title.id)!;
    const isClip = title.format === 'music' || title.format === 'promo';
    return (requires.length > 0 ? 4 : 0) + (isClip ? 2 : 0) + (role === 'main' ? 0 : 1);
  };
  const entry = members.reduce((best, title) =>
    (unfitness(title) - unfitness(best) || byPopularity(title, best)) < 0 ? title : best,
  );
  placements.get(entry.id)!.isEntry = true;
}

/**
 * Places every title in a franchise: a chain of sequels and prequels, with the side stories and recaps
 * that hang on it. The franchise takes the id of its main chain's lowest-numbered title, which titles
 * added later leave alone. `requires` is in release order. The work grows with the links read and the
 * requirements returned.
 */
export function placeTitles(titles: readonly CatalogTitle[]): Map<string, Placement> {
  const links = readLinks(titles);
  linkByName(titles, links);
  const { prequels, attachments } = links;
  const chains: Chains = new DisjointSets();
  for (const [title, earlier] of prequels) earlier.forEach((prequel) => chains.join(title, prequel));
  const franchises = joinFranchises(titles, chains, attachments);
  const franchiseOf = (title: CatalogTitle): CatalogTitle => franchises.root(chains.root(title));
  const isOnMainChain = (title: CatalogTitle): boolean => chains.root(title) === franchiseOf(title);

  const roles = new Map<CatalogTitle, Placement['role']>();
  for (const { child, parent, role } of attachments) {
    if (franchiseOf(child) !== franchiseOf(parent) || roles.get(child) === 'recap') continue;
    const isMainSeries = child.format === 'tv' && isOnMainChain(child);
    // A series on the main chain stays main, unless it retells an earlier one.
    if (!isMainSeries || (role === 'recap' && releasedBefore(parent, child))) roles.set(child, role);
  }

  const membersByRoot = new Map<CatalogTitle, CatalogTitle[]>();
  for (const title of titles) append(membersByRoot, franchiseOf(title), title);

  const placements = new Map<string, Placement>();
  for (const members of membersByRoot.values()) {
    const founder = members.filter(isOnMainChain).reduce((a, b) => (b.malId < a.malId ? b : a));
    for (const title of members) {
      placements.set(title.id, {
        franchiseId: founder.id,
        role: roles.get(title) ?? (isOnMainChain(title) ? 'main' : 'side'),
        requires: requirementsOf(title, links),
        isEntry: false,
      });
    }
    markEntry(members, placements);
  }
  return placements;
}
