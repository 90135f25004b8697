import {helpRequestSchema} from '@roadside/core/contract/helpRequests'
import {
  detailsOf,
  haveSameDetails,
  optionalDetailsOf,
  vehicleSchema,
  type Vehicle,
} from '@roadside/core/contract/vehicles'
import {isSuperseded, type Change, type OutboxEntry} from '@roadside/core/outbox'

import {copyOf} from './accountCopy'
import {useOutbox} from './outbox'

import {command, problemOf, request} from '@/lib/api/client'
import {listOf} from '@/lib/parse'

function writeVehicle(method: 'POST' | 'PUT', as: string, vehicle: Vehicle): Promise<Vehicle> {
  const {id} = vehicle
  const path = method === 'PUT' ? `/vehicles/${id}` : '/vehicles'
  return request(path, vehicleSchema, {method, as, body: {id, ...detailsOf(vehicle)}})
}

/**
 * The account has this plate already, so the two are one vehicle. Later changes keep the phone's
 * own id: correcting a mistyped plate must not rename or delete the account's vehicle.
 */
async function mergeInto(twinId: string, entry: OutboxEntry, vehicle: Vehicle): Promise<Vehicle> {
  const as = entry.userId
  const stored = await request('/vehicles', listOf(vehicleSchema), {as})
  const twin = stored.find(({id}) => id === twinId)
  // Deleted since the server named it, so the plate is free again.
  if (!twin) return writeVehicle('POST', as, vehicle)
  const merged = {...twin, ...optionalDetailsOf(vehicle)}
  const addsNothing = haveSameDetails(merged, twin) || isSuperseded(useOutbox.getState(), entry)
  return addsNothing ? twin : writeVehicle('PUT', as, merged)
}

async function saveVehicle(entry: OutboxEntry, vehicle: Vehicle): Promise<Vehicle> {
  const edit = (): Promise<Vehicle> => writeVehicle('PUT', entry.userId, vehicle)
  if (copyOf(entry.userId).vehicles.some(({id}) => id === vehicle.id)) return edit()

  let added: Vehicle
  try {
    added = await writeVehicle('POST', entry.userId, vehicle)
  } catch (error) {
    const twinId = problemOf(error, 'duplicate-plate')?.vehicleId
    if (typeof twinId !== 'string') throw error
    return mergeInto(twinId, entry, vehicle)
  }
  // A repeated id is answered with the stored vehicle, unchanged.
  return haveSameDetails(added, vehicle) ? added : edit()
}

/** Makes the change on the server, and answers it as the server has it. */
export async function sendChange(entry: OutboxEntry): Promise<Change> {
  const {change, userId: as} = entry
  switch (change.kind) {
    case 'saveVehicle':
      return {...change, record: await saveVehicle(entry, change.record)}
    case 'deleteVehicle':
      await command(`/vehicles/${change.record.id}`, {method: 'DELETE', as}).catch(
        (error: unknown) => {
          if (!problemOf(error, 'not-found')) throw error
        }
      )
      return change
    case 'addHelpRequest': {
      const call = {method: 'POST', as, body: change.record} as const
      return {...change, record: await request('/help-requests', helpRequestSchema, call)}
    }
  }
}
