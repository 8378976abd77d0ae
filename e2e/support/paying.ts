import type { Page } from '@playwright/test';
import type { StripeStandIn } from '../../packages/server/src/payments/testing/stripe-stand-in';

/** Pays by card on the page that the browser is being sent to, and goes back once the webhook has come. */
export async function payOnStripe(page: Page, stripe: StripeStandIn) {
  await page.waitForURL(`${stripe.url}/**`);
  stripe.submit(page.url(), 'card');
  await stripe.deliver();
  await page.goBack();
}
