import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify'
import type {ZodTypeProvider} from 'fastify-type-provider-zod'
import * as z from 'zod/mini'

import type {Services} from '../services'

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>

/**
 * Adds routes under `/api` and defines jobs. Hooks and parsers that it adds affect only its routes.
 */
export type Feature = (api: Api, services: Services) => void | Promise<void>

/** The `response` of a route that answers with no body. */
export const NO_CONTENT = {204: z.undefined()}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route needs a signed-in user unless it sets this. */
    public?: boolean
  }
  interface FastifyRequest {
    /** The signed-in user. Empty on a public route. */
    userId: string
  }
}
