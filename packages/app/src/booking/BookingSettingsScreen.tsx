import { bookingOfficeApi, HOLD_MINUTES } from '@haulyard/core/booking/api';
import type { BookingSettings } from '@haulyard/core/booking/settings';
import { METERS_PER_MILE } from '@haulyard/core/company/format';
import type { ReactNode } from 'react';
import { useApi, useFormat, useMe } from '../api';
import { CopyField } from '../files';
import { Form, IntegerField, Switch, TextField, useApiForm } from '../forms';
import { ChipsField, WEEKDAY_OPTIONS } from '../records/fields';
import { Badge, Banner, Card, Columns, Link, optionsOf, Page, QueryView, Stack } from '../ui';

export function BookingSettingsScreen(): ReactNode {
  const saved = useApi(bookingOfficeApi.settings, {});
  return (
    <Page
      narrow
      title="Online booking"
      badge={saved.data?.settings.enabled && <Badge tone="green" label="Open" />}
    >
      <QueryView query={saved}>
        {({ settings, url, takesCards, gaps }) => (
          <>
            {settings.enabled && (
              <Card>
                <CopyField label="Link for your website" value={url} />
                <Link href={url}>Open the booking page</Link>
              </Card>
            )}
            {gaps.length > 0 && (
              <Stack gap={8}>
                {gaps.map((gap) => (
                  <Banner key={gap} tone="amber">
                    {gap}
                  </Banner>
                ))}
              </Stack>
            )}
            <SettingsForm settings={settings} takesCards={takesCards} />
          </>
        )}
      </QueryView>
    </Page>
  );
}

function SettingsForm({
  settings,
  takesCards,
}: {
  settings: BookingSettings;
  takesCards: boolean;
}): ReactNode {
  const { company } = useMe();
  const [unit, meters] = useFormat().usesMiles ? ['miles', METERS_PER_MILE] : ['km', 1000];
  const form = useApiForm(bookingOfficeApi.saveSettings, {
    values: settings,
    done: 'Booking settings saved',
  });
  const radius = form.field('radiusMeters');
  return (
    <Form form={form} submit="Save">
      <Switch
        label="Take bookings online"
        hint="Each arrives on the board as requested, for a new customer, at your list prices."
        {...form.field('enabled')}
      />
      <TextField label="Page address" kind="url" prefix="/book/" {...form.field('slug')} />
      <Columns min={180}>
        <IntegerField
          label="Service area"
          suffix={unit}
          hint="From the yard, in a straight line"
          {...radius}
          value={radius.value && Math.round(radius.value / meters)}
          onChange={(distance) => radius.onChange(distance && Math.round(distance * meters))}
        />
        <IntegerField
          label="Daily capacity"
          suffix="orders"
          hint="Counts every order of the day"
          {...form.field('dailyLimit')}
        />
        <IntegerField
          label="Notice needed"
          suffix="days"
          hint="With 1, tomorrow is the earliest"
          {...form.field('leadDays')}
        />
      </Columns>
      <ChipsField label="Delivery days" options={WEEKDAY_OPTIONS} {...form.field('weekdays')} />
      <ChipsField label="Materials" options={optionsOf(company.materials)} {...form.field('materials')} />
      <TextField
        label="Terms"
        multiline
        input={{ style: { minHeight: 160 } }}
        hint="Each booking keeps the words that were accepted."
        {...form.field('terms')}
      />
      {takesCards ? (
        <Switch
          label="Ask for payment when booking"
          hint={`A booking that is neither paid nor confirmed within ${HOLD_MINUTES} minutes is cancelled.`}
          {...form.field('prepay')}
        />
      ) : (
        <Banner>
          Bookings are invoiced like any order. To take payment up front, connect Stripe under Integrations.
        </Banner>
      )}
    </Form>
  );
}
