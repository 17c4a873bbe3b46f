import { withContext, type FeatureCommands } from '../cli/commands.ts';
import { readSettings } from '../settings.ts';
import { dumpDatabase } from './dump.ts';
import { restoreDatabase } from './restore.ts';

const commands: FeatureCommands = (program) => {
  program
    .command('dump')
    .description('write the whole database to a file')
    .argument('<file>')
    .action(async (file: string) => {
      const stop = new AbortController();
      await withContext(async ({ db }) => {
        // Under npm, Ctrl-C arrives twice.
        for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop.abort());
        await dumpDatabase(db, file, stop.signal).catch((error: unknown) => {
          throw stop.signal.aborted ? new Error('Stopped. Nothing was written.') : error;
        });
      });
      console.log(`Dumped to ${file}.`);
    });

  program
    .command('restore')
    .description('fill an empty database, embedded or PostgreSQL, from a dump')
    .argument('<file>')
    .action(async (file: string) => {
      await restoreDatabase(readSettings(), file);
      console.log(`Restored from ${file}.`);
    });
};
export default commands;
