import { isDeepStrictEqual } from 'node:util';

import { eq } from 'drizzle-orm';
import { customAlphabet } from 'nanoid';

import { CODE_ALPHABET, CODE_LENGTH } from '../../model/taste-card/card-code.util.ts';
import type { CardSnapshot, TasteCardReply } from '../../model/taste-card/taste-card.model.ts';
import { isOld, likedNames, likesAnything, likingsOf, lovedTitles, topTastes } from './taste-card.util.ts';
import { byFactor } from '../feed/taste.util.ts';
import { localDay } from '../../model/time/local-day.util.ts';
import type { CatalogTitle } from '../../model/titles/title.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { viewerTasteOf, type ViewerTaste } from '../feed/viewer-taste.ts';
import { oncePer } from '../memo.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { gradually } from '../steps.ts';
import { tasteCards } from './taste-card.tables.ts';

const newCode = customAlphabet(CODE_ALPHABET, CODE_LENGTH);
const shown = { code: tasteCards.code, snapshot: tasteCards.snapshot };

export const cardTasteOf = oncePer(async ({ catalog, entries, favourites }: ViewerTaste) => {
  const likings = await gradually(likingsOf(entries, favourites));
  const lovedIds = (await gradually(lovedTitles(entries, (id) => catalog.placement(id)))).map(({ id }) => id);
  return { likings, top: topTastes(likings), liked: likedNames(likings), lovedIds };
});

/** A reload may have marked a title adult since the snapshot. */
export const lovedIn = (catalog: Catalog, { lovedIds }: CardSnapshot): CatalogTitle[] =>
  lovedIds.flatMap((id) => catalog.find(id) ?? []).filter(({ adult }) => !adult);

/** The card lives on under a new code, which nobody has been shown. */
export async function revokeCode(db: Db, uid: string): Promise<void> {
  await db.update(tasteCards).set({ code: newCode() }).where(eq(tasteCards.uid, uid));
}

/** The viewer's card, made if they have none. It keeps its snapshot unless `renew` asks for today's. */
export async function ownCard(ctx: Context, viewer: Viewer, { renew = false } = {}): Promise<TasteCardReply> {
  const { uid, displayName } = viewer;
  const { likings, ...tastes } = await cardTasteOf(await viewerTasteOf(ctx, viewer));
  const today: CardSnapshot = { displayName, ...tastes };

  let [card] = renew ? [] : await ctx.db.select(shown).from(tasteCards).where(eq(tasteCards.uid, uid));
  if (!card && !likesAnything(likings)) {
    await ctx.db.delete(tasteCards).where(eq(tasteCards.uid, uid));
    return { card: null };
  }
  if (!card) {
    const snapshot = { ...today, madeOn: localDay(ctx.now(), viewer.timeZone) };
    const content = { snapshot, weights: byFactor((factor) => [...likings[factor]]) };
    [card] = await ctx.db
      .insert(tasteCards)
      .values({ uid, code: newCode(), ...content })
      .onConflictDoUpdate({ target: tasteCards.uid, set: content })
      .returning(shown);
  }
  const { code, snapshot } = card;
  const loved = lovedIn(ctx.catalog.current, snapshot).map(summarize);
  const outdated = !isDeepStrictEqual(snapshot, { ...today, madeOn: snapshot.madeOn });
  const liked = snapshot.liked ?? snapshot.top;
  return { card: { ...snapshot, code, liked, loved, outdated, isOld: isOld(snapshot, ctx.now()) } };
}
