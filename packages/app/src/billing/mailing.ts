import { type Ageing, overdueOf } from '@haulyard/core/billing/receivables';
import { receivablesApi } from '@haulyard/core/billing/receivables-api';
import { mailApi } from '@haulyard/core/mail/api';
import { useAction, useApi, useFormat, useMe } from '../api';
import type { MenuItem } from '../ui';

/** The toast after asking for a mail, which never claims that one went where no mail server is set up. */
export function useMailedToast(what: string): string {
  const { data } = useApi(mailApi.list, useMe().user.role === 'customer' ? null : { limit: 1 });
  return data?.hasMailServer === false
    ? `The ${what} was not delivered: no mail server is set up`
    : `Sending the ${what}`;
}

/** Gives the menu item that reminds a customer, if they have anything overdue. */
export function useReminder(): (customerId: string, ageing: Ageing) => MenuItem | false {
  const { money } = useFormat();
  const remind = useAction(receivablesApi.remind, { done: useMailedToast('reminder') });
  return (customerId, ageing) => {
    const overdue = overdueOf(ageing);
    const confirm = {
      title: `Send a reminder of ${money(overdue)}?`,
      message: 'It lists each overdue invoice with its pay link.',
      action: 'Send reminder',
    };
    return (
      overdue > 0 && { label: 'Send a reminder', onPress: () => void remind.run({ customerId }, { confirm }) }
    );
  };
}
