import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { hasSeaweed, offerSeaweed } from './e2e/support/seaweed';

if (!process.env.TEST_WORKER_INDEX) await offerSeaweed();

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  workers: Math.min(4, Math.max(1, availableParallelism() - 1)),
  projects: [{ name: 'alone' }, ...(hasSeaweed() ? [{ name: '@cluster', grep: /@check-/ }] : [])],
  forbidOnly: true,
  // A stalled shared machine can trip the server's 8 s limit. A test that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 1440, height: 900 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
