import { filterReport } from '@haulyard/core/fleet/filter';
import fc from 'fast-check';
import { readOsmAnd } from './osmand';
import { readTraccar } from './traccar';

const AT = Date.parse('2026-01-15T15:00:00Z');
const NOW = AT + 5000;
const PLACE = { deviceId: 'truck4', lat: 39.8, lon: -89.64, at: AT };
const osmand = (body: string, query = {}) => readOsmAnd({ query, body, speedUnit: 'knots', now: NOW });

describe('OsmAnd', () => {
  test('a query gives its position, with knots turned into km/h', () => {
    const query = {
      id: 'truck4',
      lat: '39.8',
      lon: '-89.64',
      timestamp: '1768489200',
      speed: '10',
      bearing: '270',
    };
    expect(osmand('', query)).toMatchObject([{ ...PLACE, speedKph: 18.52, heading: 270, valid: true }]);
  });

  test.each(['1768489200000', '2026-01-15T09:00:00-06:00', '2026-01-15 15:00:00'])(
    'a form dated %s is read with its query',
    (time) => {
      expect(
        osmand(`location=39.8,-89.64&timestamp=${encodeURIComponent(time)}`, { deviceid: 'truck4' }),
      ).toMatchObject([PLACE]);
    },
  );

  test("Traccar Client's JSON is in metres a second", () => {
    const coords = { latitude: 39.8, longitude: -89.64, speed: 10, heading: -1 };
    const body = JSON.stringify({
      device_id: 'truck4',
      location: { timestamp: '2026-01-15T15:00:00.000Z', coords },
    });
    expect(osmand(body)).toMatchObject([{ ...PLACE, speedKph: 36 }]);
  });

  test('a bad item of a list leaves the others readable', () => {
    const good = { id: 'truck4', lat: 39.8, lon: -89.64, timestamp: 1768489200 };
    expect(osmand(JSON.stringify([{ ...good, lat: 'north' }, good]))).toMatchObject([null, PLACE]);
  });

  test('a heartbeat names its device, is dated now, and has no fix', () => {
    const [heartbeat] = osmand('id=truck4&lat=&lon=&batt=80');
    expect(heartbeat).toMatchObject({ deviceId: 'truck4', at: NOW });
    expect(filterReport(heartbeat!, NOW)).toBe('noFix');
  });
});

test("Traccar's forwarding is matched on the device's own identifier and dated by its fix", () => {
  const position = {
    deviceId: 7,
    fixTime: '2026-01-15T15:00:00.000+00:00',
    valid: true,
    latitude: 39.8,
    longitude: -89.64,
    speed: 10,
    course: 270,
  };
  const message = readTraccar({ position, device: { id: 7, name: 'Truck 4', uniqueId: 'truck4' } });
  expect(message).toMatchObject({ ...PLACE, deviceName: 'Truck 4', speedKph: 18.52, heading: 270 });
});

test('whatever is posted, what passes the filter is a real place and time', () => {
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.double(),
    fc.constantFrom('39.8', '1768489200', '1,2', '', { toString: 1 }),
  );
  const names = ['id', 'lat', 'lon', 'location', 'timestamp', 'speed', 'bearing', 'valid'];
  const fields = fc.record(Object.fromEntries(names.map((name) => [name, value])), { requiredKeys: ['id'] });
  fc.assert(
    fc.property(fields, fc.string({ unit: 'binary' }), fc.jsonValue(), (item, text, json) => {
      for (const message of [...osmand(JSON.stringify([item])), ...osmand(text, item), readTraccar(json)]) {
        const fix = message && filterReport(message, NOW);
        if (!fix || typeof fix === 'string') continue;
        expect(Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180 && Number.isInteger(fix.at)).toBe(true);
      }
    }),
    { seed: 3, numRuns: 1000 },
  );
});
