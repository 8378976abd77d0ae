import { createStore, del, entries, get, set } from 'idb-keyval';
import { dataUrlOf } from '../files/data-url';
import type { PickedFile } from '../files/picked-file';

/** Bytes, since Safari's private windows cannot store a Blob. */
interface Kept {
  bytes: ArrayBuffer;
  type: string;
  keptAt: number;
}

const store = createStore('haulyard-photos', 'photos');

export async function writePhoto(id: string, { blob }: Pick<PickedFile, 'blob'>): Promise<void> {
  await set(
    id,
    { bytes: await blob.arrayBuffer(), type: blob.type, keptAt: Date.now() } satisfies Kept,
    store,
  );
}

export async function writeDrawing(id: string, pngBase64: string): Promise<void> {
  await writePhoto(id, { blob: await (await fetch(`data:image/png;base64,${pngBase64}`)).blob() });
}

export async function photoUri(id: string): Promise<string | undefined> {
  const blob = await readPhoto(id);
  return blob && dataUrlOf(blob);
}

export async function readPhoto(id: string): Promise<Blob | undefined> {
  const kept = await get<Kept>(id, store);
  return kept && new Blob([kept.bytes], { type: kept.type });
}

export function removePhoto(id: string): Promise<void> {
  return del(id, store);
}

export async function listPhotos(): Promise<{ id: string; keptAt: number }[]> {
  return (await entries<string, Kept>(store)).map(([id, { keptAt }]) => ({ id, keptAt }));
}
