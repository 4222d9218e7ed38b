function assertValidKey(key) {
  if (!/^[\w.-]+$/.test(key)) {
    throw new Error(`Invalid secure storage key=${key}`);
  }
}

export function createFakeSecureStorage() {
  const valueByKey = new Map();
  return {
    getItem: async (key) => valueByKey.get(key) ?? null,
    deleteItem: async (key) => valueByKey.delete(key),
    async setItem(key, value) {
      assertValidKey(key);
      valueByKey.set(key, value);
    },
  };
}
