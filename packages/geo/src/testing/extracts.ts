import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { OsmElement } from '../osm/elements';
import { readPbf } from '../osm/read-pbf';

export const EXTRACTS = ['us-md-pikesville', 'li-liechtenstein', 'it-milan'];

/** Real OpenStreetMap data is kept beside the checkout, never in it. */
export const extractPath = (file: string) =>
  fileURLToPath(new URL(`../../../../../shared/osm/${file}`, import.meta.url));

export const hasExtracts = existsSync(extractPath(''));

export async function elementsOf(path: string): Promise<OsmElement[]> {
  const blocks = [];
  for await (const block of readPbf(path)) blocks.push(block.elements);
  return blocks.flat();
}
