import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';
import { BlobWriter } from '../blob-file';
import { boxOverlap, type Box } from '../geometry';
import { MAX_ZOOM, MIN_ZOOM } from './classify';
import type { MapFeatures } from './map-features';
import { TILE_FILES, type TileIndex } from './tile-store';

const EXTENT = 8192;
const BUFFER = 128;
/** Tiles are cut a block at a time, which bounds memory: one tile at the first zoom with all below it to the last. */
const BANDS = [
  [MIN_ZOOM, 8],
  [9, 11],
  [12, MAX_ZOOM],
] as const;

type Tile = [z: number, x: number, y: number];

export async function buildTiles(
  features: MapFeatures,
  frame: Box,
  folder: string,
  onProgress: (share: number) => void,
): Promise<void> {
  const blobs = new BlobWriter(join(folder, TILE_FILES.blobs));
  const index: TileIndex = {};
  const blocks = BANDS.flatMap(([first, last]) => tilesIn(frame, first).map((block) => ({ block, last })));
  try {
    for (const [done, { block, last }] of blocks.entries()) {
      const inBlock = features.within(boxOf(block, BUFFER / EXTENT), last);
      const area = boxOverlap(boxOf(block, -1e-6), frame);
      if (inBlock.length === 0 || !area) continue;
      const cutter = new GeoJSONVT(
        { type: 'FeatureCollection', features: inBlock },
        { maxZoom: MAX_ZOOM, indexMaxZoom: 0, extent: EXTENT, buffer: BUFFER, tolerance: 5 },
      );
      const compressing: Promise<[Tile, Buffer]>[] = [];
      for (let z = block[0]; z <= last; z++) {
        for (const tile of tilesIn(area, z)) {
          const bytes = encode(cutter.getTile(...tile)?.features ?? [], z);
          if (bytes.length > 0) compressing.push(promisify(gzip)(bytes).then((gzipped) => [tile, gzipped]));
        }
      }
      for (const [tile, gzipped] of await Promise.all(compressing))
        index[tile.join('/')] = blobs.add(gzipped);
      onProgress((done + 1) / blocks.length);
    }
  } finally {
    blobs.close();
  }
  await writeFile(join(folder, TILE_FILES.index), JSON.stringify(index));
}

function encode(features: LegacyFeature[], zoom: number): Uint8Array {
  const layers: Record<string, { features: LegacyFeature[] }> = {};
  for (const feature of features) {
    const { layer, minZoom, ...tags } = feature.tags!;
    if (Number(minZoom) <= zoom)
      (layers[String(layer)] ??= { features: [] }).features.push({ ...feature, tags });
  }
  return fromGeojsonVt(layers, { version: 2, extent: EXTENT });
}

export function tilesIn([west, south, east, north]: Box, z: number): Tile[] {
  const cell = (share: number): number => Math.min(2 ** z - 1, Math.max(0, Math.floor(share * 2 ** z)));
  const column = (lon: number): number => cell(lon / 360 + 0.5);
  const row = (lat: number): number =>
    cell(0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI));
  const tiles: Tile[] = [];
  for (let x = column(west); x <= column(east); x++)
    for (let y = row(north); y <= row(south); y++) tiles.push([z, x, y]);
  return tiles;
}

function boxOf([z, x, y]: Tile, margin: number): Box {
  const lon = (column: number): number => (column / 2 ** z - 0.5) * 360;
  const lat = (row: number): number =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI;
  return [lon(x - margin), lat(y + 1 + margin), lon(x + 1 + margin), lat(y - margin)];
}
