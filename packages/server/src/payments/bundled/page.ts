import { formatFor } from '@haulyard/core/company/format';
import { notFound } from '@haulyard/core/contract/errors';
import { methodName } from '@haulyard/core/payments/payment';
import { escape } from 'html-escaper';
import { billingSettings } from '../../billing/settings';
import type { Exchange, Sendable } from '../../http/route';
import { sameSecret } from '../../runtime/secrets';
import type { Services } from '../../runtime/services';
import { inCompany, type Work } from '../../runtime/work';
import { movePayment } from '../apply-events';
import { invoicesOf, lockPayment } from '../queries';
import type { PaymentRow } from '../tables';
import { type PageAddress, pageSignature } from './bundled-provider';

type SignedAddress = PageAddress & { signature: string };

const MAX_REFERENCE = 60;

const STYLE = `
:root{color-scheme:light dark;--ground:#f4f4f5;--surface:#fff;--line:#e2e2e5;--text:#131315;--muted:#5e5e66}
@media(prefers-color-scheme:dark){:root{--ground:#0c0c0d;--surface:#161618;--line:#2c2c30;--text:#f2f2f3;--muted:#a3a3ac}}
*{box-sizing:border-box;margin:0}
body{padding:32px 16px;background:var(--ground);color:var(--text);font:15px/1.5 system-ui,sans-serif;overflow-wrap:anywhere}
main,form{display:grid;gap:16px}
main{max-width:460px;margin:auto;padding:24px;border:1px solid var(--line);border-radius:8px;background:var(--surface)}
h1{font-size:28px;line-height:1.2}h2,legend,label[for]{font-size:15px;font-weight:600}
p{color:var(--muted)}
pre{padding:12px;border-radius:8px;background:var(--ground);font:inherit;white-space:pre-wrap}
fieldset,legend{padding:0;border:0}
fieldset label{display:inline-flex;gap:8px;align-items:center;min-height:44px;margin-right:20px;accent-color:var(--text)}
#reference,button{width:100%;min-height:44px;padding:0 12px;border:1px solid var(--muted);border-radius:8px;background:none;font:inherit}
button{border:0;background:var(--text);color:var(--surface);font-weight:600;cursor:pointer}
a{padding:10px;color:inherit;text-align:center}`;

function onPage<Result>(
  services: Services,
  address: SignedAddress,
  operation: (work: Work, payment: PaymentRow) => Promise<Result>,
): Promise<Result> {
  if (!sameSecret(address.signature, pageSignature(services, address)))
    throw notFound('This payment page does not exist.');
  return inCompany(services, address.companyId, async (work) =>
    operation(work, await lockPayment(work, address.paymentId)),
  );
}

async function howToPay(work: Work, payment: PaymentRow): Promise<string> {
  const { company } = work;
  const { payInstructions } = await billingSettings(work);
  const numbers = (await invoicesOf(work, payment.id)).map(({ number }) => number).join(', ');
  const contact = [`Ask ${company.name} where to send the payment.`, company.phone, company.email];
  return `<h1>Pay ${escape(formatFor(company).money(payment.amount))}</h1>
<p>This page takes no money. Send it as shown here${numbers && `, quoting ${escape(numbers)}`}, then let us know.</p>
<h2>How to pay</h2><pre>${escape(payInstructions || contact.filter(Boolean).join('\n'))}</pre>
<form method="post"><fieldset><legend>How did you pay?</legend>
<label><input type="radio" name="method" value="transfer" checked>${methodName('transfer', company.country)}</label>
<label><input type="radio" name="method" value="cheque">${methodName('cheque', company.country)}</label></fieldset>
<div><label for="reference">Reference (optional)</label>
<input id="reference" name="reference" maxlength="${MAX_REFERENCE}"></div>
<button>I have sent the payment</button></form>
${work.services.demo ? '<p>In this demo, a pretend bank confirms the payment after a moment.</p>' : ''}`;
}

export function showPage({ services }: Exchange, address: SignedAddress): Promise<Sendable> {
  return onPage(services, address, async (work, payment) => {
    const name = escape(work.company.name);
    const content =
      payment.status === 'started'
        ? await howToPay(work, payment)
        : '<h1>This page is closed</h1><p>Go back to see what has been paid, and what is still due.</p>';
    return {
      contentType: 'text/html; charset=utf-8',
      body: `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="robots" content="noindex"><title>Pay ${name}</title><style>${STYLE}</style>
<main><strong>${name}</strong>${content}<a href="${escape(address.back)}">Go back</a></main></html>`,
    };
  });
}

/** The customer's word makes a pending payment, and no more. */
export function announcePayment({ services, bytes }: Exchange, address: SignedAddress): Promise<Sendable> {
  const form = new URLSearchParams(bytes.toString());
  const reference = (form.get('reference') ?? '')
    .replace(/\p{Cc}/gu, ' ')
    .trim()
    .slice(0, MAX_REFERENCE);
  const method = form.get('method') === 'cheque' ? 'cheque' : 'transfer';
  return onPage(services, address, async (work, payment) => {
    if (payment.status === 'started') await movePayment(work, payment, 'pending', { method, reference });
    return { redirect: address.back };
  });
}
