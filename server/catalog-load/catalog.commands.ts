import { withContext, type FeatureCommands } from '../cli/commands.ts';
import type { Context } from '../context.ts';
import { loadCatalog } from './catalog-loader.ts';
import type { Progress } from './row-file.ts';
import { STARTER } from './starter.ts';
import { count, StatusLine } from './status-line.ts';

async function load(ctx: Context, folder: string, skipBadRows: boolean): Promise<void> {
  const status = new StatusLine();
  const onProgress = ({ file, rows, share }: Progress): void => {
    if (share === 1) status.print(`${file}: ${count(rows)} rows read`);
    else status.update(`${file}: ${count(rows)} rows, ${Math.floor(share * 100)}%`);
  };
  const onSkip = (report: string): void => status.print(`Skipped ${report}`);
  const onTraining = (): void => status.print('Stored. Training the feed.');
  const onSample = (): void =>
    status.print('That is more than training reads. Keeping a fair sample of raters.');
  const loading = loadCatalog(ctx, folder, { skipBadRows, onProgress, onSkip, onSample, onTraining });
  const { titles, episodes, ratings, unknownTitles } = await loading.finally(() => status.clear());
  if (unknownTitles.length > 0) {
    const examples = unknownTitles.slice(0, 10).join(', ');
    status.print(
      `Left out the episodes of ${count(unknownTitles.length)} unknown titles (malId ${examples}).`,
    );
  }
  console.log(`Loaded ${count(titles)} titles, ${count(episodes)} episodes and ${count(ratings)} ratings.`);
}

const commands: FeatureCommands = (program) => {
  program
    .command('load')
    .description('load titles.jsonl, episodes.jsonl and ratings.csv from a folder, and train the feed')
    .argument('<folder>', 'a folder, a CSV file of ratings, or "starter" for the starter catalogue')
    .option('--skip-bad-rows', 'report bad rows and load the rest, instead of loading nothing', false)
    .action((folder: string, { skipBadRows }: { skipBadRows: boolean }) =>
      withContext((ctx) => load(ctx, folder === 'starter' ? STARTER : folder, skipBadRows)),
    );
};
export default commands;
