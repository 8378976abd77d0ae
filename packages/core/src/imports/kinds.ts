import { z } from 'zod';

export const ImportKind = z.enum(['customers', 'prices', 'containers', 'orders', 'tickets']);
export type ImportKind = z.infer<typeof ImportKind>;

export const IMPORT_KIND_NAMES: Record<ImportKind, string> = {
  customers: 'Customers',
  prices: 'Prices',
  containers: 'Containers',
  orders: 'Future orders',
  tickets: 'Facility tickets',
};

export const MAX_IMPORT_MB = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MB * 1024 * 1024;
export const MAX_COLUMNS = 200;

/** Orders are fewer, since nobody else can take an order while an import numbers its own. */
export const MAX_ROWS: Record<ImportKind, number> = {
  customers: 100_000,
  prices: 100_000,
  containers: 100_000,
  orders: 2000,
  tickets: 100_000,
};

export const TOO_LARGE = `The file is larger than the limit of ${MAX_IMPORT_MB} MB. Split it, and import each part.`;

/** A file that cannot be read at all. Its message names the cause and the fix. */
export class UnreadableFile extends Error {}
