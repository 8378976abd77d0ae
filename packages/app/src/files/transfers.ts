import type { Endpoint, InputOf } from '@haulyard/core/contract/endpoint';
import type { Download } from '@haulyard/core/contract/fields';
import { filesApi } from '@haulyard/core/files/api';
import type { z } from 'zod';
import { call } from '../api/call';
import { newId } from '../api/ids';
import { toast, toastError } from '../ui/toast';
import { printFile, saveFile, writeClipboard } from './hand-over';
import type { PickedFile } from './picked-file';

type DownloadEndpoint = Endpoint<z.ZodType, typeof Download>;

/** Shows its own failure, so a button can call it as it is. */
export function saveDownload<E extends DownloadEndpoint>(
  endpoint: E,
  input: InputOf<E>,
  name: string,
): Promise<void> {
  return saveFile(call(endpoint, input), name).catch(toastError);
}

/** For a PDF. */
export function printDownload<E extends DownloadEndpoint>(
  endpoint: E,
  input: InputOf<E>,
  name: string,
): Promise<void> {
  return printFile(call(endpoint, input), name).catch(toastError);
}

export function copyText(text: string, done = 'Copied'): Promise<void> {
  return writeClipboard(text).then(() => toast(done), toastError);
}

/** Stores a photo on the server, and gives its file id. */
export async function uploadPhoto(photo: PickedFile, orderId?: string): Promise<string> {
  return (await call(filesApi.uploadImage, { id: newId(), orderId }, { body: photo.blob })).id;
}
