import * as z from 'zod/mini'

import {refusal} from '../refusal'
import {plateRefusal} from '../plate'
import {idField, instantField, typedPlate, typedText} from './fields'

export const MAX_VEHICLES = 50
export const NICKNAME_MAX_LENGTH = 40

export const DUPLICATE_PLATE = refusal('vehicles.duplicatePlate', {
  sr: 'Возило са овом ознаком је већ сачувано.',
  en: 'A vehicle with this plate is already saved.',
})
export const TOO_MANY_VEHICLES = refusal('vehicles.tooManyVehicles', {
  sr: `Можете да сачувате највише ${MAX_VEHICLES} возила.`,
  en: `You can save at most ${MAX_VEHICLES} vehicles.`,
})

/**
 * What the driver says about a vehicle. Saving, sync, merging and erasing all follow this list.
 * A field's default is its blank value, and also opens records stored before the field existed.
 */
const detailsSchema = z.object({
  plate: z.string(),
  nickname: z._default(z.nullable(z.string()), null),
  foreign: z._default(z.boolean(), false),
})
export type VehicleDetails = z.infer<typeof detailsSchema>

export const BLANK_DETAILS: VehicleDetails = detailsSchema.parse({plate: ''})
const DETAIL_FIELDS = Object.keys(BLANK_DETAILS) as (keyof VehicleDetails)[]

/** The details alone, from a form, a request or a record. One left empty takes its blank value. */
export function detailsOf(vehicle: Partial<VehicleDetails>): VehicleDetails {
  const given = Object.entries(vehicle).filter(([, value]) => value !== '' && value !== undefined)
  return detailsSchema.parse({...BLANK_DETAILS, ...Object.fromEntries(given)})
}

export const haveSameDetails = (a: VehicleDetails, b: VehicleDetails): boolean =>
  DETAIL_FIELDS.every((field) => a[field] === b[field])

/** The optional details that are filled in: all that adding a plate again can give its vehicle. */
export function optionalDetailsOf(vehicle: VehicleDetails): Partial<VehicleDetails> {
  const filled = DETAIL_FIELDS.filter(
    (field) => BLANK_DETAILS[field] === null && vehicle[field] !== null
  )
  return Object.fromEntries(filled.map((field) => [field, vehicle[field]]))
}

export const vehicleInputSchema = z
  .object({
    id: z.optional(idField),
    plate: typedPlate,
    nickname: z.nullish(typedText(NICKNAME_MAX_LENGTH)),
    foreign: z.optional(z.boolean()),
  } satisfies Record<'id' | keyof VehicleDetails, z.ZodMiniType>)
  .check(
    z.superRefine(({plate, foreign = false}, context) => {
      const message = plateRefusal(plate, foreign)
      if (message) context.addIssue({code: 'custom', path: ['plate'], message})
    })
  )
export type VehicleInput = z.infer<typeof vehicleInputSchema>

export const vehicleSchema = z.object({
  id: idField,
  /** Null for a guest's vehicle, which exists only on the phone. */
  userId: z.nullable(idField),
  ...detailsSchema.shape,
  createdAt: instantField,
})
export type Vehicle = z.infer<typeof vehicleSchema>
