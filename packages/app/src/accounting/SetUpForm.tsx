import { accountingApi, type Connection, type SetUpChoices } from '@haulyard/core/accounting/api';
import { ITEM_NAMES, ItemKind } from '@haulyard/core/accounting/settings';
import { type ReactNode, useState } from 'react';
import { useApi, useToday } from '../api';
import { DateField, Form, SelectField, useApiForm } from '../forms';
import { Link, type Option, QueryView, Section } from '../ui';

type Saved = Pick<Connection, 'settings'>;

const optionsFrom = (named: SetUpChoices['items']): Option<string | null>[] =>
  named.map(({ id, name }) => ({ value: id, label: name }));

export function SetUpForm({ settings }: Saved): ReactNode {
  const choices = useApi(accountingApi.choices, {}, { persist: false });
  return (
    <Section title="Where sales go">
      <QueryView query={choices}>{(offered) => <Fields {...offered} settings={settings} />}</QueryView>
    </Section>
  );
}

function Fields({ settings, accounts, items, taxCodes, taxStyle }: SetUpChoices & Saved): ReactNode {
  const today = useToday();
  const [showsItems, setShowsItems] = useState(settings !== null);
  const form = useApiForm(accountingApi.setUp, {
    values: settings ?? {
      startsOn: today,
      items: {},
      incomeAccountId: accounts.length === 1 ? accounts[0]!.id : null,
    },
    done: settings ? 'Set-up saved' : 'QuickBooks is syncing',
  });
  return (
    <Form form={form} submit={settings ? 'Save' : 'Start syncing'}>
      <SelectField
        label="Income account"
        hint="Haulyard adds items such as Haul and Overage under it, unless you choose your own."
        options={optionsFrom(accounts)}
        {...form.field('incomeAccountId')}
      />
      {showsItems ? (
        ItemKind.options.map((kind) => {
          const field = form.field(`items.${kind}`);
          const ours = { value: '', label: `An item named ${ITEM_NAMES[kind]}` };
          return (
            <SelectField
              key={kind}
              label={ITEM_NAMES[kind]}
              options={[ours, ...optionsFrom(items)]}
              {...field}
              value={field.value ?? ''}
              onChange={(id) => field.onChange(id || null)}
            />
          );
        })
      ) : (
        <Link onPress={() => setShowsItems(true)}>Choose my own items</Link>
      )}
      {taxStyle !== 'off' && (
        <SelectField
          label="Tax code"
          hint="For invoices that have sales tax."
          options={optionsFrom(taxCodes)}
          {...form.field('taxCodeId')}
        />
      )}
      {taxStyle === 'byLine' && (
        <SelectField
          label="Code for untaxed lines"
          options={optionsFrom(taxCodes)}
          {...form.field('exemptCodeId')}
        />
      )}
      <DateField
        label="Send invoices and payments from"
        hint="Earlier ones are taken to be in QuickBooks already."
        {...form.field('startsOn')}
      />
    </Form>
  );
}
