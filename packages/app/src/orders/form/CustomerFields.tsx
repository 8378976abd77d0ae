import type { Customer } from '@haulyard/core/customers/api';
import type { ReactNode } from 'react';
import { CustomerField } from '../../customers/CustomerField';
import { TextField } from '../../forms';
import { Banner, Button, Card, Columns, Row, Text } from '../../ui';
import type { OrderForm } from './order-form';

/** Picks a customer, or takes a new one down in place. */
export function CustomerFields({ form, customer }: { form: OrderForm; customer?: Customer }): ReactNode {
  function change(customerId: string | null, newCustomer: { name: string } | null): void {
    if (customerId && customerId === form.values.customerId) return;
    form.set('customerId', customerId);
    form.set('newCustomer', newCustomer);
    if (form.values.siteId) form.set('access', undefined);
    form.set('siteId', null);
    form.set('rentalId', null);
  }

  if (form.values.newCustomer)
    return (
      <Card padding={12}>
        <Row justify="space-between">
          <Text weight="semibold">New customer</Text>
          <Button
            kind="quiet"
            size="small"
            title="Choose an existing one"
            onPress={() => change(null, null)}
          />
        </Row>
        <TextField label="Customer name" autoFocus {...form.field('newCustomer.name')} />
        <Columns>
          <TextField label="Customer phone" optional kind="phone" {...form.field('newCustomer.phone')} />
          <TextField
            label="Billing email"
            optional
            kind="email"
            {...form.field('newCustomer.billingEmail')}
          />
        </Columns>
      </Card>
    );
  return (
    <>
      <CustomerField
        label="Customer"
        autoFocus={!form.values.customerId}
        {...form.field('customerId')}
        onChange={(id) => change(id, null)}
        createLabel="New customer"
        onCreate={(name) => change(null, { name })}
      />
      {customer?.creditHold && <Banner tone="amber">{customer.name} is on credit hold.</Banner>}
    </>
  );
}
