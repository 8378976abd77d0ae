const swc = ['@swc/jest', { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } }];

const node = (name, extra) => ({
  displayName: name,
  rootDir: `packages/${name}`,
  testMatch: ['<rootDir>/src/**/*.test.ts'],
  transform: { '\\.(m?js|ts)$': swc },
  // Jest on Node 20 cannot require the packages that ship only as ES modules.
  transformIgnorePatterns: [],
  // Reaching a global through Jest's sandbox is slow, and geometry reaches for this one all the time.
  sandboxInjectedGlobals: ['Math'],
  ...extra,
});

const phone = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/e2e/native'],
  transform: {
    // Babel is many times slower, and only React Native's Flow and the native libraries need it.
    '(packages|e2e|lucide-react-native|@react-navigation|d3-\\w+)/.*\\.(m?js|tsx?)$': swc,
    '\\.(m?js|tsx?)$': ['babel-jest', { configFile: './packages/app/babel.config.js' }],
  },
  transformIgnorePatterns: [
    'node_modules/(?!.*(react-native|@react-navigation|uuid|d3-|internmap|country-to-currency))',
  ],
  setupFiles: ['<rootDir>/e2e/native/device.tsx'],
  globalSetup: '<rootDir>/e2e/native/global-setup.ts',
  globalTeardown: '<rootDir>/e2e/native/global-teardown.ts',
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
    node('app'),
    phone('ios'),
    phone('android'),
  ],
};
