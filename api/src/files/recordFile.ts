import {isUtf8} from 'node:buffer'

import {refusal} from '@roadside/core/refusal'
import * as z from 'zod/mini'

import type {Db} from '../db/database'
import {heartbeat} from '../db/heartbeat'
import {fitsCsv} from './columns'
import {findHeader} from './findHeader'
import type {Entry, Layout, Reader} from './layout'
import {CsvReader} from './readCsv'
import {documentReader, jsonReader} from './readJson'
import {RefusedFile, type FileRefusal} from './refusals'

const NOT_UTF8 = refusal('readFile.notUtf8', {
  sr: 'Датотека није UTF-8 текст. У програму за табеле сачувајте је као „CSV UTF-8“.',
  en: 'The file is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".',
})
const EMPTY = refusal('readFile.empty', {
  sr: 'Датотека нема ниједан ред са подацима. Празна датотека никада не брише податке.',
  en: 'The file has no rows of data. An empty file never wipes what is stored.',
})
const JSON_ONLY = refusal('readFile.jsonOnly', {
  sr: 'Овај каталог садржи листе, па се увози само као JSON: [{…}, {…}].',
  en: 'This catalogue holds lists, so it is imported only as JSON: [{…}, {…}].',
})
const repeatedKey = (key: string): string =>
  refusal('recordFile.repeatedKey', {
    sr: `Исти ${key} већ стоји у једном од претходних редова.`,
    en: `An earlier row has the same ${key}.`,
  })

const STARTS_AS_JSON = /^\s*(\{|\[\s*([{\]]|$))/

/** Enough to tell the format and find the header. As a string, a large CSV would double in size. */
const START_BYTES = 128 * 1024

const MAX_KEPT_REFUSALS = 10_000

async function readerOf(bytes: Uint8Array, layout: Layout): Promise<Reader> {
  if (!isUtf8(bytes)) throw new RefusedFile([{cause: NOT_UTF8}])
  // Unlike TextDecoder, this keeps a BOM, so that the header's offset counts it.
  const start = Buffer.from(bytes.subarray(0, START_BYTES)).toString()
  if (!start.trim()) throw new RefusedFile([{cause: EMPTY}])
  if (layout.fromDocument && /^\s*\{/.test(start)) return documentReader(bytes, layout.fromDocument)
  if (STARTS_AS_JSON.test(start)) return jsonReader(bytes, layout)
  if (!fitsCsv(layout.schema)) throw new RefusedFile([{cause: JSON_ONLY}])
  return new CsvReader(bytes, findHeader(start, layout), layout)
}

/**
 * A CSV or JSON file of records, read a batch at a time so that its rows are never all in memory.
 * Save each batch inside one transaction: if any row was refused, the loop ends by throwing a
 * `RefusedFile` that lists them.
 */
export class RecordFile<Item> {
  private readonly refusals: FileRefusal[] = []
  private refusalCount = 0

  private constructor(
    private readonly reader: Reader,
    private readonly layout: Layout<Item>
  ) {}

  static async open<Item>(bytes: Uint8Array, layout: Layout<Item>): Promise<RecordFile<Item>> {
    return new RecordFile(await readerOf(bytes, layout), layout)
  }

  get ignoredColumns(): string[] {
    return this.reader.ignoredColumns
  }

  /** Nothing that is saved from now on will be kept. */
  get isRefused(): boolean {
    return this.refusalCount > 0
  }

  /** Keeps `tx` alive through stretches of the file that give it nothing to save. */
  async *batches(tx: Db): AsyncGenerator<Entry[]> {
    const beat = heartbeat(tx)
    let isEmpty = true
    for await (const batch of this.reader.batches((refused) => this.keep(refused))) {
      await beat()
      if (batch.length === 0) continue
      isEmpty = false
      yield batch
    }
    if (this.isRefused) {
      const inOrder = this.refusals.sort((a, b) => (a.row ?? 0) - (b.row ?? 0))
      throw new RefusedFile(inOrder, this.refusalCount)
    }
    if (isEmpty) throw new RefusedFile([{cause: EMPTY}])
  }

  /** The entry as the schema decodes it, or undefined if it is refused. */
  check({row, fields}: Entry): Item | undefined {
    const {data, error} = z.safeParse(this.layout.schema, fields, {reportInput: true})
    if (!error) return data
    for (const issue of error.issues) {
      const ends = issue.code === 'unrecognized_keys' ? issue.keys.map((name) => [name]) : [[]]
      for (const end of ends)
        this.refuse([...issue.path, ...end], {row, cause: issue.message, value: issue.input})
    }
    return undefined
  }

  /** Refuses the field at that path, also for a reason that the schema cannot know. */
  refuse(path: PropertyKey[], refused: Omit<FileRefusal, 'column'>): void {
    this.keep({...refused, column: this.reader.columnAt(path)})
  }

  /** The caller finds repeats, since it tracks the file's keys anyway to learn what is absent. */
  refuseRepeat(row: number, value: string): void {
    const {key} = this.layout
    this.refuse([key], {row, value, cause: repeatedKey(key)})
  }

  private keep(refused: FileRefusal): void {
    if (this.refusalCount++ < MAX_KEPT_REFUSALS) this.refusals.push(refused)
  }
}
