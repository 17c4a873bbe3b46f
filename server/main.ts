import { openContext } from './context.ts';
import { fail, runServer } from './run.ts';
import { readSettings } from './settings.ts';

try {
  await runServer(await openContext(readSettings()));
} catch (error) {
  fail(error);
}
