// Which of a viewer's own titles speak for a title.
import { MIN_VIEWERS, type RatedTitle } from '../../model/feed/feed.model.ts';
import { oncePer } from '../memo.ts';
import { coWatchOf } from './co-watch/co-watch.ts';
import { LIKED, type CoWatchModel } from './co-watch/model.ts';
import { poolOf, type Described } from './pool.ts';
import { overlapWith } from './ranking/likeness.ts';
import { pairGraphOf } from './ranking/pair-graph.ts';
import type { Opinion, ViewerTaste } from './viewer-taste.ts';

/** Of a very long list, only so many of the best-liked worlds are searched for a reason. */
const SEARCHED = { coWatch: 400, content: 80 };
/** Less than this is too slight a tie to give as a reason. */
const MIN_WEIGHT = 0.01;
const MIN_OVERLAP = 0.6;

interface Witness extends Opinion {
  world: number;
  strength: number;
  /** The fans who paired the two, or the viewers who liked both. */
  people: number;
}

/** Best rated first. */
const likedBy = oncePer(({ entries, opinions }: ViewerTaste) => {
  const liked: (Opinion & { world: number })[] = [];
  for (const { title, world, rating } of entries) {
    if ((rating ?? 0) < LIKED || liked.length === SEARCHED.coWatch) break;
    const opinion = opinions.get(world);
    if (opinion?.title === title) liked.push({ ...opinion, world });
  }
  return liked;
});

const strongestFirst = (witnesses: Witness[]): Witness[] =>
  witnesses.sort((a, b) => b.strength * (b.rating - 5) - a.strength * (a.rating - 5));

/** Liked titles that fans paired with it, or that the catalogue names as similar. */
export function pairedWith(viewer: ViewerTaste, title: Described): Witness[] {
  return strongestFirst(
    pairGraphOf(viewer.catalog)
      .linksOf(title.world)
      .flatMap(({ world, weight, votes }) => {
        const opinion = viewer.opinions.get(world);
        return opinion && opinion.rating >= LIKED
          ? { ...opinion, world, strength: weight, people: votes }
          : [];
      }),
  );
}

/** Liked titles that enough other viewers liked together with it. */
export function likedWith(viewer: ViewerTaste, title: Described, model: CoWatchModel | undefined): Witness[] {
  if (!model) return [];
  const coWatch = coWatchOf(model, viewer.catalog);
  const witnesses: Witness[] = [];
  for (const liked of likedBy(viewer)) {
    const strength = coWatch.weight(liked.world, title.world);
    const people = strength < MIN_WEIGHT ? 0 : coWatch.likedTogether(liked.world, title.world);
    if (people >= MIN_VIEWERS) witnesses.push({ ...liked, strength, people });
  }
  return strongestFirst(witnesses);
}

/** Liked titles that have most of its genres; its studio and cast count too. */
function resembling(viewer: ViewerTaste, title: Described): Witness[] {
  const pool = poolOf(viewer.catalog);
  const overlapOf = overlapWith(title, pool);
  const witnesses: Witness[] = [];
  for (const liked of likedBy(viewer).slice(0, SEARCHED.content)) {
    const shares = overlapOf(pool.described(liked.title));
    const strength = shares[0] + (shares[1] + shares[2]) / 4;
    if (strength >= MIN_OVERLAP && liked.world !== title.world)
      witnesses.push({ ...liked, strength, people: 0 });
  }
  return strongestFirst(witnesses);
}

/** The one title to name in "Because you loved…", by the best kind of evidence that there is. */
export function becauseOf(
  viewer: ViewerTaste,
  title: Described,
  model: CoWatchModel | undefined,
): RatedTitle | null {
  const own = viewer.opinions.get(title.world);
  const witness =
    (own && own.rating >= LIKED && own.title !== title.title ? own : undefined) ??
    pairedWith(viewer, title)[0] ??
    likedWith(viewer, title, model)[0] ??
    resembling(viewer, title).at(0);
  return witness ? { id: witness.title.id, name: witness.title.name, rating: witness.rating } : null;
}
