import {helpRequestSchema} from '@roadside/core/contract/helpRequests'
import {vehicleSchema, type Vehicle} from '@roadside/core/contract/vehicles'
import {isSuperseded, type Change, type OutboxEntry} from '@roadside/core/outbox'

import {copyOf} from './accountCopy'
import {useOutbox} from './outbox'

import {command, problemOf, request} from '@/lib/api/client'

function writeVehicle(
  method: 'POST' | 'PUT',
  as: string,
  {id, plate, nickname, foreign}: Vehicle
): Promise<Vehicle> {
  const path = method === 'PUT' ? `/vehicles/${id}` : '/vehicles'
  return request(path, vehicleSchema, {method, as, body: {id, plate, nickname, foreign}})
}

async function saveVehicle(entry: OutboxEntry, vehicle: Vehicle): Promise<Vehicle> {
  const edit = (edited: Vehicle): Promise<Vehicle> => writeVehicle('PUT', entry.userId, edited)
  if (copyOf(entry.userId).vehicles.some(({id}) => id === vehicle.id)) return edit(vehicle)

  const added = await writeVehicle('POST', entry.userId, vehicle).catch((error: unknown) => {
    const twinId = problemOf(error, 'duplicate-plate')?.vehicleId
    if (typeof twinId !== 'string') throw error
    return {...vehicle, id: twinId}
  })
  if (added.id !== vehicle.id) {
    // The account has this plate already, so the two are one vehicle. Later changes keep the
    // phone's own id: correcting a mistyped plate must not rename or delete the other one.
    const naming = vehicle.nickname && !isSuperseded(useOutbox.getState(), entry)
    return naming ? edit(added) : {...added, nickname: null}
  }
  // A repeated id is answered with the stored vehicle, unchanged.
  const isCurrent = (['plate', 'nickname', 'foreign'] as const).every(
    (field) => added[field] === vehicle[field]
  )
  return isCurrent ? added : edit(vehicle)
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
