import { customersApi, type Site } from '@haulyard/core/customers/api';
import type { ReactNode } from 'react';
import { FormDialog, TextField } from '../forms';
import { AddressField } from '../maps';
import { pinned, placeField } from '../records/fields';
import { useRecordForm } from '../records/useEditForm';
import { Columns } from '../ui';

interface SiteDialogProps {
  customerId: string;
  site?: Site;
  /** What a new site's address starts as. */
  address?: string;
  onSaved?: (site: Site) => void;
  onClose: () => void;
}

export function SiteDialog({ customerId, site, address = '', onSaved, onClose }: SiteDialogProps): ReactNode {
  const values = site ?? { customerId, address };
  const form = useRecordForm(
    { create: customersApi.addSite, update: customersApi.updateSite },
    {
      values,
      prepare: pinned,
      done: site ? 'Site saved' : 'Site added',
      onDone(saved) {
        onSaved?.(saved);
        onClose();
      },
    },
  );
  return (
    <FormDialog
      title={site ? 'Edit site' : 'Add a site'}
      form={form}
      submit={site ? 'Save' : 'Add site'}
      onClose={onClose}
    >
      {form.changedMeanwhile}
      <AddressField
        label="Address"
        autoFocus={!site}
        hint={site && 'Every order and container at this site follows a change.'}
        {...placeField(form)}
      />
      <TextField
        label="Site name"
        optional
        hint="Such as a project or a store number."
        {...form.field('label')}
      />
      <Columns>
        <TextField label="Site contact" optional {...form.field('contactName')} />
        <TextField label="Their phone" optional kind="phone" {...form.field('contactPhone')} />
      </Columns>
      <TextField label="Gate notes" optional multiline {...form.field('gateNotes')} />
      <TextField label="Placement notes" optional multiline {...form.field('placementNotes')} />
    </FormDialog>
  );
}
