import { open } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
import type { Box } from '../geometry';
import { MapInputError } from '../map-input-error';
import type { OsmElement } from './elements';

// The limits of the format: https://wiki.openstreetmap.org/wiki/PBF_Format
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;

const FOREIGN = 'This is not an OpenStreetMap extract. Choose a file whose name ends in .osm.pbf.';
const CUT_OFF = 'The map file is cut off before its end. Download it again.';
const DAMAGED = 'The map file is damaged. Download it again.';

export interface PbfBlock {
  offset: number;
  /** How much of the file has been read, from 0 to 1. */
  share: number;
  /** The area that the file says it covers, in its first block. */
  box?: Box;
  elements: OsmElement[];
}

/** Reads the blocks of an .osm.pbf file in order. `wanted` lets a second pass skip blocks by their offset. */
export async function* readPbf(
  path: string,
  wanted = (_offset: number): boolean => true,
): AsyncGenerator<PbfBlock> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    let position = 0;
    const take = async (length: number): Promise<Buffer> => {
      if (position + length > size) throw new MapInputError(position <= 4 ? FOREIGN : CUT_OFF);
      const { buffer } = await file.read(Buffer.alloc(length), 0, length, position);
      position += length;
      return buffer;
    };
    do {
      const offset = position;
      const fault = offset === 0 ? FOREIGN : DAMAGED;
      if (offset > 0 && size - offset < 4) throw new MapInputError(CUT_OFF);
      const headerBytes = (await take(4)).readUInt32BE();
      if (headerBytes > MAX_HEADER_BYTES) throw new MapInputError(fault);
      const header = await take(headerBytes);
      const { type, bytes } = orFault(fault, () => readBlobHeader(header));
      const known = type === 'OSMHeader' || (type === 'OSMData' && offset > 0);
      if (!known || !(bytes > 0 && bytes <= MAX_BLOCK_BYTES)) throw new MapInputError(fault);
      if (!wanted(offset)) {
        position += bytes;
        continue;
      }
      const blob = await take(bytes);
      const content = orFault(DAMAGED, () =>
        type === 'OSMHeader'
          ? { box: readFileHeader(unpack(blob)), elements: [] }
          : { elements: parse(unpack(blob), {}) as OsmElement[] },
      );
      yield { offset, share: position / size, ...content };
    } while (position < size);
  } finally {
    await file.close();
  }
}

function orFault<T>(message: string, decode: () => T): T {
  try {
    return decode();
  } catch (cause) {
    throw cause instanceof MapInputError ? cause : new MapInputError(message, { cause });
  }
}

function readBlobHeader(bytes: Buffer): { type: string; bytes: number } {
  return new PbfReader(bytes).readFields(
    (field, header, pbf) => {
      if (field === 1) header.type = pbf.readString();
      if (field === 3) header.bytes = pbf.readVarint();
    },
    { type: '', bytes: 0 },
  );
}

function unpack(blob: Buffer): Buffer {
  let content: Buffer | undefined;
  new PbfReader(blob).readFields((field, _, pbf) => {
    if (field === 1) content = Buffer.from(pbf.readBytes());
    if (field === 3) content = inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOCK_BYTES });
    if (field > 3)
      throw new MapInputError('The map file uses an unusual compression. Save it with zlib, the default.');
  }, null);
  if (!content) throw new MapInputError(DAMAGED);
  return content;
}

function readFileHeader(bytes: Buffer): Box | undefined {
  let box: Box | undefined;
  new PbfReader(bytes).readFields((field, _, pbf) => {
    if (field === 1) {
      const sides = pbf.readMessage((side, all) => (all[side] = pbf.readSVarint() / 1e9), [0, 0, 0, 0, 0]);
      box = [sides[1]!, sides[4]!, sides[2]!, sides[3]!];
    }
    if (field === 4 && pbf.readString() === 'HistoricalInformation') {
      throw new MapInputError(
        'This file holds the edit history of a map. Choose an ordinary .osm.pbf extract.',
      );
    }
  }, null);
  return box;
}
