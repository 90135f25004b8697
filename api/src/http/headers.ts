import cors from '@fastify/cors'

import type {Settings} from '../settings/settings'
import type {Api} from './api'

/** What every answer carries. It is little, because catalogue reads pay for each header. */
export function addCommonHeaders(server: Api, {publicUrl, corsOrigins}: Settings): void {
  const isHttps = publicUrl?.startsWith('https:')
  server.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id).header('x-content-type-options', 'nosniff')
    if (isHttps) reply.header('strict-transport-security', 'max-age=31536000')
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
