import * as z from 'zod/mini'

import {refusal} from '../refusal'
import {normalisePlate, plateRefusal} from '../plate'
import {idField, instantField, plateText, typedText} from './fields'

export const MAX_VEHICLES = 50
export const NICKNAME_MAX_LENGTH = 40
export const DESCRIPTION_MAX_LENGTH = 30

export const DUPLICATE_PLATE = refusal('vehicles.duplicatePlate', {
  sr: 'Возило са овом ознаком је већ сачувано.',
  en: 'A vehicle with this plate is already saved.',
})
export const TOO_MANY_VEHICLES = refusal('vehicles.tooManyVehicles', {
  sr: `Можете да сачувате највише ${MAX_VEHICLES} возила.`,
  en: `You can save at most ${MAX_VEHICLES} vehicles.`,
})
export const VEHICLE_GONE = refusal('vehicles.gone', {
  sr: 'Ово возило више није сачувано. Ако вам и даље треба, додајте га поново.',
  en: 'This vehicle is no longer saved. If you still need it, add it again.',
})

/**
 * What the driver says about a vehicle. Saving, sync, merging and erasing all follow this list.
 * A field's default is its blank value, and also opens records stored before the field existed.
 */
const detailsSchema = z.object({
  plate: z.string(),
  nickname: z._default(z.nullable(z.string()), null),
  /** What a patrol looks for: "grey Golf 7". */
  description: z._default(z.nullable(z.string()), null),
  foreign: z._default(z.boolean(), false),
})
export type VehicleDetails = z.infer<typeof detailsSchema>

export const BLANK_DETAILS: VehicleDetails = detailsSchema.parse({plate: ''})
export type DetailField = keyof VehicleDetails
export const DETAIL_FIELDS = Object.keys(BLANK_DETAILS) as DetailField[]

/** The details alone, from a form, a request or a record. One left empty takes its blank value. */
export function detailsOf(vehicle: Partial<VehicleDetails>): VehicleDetails {
  const given = Object.entries(vehicle).filter(([, value]) => value !== '' && value !== undefined)
  return detailsSchema.parse({...BLANK_DETAILS, ...Object.fromEntries(given)})
}

export const changedFields = (before: VehicleDetails, after: VehicleDetails): DetailField[] =>
  DETAIL_FIELDS.filter((field) => before[field] !== after[field])

export const pickDetails = (
  vehicle: VehicleDetails,
  fields: DetailField[]
): Partial<VehicleDetails> => Object.fromEntries(fields.map((field) => [field, vehicle[field]]))

/** What an edit changed. A plate and whether it is foreign are only valid together. */
export function editedFields(before: VehicleDetails, after: VehicleDetails): DetailField[] {
  const changed = changedFields(before, after)
  const pair: DetailField[] = ['plate', 'foreign']
  return pair.some((field) => changed.includes(field))
    ? [...new Set([...pair, ...changed])]
    : changed
}

/** The optional details that are filled in: all that adding a plate again can give its vehicle. */
export function optionalDetailsOf(vehicle: VehicleDetails): Partial<VehicleDetails> {
  const filled = DETAIL_FIELDS.filter(
    (field) => BLANK_DETAILS[field] === null && vehicle[field] !== null
  )
  return pickDetails(vehicle, filled)
}

export const vehicleInputSchema = z
  .object({
    id: z.optional(idField),
    plate: plateText,
    nickname: z.nullish(typedText(NICKNAME_MAX_LENGTH)),
    description: z.nullish(typedText(DESCRIPTION_MAX_LENGTH)),
    foreign: z.optional(z.boolean()),
  } satisfies Record<'id' | keyof VehicleDetails, z.ZodMiniType>)
  .check(
    z.overwrite((vehicle) => ({...vehicle, plate: normalisePlate(vehicle.plate, vehicle.foreign)})),
    z.superRefine(({plate, foreign = false}, context) => {
      const message = plateRefusal(plate, foreign)
      if (message) context.addIssue({code: 'custom', path: ['plate'], message})
    })
  )
export type VehicleInput = z.infer<typeof vehicleInputSchema>

/** `PATCH /vehicles/{id}`. A field that is absent stays as it is. */
export const vehicleEditSchema = z.partial(z.omit(z.object(vehicleInputSchema.shape), {id: true}))
export type VehicleEdit = z.infer<typeof vehicleEditSchema>

export const vehicleSchema = z.object({
  id: idField,
  /** Null for a guest's vehicle, which exists only on the phone. */
  userId: z.nullable(idField),
  ...detailsSchema.shape,
  createdAt: instantField,
})
export type Vehicle = z.infer<typeof vehicleSchema>
