process.env.TZ = 'Asia/Kolkata';

function createProject(displayName, platform, directory) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    roots: [`<rootDir>/${directory}`],
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/test/support/jestSetup.ts'],
    // Under jest-expo only the Node build of axios can reach a server.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
  };
}

module.exports = {
  projects: [
    createProject('unit', 'ios', 'src'),
    ...['ios', 'android'].map((platform) => ({
      ...createProject(platform, platform, 'test/acceptance'),
      globalSetup: '<rootDir>/test/support/jestGlobalSetup.ts',
      globalTeardown: '<rootDir>/test/support/jestGlobalTeardown.ts',
    })),
  ],
  // The first test of a file also waits for React Native to be transformed.
  testTimeout: 120_000,
};
