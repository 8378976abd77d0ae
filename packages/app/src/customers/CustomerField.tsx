import { customersApi } from '@haulyard/core/customers/api';
import { siteName } from '@haulyard/core/customers/site';
import { type ReactNode, useState } from 'react';
import { useApi, useDebounced } from '../api';
import { SelectField, type SelectFieldProps } from '../forms/SelectField';
import { dotted } from '../records/lists';
import { SiteDialog } from './SiteDialog';

type PickerProps = Omit<SelectFieldProps<string>, 'options'>;

/** One customer, found by the server as the person types. */
export function CustomerField({ except, ...field }: PickerProps & { except?: string }): ReactNode {
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed);
  const found = useApi(
    customersApi.list,
    { q: q.slice(0, 200) || undefined, limit: 20 },
    { keepPrevious: true, persist: !q },
  );
  const chosen = useApi(customersApi.get, field.value ? { id: field.value } : null).data;
  const options = (found.data?.items ?? [])
    .filter(({ id }) => id !== except)
    .map(({ id, name, phone, billingEmail }) => ({
      value: id,
      label: name,
      detail: dotted(phone, billingEmail),
    }));
  return (
    <SelectField
      valueLabel={chosen?.name}
      {...field}
      options={options}
      onSearch={setTyped}
      loading={found.isFetching || q !== typed}
    />
  );
}

interface SiteFieldsProps extends Pick<PickerProps, 'name' | 'value' | 'error'> {
  onChange: (siteId: string | null) => void;
  /** Leaves only the site to choose. */
  customerId?: string;
  onCustomer?: (customerId: string) => void;
}

/** A customer and then one of their sites, which can be added in place. */
export function SiteFields({ customerId: given, onCustomer, ...field }: SiteFieldsProps): ReactNode {
  const [customerId, setCustomerId] = useState(given);
  const [newAddress, setNewAddress] = useState<string>();
  const sites = useApi(customersApi.sites, customerId ? { customerId } : null);
  const options = (sites.data ?? [])
    .filter(({ archived }) => !archived)
    .map((site) => ({ value: site.id, label: siteName(site), detail: site.label && site.address }));
  const choose = (id: string): void => {
    setCustomerId(id);
    onCustomer?.(id);
    field.onChange(null);
  };
  return (
    <>
      {!given && (
        <CustomerField
          label="Customer"
          value={customerId}
          onChange={choose}
          {...(!customerId && { name: field.name, error: field.error && 'Choose a customer' })}
        />
      )}
      {customerId ? (
        <SelectField
          label="Site"
          {...field}
          options={options}
          loading={sites.isLoading}
          createLabel="New site"
          onCreate={setNewAddress}
        />
      ) : null}
      {customerId && newAddress !== undefined ? (
        <SiteDialog
          customerId={customerId}
          address={newAddress}
          onSaved={({ id }) => field.onChange(id)}
          onClose={() => setNewAddress(undefined)}
        />
      ) : null}
    </>
  );
}
