import type { OutputOf } from '@haulyard/core/contract/endpoint';
import { CalendarDate } from '@haulyard/core/contract/fields';
import { ordersApi } from '@haulyard/core/orders/api';
import type { Quote } from '@haulyard/core/prices/prices';
import { allowanceText } from '@haulyard/core/prices/terms';
import type { ReactNode } from 'react';
import { useApi, useFormat } from '../../api';
import { FormError } from '../../forms';
import { Button, Row, Stack, Text } from '../../ui';
import type { OrderDraft, OrderForm } from './order-form';

export function useQuote(draft: OrderDraft | null): OutputOf<typeof ordersApi.quote> | undefined {
  const requestedDate = CalendarDate.safeParse(draft?.requestedDate).data;
  const filled = Object.fromEntries(
    Object.entries({ ...draft, requestedDate }).filter(([, value]) => value != null),
  );
  return useApi(ordersApi.quote, ordersApi.quote.input.safeParse(filled).data ?? null, { persist: false })
    .data;
}

interface QuoteFooterProps {
  form: OrderForm;
  /** Null where the price list has none, and undefined until the job is known. */
  quote: Quote | null | undefined;
  submit: string;
}

/** The price stays in view beside the button, to be read out before the order is taken. */
export function QuoteFooter({ form, quote, submit }: QuoteFooterProps): ReactNode {
  const format = useFormat();
  const { price: agreed, serviceType } = form.values;
  const price = Number.isFinite(agreed) ? agreed : quote?.price;
  const unpriced = quote === null && price == null;
  const terms = quote && serviceType && allowanceText({ ...quote, serviceType }, format);
  return (
    <>
      <FormError form={form} />
      <Row gap={12} style={{ minHeight: 40 }}>
        <Stack gap={0} grow aria-live="polite">
          {price != null && <Text variant="heading">{format.money(price)}</Text>}
          <Text variant="caption" muted tone={unpriced ? 'amber' : undefined}>
            {unpriced
              ? 'No price is listed for this job. Agree one, or its invoice will wait for review.'
              : price == null
                ? 'The price shows here once the job is chosen.'
                : terms || 'Before tax'}
          </Text>
        </Stack>
        <Button kind="main" title={submit} loading={form.submitting} onPress={form.submit} />
      </Row>
    </>
  );
}
