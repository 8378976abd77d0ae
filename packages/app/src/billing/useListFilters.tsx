import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { CustomerField } from '../customers/CustomerField';
import { ExportButton } from '../exports/ExportButton';
import { SelectField } from '../forms';
import { useParams, useSetParams } from '../navigation';
import { Chip, IconButton, optionsOf, Spacer, Stack, useTheme } from '../ui';
import { Strip } from './Strip';

/** A list's status and customer, kept in the URL, with the controls that change them. */
export function useListFilters<Status extends string>(
  list: 'invoices' | 'payments',
  names: Partial<Record<Status, string>>,
): { filter: { status?: Status; customerId?: string }; isFiltered: boolean; controls: ReactNode } {
  const { wide } = useTheme();
  const setParams = useSetParams();
  const { customerId, ...params } = useParams();
  const statuses = optionsOf(names);
  const status = statuses.find(({ value }) => value === params.status)?.value;
  const options = [{ value: '', label: 'All' }, ...statuses];
  const choose = (value: string): void => setParams({ status: value || undefined });
  const controls = (
    <Strip gap={6}>
      {wide ? (
        options.map(({ value, label }) => (
          <Chip key={label} label={label} selected={value === (status ?? '')} onPress={() => choose(value)} />
        ))
      ) : (
        <SelectField
          hideLabel
          label="Status"
          width={132}
          options={options}
          value={status ?? ''}
          onChange={choose}
        />
      )}
      {wide && <Spacer />}
      <Stack grow={!wide}>
        <CustomerField
          hideLabel
          label="Filter by customer"
          placeholder="All customers"
          width={wide ? 240 : undefined}
          value={customerId}
          onChange={(id) => setParams({ customerId: id })}
        />
      </Stack>
      {customerId ? (
        <IconButton
          icon={X}
          label="Show all customers"
          onPress={() => setParams({ customerId: undefined })}
        />
      ) : null}
      <ExportButton list={list} filter={{ status, customerId } as object} />
    </Strip>
  );
  return { filter: { status, customerId }, isFiltered: Boolean(status ?? customerId), controls };
}
