import { withContext, type FeatureCommands } from '../cli/commands.ts';
import { ACCOUNT_ARGUMENT, accountNamed } from '../profile/profile.service.ts';
import { issueLink } from './links.ts';
import { printLink } from './terminal-links.ts';

const commands: FeatureCommands = (program) => {
  program
    .command('link')
    .description('print a single-use link that signs a device in to an account')
    .argument('<account>', ACCOUNT_ARGUMENT)
    .action((account: string) =>
      withContext(async (ctx) => {
        const { uid } = await accountNamed(ctx.db, account);
        const { HOST, PORT } = ctx.settings;
        const origin = `http://${HOST.includes(':') ? `[${HOST}]` : HOST}:${PORT}`;
        printLink(`This link opens ${uid}.`, await issueLink(ctx, origin, { for: 'device', uid }));
      }),
    );
};
export default commands;
