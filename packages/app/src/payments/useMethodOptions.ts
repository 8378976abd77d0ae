import { methodName, PaymentMethod } from '@haulyard/core/payments/payment';
import { useMe } from '../api';
import type { Option } from '../ui';

export function useMethodOptions(): Option<PaymentMethod>[] {
  const { country } = useMe().company;
  return PaymentMethod.options.map((value) => ({ value, label: methodName(value, country) }));
}
