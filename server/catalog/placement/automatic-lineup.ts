import type { StepKind } from '../../../model/paths/path.model.ts';
import type { CatalogTitle } from '../../../model/titles/title.model.ts';
import { byRelease } from '../../../model/titles/title.util.ts';
import type { Lineup } from './lineup.ts';
import type { Story } from './story.ts';
import { byPopularity, isClip, isSeries, releasedBefore, runtimeOf } from './title-traits.ts';

/** The minutes from which an extra on the chain carries story. */
const STORY_MINUTES = 45;

/** The most popular title that is no sequel, side story, recap or clip, or the nearest to that. */
function chooseEntry(story: Story): CatalogTitle {
  const unfitness = (title: CatalogTitle): number =>
    (story.follows(title).length ? 4 : 0) + (isClip(title) ? 2 : 0) + (story.isOnChain(title) ? 0 : 1);
  return story.titles.reduce((best, title) =>
    (unfitness(title) - unfitness(best) || byPopularity(title, best)) < 0 ? title : best,
  );
}

/** Release order, but a side story or recap waits for what it hangs on, and a prequel leads one of its own date. */
function orderOf(story: Story): CatalogTitle[] {
  const isOff = (title: CatalogTitle): number => Number(!story.isOnChain(title));
  const keyed = story.titles.map((title) => {
    const [source] = isOff(title) ? story.sourcesOf(title).filter(({ startDate }) => startDate) : [];
    return { title, dated: source && byRelease(source, title) > 0 ? source : title };
  });
  keyed.sort(
    (a, b) =>
      byRelease(a.dated, b.dated) ||
      Number(a.dated !== a.title) - Number(b.dated !== b.title) ||
      isOff(a.title) - isOff(b.title) ||
      a.title.malId - b.title.malId,
  );
  const ordered: CatalogTitle[] = [];
  const reached = new Set<CatalogTitle>();
  function place(title: CatalogTitle): void {
    if (reached.has(title)) return;
    reached.add(title);
    for (const prequel of story.prequelsOf(title)) {
      if (!releasedBefore(title, prequel) && !releasedBefore(prequel, title)) place(prequel);
    }
    ordered.push(title);
  }
  for (const { title } of keyed) place(title);
  return ordered;
}

function carriesStory(extra: CatalogTitle, story: Story): boolean {
  const minutes = runtimeOf(extra);
  if (story.isMadeLater(extra) || isClip(extra)) return false;
  if (extra.format === 'movie') return (minutes ?? Infinity) >= STORY_MINUTES;
  const isBetweenSeasons = story.titles.some(
    (title) => isSeries(title) && story.earlier(title).includes(extra),
  );
  return !isBetweenSeasons && (minutes ?? 0) >= STORY_MINUTES;
}

/** What a title is by itself, before what waits for it is counted. */
function ownKindOf(title: CatalogTitle, entry: CatalogTitle, story: Story): StepKind {
  if (title === entry) return 'required';
  if (story.isRecap(title)) return 'recap';
  if (!story.isOnChain(title) || (title.adult && !entry.adult)) return 'optional';
  if (story.hasBetterKnownVersion(title) && !story.isOnlyWayOnward(title)) return 'optional';
  if (isSeries(title) || (title.format === entry.format && !isSeries(entry)))
    return story.isMadeLater(title) ? 'optional' : 'required';
  return carriesStory(title, story) ? 'required' : 'optional';
}

/** A franchise's order as its links, names and dates give it. */
export function automaticLineup(story: Story): Lineup {
  const entry = chooseEntry(story);
  const released = orderOf(story);
  // Pilots and prologues stay in front of the entry, and nothing waits for them.
  const leadIns = released
    .slice(0, released.indexOf(entry))
    .filter((title) => story.earlier(entry).includes(title));
  const titles = [
    ...leadIns,
    entry,
    ...released.filter((title) => title !== entry && !leadIns.includes(title)),
  ];
  const follows = (title: CatalogTitle): CatalogTitle[] =>
    story.follows(title).filter((other) => !leadIns.includes(other) && (!other.adult || entry.adult));

  const kinds = new Map<CatalogTitle, StepKind>();
  for (const title of titles) {
    const kind = leadIns.includes(title) ? 'optional' : ownKindOf(title, entry, story);
    const skippable = follows(title).filter(
      (other) => isSeries(other) && kinds.has(other) && kinds.get(other) !== 'required',
    );
    // What goes on from a skippable series is either an extra, and optional with it, or makes it required.
    kinds.set(title, kind === 'required' && skippable.length && !isSeries(title) ? 'optional' : kind);
    if (kinds.get(title) === 'required') for (const other of skippable) kinds.set(other, 'required');
  }
  return titles.map((title) => {
    const isRequired = kinds.get(title) === 'required';
    const sources = story.isOnChain(title)
      ? []
      : story.sourcesOf(title).filter((other) => !leadIns.includes(other));
    return {
      title,
      kind: kinds.get(title)!,
      isSequel: story.follows(title).length > 0,
      waitsFor: [...follows(title), ...sources].filter(
        (other) => !isRequired || kinds.get(other) === 'required',
      ),
      standsFor: story.retoldBy(title),
    };
  });
}
