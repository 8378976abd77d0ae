import type { Point } from '@haulyard/core/contract/fields';
import { ClipBox, degreesIn, IMPORT_STEPS, LonLat } from '@haulyard/core/maps/api';
import { MapInputError } from '@haulyard/geo/map-input-error';
import type { ImportOptions } from '@haulyard/geo/region/import-region';
import type { RegionInfo } from '@haulyard/geo/region/region-folder';
import { readConfig } from '../runtime/config';
import { makeDataFolder } from '../runtime/data-folder';
import { OperatorError } from '../runtime/operator-error';
import { mapsFolderIn, openMaps } from './maps';

export async function importWithProgress(
  dataFolder: string,
  options: Omit<ImportOptions, 'mapsFolder'>,
): Promise<RegionInfo> {
  const { importRegion } = await import('@haulyard/geo/region/import-region');
  await makeDataFolder(dataFolder);
  let shown = '';
  try {
    return await importRegion({
      ...options,
      mapsFolder: mapsFolderIn(dataFolder),
      onProgress(step, share) {
        const line = `${IMPORT_STEPS[step]}… ${share < 0.25 ? '' : `${Math.floor(share * 4) * 25}%`}`;
        if (line !== shown) console.error((shown = line));
      },
    });
  } catch (error) {
    if (!(error instanceof MapInputError)) throw error;
    throw new OperatorError(`${error.message} The map in use is unchanged.`);
  }
}

export async function addRegion(
  source: string,
  options: { clip?: string; addresses?: string },
): Promise<void> {
  const clip = ClipBox.optional().safeParse(options.clip);
  if (clip.error) throw new OperatorError(`--clip: ${clip.error.issues[0]!.message}.`);
  const region = await importWithProgress(readConfig().dataFolder, {
    source,
    clip: clip.data,
    addressFile: options.addresses,
  });
  console.log(`Added ${region.name}: ${region.streets} streets and ${region.addresses} addresses.`);
  if (region.skippedAddresses > 0)
    console.log(`Left out ${region.skippedAddresses} rows of the address file, incomplete or off the map.`);
  if (!region.routing) console.log('Valhalla is not installed, so routes are straight-line estimates.');
}

export async function printPlaces(queries: string[]): Promise<void> {
  const maps = openMaps(readConfig().dataFolder);
  for (const query of queries) console.log(JSON.stringify({ results: await maps.geocode(query) }));
}

function readPoint(text: string): Point {
  const point = LonLat.safeParse(degreesIn(text));
  if (point.error) throw new OperatorError(`"${text}" is not a longitude and latitude, like -89.64,39.80.`);
  return { lon: point.data[0], lat: point.data[1] };
}

export async function printRoute(from: string, to: string): Promise<void> {
  const maps = openMaps(readConfig().dataFolder);
  const { meters, seconds, source } = await maps.route(readPoint(from), readPoint(to));
  console.log(JSON.stringify({ meters, seconds, source }));
}
