function phone(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src'],
    testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/test/jest/environment.js',
    // Local noon on a fixed date, so that no result depends on midnight or daylight saving time.
    fakeTimers: { now: new Date(2027, 0, 8, 12).getTime() },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/jest/setup.ts',
    ],
    transform: { ...preset.transform, '\\.pack$': '<rootDir>/test/jest/asset-path.js' },
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      ...preset.moduleNameMapper,
    },
  };
}

module.exports = { projects: [phone('ios'), phone('android')], testTimeout: 60_000 };
