import type { PriceRow } from '@haulyard/core/prices/prices';
import type { Generated } from 'kysely';
import type { CompanyRecord } from '../database/columns';

export interface PriceTables {
  prices: CompanyRecord & PriceRow & { customerId: string | null; version: Generated<number> };
}
