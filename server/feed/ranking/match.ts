import { TRAIT_FACTORS } from '../../../model/feed/feed.model.ts';
import type { CatalogTitle } from '../../../model/titles/title.model.ts';
import { oncePer } from '../../memo.ts';
import { eachOf, gradually, SharedWork, type Steps } from '../../steps.ts';
import { coWatchOf, type CoWatch } from '../co-watch/co-watch.ts';
import type { CoWatchModel } from '../co-watch/model.ts';
import { poolOf, type Described } from '../pool.ts';
import type { ViewerTaste } from '../viewer-taste.ts';
import { worldsOf } from '../worlds.ts';
import { APPEAL, BLEND, type Blend } from './coefficients.ts';
import { pairGraphOf, type PairGraph } from './pair-graph.ts';
import { signalsFor, type Signals } from './signals.ts';

/** Each picked favourite that a title has multiplies its chance by up to this, and by less as the list grows. */
const FAVOURITE = 3;
const FAVOURITE_FADES_AT = 100;
/** Even an empty list is taken to lack this many titles that its owner would like. */
const UNLISTED = 30;
const UNTOLD_HALVED_AT = 5;
/** The best-known candidates, which have nearly all the appeal. */
const HEAD = 3000;

/** All that is known of whether one viewer would like one title. */
export interface Evidence {
  /** The title's share of the appeal of all candidates that the viewer has not begun. */
  appeal: number;
  /** How well fans' pairs know the title, from 0 toward 1. */
  paired: number;
  /** Its audience today, as a share of the best-known title's. */
  members: number;
  /** The worlds that the viewer has begun. */
  listed: number;
  /** The co-watch model's estimate that a viewer with this list has the title. */
  estimate: number;
  /** The model's lists, and how many are recent enough to hold the title; 0 if the model lacks it. */
  allLists: number;
  lists: number;
  /** The share of all the model's lists that hold it, and the share of its raters who like it. */
  watched: number;
  liked: number;
}

/**
 * About how likely the viewer is to watch and like the title. Appeal makes up what the model cannot know, so
 * it decides alone on a server without ratings, and for a title that is newer than they are.
 */
export function chanceOf(evidence: Evidence, blend: Blend = BLEND): number {
  const { appeal, paired, members, listed, estimate, allLists, lists, watched, liked } = evidence;
  const blindness = Math.exp(-lists / blend.listsToTrust);
  const weight = blindness * blend.blindAppeal + (1 - blindness) * paired * blend.pairedAppeal;
  const byAppeal = appeal * (listed + UNLISTED) * weight;
  if (!lists) return byAppeal;
  const untold = ((1 - blindness) * blend.untold * watched) / (1 + listed / UNTOLD_HALVED_AT);
  const byModel = (estimate * (5 * members) ** -blend.rarity + untold) * liked ** blend.liking;
  return Math.max(byAppeal + (byModel * allLists) / (allLists + blend.listsToHalve), byAppeal / 10);
}

const appealOf = (signals: Signals): number =>
  Math.exp(
    APPEAL.fame * signals.fame +
      APPEAL.mainstream * signals.mainstream +
      APPEAL.standards * signals.standards +
      APPEAL.pickiness * signals.pickiness +
      APPEAL.genre * signals.genre +
      APPEAL.studio * signals.studio +
      APPEAL.voiceActor * signals.voiceActor +
      APPEAL.film * signals.film +
      APPEAL.era * signals.era +
      APPEAL.pairs * signals.pairs,
  );

/** The one ranking: how well each title suits one viewer, by whatever this server has to go on. */
export class Match {
  /** Each candidate's chance, by rank. */
  readonly chances: Float32Array;
  /** 1 for each trait number that the viewer picked as a favourite. */
  readonly #favourites: Uint8Array;
  readonly #viewer: ViewerTaste;
  readonly #signalsOf: (title: Described) => Signals;
  readonly #graph: PairGraph;
  readonly #leads: CatalogTitle[];
  readonly #mostMembers: number;
  readonly #coWatch: CoWatch | undefined;
  readonly #estimates: Float32Array | undefined;
  #allAppeal = 1;

  static *of(viewer: ViewerTaste, model: CoWatchModel | undefined): Steps<Match> {
    const { candidates } = poolOf(viewer.catalog);
    const coWatch = model && coWatchOf(model, viewer.catalog);
    const signalsOf = yield* signalsFor(viewer);
    const match = new Match(viewer, signalsOf, coWatch, coWatch && (yield* coWatch.estimatesFor(viewer)));
    let allAppeal = 0;
    yield* eachOf(candidates.slice(0, HEAD), (candidate) => {
      if (!viewer.opinions.get(candidate.world)?.isBegun) allAppeal += appealOf(signalsOf(candidate));
    });
    match.#allAppeal = allAppeal || 1;
    yield* eachOf(candidates, (candidate) => (match.chances[candidate.rank] = match.#chanceOf(candidate)));
    return match;
  }

  private constructor(
    viewer: ViewerTaste,
    signalsOf: (title: Described) => Signals,
    coWatch: CoWatch | undefined,
    estimates: Float32Array | undefined,
  ) {
    const { candidates, traits, traitNumbers } = poolOf(viewer.catalog);
    this.#viewer = viewer;
    this.#signalsOf = signalsOf;
    this.#graph = pairGraphOf(viewer.catalog);
    this.#leads = worldsOf(viewer.catalog).leads;
    this.#mostMembers = candidates[0]?.audience ?? 1;
    this.#coWatch = coWatch;
    this.#estimates = estimates;
    this.chances = new Float32Array(candidates.length);
    this.#favourites = new Uint8Array(traits.length);
    for (const factor of TRAIT_FACTORS)
      for (const name of viewer.favourites[factor])
        this.#favourites[traitNumbers[factor].get(name) ?? -1] = 1;
  }

  /** The chance of any title of the catalogue: a sequel, or one that is not out yet, too. */
  of(title: CatalogTitle): number {
    return this.#chanceOf(poolOf(this.#viewer.catalog).described(title));
  }

  favouritesIn({ traits }: Described): number {
    let count = 0;
    for (const trait of traits) count += this.#favourites[trait];
    return count;
  }

  evidenceOf(described: Described): Evidence {
    const { begunCount: listed } = this.#viewer;
    const evidence = {
      appeal: appealOf(this.#signalsOf(described)) / this.#allAppeal,
      paired: this.#graph.knows(described.world),
      members: described.audience / this.#mostMembers,
      listed,
      estimate: 0,
      allLists: 0,
      lists: 0,
      watched: 0,
      liked: 0,
    };
    const column = this.#coWatch?.columns[described.world] ?? -1;
    if (column < 0) return evidence;
    const { listCount, lists, watched, liked } = this.#coWatch!.model;
    // The model speaks of a world, and so of a minor title in it only in part.
    const { popularity } = this.#leads[described.world];
    const part = Math.min(1, (described.title.popularity + 1) / (popularity + 1));
    evidence.estimate = part * this.#estimates![column];
    evidence.allLists = listCount;
    evidence.lists = lists[column];
    evidence.watched = part * watched[column];
    evidence.liked = liked[column];
    return evidence;
  }

  #chanceOf(described: Described): number {
    const chance = chanceOf(this.evidenceOf(described));
    const favourites = this.favouritesIn(described);
    if (!favourites) return chance;
    return chance * FAVOURITE ** (Math.sqrt(favourites) / (1 + this.#viewer.begunCount / FAVOURITE_FADES_AT));
  }
}

const NO_MODEL = {};
const matches = oncePer((_model: object) => new WeakMap<ViewerTaste, SharedWork<Match>>());

function workFor(viewer: ViewerTaste, model: CoWatchModel | undefined): SharedWork<Match> {
  const known = matches(model ?? NO_MODEL);
  if (!known.has(viewer)) known.set(viewer, new SharedWork(() => Match.of(viewer, model)));
  return known.get(viewer)!;
}

export const matchFor = (viewer: ViewerTaste, model: CoWatchModel | undefined): Match =>
  workFor(viewer, model).value;

/** As `matchFor`, without holding up others. A route calls it first. */
export const readyMatchFor = (viewer: ViewerTaste, model: CoWatchModel | undefined): Promise<Match> =>
  gradually(workFor(viewer, model).finish());
