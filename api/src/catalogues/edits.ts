import type {EditableRow, Fields} from '@roadside/core/content/changes'
import type {Catalogue, Item} from '@roadside/core/content/definition'
import * as z from 'zod/mini'

import type {Db} from '../db/database'
import {notFound, problem, type ProblemError} from '../http/problem'
import {readArrivals, readRows, readRowsById, type Row} from './store'
import {conflictsWith, editedSince, fieldsOf, versionOf} from './versions'
import {changeCatalogue, type Signature, type Writer} from './writer'

const idTaken = problem(409, 'id-taken', {
  sr: 'Ставка са том ознаком већ постоји.',
  en: 'An item with that id already exists.',
})
const editConflict = problem(409, 'edit-conflict', {
  sr: 'Неко је у међувремену изменио ову ставку. Погледајте нове вредности, па покушајте поново.',
  en: 'Someone has changed this item meanwhile. Look at its new values, then try again.',
})

/** An item, and the version of it that a person was looking at. */
export interface Seen {
  id: string
  version: string
}

export interface ItemEdit extends Seen {
  fields: Fields
}

export function editable(catalogue: Catalogue, {item, updatedAt}: Row): EditableRow {
  return {
    id: item.id,
    fields: fieldsOf(catalogue, item),
    version: versionOf(catalogue, item),
    updatedAt: updatedAt.toISOString(),
  }
}

/** The whole catalogue in its order, ended items too, or only the items with those ids. */
export async function listRows(
  db: Db,
  catalogue: Catalogue,
  ids?: string[]
): Promise<EditableRow[]> {
  return (await readRows(db, catalogue, ids)).map((row) => editable(catalogue, row))
}

function checked({stored}: Catalogue, fields: Fields): Item {
  const {data, error} = z.safeParse(stored, fields)
  if (!error) return data
  const {message = '', path = []} = error.issues[0] ?? {}
  throw problem(422, 'item-refused', message)({field: path.join('.')})
}

const conflict = (catalogue: Catalogue, row: Row, fields: string[]): ProblemError =>
  editConflict({members: {fields, current: editable(catalogue, row)}})

/** Makes one change, and answers the items whose ids `work` gives, as they are then. */
function edit(
  db: Db,
  catalogue: Catalogue,
  by: Signature,
  work: (writer: Writer) => Promise<string[]>
): Promise<EditableRow[]> {
  return changeCatalogue(db, catalogue, {...by, action: 'edit'}, async (writer) => {
    const ids = await work(writer)
    await writer.flush()
    return listRows(writer.tx, catalogue, ids)
  })
}

export async function addItem(
  db: Db,
  catalogue: Catalogue,
  fields: Fields,
  by: Signature
): Promise<EditableRow> {
  const item = checked(catalogue, fields)
  const [added] = await edit(db, catalogue, by, async (writer) => {
    const [taken] = await readRows(writer.tx, catalogue, [item.id])
    if (taken) throw idTaken({field: 'id'})
    writer.save({item, named: Object.keys(fields)})
    return [item.id]
  })
  return added as EditableRow
}

/**
 * Writes every field that the edits name, so repeating a wait confirms it. Nothing is saved if
 * someone has meanwhile given one of those fields another value.
 */
export function setFields(
  db: Db,
  catalogue: Catalogue,
  edits: ItemEdit[],
  by: Signature
): Promise<EditableRow[]> {
  const ids = edits.map(({id}) => id)
  return edit(db, catalogue, by, async (writer) => {
    const stored = await readRowsById(writer.tx, catalogue, ids)
    for (const {id, version, fields} of new Map(edits.map((each) => [each.id, each])).values()) {
      const old = stored.get(id)
      if (!old) throw notFound()
      const conflicts = conflictsWith(old.item, version, catalogue, fields)
      if (conflicts.length > 0) throw conflict(catalogue, old, conflicts)
      const item = checked(catalogue, {...fieldsOf(catalogue, old.item), ...fields, id})
      writer.save({item, old, named: Object.keys(fields)})
    }
    return ids
  })
}

/** Saves a whole form. The fields that its author left alone keep what others have written since. */
export async function changeItem(
  db: Db,
  catalogue: Catalogue,
  {id, version, fields}: ItemEdit,
  by: Signature
): Promise<EditableRow> {
  const edited = editedSince(version, catalogue, fields)
  const [changed] = await setFields(db, catalogue, [{id, version, fields: edited}], by)
  return changed as EditableRow
}

/** Nothing is removed if one of the items has changed since it was seen. */
export async function removeItems(
  db: Db,
  catalogue: Catalogue,
  items: Seen[],
  by: Signature
): Promise<void> {
  const versions = new Map(items.map(({id, version}) => [id, version]))
  await edit(db, catalogue, by, async (writer) => {
    for (const row of await readRows(writer.tx, catalogue, [...versions.keys()])) {
      const seen = versions.get(row.item.id) ?? ''
      const changed = Object.keys(editedSince(seen, catalogue, fieldsOf(catalogue, row.item)))
      if (seen !== versionOf(catalogue, row.item)) throw conflict(catalogue, row, changed)
      writer.remove(row.item.id)
    }
    return []
  })
}

export async function emptyCatalogue(db: Db, catalogue: Catalogue, by: Signature): Promise<void> {
  await edit(db, catalogue, by, async (writer) => {
    for await (const batch of readArrivals(writer.tx, catalogue)) {
      for (const {id} of batch) writer.remove(id)
      await writer.flush()
    }
    return []
  })
}
