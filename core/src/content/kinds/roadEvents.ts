import type * as z from 'zod/mini'

import {ROAD_EVENT_KINDS, roadEventSchema, type RoadEvent} from '../../contract/roadEvents'
import type {Catalogue} from '../definition'
import {optional, record, required} from '../fields/field'
import {latitude, longitude, minutes} from '../fields/numbers'
import {line, paragraph, say} from '../fields/texts'
import {endsAfterStart, validity} from '../fields/validity'
import {identifier, oneOf} from '../fields/words'

const wait = optional(minutes(0, 7 * 24 * 60))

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
}).check(endsAfterStart)
export type StoredRoadEvent = z.output<typeof stored>

export const roadEvents: Catalogue<StoredRoadEvent, RoadEvent> = {
  name: 'road-events',
  summary: 'Works, closures, traffic stops, toll stations and border waits that have not ended',
  stored,
  served: roadEventSchema,
  serve: (event, language, updatedAt) => ({
    ...event,
    title: say(event.title, language),
    description: say(event.description, language),
    updatedAt: updatedAt.toISOString(),
  }),
  // Drivers plan ahead, so an event is listed before it starts.
  listed: ({validTo}) => ({validFrom: null, validTo}),
}
