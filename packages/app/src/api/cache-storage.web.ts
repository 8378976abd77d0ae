import { createStore, del, get, set } from 'idb-keyval';

// Not localStorage: a large cache there would leave no room for the session.
const store = createStore('haulyard-cache', 'cache');

export const cacheStorage = {
  getItem: async (key: string): Promise<string | null> => (await get<string>(key, store)) ?? null,
  setItem: (key: string, value: string): Promise<void> => set(key, value, store),
  removeItem: (key: string): Promise<void> => del(key, store),
};
