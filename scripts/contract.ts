// `npm run contract`: raises the contract version if an endpoint has changed.
import { createHash } from 'node:crypto';
import { globSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { z } from 'zod';

import { CONTRACT_FINGERPRINT, CONTRACT_VERSION } from '../model/api/contract-version.ts';
import type { Endpoint, Endpoints } from '../model/api/endpoint.model.ts';
import { ROOT } from './expo.ts';

/** Every export named `…Api` of a `*.endpoints.ts` file. */
export async function allEndpoints(): Promise<Endpoint[]> {
  const files = globSync('model/*/*.endpoints.ts', { cwd: ROOT }).sort();
  const modules = await Promise.all(files.map((file) => import(pathToFileURL(join(ROOT, file)).href)));
  return modules
    .flatMap((module) => Object.entries<Endpoints>(module))
    .flatMap(([name, endpoints]) => (name.endsWith('Api') ? Object.values(endpoints) : []));
}

export async function contractFingerprint(): Promise<string> {
  const described = JSON.stringify(await allEndpoints(), function (this: Record<string, unknown>, key) {
    const part = this[key];
    return part instanceof z.ZodType ? z.toJSONSchema(part, { io: 'input', unrepresentable: 'any' }) : part;
  });
  return createHash('sha256').update(described).digest('hex').slice(0, 16);
}

if (import.meta.main) {
  const fingerprint = await contractFingerprint();
  const version = CONTRACT_VERSION + Number(fingerprint !== CONTRACT_FINGERPRINT);
  writeFileSync(
    join(ROOT, 'model/api/contract-version.ts'),
    `// Written by \`npm run contract\`, which raises the version whenever an endpoint has changed.
export const CONTRACT_VERSION = ${version};
export const CONTRACT_FINGERPRINT: string = '${fingerprint}';
`,
  );
  console.log(`The contract is at version ${version}.`);
}
