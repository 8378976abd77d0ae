import { haulyard } from '../testing/command';
import { encodeFrame } from './testing/teltonika-frames';

const GREETING = '000F333536333037303432343431303133';
const decode = (line: string) => haulyard(['decode', ...line.split(' ')]);

test("decode counts the records in a tracker's whole capture and prints its usable fixes, however old", async () => {
  const fix = { lat: 39.8, lon: -89.64, speedKph: 48, heading: 270 };
  const recordedAt = '2019-01-04T12:27:19.000Z';
  const at = Date.parse(recordedAt);
  const frame = encodeFrame([
    { ...fix, at },
    { ...fix, at, satellites: 0 },
  ]);
  const noFix = encodeFrame([{ ...fix, at, satellites: 0 }]);
  const { stdout } = await decode(
    `teltonika ${GREETING} ${frame.toString('hex')} FF ${noFix.toString('hex')}`,
  );
  expect(JSON.parse(stdout)).toEqual({ records: 3, pings: [{ ...fix, recordedAt }] });
});

test.each([
  ['milesight 01 75 50 04822C01 --port 85', { distanceMm: 300, batteryPct: 80 }],
  ['dragino 0B49000001FF3F00 --port 2', { distanceMm: null, batteryPct: null }],
])('decode %s prints what the frame holds', async (line, expected) => {
  expect(JSON.parse((await decode(line)).stdout)).toEqual(expected);
});

test.each([
  ['teltonika 00000000000000230801', 'cut off'],
  ['dingtek 80zz', 'hexadecimal'],
  ['garmin 00', 'no decoder named garmin'],
])('decode %s fails with its reason', async (line, reason) => {
  expect(await decode(line)).toEqual({ status: 1, stdout: '', stderr: expect.stringContaining(reason) });
});
