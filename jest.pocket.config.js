const app = require('./jest.config');

/** The background task against the real server. It raises real alerts, so it runs apart from other tests. */
module.exports = {
  ...app,
  // The first test also waits for the app to be compiled.
  testTimeout: 180_000,
  globalSetup: '<rootDir>/test/pocket/start-stack.js',
  globalTeardown: '<rootDir>/test/pocket/stop-stack.js',
  projects: app.projects.map((phone) => ({
    ...phone,
    // Fake timers start at the real time, which the server uses.
    fakeTimers: {},
    roots: ['<rootDir>/test/pocket'],
    testMatch: ['<rootDir>/test/pocket/*.test.ts'],
  })),
};
