import type {Api} from './api'

/** Reads JSON only. Many clients name that type on every call, also on a DELETE with no body. */
export function readJsonBodies(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error')
  api.removeAllContentTypeParsers()
  api.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) => {
      if (body) parseJson(request, body, done)
      else done(null)
    }
  )
}
