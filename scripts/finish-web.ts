// What the web build needs after Expo's export, to open quickly on a phone and with no connection.
import { globSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { ROOT } from './expo.ts';

const require = createRequire(import.meta.url);
const DIST = join(ROOT, 'dist');
const inDist = (patterns: string | string[]): string[] => globSync(patterns, { cwd: DIST });

/** Keeps the icons that the app's sources name, of the font's two thousand. */
async function trimIconFont(): Promise<void> {
  const glyphs: Record<
    string,
    number
  > = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json');
  const subsetFont: (font: Buffer, text: string) => Promise<Buffer> = require('subset-font');
  const sources = globSync('{app,components,constants,hooks,model,utils}/**/*.{ts,tsx}', { cwd: ROOT });
  const words = new Set(
    sources.flatMap((file) => readFileSync(join(ROOT, file), 'utf8').match(/[\w-]+/g) ?? []),
  );
  const used = Object.entries(glyphs).flatMap(([name, codePoint]) => (words.has(name) ? [codePoint] : []));
  const font = join(DIST, inDist('assets/**/MaterialIcons.*.ttf')[0]);
  writeFileSync(font, await subsetFont(readFileSync(font), String.fromCodePoint(...used)));
}

function writeServiceWorker(version: string): void {
  const files = inDist(['index.html', '_expo/**/*.{js,css}', 'assets/**/*.{ttf,png}']);
  const build = { version, files: files.map((file) => `/${file.replaceAll(sep, '/')}`) };
  const worker = readFileSync(join(import.meta.dirname, 'service-worker.js'), 'utf8');
  writeFileSync(join(DIST, 'service-worker.js'), `const BUILD = ${JSON.stringify(build)};\n${worker}`);
}

/** Once, and as small as can be. Browsers take Brotli only over HTTPS and from the machine itself. */
async function compress(file: string): Promise<void> {
  const path = join(DIST, file);
  const bytes = readFileSync(path);
  writeFileSync(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  writeFileSync(`${path}.br`, await promisify(brotliCompress)(bytes));
}

export async function finishWeb(version: string): Promise<void> {
  await trimIconFont();
  writeServiceWorker(version);
  await Promise.all(inDist(['_expo/**/*.{js,css}', 'assets/**/*.{ttf,wasm}']).map(compress));
}
