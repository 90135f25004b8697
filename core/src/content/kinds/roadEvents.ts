import * as z from 'zod/mini'

import {
  NEIGHBOURS,
  ROAD_EVENT_KINDS,
  roadEventSchema,
  type RoadEvent,
} from '../../contract/roadEvents'
import {refusal} from '../../refusal'
import {readBorderTitle} from '../../roads/crossings'
import type {Catalogue} from '../definition'
import {start} from '../fields/dates'
import {optional, record, required} from '../fields/field'
import {latitude, longitude, minutes} from '../fields/numbers'
import {direction, roadNumber} from '../fields/roads'
import {line, paragraph, say} from '../fields/texts'
import {endsAfterStart, validity} from '../fields/validity'
import {identifier, oneOf, yesOrNo} from '../fields/words'
import {withWaitTimes} from '../roads/waitTimes'

const wait = optional(minutes(0, 7 * 24 * 60))

const ONLY_AT_BORDERS = refusal('roadEvents.onlyAtBorders', {
  sr: 'Чекање се приказује само на граничним прелазима (border). Овде га наведите у опису.',
  en: 'A wait is shown only at a border crossing (border). Here, put it in the description.',
})
const onlyAtBorders = (field: 'waitCarMin' | 'waitTruckMin') =>
  z.refine<{kind: string} & Record<typeof field, number | null>>(
    (event) => event.kind === 'border' || event[field] === null,
    {path: [field], error: ONLY_AT_BORDERS}
  )

const details = {
  waitCarAt: optional(start),
  waitTruckAt: optional(start),
  closed: optional(yesOrNo),
  road: optional(roadNumber),
  crossing: optional(identifier),
  direction: optional(direction),
  country: optional(oneOf(NEIGHBOURS)),
}

const stored = record({
  id: required(identifier),
  kind: required(oneOf(ROAD_EVENT_KINDS)),
  title: required(line),
  description: optional(paragraph),
  lat: required(latitude),
  lon: required(longitude),
  ...validity,
  waitCarMin: wait,
  waitTruckMin: wait,
  ...details,
}).check(endsAfterStart, onlyAtBorders('waitCarMin'), onlyAtBorders('waitTruckMin'))
export type StoredRoadEvent = z.output<typeof stored>

/** From the Serbian title where the event does not say, so that it is alike in every language. */
function placeAtBorder(event: StoredRoadEvent): Partial<RoadEvent> {
  if (event.kind !== 'border') return {}
  const said = readBorderTitle(event.title.sr)
  return {crossing: event.crossing ?? said.crossing, direction: event.direction ?? said.direction}
}

export const roadEvents: Catalogue<StoredRoadEvent, RoadEvent> = {
  name: 'road-events',
  summary: 'Works, closures, traffic stops, toll stations and border waits that have not ended',
  stored,
  extras: Object.keys(details),
  settle: withWaitTimes,
  served: roadEventSchema,
  serve: (event, language, updatedAt) => ({
    // Before the spread: V8 makes a long-lived hidden class for each copy that gains a key after one.
    updatedAt: updatedAt.toISOString(),
    ...event,
    ...placeAtBorder(event),
    title: say(event.title, language),
    description: say(event.description, language),
  }),
  // Drivers plan ahead, so an event is listed before it starts.
  listed: ({validTo}) => ({validFrom: null, validTo}),
}
