import { CONTAINER_STATUS_NAMES, containersApi, type ListedContainer } from '@haulyard/core/containers/api';
import { movesApi } from '@haulyard/core/containers/moves-api';
import { trucksApi } from '@haulyard/core/trucks/api';
import type { ReactNode } from 'react';
import { useApi, useMe } from '../api';
import { SiteFields } from '../customers/CustomerField';
import { FormDialog, SelectField, TextField } from '../forms';
import { sizeOptions } from '../records/fields';
import { useEditForm } from '../records/useEditForm';
import { Columns, optionsOf, Text } from '../ui';

interface ContainerDialogProps {
  container: ListedContainer;
  onClose: () => void;
}

export function EditContainerDialog({
  container: { id, version, code, size, notes },
  onClose,
}: ContainerDialogProps): ReactNode {
  const { sizes } = useMe().company;
  const form = useEditForm(containersApi.update, {
    values: { id, version, code, size, notes },
    done: 'Container saved',
    onDone: onClose,
  });
  return (
    <FormDialog title={`Edit container ${code}`} form={form} submit="Save" onClose={onClose}>
      {form.changedMeanwhile}
      <Columns>
        <TextField label="Number" kind="code" {...form.field('code')} />
        <SelectField
          label="Size"
          options={sizeOptions(sizes)}
          valueLabel={`${size} yd`}
          {...form.field('size')}
        />
      </Columns>
      <TextField label="Notes" optional multiline {...form.field('notes')} />
    </FormDialog>
  );
}

export function CorrectPlaceDialog({
  container: { id, version, code, status, site },
  onClose,
}: ContainerDialogProps): ReactNode {
  const trucks = useApi(trucksApi.list, {}).data?.filter(({ archived }) => !archived) ?? [];
  const form = useEditForm(movesApi.correct, {
    values: { id, version, status },
    done: 'Container moved',
    onDone: onClose,
  });
  return (
    <FormDialog title={`Where is ${code}?`} form={form} submit="Save" onClose={onClose}>
      {form.changedMeanwhile}
      <SelectField label="Status" options={optionsOf(CONTAINER_STATUS_NAMES)} {...form.field('status')} />
      {form.values.status === 'deployed' && <SiteFields {...form.field('siteId')} />}
      {form.values.status === 'inTransit' && (
        <SelectField
          label="Truck"
          options={trucks.map((truck) => ({ value: truck.id, label: truck.name }))}
          {...form.field('truckId')}
        />
      )}
      <Text muted>
        This corrects the records and bills nothing.
        {site && ` A rental to ${site.customerName} goes on until its pickup.`}
      </Text>
    </FormDialog>
  );
}
