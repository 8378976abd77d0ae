import { accountsApi } from '@haulyard/core/accounts/api';
import { ROLE_NAMES } from '@haulyard/core/accounts/roles';
import type { InputOf } from '@haulyard/core/contract/endpoint';
import { ApiError } from '@haulyard/core/contract/errors';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { call, useApi, useSession } from '../api';
import { Form, PasswordField, SubmitButton, TextField, useForm } from '../forms';
import { Banner, Button, Link, List, ListRow, Stack, Text, toastError } from '../ui';
import { Doorway } from './Doorway';
import { enter } from './enter';
import { ServerScreen } from './ServerScreen';

async function signIn(credentials: InputOf<typeof accountsApi.signIn>): Promise<void> {
  try {
    await enter(await call(accountsApi.signIn, credentials));
  } catch (error) {
    const unreachable = error instanceof ApiError && (error.status === 0 || error.status >= 500);
    throw unreachable ? new Error("Can't sign in right now. Check your connection, then try again.") : error;
  }
}

export function SignInScreen(): ReactNode {
  return useSession().server ? <SignIn /> : <ServerScreen />;
}

function SignIn(): ReactNode {
  const welcome = useApi(accountsApi.welcome, {}).data;
  const form = useForm(accountsApi.signIn.input, {
    values: { email: '', password: '' },
    guard: false,
    onSubmit: signIn,
  });
  return (
    <Doorway
      title="Sign in"
      links={
        <>
          <Link to="/invite">I have an invite code</Link>
          {welcome?.hasCompany !== false && <Link to="/sign-up">Create a company</Link>}
          {Platform.OS !== 'web' && <Link to="/server">Change server</Link>}
        </>
      }
    >
      {welcome?.hasCompany === false && (
        <Banner action={<Button kind="main" title="Create a company" to="/sign-up" />}>
          This server is new.
        </Banner>
      )}
      <Form form={form}>
        <TextField label="Email" kind="email" input={{ autoComplete: 'username' }} {...form.field('email')} />
        <PasswordField label="Password" {...form.field('password')} />
        <SubmitButton form={form} title="Sign in" />
        <Link to="/forgot-password" muted>
          Forgot your password?
        </Link>
      </Form>
      {welcome && welcome.demoUsers.length > 0 && (
        <Stack gap={8}>
          <Text weight="medium" level={2}>
            Or look around the sample company
          </Text>
          <List>
            {welcome.demoUsers.map(({ role, name, email, password }) => (
              <ListRow
                key={email}
                title={ROLE_NAMES[role]}
                trailing={
                  <Text muted lines={1}>
                    {name}
                  </Text>
                }
                onPress={() => void signIn({ email, password }).catch(toastError)}
              />
            ))}
          </List>
        </Stack>
      )}
    </Doorway>
  );
}
