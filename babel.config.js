module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        alias: {
          '@data': './src/data',
          '@device': './src/device',
          '@domain': './src/domain',
          '@testing': './testing',
          '@ui': './src/ui',
        },
      },
    ],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
