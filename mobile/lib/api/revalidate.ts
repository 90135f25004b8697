import type * as z from 'zod/mini'

import {exchange} from './client'

// By the value's identity, so a list that was changed on the phone no longer passes for the server's.
const etags = new WeakMap<object, string>()

/** A GET that answers with `held` itself if that is what it gave before, and it still holds. */
export function revalidate<Answer extends object>(
  path: string,
  schema: z.ZodMiniType<Answer>,
  {held, as}: {held: Answer; as: string}
): Promise<Answer> {
  const known = etags.get(held)
  const headers = known ? {'If-None-Match': known} : undefined
  return exchange(path, {as, headers}, async (response) => {
    if (response.status === 304) return held
    const answer = schema.parse(await response.json())
    const etag = response.headers.get('ETag')
    if (etag) etags.set(answer, etag)
    return answer
  })
}
