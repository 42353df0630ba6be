import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

const BARREL_IMPORT = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/<name>; Metro bundles every icon of the index.',
  allowTypeImports: true,
};
const UNTHEMED_COMPONENTS = {
  name: 'react-native',
  importNames: [
    'ActivityIndicator',
    'Alert',
    'Button',
    'Modal',
    'Pressable',
    'ScrollView',
    'Switch',
    'Text',
    'TextInput',
  ],
  message: 'Use the component from src/ui, which follows night mode.',
};

export default defineConfig(
  { ignores: ['android', 'ios', 'dist', 'build', 'vendor', 'test-results', '**/*.generated.*'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      // Declaration merging into FeatureSlices needs interfaces without members.
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'always' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**', 'modules/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS, '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map((property) => ({ object: 'globalThis', property })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Intl"][property.name=/^(PluralRules|RelativeTimeFormat|ListFormat)$/]',
          message: 'Hermes does not implement this constructor.',
        },
      ],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: [BARREL_IMPORT, UNTHEMED_COMPONENTS] }],
    },
  },
  {
    files: ['src/ui/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: [BARREL_IMPORT] }] },
  },
  { files: ['**/*.test.{ts,tsx}'], ...jest.configs['flat/recommended'] },
  { files: ['bench/paintProbe.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.js', '**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
