import {editableRowSchema, type EditableRow} from '@roadside/core/content/changes'
import type {Catalogue} from '@roadside/core/content/definition'
import {pageOf} from '@roadside/core/contract/staff/activity'
import {
  itemEditSchema,
  itemQuerySchema,
  listedItemSchema,
  newItemSchema,
  seenItemSchema,
} from '@roadside/core/contract/staff/content'
import * as z from 'zod/mini'

import {
  addItem,
  changeItem,
  editable,
  emptyCatalogue,
  removeItems,
  setFields,
} from '../../catalogues/edits'
import {readRows, type Row} from '../../catalogues/store'
import {NO_CONTENT, type Feature} from '../../http/api'
import {notFound} from '../../http/problem'
import {hasEnded} from './concerns'
import {listItems} from './lists'
import {named, params} from './params'
import {signedBy} from './signature'

/** A product's terms in two languages are far past the usual limit. */
const ITEM_BYTES = 2 * 1024 * 1024

const itemParams = z.extend(params, {id: seenItemSchema.shape.id})
const response = {200: editableRowSchema}

export const itemRoutes: Feature = (api, services) => {
  const {db, now} = services

  async function rowOf(catalogue: Catalogue, id: string): Promise<Row> {
    const [row] = await readRows(db, catalogue, [id])
    if (!row) throw notFound()
    return row
  }

  api.get(
    '/content/:catalogue/items',
    {
      schema: {
        summary: 'A page of a catalogue’s items, those that have ended too',
        params,
        querystring: itemQuerySchema,
        response: {200: pageOf(listedItemSchema)},
      },
    },
    (request) => listItems(services, named(request), request.query)
  )

  api.get(
    '/content/:catalogue/items/:id',
    {schema: {summary: 'An item as its form holds it', params: itemParams, response}},
    async (request) => editable(named(request), await rowOf(named(request), request.params.id))
  )

  api.post(
    '/content/:catalogue/items',
    {
      bodyLimit: ITEM_BYTES,
      schema: {summary: 'Add an item', params, body: newItemSchema, response},
    },
    (request) => addItem(db, named(request), request.body.fields, signedBy(request, services))
  )

  api.patch(
    '/content/:catalogue/items',
    {
      bodyLimit: ITEM_BYTES,
      schema: {summary: 'Save an item’s form', params, body: itemEditSchema, response},
    },
    (request) => changeItem(db, named(request), request.body, signedBy(request, services))
  )

  // The server's clock decides when "now" is, since a desk's can be minutes off.
  api.post(
    '/content/:catalogue/end',
    {schema: {summary: 'End an event or an ad now', params, body: seenItemSchema, response}},
    async (request) => {
      const catalogue = named(request)
      const row = await rowOf(catalogue, request.body.id)
      if (hasEnded(catalogue, row, now())) return editable(catalogue, row)
      const validTo = `${now().toISOString().slice(0, 19)}.000Z`
      const hasStarted = !(Object(row.item).validFrom >= validTo)
      const edit = {...request.body, fields: hasStarted ? {validTo} : {validFrom: null, validTo}}
      const [ended] = await setFields(db, catalogue, [edit], signedBy(request, services))
      return ended as EditableRow
    }
  )

  api.post(
    '/content/:catalogue/remove',
    {schema: {summary: 'Remove an item', params, body: seenItemSchema, response: NO_CONTENT}},
    async (request, reply) => {
      await removeItems(db, named(request), [request.body], signedBy(request, services))
      return reply.code(204).send()
    }
  )

  api.delete(
    '/content/:catalogue/items',
    {schema: {summary: 'Empty a catalogue', params, response: NO_CONTENT}},
    async (request, reply) => {
      await emptyCatalogue(db, named(request), signedBy(request, services))
      return reply.code(204).send()
    }
  )
}
