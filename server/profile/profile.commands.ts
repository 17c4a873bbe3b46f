import { Argument } from 'commander';
import { and, desc, eq, or } from 'drizzle-orm';
import { z } from 'zod';

import { planSchema, type Plan } from '../../model/profile/profile.model.ts';
import { withContext, type FeatureCommands } from '../cli/commands.ts';
import { changeProfile } from './profile.service.ts';
import { profiles, type Viewer } from './profile.tables.ts';

const ACCOUNT = 'an account id (see "accounts"), or a local sign-in name';

function changeAccount(account: string, change: Partial<Viewer>): Promise<void> {
  return withContext(async ({ db }) => {
    const localName = and(eq(profiles.provider, 'dev'), eq(profiles.subject, account));
    const [found] = await db
      .select()
      .from(profiles)
      .where(or(eq(profiles.uid, account), localName));
    if (!found) throw new Error(`There is no account "${account}". The "accounts" command lists them.`);
    const { uid, plan, isCurator } = await changeProfile(db, found.uid, change);
    console.log(`${uid} is on the ${plan} plan and is ${isCurator ? 'a' : 'no'} curator.`);
  });
}

function renewalOf(plan: Plan, day?: string): Date | null {
  if (plan === 'free' || !day) return null;
  if (!z.iso.date().safeParse(day).success)
    throw new Error(`--renews takes a day as YYYY-MM-DD, not "${day}".`);
  return new Date(day);
}

const commands: FeatureCommands = (program) => {
  program
    .command('accounts')
    .description('list the 100 newest accounts')
    .action(() =>
      withContext(async ({ db }) => {
        const { uid, displayName, provider, plan, isCurator, createdAt } = profiles;
        const shown = db.select({ uid, displayName, provider, plan, isCurator }).from(profiles);
        console.table(await shown.orderBy(desc(createdAt)).limit(100));
      }),
    );

  program
    .command('plan')
    .description("set an account's plan")
    .argument('<account>', ACCOUNT)
    .addArgument(new Argument('<plan>').choices(planSchema.options))
    .option('--renews <day>', 'the renewal date shown to the viewer, as YYYY-MM-DD')
    .action((account: string, plan: Plan, { renews }: { renews?: string }) =>
      changeAccount(account, { plan, planRenewsAt: renewalOf(plan, renews) }),
    );

  program
    .command('curator')
    .description('give or take the curator flag')
    .argument('<account>', ACCOUNT)
    .addArgument(new Argument('<state>').choices(['on', 'off']))
    .action((account: string, state: string) => changeAccount(account, { isCurator: state === 'on' }));
};
export default commands;
