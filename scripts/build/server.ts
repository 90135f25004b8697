import {chmod, cp, writeFile} from 'node:fs/promises'

import {build} from 'esbuild'

import {emptyCluster} from '../../api/src/db/embedded'
import {dependencies} from '../../package.json'
import type {Part} from './part'

export const server: Part = {
  name: 'server',
  sources: ['api', 'core/src', 'package.json', 'pnpm-lock.yaml', 'scripts/build/server.ts'],
  outputs: ['dist/cli.js', 'dist/migrations', 'dist/assets'],
  async build() {
    await build({
      entryPoints: ['api/src/cli.ts'],
      outfile: 'dist/cli.js',
      bundle: true,
      platform: 'node',
      format: 'esm',
      target: 'node20.19',
      // These load native code, WebAssembly or data files from beside themselves.
      external: Object.keys(dependencies),
      define: {'process.env.ROADSIDE_BUNDLED': '"true"'},
      // The bundled CommonJS libraries require Node's own modules.
      banner: {
        js: `const require = process.getBuiltinModule('module').createRequire(import.meta.url);`,
      },
      logLevel: 'warning',
    })
    await chmod('dist/cli.js', 0o755)
    await cp('api/migrations', 'dist/migrations', {recursive: true})
    await cp('api/assets', 'dist/assets', {recursive: true})
  },
}

export const database: Part = {
  name: 'database',
  sources: [],
  variant: dependencies['@electric-sql/pglite'],
  outputs: ['dist/empty-cluster.tar.gz'],
  build: async () => writeFile('dist/empty-cluster.tar.gz', await emptyCluster('gzip')),
}
