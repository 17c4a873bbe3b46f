// A server's first import. Two settings keep it from holding on to the memory that its start needed, about a third
// of all. Both are read only as a process begins, so this begins it again, with the same process id. Windows cannot.

/** Left alone, V8's young generation grows to over 100 MB and stays so. */
const YOUNG_GENERATION = '--max-semi-space-size';
/** A fixed threshold makes glibc give freed memory back. */
const ALLOCATOR = { MALLOC_TRIM_THRESHOLD_: '131072' };

const { execPath, execArgv, argv, env } = process;
const isSized = [...execArgv, env.NODE_OPTIONS].join().includes(YOUNG_GENERATION);
// A channel to a parent, as under `node --watch`, would not outlast it.
if (!isSized && !process.send && process.platform !== 'win32') {
  const args = [execPath, `${YOUNG_GENERATION}=8`, ...execArgv, ...argv.slice(1)];
  process.execve?.(execPath, args, { ...ALLOCATOR, ...env });
}
