const reactNativeConfig = require('@react-native/eslint-config/flat');

const DEVELOPMENT_CODE = ['**/dev/**', '**/test/**'];
const PHONE_SERVICES = [
  '**/platform/phone/**',
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  'react-native-fs',
  'react-native-share',
  'react-native-view-shot',
];
const NAVIGATION = ['**/navigation/**'];
const SCREENS_AND_ABOVE = [...NAVIGATION, '**/screens/**'];
const ABOVE_UTILS = [
  ...SCREENS_AND_ABOVE,
  '**/component/**',
  '**/redux/**',
  'react',
  'react-redux',
];
const ABOVE_PHYSICS = [
  ...ABOVE_UTILS,
  '**/drawing/**',
  '**/frame/**',
  '**/interaction/**',
  '**/platform/**',
  '**/scene/**',
  '**/storage/**',
  '@shopify/react-native-skia',
  'react-native*',
];

function restrictImports(files, patterns) {
  const group = [...DEVELOPMENT_CODE, ...patterns];
  const message = 'This import violates the layering in docs/architecture.md.';
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
    },
  };
}

module.exports = [
  { ignores: ['android', 'ios', 'dist', 'test-results', 'vendor'] },
  ...reactNativeConfig,
  {
    // The project has no Flow code, and these rules crash on ESLint 9.
    files: ['**/*.js'],
    rules: {
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  restrictImports(['index.js'], []),
  restrictImports(['App.tsx', 'src/navigation/**'], PHONE_SERVICES),
  restrictImports(['src/screens/**'], [...PHONE_SERVICES, ...NAVIGATION]),
  restrictImports(
    ['src/component/**'],
    [...PHONE_SERVICES, ...SCREENS_AND_ABOVE, '**/redux/**', 'react-redux'],
  ),
  restrictImports(
    ['src/redux/**'],
    [...PHONE_SERVICES, ...SCREENS_AND_ABOVE, '**/component/**'],
  ),
  restrictImports(['src/utils/**'], [...PHONE_SERVICES, ...ABOVE_UTILS]),
  restrictImports(['src/utils/platform/phone/**'], ABOVE_UTILS),
  restrictImports(
    ['src/utils/physics/**'],
    [...PHONE_SERVICES, ...ABOVE_PHYSICS],
  ),
];
