import { addDays } from '@haulyard/core/calendar/dates';
import { SERVICE_NAMES } from '@haulyard/core/orders/service';
import { WINDOW_NAMES } from '@haulyard/core/orders/window';
import { recurringApi, type RecurringService } from '@haulyard/core/recurring/api';
import { nextVisits, ON_HOLIDAY_NAMES, Timetable } from '@haulyard/core/recurring/visits';
import type { Rental } from '@haulyard/core/rentals/api';
import { trucksApi } from '@haulyard/core/trucks/api';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useApi, useFormat, useMe, useToday } from '../api';
import { SiteFields } from '../customers/CustomerField';
import { ChoiceField, DateField, FormDialog, SelectField, TextField } from '../forms';
import { sizeOptions } from '../records/fields';
import { dotted } from '../records/lists';
import { type EditForm, useRecordForm } from '../records/useEditForm';
import { Banner, Columns, Divider, optionsOf } from '../ui';
import { PatternFields } from './PatternFields';

const SERVICES = optionsOf({ swap: SERVICE_NAMES.swap, dumpAndReturn: SERVICE_NAMES.dumpAndReturn });

interface RecurringDialogProps {
  service?: RecurringService;
  /** What is known of a new one. */
  customerId?: string;
  rental?: Rental;
  onClose: () => void;
}

export function RecurringDialog({ service, customerId, rental, onClose }: RecurringDialogProps): ReactNode {
  const { sizes, materials } = useMe().company;
  const today = useToday();
  const trucks = useApi(trucksApi.list, {}).data?.filter(({ archived }) => !archived) ?? [];
  const job = {
    siteId: rental?.siteId,
    size: rental?.size,
    material: rental?.material ?? materials[0],
    poNumber: rental?.poNumber,
  };
  const form = useRecordForm(recurringApi, {
    values: service ?? {
      ...job,
      serviceType: 'swap',
      window: 'any',
      truckId: null,
      pattern: { kind: 'weekly', everyWeeks: 1, weekdays: [] },
      startsOn: addDays(today, 1),
      pauses: [],
      onHoliday: 'next',
    },
    done: service ? 'Service saved. Its coming orders follow.' : 'Recurring service started',
    onDone: onClose,
  });
  return (
    <FormDialog
      width={560}
      title={service ? 'Edit the recurring service' : 'New recurring service'}
      form={form}
      submit={service ? 'Save' : 'Start service'}
      onClose={onClose}
    >
      {form.changedMeanwhile}
      {!service && (
        <SiteFields
          customerId={customerId}
          {...(form as unknown as EditForm<typeof recurringApi.create>).field('siteId')}
        />
      )}
      <ChoiceField label="Service" options={SERVICES} {...form.field('serviceType')} />
      <Columns>
        <SelectField label="Size" options={sizeOptions(sizes)} {...form.field('size')} />
        <SelectField label="Material" options={optionsOf(materials)} {...form.field('material')} />
      </Columns>
      <Divider />
      <PatternFields form={form} />
      <Columns>
        <DateField label="Starts" {...form.field('startsOn')} />
        <DateField label="Ends" optional {...form.field('endsOn')} />
      </Columns>
      <Columns min={200}>
        <SelectField
          label="On a holiday"
          options={optionsOf(ON_HOLIDAY_NAMES)}
          {...form.field('onHoliday')}
        />
        <SelectField label="Window" options={optionsOf(WINDOW_NAMES)} {...form.field('window')} />
      </Columns>
      <Preview timetable={Timetable.safeParse({ ...form.values, endsOn: form.values.endsOn || null }).data} />
      <Divider />
      <Columns>
        <SelectField<string | null>
          label="Truck"
          options={[
            { value: null, label: 'Leave unassigned' },
            ...trucks.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          {...form.field('truckId')}
        />
        <TextField label="PO number" optional kind="code" {...form.field('poNumber')} />
      </Columns>
      <TextField label="Notes" optional {...form.field('notes')} />
    </FormDialog>
  );
}

function Preview({ timetable }: { timetable?: Timetable }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const holidays = useApi(recurringApi.holidays, {}).data ?? [];
  const days =
    timetable && nextVisits(timetable, holidays, today, 4).map(({ date }) => format.day(date, today));
  return (
    <Banner icon={CalendarDays} title="Next visits">
      {days ? dotted(...days) || 'None, with these dates.' : 'Fill in the timetable to see them.'}
    </Banner>
  );
}
