import cors from '@fastify/cors'

import type {Settings} from '../settings/settings'
import type {Api} from './api'

export function addCommonHeaders(server: Api, {publicUrl, corsOrigins}: Settings): void {
  const common = {
    'x-content-type-options': 'nosniff',
    ...(publicUrl?.startsWith('https:') && {'strict-transport-security': 'max-age=31536000'}),
  }
  server.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id).headers(common)
    done()
  })

  if (corsOrigins.length === 0) return
  server.register(cors, {
    origin: corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', 'retry-after', 'x-request-id'],
    maxAge: 7200,
  })
}
