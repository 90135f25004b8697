import {helpRequestSchema} from '@roadside/core/contract/helpRequests'
import {
  changedFields,
  detailsOf,
  optionalDetailsOf,
  pickDetails,
  vehicleSchema,
  type DetailField,
  type Vehicle,
} from '@roadside/core/contract/vehicles'
import {fieldsOf, isSuperseded, type Change, type OutboxEntry} from '@roadside/core/outbox'

import {copyOf} from './accountCopy'
import {useOutbox} from './outbox'

import {command, problemOf, request} from '@/lib/api/client'
import {listOf} from '@/lib/parse'

function addVehicle(as: string, vehicle: Vehicle): Promise<Vehicle> {
  const body = {id: vehicle.id, ...detailsOf(vehicle)}
  return request('/vehicles', vehicleSchema, {method: 'POST', as, body})
}

/** Only these fields are sent, so what another phone changed in the others stays. */
function editVehicle(as: string, vehicle: Vehicle, fields: DetailField[]): Promise<Vehicle> {
  const body = pickDetails(vehicle, fields)
  return request(`/vehicles/${vehicle.id}`, vehicleSchema, {method: 'PATCH', as, body})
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
  if (!twin) return addVehicle(as, vehicle)
  const merged = {...twin, ...optionalDetailsOf(vehicle)}
  const added = changedFields(twin, merged)
  const addsNothing = added.length === 0 || isSuperseded(useOutbox.getState(), entry)
  return addsNothing ? twin : editVehicle(as, merged, added)
}

async function saveVehicle(entry: OutboxEntry, vehicle: Vehicle): Promise<Vehicle> {
  const fields = fieldsOf(entry.change)
  const edit = (): Promise<Vehicle> => editVehicle(entry.userId, vehicle, fields)
  const isInAccount = copyOf(entry.userId).vehicles.some(({id}) => id === vehicle.id)
  if (isInAccount && fields.length > 0) return edit()

  let added: Vehicle
  try {
    added = await addVehicle(entry.userId, vehicle)
  } catch (error) {
    const twinId = problemOf(error, 'duplicate-plate')?.vehicleId
    if (typeof twinId !== 'string') throw error
    return mergeInto(twinId, entry, vehicle)
  }
  // A repeated id is answered with the stored vehicle, unchanged.
  return changedFields(added, vehicle).some((field) => fields.includes(field)) ? edit() : added
}

/** Makes the change on the server, and answers it as the server has it. */
export async function sendChange(entry: OutboxEntry): Promise<Change> {
  const {change, userId: as} = entry
  switch (change.kind) {
    case 'saveVehicle':
      return {kind: change.kind, record: await saveVehicle(entry, change.record)}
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
