import { facilitiesApi, type Facility, FACILITY_KIND_NAMES } from '@haulyard/core/facilities/api';
import { WEEKDAY_NAMES } from '@haulyard/core/recurring/pattern';
import type { ReactNode } from 'react';
import { useMe } from '../api';
import { DecimalField, FormDialog, MoneyField, SelectField, TextField, TimeField } from '../forms';
import { AddressField } from '../maps';
import { ChipsField, FieldRow, pinned, placeField, WEEKDAY_OPTIONS } from '../records/fields';
import { type EditForm, useRecordForm } from '../records/useEditForm';
import { Columns, Divider, optionsOf, Stack } from '../ui';

type FacilityForm = EditForm<typeof facilitiesApi.update>;

export function FacilityDialog({
  facility,
  onClose,
}: {
  facility?: Facility;
  onClose: () => void;
}): ReactNode {
  const form = useRecordForm(facilitiesApi, {
    values: facility ?? { name: '', kind: 'landfill', address: '', rates: [], hours: [] },
    prepare: (values) =>
      pinned(values.kind === 'landfill' ? { ...values, diversionPct: null, coverPct: null } : values),
    done: facility ? 'Facility saved' : 'Facility added',
    onDone: onClose,
  });
  return (
    <FormDialog
      width={560}
      title={facility ? `Edit ${facility.name}` : 'Add a facility'}
      form={form}
      submit={facility ? 'Save' : 'Add facility'}
      onClose={onClose}
    >
      {form.changedMeanwhile}
      <Columns>
        <TextField label="Name" autoFocus {...form.field('name')} />
        <SelectField label="Kind" options={optionsOf(FACILITY_KIND_NAMES)} {...form.field('kind')} />
      </Columns>
      <AddressField label="Address" {...placeField(form)} />
      {form.values.kind !== 'landfill' && (
        <Columns>
          <DecimalField
            label="Diverted"
            optional
            suffix="%"
            hint="What it reports for mixed loads."
            {...form.field('diversionPct')}
          />
          <DecimalField
            label="Landfill cover"
            optional
            suffix="points"
            hint="The part of that used as daily cover."
            {...form.field('coverPct')}
          />
        </Columns>
      )}
      <Divider />
      <Rates form={form} />
      <Divider />
      <Hours form={form} />
    </FormDialog>
  );
}

function Rates({ form }: { form: FacilityForm }): ReactNode {
  const rates = form.values.rates ?? [];
  const taken = rates.map(({ material }) => material!);
  const materials = [...new Set([...useMe().company.materials, ...taken])];
  const rateFor = (material: string): (typeof rates)[number] =>
    rates[taken.indexOf(material)] ?? { material, minimum: 0 };
  return (
    <Stack>
      <ChipsField
        label="Materials it takes"
        hint={rates.length > 0 ? undefined : 'Choose none if it takes anything.'}
        options={optionsOf(materials)}
        value={taken}
        onChange={(chosen) => form.set('rates', chosen.map(rateFor))}
      />
      {taken.map((material, at) => (
        <FieldRow key={material} title={material}>
          <MoneyField
            hideLabel
            label={`${material}, a ton`}
            suffix="a ton"
            {...form.field(`rates[${at}].perTon`)}
          />
          <MoneyField
            hideLabel
            label={`${material}, minimum`}
            suffix="minimum"
            {...form.field(`rates[${at}].minimum`)}
          />
        </FieldRow>
      ))}
    </Stack>
  );
}

function Hours({ form }: { form: FacilityForm }): ReactNode {
  const hours = form.values.hours ?? [];
  const open = hours.map(({ weekday }) => weekday!);
  const hoursOn = (weekday: number): (typeof hours)[number] =>
    hours[open.indexOf(weekday)] ?? { opens: '07:00', closes: '17:00', ...hours[0], weekday };
  return (
    <Stack>
      <ChipsField
        label="Days it is open"
        hint={hours.length > 0 ? undefined : 'Choose none if it is always open.'}
        options={WEEKDAY_OPTIONS}
        value={open}
        onChange={(chosen) => form.set('hours', chosen.map(hoursOn))}
      />
      {open
        .map((weekday) => WEEKDAY_NAMES[weekday - 1]!)
        .map((day, at) => (
          <FieldRow key={day} title={day}>
            <TimeField hideLabel label={`${day}, opens`} {...form.field(`hours[${at}].opens`)} />
            <TimeField hideLabel label={`${day}, closes`} {...form.field(`hours[${at}].closes`)} />
          </FieldRow>
        ))}
    </Stack>
  );
}
