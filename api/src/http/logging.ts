import {LogController, type FastifyReply, type FastifyRequest} from 'fastify'
import pino from 'pino'

import {driverError} from '../db/errors'

/**
 * Standard output, written ten times a second or as 8 kB gather, and at exit. A write for each
 * line would wake a thread for each request.
 */
export const logStream = (): pino.DestinationStream =>
  pino.destination({sync: false, minLength: 8192, periodicFlush: 100})

interface LoggedError {
  [key: string]: unknown
  type: string
  message: string
  stack: string
}

/** Logs only these members, because a database error's others quote the row, such as a position. */
export function loggedError(thrown: unknown): LoggedError {
  const {name = 'Error', message = '', stack = '', code} = Object(driverError(thrown))
  return {type: name, message, stack, code}
}

/** One line a request, with the route's pattern and never the URL, which can hold a reset token. */
export class RequestLog extends LogController {
  constructor() {
    super({disableRequestLogging: true})
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const {method} = request
    const status = reply.statusCode
    // Successful public reads (catalogues, files, health checks) would drown every other line.
    if (method === 'GET' && status < 400 && !request.userId) return
    const ms = Math.round(reply.elapsedTime)
    request.log.info({method, route: request.routeOptions.url, status, ms}, 'request')
  }
}
