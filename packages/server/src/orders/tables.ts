import type { Order } from '@haulyard/core/orders/api';
import type { OrderStatus } from '@haulyard/core/orders/lifecycle';
import type { Quote } from '@haulyard/core/prices/prices';
import type { Generated, Selectable } from 'kysely';
import type { CompanyRecord, CompanyRow, Defaulted, Json, Timestamp } from '../database/columns';

export interface OrderTables {
  orders: CompanyRecord &
    Pick<
      Order,
      | 'number'
      | 'customerId'
      | 'siteId'
      | 'rentalId'
      | 'serviceType'
      | 'size'
      | 'material'
      | 'requestedDate'
      | 'window'
      | 'status'
    > &
    Pick<Order, 'truckId' | 'sequence' | 'facilityId' | 'containerId' | 'etaSource' | 'createdBy'> &
    Defaulted<Pick<Order, 'poNumber' | 'notes' | 'version'>> &
    Record<'etaAt' | 'startedAt' | 'arrivedAt' | 'endedAt', Timestamp | null> & {
      askedFor: string;
      pinnedTo: string | null;
      plannedFacilityId: string | null;
      quote: Json<Quote> | null;
      createdAt: Timestamp;
    };
  orderDrivers: CompanyRow & { orderId: string; driverId: string };
  statusEvents: CompanyRow & {
    id: Generated<number>;
    orderId: string;
    from: OrderStatus | null;
    to: OrderStatus;
    reason: Generated<string>;
    byUserId: string | null;
    at: Timestamp;
  };
}

export type OrderRow = Selectable<OrderTables['orders']>;
