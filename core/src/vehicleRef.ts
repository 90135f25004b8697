import * as z from 'zod/mini'

import type {Vehicle} from './contract/vehicles'

/**
 * A vehicle that is remembered. The id follows a corrected plate, and the plate follows a guest's
 * vehicle that was merged into an account's. With no id, it is a plate that was only typed.
 */
export const vehicleRefSchema = z.object({id: z.nullable(z.string()), plate: z.string()})
export type VehicleRef = z.infer<typeof vehicleRefSchema>

export const refTo = (plate: string, vehicles: readonly Vehicle[]): VehicleRef => ({
  id: vehicles.find((vehicle) => vehicle.plate === plate)?.id ?? null,
  plate,
})

export const findVehicle = (ref: VehicleRef, vehicles: readonly Vehicle[]): Vehicle | undefined =>
  vehicles.find(({id}) => id === ref.id) ?? vehicles.find(({plate}) => plate === ref.plate)

/** Its plate today, or null once the vehicle is deleted. */
export const plateOf = (ref: VehicleRef, vehicles: readonly Vehicle[]): string | null =>
  findVehicle(ref, vehicles)?.plate ?? (ref.id === null ? ref.plate : null)
