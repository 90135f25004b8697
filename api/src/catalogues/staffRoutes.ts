import {timingSafeEqual} from 'node:crypto'

import {CATALOGUES} from '@roadside/core/content/registry'
import type {FastifyRequest} from 'fastify'
import * as z from 'zod/mini'

import {bearerToken} from '../accounts/guard'
import {hashToken} from '../accounts/tokens'
import type {Api} from '../http/api'
import {languageOf} from '../http/language'
import {problem, type ProblemError} from '../http/problem'
import type {Services} from '../services'
import {describeRefusal, RefusedFile} from './files/refusals'
import {importFile, reportSchema} from './files/importFile'
import {MAX_FILE_BYTES} from './files/limits'
import type {SnapshotCache} from './snapshotCache'

const MAX_LISTED_REFUSALS = 1000

const notStaff = problem(401, 'staff-token-required', {
  sr: 'За увоз је потребан токен за запослене.',
  en: 'An import needs the staff token.',
})
const fileRefused = problem(422, 'file-refused', {
  sr: 'Датотека има грешке, па ништа није увезено.',
  en: 'The file has faults, so nothing was imported.',
})

function asProblem({refusals}: RefusedFile, request: FastifyRequest): ProblemError {
  const language = languageOf(request)
  const errors = refusals.slice(0, MAX_LISTED_REFUSALS).map((refusal) => ({
    row: refusal.row,
    field: refusal.column ?? 'body',
    detail: describeRefusal(refusal, language),
  }))
  return fileRefused({members: {faultCount: refusals.length, errors}})
}

// Strict, so that a misspelt dry run is refused and not carried out.
const querystring = z.strictObject({dryRun: z.optional(z.enum(['true', 'false']))})

const METHODS = [
  {method: 'PUT', update: false, summary: 'Replace the catalogue with a CSV or JSON file'},
  {
    method: 'PATCH',
    update: true,
    summary: 'Change the rows and fields that a CSV or JSON file names',
  },
] as const

/** The import of the command line, over HTTP. Without a staff token these routes do not exist. */
export function addStaffRoutes(
  api: Api,
  {db, now, settings}: Services,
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
  api.addContentTypeParser('*', {parseAs: 'buffer'}, (_request, bytes, done) => done(null, bytes))

  for (const catalogue of CATALOGUES) {
    for (const {method, update, summary} of METHODS) {
      api.route({
        method,
        url: `/staff/${catalogue.name}`,
        config: {public: true},
        bodyLimit: MAX_FILE_BYTES,
        schema: {summary, security: [{staff: []}], querystring, response: {200: reportSchema}},
        async handler(request) {
          const bytes = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0)
          const dryRun = request.query.dryRun === 'true'
          try {
            const report = await importFile(db, catalogue, bytes, {update, dryRun, now: now()})
            await snapshots.refresh()
            return report
          } catch (error) {
            throw error instanceof RefusedFile ? asProblem(error, request) : error
          }
        },
      })
    }
  }
}
