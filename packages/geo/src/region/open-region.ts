import { join, resolve } from 'node:path';
import { Geocoder } from '../geocoder/geocoder';
import { Router } from '../routing/router';
import { TileStore } from '../tiles/tile-store';
import { currentRegionInfo, GRAPH_FOLDER, type RegionInfo } from './region-folder';

/** An imported map. Each part is opened when it is first used. */
export class Region {
  readonly router: Router;
  private openGeocoder?: Geocoder;
  private openTiles?: TileStore;

  constructor(
    private readonly folder: string,
    readonly info: RegionInfo,
  ) {
    this.router = new Router(join(folder, GRAPH_FOLDER), info.bounds);
  }

  get geocoder(): Geocoder {
    return (this.openGeocoder ??= new Geocoder(this.folder, this.info.center));
  }

  get tiles(): TileStore {
    return (this.openTiles ??= new TileStore(this.folder));
  }

  close(): void {
    this.openGeocoder?.close();
    this.openTiles?.close();
  }
}

/** The region last imported into `mapsFolder`, if any. */
export function openRegion(mapsFolder: string): Region | undefined {
  const info = currentRegionInfo(mapsFolder);
  return info && new Region(resolve(mapsFolder, info.id), info);
}
