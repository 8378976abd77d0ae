import type { BookingSettings } from '@haulyard/core/booking/settings';
import type { CompanyRow, Timestamp } from '../database/columns';

export interface BookingTables {
  bookingSettings: CompanyRow & BookingSettings;
  bookings: CompanyRow & {
    orderId: string;
    keyHash: string;
    visitor: string;
    total: number;
    fuelPercent: string;
    acceptedTerms: string;
    payBy: Timestamp | null;
    paymentId: string | null;
    createdAt: Timestamp;
  };
}
