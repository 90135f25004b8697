import * as z from 'zod/mini'

import {instantField} from './contract/fields'
import {parkingZoneSchema} from './contract/parkingZones'

/** One SMS to a parking operator. `sentAt` is when the composer opened, the earliest it can be. */
export const parkingSmsSchema = z.object({
  id: z.string(),
  plate: z.string(),
  zone: parkingZoneSchema,
  sentAt: instantField,
})
export type ParkingSms = z.infer<typeof parkingSmsSchema>

export const parkingSessionSchema = z.object({
  id: z.string(),
  zoneId: z.string(),
  plate: z.string(),
  startedAt: instantField,
  /** Null for a day ticket: it lasts until evening in some towns and 24 hours in others. */
  endsAt: z.nullable(instantField),
  /** When the driver copied `endsAt` from the operator's reply. Null while it is our estimate. */
  endSetAt: z.nullable(instantField),
  /** `ended` by the driver, which hides the countdown and leaves the paid time as it is. */
  status: z.enum(['active', 'ended']),
  /** As it was when paid, so that the session is shown and extended without the catalogue. */
  zone: parkingZoneSchema,
  /** The messages whose time is added. The first release kept only the first one's `sentAt`. */
  messages: z.array(z.object({id: z.string(), sentAt: z.nullable(instantField)})),
})
export type ParkingSession = z.infer<typeof parkingSessionSchema>
