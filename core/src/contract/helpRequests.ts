import * as z from 'zod/mini'

import {refusal} from '../refusal'
import {idField, instantField, latField, lonField, openEnum, plateField, typedText} from './fields'

export const HELP_TYPES = ['breakdown', 'repair', 'towing', 'advice'] as const
export type HelpType = (typeof HELP_TYPES)[number]

export const HELP_CHANNELS = ['sms', 'call'] as const

export const NOTE_MAX_LENGTH = 120
export const PLACE_MAX_LENGTH = 100
export const SMS_SEPTETS = 160
export const MAX_ACCURACY_M = 40_000_000
/** The phone and the server each keep this many, the newest. */
export const MAX_HELP_REQUESTS = 1000

const fields = {
  id: idField,
  /** Null for a call for which the driver chose none. */
  type: z.nullable(z.enum(HELP_TYPES)),
  /** Null with no GPS fix; never 0,0. */
  lat: z.nullable(latField),
  lon: z.nullable(lonField),
  accuracyM: z.nullable(z.number().check(z.gte(0), z.lte(MAX_ACCURACY_M))),
  /** When the position was measured; null if that is not known. */
  fixedAt: z._default(z.nullable(instantField), null),
  /** Where the driver said they were, in their own words. */
  place: typedText(PLACE_MAX_LENGTH),
  note: typedText(NOTE_MAX_LENGTH),
  plate: z.nullable(plateField),
  /** The SMS exactly as the composer got it; null for a call. */
  text: z.nullable(typedText(SMS_SEPTETS)),
  sentAt: instantField,
  channel: z.enum(HELP_CHANNELS),
}

export const helpRequestSchema = z.object({...fields, channel: openEnum(HELP_CHANNELS)})
export type HelpRequest = z.infer<typeof helpRequestSchema>

export const helpRequestInputSchema = z
  .object({
    ...fields,
    id: z.optional(fields.id),
    lat: z._default(fields.lat, null),
    lon: z._default(fields.lon, null),
    accuracyM: z._default(fields.accuracyM, null),
    place: z._default(fields.place, ''),
    note: z._default(fields.note, ''),
    plate: z._default(fields.plate, null),
    text: z._default(fields.text, null),
  })
  .check(
    z.refine(({lat, lon}) => (lat === null) === (lon === null), {
      path: ['lon'],
      error: refusal('helpRequests.halfAPosition', {
        sr: 'Наведите обе координате или ниједну.',
        en: 'Give both coordinates or neither.',
      }),
    }),
    z.refine(({type, channel}) => type !== null || channel === 'call', {
      path: ['type'],
      error: refusal('helpRequests.messageWithoutType', {
        sr: 'Порука мора да има врсту помоћи.',
        en: 'A message needs a kind of help.',
      }),
    })
  )
