import {
  DUPLICATE_PLATE,
  MAX_VEHICLES,
  TOO_MANY_VEHICLES,
  vehicleSchema,
  type Vehicle,
  type VehicleInput,
} from '@roadside/core/contract/vehicles'
import * as z from 'zod/mini'

import {newId} from '@/lib/id'
import {listOf} from '@/lib/parse'
import {storedRecord} from '@/lib/storage/records'

export const useVehicles = storedRecord('vehicles', listOf(vehicleSchema), [])
export const useLastPlate = storedRecord('last-plate', z.nullable(z.string()), null)

/** The plate to preselect: the one used last, or the only one there is. */
export function useUsualPlate(): string | null {
  const vehicles = useVehicles()
  const lastPlate = useLastPlate()
  if (vehicles.some(({plate}) => plate === lastPlate)) return lastPlate
  return vehicles.length === 1 ? (vehicles[0]?.plate ?? null) : null
}

/** Why this vehicle cannot join the saved ones, or null. */
export function vehicleConflict({id, plate}: VehicleInput): string | null {
  const others = useVehicles.getState().filter((vehicle) => vehicle.id !== id)
  if (others.some((vehicle) => vehicle.plate === plate)) return DUPLICATE_PLATE
  return others.length >= MAX_VEHICLES ? TOO_MANY_VEHICLES : null
}

export async function saveVehicle({id, plate, nickname, foreign}: VehicleInput): Promise<void> {
  const vehicles = useVehicles.getState()
  const earlier = vehicles.find((vehicle) => vehicle.id === id)
  const saved: Vehicle = {
    ...(earlier ?? {id: newId(), userId: null, createdAt: new Date().toISOString()}),
    plate,
    nickname: nickname || null,
    foreign: foreign ?? false,
  }
  await useVehicles.save(
    earlier
      ? vehicles.map((vehicle) => (vehicle === earlier ? saved : vehicle))
      : [...vehicles, saved]
  )
}

export function removeVehicle(id: string): Promise<void> {
  return useVehicles.save(useVehicles.getState().filter((vehicle) => vehicle.id !== id))
}
