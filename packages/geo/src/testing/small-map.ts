import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { LonLat } from '../geometry';
import type { OsmNode, OsmWay, Tags } from '../osm/elements';
import { writePbf } from '../osm/write-pbf';
import { type ImportOptions, importRegion } from '../region/import-region';
import { openRegion } from '../region/open-region';

const root = mkdtempSync(join(tmpdir(), 'haulyard-geo-'));
afterAll(() => rmSync(root, { recursive: true, force: true }));

export const scratchFolder = () => mkdtempSync(join(root, 'map-'));

/** An .osm.pbf of these ways. Those that share a point are joined there. */
export function mapFile(ways: [Tags, ...LonLat[]][]): string {
  const nodes = new Map<string, OsmNode>();
  const idOf = ([lon, lat]: LonLat) => {
    if (!nodes.has(`${lon} ${lat}`))
      nodes.set(`${lon} ${lat}`, { type: 'node', id: nodes.size + 1, lon, lat });
    return nodes.get(`${lon} ${lat}`).id;
  };
  const lines = ways.map(([tags, ...points], at): OsmWay => ({
    type: 'way',
    id: at + 1,
    tags,
    refs: points.map(idOf),
  }));
  const path = join(scratchFolder(), 'town.osm.pbf');
  writePbf(path, [...nodes.values(), ...lines]);
  return path;
}

export async function imported(source: string, options: Partial<ImportOptions> = {}) {
  const mapsFolder = scratchFolder();
  await importRegion({ source, mapsFolder, ...options });
  return openRegion(mapsFolder);
}
