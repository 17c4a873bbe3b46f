/** Groups of keys that only ever merge (union-find). A key that was never joined is its own group. */
export class DisjointSets<Key> {
  private readonly parents = new Map<Key, Key>();

  root(key: Key): Key {
    let root = key;
    for (let up = this.parents.get(root); up !== undefined; up = this.parents.get(root)) root = up;
    while (key !== root) {
      const next = this.parents.get(key)!;
      this.parents.set(key, root);
      key = next;
    }
    return root;
  }

  /** Puts the group of `key` under the root of `into`. */
  join(key: Key, into: Key): void {
    const [from, to] = [this.root(key), this.root(into)];
    if (from !== to) this.parents.set(from, to);
  }
}
