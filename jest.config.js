const ES_MODULES = 'd3-.*|internmap|nanoid';
const PHONE_LIBRARIES =
  '(jest-)?react-native.*|@react-native.*|@react-navigation|expo.*|@expo.*|@notifee';
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const roots = ['<rootDir>/src', '<rootDir>/test'];

const nativeProject = {
  preset: 'jest-expo',
  roots,
  moduleNameMapper,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/seed.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES}|${PHONE_LIBRARIES})/)`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      roots,
      moduleNameMapper,
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      // The default pattern omits .mjs, which d3-geo ships.
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      setupFiles: ['<rootDir>/test/seed.ts'],
      transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES}|expo)/)`],
    },
    {
      ...nativeProject,
      displayName: 'native',
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    },
    {
      displayName: 'ios',
      preset: 'jest-expo',
      roots,
      moduleNameMapper,
      testMatch: ['<rootDir>/test/ios/**/*.test.ts'],
      globalSetup: '<rootDir>/test/ios/globalSetup.js',
      setupFiles: ['<rootDir>/test/seed.ts'],
      transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES}|${PHONE_LIBRARIES})/)`],
    },
    ...['ios', 'android'].map((platform) => ({
      ...nativeProject,
      displayName: `entry-${platform}`,
      preset: `jest-expo/${platform}`,
      testMatch: [`<rootDir>/test/entry/{common,${platform}}.test.ts`],
      globalSetup: '<rootDir>/test/ios/globalSetup.js',
    })),
  ],
};
