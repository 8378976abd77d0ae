import type { OfferedPrice } from '@haulyard/core/prices/prices';
import type { RentalStatus } from '@haulyard/core/rentals/rental';
import type { Selectable } from 'kysely';
import type { CompanyRecord, Defaulted, DefaultJson, DefaultTimestamp } from '../database/columns';

export interface RentalTables {
  rentals: CompanyRecord &
    Defaulted<{ poNumber: string; includedDays: number; dailyRent: number; version: number }> & {
      customerId: string;
      siteId: string;
      size: number;
      material: string;
      status: RentalStatus;
      containerId: string | null;
      prices: DefaultJson<OfferedPrice[]>;
      startedOn: string | null;
      endedOn: string | null;
      createdAt: DefaultTimestamp;
    };
}

export type RentalRow = Selectable<RentalTables['rentals']>;
