import fc from 'fast-check';
import { DECODERS } from './decoders';

const decode = (make: keyof typeof DECODERS, port: number, hex: string) =>
  DECODERS[make](Buffer.from(hex.replaceAll(' ', ''), 'hex'), port);

describe('Milesight', () => {
  test('gives battery, distance and tilt', () => {
    expect(decode('milesight', 85, '017550 03679CFF 04822C01 050001')).toEqual({
      batteryPct: 80,
      distanceMm: 300,
      tilted: true,
    });
  });
  test('finds the distance of an alarm frame, and after device information', () => {
    expect(decode('milesight', 85, 'FF0BFF FF160102030405060708 8482E80301')).toEqual({ distanceMm: 1000 });
  });
  test('keeps what came before an unknown or cut-off item', () => {
    expect(decode('milesight', 85, '017550 0999 04822C01')).toEqual({ batteryPct: 80 });
    expect(decode('milesight', 85, '017550 04822C')).toEqual({ batteryPct: 80 });
  });
  test.each(['0000', 'FDFF', 'FFFF'])('takes the distance %s for no measurement', (value) => {
    expect(decode('milesight', 85, `0482${value}`)).toEqual({ distanceMm: null });
  });
});

describe('Dragino', () => {
  test.each([
    ['a whole frame', '0CE4 05DC 00 0105 01', 1500],
    ['an early 5-byte frame', '0CE4 05DC 00', 1500],
    ['no probe', '0CE4 05DC 00 0105 00', null],
    ['a 4-byte frame', '0CE4 05DC', null],
    ['an echo in the blind zone', '0CE4 0014 00 0105 01', null],
  ])('reads %s', (_, hex, distanceMm) => {
    expect(decode('dragino', 2, hex)).toEqual({ distanceMm, batteryLow: false });
  });
  test('finds no distance in a status or a stored log', () => {
    expect(decode('dragino', 5, '27 0100 01 00 0A28')).toEqual({ batteryLow: true });
    expect(decode('dragino', 3, '0CE4 05DC 00 0105 01')).toEqual({});
  });
});

describe('Dingtek', () => {
  test('gives distance and flags', () => {
    expect(decode('dingtek', 3, '8000010111 04B0 00 14 0000 00 01 0007 00 81')).toEqual({
      distanceMm: 1200,
      tilted: false,
      batteryLow: true,
    });
  });
  test('gives the position of a frame with GPS', () => {
    const frame = decode('dingtek', 3, '8000010119 04B0 01 AE47B3C2 33331F42 14 0000 00 10 0007 00 81');
    expect(frame).toMatchObject({
      distanceMm: 1200,
      tilted: true,
      lon: expect.closeTo(-89.64, 4),
      lat: expect.closeTo(39.8, 4),
    });
  });
  test('finds no reading in a settings report of the same length', () => {
    expect(decode('dingtek', 3, `8000010319${'11'.repeat(19)}81`)).toEqual({});
  });
});

test('no bytes make a decoder throw, or give a distance or battery that cannot be', () => {
  const noise = fc.uint8Array({ maxLength: 30, size: 'max' });
  const item = fc.tuple(
    fc.constantFrom([1, 0x75], [4, 0x82], [0x84, 0x82], [0xff, 0x16]),
    fc.array(fc.nat(255), { maxLength: 3 }),
  );
  const payload = fc.oneof(
    noise,
    noise.map((bytes) => [0x80, 0, 1, 1, bytes.length + 6, ...bytes, 0x81]),
    fc.array(item).map((items) => items.flat(2)),
  );
  fc.assert(
    fc.property(payload, fc.constantFrom(2, 3, 5, 85), (bytes, port) => {
      for (const decoder of Object.values(DECODERS)) {
        const { distanceMm, batteryPct } = decoder(Buffer.from(bytes), port) ?? {};
        expect((distanceMm ?? 1) > 0 && (distanceMm ?? 1) < 10_000 && (batteryPct ?? 0) <= 100).toBe(true);
      }
    }),
    { seed: 13, numRuns: 3000 },
  );
});
