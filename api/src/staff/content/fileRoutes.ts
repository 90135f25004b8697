import {hash} from 'node:crypto'

import {uploadQuerySchema, uploadReportSchema} from '@roadside/core/contract/staff/content'

import {exportCsv, exportJson} from '../../catalogues/exportFile'
import {importFile} from '../../catalogues/importFile'
import {fitsCsv} from '../../files/columns'
import {acceptUploads, withUpload} from '../../files/upload'
import type {Feature} from '../../http/api'
import {problem} from '../../http/problem'
import {named, params} from './params'
import {signedBy} from './signature'

const previewOutdated = problem(409, 'preview-outdated', {
  sr: 'Садржај је измењен после прегледа, па ништа није увезено. Погледајте нови преглед.',
  en: 'The content has changed since the preview, so nothing was imported. Look at the new preview.',
})

const approvalOf = (removed: string[]): string => hash('sha1', removed.join(' '))

export const fileRoutes: Feature = (api, services) => {
  const {db} = services
  acceptUploads(api)

  api.post(
    '/content/:catalogue/file',
    {
      schema: {
        summary: 'Preview or import the file in the body',
        params,
        querystring: uploadQuerySchema,
        response: {200: uploadReportSchema},
      },
    },
    async (request) => {
      const {mode, approval} = request.query
      const report = await withUpload(request, (bytes) =>
        importFile(db, named(request), bytes, {
          ...signedBy(request, services),
          update: mode === 'update',
          dryRun: !approval,
          remove(ids) {
            if (approvalOf(ids) !== approval) throw previewOutdated()
            return true
          },
        })
      )
      return {...report, approval: approvalOf(report.removed)}
    }
  )

  api.get(
    '/content/:catalogue/file',
    {schema: {summary: 'A catalogue as CSV, or as JSON if it holds lists', params}},
    async (request, reply) => {
      const catalogue = named(request)
      const [extension, type, render] = fitsCsv(catalogue.stored)
        ? ['csv', 'text/csv', exportCsv]
        : ['json', 'application/json', exportJson]
      const text = await render(db, catalogue)
      return reply
        .type(`${type}; charset=utf-8`)
        .header('content-disposition', `attachment; filename="${catalogue.name}.${extension}"`)
        .send(text)
    }
  )
}
