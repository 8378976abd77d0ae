import type { BlobPlace } from '../blob-file';

export const INDEX_FILES = { entries: 'streets.json', houses: 'houses.bin', numbers: 'numbers.bin' };

/** A street in one locality, a settlement, or a named place such as a landfill. */
export interface Entry {
  kind: 'street' | 'settlement' | 'landmark';
  name: string;
  /** The town, and for a landmark the address before it. */
  locality: string;
  center: [number, number];
  /** The terms of the name, as positions in `AddressIndex.terms`. */
  terms: number[];
  /** The terms of its towns and postcodes. */
  context: number[];
  /** Where its houses are in the houses file, as JSON. */
  houses?: BlobPlace;
  /** Where its sorted house numbers are in the numbers file, counted in 32-bit integers. */
  numbers?: BlobPlace;
}

export type House = [number: string, lon: number, lat: number, town: string, postcode: string];

export interface AddressIndex {
  numberFirst: boolean;
  terms: string[];
  entries: Entry[];
}
