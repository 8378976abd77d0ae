import { ROLE_NAMES } from '@haulyard/core/accounts/roles';
import { type Invite, type User, usersApi } from '@haulyard/core/accounts/users-api';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { useAction, useApi, useFormat, useMe } from '../api';
import { ChoiceField, FormDialog, TextField, useApiForm } from '../forms';
import { Badge, Button, Menu, type MenuItem, QueryView, Section, Table, Text } from '../ui';
import { CodeDialog, type CodeDialogProps } from './CodeDialog';
import { InviteDialog } from './InviteDialog';
import { STAFF_ROLES, WHAT_A_ROLE_DOES } from './staff-roles';

type Person = User | Invite;

/** A customer's portal users with their Invite button, for the customer's page and for the portal. */
export function PortalUsers({
  customerId,
  title = 'Portal users',
}: {
  customerId: string;
  title?: string;
}): ReactNode {
  const [inviting, setInviting] = useState(false);
  return (
    <Section
      title={title}
      actions={<Button icon={UserPlus} title="Invite" onPress={() => setInviting(true)} />}
    >
      <People customerId={customerId} />
      {inviting && <InviteDialog customerId={customerId} onClose={() => setInviting(false)} />}
    </Section>
  );
}

/** Users and open invites: the staff's, or one customer's. */
export function People({ customerId, fill }: { customerId?: string; fill?: boolean }): ReactNode {
  const me = useMe().user;
  const format = useFormat();
  const people = useApi(usersApi.list, { customerId });
  const update = useAction(usersApi.update);
  const revoke = useAction(usersApi.revokeInvite, { done: 'Invite withdrawn' });
  const resetLink = useAction(usersApi.resetLink);
  const [editing, setEditing] = useState<User>();
  const [reset, setReset] = useState<Pick<CodeDialogProps, 'name' | 'issued'>>();

  function actionsFor(person: Person): (MenuItem | false)[] {
    const { id, name } = person;
    if (!('active' in person))
      return [{ label: 'Withdraw invite', danger: true, onPress: () => void revoke.run({ id }) }];
    if (me.role !== 'admin') return [];
    const question = {
      title: `Deactivate ${name}?`,
      message: "They're signed out at once. Their past work stays on record.",
      action: 'Deactivate',
      danger: true,
    };
    return [
      { label: 'Edit', onPress: () => setEditing(person) },
      person.active &&
        person.role !== 'admin' && {
          label: 'Make a reset link',
          onPress: () => void resetLink.run({ id }, { onDone: (issued) => setReset({ name, issued }) }),
        },
      person.active &&
        id !== me.id && {
          label: 'Deactivate',
          danger: true,
          onPress: () =>
            void update.run({ id, active: false }, { confirm: question, done: `${name} is deactivated` }),
        },
      !person.active && {
        label: 'Reactivate',
        onPress: () => void update.run({ id, active: true }, { done: `${name} can sign in again` }),
      },
    ];
  }

  const status = (person: Person): ReactNode =>
    'active' in person ? (
      <Badge label={person.active ? 'Active' : 'Deactivated'} tone={person.active ? 'green' : 'neutral'} />
    ) : (
      <Badge label="Invited" tone="blue" />
    );
  const contact = (person: Person): string =>
    person.email ?? ('expiresAt' in person ? `Invite open until ${format.date(person.expiresAt)}` : '');

  return (
    <>
      <QueryView query={people}>
        {({ users, invites }) => (
          <Table<Person>
            fill={fill}
            label="Users"
            rows={[...users, ...invites]}
            columns={[
              {
                title: 'Name',
                flex: 2,
                cell: ({ id, name }) => (id === me.id ? `${name} (you)` : name),
                sortBy: ({ name }) => name,
              },
              !customerId && {
                title: 'Role',
                cell: ({ role }) => ROLE_NAMES[role],
                sortBy: ({ role }) => role,
              },
              { title: 'Email', flex: 2, muted: true, cell: contact },
              !customerId && {
                title: 'Phone',
                muted: true,
                cell: (person) => ('phone' in person ? person.phone : ''),
              },
              { title: 'Status', width: 120, cell: status },
            ]}
            phone={(person) => ({
              title: person.name,
              subtitle: customerId ? contact(person) : `${ROLE_NAMES[person.role]} · ${contact(person)}`,
              trailing: status(person),
            })}
            actions={(person) => <Menu label={`Actions for ${person.name}`} items={actionsFor(person)} />}
            empty={<Text muted>Nobody can sign in yet. Invite someone to order, track and pay online.</Text>}
          />
        )}
      </QueryView>
      {editing && <EditUser user={editing} onClose={() => setEditing(undefined)} />}
      {reset && <CodeDialog kind="reset" {...reset} onClose={() => setReset(undefined)} />}
    </>
  );
}

function EditUser({
  user: { id, name, phone, role },
  onClose,
}: {
  user: User;
  onClose: () => void;
}): ReactNode {
  const form = useApiForm(usersApi.update, {
    values: { id, name, phone, role: role === 'customer' ? undefined : role },
    done: 'User saved',
    onDone: onClose,
  });
  const chosen = form.values.role;
  return (
    <FormDialog title={`Edit ${name}`} form={form} submit="Save" onClose={onClose}>
      <TextField label="Name" autoFocus {...form.field('name')} />
      <TextField label="Phone" optional kind="phone" {...form.field('phone')} />
      {chosen && (
        <ChoiceField
          label="Role"
          options={STAFF_ROLES}
          hint={WHAT_A_ROLE_DOES[chosen]}
          {...form.field('role')}
        />
      )}
    </FormDialog>
  );
}
