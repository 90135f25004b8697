import type {ParkingZone} from '@roadside/core/contract/parkingZones'
import {SIGN_NUMBER_NEEDED, type Sign} from '@roadside/core/parkingZones'
import * as z from 'zod/mini'

/** The plate until the driver chooses one. */
export const USUAL_VEHICLE = ''

export interface ParkingValues extends Sign {
  zoneId: string | null
  plate: string | null
}

export interface Ticket {
  zone: ParkingZone | null
  plate: string | null
}

/** `ticketOf` gives the zone and plate that the values stand for; the SMS needs both. */
export function parkingSchema(
  ticketOf: (values: ParkingValues) => Ticket,
  plateMissing: string
): z.ZodMiniType<ParkingValues, ParkingValues> {
  return z
    .object({
      zoneId: z.nullable(z.string()),
      number: z.string(),
      dayTicket: z.boolean(),
      plate: z.nullable(z.string()),
    })
    .check(
      z.superRefine((values, context) => {
        const {zone, plate} = ticketOf(values)
        if (!zone) context.addIssue({code: 'custom', path: ['number'], message: SIGN_NUMBER_NEEDED})
        if (!plate) context.addIssue({code: 'custom', path: ['plate'], message: plateMissing})
      })
    )
}
