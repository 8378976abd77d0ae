import { noticesApi, type Recipient } from '@haulyard/core/notices/api';
import { GROUP_NAMES, NoticeGroup } from '@haulyard/core/notices/notice';
import { type ReactNode, useState } from 'react';
import { useApi } from '../api';
import { type Binding, Checkbox, FormDialog, useApiForm } from '../forms';
import { Banner, Button, List, ListRow, QueryView, Section, Stack, Text } from '../ui';

function summary(
  { email, mailNotices, smsNumber, smsNotices, optedOut }: Recipient,
  canText: boolean,
): string {
  const named = (groups: NoticeGroup[]): string =>
    groups.length === NoticeGroup.options.length
      ? 'everything'
      : groups.map((group) => GROUP_NAMES[group].toLowerCase()).join('; ');
  const ways = [
    email && mailNotices.length > 0 && `Email: ${named(mailNotices)}`,
    canText && smsNumber && smsNotices.length > 0 && `Text: ${optedOut ? 'stopped' : named(smsNotices)}`,
  ];
  return ways.filter(Boolean).join('\n') || 'Gets nothing';
}

/** Which notices go to whom, for the portal and for the office's page of a customer. */
export function NoticeChoices({ customerId }: { customerId: string }): ReactNode {
  const choices = useApi(noticesApi.recipients, { customerId });
  const [editing, setEditing] = useState<Recipient>();
  return (
    <Section
      title="Who gets notices"
      description="The portal shows every step. The ones that matter also go to these people."
    >
      <QueryView query={choices}>
        {({ recipients, canText }) => (
          <>
            <List>
              {recipients.map((person) => (
                <ListRow
                  key={person.contactId ?? customerId}
                  title={person.name}
                  subtitle={summary(person, canText)}
                  actions={
                    <Button
                      size="small"
                      title="Change"
                      aria-label={`Change notices for ${person.name}`}
                      onPress={() => setEditing(person)}
                    />
                  }
                />
              ))}
            </List>
            {editing && (
              <ChoicesDialog
                {...{ customerId, canText }}
                person={editing}
                onClose={() => setEditing(undefined)}
              />
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}

interface ChoicesDialogProps {
  customerId: string;
  person: Recipient;
  canText: boolean;
  onClose: () => void;
}

function ChoicesDialog({ customerId, person, canText, onClose }: ChoicesDialogProps): ReactNode {
  const { contactId, name, email, phone, smsNumber, optedOut, mailNotices, smsNotices } = person;
  const form = useApiForm(noticesApi.choose, {
    values: { customerId, contactId, mailNotices, smsNotices },
    done: 'Notices saved',
    onDone: onClose,
  });
  return (
    <FormDialog title={`Notices for ${name}`} form={form} submit="Save" onClose={onClose}>
      {email ? (
        <Groups label={`Email to ${email}`} {...form.field('mailNotices')} />
      ) : (
        <Text muted>There's no email address to write to.</Text>
      )}
      {canText && !smsNumber && <Text muted>There's no mobile number to text.</Text>}
      {canText && smsNumber && (
        <>
          <Groups label={`Text to ${phone}`} {...form.field('smsNotices')} />
          {optedOut ? (
            <Banner tone="amber">This number replied STOP. It gets texts again once it replies START.</Banner>
          ) : (
            <Text variant="caption" muted>
              Only for someone who has agreed to get texts. Rates may apply, and replying STOP ends them.
            </Text>
          )}
        </>
      )}
    </FormDialog>
  );
}

function Groups({
  label,
  value,
  onChange,
}: { label: string } & Binding<NoticeGroup[] | null | undefined>): ReactNode {
  return (
    <Stack gap={0} role="group" aria-label={label}>
      <Text weight="medium">{label}</Text>
      {NoticeGroup.options.map((group) => (
        <Checkbox
          key={group}
          label={GROUP_NAMES[group]}
          value={value?.includes(group)}
          onChange={(on) =>
            onChange(NoticeGroup.options.filter((one) => (one === group ? on : value?.includes(one))))
          }
        />
      ))}
    </Stack>
  );
}
