import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import fc from 'fast-check';
import { inRing } from '../geometry';
import { MapInputError } from '../map-input-error';
import { readExtract } from '../osm/read-extract';
import { writePbf } from '../osm/write-pbf';
import { elementsOf } from '../testing/extracts';
import { imported, mapFile, scratchFolder } from '../testing/small-map';
import { tilesIn } from '../tiles/build-tiles';
import { mapStyle } from '../tiles/style';
import { importRegion } from './import-region';
import { openRegion } from './open-region';

const SAMPLE = join(__dirname, '../../sample/springfield.osm.pbf');
const QUARRY = [-89.64, 39.8];
const street = [{ highway: 'residential', name: 'Elm Street' }, [10, 50], [10.01, 50]];

function fileOf(content) {
  const path = join(scratchFolder(), 'file');
  writeFileSync(path, content);
  return path;
}

test('a file in reverse order gives addresses, roads, tiles and valid styles', async () => {
  const unsorted = join(scratchFolder(), 'unsorted.osm.pbf');
  writePbf(unsorted, (await elementsOf(SAMPLE)).reverse());
  const { geocoder, router, tiles, info } = await imported(unsorted);

  expect(geocoder.search('120 quarry')[0]).toMatchObject({
    label: '120 Quarry Rd, Springfield',
    center: QUARRY,
  });
  expect((await router.route(QUARRY, [-89.66, 39.79])).source).toBe('road');
  const tile = gunzipSync(tiles.get(...tilesIn([...QUARRY, ...QUARRY], 14)[0])).toString();
  for (const content of ['road', 'building', 'Quarry Rd']) expect(tile).toContain(content);
  for (const theme of ['light', 'dark']) {
    const urls = { tiles: 'http://localhost/{z}/{x}/{y}', glyphs: 'http://localhost/{fontstack}/{range}' };
    expect(validateStyleMin(mapStyle(theme, info, urls))).toEqual([]);
  }
});

test('a clip box keeps only its own area', async () => {
  const { geocoder, router } = await imported(SAMPLE, { clip: [-89.645, 39.795, -89.635, 39.805] });
  expect(geocoder.search('120 Quarry Rd')[0].precision).toBe('address');
  expect((await router.route(QUARRY, [-89.66, 39.79])).source).toBe('straightLine');
  await expect(imported(SAMPLE, { clip: [0, 0, 1, 1] })).rejects.toThrow('no roads inside the clip box');
});

test('a cut-off, foreign or missing file is named as such, and the old map stays', async () => {
  const mapsFolder = scratchFolder();
  await importRegion({ source: mapFile([street]), mapsFolder });
  const before = readdirSync(mapsFolder);
  for (const [source, cause] of [
    [fileOf(readFileSync(SAMPLE).subarray(0, 100_000)), 'cut off'],
    [fileOf('<?xml version="1.0"?><osm/>'), 'not an OpenStreetMap extract'],
    [fileOf(''), 'not an OpenStreetMap extract'],
    [join(mapsFolder, 'nothing.pbf'), 'There is no file'],
  ])
    await expect(importRegion({ source, mapsFolder })).rejects.toThrow(cause);
  expect(readdirSync(mapsFolder)).toEqual(before);
  expect(openRegion(mapsFolder).geocoder.search('elm st')[0].label).toBe('Elm Street');
});

test('wherever a file is cut, reading it ends in a message for the operator', async () => {
  const whole = readFileSync(mapFile([street]));
  await fc.assert(
    fc.asyncProperty(fc.nat(whole.length - 1), async (length) => {
      const reading = readExtract(fileOf(whole.subarray(0, length)), [], { onProgress() {} });
      await expect(reading).rejects.toBeInstanceOf(MapInputError);
    }),
    { seed: 1 },
  );
});

test('a URL is downloaded with progress, and a failed download says why', async () => {
  const bytes = readFileSync(mapFile([street]));
  const server = createServer(({ url }, response) =>
    url === '/elm-latest.osm.pbf' ? response.end(bytes) : response.writeHead(404).end(),
  );
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const origin = `http://127.0.0.1:${server.address().port}`;
  try {
    const steps = new Set();
    const { info } = await imported(`${origin}/elm-latest.osm.pbf`, {
      onProgress: (step) => steps.add(step),
    });
    expect(info.name).toBe('elm');
    expect([...steps]).toEqual(['download', 'read', 'addresses', 'tiles', 'roads']);
    await expect(imported(`${origin}/gone.pbf`)).rejects.toThrow('the server answered 404');
  } finally {
    server.close().closeAllConnections();
  }
});

test('the sea lies to the right of a coastline', async () => {
  const water = [];
  const sink = { point() {}, line() {}, area: (_tags, [outer]) => water.push(outer) };
  const coast = [{ natural: 'coastline' }, [9.9, 49.99], [10.1, 49.99]];
  await readExtract(mapFile([street, coast]), [sink], { onProgress() {} });
  expect(water.map((ring) => [inRing([10.005, 49.98], ring), inRing([10.005, 50], ring)])).toEqual([
    [true, false],
  ]);
});

describe('a file of address points', () => {
  const withAddresses = (csv) => imported(mapFile([street]), { addressFile: fileOf(csv) });

  test.each([
    'LON,LAT,NUMBER,STREET,CITY\n10.004,50.0002,12,ELM ST,PEÑA\n',
    '\uFEFFCounty addresses\r\n\r\nAddress;Town;Latitude;Longitude\r\n12 Elm Street;Peña;50,0002;10,004\r\n',
  ])('adds the houses that the map lacks: %j', async (csv) => {
    const { geocoder } = await withAddresses(csv);
    expect(geocoder.search('12 elm')[0]).toEqual({
      label: '12 Elm Street, Peña',
      center: [10.004, 50.0002],
      precision: 'address',
    });
    expect(geocoder.search('14 elm')[0]).toMatchObject({ label: '14 Elm Street, Peña', precision: 'street' });
  });

  test('is refused with its fault', async () => {
    await expect(withAddresses('a,b\n1,2')).rejects.toThrow('needs a heading row');
    await expect(withAddresses('LON,LAT,NUMBER,STREET\n50,10,12,Elm St')).rejects.toThrow('not swapped');
  });
});
