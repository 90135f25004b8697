import {chmod, cp, readFile, writeFile} from 'node:fs/promises'
import {join} from 'node:path'

import {build} from 'esbuild'

import {emptyCluster} from '../../api/src/db/embedded'
import {dependencies} from '../../package.json'
import {ROOT} from '../shell'
import type {Part} from './part'

/**
 * esbuild leaves such letters in patterns and comments. V8 keeps the source, and a single one makes
 * it take two bytes a character, which the heap's growth then multiplies.
 */
async function escapeBeyondAscii(file: string): Promise<void> {
  const escape = (letter: string): string =>
    `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`
  await writeFile(file, (await readFile(file, 'utf8')).replace(/[\u0080-\uffff]/g, escape))
}

export async function bundleServer(folder: string): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['api/src/cli.ts'],
    outfile: join(folder, 'cli.js'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20.19',
    // These load native code, WebAssembly or data files from beside themselves.
    external: Object.keys(dependencies),
    define: {
      'process.env.ROADSIDE_BUNDLED': '"true"',
      // As Node has it from version 21. Without it `pg` loads all of `fetch` to learn where it runs.
      navigator: '{"userAgent": "Node.js"}',
    },
    // The bundled CommonJS libraries require Node's own modules.
    banner: {
      js: `const require = process.getBuiltinModule('module').createRequire(import.meta.url);`,
    },
    logLevel: 'warning',
  })
  await escapeBeyondAscii(join(folder, 'cli.js'))
  await chmod(join(folder, 'cli.js'), 0o755)
  await cp(join(ROOT, 'api/migrations'), join(folder, 'migrations'), {recursive: true})
  await cp(join(ROOT, 'api/assets'), join(folder, 'assets'), {recursive: true})
}

export const server: Part = {
  name: 'server',
  sources: ['api', 'core/src', 'package.json', 'pnpm-lock.yaml', 'scripts/build/server.ts'],
  outputs: ['dist/cli.js', 'dist/migrations', 'dist/assets'],
  build: () => bundleServer(join(ROOT, 'dist')),
}

export const database: Part = {
  name: 'database',
  sources: [],
  variant: dependencies['@electric-sql/pglite'],
  outputs: ['dist/empty-cluster.tar.gz'],
  build: async () => writeFile('dist/empty-cluster.tar.gz', await emptyCluster('gzip')),
}
