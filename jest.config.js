const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/app', '<rootDir>/components', '<rootDir>/lib'],
  testMatch,
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native.*|@?expo.*|@react-navigation|@shopify|victory.*|d3-.*|internmap)/)',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
});

// Every test runs as iOS. Those named `.phones.test` run as Android too.
module.exports = {
  testTimeout: 60_000,
  projects: [project('ios', ['**/*.test.ts?(x)']), project('android', ['**/*.phones.test.ts?(x)'])],
};
