// Imports the sample town as any region is imported. A server shows it until a real one is added.
import { rm } from 'node:fs/promises';
import { importRegion } from '../src/region/import-region';

await rm('dist', { recursive: true, force: true });
await importRegion({
  source: 'sample/springfield.osm.pbf',
  mapsFolder: 'dist',
  name: 'Springfield',
  sample: true,
});
