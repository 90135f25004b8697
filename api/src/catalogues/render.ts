import type {Catalogue} from '@roadside/core/content/definition'
import type {Language} from '@roadside/core/language'
import type {Validity} from '@roadside/core/validity'

import type {Db} from '../db/database'
import {inBatches} from '../files/batches'
import {readRowsById, readVersions, type Row} from './store'

/** An item as it is served: its JSON in each language, and when it is listed. */
export type Rendered = Record<Language, Buffer> & Validity & {version: string}

function render(catalogue: Catalogue, {item, updatedAt}: Row, version: string): Rendered {
  const json = (language: Language): Buffer =>
    Buffer.from(JSON.stringify(catalogue.serve(item, language, updatedAt)))
  const {validFrom = null, validTo = null} = catalogue.listed?.(item) ?? {}
  return {
    version,
    validFrom,
    validTo,
    'sr-Latn': json('sr-Latn'),
    'sr-Cyrl': json('sr-Cyrl'),
    en: json('en'),
  }
}

/**
 * The catalogue at one moment, by id and in its order. Only rows written since `earlier` are read,
 * so a feed that changes a few waits does not make every event render again.
 */
export function renderCatalogue(
  db: Db,
  catalogue: Catalogue,
  earlier: Map<string, Rendered> | undefined,
  onUnreadable: (id: string, error: unknown) => void
): Promise<Map<string, Rendered>> {
  async function read(tx: Db): Promise<Map<string, Rendered>> {
    const fresh = new Map<string, Rendered>()
    const versions = await readVersions(tx, catalogue)
    const written = versions.filter(({id, version}) => earlier?.get(id)?.version !== version)
    for await (const batch of inBatches(written)) {
      const rows = await readRowsById(
        tx,
        catalogue,
        batch.map(({id}) => id)
      )
      for (const {id, version} of batch) {
        const row = rows.get(id)
        try {
          if (row) fresh.set(id, render(catalogue, row, version))
        } catch (error) {
          onUnreadable(id, error)
        }
      }
    }
    const inOrder = new Map<string, Rendered>()
    for (const {id, version} of versions) {
      const item = fresh.get(id) ?? earlier?.get(id)
      if (item?.version === version) inOrder.set(id, item)
    }
    return inOrder
  }
  return db.transaction(read, {isolationLevel: 'repeatable read'})
}
