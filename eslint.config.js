import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const STAND_IN_IMPORTS = {
  regex: '(^|/)(dev|test|e2e|bench|tools)/',
  message: 'Product code must not import development or test code.',
};
const BACKEND_IMPORTS = { regex: '(^|/)backend(/|$)', message: 'Share code through core.' };
const MOBILE_IMPORTS = { regex: '(^|/)mobile(/|$)', message: 'Share code through core.' };
const APP_IMPORTS = [
  STAND_IN_IMPORTS,
  BACKEND_IMPORTS,
  { regex: 'device/native/', message: 'Only mobile/index.js imports the native adapters.' },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>: Metro bundles the whole index.',
  },
];

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictLayers(directory, layers) {
  const message = 'Imports run one way: screens -> store -> services -> device.';
  return restrictImports(directory, [...APP_IMPORTS, { regex: `\\./(${layers})/`, message }]);
}

export default defineConfig(
  globalIgnores(['**/dist', '.data', 'mobile/android', 'mobile/ios', 'test-results']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['mobile/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{mobile,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports('core/src', [STAND_IN_IMPORTS, BACKEND_IMPORTS, MOBILE_IMPORTS]),
  restrictImports('backend/src', [STAND_IN_IMPORTS, MOBILE_IMPORTS]),
  restrictImports('mobile/src', APP_IMPORTS),
  restrictLayers('mobile/src/components', 'screens'),
  restrictLayers('mobile/src/store', 'screens|components'),
  restrictLayers('mobile/src/services', 'screens|components|store'),
  {
    files: ['mobile/src/{screens,components}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
);
