import {addYear, belgradeDay, DAY_MS} from '@roadside/core/calendar'
import type {Catalogue} from '@roadside/core/content/definition'
import {formFieldsOf} from '@roadside/core/content/fields/input'
import type {Text} from '@roadside/core/content/fields/texts'
import {cameras, type StoredCamera} from '@roadside/core/content/kinds/cameras'
import {parkingZones, type StoredParkingZone} from '@roadside/core/content/kinds/parkingZones'
import {roadEvents, type StoredRoadEvent} from '@roadside/core/content/kinds/roadEvents'
import type {Concern} from '@roadside/core/contract/staff/content'
import {isClosure} from '@roadside/core/roadEvents'
import {currentCarWait, waitOf} from '@roadside/core/roads/waits'

import type {Row} from '../../catalogues/store'

const FORGOTTEN_AFTER_MS = 14 * DAY_MS

export function hasEnded(catalogue: Catalogue, {item}: Row, now: Date): boolean {
  const validTo = catalogue.listed?.(item).validTo
  return !!validTo && Date.parse(validTo) <= now.getTime()
}

function ofEvent({item, updatedAt}: Row<StoredRoadEvent>, now: number): Concern | false {
  if (item.kind === 'toll') return false
  if (item.kind !== 'border') {
    return !item.validTo && now - updatedAt.getTime() > FORGOTTEN_AFTER_MS && 'forgotten'
  }
  const event = roadEvents.serve(item, 'sr-Cyrl', updatedAt)
  const isOld = currentCarWait(event, now) === null || !!waitOf(event, 'truck', now)?.isOld
  return isOld && !isClosure(event) && 'oldWait'
}

function ofItsKind(catalogue: Catalogue, row: Row, now: Date): Concern | false {
  if (catalogue === roadEvents) return ofEvent(row as Row<StoredRoadEvent>, now.getTime())
  if (catalogue === cameras) return !(row.item as StoredCamera).online && 'offline'
  if (catalogue !== parkingZones) return false
  const {checkedOn} = row.item as StoredParkingZone
  return (!checkedOn || addYear(checkedOn) < belgradeDay(now)) && 'unchecked'
}

/** Answers what is missing or stale in each of the catalogue's items. */
export function concernsIn(catalogue: Catalogue, now: Date): (row: Row) => Concern[] {
  // A name reads well enough in Latin script, so only longer texts count as untranslated.
  const longTexts = Object.entries(formFieldsOf(catalogue.stored)).flatMap(([name, field]) => {
    const text = field.kind === 'list' ? field.entry : field
    return text.kind === 'bilingual' && text.multiline ? [name] : []
  })
  return (row) => {
    if (hasEnded(catalogue, row, now)) return []
    const texts = longTexts.flatMap((name): Text | Text[] => Object(row.item)[name] ?? [])
    const language: Concern | false = texts.some(({en}) => !en) && 'untranslated'
    return [ofItsKind(catalogue, row, now), language].filter((concern) => concern !== false)
  }
}
