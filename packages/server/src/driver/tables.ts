import type { CompanyRow, Timestamp } from '../database/columns';

export interface DriverTables {
  shifts: CompanyRow & {
    id: string;
    userId: string;
    truckId: string;
    startedAt: Timestamp;
    endedAt: Timestamp | null;
  };
}
