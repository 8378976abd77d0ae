import { formatFor } from '@haulyard/core/company/format';
import { raiseAlert } from '../alerts/alerts';
import { billedCustomer } from '../billing/queries';
import type { Work } from '../runtime/work';
import type { PaymentRow } from './tables';

/** For what goes wrong at Stripe, often days after anyone in the office was looking. */
export async function alertOffice(
  work: Work,
  payment: PaymentRow,
  { what, amount, reason }: { what: string; amount: number; reason: string },
): Promise<void> {
  const { name } = await billedCustomer(work, payment.customerId);
  await raiseAlert(work, {
    kind: 'paymentProblem',
    subjectId: payment.id,
    title: `${what}: ${formatFor(work.company).money(amount)}, ${name}`,
    detail: reason,
    link: `/payments/${payment.id}`,
  });
}
