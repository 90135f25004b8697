const {buildSync} = require('esbuild')
const {readdirSync, readFileSync} = require('node:fs')
const path = require('node:path')

const APP = path.join(__dirname, '..')
const SOURCE_FOLDERS = ['../core/src', 'app', 'components', 'forms', 'hooks', 'lib', 'stores']

function membersInUse() {
  const source = SOURCE_FOLDERS.map((folder) => path.join(APP, folder))
    .flatMap((folder) =>
      readdirSync(folder, {recursive: true}).map((file) => path.join(folder, file))
    )
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n')
  const named = new Set(Array.from(source.matchAll(/\bz\s*\.(\w+)/g), ([, member]) => member))
  // The rest are types: `z.infer`, `z.ZodMiniType` and what `z.core` holds.
  return Object.keys(require('zod/mini')).filter((member) => named.has(member) && member !== 'core')
}

/**
 * Metro cannot drop the unused members of `import * as z`, and would bundle 520 KB of zod with all
 * its locales. esbuild can, so this writes a zod of only what the sources name, and answers its path.
 */
module.exports = function trimZod() {
  const outfile = path.join(APP, 'generated/zod.js')
  buildSync({
    stdin: {contents: `export {${membersInUse()}} from 'zod/mini'`, resolveDir: APP},
    bundle: true,
    format: 'esm',
    outfile,
  })
  return outfile
}
