import type {FastifyRequest} from 'fastify'

import type {Api} from './api'

/** Accepts only JSON bodies in the scope. `problemOf` can reject the raw text before it is parsed. */
export function readJsonBodies(
  api: Api,
  problemOf?: (request: FastifyRequest, body: string) => Error | null
): void {
  const parseJson = api.getDefaultJsonParser('error', 'error')
  api.removeAllContentTypeParsers()
  api.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) => {
      const problem = problemOf?.(request, body)
      if (problem) done(problem)
      // Many clients name the type on every call, also on a DELETE with no body.
      else if (!body) done(null)
      else parseJson(request, body, done)
    }
  )
}
