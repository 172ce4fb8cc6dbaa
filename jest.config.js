const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test\\.'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  moduleNameMapper: {
    // Metro resolves this to its source; only there does Babel turn its callbacks into worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    // The presets resolve the browser builds of these, and a real socket needs the Node builds.
    '^(ws|socket\\.io-client|engine\\.io-client)$': '<rootDir>/node_modules/$1',
  },
});

module.exports = {
  testTimeout: 240_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/{lib,components,dev}/**/*.test.ts'],
      setupFiles: ['<rootDir>/tests/support/seedPropertyTests.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
