process.env.TZ = 'Asia/Kolkata';

function createProject(platform, directories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: directories.map((directory) => `<rootDir>/${directory}`),
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/test/support/jestSetup.ts'],
    globalSetup: '<rootDir>/test/support/jestGlobalSetup.ts',
    globalTeardown: '<rootDir>/test/support/jestGlobalTeardown.ts',
    // Under jest-expo only the Node build of axios can reach a server.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
  };
}

module.exports = {
  // Each project transforms React Native anew, which takes minutes, so unit tests share one.
  projects: [
    createProject('ios', ['src', 'test/acceptance']),
    createProject('android', ['test/acceptance']),
  ],
  maxWorkers: 2,
  workerIdleMemoryLimit: '2GB',
  // The first test of a file also waits for React Native to be transformed.
  testTimeout: 300_000,
};
