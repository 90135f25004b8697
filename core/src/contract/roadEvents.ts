import * as z from 'zod/mini'

import {instantField, latField, lonField} from './fields'

export const ROAD_EVENT_KINDS = ['roadwork', 'condition', 'trafficStop', 'toll', 'border'] as const
export type RoadEventKind = (typeof ROAD_EVENT_KINDS)[number]

/** Out of Serbia and into it, in the order in which they are always shown. */
export const DIRECTIONS = ['exit', 'entry'] as const
export type Direction = (typeof DIRECTIONS)[number]

/** Serbia's neighbours, clockwise from the north. */
export const NEIGHBOURS = ['HU', 'RO', 'BG', 'MK', 'AL', 'ME', 'BA', 'HR'] as const
export type Neighbour = (typeof NEIGHBOURS)[number]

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
  /** When each wait was last reported or confirmed. */
  waitCarAt: z.nullish(instantField),
  waitTruckAt: z.nullish(instantField),
  /** Whether no traffic can pass. When it is not said, only a traffic stop counts as closed. */
  closed: z.nullish(z.boolean()),
  /** The road's number, such as `A1` or `22`. */
  road: z.nullish(z.string()),
  /** Shared by the events of one border crossing. */
  crossing: z.nullish(z.string()),
  direction: z.nullish(z.enum(DIRECTIONS)),
  country: z.nullish(z.enum(NEIGHBOURS)),
  updatedAt: instantField,
})
export type RoadEvent = z.infer<typeof roadEventSchema>
