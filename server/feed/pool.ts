import { TRAIT_FACTORS, type TraitFactor } from '../../model/feed/feed.model.ts';
import type { CatalogTitle, Placement } from '../../model/titles/title.model.ts';
import { catalogIndex } from '../catalog/catalog-index.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { isOfferable } from '../catalog/exclusions.util.ts';
import { audienceOf, meetsQualityFloor, scaleOf, yearOf, type CatalogScale } from './quality.ts';
import { eachOf, type Steps } from '../steps.ts';
import { byFactor, traitsOf } from './taste.util.ts';
import { worldsOf, type Worlds } from './worlds.ts';

/** At the slider's far end, the best-known franchises that together hold this share of all members are passed over. */
const MAINSTREAM_SHARE = 0.68;
const USUAL_SCORE = 7.5;

/** A title in the terms that the ranking reads. */
export interface Described {
  title: CatalogTitle;
  world: number;
  audience: number;
  /** The logarithm of its audience as a share of the best-known title's: 0 or less. */
  fame: number;
  /** Its average rating, above or below the usual. */
  quality: number;
  year: number | null;
  isFilm: boolean;
  /** Its genres, studios and lead actors, as places in `Pool.traits`. */
  traits: number[];
}

/** A franchise's entry to start with, good enough to be a card. */
export interface Candidate extends Described {
  placement: Placement;
  /** Its place in the pool, which is in order of audience. */
  rank: number;
}

export interface Trait {
  factor: TraitFactor;
  name: string;
  /** In rank order. */
  candidates: Candidate[];
}

/** All that a feed can be made from. */
export class Pool {
  readonly scale: CatalogScale;
  readonly candidates: Candidate[] = [];
  readonly byTitleId = new Map<string, Candidate>();
  readonly traits: Trait[] = [];
  readonly traitNumbers = byFactor(() => new Map<string, number>());
  readonly #worlds: Worlds;
  /** The summed audience of the candidates before each rank, and then of all. */
  readonly #audienceBefore = [0];
  readonly #others = new Map<CatalogTitle, Described>();

  constructor(scale: CatalogScale, worlds: Worlds) {
    this.scale = scale;
    this.#worlds = worlds;
  }

  get audience(): number {
    return this.#audienceBefore.at(-1)!;
  }

  /** Call it in order of audience. */
  add(title: CatalogTitle, placement: Placement): void {
    for (const factor of TRAIT_FACTORS) {
      const numbers = this.traitNumbers[factor];
      for (const name of traitsOf(title)[factor])
        if (!numbers.has(name)) numbers.set(name, this.traits.push({ factor, name, candidates: [] }) - 1);
    }
    const candidate = Object.assign(this.#describe(title), { placement, rank: this.candidates.length });
    for (const trait of candidate.traits) this.traits[trait].candidates.push(candidate);
    this.candidates.push(candidate);
    this.byTitleId.set(title.id, candidate);
    this.#audienceBefore.push(this.audience + candidate.audience);
  }

  /** Any title of the catalogue, candidate or not. */
  described(title: CatalogTitle): Described {
    let described = this.byTitleId.get(title.id) ?? this.#others.get(title);
    if (!described) this.#others.set(title, (described = this.#describe(title)));
    return described;
  }

  #describe(title: CatalogTitle): Described {
    const audience = audienceOf(title, this.scale);
    const traits: number[] = [];
    for (const factor of TRAIT_FACTORS) {
      for (const name of traitsOf(title)[factor]) {
        const trait = this.traitNumbers[factor].get(name);
        if (trait !== undefined) traits.push(trait);
      }
    }
    return {
      title,
      world: this.#worlds.of.get(title.id)!,
      audience,
      fame: Math.log(audience / Math.max(audience, this.scale.mostMembers)),
      quality: (title.score ?? USUAL_SCORE) - USUAL_SCORE,
      year: yearOf(title),
      isFilm: title.format === 'movie',
      traits,
    };
  }

  /** The first rank that a position of the slider lets through. */
  firstRank(gems: number): number {
    const passedOver = this.audience * MAINSTREAM_SHARE * (gems / 100);
    return this.#audienceBefore.findIndex((audience) => audience >= passedOver);
  }

  /** The members of the best-known candidate that the slider never passes over. */
  get popularAbove(): number {
    return (this.candidates[this.firstRank(100)] ?? this.candidates.at(-1))?.audience ?? Infinity;
  }

  /** Above 0, and higher the fewer candidates have the name. */
  rarity(factor: TraitFactor, name: string): number {
    const count = this.traits[this.traitNumbers[factor].get(name) ?? -1]?.candidates.length ?? 0;
    return Math.log((this.candidates.length + 2) / (count + 1));
  }
}

export const poolOf = catalogIndex(function* (catalog: Catalog): Steps<Pool> {
  const scale = yield* scaleOf(catalog.titles);
  const entries: { title: CatalogTitle; placement: Placement; audience: number }[] = [];
  yield* eachOf(catalog.titles, (title) => {
    const placement = catalog.placement(title.id);
    if (placement.isEntry && isOfferable(title) && meetsQualityFloor(title, scale))
      entries.push({ title, placement, audience: audienceOf(title, scale) });
  });
  entries.sort((a, b) => b.audience - a.audience);
  const pool = new Pool(scale, worldsOf(catalog));
  yield* eachOf(entries, ({ title, placement }) => pool.add(title, placement));
  return pool;
});
