// Runs last, because the worker records a hash of every exported file.
import {generateSW} from 'workbox-build'

import {PATHS} from '@/lib/navigation/routes'

// Only the app's own screens come from the cache: the API and the card page share its origin.
const sections = new Set(Object.values(PATHS).map((path) => path.split('/')[0]))

await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,ttf,ico}'],
  maximumFileSizeToCacheInBytes: 10_000_000,
  swDest: 'dist/sw.js',
  navigateFallback: '/index.html',
  navigateFallbackAllowlist: [new RegExp(`^/(${[...sections].join('|')})($|[/?])`)],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
})
