import {configSchema, timeSchema, type Config} from '@roadside/core/contract/config'
import {sql} from 'drizzle-orm'
import * as z from 'zod/mini'

import type {Feature} from './http/api'
import type {Settings} from './settings/settings'

/** The part of the settings that is safe to send to the app. */
export function publicConfig(settings: Settings): Config {
  const {center, demo, signInProvider} = settings
  return {center, demo, signInProvider, purchasesAvailable: settings.gateway !== null}
}

const okSchema = z.object({status: z.literal('ok')})

export const status: Feature = (api, {db, settings, now, readinessChecks}) => {
  const config = {public: true}

  api.get(
    '/health',
    {config, schema: {summary: 'The server is up', response: {200: okSchema}}},
    () => ({status: 'ok' as const})
  )

  api.get(
    '/ready',
    {
      config,
      schema: {
        summary: 'The database takes writes, and content is current',
        response: {200: okSchema},
      },
    },
    async () => {
      // It writes nothing, but a read-only database refuses it.
      await db.execute(sql`delete from format_versions where false`)
      for (const check of readinessChecks) await check()
      return {status: 'ok' as const}
    }
  )

  api.get(
    '/time',
    {config, schema: {summary: 'The clock by which dates are judged', response: {200: timeSchema}}},
    async (_, reply) => reply.header('cache-control', 'no-store').send({now: now().toISOString()})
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
