module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        // Without a version, Babel copies its newer helpers into each module instead of importing them.
        enableBabelRuntime: require('@babel/runtime/package.json').version,
        // Hermes runs classes natively, and their ES5 form takes more bytecode.
        unstable_transformProfile: 'hermes-stable',
      },
    ],
  ],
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
    'react-native-worklets/plugin',
  ],
};
