import type { Truck } from '@haulyard/core/trucks/api';
import type { CompanyRow, Defaulted } from '../database/columns';

export interface TruckTables {
  trucks: Defaulted<Omit<Truck, 'name'>> & { name: string };
  truckDays: CompanyRow & { truckId: string; date: string; driverId: string | null };
}
