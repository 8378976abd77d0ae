import { startDemo } from './support/servers';
import { expect, test } from './support/test';

const HOMES = { Admin: '/dispatch', Dispatcher: '/dispatch', Driver: '/route', Customer: '/orders' };

test('the demo signs each role in with one click, and only the office downloads the office @main-job', async ({
  browser,
}) => {
  test.slow();
  const demo = await startDemo();
  try {
    for (const [role, home] of Object.entries(HOMES)) {
      const page = await (await browser.newContext({ baseURL: demo.url })).newPage();
      const fetched: string[] = [];
      page.on('request', (request) => fetched.push(request.url()));
      await page.goto('/');
      await page.getByRole('button', { name: role }).click();
      await expect(page).toHaveURL(home);
      await expect(page.getByText(/\d yd/).first()).toBeVisible();
      expect(fetched.some((url) => url.includes('BoardScreen'))).toBe(home === '/dispatch');
      await page.context().close();
    }
  } finally {
    await demo.stop();
  }
});
