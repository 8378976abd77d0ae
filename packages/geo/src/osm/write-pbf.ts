import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { BlobWriter } from '../blob-file';
import { UNITS_PER_DEGREE } from '../number-list';
import type { OsmElement, OsmNode, OsmRelation, OsmWay } from './elements';

const BLOCK_ELEMENTS = 8000;
const MEMBER_TYPES = { node: 0, way: 1, relation: 2 };

type Intern = (text: string) => number;

/** Writes an .osm.pbf file with the elements in the order given. Field numbers are those of osmformat.proto. */
export function writePbf(path: string, elements: Iterable<OsmElement>, compression = 1): void {
  const file = new BlobWriter(path);
  const writeBlock = (type: string, content: Uint8Array): void => {
    const blob = message((pbf) => {
      pbf.writeVarintField(2, content.length);
      pbf.writeBytesField(3, deflateSync(content, { level: compression }));
    });
    const header = message((pbf) => {
      pbf.writeStringField(1, type);
      pbf.writeVarintField(3, blob.length);
    });
    const length = Buffer.alloc(4);
    length.writeUInt32BE(header.length);
    file.add(Buffer.concat([length, header, blob]));
  };
  try {
    writeBlock(
      'OSMHeader',
      message((pbf) =>
        ['OsmSchema-V0.6', 'DenseNodes'].forEach((feature) => pbf.writeStringField(4, feature)),
      ),
    );
    let batch: OsmElement[] = [];
    for (const element of elements) {
      if (batch[0] && (batch.length === BLOCK_ELEMENTS || batch[0].type !== element.type)) {
        writeBlock('OSMData', encodeBlock(batch));
        batch = [];
      }
      batch.push(element);
    }
    if (batch.length > 0) writeBlock('OSMData', encodeBlock(batch));
  } finally {
    file.close();
  }
}

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function encodeBlock(batch: OsmElement[]): Uint8Array {
  const strings = new Map<string, number>();
  // Index 0 is kept free: it ends a node's tags.
  const intern: Intern = (text) => strings.get(text) ?? strings.set(text, strings.size + 1).size;
  const group = message((pbf) => {
    const nodes = batch.filter((element) => element.type === 'node');
    if (nodes.length > 0) pbf.writeMessage(2, () => writeNodes(pbf, nodes, intern), null);
    for (const element of batch) {
      if (element.type === 'node') continue;
      pbf.writeMessage(element.type === 'way' ? 3 : 4, () => writeWayOrRelation(pbf, element, intern), null);
    }
  });
  return message((pbf) => {
    pbf.writeMessage(1, () => ['', ...strings.keys()].forEach((text) => pbf.writeStringField(1, text)), null);
    pbf.writeBytesField(2, group);
  });
}

function writeNodes(pbf: PbfWriter, nodes: OsmNode[], intern: Intern): void {
  pbf.writePackedSVarint(1, deltas(nodes.map((node) => node.id)));
  pbf.writePackedSVarint(8, deltas(nodes.map((node) => Math.round(node.lat * UNITS_PER_DEGREE))));
  pbf.writePackedSVarint(9, deltas(nodes.map((node) => Math.round(node.lon * UNITS_PER_DEGREE))));
  const tags = nodes.flatMap((node) => [...tagsOf(node).flat().map(intern), 0]);
  pbf.writePackedVarint(10, tags);
}

function writeWayOrRelation(pbf: PbfWriter, element: OsmWay | OsmRelation, intern: Intern): void {
  const tags = tagsOf(element);
  pbf.writeVarintField(1, element.id);
  pbf.writePackedVarint(
    2,
    tags.map(([key]) => intern(key)),
  );
  pbf.writePackedVarint(
    3,
    tags.map(([, value]) => intern(value)),
  );
  if (element.type === 'way') return pbf.writePackedSVarint(8, deltas(element.refs));
  pbf.writePackedVarint(
    8,
    element.members.map((member) => intern(member.role)),
  );
  pbf.writePackedSVarint(9, deltas(element.members.map((member) => member.ref)));
  pbf.writePackedVarint(
    10,
    element.members.map((member) => MEMBER_TYPES[member.type]),
  );
}

function tagsOf({ tags }: OsmElement): [string, string][] {
  return tags ? Object.entries(tags).filter((tag): tag is [string, string] => tag[1] !== undefined) : [];
}

function deltas(values: number[]): number[] {
  return values.map((value, i) => value - (values[i - 1] ?? 0));
}
