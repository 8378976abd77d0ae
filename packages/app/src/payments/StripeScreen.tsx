import { providersApi, type ProviderStatus } from '@haulyard/core/payments/online-api';
import type { ReactNode } from 'react';
import { useAction, useApi } from '../api';
import { CopyField } from '../files';
import { Form, TextField, useApiForm } from '../forms';
import { Banner, Button, Page, QueryView, Section } from '../ui';

const SECRET = { secureTextEntry: true, autoComplete: 'new-password' } as const;

export function StripeScreen(): ReactNode {
  return (
    <Page narrow title="Stripe">
      <QueryView query={useApi(providersApi.status, {})}>
        {(status) => (
          <>
            <Standing {...status} />
            <Keys {...status} />
          </>
        )}
      </QueryView>
    </Page>
  );
}

function Standing({ provider, live, needsKeys }: ProviderStatus): ReactNode {
  const disconnect = useAction(providersApi.disconnectStripe, {
    confirm: {
      title: 'Disconnect Stripe?',
      message:
        'Saved cards are forgotten, autopay ends, and Stripe payments can no longer be refunded from here.',
      action: 'Disconnect',
      danger: true,
    },
    done: 'Stripe disconnected',
  });
  if (provider === 'bundled')
    return (
      <Banner title="Not connected">
        Pay shows customers your bank details, and you confirm each payment. With Stripe they pay by card or
        bank debit, and invoices are marked paid for you.
      </Banner>
    );
  const action = (
    <Button
      size="small"
      title="Disconnect"
      loading={disconnect.pending}
      onPress={() => void disconnect.run({})}
    />
  );
  if (needsKeys)
    return (
      <Banner tone="red" title="Enter your key again" action={action}>
        This server can't read the stored key, so no cards are being taken.
      </Banner>
    );
  return live ? (
    <Banner tone="green" title="Connected" action={action}>
      Customers can pay online, save a payment method and turn on autopay.
    </Banner>
  ) : (
    <Banner tone="amber" title="Connected to a sandbox" action={action}>
      Test payments move no money, yet mark invoices paid. Enter a live key before you send real invoices.
    </Banner>
  );
}

function Keys({ provider, stripeWebhookUrl }: ProviderStatus): ReactNode {
  const form = useApiForm(providersApi.connectStripe, {
    values: { secretKey: '', webhookSecret: '' },
    done: 'Stripe connected',
  });
  const isNew = provider === 'bundled';
  return (
    <Section title={isNew ? 'Connect your Stripe account' : 'Replace the key'}>
      <Form form={form} submit={isNew ? 'Connect' : 'Save key'}>
        <TextField
          label="Secret key"
          kind="code"
          input={SECRET}
          hint="In Stripe's dashboard, under API keys. It is stored encrypted."
          {...form.field('secretKey')}
        />
        <TextField
          label="Webhook signing secret"
          optional
          kind="code"
          input={SECRET}
          hint="Leave it empty, and the webhook is set up for you. Fill it in if you add the address below in Stripe yourself."
          {...form.field('webhookSecret')}
        />
        <CopyField label="Webhook address" value={stripeWebhookUrl} />
      </Form>
    </Section>
  );
}
