import { Command } from 'commander';

import '../quick-load.ts';
import { loadFeatures } from '../features.ts';
import type { FeatureCommands } from './commands.ts';

const { fail } = await import('../run.ts');

const program = new Command('npm run cli --').description(
  'Looks after an Anime Watch Recommendation server.',
);
for (const addCommands of await loadFeatures<FeatureCommands>('commands')) addCommands(program);
await program.parseAsync().catch(fail);
