import { type Contact, customersApi } from '@haulyard/core/customers/api';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useAction, useApi } from '../api';
import { FormDialog, TextField } from '../forms';
import { dotted } from '../records/lists';
import { useRecordForm } from '../records/useEditForm';
import { Button, IconButton, List, ListRow, QueryView, Section, Text } from '../ui';

/** A customer's contacts, for the office and for the portal. */
export function Contacts({ customerId }: { customerId: string }): ReactNode {
  const contacts = useApi(customersApi.contacts, { customerId });
  const remove = useAction(customersApi.removeContact, { done: 'Contact removed' });
  const [open, setOpen] = useState<{ id?: string }>();
  const row = ({ id, name, email, phone }: Contact): ReactNode => (
    <ListRow
      key={id}
      title={name}
      subtitle={dotted(email, phone)}
      onPress={() => setOpen({ id })}
      actions={
        <IconButton
          icon={Trash}
          label={`Remove ${name}`}
          onPress={() =>
            void remove.run({ id }, { confirm: { title: `Remove ${name}?`, action: 'Remove', danger: true } })
          }
        />
      }
    />
  );
  return (
    <Section
      title="Contacts"
      actions={<Button icon={Plus} title="Add contact" onPress={() => setOpen({})} />}
    >
      <QueryView query={contacts}>
        {(rows) =>
          rows.length > 0 ? (
            <List>{rows.map(row)}</List>
          ) : (
            <Text muted>No contacts yet. Each one gets the tracking links.</Text>
          )
        }
      </QueryView>
      {open && (
        <ContactDialog
          customerId={customerId}
          contact={contacts.data?.find(({ id }) => id === open.id)}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Section>
  );
}

function ContactDialog({
  customerId,
  contact,
  onClose,
}: {
  customerId: string;
  contact?: Contact;
  onClose: () => void;
}): ReactNode {
  const values = contact ?? { customerId, name: '' };
  const form = useRecordForm(
    { create: customersApi.addContact, update: customersApi.updateContact },
    { values, done: 'Contact saved', onDone: onClose },
  );
  return (
    <FormDialog
      title={contact ? `Edit ${contact.name}` : 'Add a contact'}
      form={form}
      submit="Save"
      onClose={onClose}
    >
      {form.changedMeanwhile}
      <TextField label="Name" autoFocus {...form.field('name')} />
      <TextField label="Email" optional kind="email" {...form.field('email')} />
      <TextField label="Phone" optional kind="phone" {...form.field('phone')} />
    </FormDialog>
  );
}
