// West of UTC, a conversion through UTC shifts evening entries to the next day and fails the tests.
process.env.TZ = 'America/Los_Angeles';

const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@exodus',
  'gifted-charts-core',
  'nanoid',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/functions/lib'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const EMULATOR_TESTS = '<rootDir>/**/*.emulator.test.ts';
const DEVICE_ADAPTER_TESTS = '<rootDir>/src/services/device/**/*.test.ts';

function createNodeProject(displayName, testMatch, options) {
  return { ...sharedOptions, displayName, testMatch, testEnvironment: 'node', ...options };
}

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx', DEVICE_ADAPTER_TESTS],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupPlatform.js'],
  };
}

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which halves the speed on two.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('unit', ['<rootDir>/{src,dev,functions,plugins}/**/*.test.ts'], {
      testPathIgnorePatterns: ['/node_modules/', '/src/services/device/', '\\.emulator\\.test\\.ts$'],
      setupFilesAfterEnv: ['<rootDir>/test/setupProperties.js'],
    }),
    createPlatformProject('ios'),
    createPlatformProject('android'),
    createNodeProject('emulator', [EMULATOR_TESTS], {
      setupFilesAfterEnv: ['<rootDir>/test/setupProperties.js'],
    }),
    createNodeProject('browser', ['<rootDir>/e2e/**/*.test.ts']),
  ],
};
