import { eq } from 'drizzle-orm';

import { NOT_A_CODE, parseCardCode } from '../../model/taste-card/card-code.util.ts';
import { isSuggestible } from '../catalog/exclusions.util.ts';
import { SUGGESTIONS, type Comparison } from '../../model/taste-card/taste-card.model.ts';
import { isOld, likesAnything, onePerFranchise, sharedNames, tasteOverlap } from './taste-card.util.ts';
import { summarize } from '../../model/titles/title.util.ts';
import type { Context } from '../context.ts';
import { viewerTasteOf } from '../feed/viewer-taste.ts';
import { Refusal } from '../http/refusal.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { cardTasteOf, lovedIn } from './taste-card.service.ts';
import { tasteCards } from './taste-card.tables.ts';

export async function compareWithCard(ctx: Context, viewer: Viewer, typed: string): Promise<Comparison> {
  const code = parseCardCode(typed);
  if (!code) throw new Refusal(400, 'bad_code', NOT_A_CODE);
  const [card] = await ctx.db.select().from(tasteCards).where(eq(tasteCards.code, code));
  if (!card)
    throw new Refusal(
      404,
      'unknown_card',
      'This code is mistyped or was revoked. Ask your friend for their current card.',
    );
  if (card.uid === viewer.uid)
    throw new Refusal(400, 'own_card', "That's your own card. Scan a friend's to compare.");

  const taste = await viewerTasteOf(ctx, viewer);
  const { catalog, history } = taste;
  const { likings, liked } = await cardTasteOf(taste);
  const { snapshot, weights } = card;
  const unseen = lovedIn(catalog, snapshot).filter((title) =>
    isSuggestible(title, catalog.placement(title.id), history, ctx.now()),
  );
  // Only names that the friend saw on their card.
  const theirs = snapshot.liked ?? snapshot.top;
  return {
    friendName: snapshot.displayName,
    madeOn: snapshot.madeOn ?? null,
    isOld: isOld(snapshot, ctx.now()),
    overlap: likesAnything(likings) ? Math.round(tasteOverlap(likings, weights) * 100) : null,
    sharedGenres: sharedNames(liked.genre, theirs.genre),
    sharedStudios: sharedNames(liked.studio, theirs.studio),
    suggestions: onePerFranchise(unseen, (id) => catalog.placement(id))
      .slice(0, SUGGESTIONS)
      .map(summarize),
  };
}
