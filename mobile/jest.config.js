const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  // These come only as ES modules or as React Native source.
  transformIgnorePatterns: [
    '/node_modules/(?!\\.pnpm|@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|uuid|supercluster|kdbush)',
    '/node_modules/@react-native/babel-preset/',
  ],
})

// Leaves Node's fetch in place: Expo's own needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1'

// The app shows times on the phone's clock, and this phone is in Serbia.
process.env.TZ = 'Europe/Belgrade'

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/__tests__/support/startServer.js',
  globalTeardown: '<rootDir>/__tests__/support/stopServer.js',
  testTimeout: 60_000,
}
