import { accountsApi } from '@haulyard/core/accounts/api';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { signOut, useMe } from '../api';
import { Form, FormDialog, PasswordField, TextField, useApiForm } from '../forms';
import { Button, Columns, confirm, Section, useTheme } from '../ui';

export function ProfileSection(): ReactNode {
  const { name, phone, email } = useMe().user;
  const form = useApiForm(accountsApi.updateProfile, { values: { name, phone }, done: 'Details saved' });
  const [changingEmail, setChangingEmail] = useState(false);
  return (
    <Section
      title="Your details"
      description={`You sign in as ${email}.`}
      actions={<Button title="Change email" onPress={() => setChangingEmail(true)} />}
    >
      {changingEmail && <EmailDialog onClose={() => setChangingEmail(false)} />}
      <Form form={form} submit="Save details">
        <Columns min={220}>
          <TextField label="Name" {...form.field('name')} />
          <TextField label="Phone" optional kind="phone" {...form.field('phone')} />
        </Columns>
      </Form>
    </Section>
  );
}

function EmailDialog({ onClose }: { onClose: () => void }): ReactNode {
  const form = useApiForm(accountsApi.changeEmail, {
    values: { email: '', currentPassword: '' },
    guard: false,
    done: 'Email changed',
    onDone: onClose,
  });
  return (
    <FormDialog title="Change your email" form={form} submit="Save email" onClose={onClose}>
      <TextField
        label="New email"
        kind="email"
        autoFocus
        hint="You'll sign in with this."
        {...form.field('email')}
      />
      <PasswordField label="Your password" {...form.field('currentPassword')} />
    </FormDialog>
  );
}

export function PasswordSection(): ReactNode {
  const form = useApiForm(accountsApi.changePassword, {
    values: { currentPassword: '', password: '' },
    guard: false,
    done: 'Password changed',
  });
  return (
    <Section title="Password" description="Changing it signs you out everywhere else.">
      <Form form={form} submit="Change password">
        <Columns min={220}>
          <PasswordField label="Current password" {...form.field('currentPassword')} />
          <PasswordField
            label="New password"
            isNew
            hint="At least 8 characters"
            {...form.field('password')}
          />
        </Columns>
      </Form>
    </Section>
  );
}

/** With a `warning`, such as work that is still unsent, it asks first. */
export function SignOutButton({ warning, before }: { warning?: string; before?: () => unknown }): ReactNode {
  const { wide } = useTheme();
  const leave = async (): Promise<void> => {
    if (warning && !(await confirm({ title: 'Sign out?', message: warning, action: 'Sign out' }))) return;
    await before?.();
    await signOut();
  };
  return (
    <Button
      icon={LogOut}
      title="Sign out"
      onPress={() => void leave()}
      style={wide && { alignSelf: 'flex-start' }}
    />
  );
}
