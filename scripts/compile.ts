// Makes lib/, which is all that an installed package holds: Node strips no types under node_modules.
import { cpSync, globSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { stripTypeScriptTypes } from 'node:module';
import { dirname, join } from 'node:path';

import { ROOT } from './expo.ts';

const LIB = join(ROOT, 'lib');
const SHIPPED = [
  '{server,model,starter,dist}/**',
  'scripts/{launch,build,expo,finish-web}.ts',
  'scripts/package.json',
];
const TESTS = ['**/*.test.ts', '**/*.d.ts', '**/testing', '**/migrations/meta/*_snapshot.json'];

/** The end of a string that names a source file: an import, a worker or the pattern that finds features. */
const SOURCE_NAME = /\.ts(?=['`])/g;

rmSync(LIB, { recursive: true, force: true });
for (const file of globSync(SHIPPED, { cwd: ROOT, exclude: TESTS })) {
  const [from, to] = [join(ROOT, file), join(LIB, file)];
  if (statSync(from).isDirectory()) continue;
  mkdirSync(dirname(to), { recursive: true });
  if (!file.endsWith('.ts')) cpSync(from, to);
  else {
    const code = stripTypeScriptTypes(readFileSync(from, 'utf8'));
    writeFileSync(to.replace(/ts$/, 'js'), code.replace(SOURCE_NAME, '.js'));
  }
}
