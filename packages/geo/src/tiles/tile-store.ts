import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BlobReader, type BlobPlace } from '../blob-file';

export const TILE_FILES = { blobs: 'tiles.bin', index: 'tiles.json' };
/** By `z/x/y`. */
export type TileIndex = Record<string, BlobPlace>;

export class TileStore {
  private readonly blobs: BlobReader;
  private readonly index: TileIndex;

  constructor(folder: string) {
    this.index = JSON.parse(readFileSync(join(folder, TILE_FILES.index), 'utf8')) as TileIndex;
    this.blobs = new BlobReader(join(folder, TILE_FILES.blobs));
  }

  /** A gzipped vector tile, or nothing where the map is empty. */
  get(z: number, x: number, y: number): Buffer | undefined {
    const place = this.index[`${z}/${x}/${y}`];
    return place && this.blobs.read(place);
  }

  close(): void {
    this.blobs.close();
  }
}
