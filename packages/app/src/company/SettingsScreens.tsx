import { companyApi, type CompanySettings } from '@haulyard/core/company/api';
import type { Company } from '@haulyard/core/company/company';
import type { ReactNode } from 'react';
import { timezoneOptions } from '../accounts/regions';
import { useApi } from '../api';
import { ChoiceField, DecimalField, Form, IntegerField, SelectField, Switch, TextField } from '../forms';
import { AddressField } from '../maps';
import { ChipsField } from '../records/fields';
import { type EditForm, useEditForm } from '../records/useEditForm';
import { Banner, Columns, Divider, optionsOf, Page, QueryView } from '../ui';
import { MaterialsField, SizesField } from './ListFields';
import { LogoField } from './LogoField';

interface SettingsProps {
  title: string;
  fields: (keyof typeof CompanySettings.shape & keyof Company)[];
  children: (form: EditForm<typeof companyApi.update>, company: Company) => ReactNode;
}

function Settings(props: SettingsProps): ReactNode {
  return (
    <Page narrow title={props.title}>
      <QueryView query={useApi(companyApi.get, {})}>
        {(company) => <SettingsForm {...props} company={company} />}
      </QueryView>
    </Page>
  );
}

function SettingsForm({ company, fields, children }: SettingsProps & { company: Company }): ReactNode {
  const values = {
    version: company.version,
    ...Object.fromEntries(fields.map((name) => [name, company[name]])),
  };
  const form = useEditForm(companyApi.update, { values, done: 'Settings saved' });
  return (
    <Form form={form} submit="Save settings">
      {form.changedMeanwhile}
      {children(form, company)}
    </Form>
  );
}

export function CompanySettingsScreen(): ReactNode {
  return (
    <Settings
      title="Company"
      fields={['name', 'logoFileId', 'phone', 'email', 'address', 'yard', 'timezone']}
    >
      {(form, { country, timezone, currency }) => (
        <>
          <TextField label="Company name" {...form.field('name')} />
          <LogoField {...form.field('logoFileId')} />
          <Columns min={220}>
            <TextField
              label="Phone"
              optional
              kind="phone"
              hint="The number that customers call."
              {...form.field('phone')}
            />
            <TextField
              label="Email"
              optional
              kind="email"
              hint="Replies to your mail go here."
              {...form.field('email')}
            />
          </Columns>
          <TextField
            label="Postal address"
            optional
            multiline
            hint="Printed on invoices."
            {...form.field('address')}
          />
          <Divider />
          <AddressField
            label="Yard"
            hint="Where trucks start and empty containers are kept."
            {...form.field('yard')}
          />
          <Columns min={220}>
            <SelectField
              label="Time zone"
              options={timezoneOptions(country, timezone)}
              hint="“Today”, rent days and due dates follow it."
              {...form.field('timezone')}
            />
            <TextField
              label="Currency"
              disabled
              hint="Fixed at sign-up."
              value={currency}
              onChange={() => {}}
            />
          </Columns>
        </>
      )}
    </Settings>
  );
}

const TON_UNITS = optionsOf({ shortTon: 'Short ton, 2,000 lb', tonne: 'Tonne, 1,000 kg' });

export function HaulingSettingsScreen(): ReactNode {
  return (
    <Settings
      title="Sizes and materials"
      fields={[
        'sizes',
        'numbersContainers',
        'materials',
        'diversionMaterials',
        'tonUnit',
        'handlingMinutes',
        'tippingMinutes',
      ]}
    >
      {(form, company) => (
        <>
          <SizesField label="Container sizes" saved={company.sizes} {...form.field('sizes')} />
          <Switch
            label="Containers carry numbers"
            hint="Turn it off, and drivers are not asked for one: you keep a count of each size."
            {...form.field('numbersContainers')}
          />
          <Divider />
          <MaterialsField label="Materials" saved={company.materials} {...form.field('materials')} />
          <ChipsField
            label="Diversion materials"
            hint="Their tons count as kept out of landfill."
            options={optionsOf([
              ...new Set([...(form.values.materials ?? []), ...company.diversionMaterials]),
            ])}
            {...form.field('diversionMaterials')}
          />
          <Divider />
          <ChoiceField label="A ton is" options={TON_UNITS} {...form.field('tonUnit')} />
          {form.values.tonUnit !== company.tonUnit && (
            <Banner tone="amber">
              Prices and tipping rates keep their figures, which will then mean the new ton. Orders already
              booked keep the old one.
            </Banner>
          )}
          <Columns min={220}>
            <IntegerField
              label="A drop or a lift takes"
              suffix="min"
              hint="For ETAs and planned routes."
              {...form.field('handlingMinutes')}
            />
            <IntegerField label="Tipping takes" suffix="min" {...form.field('tippingMinutes')} />
          </Columns>
        </>
      )}
    </Settings>
  );
}

export function InvoicingSettingsScreen(): ReactNode {
  return (
    <Settings title="Tax and terms" fields={['taxRate', 'termsDays', 'autoSend']}>
      {(form) => (
        <>
          <Columns min={220}>
            <DecimalField
              label="Tax rate"
              suffix="%"
              hint="Unless a site has its own rates, or the customer is exempt."
              {...form.field('taxRate')}
            />
            <IntegerField
              label="Payment terms"
              suffix="days"
              hint="0 is due on receipt. A customer can have their own."
              {...form.field('termsDays')}
            />
          </Columns>
          <Switch
            label="Send invoices automatically"
            hint="Otherwise each waits in Billing for you to send."
            {...form.field('autoSend')}
          />
        </>
      )}
    </Settings>
  );
}
