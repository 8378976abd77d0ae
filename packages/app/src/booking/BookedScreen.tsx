import { bookingApi, type OwnBooking, type Prepayment } from '@haulyard/core/booking/api';
import { dateIn } from '@haulyard/core/calendar/dates';
import { formatFor } from '@haulyard/core/company/format';
import { howToReach } from '@haulyard/core/company/reach';
import type { OrderStatus } from '@haulyard/core/orders/lifecycle';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useAction, useApi, useNow } from '../api';
import { openHosted } from '../files';
import { useParams, useSetParams } from '../navigation';
import { StatusBadge } from '../orders/StatusBadge';
import { Badge, Banner, Button, Details, Link, QueryView, Text } from '../ui';
import { Storefront } from './Storefront';

const TITLES: Record<OrderStatus, string> = {
  requested: 'We have your booking',
  scheduled: 'Your date is confirmed',
  assigned: 'Your date is confirmed',
  enRoute: 'Your container is on the way',
  onSite: 'The truck is here',
  completed: 'Your container was delivered',
  failed: "We couldn't deliver your container",
  cancelled: 'This booking was cancelled',
};

const REASONS_TO_CALL: Partial<Record<OrderStatus, string>> = {
  completed: "When it's ready for pickup",
  failed: 'To arrange another visit',
  cancelled: 'If you still need a container',
};

const PAYMENTS: Record<Prepayment, ReactNode> = {
  notAsked: 'By invoice',
  due: <Badge tone="amber" label="Not paid" />,
  processing: <Badge tone="blue" label="Processing" />,
  paid: <Badge tone="green" label="Paid" />,
  refunded: <Badge label="Refunded" />,
};

export function BookedScreen(): ReactNode {
  const { code } = useParams<{ code: string }>();
  const booking = useApi(bookingApi.get, { key: code }, { persist: false, refetchInterval: 3000 });
  return <QueryView query={booking}>{(own) => <Receipt booking={own} />}</QueryView>;
}

function Receipt({ booking }: { booking: OwnBooking }): ReactNode {
  const { hauler, status, prepayment, payBy, trackingUrl } = booking;
  const format = formatFor(hauler);
  const today = dateIn(hauler.timezone, useNow());
  const waits = status === 'requested';
  return (
    <Storefront
      hauler={hauler}
      title={TITLES[status]}
      lead={waits ? "We'll email you when the date is confirmed." : undefined}
    >
      {booking.payable && waits && <Banner tone="amber">Pay by {format.time(payBy!)} to keep it.</Banner>}
      {booking.payable && <PayButton title={`Pay ${format.money(booking.total)}`} />}
      {trackingUrl && <Link href={trackingUrl}>Follow the truck on the map</Link>}
      <Details
        items={{
          Order: <Text mono>{booking.number}</Text>,
          Status: <StatusBadge status={status} />,
          Container: `${booking.size} yd, ${booking.material}`,
          Delivery: format.day(booking.requestedDate, today),
          Address: booking.address,
          Total: format.money(booking.total),
          Payment: PAYMENTS[status === 'completed' && prepayment === 'due' ? 'notAsked' : prepayment],
        }}
      />
      <Text muted>
        {REASONS_TO_CALL[status] ?? "To change it, or when it's ready for pickup"}, {howToReach(hauler)}.
      </Text>
    </Storefront>
  );
}

/** Straight after booking it presses itself, once, so that Back from the payment page lands here and stays. */
function PayButton({ title }: { title: string }): ReactNode {
  const { code, next } = useParams<{ code: string; next?: string }>();
  const setParams = useSetParams();
  const pay = useAction(bookingApi.pay, { onDone: ({ url }) => void openHosted(url) });
  const goOn = useEffectEvent(() => {
    setParams({ next: undefined });
    void pay.run({ key: code });
  });
  useEffect(() => {
    if (next === 'pay') goOn();
  }, [next]);
  return (
    <Button kind="main" title={title} loading={pay.pending} onPress={() => void pay.run({ key: code })} />
  );
}
