import { daysBetween } from '@haulyard/core/calendar/dates';
import { paymentsApi } from '@haulyard/core/payments/api';
import { LONGEST_DEBIT_DAYS, type Payment, paymentLabel } from '@haulyard/core/payments/payment';
import type { ReactNode } from 'react';
import { useAction, useFormat, useMe, useToday } from '../api';
import { Banner, Button, Row, Stack, Text } from '../ui';

/** For the office: money that is on its way, and the buttons that say whether it came. */
export function PendingPayment({
  payment,
  onReceived,
}: {
  payment: Payment;
  onReceived?: () => void;
}): ReactNode {
  const { money, date } = useFormat();
  const { country } = useMe().company;
  const settle = useAction(paymentsApi.settle);
  const { id } = payment;
  const isAnnounced = payment.source === 'bundled';
  const isLate = daysBetween(payment.date, useToday()) > LONGEST_DEBIT_DAYS;
  const tone = isAnnounced || isLate ? 'amber' : 'violet';
  const confirm = {
    title: 'Mark it as not received?',
    message: 'If the invoice is still unpaid, the customer is told.',
    action: 'Not received',
    danger: true,
  };
  return (
    <Banner tone={tone} title={`${paymentLabel(payment, country)}: ${money(payment.amount)} on its way`}>
      <Stack gap={8}>
        <Text tone={tone}>
          {isAnnounced
            ? `The customer said so on ${date(payment.date)}. It counts once you have the money.`
            : `Stripe has been collecting it since ${date(payment.date)}. A bank debit takes up to four business days.`}
        </Text>
        {(isAnnounced || isLate) && (
          <Row wrap>
            {isAnnounced && (
              <Button
                size="small"
                title="Mark received"
                loading={settle.pending}
                onPress={() =>
                  void settle.run({ id, received: true }, { done: 'Payment received', onDone: onReceived })
                }
              />
            )}
            <Button
              size="small"
              title="Not received"
              onPress={() => void settle.run({ id, received: false }, { confirm })}
            />
          </Row>
        )}
      </Stack>
    </Banner>
  );
}
