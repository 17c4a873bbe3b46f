import { createGuard, type Guard } from './guard/guard.util.ts';
import {
  indexStory,
  placesWith,
  relevantPassages,
  type Passage,
  type Story,
} from './guard/story-index.util.ts';
import { FUNCTION_TERMS, wordsOf } from './guard/words.util.ts';
import type { Checkpoint } from '../../model/shield/shield.model.ts';
import { isSynopsisOpen } from '../../model/shield/shield.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import type { Context } from '../context.ts';
import { reachFor, requirementsIn } from './gate.ts';
import { storyIndexOf } from './story-store.ts';

/** A franchise as far as one viewer has seen it. The later text stays inside, where only the guard reads it. */
export interface WatchedStory {
  title: CatalogTitle;
  furthest: number;
  /** Whether the viewer has finished every main entry of the franchise. */
  isOver: boolean;
  /** Where the viewer must be to read an answer drawn from this. */
  opensAfter: Checkpoint[];
  /** In story order, across the franchise. */
  passages: Passage[];
  /** Those that bear on a text, best first. */
  relevantTo: (text: string) => Passage[];
  /** Those that hold every word of a name, in story order. */
  mentioning: (name: string) => Passage[];
  guard: (question: string) => Guard;
}

export async function watchedStoryFor(ctx: Context, uid: string, title: CatalogTitle): Promise<WatchedStory> {
  const catalog = ctx.catalog.current;
  const { franchiseId } = catalog.placement(title.id);
  const members = catalog.franchise(franchiseId).map(({ id }) => id);
  const [index, reach] = await Promise.all([
    storyIndexOf(ctx.db, catalog, franchiseId),
    reachFor(ctx, uid, members),
  ]);

  const begun = members.filter((id) => reach(id).furthest > 0 || reach(id).isFinished);
  const furthestIn = new Map(begun.map((id) => [id, reach(id).furthest]));
  const openSynopses = new Set(
    [title.id, ...begun].filter((id) => isSynopsisOpen(id, requirementsIn(catalog, id), reach)),
  );
  const watched = index.passages.map(({ titleId, episode }) =>
    episode ? episode <= (furthestIn.get(titleId) ?? 0) : openSynopses.has(titleId),
  );
  const story: Story = { index, watched };
  const passages = index.passages.filter((_, place) => watched[place]);

  return {
    title,
    furthest: reach(title.id).furthest,
    isOver: members.every(
      (id) => reach(id).isFinished || (id !== title.id && catalog.placement(id).role !== 'main'),
    ),
    opensAfter: begun.map((titleId) => ({ titleId, episode: reach(titleId).furthest || null })),
    passages,
    relevantTo: (text) => relevantPassages(story, text),
    mentioning(name) {
      const terms = wordsOf(name).filter(({ term }) => !FUNCTION_TERMS.has(term));
      const places = placesWith(story, ...terms.map(({ term }) => [term])).watched;
      return places.map((place) => index.passages[place]);
    },
    guard: (question) =>
      createGuard(question, {
        ...story,
        showNames: [title.name, title.originalName],
        credits: [...title.studios, ...title.voiceActors],
        hasSummaries: passages.some(({ titleId, episode, text }) => titleId === title.id && episode && text),
      }),
  };
}

/** The guard for a reply about no title, in which no plot claim passes. */
export const storylessGuard = (question: string): Guard =>
  createGuard(question, {
    index: indexStory([]),
    watched: [],
    showNames: [],
    credits: [],
    hasSummaries: false,
  });
