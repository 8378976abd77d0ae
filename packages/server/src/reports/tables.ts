import type { ReportSettings } from '@haulyard/core/reports/settings';
import type { Measure } from '@haulyard/core/reports/sums';
import type { CompanyRow, Json, Timestamp } from '../database/columns';

interface Counted extends CompanyRow, Record<Measure, number> {
  date: string;
  position: number;
  size: number | null;
  truckId: string | null;
  driverId: string | null;
  failReason: string | null;
  material: string | null;
  facilityId: string | null;
}

export interface ReportTables {
  reportSettings: CompanyRow & { settings: Json<Omit<ReportSettings, 'hourlyCost'>> };
  reportWork: Counted & {
    customerId: string;
    siteId: string | null;
    orderId: string | null;
    invoiceId: string | null;
  };
  reportDays: Counted & { summedBy: 'size' | 'truck' | 'driver' | 'reason' | 'load' };
  reportZones: CompanyRow & { timezone: string };
  reportMarks: CompanyRow & { date: string | null; at: Timestamp | null };
}
