/** The pure rules run once. Everything else runs twice, as iOS and as Android. */
const [notTransformed, ...rest] = require('jest-expo/jest-preset').transformIgnorePatterns;

process.env.TZ = 'America/New_York';

const asPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.ts?(x)'],
  setupFiles: ['<rootDir>/test/support/native/install.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/each-test.js'],
  transformIgnorePatterns: [notTransformed.replace('(?!(', '(?!(gifted-charts-core|'), ...rest],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'rules',
      testMatch: ['<rootDir>/test/rules/**/*.test.ts'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    },
    asPhone('ios'),
    asPhone('android'),
  ],
};
