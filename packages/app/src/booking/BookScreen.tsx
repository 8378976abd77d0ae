import { bookingApi, type BookingPage, NewBooking } from '@haulyard/core/booking/api';
import { dateIn } from '@haulyard/core/calendar/dates';
import { formatFor } from '@haulyard/core/company/format';
import { howToReach } from '@haulyard/core/company/reach';
import type { ApiError } from '@haulyard/core/contract/errors';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { call, newId, useApi, useNow } from '../api';
import { Form, FormError, SelectField, useForm } from '../forms';
import { AddressField, type AddressFieldProps } from '../maps/AddressField';
import { go, urlOf, useParams } from '../navigation';
import { Banner, optionsOf, QueryView, Section } from '../ui';
import { type BookingFormState, Checkout } from './Checkout';
import { DateChoice, SizeChoice } from './choices';
import { NextQuestion } from './NextQuestion';
import { Storefront } from './Storefront';

const Typed = NewBooking.omit({ total: true });

const useAddresses: NonNullable<AddressFieldProps['useSuggestions']> = (q) => {
  const { slug } = useParams<{ slug: string }>();
  return useApi(bookingApi.geocode, q ? { slug, q } : null, { keepPrevious: true, persist: false });
};

export function BookScreen(): ReactNode {
  const { slug } = useParams<{ slug: string }>();
  return (
    <QueryView query={useApi(bookingApi.page, { slug }, { persist: false })}>
      {(page) => (
        <Storefront
          hauler={page.hauler}
          title="Book a container"
          lead="Enter your address to see sizes, prices and dates."
        >
          <BookingForm slug={slug} page={page} />
        </Storefront>
      )}
    </QueryView>
  );
}

/** One page that grows: each answer brings the next question. */
function BookingForm({ slug, page }: { slug: string; page: BookingPage }): ReactNode {
  const { hauler, materials } = page;
  const format = formatFor(hauler);
  const today = dateIn(hauler.timezone, useNow());
  const queries = useQueryClient();
  const [key] = useState(newId);
  const form: BookingFormState = useForm(Typed, {
    values: { slug, key, material: materials[0], name: '', email: '', phone: '', acceptedTerms: '' },
    async onSubmit(typed): Promise<void> {
      const { prepayment } = await call(bookingApi.book, { ...typed, total: offer?.total ?? 0 }).catch(
        (error: ApiError) => {
          if (error.status === 409) void queries.invalidateQueries();
          throw error;
        },
      );
      go(urlOf(`/booking/${key}`, { next: prepayment === 'due' ? 'pay' : undefined }), { replace: true });
    },
  });
  const { place, material, size, requestedDate } = form.values;
  const asked =
    place?.lat != null && place.lon != null && material
      ? { slug, material, lat: place.lat, lon: place.lon }
      : null;
  const found = useApi(bookingApi.offers, asked, { persist: false, keepPrevious: true });
  const offer = asked && found.data?.offers.find((one) => one.size === size && one.dates.length > 0);

  return (
    <Form form={form}>
      <AddressField label="Delivery address" useSuggestions={useAddresses} {...form.field('place')} />
      <SelectField label="What goes in it" options={optionsOf(materials)} {...form.field('material')} />
      {asked && (
        <QueryView query={found}>
          {({ served, offers }) =>
            offers.some(({ dates }) => dates.length > 0) ? (
              <Section title="Size" description="Prices include delivery, pickup and tax.">
                <SizeChoice offers={offers} format={format} {...form.field('size')} value={offer?.size} />
              </Section>
            ) : (
              <Banner
                tone="amber"
                title={
                  served ? 'Nothing is available to book online' : 'This address is outside our booking area'
                }
              >
                We may still be able to help: {howToReach(hauler)}.
              </Banner>
            )
          }
        </QueryView>
      )}
      {offer && (
        <NextQuestion title="Delivery date">
          <DateChoice dates={offer.dates} today={today} format={format} {...form.field('requestedDate')} />
        </NextQuestion>
      )}
      {offer?.dates.includes(requestedDate ?? '') ? (
        <Checkout form={form} offer={offer} page={page} />
      ) : (
        <FormError form={form} />
      )}
    </Form>
  );
}
