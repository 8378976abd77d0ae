import type { Work } from '../runtime/work';
import { applyCredit } from './allocations';
import { accountChanged, lockAccounts } from './ledger';

/**
 * Moves one customer's invoices, payments and ledger to another. Issued invoices go on printing the name that they were
 * issued to. A saved method and its consent were given for the old account, so they do not move.
 */
export async function mergeAccounts(work: Work, fromId: string, intoId: string): Promise<void> {
  await lockAccounts(work, fromId, intoId);
  for (const table of ['invoices', 'payments', 'ledgerEntries'] as const)
    await work.db.updateTable(table).set({ customerId: intoId }).where('customerId', '=', fromId).execute();
  await work.db.deleteFrom('savedMethods').where('customerId', '=', fromId).execute();
  await applyCredit(work, intoId);
  accountChanged(work, intoId);
}
