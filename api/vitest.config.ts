import {defineConfig} from 'vitest/config'

export default defineConfig({
  test: {
    include: ['__tests__/**/*.test.ts'],
    globalSetup: '__tests__/support/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Loading the server and compiling PGlite for each file would take half of the time.
    isolate: false,
    restoreMocks: true,
    maxWorkers: '75%',
  },
})
