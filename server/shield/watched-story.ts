import type { Checkpoint } from '../../model/shield/shield.model.ts';
import { isSynopsisOpen } from '../../model/shield/shield.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import type { Context } from '../context.ts';
import { reachFor, requirementsIn } from './gate.ts';
import { guardReply, type GuardedReply } from './guard/guard.util.ts';
import { matchesOf, StoryIndexer, type Match, type Passage, type Story } from './guard/story-index.util.ts';
import { termsIn } from './guard/words.util.ts';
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
  /** Those that hold any of some meanings, best first. A meaning is the terms that stand for it. */
  matching: (meanings: readonly (readonly string[])[]) => Match[];
  guard: (question: string, reply: string) => GuardedReply;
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
  const { furthest } = reach(title.id);

  return {
    title,
    furthest,
    isOver: members.every(
      (id) => reach(id).isFinished || (id !== title.id && catalog.placement(id).role !== 'main'),
    ),
    opensAfter: begun.map((titleId) => ({ titleId, episode: reach(titleId).furthest || null })),
    passages,
    matching: (meanings) => matchesOf(story, meanings),
    guard: (question, reply) =>
      guardReply(question, reply, {
        ...story,
        furthest,
        showNames: [title.name, title.originalName],
        studios: title.studios,
        credits: new Set(termsIn([...title.studios, ...title.voiceActors].join(', '))),
        hasSummaries: passages.some(({ titleId, episode, text }) => titleId === title.id && episode && text),
      }),
  };
}

/** The guard for a reply about no title: there is nothing to quote, and only talk passes. */
export const guardStoryless = (question: string, reply: string): GuardedReply =>
  guardReply(question, reply, {
    index: new StoryIndexer(),
    watched: [],
    furthest: 0,
    showNames: [],
    credits: new Set(),
    hasSummaries: false,
  });
