import { invoicesApi } from '@haulyard/core/billing/api';
import type { Invoice } from '@haulyard/core/billing/invoice';
import { type ReactNode, useState } from 'react';
import { useAction } from '../api';
import { DecimalField, FormDialog, MoneyField, useApiForm } from '../forms';
import { Banner, Button, Columns, Row, Text } from '../ui';

const IF_ISSUED: Record<Invoice['reviews'][number]['kind'], string> = {
  price: 'Work without a price goes on waiting, in a draft of its own.',
  ticket: 'Any overage on a later ticket gets an invoice of its own.',
  dryRun: 'Dry-run fees that you have not waived are charged.',
  earlierRent: 'Rent from before a rental was entered is charged.',
};

/** What follows from issuing drafts that still wait for something. */
export function ifIssuedAnyway(reviews: Invoice['reviews']): string {
  return [...new Set(reviews.map(({ kind }) => IF_ISSUED[kind]))].join(' ');
}

/** What a draft waits for, each with the way to settle it. */
export function Reviews({ reviews }: Pick<Invoice, 'reviews'>): ReactNode {
  const decide = useAction(invoicesApi.decide);
  const [pricing, setPricing] = useState<string | null>(null);
  const remedy = ({ id, kind, orderId }: Invoice['reviews'][number]): ReactNode => {
    if (kind === 'price')
      return <Button size="small" title="Set price" onPress={() => setPricing(orderId)} />;
    if (kind === 'ticket') return <Button size="small" title="Add ticket" to={`/orders/${orderId}`} />;
    return (
      <Row gap={6}>
        <Button
          size="small"
          title="Waive"
          onPress={() => void decide.run({ id, charge: false }, { done: 'Waived' })}
        />
        <Button size="small" title="Charge" onPress={() => void decide.run({ id, charge: true })} />
      </Row>
    );
  };
  return (
    <>
      {reviews.map((review) => (
        <Banner
          key={review.id}
          tone="amber"
          title={review.orderNumber ? `Order ${review.orderNumber}` : undefined}
          action={remedy(review)}
        >
          {review.message}
        </Banner>
      ))}
      {pricing ? <PriceDialog orderId={pricing} onClose={() => setPricing(null)} /> : null}
    </>
  );
}

function PriceDialog({ orderId, onClose }: { orderId: string; onClose: () => void }): ReactNode {
  const outcome = { done: 'Order priced', onDone: onClose };
  const fromList = useAction(invoicesApi.priceOrder, outcome);
  const form = useApiForm(invoicesApi.priceOrder, {
    values: { orderId, price: { price: null, includedTons: '0', overagePerTon: 0 } },
    ...outcome,
  });
  return (
    <FormDialog title="Price this order" form={form} submit="Set price" onClose={onClose}>
      <MoneyField label="Price" autoFocus {...form.field('price.price')} />
      <Columns min={140}>
        <DecimalField label="Included tons" {...form.field('price.includedTons')} />
        <MoneyField label="Each ton over" {...form.field('price.overagePerTon')} />
      </Columns>
      <Row wrap justify="space-between">
        <Text muted>Added it to the price list since?</Text>
        <Button
          size="small"
          title="Use the price list"
          loading={fromList.pending}
          onPress={() => void fromList.run({ orderId })}
        />
      </Row>
    </FormDialog>
  );
}
