import { closeSync, openSync, readSync, writeFileSync } from 'node:fs';

export type BlobPlace = [offset: number, length: number];

/** Many small records in one file. Whoever writes them keeps their places. */
export class BlobWriter {
  private readonly fd: number;
  private offset = 0;

  constructor(path: string) {
    this.fd = openSync(path, 'w');
  }

  add(blob: Uint8Array): BlobPlace {
    writeFileSync(this.fd, blob);
    this.offset += blob.length;
    return [this.offset - blob.length, blob.length];
  }

  close(): void {
    closeSync(this.fd);
  }
}

export class BlobReader {
  private fd: number;

  constructor(path: string) {
    this.fd = openSync(path, 'r');
  }

  read([offset, length]: BlobPlace): Buffer {
    const blob = Buffer.alloc(length);
    return blob.subarray(0, readSync(this.fd, blob, 0, length, offset));
  }

  close(): void {
    if (this.fd >= 0) closeSync(this.fd);
    // The system reuses the number, so a late read must fail rather than see another file.
    this.fd = -1;
  }
}
