#!/usr/bin/env node
// The command of an installed package. It starts on any Node from 20, and runs the server on Node 24.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const require = createRequire(import.meta.url);
const ENTRIES = { start: 'scripts/launch.js', server: 'server/main.js' };

function findNode() {
  if (parseInt(process.versions.node) >= 24) return process.execPath;
  const manifest = require.resolve('node/package.json');
  const bundled = join(dirname(manifest), require(manifest).bin.node);
  if (existsSync(bundled)) return bundled;
  console.error('This needs Node 24. Install that, or let npm run the install script of the "node" package.');
  process.exit(1);
}

const args = process.argv.slice(2);
const entry = Object.hasOwn(ENTRIES, args[0]) ? ENTRIES[args.shift()] : 'server/cli/main.js';
const child = spawn(findNode(), [join(import.meta.dirname, '../lib', entry), ...args], { stdio: 'inherit' });
// A terminal sends Ctrl-C to the child too, and a second signal would cut its shutdown short.
process.on('SIGINT', () => process.stdin.isTTY || child.kill('SIGINT'));
process.on('SIGTERM', () => child.kill('SIGTERM'));
child.on('exit', (code) => process.exit(code ?? 1));
