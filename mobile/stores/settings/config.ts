import {configSchema, isFictionalNumber, type Config} from '@roadside/core/contract/config'
import * as z from 'zod/mini'

import {request} from '@/lib/api/client'
import {BUILD} from '@/lib/device/build'
import {storedRecord} from '@/lib/storage/records'

const shipped = JSON.stringify(BUILD.config)

// The server's answer is kept beside the build it replaced: a newer build overrules it.
const useFetched = storedRecord('config', {
  owner: 'phone',
  schema: () => z.nullable(z.object({shipped: z.string(), config: configSchema})),
  empty: null,
})

function choose(fetched: {shipped: string; config: Config} | null): Config {
  return fetched?.shipped === shipped ? fetched.config : BUILD.config
}

export const useConfig = (): Config => useFetched(choose)

/** A provider that this page may not call is offered by the next one. */
function withinReach(config: Config): Config {
  const isAnother = config.signInProvider?.issuer !== BUILD.config.signInProvider?.issuer
  return BUILD.isProviderFixed && isAnother ? {...config, signInProvider: null} : config
}

/** A production build keeps its own numbers even when it is pointed at a demo server. */
export async function refreshConfig(): Promise<Config> {
  const answer = withinReach(await request('/config', configSchema))
  const reachesNoOne = Object.values(answer.center).some(isFictionalNumber)
  const config =
    reachesNoOne && !BUILD.config.demo
      ? {...answer, center: BUILD.config.center, demo: false}
      : answer
  if (JSON.stringify(config) !== JSON.stringify(choose(useFetched.getState()))) {
    await useFetched.save({shipped, config})
  }
  return config
}
