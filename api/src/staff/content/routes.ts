import {AUTHOR_KINDS, changeSchema} from '@roadside/core/content/changes'
import {roadEvents} from '@roadside/core/content/kinds/roadEvents'
import {CATALOGUES} from '@roadside/core/content/registry'
import {typedText} from '@roadside/core/contract/fields'
import {pageOf, pagingSchema} from '@roadside/core/contract/staff/activity'
import {
  catalogueStateSchema,
  itemEditSchema,
  waitRowSchema,
} from '@roadside/core/contract/staff/content'
import * as z from 'zod/mini'

import {setFields} from '../../catalogues/edits'
import {readHistory, undoChange} from '../../catalogues/history'
import {loadStarterContent} from '../../catalogues/starter/starterContent'
import {NO_CONTENT, type Feature} from '../../http/api'
import {languageOf} from '../../http/language'
import {fileRoutes} from './fileRoutes'
import {itemRoutes} from './itemRoutes'
import {listWaits, stateOf} from './lists'
import {signedBy} from './signature'

const waitsResponse = {200: z.array(waitRowSchema)}
const readingsSchema = z.object({readings: z.array(itemEditSchema).check(z.maxLength(1000))})

const historyQuery = z.extend(pagingSchema, {
  catalogue: z.optional(typedText(50)),
  itemId: z.optional(typedText(100)),
  author: z.optional(z.enum(AUTHOR_KINDS)),
})

export const contentRoutes: Feature = async (api, services) => {
  const {db} = services
  // So that whoever is told "published" finds it in the app at once.
  api.addHook('onSend', async ({method}, {statusCode}) => {
    if (method === 'GET' || statusCode >= 400) return
    for (const step of services.afterContentChange) await step()
  })
  await itemRoutes(api, services)
  api.register(async (scope) => fileRoutes(scope, services))

  api.get(
    '/content',
    {
      schema: {
        summary: 'What each catalogue lacks or has stale',
        response: {200: z.array(catalogueStateSchema)},
      },
    },
    () => Promise.all(CATALOGUES.map((catalogue) => stateOf(services, catalogue)))
  )

  api.post(
    '/content/starter',
    {schema: {summary: 'Add the starter content to catalogues that lack it', response: NO_CONTENT}},
    async (request, reply) => {
      await loadStarterContent(db, signedBy(request, services))
      return reply.code(204).send()
    }
  )

  api.get('/waits', {schema: {summary: 'The border waits', response: waitsResponse}}, (request) =>
    listWaits(services, languageOf(request))
  )

  api.patch(
    '/waits',
    {
      bodyLimit: 512 * 1024,
      schema: {
        summary: 'Report waits; repeating one confirms it',
        body: readingsSchema,
        response: waitsResponse,
      },
    },
    async (request) => {
      const saved = await setFields(
        db,
        roadEvents,
        request.body.readings,
        signedBy(request, services)
      )
      return listWaits(
        services,
        languageOf(request),
        saved.map(({id}) => id)
      )
    }
  )

  api.get(
    '/history',
    {
      schema: {
        summary: 'Changes of content, newest first',
        querystring: historyQuery,
        response: {200: pageOf(changeSchema)},
      },
    },
    async ({query: {page, perPage, author, ...chosen}}) => {
      const paging = {offset: (page - 1) * perPage, limit: perPage}
      const {changes, total} = await readHistory(db, {
        ...chosen,
        ...paging,
        authorKinds: author && [author],
      })
      return {data: changes, total}
    }
  )

  api.post(
    '/history/undo',
    {schema: {summary: 'Undo a change', body: z.object({id: z.int32()}), response: NO_CONTENT}},
    async (request, reply) => {
      await undoChange(db, request.body.id, signedBy(request, services))
      return reply.code(204).send()
    }
  )
}
