import {timingSafeEqual} from 'node:crypto'

import {reportSchema} from '@roadside/core/content/changes'
import {CATALOGUES} from '@roadside/core/content/registry'
import * as z from 'zod/mini'

import {bearerToken} from '../accounts/guard'
import {hashToken} from '../accounts/tokens'
import {acceptUploads, withUpload} from '../files/upload'
import type {Api} from '../http/api'
import {problem} from '../http/problem'
import type {Services} from '../services'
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
  acceptUploads(api)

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
          )
          await snapshots.refresh()
          return report
        },
      })
    }
  }
}
