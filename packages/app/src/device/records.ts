import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// A database apart from the read cache, which is cleared at sign-out.
const storage = createAsyncStorage('haulyard-work');

/** Every record whose key starts with `prefix`. */
export async function readRecords<Value>(prefix: string): Promise<Value[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return Object.values(await storage.getMany(keys)).flatMap((text) => (text ? [JSON.parse(text)] : []));
}

export function writeRecord(key: string, value: unknown): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}

export function removeRecord(key: string): Promise<void> {
  return storage.removeItem(key);
}

/** Only a browser has other tabs that share the records. */
export function watchRecords(_onChange: (key: string) => void): () => void {
  return () => {};
}
