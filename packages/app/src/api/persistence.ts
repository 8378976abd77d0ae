import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { cacheStorage } from './cache-storage';
import { cacheKeyOf, session } from './session';

export const CACHE_MS = 7 * 86_400_000;
/** Android reads at most about 2 MB in one entry. */
const MAX_CHARACTERS = 900_000;

/** Keeps the most recently fetched reads that fit. A read whose last refresh failed is kept with its data. */
export function serializeWithin({ timestamp, buster, clientState }: PersistedClient, limit: number): string {
  let room = limit;
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ timestamp, buster, clientState: { mutations: [], queries } });
}

/** Nothing is stored for a visitor who is signed out. */
export function createPersister(key: string | undefined): Persister {
  return createAsyncStoragePersister({
    key,
    serialize: (client) => serializeWithin(client, MAX_CHARACTERS),
    storage: key
      ? {
          ...cacheStorage,
          // A throttled write can come after sign-out has cleared the cache.
          setItem: async (_, value) => cacheKeyOf(session.get()) === key && cacheStorage.setItem(key, value),
        }
      : undefined,
  });
}
