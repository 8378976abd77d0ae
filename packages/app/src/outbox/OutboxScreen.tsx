import { count } from '@haulyard/core/company/format';
import { type Command, isUnsent } from '@haulyard/core/outbox/command';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { type ReactNode, useState } from 'react';
import { useFormat } from '../api';
import {
  Badge,
  Button,
  Card,
  Columns,
  confirm,
  Empty,
  List,
  ListRow,
  Loading,
  Page,
  Section,
  Text,
  toast,
  toastError,
} from '../ui';
import { ownOutbox, useCommands } from './outbox';

export function OutboxScreen(): ReactNode {
  const format = useFormat();
  const unsent = useCommands()?.filter(isUnsent);
  const [sending, setSending] = useState(false);
  const refused = unsent?.filter(({ refusal }) => refusal) ?? [];
  const waiting = unsent?.filter(({ refusal }) => !refusal) ?? [];

  async function send(): Promise<void> {
    setSending(true);
    const sent = await ownOutbox()
      .flush()
      .catch(() => false);
    setSending(false);
    if (!sent) toast("The server can't be reached yet. Your work is safe on this phone.");
  }

  return (
    <Page
      narrow
      title="Outbox"
      footer={
        waiting.length > 0 && (
          <Button kind="main" size="driver" title="Send now" loading={sending} onPress={() => void send()} />
        )
      }
    >
      {!unsent && <Loading />}
      {unsent?.length === 0 && (
        <Empty
          icon={CloudCheck}
          title="The office has everything"
          message="With no signal, your work waits here and goes by itself later."
        />
      )}
      {refused.length > 0 && (
        <Section
          title="Needs attention"
          description="The server would not take these. Your other work is still sent."
        >
          {refused.map((command) => (
            <Refused key={command.id} command={command} />
          ))}
        </Section>
      )}
      {waiting.length > 0 && (
        <Section
          title="Saved on this phone"
          description="These go by themselves, in this order, once there is a signal."
        >
          <List>
            {waiting.map(({ id, label, lane, queuedAt, photoIds }) => (
              <ListRow
                key={id}
                title={label}
                subtitle={
                  format.dateTime(queuedAt) +
                  (photoIds?.length ? ` · ${count(photoIds.length, 'photo')}` : '')
                }
                trailing={
                  refused.some((one) => one.lane === lane) && <Badge tone="amber" label="Held back" />
                }
              />
            ))}
          </List>
        </Section>
      )}
    </Page>
  );
}

function Refused({
  command: { id, label, refusal, refusedPhotoId, queuedAt },
}: {
  command: Command;
}): ReactNode {
  const format = useFormat();
  async function discard(): Promise<void> {
    const message = `The office will never get “${label}” or its photos. Tell dispatch what happened first.`;
    if (await confirm({ title: 'Discard this for good?', message, action: 'Discard it', danger: true }))
      await ownOutbox().discard(id);
  }
  return (
    <Card gap={8}>
      <Text variant="heading">{label}</Text>
      <Text muted>{format.dateTime(queuedAt)}</Text>
      <Text tone="red">{refusal}</Text>
      <Columns min={220} gap={8}>
        <Button
          size="gloved"
          kind="danger"
          title="Discard"
          onPress={() => void discard().catch(toastError)}
        />
        <Button
          size="gloved"
          title={refusedPhotoId ? 'Send without that photo' : 'Try again'}
          onPress={() => void ownOutbox().retry(id).catch(toastError)}
        />
      </Columns>
    </Card>
  );
}
