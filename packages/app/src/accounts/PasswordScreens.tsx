import { accountsApi } from '@haulyard/core/accounts/api';
import { type ReactNode, useState } from 'react';
import { useApi } from '../api';
import { Form, PasswordField, SubmitButton, TextField, useApiForm } from '../forms';
import { useParams } from '../navigation';
import { Banner, Link, Text } from '../ui';
import { Doorway } from './Doorway';
import { enter } from './enter';

export function ForgotPasswordScreen(): ReactNode {
  const welcome = useApi(accountsApi.welcome, {}).data;
  const [askedFor, setAskedFor] = useState<string>();
  const form = useApiForm(accountsApi.forgotPassword, {
    values: { email: '' },
    guard: false,
    onDone: (_, { email }) => setAskedFor(email),
  });
  return (
    <Doorway title="Reset your password" links={<Link to="/sign-in">Back to sign in</Link>}>
      {welcome?.sendsMail === false ? (
        <Text>
          This server sends no mail. Ask an admin at your hauler for a reset link. If you are the admin,
          whoever runs the server can reset your password from its command line.
        </Text>
      ) : askedFor ? (
        <Banner tone="green" title="Check your mail">
          If {askedFor} has an account, a reset link is on its way.
        </Banner>
      ) : (
        <Form form={form}>
          <TextField label="Email" kind="email" input={{ autoComplete: 'email' }} {...form.field('email')} />
          <SubmitButton form={form} title="Send reset link" />
        </Form>
      )}
    </Doorway>
  );
}

export function ResetPasswordScreen(): ReactNode {
  const { code } = useParams<{ code: string }>();
  const form = useApiForm(accountsApi.resetPassword, {
    values: { code, password: '' },
    guard: false,
    onDone: enter,
  });
  return (
    <Doorway
      title="Choose a new password"
      lead="This signs you out everywhere else."
      links={<Link to="/">Cancel</Link>}
    >
      <Form form={form}>
        <PasswordField label="New password" isNew hint="At least 8 characters" {...form.field('password')} />
        <SubmitButton form={form} title="Save password" />
      </Form>
    </Doorway>
  );
}
