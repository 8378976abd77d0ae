import { telUrl } from '@haulyard/core/company/reach';
import { type OrderDetail, ordersApi } from '@haulyard/core/orders/api';
import { jobName } from '@haulyard/core/orders/service';
import { WINDOW_NAMES } from '@haulyard/core/orders/window';
import { allowanceText } from '@haulyard/core/prices/terms';
import type { ReactNode } from 'react';
import { useApi, useFormat, useToday } from '../api';
import { History } from '../audit/History';
import { WorkInvoices } from '../billing/WorkInvoices';
import { BookingNote } from '../booking/BookingNote';
import { OrderThread } from '../messages/OrderThread';
import { urlOf, useParams } from '../navigation';
import { OrdersBestTruck } from '../planner/BestTruck';
import { TrackingLinkSection } from '../tracking/TrackingLinkSection';
import { Details, Link, Page, QueryView, Section, Stack, Text } from '../ui';
import { OfficeReports } from './OfficeReports';
import { OrderActions } from './OrderActions';
import { StatusBadge } from './StatusBadge';
import { Timeline } from './Timeline';

export function OrderScreen(): ReactNode {
  const query = useApi(ordersApi.get, { id: useParams<{ id: string }>().id });
  const { data } = query;
  return (
    <Page
      title={data ? `Order ${data.number}` : 'Order'}
      badge={data && <StatusBadge status={data.status} />}
    >
      <QueryView query={query}>
        {(order) => (
          <>
            <Stack>
              <Text variant="title">{jobName(order)}</Text>
              <OrderActions order={order} />
              <OrdersBestTruck order={order} />
            </Stack>
            <BookingNote order={order} />
            <Facts order={order} />
            <OfficeReports order={order} />
            <WorkInvoices orderId={order.id} />
            <TrackingLinkSection order={order} />
            <Section title="Timeline">
              <Timeline order={order} />
            </Section>
            <OrderThread order={order} />
            <History recordId={order.id} />
          </>
        )}
      </QueryView>
    </Page>
  );
}

function Facts({ order }: { order: OrderDetail }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const { site, quote, requestedDate: date } = order;
  return (
    <Details
      items={{
        Customer: <Link to={`/customers/${order.customerId}`}>{order.customerName}</Link>,
        Site: [site.label, site.address].filter(Boolean).join('\n'),
        When: `${format.day(date, today)} · ${WINDOW_NAMES[order.window]}`,
        Material: order.material,
        Truck: order.truckName && (
          <Link to={urlOf('/dispatch', { date })}>
            {order.truckName}
            {order.sequence ? `, stop ${order.sequence}` : ''}
          </Link>
        ),
        ETA: order.etaAt && !order.arrivedAt && format.time(order.etaAt),
        'Tip at': !order.ticket && order.facilityName,
        Container: order.containerCode && (
          <Link mono to={`/containers/${order.containerId}`}>
            {order.containerCode}
          </Link>
        ),
        Rental: order.rentalId && <Link to={`/rentals/${order.rentalId}`}>Open the rental</Link>,
        'PO number': order.poNumber && (
          <Text mono selectable>
            {order.poNumber}
          </Text>
        ),
        'Quoted price': quote ? (
          <Text>
            {format.money(quote.price)}
            <Text muted> · {allowanceText({ ...order, ...quote }, format)}</Text>
          </Text>
        ) : (
          <Text tone="amber">None was listed for this job</Text>
        ),
        'Site contact': site.contactName,
        'Contact phone': site.contactPhone && (
          <Link href={telUrl(site.contactPhone)}>{site.contactPhone}</Link>
        ),
        Gate: site.gateNotes,
        Placement: site.placementNotes,
        Notes: order.notes,
      }}
    />
  );
}
