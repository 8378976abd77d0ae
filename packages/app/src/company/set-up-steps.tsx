import { companyApi, type SetUpSteps } from '@haulyard/core/company/api';
import type { ComponentType, ReactNode } from 'react';
import { InviteDialog } from '../accounts/InviteDialog';
import { useAction, useMe } from '../api';
import { AddContainersDialog, CountDialog } from '../containers/AddContainersDialog';
import { FormDialog, TextField, useApiForm } from '../forms';
import { AddressField } from '../maps';
import { FirstPricesDialog } from '../prices/FirstPricesDialog';
import { TruckDialog } from '../trucks/TruckDialog';
import { Button } from '../ui';

export interface Step {
  key: keyof SetUpSteps;
  title: string;
  why: string;
  action: string;
  Dialog: ComponentType<{ onClose: () => void }>;
  /** Where it is changed afterwards. */
  home: string;
  needsSizes?: boolean;
}

export const STEPS: Step[] = [
  {
    key: 'yard',
    title: 'Your yard',
    why: 'Where trucks start and empty containers are kept.',
    action: 'Set yard',
    Dialog: YardDialog,
    home: '/settings/company',
  },
  {
    key: 'prices',
    title: 'Sizes and prices',
    why: 'A few figures make your whole price list.',
    action: 'Set prices',
    Dialog: FirstPricesDialog,
    home: '/prices',
  },
  {
    key: 'truck',
    title: 'A truck',
    why: 'Each one gets a lane on the dispatch board.',
    action: 'Add truck',
    Dialog: TruckDialog,
    home: '/trucks',
  },
  {
    key: 'containers',
    title: 'Containers',
    why: 'A numbered range for each of your sizes.',
    action: 'Add containers',
    Dialog: ContainersDialog,
    home: '/containers',
    needsSizes: true,
  },
  {
    key: 'driver',
    title: 'A driver',
    why: 'They get a link that opens their route on a phone.',
    action: 'Invite driver',
    Dialog: InviteDialog,
    home: '/users',
  },
];

function YardDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { phone } = useMe().company;
  const form = useApiForm(companyApi.update, {
    values: { phone },
    prepare: (values) => ({ ...values, yard: values.yard ?? { address: '' } }),
    onDone: onClose,
  });
  return (
    <FormDialog title="Your yard" form={form} submit="Save yard" onClose={onClose}>
      <AddressField label="Yard address" autoFocus {...form.field('yard')} />
      <TextField
        label="Office phone"
        optional
        kind="phone"
        hint="Customers see it on tracking pages and invoices."
        {...form.field('phone')}
      />
    </FormDialog>
  );
}

function ContainersDialog({ onClose }: { onClose: () => void }): ReactNode {
  const update = useAction(companyApi.update);
  if (!useMe().company.numbersContainers) return <CountDialog onClose={onClose} />;
  const unnumbered = (
    <Button
      kind="quiet"
      title="Ours have no numbers"
      loading={update.pending}
      onPress={() => void update.run({ numbersContainers: false })}
    />
  );
  return <AddContainersDialog footer={unnumbered} onClose={onClose} />;
}
