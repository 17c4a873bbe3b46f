import { fail, openToServe, runServer } from './run.ts';
import { readSettings } from './settings.ts';

try {
  await runServer(await openToServe(readSettings()));
} catch (error) {
  fail(error);
}
