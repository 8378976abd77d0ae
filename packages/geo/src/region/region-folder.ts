import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Box, LonLat } from '../geometry';

/** A maps folder holds a subfolder for each build, and this file, which names the one in use. */
export const CURRENT_FILE = 'current.json';
export const GRAPH_FOLDER = 'graph';

export interface RegionInfo {
  /** The build's subfolder. A new import never reuses it. */
  id: string;
  name: string;
  /** The bundled fictional town. */
  sample: boolean;
  importedAt: string;
  bounds: Box;
  center: LonLat;
  streets: number;
  addresses: number;
  /** Rows of the address file that were incomplete or outside the map. */
  skippedAddresses: number;
  /** False where Valhalla was not installed at import. */
  routing: boolean;
}

export function currentRegionInfo(mapsFolder: string): RegionInfo | undefined {
  try {
    return JSON.parse(readFileSync(join(mapsFolder, CURRENT_FILE), 'utf8')) as RegionInfo;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
    throw error;
  }
}
