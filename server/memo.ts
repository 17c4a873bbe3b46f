/**
 * Builds a value once for each owner and drops it with the owner: an index for each catalogue
 * snapshot, or a prepared query for each database.
 */
export function oncePer<Owner extends object, Value>(
  build: (owner: Owner) => Value,
): (owner: Owner) => Value {
  const built = new WeakMap<Owner, Value>();
  return (owner) => {
    if (!built.has(owner)) built.set(owner, build(owner));
    return built.get(owner) as Value;
  };
}
