import { howToReach } from '@haulyard/core/company/reach';
import { type Customer, customersApi } from '@haulyard/core/customers/api';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useApi, useMe } from '../api';
import { dial } from '../device/hand-off';
import { Banner, Button } from '../ui';

export function useCustomerId(): string {
  return useMe().user.customerId!;
}

export function useOwnCustomer(): Customer | undefined {
  return useApi(customersApi.get, { id: useCustomerId() }).data;
}

export function CallOffice(): ReactNode {
  const { phone } = useMe().company;
  return phone ? <Button icon={Phone} title="Call" onPress={() => dial(phone)} /> : null;
}

export function CreditHold(): ReactNode {
  const { company } = useMe();
  return (
    useOwnCustomer()?.creditHold && (
      <Banner tone="amber" title="Your account is on hold" action={<CallOffice />}>
        To order, {howToReach(company)}.
      </Banner>
    )
  );
}
