import * as z from 'zod/mini'

import {HELP_TYPES} from '../contract/helpRequests'
import {vehicleRefSchema} from '../vehicleRef'

export const PEOPLE_COUNTS = ['1', '2', '3', '4', '5+'] as const

/** The Help form, as it is stored between launches. */
export const helpDraftSchema = z.object({
  type: z.nullable(z.enum(HELP_TYPES)),
  /** `usual` until the driver chooses one, or none. */
  vehicle: z.union([z.literal(['usual', 'none']), vehicleRefSchema]),
  place: z.string(),
  /** 0 for a place that was copied from a request. */
  placeTypedAt: z._default(z.number(), 0),
  /** Where the car stood for this draft, once a fresh fix has shown it. */
  spot: z._default(
    z.nullable(z.object({lat: z.number(), lon: z.number(), accuracyM: z.nullable(z.number())})),
    null
  ),
  note: z.string(),
  accident: z.boolean(),
  /** A town's Serbian name. */
  towards: z.nullable(z.string()),
  people: z.nullable(z.enum(PEOPLE_COUNTS)),
  withMember: z.boolean(),
  withCar: z.boolean(),
  touchedAt: z.number(),
  /** The messages written from it since it last changed. Only their answers can end it. */
  sentAs: z.array(z.string()),
})
export type HelpDraft = z.infer<typeof helpDraftSchema>
