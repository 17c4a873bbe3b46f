import { TRAIT_FACTORS } from '../../../model/feed/feed.model.ts';
import { catalogIndex } from '../../catalog/catalog-index.ts';
import type { Catalog } from '../../catalog/catalog.ts';
import { LIKED } from '../co-watch/model.ts';
import { poolOf, type Described } from '../pool.ts';
import { oncePer } from '../../memo.ts';
import { eachOf, type Steps } from '../../steps.ts';
import type { Opinion, ViewerTaste } from '../viewer-taste.ts';
import { worldsOf } from '../worlds.ts';
import type { APPEAL } from './coefficients.ts';
import { pairGraphOf } from './pair-graph.ts';
import { Tally, yearSlot } from './tally.ts';

export type Signals = Record<keyof typeof APPEAL, number>;

/** Imagined titles of average taste, which keep a short list from saying too much. */
const DOUBT = 3;
/** A viewer's likes flow three steps along fans' pairs; the first step alone is too sparse to say much. */
const STEP_SHARES = [1 / 7, 3 / 7, 3 / 7];
/** A flow much smaller than this is noise. */
const FAINT_FLOW = 2e-4;
/** Where fans' pairs know a title well, they take over this share of what its content says. */
const HANDOVER = 0.75;

/** The average viewer: one who likes each candidate in proportion to its audience. */
const everyoneOf = catalogIndex(function* (catalog: Catalog) {
  const pool = poolOf(catalog);
  const tally = new Tally(pool, worldsOf(catalog).leads.length);
  yield* eachOf(pool.candidates, (candidate) => tally.add(candidate, candidate.audience / pool.audience));
  return {
    tally,
    years: tally.aroundYears(),
    flows: pairGraphOf(catalog).spread(tally.worlds, STEP_SHARES),
    factors: Uint8Array.from(pool.traits, ({ factor }) => TRAIT_FACTORS.indexOf(factor)),
  };
});

/** By world, and filled as lists call for them. */
const describedLeadsOf = oncePer((catalog: Catalog) => new Array<Described>(worldsOf(catalog).leads.length));

/** Listing a title at all says something for it; a low rating says the opposite. */
function approvalOf({ rating, isBegun }: Opinion): number {
  if (rating) return (rating - 4) / 4;
  return isBegun ? 0.7 : 0.4;
}

/** The share of a viewer's ratings that are not likes, drawn toward the usual fifth while there are few. */
function* pickinessOf({ opinions }: ViewerTaste): Steps<number> {
  let [rated, unliked] = [5, 1];
  yield* eachOf(opinions.values(), ({ rating }) => {
    if (rating) rated++;
    if (rating && rating < LIKED) unliked++;
  });
  return unliked / rated;
}

/**
 * Returns the function that measures a title against a viewer's list. Apart from `fame`, each signal is how far
 * the viewer departs from the average one, so it is 0 where the list or the catalogue has nothing to say.
 */
export function* signalsFor(viewer: ViewerTaste): Steps<(title: Described) => Signals> {
  const { catalog } = viewer;
  const [pool, graph, { leads }] = [poolOf(catalog), pairGraphOf(catalog), worldsOf(catalog)];
  const { tally: everyone, years, flows, factors } = everyoneOf(catalog);
  const own = new Tally(pool, leads.length);
  const described = describedLeadsOf(catalog);
  yield* eachOf(viewer.opinions, ([world, opinion]) =>
    own.add((described[world] ??= pool.described(leads[world])), approvalOf(opinion)),
  );

  const { total, traits } = own;
  for (let trait = 0; trait < traits.length; trait++) {
    const expected = total * everyone.traits[trait];
    traits[trait] = (traits[trait] - expected) / Math.sqrt((expected + DOUBT) * (total + DOUBT));
  }
  const eras = own.aroundYears().map((seen, slot) => Math.log((seen + 1) / (total * years[slot] + 1)));
  const film = Math.log((own.films + 2) / (total * everyone.films + 2));
  const mainstream = (own.fame - total * everyone.fame) / (total + 2 * DOUBT);
  const standards = (own.quality - total * everyone.quality) / (total + 2 * DOUBT);
  const pickiness = yield* pickinessOf(viewer);
  const ownFlows = graph.spread(own.worlds, STEP_SHARES);
  const leanings = new Float64Array(TRAIT_FACTORS.length);

  return (title) => {
    const { world, fame, quality, year } = title;
    leanings[0] = leanings[1] = leanings[2] = 0;
    for (const trait of title.traits) leanings[factors[trait]] += traits[trait];
    const content = 1 - HANDOVER * graph.knows(world);
    const flow = (ownFlows[world] + 2 * DOUBT * flows[world]) / (total + 2 * DOUBT);
    return {
      fame,
      mainstream: mainstream * fame,
      standards: standards * quality,
      pickiness: pickiness * quality,
      genre: content * leanings[0],
      studio: content * leanings[1],
      voiceActor: content * leanings[2],
      film: title.isFilm ? content * film : 0,
      era: year === null ? 0 : eras[yearSlot(year)],
      pairs: Math.log((flow + FAINT_FLOW) / (flows[world] + FAINT_FLOW)),
    };
  };
}
