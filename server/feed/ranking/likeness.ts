import { TRAIT_FACTORS } from '../../../model/feed/feed.model.ts';
import type { Catalog } from '../../catalog/catalog.ts';
import { oncePer } from '../../memo.ts';
import { coWatchOf } from '../co-watch/co-watch.ts';
import type { CoWatchModel } from '../co-watch/model.ts';
import { poolOf, type Described, type Pool } from '../pool.ts';
import { worldsOf } from '../worlds.ts';
import { LIKENESS } from './coefficients.ts';
import { pairGraphOf } from './pair-graph.ts';

export type LikenessSignals = Record<keyof typeof LIKENESS, number>;

/** Only the second step: titles that are paired with what this one is paired with. */
const STEP_SHARES = [0, 1];
const FAINT_FLOW = 5e-4;
const FAINT_WEIGHT = 0.01;
/** Puts a title that is paired outright before any that is only alike. */
const PAIRED = 100;
/** Only so many of the best-known candidates are compared; any other needs a pair to come early. */
const COMPARED = 5000;
const UNCOMPARED = -20;

const traitFactsOf = oncePer((pool: Pool) => ({
  factors: Uint8Array.from(pool.traits, ({ factor }) => TRAIT_FACTORS.indexOf(factor)),
  rarities: Float32Array.from(pool.traits, ({ factor, name }) => pool.rarity(factor, name)),
}));

/** Returns the function that gives, for each kind of trait, the share that a title has in common with `title`. */
export function overlapWith(title: Described, pool: Pool): (other: Described) => Float64Array {
  const { factors, rarities } = traitFactsOf(pool);
  const [own, sizes, shares] = [new Float64Array(3), new Float64Array(3), new Float64Array(3)];
  const isOwn = new Uint8Array(factors.length);
  for (const trait of title.traits) {
    own[factors[trait]] += rarities[trait];
    isOwn[trait] = 1;
  }
  return (other) => {
    for (let kind = 0; kind < 3; kind++) sizes[kind] = shares[kind] = 0;
    for (const trait of other.traits) {
      sizes[factors[trait]] += rarities[trait];
      if (isOwn[trait]) shares[factors[trait]] += rarities[trait];
    }
    for (let kind = 0; kind < 3; kind++) if (shares[kind]) shares[kind] /= Math.sqrt(own[kind] * sizes[kind]);
    return shares;
  };
}

/** Returns the function that measures a title against `title`. */
export function likenessSignalsFor(
  title: Described,
  catalog: Catalog,
  model: CoWatchModel | undefined,
): (other: Described) => LikenessSignals {
  const start = new Float32Array(worldsOf(catalog).leads.length);
  start[title.world] = 1;
  const flows = pairGraphOf(catalog).spread(start, STEP_SHARES);
  const coWatch = model && coWatchOf(model, catalog);
  const overlapOf = overlapWith(title, poolOf(catalog));
  return (other) => {
    const shares = overlapOf(other);
    const weight = coWatch ? coWatch.weight(title.world, other.world) : 0;
    const yearGap = title.year && other.year ? Math.abs(title.year - other.year) : 10;
    return {
      fame: other.fame,
      genre: shares[0],
      studio: shares[1],
      voiceActor: shares[2],
      yearGap: yearGap / (yearGap + 5),
      sameFormat: Number(other.title.format === title.title.format),
      pairs: flows[other.world] && Math.log1p(flows[other.world] / FAINT_FLOW),
      coWatch: weight > 0 ? Math.log1p(weight / FAINT_WEIGHT) : 0,
    };
  };
}

/** How much each candidate is like a title, by rank. Those that are paired with it come first. */
export function likenessTo(
  title: Described,
  catalog: Catalog,
  model: CoWatchModel | undefined,
): Float32Array {
  const { candidates, byTitleId } = poolOf(catalog);
  const signalsOf = likenessSignalsFor(title, catalog, model);
  const scores = new Float32Array(candidates.length).fill(UNCOMPARED);
  for (const candidate of candidates.slice(0, COMPARED)) {
    const signals = signalsOf(candidate);
    scores[candidate.rank] =
      LIKENESS.fame * signals.fame +
      LIKENESS.genre * signals.genre +
      LIKENESS.studio * signals.studio +
      LIKENESS.voiceActor * signals.voiceActor +
      LIKENESS.yearGap * signals.yearGap +
      LIKENESS.sameFormat * signals.sameFormat +
      LIKENESS.pairs * signals.pairs +
      LIKENESS.coWatch * signals.coWatch;
  }
  for (const { world, weight } of pairGraphOf(catalog).linksOf(title.world)) {
    const paired = byTitleId.get(worldsOf(catalog).leads[world].id);
    if (paired) scores[paired.rank] += PAIRED + 3 * weight;
  }
  return scores;
}
