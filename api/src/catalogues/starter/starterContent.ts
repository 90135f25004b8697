import type {Catalogue, Item} from '@roadside/core/content/definition'
import {parkingZones} from '@roadside/core/content/kinds/parkingZones'
import {privacyNotice} from '@roadside/core/content/kinds/privacyNotice'
import {roadEvents} from '@roadside/core/content/kinds/roadEvents'

import type {Db} from '../../db/database'
import {readRows} from '../store'
import {changeCatalogue, type Signature} from '../writer'
import {STARTER_PARKING_ZONES} from './parkingZones'
import {PRIVACY_DRAFT} from './privacyDraft'
import {STARTER_ROAD_PLACES} from './roadPlaces'

/**
 * Adds the sourced parking zones, crossings and toll stations, and the privacy notice's draft.
 * A sort of item that staff already keep is left alone, so nothing is doubled or brought back.
 */
export async function loadStarterContent(
  db: Db,
  by: Signature & {dryRun?: boolean}
): Promise<{catalogue: string; added: string[]}[]> {
  function fill<Stored extends Item>(
    catalogue: Catalogue<Stored>,
    items: Stored[],
    sortOf: (item: Stored) => string = () => catalogue.name
  ): Promise<{catalogue: string; added: string[]}> {
    return changeCatalogue(db, catalogue, {...by, action: 'starter'}, async (writer) => {
      const stored = (await readRows(writer.tx, catalogue)).map(({item}) => item)
      const sorts = new Set(stored.map(sortOf))
      const ids = new Set(stored.map(({id}) => id))
      const missing = items.filter((item) => !sorts.has(sortOf(item)) && !ids.has(item.id))
      for (const item of missing) writer.save({item})
      return {catalogue: catalogue.name, added: missing.map(({id}) => id)}
    })
  }

  return [
    await fill(parkingZones, STARTER_PARKING_ZONES),
    await fill(roadEvents, STARTER_ROAD_PLACES, ({kind}) => kind),
    await fill(privacyNotice, PRIVACY_DRAFT),
  ]
}
