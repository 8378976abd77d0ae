import type { Customer } from './api';

/** `kept` wins, and its blanks are filled in. A hold or PO rule on either stays, and other ways to reach them become notes. */
export function mergedDetails(kept: Customer, duplicate: Customer): Partial<Customer> {
  const otherwiseLost = (['billingEmail', 'phone', 'billingAddress'] as const)
    .filter((field) => kept[field] && duplicate[field] && kept[field] !== duplicate[field])
    .map((field) => duplicate[field]);
  const also = otherwiseLost.length > 0 && `From ${duplicate.name}: ${otherwiseLost.join(', ')}`;
  return {
    billingEmail: kept.billingEmail ?? duplicate.billingEmail,
    billingAddress: kept.billingAddress || duplicate.billingAddress,
    phone: kept.phone || duplicate.phone,
    accountingRef: kept.accountingRef ?? duplicate.accountingRef,
    creditHold: kept.creditHold || duplicate.creditHold,
    requiresPo: kept.requiresPo || duplicate.requiresPo,
    archived: kept.archived && duplicate.archived,
    notes: [...new Set([kept.notes, duplicate.notes, also])].filter(Boolean).join('\n'),
  };
}
