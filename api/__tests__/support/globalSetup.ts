import {symlink} from 'node:fs/promises'
import {dirname, join} from 'node:path'

import {buildServer} from '../drill/guards'
import {EMPTY_CLUSTER, keepEmptyCluster} from './emptyCluster'

export async function setup() {
  const [build] = await Promise.all([buildServer(), keepEmptyCluster()])
  await symlink(EMPTY_CLUSTER, join(dirname(build.cli), 'empty-cluster.tar.gz'))
  process.env.TEST_CLI = build.cli
  return build.close
}
