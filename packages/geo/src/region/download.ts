import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { MapInputError } from '../map-input-error';

const STALL_MS = 60_000;

export async function download(
  url: string,
  path: string,
  onProgress: (share: number) => void,
): Promise<void> {
  const stalled = new AbortController();
  const timer = setTimeout(() => stalled.abort(new Error('the server stopped answering')), STALL_MS);
  try {
    const response = await fetch(url, { signal: stalled.signal });
    if (!response.ok || !response.body)
      throw new Error(`the server answered ${response.status} ${response.statusText}`);
    const { body, headers } = response;
    const total = Number(headers.get('content-length')) || Infinity;
    let received = 0;
    await pipeline(async function* () {
      for await (const chunk of body as AsyncIterable<Uint8Array>) {
        timer.refresh();
        received += chunk.length;
        onProgress(Math.min(1, received / total));
        yield chunk;
      }
    }, createWriteStream(path));
  } catch (error) {
    const { message, cause } = error as Error & { cause?: Error };
    throw new MapInputError(`The download failed: ${cause?.message || message}.`, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}
