import { z } from 'zod';
import { ADMIN, OFFICE, OFFICE_OR_CUSTOMER } from '../accounts/roles';
import { InvoiceDetail } from '../billing/invoice';
import { CompanyProfile } from '../company/company';
import { endpoint } from '../contract/endpoint';
import { Download, Id, Nothing, optionalText, ref, text } from '../contract/fields';
import { PositiveAmount } from './api';
import { ProviderName } from './payment';

const customer = z.object({ customerId: ref('customers') });
const link = z.object({ token: z.string().max(100) });

/** Open `url`. It is null when a saved method is being charged. */
const Started = z.object({ paymentId: Id, url: z.string().nullable() });

export const SavedMethod = z.object({
  /** "Visa ending 4242". */
  label: z.string(),
  /** Who agreed to autopay, and when. Null while it is off. */
  autopay: z.object({ name: z.string(), at: z.string() }).nullable(),
});
export type SavedMethod = z.infer<typeof SavedMethod>;

export const onlinePaymentsApi = {
  start: endpoint({
    method: 'POST',
    path: '/api/payments/online',
    summary: 'Start paying invoices. Asking again gives the same payment',
    access: OFFICE_OR_CUSTOMER,
    input: z.object({
      invoiceIds: z.array(ref('invoices')).min(1, 'Choose an invoice').max(100),
      /** Their whole balance, unless given. */
      amount: PositiveAmount.optional(),
      useSavedMethod: z.boolean().default(false),
    }),
    output: Started,
  }),
  savedMethod: endpoint({
    method: 'GET',
    path: '/api/customers/:customerId/payment-method',
    summary: "Get a customer's saved payment method",
    access: OFFICE_OR_CUSTOMER,
    topics: ['payments', 'integrations'],
    input: customer,
    output: z.object({ canSave: z.boolean(), method: SavedMethod.nullable() }),
  }),
  saveMethod: endpoint({
    method: 'POST',
    path: '/api/customers/:customerId/payment-method',
    summary: "Open the provider's page for saving a card or bank account",
    access: OFFICE_OR_CUSTOMER,
    input: customer,
    output: z.object({ url: z.string() }),
  }),
  removeMethod: endpoint({
    method: 'DELETE',
    path: '/api/customers/:customerId/payment-method',
    summary: 'Forget the saved payment method, which ends autopay',
    access: OFFICE_OR_CUSTOMER,
    input: customer,
    output: Nothing,
  }),
  setAutopay: endpoint({
    method: 'PUT',
    path: '/api/customers/:customerId/autopay',
    summary: 'Turn autopay on, which only the customer can, or off',
    access: OFFICE_OR_CUSTOMER,
    input: customer.extend({ on: z.boolean() }),
    output: Nothing,
  }),
};

export const payLinkApi = {
  get: endpoint({
    method: 'GET',
    path: '/api/pay/:token',
    summary: 'Get the invoice behind a pay link',
    access: 'public',
    perMinute: 120,
    input: link,
    output: z.object({
      company: CompanyProfile.pick({
        name: true,
        phone: true,
        email: true,
        country: true,
        timezone: true,
        currency: true,
      }),
      invoice: InvoiceDetail.pick({
        kind: true,
        number: true,
        status: true,
        customerName: true,
        issuedOn: true,
        dueDate: true,
        poNumber: true,
        lines: true,
        subtotal: true,
        taxes: true,
        total: true,
        balance: true,
        processing: true,
        closedBy: true,
        announced: true,
      }),
    }),
  }),
  pdf: endpoint({
    method: 'GET',
    path: '/api/pay/:token/pdf',
    summary: 'Get the invoice behind a pay link as a PDF',
    access: 'public',
    perMinute: 20,
    input: link,
    output: Download,
  }),
  start: endpoint({
    method: 'POST',
    path: '/api/pay/:token',
    summary: 'Start paying the invoice behind a pay link. Asking again gives the same payment',
    access: 'public',
    perMinute: 20,
    input: link.extend({ amount: PositiveAmount.optional() }),
    output: Started,
  }),
};

export const StripeKeys = z.object({
  secretKey: text(300).regex(
    /^[sr]k_(live|test)_\w+$/,
    'Paste a secret or restricted key, which starts with sk_ or rk_',
  ),
  /** Left empty, Haulyard registers its own webhook endpoint. */
  webhookSecret: optionalText(300)
    .regex(/^$|^whsec_\S+$/, 'A signing secret starts with whsec_')
    .default(''),
});

export const ProviderStatus = z.object({
  provider: ProviderName,
  /** False for a Stripe sandbox, which moves no real money. */
  live: z.boolean(),
  /** The stored keys can't be read, as after a restore without the server's secret. */
  needsKeys: z.boolean(),
  stripeWebhookUrl: z.string(),
});
export type ProviderStatus = z.infer<typeof ProviderStatus>;

const bundledPage = z.object({
  companyId: Id,
  paymentId: Id,
  signature: z.string().max(100),
  back: z.string().max(1000),
});

export const providersApi = {
  status: endpoint({
    method: 'GET',
    path: '/api/payment-provider',
    summary: 'Get the provider that takes online payments',
    access: OFFICE,
    topics: ['integrations'],
    input: Nothing,
    output: ProviderStatus,
  }),
  connectStripe: endpoint({
    method: 'PUT',
    path: '/api/payment-provider/stripe',
    summary: 'Take online payments through a Stripe account',
    access: ADMIN,
    input: StripeKeys,
    output: ProviderStatus,
  }),
  disconnectStripe: endpoint({
    method: 'DELETE',
    path: '/api/payment-provider/stripe',
    summary: 'Go back to the bundled payment page, and forget saved payment methods',
    access: ADMIN,
    input: Nothing,
    output: ProviderStatus,
  }),
  webhook: endpoint({
    method: 'POST',
    path: '/api/webhooks/payments/:provider/:companyId',
    summary: "Take a payment provider's signed event",
    access: 'public',
    upload: { maxBytes: 512 * 1024 },
    input: z.object({ provider: ProviderName, companyId: Id }),
    output: Nothing,
  }),
  bundledPage: endpoint({
    method: 'GET',
    path: '/api/payment-page/:companyId/:paymentId/:signature',
    summary: "Show the bundled payment page, with the hauler's bank and cheque details",
    access: 'public',
    perMinute: 120,
    input: bundledPage,
    output: Download,
  }),
  announce: endpoint({
    method: 'POST',
    path: '/api/payment-page/:companyId/:paymentId/:signature',
    summary: "The bundled payment page's form: the customer says that the money is on its way",
    access: 'public',
    perMinute: 20,
    upload: { maxBytes: 2048 },
    input: bundledPage,
    output: Download,
  }),
};
