const path = require('node:path');

// These ship only as ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@reduxjs',
  'immer',
  'react-redux',
  '@shopify/flash-list',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: path.join(__dirname, '..'),
  roots: ['<rootDir>/test/mobile', '<rootDir>/mobile'],
  testMatch: ['<rootDir>/test/mobile/**/*.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/$1' },
  resolver: 'react-native-worklets/jest/resolver',
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/app/setup.js'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // Only to end a hang: no test is about speed.
  testTimeout: 60_000,
};
