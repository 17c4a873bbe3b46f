import { Command } from 'commander';

import { loadFeatures } from '../features.ts';
import { fail } from '../run.ts';
import type { FeatureCommands } from './commands.ts';

const program = new Command('npm run cli --').description(
  'Looks after an Anime Watch Recommendation server.',
);
for (const addCommands of await loadFeatures<FeatureCommands>('commands')) addCommands(program);
await program.parseAsync().catch(fail);
