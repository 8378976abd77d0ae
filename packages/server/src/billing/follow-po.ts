import type { OrderRow } from '../orders/tables';
import type { Work } from '../runtime/work';
import { refreshDraft } from './drafts';
import { lockAccounts } from './ledger';

/** A customer often gives the PO number after the work, and pays no invoice that lacks it. */
export async function followPo(work: Work, { id: orderId, customerId, poNumber }: OrderRow): Promise<void> {
  const { db } = work;
  await lockAccounts(work, customerId);
  const drafts = db
    .selectFrom('invoices')
    .select('id')
    .where((eb) => eb.and({ customerId, status: 'draft' }));
  const lines = await db
    .updateTable('invoiceLines')
    .set({ poNumber })
    .where('orderId', '=', orderId)
    .where('invoiceId', 'in', drafts)
    .returning('invoiceId')
    .execute();
  // A weekly or monthly draft may yet collect other orders, so its head names no PO.
  await db
    .updateTable('invoices')
    .set({ poNumber })
    .where((eb) => eb.and({ orderId, status: 'draft' }))
    .where('collectsUntil', 'is', null)
    .execute();
  for (const id of new Set(lines.map(({ invoiceId }) => invoiceId)))
    await refreshDraft(work, { id, customerId });
}
