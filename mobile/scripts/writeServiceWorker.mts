// Runs last, because the worker is named after the finished page and files.
import {build} from 'esbuild'
import assert from 'node:assert/strict'
import {hash} from 'node:crypto'
import {readdir, readFile} from 'node:fs/promises'

import {PATHS} from '@/lib/navigation/routes'

// Only the app's own screens come from the cache: the API and the card page share its origin.
const sections = new Set(Object.values(PATHS).map((path) => path.split('/')[0]))

const page = await readFile('dist/index.html', 'utf8')
const files = (await readdir('dist', {recursive: true}))
  .map((file) => `/${file.replaceAll('\\', '/')}`)
  .filter((file) => /^\/(_expo|assets)\/.*\.(js|ttf)$/.test(file))
  .sort()

const firstScript = files.find((file) => page.includes(`<script src="${file}"`))
assert(firstScript, 'The page names no script.')

await build({
  entryPoints: ['web/serviceWorker.ts'],
  outfile: 'dist/sw.js',
  bundle: true,
  minify: true,
  define: {
    RELEASE: JSON.stringify({
      name: `release-${hash('sha256', page + files.join()).slice(0, 16)}`,
      firstScript,
      files,
      screens: `^/(${[...sections].join('|')})($|/)`,
    }),
  },
})
