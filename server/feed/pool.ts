import { isOfferable } from '../catalog/exclusions.util.ts';
import { TRAIT_FACTORS, type TraitFactor } from '../../model/feed/feed.model.ts';
import { byFactor, traitsOf } from './taste.util.ts';
import type { CatalogTitle, Placement } from '../../model/titles/title.model.ts';
import type { Catalog } from '../catalog/catalog.ts';
import { oncePer } from '../memo.ts';
import { audienceOf, meetsQualityFloor, yearOf, type CatalogScale } from './quality.ts';
import { worldsOf } from './worlds.ts';

/** At the slider's far end, the best-known franchises that together hold this share of all members are passed over. */
const MAINSTREAM_SHARE = 0.68;

/** A franchise's entry to start with, good enough to be a card. */
export interface Candidate {
  title: CatalogTitle;
  placement: Placement;
  world: number;
  /** Its place in the pool, which is in order of audience. */
  rank: number;
  audience: number;
  year: number | null;
  /** Its genres, studios and lead actors, as places in `Pool.traits`. */
  traits: number[];
}

export interface Trait {
  factor: TraitFactor;
  name: string;
  /** In rank order. */
  candidates: Candidate[];
}

/** All that a feed can be made from, indexed so that a request reads only a bounded part of it. */
export class Pool {
  readonly scale: CatalogScale;
  readonly candidates: Candidate[];
  readonly byTitleId: Map<string, Candidate>;
  /** Candidates from the catalogue's last two years, in rank order. */
  readonly recent: Candidate[];
  readonly traits: Trait[] = [];
  readonly traitNumbers = byFactor(() => new Map<string, number>());
  /** For each slider position, the first rank that it lets through. */
  readonly #firstRanks: number[];

  constructor(catalog: Catalog) {
    const started = catalog.titles.filter(({ status }) => status !== 'upcoming');
    const newestYear = started.reduce((newest, title) => Math.max(newest, yearOf(title) ?? 0), 0);
    const scale = { mostMembers: catalog.titles[0]?.popularity ?? 0, newestYear };
    this.scale = scale;
    this.candidates = catalog.titles
      .filter((title) => catalog.placement(title.id).isEntry)
      .filter((title) => isOfferable(title) && meetsQualityFloor(title, scale))
      .sort((a, b) => audienceOf(b, scale) - audienceOf(a, scale))
      .map((title, rank) => ({
        title,
        placement: catalog.placement(title.id),
        world: worldsOf(catalog).of.get(title.id)!,
        rank,
        audience: audienceOf(title, scale),
        year: yearOf(title),
        traits: [],
      }));
    this.byTitleId = new Map(this.candidates.map((candidate) => [candidate.title.id, candidate]));
    this.recent = this.candidates.filter(({ year }) => year !== null && year >= newestYear - 2);
    this.candidates.forEach((candidate) => this.#indexTraits(candidate));
    this.#firstRanks = firstRanksOf(this.candidates);
  }

  #indexTraits(candidate: Candidate): void {
    for (const factor of TRAIT_FACTORS) {
      const numbers = this.traitNumbers[factor];
      for (const name of traitsOf(candidate.title)[factor]) {
        if (!numbers.has(name)) numbers.set(name, this.traits.push({ factor, name, candidates: [] }) - 1);
        candidate.traits.push(numbers.get(name)!);
        this.traits[numbers.get(name)!].candidates.push(candidate);
      }
    }
  }

  firstRank(gems: number): number {
    return this.#firstRanks[Math.round(gems)];
  }

  /** Above 0, and higher the fewer candidates have the name. */
  rarity(factor: TraitFactor, name: string): number {
    const count = this.traits[this.traitNumbers[factor].get(name) ?? -1]?.candidates.length ?? 0;
    return Math.log((this.candidates.length + 2) / (count + 1));
  }
}

function firstRanksOf(candidates: Candidate[]): number[] {
  const total = candidates.reduce((sum, { audience }) => sum + audience, 0);
  let rank = 0;
  let passed = 0;
  return Array.from({ length: 101 }, (_, gems) => {
    while (passed < total * MAINSTREAM_SHARE * (gems / 100)) passed += candidates[rank++].audience;
    return rank;
  });
}

export const poolOf = oncePer((catalog: Catalog) => new Pool(catalog));
