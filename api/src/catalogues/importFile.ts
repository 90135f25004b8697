import type {Fields, Report} from '@roadside/core/content/changes'
import type {Catalogue, Item} from '@roadside/core/content/definition'
import {isBlank} from '@roadside/core/content/fields/field'
import {formFieldsOf} from '@roadside/core/content/fields/input'
import * as z from 'zod/mini'

import {inBatches} from '../files/batches'
import {SET_BY_THE_SERVER} from '../files/columns'
import type {Entry} from '../files/layout'
import {RecordFile} from '../files/recordFile'
import {printable, RefusedFile} from '../files/refusals'
import type {Db} from '../db/database'
import {EXPORT_MARK, readMark} from './exportMark'
import {describeItemChange} from './history'
import {
  BROKEN_MARK,
  CHANGED_ON_BOTH_SIDES,
  INCOMPLETE_NEW_ROW,
  REMOVED_SINCE,
  wouldRemove,
} from './importRefusals'
import {MAX_ITEMS, readArrivals, readRowsById, type Row} from './store'
import {conflictsWith, editedSince, fieldsOf, heldIn, versionOf} from './versions'
import {changeCatalogue, type Signature, type Writer} from './writer'

const PREVIEWED_ITEMS = 200

export interface ImportOptions extends Signature {
  /** Changes only the rows and fields that the file names, where the default replaces everything. */
  update?: boolean
  /** Allows a replacing import to remove rows: any, or only a list that the function accepts. */
  remove?: boolean | ((ids: string[]) => boolean)
  dryRun?: boolean
  onProgress?: (row: number) => void
}

const isRecord = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value)

/** One file on its way into a catalogue. */
class Import {
  private readonly report: Report
  private readonly named = new Set<string | undefined>()
  /** Items that arrived after this were added since the file was exported. */
  private exportedUpTo = Infinity
  private nextPosition = 0

  constructor(
    private readonly file: RecordFile<Item>,
    private readonly catalogue: Catalogue,
    private readonly writer: Writer,
    private readonly options: ImportOptions
  ) {
    const {dryRun = false} = options
    const lists = {added: [], changed: [], removed: [], newer: [], ignoredColumns: [], preview: []}
    this.report = {dryRun, unchanged: 0, ...lists}
  }

  async run(): Promise<Report> {
    const {file, catalogue, writer, options} = this
    for await (const batch of file.batches(writer.tx)) {
      const ids = batch.map(
        ({fields}) => z.safeParse(catalogue.stored.shape.id, Object(fields).id).data
      )
      const stored = await readRowsById(
        writer.tx,
        catalogue,
        ids.filter((id) => id !== undefined)
      )
      for (const [index, entry] of batch.entries()) {
        const id = ids[index]
        if (id !== undefined && this.named.has(id)) file.refuseRepeat(entry.row, id)
        this.named.add(id)
        this.take(entry, id ?? '', stored.get(id ?? ''))
      }
      if (!file.isRefused) await writer.flush()
      options.onProgress?.(batch.at(-1)?.row ?? 0)
    }
    if (!options.update) await this.removeUnnamed()
    return {...this.report, ignoredColumns: file.ignoredColumns}
  }

  private take({row, fields}: Entry, id: string, old: Row | undefined): void {
    const {file, catalogue, options} = this
    if (!isRecord(fields)) return void file.check({row, fields})
    const {[SET_BY_THE_SERVER]: _, [EXPORT_MARK]: markCell, ...given} = fields
    const mark = readMark(markCell)
    if (!mark && !isBlank(markCell)) return file.refuse([EXPORT_MARK], {row, cause: BROKEN_MARK})

    // A mark says nothing about another database, nor about a row that was copied to a new id.
    if (mark?.origin === this.writer.extent.origin && heldIn(mark.version, 'id', id)) {
      this.exportedUpTo = Math.min(this.exportedUpTo, mark.lastArrival)
      this.takeExported(row, id, old, editedSince(mark.version, catalogue, given), mark.version)
    } else if (!options.update) this.save(row, old, given, [])
    else if (old)
      this.save(row, old, {...fieldsOf(catalogue, old.item), ...given}, Object.keys(given))
    else this.takeNew(row, id, given)
  }

  private takeExported(
    row: number,
    id: string,
    old: Row | undefined,
    edited: Fields,
    version: string
  ): void {
    const {file, catalogue, report} = this
    const named = Object.keys(edited)
    if (!old) {
      if (named.length > 0) file.refuse(['id'], {row, value: id, cause: REMOVED_SINCE})
      else report.newer.push(id)
      return
    }
    const current = fieldsOf(catalogue, old.item)
    for (const field of conflictsWith(old.item, version, catalogue, edited)) {
      const hint = printable(JSON.stringify(current[field]))
      file.refuse([field], {row, value: edited[field], cause: CHANGED_ON_BOTH_SIDES, hint})
    }
    if (versionOf(catalogue, old.item) !== version) report.newer.push(id)
    this.save(row, old, {...current, ...edited}, named)
  }

  /** A feed's misspelt id looks like a new row that lacks most fields, so this is said once. */
  private takeNew(row: number, id: string, given: Fields): void {
    const absent = Object.entries(formFieldsOf(this.catalogue.stored))
      .filter(([field, {required}]) => required && !(field in given))
      .map(([field]) => field)
    if (!id || absent.length === 0) this.save(row, undefined, given, Object.keys(given))
    else
      this.file.refuse(['id'], {row, value: id, cause: INCOMPLETE_NEW_ROW, hint: absent.join(', ')})
  }

  private save(row: number, old: Row | undefined, fields: Fields, named: string[]): void {
    const given = this.file.check({row, fields})
    if (!given || this.file.isRefused) return
    const position = this.options.update ? undefined : this.nextPosition++
    const {outcome, item} = this.writer.save({item: given, old, named, position})
    if (outcome === 'unchanged') return void this.report.unchanged++
    this.report[outcome].push(item.id)
    this.preview(item.id, old?.item, item)
  }

  private preview(id: string, before?: Item, after?: Item): void {
    const {dryRun, preview} = this.report
    if (!dryRun || preview.length >= PREVIEWED_ITEMS) return
    preview.push(describeItemChange(this.catalogue, id, before, after))
  }

  private async removeUnnamed(): Promise<void> {
    const {catalogue, writer, report, options} = this
    for await (const arrivals of readArrivals(writer.tx, catalogue)) {
      for (const {id, arrival} of arrivals) {
        if (!this.named.has(id)) report[arrival > this.exportedUpTo ? 'newer' : 'removed'].push(id)
      }
    }
    if (report.dryRun) {
      const shown = await readRowsById(
        writer.tx,
        catalogue,
        report.removed.slice(0, PREVIEWED_ITEMS)
      )
      for (const [id, {item}] of shown) this.preview(id, item)
    } else if (report.removed.length > 0) {
      const {remove} = options
      const isAllowed = typeof remove === 'function' ? remove(report.removed) : remove
      if (!isAllowed) throw new RefusedFile([wouldRemove(report.removed)])
    }
    for await (const ids of inBatches(report.removed)) {
      for (const id of ids) writer.remove(id)
      await writer.flush()
    }
  }
}

/** Imports the whole file as one change, or throws a `RefusedFile` and changes nothing. */
export async function importFile(
  db: Db,
  catalogue: Catalogue,
  bytes: Uint8Array,
  options: ImportOptions
): Promise<Report> {
  const file = await RecordFile.open(bytes, {
    schema: catalogue.stored,
    key: 'id',
    extras: catalogue.extras,
    fromDocument: catalogue.fromDocument,
    maxRows: MAX_ITEMS,
    extraColumns: [EXPORT_MARK],
    partial: options.update,
  })
  return changeCatalogue(db, catalogue, {...options, action: 'file'}, (writer) =>
    new Import(file, catalogue, writer, options).run()
  )
}
