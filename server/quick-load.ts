// Import this first, and the program itself with `import()`: it speeds up only modules that are not linked yet.
import { enableCompileCache, registerHooks } from 'node:module';

/** ES module packages of hundreds of files, whose manifests list hundreds of exports. */
const MANY_EXPORTS = /\/node_modules\/(?:date-fns|drizzle-orm)\//;
const OWN_FILE = /^\.\.?\/.*\.js$/;

// Worker threads find the cache by the variable. With it, none of them needs the type stripper.
const { directory } = enableCompileCache();
if (directory) process.env.NODE_COMPILE_CACHE ??= directory;

// To learn a file's format, Node parses its package's manifest again for each import. For these that takes seconds.
registerHooks({
  resolve(specifier, context, next) {
    if (!OWN_FILE.test(specifier) || !MANY_EXPORTS.test(context.parentURL ?? ''))
      return next(specifier, context);
    return { url: new URL(specifier, context.parentURL).href, format: 'module', shortCircuit: true };
  },
});
