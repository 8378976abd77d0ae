import { conflict, notFound } from '@haulyard/core/contract/errors';
import { audit } from '../audit/audit';
import { fingerprint, randomToken } from '../runtime/secrets';
import type { Services } from '../runtime/services';
import { type Transact, transactIn } from '../runtime/transact';
import type { Work } from '../runtime/work';
import { lockInvoice } from './ledger';
import type { InvoiceRow } from './tables';

const urlOf = ({ publicUrl }: Services, token: string): string => `${publicUrl}/pay/${token}`;

export function standingPayLink(
  { services }: Work,
  { sealedPayToken }: Pick<InvoiceRow, 'sealedPayToken'>,
): string | null {
  const token = sealedPayToken && services.secrets.unseal(sealedPayToken);
  return token ? urlOf(services, token) : null;
}

/** The link that opens one invoice without signing in. It is made when first needed, and anew after it is revoked. */
export async function payLinkOf(work: Work, id: string): Promise<string> {
  const invoice = await lockInvoice(work, id);
  if (invoice.status === 'draft') throw conflict('Issue this draft first.');
  const standing = standingPayLink(work, invoice);
  if (standing) return standing;
  const token = randomToken();
  await work.db
    .updateTable('invoices')
    .set({ payTokenHash: fingerprint(token), sealedPayToken: work.services.secrets.seal(token) })
    .where('id', '=', id)
    .execute();
  return urlOf(work.services, token);
}

export async function revokePayLink(work: Work, { id }: { id: string }): Promise<void> {
  await work.db
    .updateTable('invoices')
    .set({ payTokenHash: null, sealedPayToken: null })
    .where('id', '=', id)
    .execute();
  await audit(work, 'invoices', id, 'Revoked the pay link');
}

export async function behindPayLink(
  services: Services,
  token: string,
): Promise<{ id: string; customerId: string; transact: Transact }> {
  const { companyId, ...invoice } = await services.allCompanies
    .selectFrom('invoices')
    .select(['id', 'customerId', 'companyId'])
    .where('payTokenHash', '=', fingerprint(token))
    .executeTakeFirstOrThrow(() =>
      notFound('This pay link is no longer active. Ask the sender for a new one.'),
    );
  return { ...invoice, transact: transactIn(services, companyId) };
}
