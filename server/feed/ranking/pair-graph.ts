import { catalogIndex } from '../../catalog/catalog-index.ts';
import type { Catalog } from '../../catalog/catalog.ts';
import { eachOf, type Steps } from '../../steps.ts';
import { worldsOf } from '../worlds.ts';

/** Added to each world's links, so that one or two of them do not pass on all that the world is liked. */
const DOUBT = 10;
/** The first of a title's similar titles counts as a pair with this many votes, and each later one as one fewer. */
const SIMILAR_VOTES = 12;

export interface Link {
  world: number;
  weight: number;
  /** 0 where no fans made the link, but the catalogue names the titles as similar. */
  votes: number;
}

/** "If you liked this, try that", between worlds and in both directions. */
export class PairGraph {
  /** The summed weight of each world's links. */
  readonly #degrees: Float32Array;
  /** A world's links are those from its start up to the next world's. */
  readonly #starts: Uint32Array;
  readonly #ends: Uint32Array;
  readonly #weights: Float32Array;
  readonly #votes: Uint32Array;

  constructor(worldCount: number, linkCount: number) {
    this.#degrees = new Float32Array(worldCount);
    this.#starts = new Uint32Array(worldCount + 1);
    this.#ends = new Uint32Array(linkCount);
    this.#weights = new Float32Array(linkCount);
    this.#votes = new Uint32Array(linkCount);
  }

  /** Call it for each world in turn. */
  add(from: number, links: Iterable<Link>): void {
    let place = this.#starts[from];
    for (const { world, weight, votes } of links) {
      this.#ends[place] = world;
      this.#weights[place] = weight;
      this.#votes[place++] = votes;
      this.#degrees[from] += weight;
    }
    this.#starts[from + 1] = place;
  }

  /** Strongest first. */
  linksOf(from: number): Link[] {
    const links: Link[] = [];
    for (let place = this.#starts[from]; place < this.#starts[from + 1]; place++)
      links.push({ world: this.#ends[place], weight: this.#weights[place], votes: this.#votes[place] });
    return links.sort((a, b) => b.weight - a.weight);
  }

  /** From 0, for a world without links, toward 1. */
  knows(world: number): number {
    return this.#degrees[world] / (this.#degrees[world] + DOUBT);
  }

  /** Lets an amount on each world flow along its links, and sums what arrives at each step by that step's share. */
  spread(amounts: Float32Array, stepShares: readonly number[]): Float32Array {
    const [starts, ends, weights] = [this.#starts, this.#ends, this.#weights];
    const sums = new Float32Array(amounts.length);
    let current = amounts;
    for (const share of stepShares) {
      const next = new Float32Array(amounts.length);
      for (let from = 0; from < current.length; from++) {
        if (current[from] === 0) continue;
        const flow = current[from] / (this.#degrees[from] + DOUBT);
        for (let place = starts[from]; place < starts[from + 1]; place++)
          next[ends[place]] += flow * weights[place];
      }
      for (let world = 0; world < next.length; world++) sums[world] += share * next[world];
      current = next;
    }
    return sums;
  }
}

export const pairGraphOf = catalogIndex(function* (catalog: Catalog): Steps<PairGraph> {
  const worlds = worldsOf(catalog);
  const links = new Map<number, Map<number, Link>>();
  let linkCount = 0;
  const strengthen = (from: number, world: number, weight: number, votes: number): void => {
    const own = links.get(from) ?? links.set(from, new Map()).get(from)!;
    const known = own.get(world);
    if (!known) linkCount++;
    own.set(world, {
      world,
      weight: Math.max(weight, known?.weight ?? 0),
      votes: Math.max(votes, known?.votes ?? 0),
    });
  };
  yield* eachOf(catalog.titles, ({ id, fanPairs, similar }) => {
    const join = (otherId: string, weight: number, votes: number): void => {
      const [own, other] = [worlds.of.get(id)!, worlds.of.get(otherId)];
      if (other === undefined || other === own || weight === 0) return;
      strengthen(own, other, weight, votes);
      strengthen(other, own, weight, votes);
    };
    for (const { titleId, votes } of fanPairs) join(titleId, Math.log1p(votes), votes);
    similar.forEach((titleId, place) => join(titleId, Math.log1p(Math.max(1, SIMILAR_VOTES - place)), 0));
  });
  const graph = new PairGraph(worlds.leads.length, linkCount);
  yield* eachOf([...worlds.leads.keys()], (world) => graph.add(world, links.get(world)?.values() ?? []));
  return graph;
});
