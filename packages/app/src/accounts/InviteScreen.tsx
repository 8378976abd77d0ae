import { accountsApi } from '@haulyard/core/accounts/api';
import type { Role } from '@haulyard/core/accounts/roles';
import type { OutputOf } from '@haulyard/core/contract/endpoint';
import type { ReactNode } from 'react';
import { useApi, useSession } from '../api';
import { Form, PasswordField, SubmitButton, TextField, useApiForm } from '../forms';
import { useParams, useSetParams } from '../navigation';
import { Banner, Link, Loading } from '../ui';
import { Doorway } from './Doorway';
import { enter } from './enter';
import { ServerScreen } from './ServerScreen';

const INVITED: Record<Role, string> = {
  admin: "You're invited as an admin.",
  dispatcher: "You're invited as a dispatcher.",
  driver: "You're invited as a driver.",
  customer: 'Order containers, follow the truck and pay invoices online.',
};

export function InviteScreen(): ReactNode {
  const { server, me } = useSession();
  const { code } = useParams();
  const invite = useApi(accountsApi.readInvite, code && server ? { code } : null, { persist: false });
  if (!server) return <ServerScreen />;

  const links = <Link to="/">{me ? `Stay signed in as ${me.user.name}` : 'Back to sign in'}</Link>;
  if (code && invite.data) {
    return (
      <Doorway title={`Join ${invite.data.companyName}`} lead={INVITED[invite.data.role]} links={links}>
        <Accept code={code} invite={invite.data} />
      </Doorway>
    );
  }
  return (
    <Doorway title="Accept an invite" lead="Enter the code that the office gave you." links={links}>
      {invite.error && <Banner tone="red">{invite.error.message}</Banner>}
      {code && !invite.error ? <Loading /> : <EnterCode onRetry={invite.refetch} />}
    </Doorway>
  );
}

function EnterCode({ onRetry }: { onRetry: () => unknown }): ReactNode {
  const setParams = useSetParams();
  const before = useParams().code;
  const form = useApiForm(accountsApi.readInvite, {
    values: { code: before ?? '' },
    guard: false,
    onDone: (_, { code }) => (code === before ? onRetry() : setParams({ code })),
  });
  return (
    <Form form={form}>
      <TextField label="Invite code" kind="code" {...form.field('code')} />
      <SubmitButton form={form} title="Continue" />
    </Form>
  );
}

function Accept({
  code,
  invite,
}: {
  code: string;
  invite: OutputOf<typeof accountsApi.readInvite>;
}): ReactNode {
  const form = useApiForm(accountsApi.acceptInvite, {
    values: { code, name: invite.name, email: invite.email ?? '', password: '' },
    guard: false,
    onDone: enter,
  });
  return (
    <Form form={form}>
      <TextField label="Your name" input={{ autoComplete: 'name' }} {...form.field('name')} />
      <TextField
        label="Email"
        kind="email"
        hint="You'll sign in with this."
        input={{ autoComplete: 'email' }}
        {...form.field('email')}
      />
      <PasswordField label="Password" isNew hint="At least 8 characters" {...form.field('password')} />
      <SubmitButton form={form} title="Accept invite" />
    </Form>
  );
}
