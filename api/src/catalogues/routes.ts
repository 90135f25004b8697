import type {IncomingMessage} from 'node:http'

import {negotiate} from '@fastify/accept-negotiator'
import type {FastifyReply} from 'fastify'
import * as z from 'zod/mini'

import type {Feature} from '../http/api'
import {languageOf} from '../http/language'
import {addShortcuts, type ReadyAnswer, type Shortcut} from '../http/shortcuts'
import {CATALOGUES} from './registry'
import type {Answers} from './snapshot'
import {SnapshotCache} from './snapshotCache'
import {addStaffRoutes} from './staffRoutes'

const ENCODINGS = ['br' as const, 'gzip' as const]
const NOT_MODIFIED = z.null().register(z.globalRegistry, {description: 'The ETag still holds'})

function answerTo(request: IncomingMessage, answers: Answers): ReadyAnswer {
  const answer = answers[languageOf(request)]
  const headers: ReadyAnswer['headers'] = {
    // Without Origin here, a shared cache could hand one site the CORS headers meant for another.
    vary: 'Accept-Language, Accept-Encoding, Origin',
    'cache-control': 'public, no-cache',
    etag: answer.etag,
  }
  const held = request.headers['if-none-match']
  if (held === '*' || held?.includes(answer.etag.slice('W/'.length))) return {status: 304, headers}

  const encoding = negotiate(request.headers['accept-encoding'] ?? '', ENCODINGS)
  const body = answer[encoding ?? 'identity']
  if (encoding) headers['content-encoding'] = encoding
  headers['content-type'] = 'application/json; charset=utf-8'
  headers['content-length'] = String(body.length)
  return {status: 200, headers, body}
}

export const catalogueRoutes: Feature = (api, services) => {
  const snapshots = new SnapshotCache(services)
  api.addHook('onReady', async () => snapshots.watch())
  api.addHook('onClose', () => snapshots.stop())
  api.register(async (staff) => addStaffRoutes(staff, services, snapshots))

  const shortcuts = new Map<string, Shortcut>()
  for (const catalogue of CATALOGUES) {
    const {name, summary, served} = catalogue
    api.get(
      `/${name}`,
      {
        config: {public: true},
        schema: {summary, response: {200: z.array(served), 304: NOT_MODIFIED}},
      },
      async ({raw}, reply: FastifyReply) => {
        const {status, headers, body} = answerTo(raw, await snapshots.answers(catalogue))
        return reply.code(status).headers(headers).send(body)
      }
    )
    shortcuts.set(`${api.prefix}/${name}`, (request) => {
      const answers = snapshots.ready(catalogue)
      return answers && answerTo(request, answers)
    })
  }
  addShortcuts(api, services.settings, shortcuts)
}
