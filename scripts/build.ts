import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT, spawnExpo } from './expo.ts';
import { finishWeb } from './finish-web.ts';

const SOURCES = [
  '{app,assets,components,constants,hooks,model,public,utils}/**/*.*',
  'scripts/{service-worker.js,finish-web.ts}',
  'index.*',
  'metro.config.js',
  'app.json',
  'package-lock.json',
];
/** Hermes' compiler has no build for Linux on Arm. */
const HAS_HERMES = process.platform !== 'linux' || process.arch === 'x64';
const STAMP = join(ROOT, 'dist', '.sources');

function fingerprint(): string {
  const hash = createHash('sha256');
  for (const file of globSync(SOURCES, { cwd: ROOT, exclude: ['**/*.test.ts'] }).sort()) {
    hash.update(file).update(readFileSync(join(ROOT, file)));
  }
  return hash.digest('hex');
}

async function exportApp(platform: string, folder: string, ...flags: string[]): Promise<void> {
  const expo = spawnExpo(['export', '--platform', platform, '--output-dir', folder, ...flags], { CI: '1' });
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error(`The ${platform} build failed; Expo's message is above.`);
}

/** Builds the web app into dist/, unless that was built from the same sources. */
export async function buildWeb(): Promise<void> {
  // An installed package ships dist/ and not the app's sources.
  if (!existsSync(join(ROOT, 'app'))) return;
  const sources = fingerprint();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;
  console.log('Building the web app…');
  await exportApp('web', 'dist');
  await finishWeb(sources);
  writeFileSync(STAMP, sources);
}

if (import.meta.main) {
  for (const platform of process.argv.slice(2)) {
    if (platform === 'web') await buildWeb();
    else
      await exportApp(platform, join('.expo', 'bundles', platform), ...(HAS_HERMES ? [] : ['--no-bytecode']));
  }
}
