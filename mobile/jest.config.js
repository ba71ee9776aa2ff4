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

const sharedConfig = {
  rootDir: __dirname,
  preset: '@react-native/jest-preset',
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { configFile: path.join(__dirname, 'babel.config.js') }],
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
};

module.exports = {
  projects: [
    { ...sharedConfig, displayName: 'ios', testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'] },
    {
      ...sharedConfig,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/test/tabs.test.tsx'],
    },
  ],
  testTimeout: 180_000,
  maxWorkers: 2,
};
