import type { BookingPage, NewBooking, Offer } from '@haulyard/core/booking/api';
import { formatFor } from '@haulyard/core/company/format';
import type { ReactNode } from 'react';
import { Checkbox, type Draft, type FormState, SubmitButton, TextField } from '../forms';
import { Card, Divider, Row, Section, Stack, Text } from '../ui';
import { NextQuestion } from './NextQuestion';

export type BookingFormState = FormState<Draft<Omit<NewBooking, 'total'>>>;

/** The last part of the booking form: who is booking, what they agree to, and what it comes to. */
export function Checkout({
  form,
  offer,
  page,
}: {
  form: BookingFormState;
  offer: Offer;
  page: BookingPage;
}): ReactNode {
  const { money, date } = formatFor(page.hauler);
  const terms = form.field('acceptedTerms');
  const lines = Object.entries({
    'Delivery and pickup': offer.price,
    'Fuel surcharge': offer.fuel,
    Tax: offer.tax,
  });
  return (
    <>
      <NextQuestion title="Your details">
        <TextField label="Name" input={{ autoComplete: 'name' }} {...form.field('name')} />
        <TextField label="Email" kind="email" input={{ autoComplete: 'email' }} {...form.field('email')} />
        <TextField label="Phone" kind="phone" input={{ autoComplete: 'tel' }} {...form.field('phone')} />
        <TextField
          label="Where to put it"
          optional
          placeholder="Left side of the driveway"
          {...form.field('placementNotes')}
        />
      </NextQuestion>
      <Section title="Terms">
        <Stack gap={6}>
          {page.terms.split(/\n+/).map((line, at) => (
            <Text key={at} muted>
              {line}
            </Text>
          ))}
        </Stack>
        <Checkbox
          label="I accept these terms"
          value={terms.value === page.terms}
          onChange={(accepted) => terms.onChange(accepted ? page.terms : '')}
        />
      </Section>
      <Card gap={8} role="group" aria-label="Price">
        <Text weight="medium">
          {offer.size} yd container, delivered {date(form.values.requestedDate!)}
        </Text>
        {lines.map(
          ([label, amount]) =>
            amount > 0 && (
              <Row key={label} justify="space-between">
                <Text muted>{label}</Text>
                <Text>{money(amount)}</Text>
              </Row>
            ),
        )}
        <Divider />
        <Row justify="space-between">
          <Text variant="heading">Total</Text>
          <Text variant="heading">{money(offer.total)}</Text>
        </Row>
        {!page.prepay && (
          <Text variant="caption" muted>
            Nothing to pay now. We invoice you as the work is done.
          </Text>
        )}
      </Card>
      <SubmitButton form={form} title={page.prepay ? `Book and pay ${money(offer.total)}` : 'Book'} />
    </>
  );
}
