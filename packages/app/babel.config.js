module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod has `export * as`, which the preset leaves alone. The worklets plugin must come last.
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    ['transform-define', { 'process.env.ROLLBAR_CLIENT_TOKEN': process.env.ROLLBAR_CLIENT_TOKEN ?? '' }],
    'react-native-worklets/plugin',
  ],
};
