import type {FastifyRequest} from 'fastify'

import type {Api} from './api'

/** Makes JSON the scope's only kind of body. `problemOf` sees it as sent, before it is parsed. */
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
      const refusal = problemOf?.(request, body)
      if (refusal) done(refusal)
      // Many clients name the type on every call, also on a DELETE with no body.
      else if (!body) done(null)
      else parseJson(request, body, done)
    }
  )
}
