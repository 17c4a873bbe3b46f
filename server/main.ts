import './lean-process.ts';
import './quick-load.ts';

const { fail, openToServe, runServer } = await import('./run.ts');
const { readSettings } = await import('./settings.ts');

try {
  await runServer(await openToServe(readSettings()));
} catch (error) {
  fail(error);
}
