import {readdir, readFile, writeFile} from 'node:fs/promises'
import {join} from 'node:path'
import {promisify} from 'node:util'
import {brotliCompress, constants, gzip} from 'node:zlib'

const COMPRESSIBLE = /\.(js|css|json|svg|ttf|ico|webmanifest)$/
/** Quality 11 takes much longer for very little. */
const BROTLI = {params: {[constants.BROTLI_PARAM_QUALITY]: 10}}

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file)
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI))
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, {level: 9}))
}

/** Puts a Brotli and a gzip copy beside each file that gains from one. */
export async function precompressFolder(folder: string): Promise<void> {
  const files = await readdir(folder, {recursive: true, withFileTypes: true})
  await Promise.all(
    files
      .filter((file) => file.isFile() && COMPRESSIBLE.test(file.name))
      .map((file) => precompress(join(file.parentPath, file.name)))
  )
}
