import type {Catalogue} from '@roadside/core/content/definition'
import {formFieldOf} from '@roadside/core/content/fields/input'
import {roadEvents} from '@roadside/core/content/kinds/roadEvents'
import {
  CONCERNS,
  type CatalogueState,
  type ItemQuery,
  type ListedItem,
  type WaitRow,
} from '@roadside/core/contract/staff/content'
import type {Language} from '@roadside/core/language'
import {searchKey} from '@roadside/core/script'

import {editable} from '../../catalogues/edits'
import {readRows, type Row} from '../../catalogues/store'
import {versionOf} from '../../catalogues/versions'
import type {Store} from '../activity'
import {concernsIn, hasEnded} from './concerns'

const textsIn = (value: unknown): string =>
  value && typeof value === 'object'
    ? Object.values(value).map(textsIn).join(' ')
    : String(value ?? '')

/** News comes with the latest change first, and everything else in the order that drivers see. */
export async function listItems(
  {db, now}: Store,
  catalogue: Catalogue,
  {page, perPage, q = '', kind, only}: ItemQuery
): Promise<{data: ListedItem[]; total: number}> {
  const time = now()
  const concernsOf = concernsIn(catalogue, time)
  const words = searchKey(q).split(/\s+/).filter(Boolean)

  function isChosen(row: Row): boolean {
    if (kind && Object(row.item).kind !== kind) return false
    if (only === 'current' || only === 'ended') {
      if (hasEnded(catalogue, row, time) !== (only === 'ended')) return false
    } else if (only && !concernsOf(row).includes(only)) return false
    const text = words.length > 0 ? searchKey(textsIn(row.item)) : ''
    return words.every((word) => text.includes(word))
  }

  const rows = (await readRows(db, catalogue)).filter(isChosen)
  if (catalogue.listed) rows.sort((a, b) => b.updatedAt.getTime() - a.updatedAt.getTime())
  const data = rows.slice((page - 1) * perPage, page * perPage).map((row) => ({
    ...editable(catalogue, row),
    hasEnded: hasEnded(catalogue, row, time),
    concerns: concernsOf(row),
  }))
  return {data, total: rows.length}
}

export async function stateOf({db, now}: Store, catalogue: Catalogue): Promise<CatalogueState> {
  const time = now()
  const rows = (await readRows(db, catalogue)).filter((row) => !hasEnded(catalogue, row, time))
  const found = rows.flatMap(concernsIn(catalogue, time))
  const id = formFieldOf(catalogue.stored.shape.id)
  const fixedIds = id.kind === 'choice' ? id.choices : []
  return {
    name: catalogue.name,
    count: rows.length,
    missingIds: fixedIds.filter((fixed) => !rows.some(({item}) => item.id === fixed)),
    concerns: CONCERNS.map((concern) => ({
      concern,
      count: found.filter((each) => each === concern).length,
    })).filter(({count}) => count > 0),
  }
}

/** The crossings' events that have not ended, as drivers get them. */
export async function listWaits(
  {db, now}: Store,
  language: Language,
  ids?: string[]
): Promise<WaitRow[]> {
  return (await readRows(db, roadEvents, ids))
    .filter((row) => row.item.kind === 'border' && !hasEnded(roadEvents, row, now()))
    .map(({item, updatedAt}) => ({
      version: versionOf(roadEvents, item),
      event: roadEvents.serve(item, language, updatedAt),
    }))
}
