import {existsSync} from 'node:fs'
import {mkdir, rename, writeFile} from 'node:fs/promises'
import {dirname} from 'node:path'
import {fileURLToPath} from 'node:url'

import {PGlite} from '@electric-sql/pglite'

import {dependencies} from '../../package.json'

const version = dependencies['@electric-sql/pglite']
export const EMPTY_CLUSTER = fileURLToPath(
  new URL(`../../node_modules/.cache/empty-cluster-${version}.tar`, import.meta.url)
)

export async function setup() {
  if (existsSync(EMPTY_CLUSTER)) return
  const client = await PGlite.create()
  const archive = await client.dumpDataDir('none')
  await client.close()
  await mkdir(dirname(EMPTY_CLUSTER), {recursive: true})
  await writeFile(`${EMPTY_CLUSTER}.${process.pid}`, archive.stream())
  await rename(`${EMPTY_CLUSTER}.${process.pid}`, EMPTY_CLUSTER)
}
