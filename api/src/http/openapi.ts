import swagger from '@fastify/swagger'
import {problemSchema} from '@roadside/core/contract/problem'
import {jsonSchemaTransform} from 'fastify-type-provider-zod'
import * as z from 'zod/mini'

import {version} from '../../../package.json'
import type {Api} from './api'

const PROBLEM = {
  description: 'A refusal or a failure',
  content: {'application/problem+json': {schema: problemSchema}},
}

/** Describes every route that is added after it. */
export async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Roadside API', version},
      servers: [{url: '/api'}],
      components: {
        securitySchemes: {
          session: {type: 'http', scheme: 'bearer'},
          staff: {type: 'http', scheme: 'bearer'},
          console: {type: 'apiKey', in: 'cookie', name: 'roadside_staff'},
        },
      },
    },
    transform: ({schema = {}, ...document}) =>
      jsonSchemaTransform({
        ...document,
        schema: {
          security: document.route.config?.public ? [] : [{session: []}],
          ...schema,
          response: {...(schema.response as object), default: PROBLEM},
        },
      }),
  })

  let document: string | undefined
  api.get(
    '/openapi.json',
    {config: {public: true}, schema: {summary: 'This document', response: {200: z.unknown()}}},
    (_request, reply) =>
      reply.type('application/json').send((document ??= JSON.stringify(api.swagger())))
  )
}
