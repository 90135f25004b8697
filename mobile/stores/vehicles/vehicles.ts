import {
  detailsOf,
  DUPLICATE_PLATE,
  editedFields,
  MAX_VEHICLES,
  pickDetails,
  TOO_MANY_VEHICLES,
  VEHICLE_GONE,
  type Vehicle,
  type VehicleInput,
} from '@roadside/core/contract/vehicles'
import {findVehicle, refTo, vehicleRefSchema} from '@roadside/core/vehicleRef'
import * as z from 'zod/mini'

import {derivedStore} from '@/lib/derivedStore'
import {newId} from '@/lib/device/id'
import {storedRecord} from '@/lib/storage/records'

import {makeChange, useOwnRecords} from '@/stores/sync/ownRecords'

export const useVehicles = derivedStore([useOwnRecords], () => useOwnRecords.getState().vehicles)

export const useLastVehicle = storedRecord('last-plate', {
  owner: 'person',
  schema: () => z.nullable(vehicleRefSchema),
  empty: null,
  migrations: [(plate: string | null) => (plate === null ? null : {id: null, plate})],
})

/** For a vehicle that was really used: in a sent message, a call or a payment. */
export async function rememberVehicle(plate: string | null): Promise<void> {
  const ref = plate && refTo(plate, useVehicles.getState())
  if (ref && ref.id) await useLastVehicle.save(ref)
}

/** The plate to preselect: the one used last, or the only one there is. */
export function useUsualPlate(): string | null {
  const vehicles = useVehicles()
  const last = useLastVehicle()
  const only = vehicles.length === 1 ? vehicles[0] : undefined
  return ((last && findVehicle(last, vehicles)) ?? only)?.plate ?? null
}

/** Why this vehicle cannot join the saved ones, or null. */
export function vehicleConflict({id, plate}: VehicleInput): string | null {
  if (id && !vehicleWithId(id)) return VEHICLE_GONE
  const others = useVehicles.getState().filter((vehicle) => vehicle.id !== id)
  if (others.some((vehicle) => vehicle.plate === plate)) return DUPLICATE_PLATE
  return others.length >= MAX_VEHICLES ? TOO_MANY_VEHICLES : null
}

const vehicleWithId = (id?: string): Vehicle | undefined =>
  useVehicles.getState().find((vehicle) => vehicle.id === id)

/** Adds a vehicle, or with an id changes what differs from the vehicle as its form `opened`. */
export async function saveVehicle({id, ...input}: VehicleInput, opened?: Vehicle): Promise<void> {
  const details = detailsOf(input)
  if (!id) {
    const record = {id: newId(), userId: null, createdAt: new Date().toISOString(), ...details}
    return makeChange({kind: 'saveVehicle', record, fields: []})
  }
  const current = vehicleWithId(id)
  const fields = current ? editedFields(opened ?? current, details) : []
  if (!current || fields.length === 0) return
  const record = {...current, ...pickDetails(details, fields)}
  await makeChange({kind: 'saveVehicle', record, fields})
}

export async function removeVehicle(id: string): Promise<void> {
  const record = vehicleWithId(id)
  if (record) await makeChange({kind: 'deleteVehicle', record})
}
