import {configSchema, type Config} from '@roadside/core/contract/config'
import * as z from 'zod/mini'

import type {Feature} from './http/api'
import type {Settings} from './settings/settings'

/** What the app may know of the settings. */
export function publicConfig(settings: Settings): Config {
  const {center, demo, signInProvider} = settings
  return {center, demo, signInProvider, purchasesAvailable: settings.gateway !== null}
}

const okSchema = z.object({status: z.literal('ok')})

export const status: Feature = (api, {settings}) => {
  const config = {public: true}

  api.get(
    '/health',
    {config, schema: {summary: 'The server is up', response: {200: okSchema}}},
    () => ({status: 'ok' as const})
  )

  api.get(
    '/config',
    {
      config,
      schema: {summary: "The center's numbers and what is on", response: {200: configSchema}},
    },
    () => publicConfig(settings)
  )
}
