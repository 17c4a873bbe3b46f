import { withContext, type FeatureCommands } from '../cli/commands.ts';
import { trainModel } from './training.ts';

const commands: FeatureCommands = (program) => {
  program
    .command('train')
    .description("train the feed now, on the viewers' lists and the loaded ratings")
    .action(() =>
      withContext(async (ctx) => {
        const lists = await trainModel(ctx);
        console.log(
          lists
            ? `Trained on ${lists} lists.`
            : 'There are too few lists to train on; the feed goes by content.',
        );
      }),
    );
};
export default commands;
