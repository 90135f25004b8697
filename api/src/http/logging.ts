import {
  LogController,
  type FastifyBaseLogger,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify'

import {driverError} from '../db/errors'

interface LoggedError {
  [key: string]: unknown
  type: string
  message: string
  stack: string
}

/** Only these members: a database error's others quote the row, with its coordinates or hashes. */
export function loggedError(thrown: unknown): LoggedError {
  const {name = 'Error', message = '', stack = '', code} = Object(driverError(thrown))
  return {type: name, message, stack, code}
}

/** A route's `childLoggerFactory`, where nearly no request logs and a logger each would be waste. */
export const sharedLogger = (logger: FastifyBaseLogger): FastifyBaseLogger => logger

/** Names the request in each line, also on a route with the `sharedLogger`. */
export function logOf({log, server, id}: FastifyRequest): FastifyBaseLogger {
  return log === server.log ? log.child({reqId: id}) : log
}

/** One line a request, with the route's pattern and never the URL, which can hold a reset token. */
export class RequestLog extends LogController {
  constructor() {
    super({disableRequestLogging: true})
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const {method} = request
    const status = reply.statusCode
    // Catalogues, files and health checks: nearly all the traffic, and nothing to learn from it.
    if (method === 'GET' && status < 400 && !request.userId) return
    const ms = Math.round(reply.elapsedTime)
    logOf(request).info({method, route: request.routeOptions.url, status, ms}, 'request')
  }
}
