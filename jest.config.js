// Packages that are published as ES modules, Flow or TypeScript.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'cpf-cnpj-validator',
  'thumbhash',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test-support'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test-support/$1',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test-support/setup-native.ts'],
    testMatch: ['**/*.test.tsx', '**/src/platform/native/*.test.ts'],
  };
}

const nodeProject = {
  ...sharedConfig,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/src/platform/native/'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', platform: 'web', isServer: true } },
    ],
  },
};

module.exports = {
  projects: [
    nodeProject,
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
  // The first render in a file also loads and transforms the screens.
  testTimeout: 60_000,
};
