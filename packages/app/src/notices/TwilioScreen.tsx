import { smsApi, type TextStatus } from '@haulyard/core/notices/sms-api';
import type { ReactNode } from 'react';
import { useAction, useApi, useFormat, useMe, usePages } from '../api';
import { CopyField } from '../files';
import { Form, PasswordField, TextField, useApiForm } from '../forms';
import { dotted, PagedRows } from '../records/lists';
import { Badge, Button, Details, Divider, ListRow, Page, QueryView, Section, type Tone } from '../ui';

const STATUSES: Record<TextStatus, { label: string; tone?: Tone }> = {
  queued: { label: 'Waiting' },
  sending: { label: 'Sending' },
  sent: { label: 'Sent', tone: 'blue' },
  delivered: { label: 'Delivered', tone: 'green' },
  failed: { label: 'Failed', tone: 'red' },
};

export function TwilioScreen(): ReactNode {
  const status = useApi(smsApi.status, {});
  const disconnect = useAction(smsApi.disconnect, {
    confirm: {
      title: 'Disconnect Twilio?',
      message: 'Customers get no more texts. Their emails go on.',
      action: 'Disconnect',
      danger: true,
    },
    done: 'Twilio disconnected',
  });
  return (
    <Page
      narrow
      title="Text messages"
      badge={status.data?.account && <Badge tone="green" label="Connected" />}
    >
      <QueryView query={status}>
        {({ account, webhookUrl, optOuts }) =>
          account ? (
            <>
              <Section
                title="Twilio"
                actions={
                  <Button
                    title="Disconnect"
                    loading={disconnect.pending}
                    onPress={() => void disconnect.run({})}
                  />
                }
              >
                <Details
                  items={{
                    'Account SID': account.accountSid,
                    'Sent from': account.sender,
                    'Opted out': optOuts,
                  }}
                />
              </Section>
              <Divider />
              <Section
                title="Replies"
                description="Give Twilio this address as the sender's webhook for incoming messages, so that STOP and START show here. Other replies are not kept."
              >
                <CopyField label="Webhook address" value={webhookUrl} />
              </Section>
              <Divider />
              <TestText />
              <Divider />
              <RecentTexts />
            </>
          ) : (
            <Connect />
          )
        }
      </QueryView>
    </Page>
  );
}

function Connect(): ReactNode {
  const form = useApiForm(smsApi.connect, {
    values: { accountSid: '', authToken: '', sender: '' },
    done: 'Twilio connected',
  });
  return (
    <Section
      title="Connect Twilio"
      description="Customers who ask for it get a text when an order is confirmed, on the way or done. The keys are on your Twilio Console's home page."
    >
      <Form form={form} submit="Connect">
        <TextField label="Account SID" kind="code" placeholder="AC…" {...form.field('accountSid')} />
        <PasswordField label="Auth token" isNew {...form.field('authToken')} />
        <TextField
          label="Send from"
          kind="code"
          hint="One of your Twilio numbers, or a Messaging Service SID. In the US, register it with Twilio for business texts first."
          {...form.field('sender')}
        />
      </Form>
    </Section>
  );
}

function TestText(): ReactNode {
  const form = useApiForm(smsApi.test, { values: { phone: useMe().user.phone }, guard: false });
  return (
    <Section title="Try it">
      <Form form={form} submit="Send a test text">
        <TextField label="Mobile number" kind="phone" {...form.field('phone')} />
      </Form>
    </Section>
  );
}

function RecentTexts(): ReactNode {
  const format = useFormat();
  const texts = usePages(smsApi.texts, { limit: 20 });
  return (
    <Section title="Recent texts">
      <PagedRows
        pages={texts}
        empty="None yet. Customers turn texts on in their portal, or you can on their page."
      >
        {({ id, subject, phone, createdAt, status, error }) => (
          <ListRow
            key={id}
            title={subject}
            subtitle={dotted(phone, format.dateTime(createdAt), error)}
            trailing={<Badge {...STATUSES[status]} />}
          />
        )}
      </PagedRows>
    </Section>
  );
}
