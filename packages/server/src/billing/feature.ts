import { invoicesApi } from '@haulyard/core/billing/api';
import { receivablesApi } from '@haulyard/core/billing/receivables-api';
import { billingSettingsApi, extraItemsApi, taxRatesApi } from '@haulyard/core/billing/settings-api';
import { openRoute, route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { priceOrder } from './bill-order';
import { billingRun } from './billing-run';
import { setPreferences, setSiteBilling, updateBillingSettings } from './change-settings';
import { creditLines, writeOff } from './credit';
import { invoicePdf } from './documents/invoice-pdf';
import { mailInvoicePdf, sendInvoice } from './documents/mail-invoice';
import { mailStatement, sendAllStatements, sendStatement } from './documents/mail-statement';
import { statementPdf } from './documents/statement-pdf';
import { earningsOf } from './earnings';
import { createDraft, decideReview, editDraft, removeDraft } from './edit-draft';
import { archiveExtraItem, saveExtraItem } from './extra-items';
import { getInvoice } from './get-invoice';
import { issueInvoice, issueMany } from './issue-by-hand';
import { listInvoices } from './list-invoices';
import { listJournal, monthEnd, monthEndCsv } from './month-end';
import { payLinkOf, revokePayLink } from './pay-links';
import { accountOf, countWaiting, listDebtors, listLedger, overview } from './receivables';
import { remindNow } from './reminders';
import { retaxDrafts } from './retax-drafts';
import { billingSettings, siteBilling } from './settings';
import { removeTaxRate, saveTaxRate } from './tax-rates';
import { voidInvoice } from './void-invoice';

export const billing: Feature = {
  routes: [
    route(invoicesApi.list, listInvoices),
    route(invoicesApi.get, (work, { id }) => getInvoice(work, id)),
    route(invoicesApi.create, async (work, input) => getInvoice(work, (await createDraft(work, input)).id)),
    route(invoicesApi.edit, (work, input) => editDraft(work, input).then(() => getInvoice(work, input.id))),
    route(invoicesApi.remove, removeDraft),
    route(invoicesApi.decide, decideReview),
    route(invoicesApi.priceOrder, priceOrder),
    route(invoicesApi.issue, (work, input) =>
      issueInvoice(work, input).then(() => getInvoice(work, input.id)),
    ),
    route(invoicesApi.issueMany, issueMany),
    route(invoicesApi.void, voidInvoice),
    route(invoicesApi.credit, async (work, input) => getInvoice(work, (await creditLines(work, input)).id)),
    route(invoicesApi.writeOff, async (work, input) => getInvoice(work, (await writeOff(work, input)).id)),
    openRoute(invoicesApi.pdf, ({ asCaller }, { id }) => invoicePdf(asCaller, id)),
    route(invoicesApi.send, sendInvoice),
    route(invoicesApi.payLink, async (work, { id }) => ({ url: await payLinkOf(work, id) })),
    route(invoicesApi.revokePayLink, revokePayLink),
    route(invoicesApi.earnings, earningsOf),

    route(receivablesApi.overview, overview),
    route(receivablesApi.waiting, countWaiting),
    route(receivablesApi.ageing, listDebtors),
    route(receivablesApi.monthEnd, monthEnd),
    route(receivablesApi.monthEndCsv, monthEndCsv),
    route(receivablesApi.journal, listJournal),
    route(receivablesApi.account, accountOf),
    route(receivablesApi.ledger, listLedger),
    openRoute(receivablesApi.statement, ({ asCaller }, range) => statementPdf(asCaller, range)),
    route(receivablesApi.sendStatement, sendStatement),
    route(receivablesApi.sendStatements, sendAllStatements),
    route(receivablesApi.remind, remindNow),

    route(billingSettingsApi.get, billingSettings),
    route(billingSettingsApi.update, updateBillingSettings),
    route(billingSettingsApi.setPreferences, setPreferences),
    route(billingSettingsApi.site, (work, { siteId }) => siteBilling(work, siteId)),
    route(billingSettingsApi.setSite, setSiteBilling),
    route(taxRatesApi.list, ({ db }) => db.selectFrom('taxRates').selectAll().orderBy('name').execute()),
    route(taxRatesApi.save, saveTaxRate),
    route(taxRatesApi.remove, removeTaxRate),
    route(extraItemsApi.names, ({ db }) => db.selectFrom('extraItems').selectAll().orderBy('name').execute()),
    route(extraItemsApi.list, ({ db }) =>
      db.selectFrom('extraItems').selectAll().where('archived', '=', false).orderBy('name').execute(),
    ),
    route(extraItemsApi.save, saveExtraItem),
    route(extraItemsApi.archive, archiveExtraItem),
  ],
  jobs: [retaxDrafts, mailInvoicePdf, mailStatement],
  schedules: [billingRun],
};
