import { MAIL_STATUS_NAMES } from '@haulyard/core/mail/api';
import type { Order } from '@haulyard/core/orders/api';
import { ENDED, UNDER_WAY } from '@haulyard/core/orders/lifecycle';
import { trackingApi, type TrackingLink } from '@haulyard/core/tracking/api';
import type { ReactNode } from 'react';
import { useAction, useApi, useFormat } from '../api';
import { CopyField } from '../files';
import { Button, QueryView, Row, Section, Text } from '../ui';

/** For the office's view of an order: copy, resend or revoke the link by which its customer follows the truck. */
export function TrackingLinkSection({
  order: { id, status },
}: {
  order: Pick<Order, 'id' | 'status'>;
}): ReactNode {
  const query = useApi(trackingApi.link, { id }, { persist: false });
  const resend = useAction(trackingApi.resend);
  const revoke = useAction(trackingApi.revoke, {
    confirm: {
      title: 'Revoke this link?',
      message: 'Nobody who has it will see the truck or the order any more.',
      action: 'Revoke link',
      danger: true,
    },
  });
  if (ENDED.includes(status) && !query.data?.link) return null;
  const active = Boolean(query.data?.link?.url);

  return (
    <Section
      title="Tracking link"
      actions={
        <Row>
          {query.data && UNDER_WAY.includes(status) && (
            <Button
              size="small"
              title={active ? 'Resend' : 'Send a new link'}
              loading={resend.pending}
              onPress={() => void resend.run({ id })}
            />
          )}
          {active && <Button size="small" title="Revoke" onPress={() => void revoke.run({ id })} />}
        </Row>
      }
    >
      <QueryView query={query}>
        {({ link }) =>
          link ? (
            <LinkState link={link} />
          ) : (
            <Text muted>The customer is sent a link when the driver starts this stop.</Text>
          )
        }
      </QueryView>
    </Section>
  );
}

function LinkState({ link: { url, revoked, expiresAt, mail } }: { link: TrackingLink }): ReactNode {
  const format = useFormat();
  if (!url) return <Text muted>{revoked ? 'This link was revoked.' : 'This link has expired.'}</Text>;
  const undelivered = mail?.status === 'failed' || mail?.status === 'notDelivered';
  return (
    <>
      <CopyField label="Link" value={url} />
      <Text variant="caption" muted tone={undelivered ? 'amber' : undefined}>
        {mail
          ? `${MAIL_STATUS_NAMES[mail.status]}: mail to ${mail.recipients.join(', ')} at ${format.time(mail.createdAt)}.`
          : 'It has not been mailed. Copy it, or give the customer an email address and resend.'}
        {expiresAt ? ` Expires ${format.dateTime(expiresAt)}.` : ''}
      </Text>
    </>
  );
}
