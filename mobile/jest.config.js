const path = require('node:path');

// Packages that ship ES modules, Flow or JSX, which Jest must compile.
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { configFile: path.join(__dirname, 'babel.config.js') }],
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testTimeout: 180_000,
  maxWorkers: 2,
};
