import {negotiate} from '@fastify/accept-negotiator'
import type {FastifyReply, FastifyRequest} from 'fastify'
import * as z from 'zod/mini'

import type {Feature} from '../http/api'
import {languageOf} from '../http/language'
import {sharedLogger} from '../http/logging'
import {CATALOGUES} from './catalogues'
import type {Answers} from './snapshot'
import {Snapshots} from './snapshots'
import {addStaffRoutes} from './staffRoutes'

const ENCODINGS = ['br' as const, 'gzip' as const]
const NOT_MODIFIED = z.null().register(z.globalRegistry, {description: 'The ETag still holds'})

function send(answers: Answers, request: FastifyRequest, reply: FastifyReply): void {
  const answer = answers[languageOf(request)]
  // Without Origin here, a shared cache could hand one site the CORS headers meant for another.
  reply.header('vary', 'Accept-Language, Accept-Encoding, Origin')
  reply.header('cache-control', 'public, no-cache')
  reply.header('etag', answer.etag)

  const held = request.headers['if-none-match']
  if (held === '*' || held?.includes(answer.etag.slice('W/'.length))) {
    reply.code(304).send()
    return
  }
  const encoding = negotiate(request.headers['accept-encoding'] ?? '', ENCODINGS)
  if (encoding) reply.header('content-encoding', encoding)
  reply.type('application/json; charset=utf-8').send(answer[encoding ?? 'identity'])
}

export const catalogues: Feature = (api, services) => {
  const snapshots = new Snapshots(services)
  api.addHook('onReady', async () => snapshots.watch())
  api.addHook('onClose', () => snapshots.stop())
  api.register(async (staff) => addStaffRoutes(staff, services, snapshots))

  for (const catalogue of CATALOGUES) {
    const {name, summary, served} = catalogue
    api.get(
      `/${name}`,
      {
        config: {public: true},
        childLoggerFactory: sharedLogger,
        schema: {summary, response: {200: z.array(served), 304: NOT_MODIFIED}},
      },
      (request, reply) => {
        const ready = snapshots.ready(catalogue)
        if (ready) return send(ready, request, reply)
        snapshots
          .answers(catalogue)
          .then((answers) => send(answers, request, reply))
          .catch((error) => reply.send(error))
      }
    )
  }
}
