import { Argument } from 'commander';
import { desc } from 'drizzle-orm';
import { z } from 'zod';

import { planSchema, type Plan } from '../../model/profile/profile.model.ts';
import { withContext, type FeatureCommands } from '../cli/commands.ts';
import { ACCOUNT_ARGUMENT, accountNamed, changeProfile } from './profile.service.ts';
import { profiles, type Viewer } from './profile.tables.ts';

function changeAccount(account: string, change: Partial<Viewer>): Promise<void> {
  return withContext(async ({ db }) => {
    const found = await accountNamed(db, account);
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
        const { uid, displayName, provider, plan, isCurator, isOwner, createdAt } = profiles;
        const shown = db.select({ uid, displayName, provider, plan, isCurator, isOwner }).from(profiles);
        console.table(await shown.orderBy(desc(createdAt)).limit(100));
      }),
    );

  program
    .command('plan')
    .description("set an account's plan")
    .argument('<account>', ACCOUNT_ARGUMENT)
    .addArgument(new Argument('<plan>').choices(planSchema.options))
    .option('--renews <day>', 'the renewal date shown to the viewer, as YYYY-MM-DD')
    .action((account: string, plan: Plan, { renews }: { renews?: string }) =>
      changeAccount(account, { plan, planRenewsAt: renewalOf(plan, renews) }),
    );

  program
    .command('curator')
    .description('give or take the curator flag')
    .argument('<account>', ACCOUNT_ARGUMENT)
    .addArgument(new Argument('<state>').choices(['on', 'off']))
    .action((account: string, state: string) => changeAccount(account, { isCurator: state === 'on' }));
};
export default commands;
