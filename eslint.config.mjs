import { readdirSync } from 'node:fs';
import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'testing/**', 'e2e/**', 'server/test/**'];

const NATIVE_ONLY_LIBRARIES = [
  '@dr.pogodin/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@runback/store-billing',
  '@sayem314/*',
  'react-native-*',
  '!react-native-gesture-handler',
  '!react-native-reanimated',
  '!react-native-safe-area-context',
  '!react-native-svg',
  '!react-native-worklets',
];

/** Browsers and Node define these globals. React Native does not. */
const MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'localStorage',
  'location',
  'MessageEvent',
  'navigator',
  'structuredClone',
  'TextDecoder',
  'window',
];

const developmentImports = {
  group: ['**/dev/**', '@testing/*'],
  message: 'src/ does not import development or test code.',
};
const nativeImports = {
  group: [...NATIVE_ONLY_LIBRARIES, '@device/native/*'],
  message: 'Use DeviceServices. Only src/device/native/ imports a native-only library.',
};
const barrelImports = {
  regex: '^(date-fns|@mdi/js)$',
  message: 'Metro does not tree-shake. Import a subpath or a generated subset.',
};

function restrictLayers(...aliases) {
  return { group: aliases.map(alias => `${alias}/*`), message: 'Imports run one way: ui, data, device, domain.' };
}

function restrictImports(directory, ...patterns) {
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [developmentImports, barrelImports, ...patterns] }] },
  };
}

const featureNames = readdirSync(new URL('src/ui/features', import.meta.url));

function restrictFeatureImports(featureName) {
  const otherFeatureNames = featureNames.filter(name => name !== featureName).join('|');
  return restrictImports(`src/ui/features/${featureName}`, nativeImports, {
    regex: `^@ui/(features|app)/|^(\\.\\./)+(${otherFeatureNames})/`,
    message: 'A feature imports its own files by relative path, and no other feature. Move shared code to @ui/shared.',
  });
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'vendor', 'test-results', '**/build', '**/dist', '**/generated']),
  eslint.configs.recommended,
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescriptEslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: [...TEST_FILES, 'playwright.config.ts'],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map(name => ({ name, message: 'React Native does not define it.' })),
        ...['__DEV__', 'process'].map(name => ({
          name,
          message: 'The entry point injects what varies by environment.',
        })),
        ...['URL', 'URLSearchParams'].map(name => ({ name, message: 'React Native implements it only in part.' })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'AbortSignal', message: 'React Native has no AbortSignal.timeout or AbortSignal.any.' },
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
        })),
        { object: 'Alert', message: 'Use ConfirmationSheet.' },
      ],
    },
  },
  {
    files: ['src/ui/**'],
    ignores: [...TEST_FILES, 'src/ui/shared/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Take colors from the theme.' },
        {
          selector: 'Property[key.name=/^(fontSize|fontFamily|fontWeight|border.*Radius)$/] > Literal.value',
          message: 'Take fonts and radii from the theme.',
        },
      ],
    },
  },
  restrictImports('src/domain', nativeImports, restrictLayers('@ui', '@data', '@device'), {
    group: ['react', 'react-native'],
    message: 'Domain code is pure.',
  }),
  restrictImports('src/device', nativeImports, restrictLayers('@ui', '@data')),
  restrictImports('src/device/native', restrictLayers('@ui', '@data')),
  restrictImports('src/data', nativeImports, restrictLayers('@ui')),
  restrictImports('src/ui/app', nativeImports),
  restrictImports('src/ui/shared', nativeImports, {
    group: ['@ui/features/*', '@ui/app/*'],
    message: 'Shared code imports no feature.',
  }),
  featureNames.map(restrictFeatureImports),
);
