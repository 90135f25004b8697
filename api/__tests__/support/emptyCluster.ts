import {existsSync} from 'node:fs'
import {mkdir, rename, writeFile} from 'node:fs/promises'
import {dirname} from 'node:path'
import {fileURLToPath} from 'node:url'

import {dependencies} from '../../package.json'
import {emptyCluster} from '../../src/db/embedded'

const version = dependencies['@electric-sql/pglite']
export const EMPTY_CLUSTER = fileURLToPath(
  new URL(`../../node_modules/.cache/empty-cluster-${version}.tar`, import.meta.url)
)

export async function keepEmptyCluster() {
  if (existsSync(EMPTY_CLUSTER)) return
  await mkdir(dirname(EMPTY_CLUSTER), {recursive: true})
  await writeFile(`${EMPTY_CLUSTER}.${process.pid}`, await emptyCluster('none'))
  await rename(`${EMPTY_CLUSTER}.${process.pid}`, EMPTY_CLUSTER)
}
