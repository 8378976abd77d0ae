import { bookingOfficeApi, type Prepayment } from '@haulyard/core/booking/api';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactNode, useState } from 'react';
import { useApi, useFormat } from '../api';
import { Banner, Button, Dialog, Text } from '../ui';

/** On the office's order detail: that it was booked online, on what terms, and whether it is paid. */
export function BookingNote({ order }: { order: { id: string; createdBy: string | null } }): ReactNode {
  const format = useFormat();
  const [reading, setReading] = useState(false);
  const booking = useApi(bookingOfficeApi.ofOrder, order.createdBy ? null : { id: order.id }).data?.booking;
  if (!booking) return null;

  const total = format.money(booking.total);
  const money: Record<Prepayment, string> = {
    notAsked: `Quoted ${total} with pickup and tax.`,
    due: `The prepayment of ${total} has not been made.`,
    processing: `The prepayment of ${total} is processing.`,
    paid: `Prepaid ${total}.`,
    refunded: `The prepayment of ${total} was refunded.`,
  };
  return (
    <>
      <Banner
        icon={Globe}
        tone={booking.prepayment === 'due' ? 'amber' : 'neutral'}
        title="Booked online"
        action={<Button size="small" title="Terms" onPress={() => setReading(true)} />}
      >
        {money[booking.prepayment]}
      </Banner>
      {reading && (
        <Dialog title={`Accepted ${format.dateTime(booking.createdAt)}`} onClose={() => setReading(false)}>
          <Text selectable>{booking.acceptedTerms}</Text>
        </Dialog>
      )}
    </>
  );
}
