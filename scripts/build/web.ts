import {cp, readdir, readFile, writeFile} from 'node:fs/promises'
import {join} from 'node:path'
import {promisify} from 'node:util'
import {brotliCompress, constants, gzip} from 'node:zlib'

import {sh} from '../shell'
import type {Part} from './part'

const COMPRESSIBLE = /\.(js|css|json|svg|ttf|ico|webmanifest)$/
/** Quality 11 takes much longer for very little. */
const BROTLI = {params: {[constants.BROTLI_PARAM_QUALITY]: 10}}

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file)
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI))
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, {level: 9}))
}

export const web: Part = {
  name: 'web app',
  sources: ['mobile', 'core/src', 'pnpm-lock.yaml', 'scripts/build/web.ts'],
  outputs: ['dist/web'],
  async build() {
    sh('pnpm -C mobile build:web')
    await cp('mobile/dist', 'dist/web', {recursive: true})
    const files = await readdir('dist/web', {recursive: true, withFileTypes: true})
    await Promise.all(
      files
        .filter((file) => file.isFile() && COMPRESSIBLE.test(file.name))
        .map((file) => precompress(join(file.parentPath, file.name)))
    )
  },
}
