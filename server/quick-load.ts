// Import this first, and the program itself with `import()`: it speeds up only modules that are not linked yet.
import { enableCompileCache, registerHooks, type ResolveFnOutput } from 'node:module';

/** ES module packages of hundreds of files, whose manifests list hundreds of exports. */
const MANY_EXPORTS = /\/node_modules\/(?:date-fns|drizzle-orm)\//;
const MANY_EXPORTS_NAME = /^(?:date-fns|drizzle-orm)(?:\/|$)/;
const OWN_FILE = /^\.\.?\/.*\.js$/;

const SOURCES = ['./', '../model/'].map((folder) => new URL(folder, import.meta.url).href);

// Worker threads find the cache by the variable. With it, none of them needs the type stripper.
const { directory } = enableCompileCache();
if (directory) process.env.NODE_COMPILE_CACHE ??= directory;

const resolved = new Map<string, ResolveFnOutput>();

// To find a file and learn its format, Node parses its package's manifest again for each import. For these that takes seconds.
registerHooks({
  resolve(specifier, context, next) {
    const parent = context.parentURL ?? '';
    if (OWN_FILE.test(specifier) && MANY_EXPORTS.test(parent))
      return { url: new URL(specifier, parent).href, format: 'module', shortCircuit: true };
    if (!MANY_EXPORTS_NAME.test(specifier) || !SOURCES.some((folder) => parent.startsWith(folder)))
      return next(specifier, context);
    if (!resolved.has(specifier))
      resolved.set(specifier, { ...next(specifier, context), shortCircuit: true });
    return resolved.get(specifier)!;
  },
});
