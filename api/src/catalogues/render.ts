import {deflateRawSync, inflateRawSync} from 'node:zlib'

import type {Catalogue} from '@roadside/core/content/definition'
import type {Language} from '@roadside/core/language'
import {endOf, startOf, type Validity} from '@roadside/core/validity'

import type {Db} from '../db/database'
import {readBlocks, readRows, type Row} from './store'

/** Some neighbouring items as they are served. */
export interface Block {
  /** Changes whenever one of them is written. */
  version: string
  /** From when and until when each item is listed, in milliseconds. */
  starts: Float64Array
  ends: Float64Array
  /** A line of JSON for each item. Deflated, since a large catalogue would take most of the memory. */
  packed: Record<Language, Buffer>
}

/** The items that are listed at that time. */
export const linesAt = ({packed, starts, ends}: Block, language: Language, now: number): string[] =>
  inflateRawSync(packed[language], {chunkSize: 64 * 1024})
    .toString()
    .split('\n')
    .filter((_, index) => Number(starts[index]) <= now && now < Number(ends[index]))

/** For an item that cannot be served, which only SQL can make. */
type OnBroken = (id: string, error: unknown) => void

const ALWAYS: Validity = {validFrom: null, validTo: null}

function render(catalogue: Catalogue, rows: Row[], version: string, onBroken: OnBroken): Block {
  const items = rows.flatMap(({item, updatedAt}) => {
    const json = (language: Language): string =>
      JSON.stringify(catalogue.serve(item, language, updatedAt))
    try {
      const listed = catalogue.listed?.(item) ?? ALWAYS
      return {listed, 'sr-Latn': json('sr-Latn'), 'sr-Cyrl': json('sr-Cyrl'), en: json('en')}
    } catch (error) {
      onBroken(item.id, error)
      return []
    }
  })
  const pack = (language: Language): Buffer =>
    // Copied, because zlib answers with a part of a larger buffer.
    Buffer.from(deflateRawSync(items.map((item) => item[language]).join('\n'), {level: 1}))
  return {
    version,
    starts: Float64Array.from(items, ({listed}) => startOf(listed)),
    ends: Float64Array.from(items, ({listed}) => endOf(listed)),
    packed: {'sr-Latn': pack('sr-Latn'), 'sr-Cyrl': pack('sr-Cyrl'), en: pack('en')},
  }
}

/**
 * The catalogue at one moment, in its order. Only blocks written since `earlier` are read, so a
 * feed that changes a few waits does not make every event render again.
 */
export function renderCatalogue(
  db: Db,
  catalogue: Catalogue,
  earlier: Block[],
  onBroken: OnBroken
): Promise<Block[]> {
  const known = new Map(earlier.map((block) => [block.version, block]))
  async function read(tx: Db): Promise<Block[]> {
    const blocks: Block[] = []
    for (const {ids, version} of await readBlocks(tx, catalogue)) {
      blocks.push(
        known.get(version) ??
          render(catalogue, await readRows(tx, catalogue, JSON.parse(ids)), version, onBroken)
      )
    }
    return blocks
  }
  return db.transaction(read, {isolationLevel: 'repeatable read'})
}
