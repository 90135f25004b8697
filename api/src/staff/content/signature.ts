import type {FastifyRequest} from 'fastify'

import type {Signature} from '../../catalogues/writer'
import type {Store} from '../activity'

export function signedBy({staff}: FastifyRequest, {now}: Store): Signature {
  return {author: {kind: 'staff', name: staff.email}, now: now()}
}
