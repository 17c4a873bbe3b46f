import { and, eq } from 'drizzle-orm';
import { renderUnicodeCompact } from 'uqr';

import type { IssuedLink } from '../../model/auth/link.model.ts';
import type { Context } from '../context.ts';
import { sessions } from './auth.tables.ts';
import { issueLink } from './links.ts';
import { ownerOf } from './owner.ts';
import { isLive } from './sessions.ts';

export function printLink(purpose: string, { url, expiresAt }: IssuedLink): void {
  console.log(`${purpose} It works once, until ${new Date(expiresAt).toUTCString()}:\n${url}`);
  if (process.stdout.isTTY) console.log(renderUnicodeCompact(url, { border: 2 }));
}

/**
 * Whoever reads the terminal runs the server, so it prints the way in while there is no owner, or the
 * owner is signed in nowhere. `always` prints one for a further device too.
 */
export async function printOwnersLink(ctx: Context, origin: string, always = false): Promise<void> {
  const uid = await ownerOf(ctx.db);
  if (!uid) {
    const link = await issueLink(ctx, origin, { for: 'owner' });
    return printLink('This server has no owner. Whoever opens this link becomes it.', link);
  }
  if (always || !(await ctx.db.$count(sessions, and(eq(sessions.uid, uid), isLive(ctx)))))
    printLink('This link signs the owner in.', await issueLink(ctx, origin, { for: 'device', uid }));
}
