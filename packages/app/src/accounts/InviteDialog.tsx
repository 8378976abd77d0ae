import { type IssuedCode, usersApi } from '@haulyard/core/accounts/users-api';
import { trucksApi } from '@haulyard/core/trucks/api';
import { type ReactNode, useState } from 'react';
import { useApi } from '../api';
import { ChoiceField, FormDialog, SelectField, TextField, useApiForm } from '../forms';
import { CodeDialog } from './CodeDialog';
import { STAFF_ROLES, WHAT_A_ROLE_DOES } from './staff-roles';

/** Invites staff, or with `customerId` someone to that customer's portal. */
export function InviteDialog({
  customerId,
  onClose,
}: {
  customerId?: string;
  onClose: () => void;
}): ReactNode {
  const [made, setMade] = useState<{ name: string; issued: IssuedCode }>();
  const trucks =
    useApi(trucksApi.list, customerId ? null : {}).data?.filter(({ archived }) => !archived) ?? [];
  const truckId = trucks.length === 1 && !trucks[0]!.driverId ? trucks[0]!.id : null;
  const form = useApiForm(usersApi.invite, {
    values: { role: customerId ? 'customer' : 'driver', name: '', email: '', customerId, truckId },
    prepare: (values) => (values.role === 'driver' ? values : { ...values, truckId: null }),
    onDone: (issued, { name }) => setMade({ name, issued }),
  });
  if (made) return <CodeDialog kind="invite" {...made} onClose={onClose} />;

  const { role } = form.values;
  const truckOptions = [
    { value: null, label: 'No truck yet' },
    ...trucks.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <FormDialog
      title={customerId ? 'Invite to the portal' : 'Invite someone'}
      form={form}
      submit="Create invite"
      onClose={onClose}
    >
      <TextField label="Name" autoFocus {...form.field('name')} />
      <TextField
        label="Email"
        optional
        kind="email"
        hint="With or without it, you get a link and a code to pass on."
        {...form.field('email')}
      />
      {role && role !== 'customer' && (
        <ChoiceField
          label="Role"
          options={STAFF_ROLES}
          hint={WHAT_A_ROLE_DOES[role]}
          {...form.field('role')}
          value={role}
        />
      )}
      {role === 'driver' && trucks.length > 0 && (
        <SelectField<string | null> label="Truck" options={truckOptions} {...form.field('truckId')} />
      )}
    </FormDialog>
  );
}
