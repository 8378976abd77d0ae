import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { PickedFile } from '../files/picked-file';

// The picker leaves its photos among the caches, which the system empties when it likes.
const FOLDER = `${DocumentDirectoryPath}/unsent-photos`;
const pathOf = (id: string): string => `${FOLDER}/${id}.jpg`;

export async function writePhoto(id: string, { uri }: PickedFile): Promise<void> {
  await mkdir(FOLDER);
  await copyFile(decodeURI(uri), pathOf(id));
}

export async function writeDrawing(id: string, pngBase64: string): Promise<void> {
  await mkdir(FOLDER);
  await writeFile(pathOf(id), pngBase64, 'base64');
}

/** For an `Image`. Undefined once the photo has left the device. */
export async function photoUri(id: string): Promise<string | undefined> {
  return (await exists(pathOf(id))) ? `file://${pathOf(id)}` : undefined;
}

export async function readPhoto(id: string): Promise<Blob | undefined> {
  const uri = await photoUri(id);
  return uri ? (await fetch(uri)).blob() : undefined;
}

export async function removePhoto(id: string): Promise<void> {
  if (await exists(pathOf(id))) await unlink(pathOf(id));
}

export async function listPhotos(): Promise<{ id: string; keptAt: number }[]> {
  const files = (await exists(FOLDER)) ? await readDir(FOLDER) : [];
  return files.map(({ name, mtime }) => ({ id: name.replace('.jpg', ''), keptAt: Number(mtime) }));
}
