import {timingSafeEqual} from 'node:crypto'

import {reportSchema} from '@roadside/core/content/changes'
import {CATALOGUES} from '@roadside/core/content/registry'
import type {FastifyRequest} from 'fastify'
import * as z from 'zod/mini'

import {bearerToken} from '../accounts/guard'
import {hashToken} from '../accounts/tokens'
import type {Api} from '../http/api'
import {languageOf} from '../http/language'
import {problem, tooLarge} from '../http/problem'
import type {Services} from '../services'
import {throwAsProblem} from '../files/problem'
import {MAX_FILE_BYTES} from '../files/limits'
import {withWholeFile} from '../files/wholeFile'
import {importFile} from './importFile'
import type {SnapshotCache} from './snapshotCache'

const notStaff = problem(401, 'staff-token-required', {
  sr: 'За увоз је потребан токен за запослене.',
  en: 'An import needs the staff token.',
})

const flag = z.optional(z.enum(['true', 'false']))
// Strict, so that a misspelt dry run is refused and not carried out.
const querystring = z.strictObject({dryRun: flag, remove: flag})

const METHODS = [
  {method: 'PUT', update: false, summary: 'Replace the catalogue with a CSV or JSON file'},
  {
    method: 'PATCH',
    update: true,
    summary: 'Change the rows and fields that a CSV or JSON file names',
  },
] as const

async function withUpload<Result>(
  {raw, headers}: FastifyRequest,
  use: (bytes: Uint8Array) => Promise<Result>
): Promise<Result> {
  const refuse = (): Error => tooLarge({headers: {connection: 'close'}})
  if (Number(headers['content-length']) > MAX_FILE_BYTES) throw refuse()
  // The connection must outlive a refusal, to carry it.
  return withWholeFile(raw.iterator({destroyOnReturn: false}), refuse, use)
}

/** The import of the command line, over HTTP. Without a staff token these routes do not exist. */
export function addStaffRoutes(
  api: Api,
  {backOffice, now, settings}: Services,
  snapshots: SnapshotCache
): void {
  if (!settings.staffToken) return
  const digest = (token = ''): Buffer => Buffer.from(hashToken(token))
  const expected = digest(settings.staffToken)

  // This runs before the body is read, so only staff can make the server hold a large one.
  api.addHook('onRequest', async (request) => {
    if (!timingSafeEqual(digest(bearerToken(request)), expected)) throw notStaff()
  })
  api.removeAllContentTypeParsers()
  api.addContentTypeParser('*', (_request, _unread, done) => done(null))

  for (const catalogue of CATALOGUES) {
    for (const {method, update, summary} of METHODS) {
      api.route({
        method,
        url: `/staff/${catalogue.name}`,
        config: {public: true},
        schema: {summary, security: [{staff: []}], querystring, response: {200: reportSchema}},
        async handler(request) {
          const report = await withUpload(request, (bytes) =>
            importFile(backOffice, catalogue, bytes, {
              update,
              remove: request.query.remove === 'true',
              dryRun: request.query.dryRun === 'true',
              author: {kind: 'feed', name: null},
              now: now(),
            })
          ).catch(throwAsProblem(languageOf(request)))
          await snapshots.refresh()
          return report
        },
      })
    }
  }
}
