import AxeBuilder from '@axe-core/playwright';
import { test as base, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import {
  startTwilioStandIn,
  type TwilioStandIn,
} from '../../packages/server/src/notices/testing/twilio-stand-in';
import { startStripe, type StripeStandIn } from '../../packages/server/src/payments/testing/stripe-stand-in';
import { type Hauler, stockedHauler } from '../../packages/server/src/testing/hauler';
import { type Mailbox, startMailbox } from '../../packages/server/src/testing/mailbox';
import { chromiumOptions } from './chromium';
import { middayZone } from './midday-zone';
import { startAlone, startCluster } from './servers';

export { expect, middayZone };

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };

interface Credentials {
  email: string;
  password: string;
}

interface PerTest {
  /** A stocked company of this test's own. */
  hauler: Hauler;
  /** A browser of its own, signed in as `person`, at `path`. */
  openAs(person: Credentials, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

interface PerWorker {
  mailbox: Mailbox;
  stripe: StripeStandIn;
  twilio: TwilioStandIn;
  /** Override it with `test.extend` to point the server at a stand-in. */
  serverVariables: Record<string, string>;
  /** The built `haulyard start`, on its own data folder and PostgreSQL. */
  server: { url: string; dataFolder: string };
}

export async function signIn(page: Page, { email, password }: Credentials) {
  await page.goto('/sign-in');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page).not.toHaveURL(/sign-in/);
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html.slice(0, 160)).join(' | ')}`),
  ).toEqual([]);
}

async function lend<Service extends { stop(): Promise<unknown> }>(
  starting: Promise<Service>,
  borrow: (service: Service) => Promise<void>,
) {
  const service = await starting;
  await borrow(service);
  await service.stop();
}

export const test = base.extend<PerTest, PerWorker>({
  launchOptions: [async ({}, use) => use(await chromiumOptions()), { scope: 'worker' }],
  mailbox: [({}, use) => lend(startMailbox(), use), { scope: 'worker' }],
  stripe: [({}, use) => lend(startStripe(), use), { scope: 'worker' }],
  twilio: [({}, use) => lend(startTwilioStandIn(), use), { scope: 'worker' }],
  serverVariables: [async ({}, use) => use({}), { scope: 'worker' }],
  server: [
    ({ mailbox, stripe, twilio, serverVariables }, use, { project }) => {
      const variables = {
        SMTP_URL: mailbox.url,
        STRIPE_API_URL: stripe.url,
        TWILIO_API_URL: twilio.url,
        ...serverVariables,
      };
      return lend((project.name === '@cluster' ? startCluster : startAlone)(variables), use);
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  hauler: async ({ server }, use) => use(await stockedHauler(server, { timezone: middayZone() })),
  openAs: async ({ browser }, use) => {
    const pages: Page[] = [];
    const crashes: Error[] = [];
    await use(async (person, path, options) => {
      const page = await (await browser.newContext(options)).newPage();
      pages.push(page.on('pageerror', (error) => crashes.push(error)));
      await signIn(page, person);
      if (path) await page.goto(path);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(crashes).toEqual([]);
  },
});
