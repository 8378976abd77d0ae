import { onlinePaymentsApi } from '@haulyard/core/payments/online-api';
import { autopayConsent } from '@haulyard/core/payments/payment';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useAction, useApi, useFormat, useMe } from '../api';
import { openHosted } from '../files';
import { Button, IconButton, List, ListRow, Section, Switch, Text } from '../ui';

/** A customer's card or bank account on file, and autopay. It shows nothing unless the hauler takes cards. */
export function SavedMethodSection({ customerId }: { customerId: string }): ReactNode {
  const { date } = useFormat();
  const { user, company } = useMe();
  const { data } = useApi(onlinePaymentsApi.savedMethod, { customerId });
  const save = useAction(onlinePaymentsApi.saveMethod, { onDone: ({ url }) => void openHosted(url) });
  const setAutopay = useAction(onlinePaymentsApi.setAutopay);
  const remove = useAction(onlinePaymentsApi.removeMethod, {
    confirm: {
      title: 'Remove this payment method?',
      message: 'Autopay ends with it.',
      action: 'Remove',
      danger: true,
    },
    done: 'Payment method removed',
  });
  if (!data?.canSave) return null;

  const { method } = data;
  const isCustomer = user.role === 'customer';
  const consent = { title: 'Turn on autopay?', message: autopayConsent(company.name), action: 'I agree' };
  const offHint = isCustomer
    ? 'Pays each new invoice when it is issued'
    : 'Only the customer can turn it on, in their portal';
  return (
    <Section
      title="Payment method"
      actions={
        <Button
          size="small"
          title={method ? 'Replace' : 'Add card or bank'}
          loading={save.pending}
          onPress={() => void save.run({ customerId })}
        />
      }
    >
      {method ? (
        <>
          <List>
            <ListRow
              icon={CreditCard}
              title={method.label}
              actions={
                <IconButton
                  icon={Trash}
                  label="Remove payment method"
                  onPress={() => void remove.run({ customerId })}
                />
              }
            />
          </List>
          <Switch
            label="Autopay"
            hint={method.autopay ? `Agreed by ${method.autopay.name} on ${date(method.autopay.at)}` : offHint}
            value={!!method.autopay}
            disabled={!isCustomer && !method.autopay}
            onChange={(on) => void setAutopay.run({ customerId, on }, { confirm: on ? consent : undefined })}
          />
        </>
      ) : (
        <Text muted>None is saved. Stripe keeps the details, and {company.name} never sees them.</Text>
      )}
    </Section>
  );
}
