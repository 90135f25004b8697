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

export const vehicleInputSchema = z
  .object({
    id: z.optional(idField),
    plate: typedPlate,
    nickname: z.nullish(typedText(NICKNAME_MAX_LENGTH)),
    foreign: z.optional(z.boolean()),
  })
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
  plate: z.string(),
  nickname: z.nullable(z.string()),
  foreign: z.boolean(),
  createdAt: instantField,
})
export type Vehicle = z.infer<typeof vehicleSchema>
