import { globSync } from 'node:fs';

/** The default export of every `server/<feature>/<name>.<kind>.ts`. */
export async function loadFeatures<Part>(kind: 'routes' | 'jobs' | 'commands'): Promise<Part[]> {
  const files = globSync(`*/*.${kind}.ts`, { cwd: import.meta.dirname }).sort();
  const modules = await Promise.all(files.map((file) => import(new URL(file, import.meta.url).href)));
  return modules.map((module: { default: Part }) => module.default);
}
