import { createStore, del, get, set } from 'idb-keyval';

const itemStore = createStore('casefold-secure-storage', 'items');

export const browserSecureStorage = {
  getItem: async (key) => (await get(key, itemStore)) ?? null,
  setItem: (key, value) => set(key, value, itemStore),
  deleteItem: (key) => del(key, itemStore),
};
