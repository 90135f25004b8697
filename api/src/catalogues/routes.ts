import {negotiate} from '@fastify/accept-negotiator'
import {CATALOGUES} from '@roadside/core/content/registry'
import type {FastifyReply, FastifyRequest} from 'fastify'
import * as z from 'zod/mini'

import type {Feature} from '../http/api'
import {isHeld} from '../http/conditional'
import {languageOf} from '../http/language'
import type {Answer} from './answer'
import {SnapshotCache} from './snapshotCache'
import {addStaffRoutes} from './staffRoutes'

const ENCODINGS = ['br' as const, 'gzip' as const]
const NOT_MODIFIED = z.null().register(z.globalRegistry, {description: 'The ETag still holds'})

// It returns nothing, because a handler that returns the reply makes Fastify watch its stream.
function sendAnswer(request: FastifyRequest, reply: FastifyReply, answer: Answer): void {
  reply.headers({
    // Without Origin here, a shared cache could hand one site the CORS headers meant for another.
    vary: 'Accept-Language, Accept-Encoding, Origin',
    'cache-control': 'public, no-cache',
    etag: answer.etag,
  })
  if (isHeld(request, answer.etag)) return void reply.code(304).send()

  const encoding = negotiate(request.headers['accept-encoding'] ?? '', ENCODINGS)
  if (encoding) reply.header('content-encoding', encoding)
  reply.type('application/json; charset=utf-8').send(answer[encoding ?? 'identity'])
}

export const catalogueRoutes: Feature = (api, services) => {
  const snapshots = new SnapshotCache(services)
  services.afterContentChange.push(() => snapshots.refresh())
  services.readinessChecks.push(() => snapshots.requireCurrent())
  api.addHook('onReady', async () => snapshots.watch())
  api.addHook('onClose', () => snapshots.stop())
  api.register(async (staff) => addStaffRoutes(staff, services, snapshots))

  for (const catalogue of CATALOGUES) {
    const {name, summary, served} = catalogue
    api.get(
      `/${name}`,
      {
        config: {public: true},
        schema: {summary, response: {200: z.array(served), 304: NOT_MODIFIED}},
      },
      async (request, reply: FastifyReply) => {
        const answers = await snapshots.answers(catalogue)
        sendAnswer(request, reply, answers[languageOf(request)])
      }
    )
  }
}
