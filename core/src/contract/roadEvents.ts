import * as z from 'zod/mini'

import {instantField, latField, lonField} from './fields'

export const ROAD_EVENT_KINDS = ['roadwork', 'condition', 'trafficStop', 'toll', 'border'] as const
export type RoadEventKind = (typeof ROAD_EVENT_KINDS)[number]

/** Null is an unknown wait, which is not the same as no wait. */
const waitField = z.nullable(z.int().check(z.gte(0)))

export const roadEventSchema = z.object({
  id: z.string(),
  /** `condition` covers closures. A border crossing has an event for each direction. */
  kind: z.enum(ROAD_EVENT_KINDS),
  title: z.string(),
  description: z.string(),
  lat: latField,
  lon: lonField,
  /** May lie in the future. */
  validFrom: z.nullable(instantField),
  validTo: z.nullable(instantField),
  waitCarMin: waitField,
  waitTruckMin: waitField,
  updatedAt: instantField,
})
export type RoadEvent = z.infer<typeof roadEventSchema>
