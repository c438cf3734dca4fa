// Local-day rules are tested in Vietnam's time zone, whatever the machine's is.
process.env.TZ = 'Asia/Ho_Chi_Minh';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'react-redux',
  'react-error-boundary',
  '@reduxjs/toolkit',
  'immer',
  'gifted-charts-core',
  'hanviet-pinyin-words',
  'p-limit',
  'yocto-queue',
];

const commonOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/', '<rootDir>/.cache/'],
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

const createPlatformProject = (platform) => ({
  ...commonOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // The preset's Babel caller, plus React Compiler: the tests then run the code that ships.
  transform: {
    '^(?!.*/node_modules/).+\\.tsx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  testMatch: ['<rootDir>/(src|dev)/**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['<rootDir>/src/domain/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/(scripts|src/domain)/**/*.test.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
