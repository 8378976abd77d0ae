import type { Report } from '@haulyard/core/fleet/fix';
import crc16 from 'crc/crc16';

const CODEC_8 = 0x08;
const CODEC_8E = 0x8e;
const KEEP_ALIVE = 0xff;
const HEADER_BYTES = 8;
const CRC_BYTES = 4;
const GPS_BYTES = 24;
const IMEI_DIGITS = 15;
/** Devices send at most 1,280 bytes. The margin is for firmware that counts differently. */
const MAX_FRAME_BYTES = 4096;

/** The bytes are not what the protocol allows. */
export class BadFrame extends Error {}
export class BadChecksum extends BadFrame {}

/** Something whole from the front of the stream, and its length. */
export type Piece = { length: number } & (
  | { kind: 'imei'; imei: string }
  | { kind: 'keepAlive' }
  | { kind: 'frame'; frame: Buffer }
);

/** The greeting that opens a connection. Null until all of it has come. */
export function readGreeting(bytes: Buffer): Piece | null {
  if (bytes.length < 2) return null;
  if (bytes.readUInt16BE(0) !== IMEI_DIGITS) throw new BadFrame('The greeting is not an IMEI');
  const length = 2 + IMEI_DIGITS;
  if (bytes.length < length) return null;
  const imei = bytes.toString('latin1', 2, length);
  if (!/^\d+$/.test(imei)) throw new BadFrame('The greeting is not an IMEI');
  return { kind: 'imei', imei, length };
}

/** The next frame or keep-alive. Null until all of it has come. */
export function readFrame(bytes: Buffer): Piece | null {
  if (bytes[0] === KEEP_ALIVE) return { kind: 'keepAlive', length: 1 };
  if (bytes.length < HEADER_BYTES) return null;
  if (bytes.readUInt32BE(0) !== 0) throw new BadFrame('A frame must start with four zero bytes');
  const length = HEADER_BYTES + bytes.readUInt32BE(4) + CRC_BYTES;
  if (length > MAX_FRAME_BYTES)
    throw new BadFrame(`The frame claims ${length} bytes; the limit is ${MAX_FRAME_BYTES}`);
  return bytes.length < length ? null : { kind: 'frame', frame: bytes.subarray(0, length), length };
}

/** The part of a whole frame that its checksum covers: the codec, the count, the records, and the count again. */
function checkedBody(frame: Buffer): Buffer {
  const body = frame.subarray(HEADER_BYTES, -CRC_BYTES);
  if (crc16(body) !== frame.readUInt32BE(frame.length - CRC_BYTES))
    throw new BadChecksum('The checksum does not match');
  if (body.length < 3) throw new BadFrame('The frame is empty');
  return body;
}

/** How many records the device waits to hear acknowledged. */
export function claimedRecords(frame: Buffer): number {
  return frame[HEADER_BYTES + 1]!;
}

export function acknowledgement(records: number): Buffer {
  return Buffer.of(0, 0, 0, records);
}

function decodeRecords(body: Buffer): Report[] {
  const [codec, count] = [body[0]!, body[1]!];
  if (codec !== CODEC_8 && codec !== CODEC_8E) {
    throw new BadFrame(
      `Codec ${codec.toString(16).toUpperCase().padStart(2, '0')} is not supported; use Codec 8 or 8 Extended`,
    );
  }
  if (body.at(-1) !== count) throw new BadFrame('The two record counts differ');

  const records = body.subarray(2, -1);
  const width = codec === CODEC_8E ? 2 : 1;
  let offset = 0;
  const take = (length: number): number => {
    if (offset + length > records.length) throw new BadFrame('A record is cut off');
    offset += length;
    return offset - length;
  };
  const takeCount = (): number => records.readUIntBE(take(width), width);

  const reports = Array.from({ length: count }, () => {
    const report = reportAt(records, take(GPS_BYTES));
    // The event's id and the total come first, then inputs and outputs in groups by size. None is needed.
    take(2 * width);
    for (const size of [1, 2, 4, 8]) take(takeCount() * (width + size));
    for (let left = codec === CODEC_8E ? takeCount() : 0; left > 0; left--) {
      take(width);
      take(takeCount());
    }
    return report;
  });
  if (offset < records.length) throw new BadFrame('There are bytes after the last record');
  return reports;
}

function reportAt(records: Buffer, start: number): Report {
  return {
    at: Number(records.readBigUInt64BE(start)),
    lon: records.readInt32BE(start + 9) / 1e7,
    lat: records.readInt32BE(start + 13) / 1e7,
    heading: records.readUInt16BE(start + 19),
    // With no satellites it repeats its last coordinates.
    valid: records[start + 21]! > 0,
    speedKph: records.readUInt16BE(start + 22),
  };
}

/** The records of exactly one whole frame. */
export function decodeFrame(bytes: Buffer): Report[] {
  const piece = readFrame(bytes);
  if (piece?.kind !== 'frame') throw new BadFrame('The frame is cut off');
  if (piece.length < bytes.length) throw new BadFrame('There are bytes after the frame');
  return decodeRecords(checkedBody(piece.frame));
}

/** The records of a captured connection: its greeting, if that was caught, then frames and keep-alives. */
export function decodeCapture(bytes: Buffer): Report[] {
  const reports: Report[] = [];
  const greeting = bytes[1] === IMEI_DIGITS ? readGreeting(bytes) : null;
  for (let rest = bytes.subarray(greeting?.length); rest.length > 0;) {
    const piece = readFrame(rest);
    if (!piece) throw new BadFrame('The frame is cut off');
    if (piece.kind === 'frame') reports.push(...decodeFrame(piece.frame));
    rest = rest.subarray(piece.length);
  }
  return reports;
}
