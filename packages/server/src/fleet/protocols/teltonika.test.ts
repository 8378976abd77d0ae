import fc from 'fast-check';
import { encodeFrame, encodeGreeting, framed } from '../testing/teltonika-frames';
import { BadFrame, decodeFrame, readFrame, readGreeting } from './teltonika';

const FUZZ = { seed: 8, numRuns: 1000 };
const bytes = (maxLength: number) =>
  fc.uint8Array({ maxLength, size: 'max' }).map((array) => Buffer.from(array));
const record = fc.record({
  at: fc.integer({ min: 0, max: 4e12 }),
  lat: fc.integer({ min: -9e8, max: 9e8 }).map((value) => value / 1e7),
  lon: fc.integer({ min: -18e8, max: 18e8 }).map((value) => value / 1e7),
  speedKph: fc.nat(200),
  heading: fc.nat(359),
  satellites: fc.nat(20),
  io: fc.array(bytes(12)),
});
const ONE = { at: Date.parse('2026-01-15T15:00:00Z'), lat: 39.8, lon: -89.64, speedKph: 48, heading: 270 };

test('a Codec 8 frame put together by hand gives its position', () => {
  const frame =
    '000000000000002308010000019BC22BA98000CA92058017B8FF8000B4010E0B0030EF0101EF010000000100003335';
  expect(decodeFrame(Buffer.from(frame, 'hex'))).toEqual([{ ...ONE, valid: true }]);
});

test('both codecs give back what was encoded, whatever inputs ride along', () => {
  fc.assert(
    fc.property(fc.array(record), fc.boolean(), (records, extended) => {
      const expected = records.map(({ io: _io, satellites, ...rest }) => ({
        ...rest,
        valid: satellites > 0,
      }));
      expect(decodeFrame(encodeFrame(records, extended))).toEqual(expected);
    }),
    { ...FUZZ, numRuns: 200 },
  );
});

test('a change to any one byte is noticed', () => {
  const frame = encodeFrame([ONE, ONE], true);
  for (let index = 0; index < frame.length; index++) {
    const damaged = Buffer.from(frame);
    damaged[index] ^= 0x10;
    expect(() => decodeFrame(damaged)).toThrow(BadFrame);
  }
});

test('any bytes under a right checksum are either decoded or refused as a bad frame', () => {
  fc.assert(
    fc.property(fc.constantFrom(0x08, 0x8e, 0x0c), fc.nat(3), bytes(120), (codec, count, noise) => {
      try {
        expect(decodeFrame(framed(Buffer.from([codec, count, ...noise, count])))).toHaveLength(count);
      } catch (error) {
        expect(error).toBeInstanceOf(BadFrame);
      }
    }),
    FUZZ,
  );
});

test('a frame that claims to be huge is refused from its header alone', () => {
  expect(() => readFrame(Buffer.from('000000007fffffff', 'hex'))).toThrow('the limit is');
});

test('a greeting is read once whole, and must be an IMEI', () => {
  const greeting = encodeGreeting('350000000000001');
  expect(readGreeting(greeting.subarray(0, 9))).toBeNull();
  expect(readGreeting(greeting)).toMatchObject({ imei: '350000000000001', length: 17 });
  expect(() => readGreeting(Buffer.from('GET / HTTP/1.1'))).toThrow(BadFrame);
});
