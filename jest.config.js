import { existsSync } from 'node:fs';

const node = (name, extra) => ({
  displayName: name,
  rootDir: `packages/${name}`,
  testMatch: ['<rootDir>/src/**/*.test.ts'],
  transform: { '\\.(m?js|ts)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // Jest on Node 20 cannot require the packages that ship only as ES modules.
  transformIgnorePatterns: [],
  // Reaching a global through Jest's sandbox is slow, and geometry reaches for this one all the time.
  sandboxInjectedGlobals: ['Math'],
  ...extra,
});

export default {
  testTimeout: 60_000,
  projects: [
    node('core'),
    node('geo'),
    node('server', {
      globalSetup: '<rootDir>/src/testing/global-setup.ts',
      globalTeardown: '<rootDir>/src/testing/global-teardown.ts',
    }),
    ...(existsSync('packages/app/jest.config.js') ? ['packages/app'] : []),
  ],
};
