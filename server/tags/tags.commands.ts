import { withContext, type FeatureCommands } from '../cli/commands.ts';
import { recountVotes } from './recount.ts';

const commands: FeatureCommands = (program) => {
  program
    .command('recount-votes')
    .description("rebuild every episode's vote counts from the votes")
    .action(() =>
      withContext(async ({ db }) => {
        await recountVotes(db);
        console.log('The vote counts are rebuilt.');
      }),
    );
};
export default commands;
