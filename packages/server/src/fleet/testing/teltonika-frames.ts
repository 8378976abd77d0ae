import crc16 from 'crc/crc16';

export interface TrackerRecord {
  at: number;
  lat: number;
  lon: number;
  speedKph?: number;
  heading?: number;
  satellites?: number;
  /** Input and output values. Those of 1, 2, 4 or 8 bytes fit either codec, and any other only 8 Extended. */
  io?: Buffer[];
}

const FIXED_SIZES = [1, 2, 4, 8];

function unsigned(value: number, bytes: number): Buffer {
  return Buffer.from(value.toString(16).padStart(bytes * 2, '0'), 'hex');
}

function encodeRecord(
  { at, lat, lon, speedKph = 0, heading = 0, satellites = 9, io = [] }: TrackerRecord,
  extended: boolean,
): Buffer {
  const field = (value: number) => unsigned(value, extended ? 2 : 1);
  const degrees = (value: number) => unsigned(Math.round(value * 1e7) >>> 0, 4);
  const group = (values: Buffer[], withLength = false) => [
    field(values.length),
    ...values.flatMap((value) =>
      withLength ? [field(239), field(value.length), value] : [field(239), value],
    ),
  ];
  return Buffer.concat([
    unsigned(at, 8),
    unsigned(0, 1),
    degrees(lon),
    degrees(lat),
    unsigned(180, 2),
    unsigned(heading, 2),
    unsigned(satellites, 1),
    unsigned(speedKph, 2),
    field(239),
    field(io.length),
    ...FIXED_SIZES.flatMap((size) => group(io.filter(({ length }) => length === size))),
    ...(extended
      ? group(
          io.filter(({ length }) => !FIXED_SIZES.includes(length)),
          true,
        )
      : []),
  ]);
}

/** Wraps any bytes as a frame with a right length and checksum. */
export function framed(body: Buffer): Buffer {
  return Buffer.concat([unsigned(0, 4), unsigned(body.length, 4), body, unsigned(crc16(body), 4)]);
}

export function encodeFrame(records: TrackerRecord[], extended = false): Buffer {
  const count = unsigned(records.length, 1);
  const encoded = records.map((record) => encodeRecord(record, extended));
  return framed(Buffer.concat([unsigned(extended ? 0x8e : 0x08, 1), count, ...encoded, count]));
}

export function encodeGreeting(imei: string): Buffer {
  return Buffer.concat([unsigned(imei.length, 2), Buffer.from(imei)]);
}
