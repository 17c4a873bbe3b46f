// An AniList entry is not always one MyAnimeList title: it may be a part of one, or span two.
import type { SourceEntry } from '../../../model/import/import.model.ts';
import { MAX_NOTES_LENGTH, MAX_TAGS } from '../../../model/list/list.model.ts';
import type { CatalogTitle } from '../../../model/titles/title.model.ts';
import type { Catalog } from '../../catalog/catalog.ts';
import { entryKey } from '../import.util.ts';
import { titleOf } from '../step-writer.ts';

/** Counts that differ by this much or less differ over specials, not over a whole part. */
const MAX_SPECIALS = 3;

const sum = (numbers: number[]): number => numbers.reduce((total, number) => total + number, 0);

const watchedOf = ({ status, episodes = 0, progress }: SourceEntry): number =>
  status === 'completed' ? Math.max(episodes, progress) : progress;

function statusOfParts(parts: SourceEntry[]): SourceEntry['status'] {
  const statuses = new Set(parts.map(({ status }) => status));
  if (statuses.size === 1) return parts[0]!.status;
  return statuses.has('dropped') ? 'dropped' : 'watching';
}

function joinParts(parts: SourceEntry[]): SourceEntry {
  if (parts.length === 1) return parts[0]!;
  const ordered = parts.toSorted((a, b) => (a.anilistId ?? 0) - (b.anilistId ?? 0));
  const all = ordered.map(({ details }) => details ?? {});
  const status = statusOfParts(ordered);
  const ratings = ordered.flatMap(({ rating }) => rating ?? []);
  return {
    ...ordered[0]!,
    status,
    onHold: ordered.some(({ onHold }) => onHold) || undefined,
    progress: sum(ordered.map(watchedOf)),
    episodes: ordered.every(({ episodes }) => episodes)
      ? sum(ordered.map(({ episodes = 0 }) => episodes))
      : undefined,
    seenAll: ordered.every(({ seenAll }) => seenAll),
    rating: ratings.length ? Math.round(sum(ratings) / ratings.length) : null,
    changedAt: Math.max(...ordered.map(({ changedAt = 0 }) => changedAt)) || undefined,
    details: {
      startedOn: all.flatMap(({ startedOn }) => startedOn ?? []).sort()[0],
      finishedOn:
        status === 'completed'
          ? all
              .flatMap(({ finishedOn }) => finishedOn ?? [])
              .sort()
              .at(-1)
          : undefined,
      notes:
        all
          .flatMap(({ notes }) => notes ?? [])
          .join('\n\n')
          .slice(0, MAX_NOTES_LENGTH) || undefined,
      tags: all.some(({ tags }) => tags)
        ? [...new Set(all.flatMap(({ tags }) => tags ?? []))].slice(0, MAX_TAGS)
        : undefined,
      rewatches: Math.min(...all.map(({ rewatches = 0 }) => rewatches)) || undefined,
    },
  };
}

/** Finishing a part does not finish the title, or lift its shield. */
function asPartOf(entry: SourceEntry, episodes: number): SourceEntry {
  if (!entry.seenAll) return entry;
  const status = entry.status === 'completed' ? 'watching' : entry.status;
  const details = { ...entry.details, stated: undefined };
  return { ...entry, status, progress: watchedOf(entry), furthest: episodes, seenAll: false, details };
}

/** The one direct sequel that the surplus episodes would mostly fill. */
function sequelOf(title: CatalogTitle, surplus: number, catalog: Catalog): CatalogTitle | undefined {
  const sequels = title.relations.flatMap(
    ({ type, titleId }) => (type === 'sequel' && catalog.find(titleId)) || [],
  );
  const fitting = sequels.filter(({ episodeCount }) => surplus > (episodeCount ?? 0) / 2);
  const [only, other] =
    fitting.length > 1 ? fitting.filter(({ format }) => format === title.format) : fitting;
  return other ? undefined : only;
}

/** Puts an AniList list in the catalogue's terms, and names what would not go. */
export function fitParts(
  read: SourceEntry[],
  catalog: Catalog,
): { entries: SourceEntry[]; warnings: string[] } {
  const byTitle = Map.groupBy(read, (entry) => titleOf(catalog, entry)?.id ?? entryKey(entry));
  const listed = new Set(byTitle.keys());
  const warnings: string[] = [];

  function fit(entry: SourceEntry): SourceEntry[] {
    const title = titleOf(catalog, entry);
    const count = title?.episodeCount;
    if (!title || !count) return [entry];
    if (entry.episodes && count - entry.episodes > MAX_SPECIALS) return [asPartOf(entry, entry.episodes)];
    const surplus = (entry.episodes ?? entry.progress) - count;
    const beyond = watchedOf(entry) - count;
    if (surplus <= MAX_SPECIALS || beyond <= 0) return [entry];

    const details = { ...entry.details, stated: undefined };
    const first: SourceEntry = {
      ...entry,
      status: 'completed',
      onHold: undefined,
      seenAll: true,
      progress: count,
      episodes: count,
      details,
    };
    const sequel = sequelOf(title, surplus, catalog);
    if (!sequel) {
      warnings.push(
        `${title.name} has ${count} episodes here, and you are at ${watchedOf(entry)} on AniList. The catalogue has no sequel to put the rest on.`,
      );
      return [first];
    }
    if (listed.has(sequel.id)) return [first];
    listed.add(sequel.id);
    const { malId, name } = sequel;
    const episodes = entry.episodes && surplus;
    return [first, ...fit({ ...entry, malId, anilistId: null, name, progress: beyond, episodes, details })];
  }
  return { entries: [...byTitle.values()].map(joinParts).flatMap(fit), warnings };
}
