process.env.TZ = 'Asia/Kolkata';

module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  testTimeout: 60_000,
};
