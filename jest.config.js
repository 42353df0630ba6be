// Packages that publish only ES modules or untranspiled sources.
const TRANSFORMED_PACKAGES = [
  '@exodus/bytes',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'd3-[^/]+',
  'immer',
  'kdbush',
  'lucide-react-native',
  'react-error-boundary',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
  'suncalc',
  'supercluster',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/test/support/jestEnvironment.js',
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  testTimeout: 60_000,
};
