import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';
import type { z } from 'zod';

import { linkOf, type IssuedLink, type LinkKind, type LinkPreview } from '../../model/auth/link.model.ts';
import type { linkSignInSchema, Session } from '../../model/auth/session.model.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { inTurn } from '../db/locks.ts';
import { Refusal } from '../http/refusal.ts';
import { profiles } from '../profile/profile.tables.ts';
import { readProfile } from '../profile/viewer.ts';
import { sessions, signInLinks } from './auth.tables.ts';
import { claimServer } from './owner.ts';
import { accountOf, hashOf, newSecret } from './sessions.ts';

const DAY = 24 * 60;
/** In minutes. One's own new device is at hand; the others are sent to someone. */
const LIFETIMES = { ownDevice: 15, device: DAY, owner: DAY, invitation: 7 * DAY };
const RETRY_MINUTES = 10;

type Purpose = { for: 'owner' | 'invitation' } | { for: 'device' | 'ownDevice'; uid: string };

/** The same for a used, an expired and an unknown link, so that it tells a guesser nothing. */
const deadLink = (): Refusal =>
  new Refusal(
    410,
    'dead_link',
    'This link has been used, has expired or is for another server. Ask for a new one.',
  );

const isCurrent = (ctx: Context, code: string): SQL | undefined =>
  and(eq(signInLinks.codeHash, hashOf(code)), gt(signInLinks.expiresAt, ctx.now()));

export const isUnused = (ctx: Context, kind: LinkKind): SQL | undefined =>
  and(eq(signInLinks.kind, kind), isNull(signInLinks.openerHash), gt(signInLinks.expiresAt, ctx.now()));

export async function cancelDeviceLinks(ctx: Context, uid: string): Promise<void> {
  await ctx.db.delete(signInLinks).where(and(isUnused(ctx, 'device'), eq(signInLinks.uid, uid)));
}

/** An account has one device link at a time. `origin` is used where the settings name no public address. */
export async function issueLink(ctx: Context, origin: string, purpose: Purpose): Promise<IssuedLink> {
  const code = newSecret();
  const expiresAt = addMinutes(ctx.now(), LIFETIMES[purpose.for]);
  if ('uid' in purpose) await cancelDeviceLinks(ctx, purpose.uid);
  const opens = 'uid' in purpose ? ({ kind: 'device', uid: purpose.uid } as const) : { kind: purpose.for };
  await ctx.db.insert(signInLinks).values({ ...opens, codeHash: hashOf(code), expiresAt });
  const { PUBLIC_URL } = ctx.settings;
  return {
    url: linkOf(PUBLIC_URL ? new URL(PUBLIC_URL).origin : origin, code),
    expiresAt: expiresAt.toISOString(),
  };
}

export async function previewLink(ctx: Context, code: string): Promise<LinkPreview> {
  const [link] = await ctx.db
    .select({ kind: signInLinks.kind, name: profiles.displayName })
    .from(signInLinks)
    .leftJoin(profiles, eq(profiles.uid, signInLinks.uid))
    .where(and(isCurrent(ctx, code), isNull(signInLinks.openerHash)));
  if (!link) throw deadLink();
  return link;
}

/** Uses an owner's link for an account that exists. */
export async function becomeOwner(ctx: Context, uid: string, code: string): Promise<void> {
  const isValid = await ctx.db.$count(signInLinks, and(isCurrent(ctx, code), isUnused(ctx, 'owner')));
  if (!isValid || !(await claimServer(ctx.db, uid))) throw deadLink();
}

type LinkSignIn = z.infer<typeof linkSignInSchema>;

/** Gives the session that the link opened a new token, for the device that never got the first. */
async function answerAgain(tx: Db, uid: string, id: string, token: string): Promise<string> {
  const [session] = await tx
    .update(sessions)
    .set({ tokenHash: hashOf(token) })
    .where(and(eq(sessions.uid, uid), eq(sessions.id, id)))
    .returning();
  if (!session) throw deadLink();
  return uid;
}

/** One link opens one session, whose id is made from the link's. */
export async function redeemLink(
  ctx: Context,
  { code, opener = newSecret(), ...identity }: LinkSignIn,
): Promise<Session> {
  const token = newSecret();
  const openerHash = hashOf(opener);
  // In turn with every claim of the server, which removes the other links for an owner.
  const uid = await inTurn(ctx.db, 'owner', async (tx) => {
    const [link] = await tx.select().from(signInLinks).where(isCurrent(ctx, code));
    if (!link || (link.openerHash ?? openerHash) !== openerHash) throw deadLink();
    const id = link.codeHash.slice(0, 32);
    if (link.uid && link.openerHash) return answerAgain(tx, link.uid, id, token);

    const uid = link.uid ?? (await accountOf(ctx, tx, { ...identity, subject: randomUUID() }));
    const expiresAt = addMinutes(ctx.now(), RETRY_MINUTES);
    await tx
      .update(signInLinks)
      .set({ uid, openerHash, expiresAt })
      .where(eq(signInLinks.codeHash, link.codeHash));
    if (link.kind === 'owner' && !(await claimServer(tx, uid))) throw deadLink();
    await tx
      .insert(sessions)
      .values({ id, tokenHash: hashOf(token), uid, device: identity.device, createdAt: ctx.now() });
    return uid;
  });
  return { token, profile: await readProfile(ctx, uid) };
}
