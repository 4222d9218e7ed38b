export function assertNonEmpty(methodName, values) {
  if (values.length === 0) {
    throw new Error(`${methodName} requires a non-empty array`);
  }
}

export function createFakeKeyValueStorage() {
  const valueByKey = new Map();
  let isDiskFull = false;

  return {
    valueByKey,
    getAllKeys: async () => [...valueByKey.keys()],
    multiGet: async (keys) => keys.map((key) => [key, valueByKey.get(key) ?? null]),

    async multiSet(entries) {
      assertNonEmpty('multiSet', entries);
      if (isDiskFull) {
        throw new Error('multiSet failed: isDiskFull=true');
      }
      entries.forEach(([key, value]) => valueByKey.set(key, value));
    },

    async multiRemove(keys) {
      assertNonEmpty('multiRemove', keys);
      keys.forEach((key) => valueByKey.delete(key));
    },

    setDiskFull(value) {
      isDiskFull = value;
    },
  };
}
