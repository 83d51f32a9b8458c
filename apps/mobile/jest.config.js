const { readdirSync } = require('node:fs');
const path = require('node:path');

const fakesFolder = path.join(__dirname, 'testing/fakes');
const packages = path.join(__dirname, '../../node_modules');

// A file in testing/fakes stands in for the native library that it is named after.
const fakes = readdirSync(fakesFolder, { recursive: true })
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => [
    `^${file.replace(/\.tsx?$/, '').replaceAll(path.sep, '/')}$`,
    path.join(fakesFolder, file),
  ]);

const shippedAsSource = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gluestack-ui',
  '@shopify/flash-list',
  'nativewind',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/testing'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${shippedAsSource.join('|')})`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
  moduleNameMapper: {
    ...Object.fromEntries(fakes),
    '\\.css$': '<rootDir>/testing/no-styles.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@testing/(.*)$': '<rootDir>/testing/$1',
    '^axios$': path.join(packages, 'axios/dist/node/axios.cjs'),
    '^lucide-react-native/icons/(.*)$': path.join(
      packages,
      'lucide-react-native/dist/cjs/icons/$1',
    ),
  },
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: require.resolve('@repair/server/testing/lending/start-lender'),
  maxWorkers: 2,
  testTimeout: 120_000,
};
