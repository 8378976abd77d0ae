import { createStore, del, promisifyRequest, set } from 'idb-keyval';

const store = createStore('haulyard-work', 'records');
const otherTabs = new BroadcastChannel('haulyard-work');

export function readRecords<Value>(prefix: string): Promise<Value[]> {
  const keys = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
  return store('readonly', (records) => promisifyRequest(records.getAll(keys)));
}

export async function writeRecord(key: string, value: unknown): Promise<void> {
  await set(key, value, store);
  otherTabs.postMessage(key);
}

export async function removeRecord(key: string): Promise<void> {
  await del(key, store);
  otherTabs.postMessage(key);
}

export function watchRecords(onChange: (key: string) => void): () => void {
  const listener = ({ data }: MessageEvent<string>): void => onChange(data);
  otherTabs.addEventListener('message', listener);
  return () => otherTabs.removeEventListener('message', listener);
}
