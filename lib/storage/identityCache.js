/**
 * Returns `getCachedValue(key, dependencies, computeValue)`, which holds one value per object `key`
 * until one of `dependencies` changes identity. A commit keeps the identity of unchanged partitions
 * and records, so either can be a `key`.
 */
export function createIdentityCache() {
  const entryByKey = new WeakMap();

  return (key, dependencies, computeValue) => {
    const previousDependencies = entryByKey.get(key)?.dependencies;
    if (!previousDependencies?.every((dependency, index) => dependency === dependencies[index])) {
      entryByKey.set(key, { dependencies, value: computeValue() });
    }
    return entryByKey.get(key).value;
  };
}
