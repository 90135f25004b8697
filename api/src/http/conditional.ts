import {hash} from 'node:crypto'
import {promisify} from 'node:util'
import {gzip} from 'node:zlib'

import {negotiate} from '@fastify/accept-negotiator'
import type {FastifyReply, FastifyRequest} from 'fastify'

/** Anything shorter fits in one packet as it is. */
const MIN_COMPRESSED_LENGTH = 1024

const compress = promisify(gzip)

/** Weak, as all encodings of an answer share it. */
export const etagOf = (digest: string): string => `W/"${digest.slice(0, 22)}"`

export function isHeld({headers}: FastifyRequest, etag: string): boolean {
  const held = headers['if-none-match']
  return held === '*' || held?.includes(etag.slice('W/'.length)) === true
}

/**
 * An `onSend` hook for JSON that is made anew for each request: 304 if the caller holds the same,
 * and otherwise gzip.
 */
export function sendLittle(
  request: FastifyRequest,
  reply: FastifyReply,
  json: unknown,
  done: (error: Error | null, payload?: unknown) => void
): void {
  if (typeof json !== 'string' || reply.statusCode >= 300) return done(null, json)
  if (request.method === 'GET') {
    const etag = etagOf(hash('sha256', json, 'base64url'))
    reply.header('etag', etag)
    if (isHeld(request, etag)) {
      reply.code(304)
      return done(null, null)
    }
  }
  const accepted = request.headers['accept-encoding'] ?? ''
  if (json.length < MIN_COMPRESSED_LENGTH || !negotiate(accepted, ['gzip'])) return done(null, json)
  compress(json).then((packed) => {
    reply.header('content-encoding', 'gzip')
    done(null, packed)
  }, done)
}
