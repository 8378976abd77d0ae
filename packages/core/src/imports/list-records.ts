import { toDecimal } from '../money/money';
import type { ImportKind } from './kinds';
import { readContainers } from './read-containers';
import { readCustomers } from './read-customers';
import { readOrders } from './read-orders';
import { readPrices } from './read-prices';
import { readTickets } from './read-tickets';
import type { Sheet } from './sheet';

const AMOUNTS = ['openingBalance', 'price', 'overagePerTon', 'dailyRent'];

const READERS: {
  [Kind in ImportKind]: (sheet: Sheet<Kind>) => { row: { sound: boolean }; siteRows?: unknown }[];
} = {
  customers: readCustomers,
  prices: (sheet) => readPrices(sheet).map(({ terms, ...price }) => ({ ...price, ...terms })),
  containers: readContainers,
  orders: readOrders,
  tickets: (sheet) => readTickets(sheet, sheet.currency === 'USD' ? 'shortTon' : 'tonne'),
};

/** What a file says, as plain data with decimal amounts, before it is set against any company's records. */
export function listRecords<Kind extends ImportKind>(sheet: Sheet<Kind>): Record<string, unknown>[] {
  return READERS[sheet.kind](sheet).flatMap(({ row, siteRows: _rows, ...fields }) => {
    const record: Record<string, unknown> = fields;
    for (const name of AMOUNTS)
      if (name in record) record[name] = toDecimal(record[name] as number, sheet.currency);
    return row.sound ? [record] : [];
  });
}
