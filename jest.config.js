// Test dates are literal local times. This zone has daylight saving time.
process.env.TZ = 'America/New_York';

const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'standard-navigation',
  'double-metaphone',
  'nanoid',
  'stemmer',
];

const NODE_TEST_DIRECTORIES = ['src/domain', 'src/stores', 'scripts', 'dev/content-host'];

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    // Tests name officeholders, so they use a fixed feed that a content update does not change.
    '^@content/officeholders.json$': '<rootDir>/test/fixtures/officeholders.json',
    '^@content/(.*)$': '<rootDir>/content/public/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test,dev}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  // A cold Babel transform of React Native counts against the first test of a file.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
