import {idField} from '@roadside/core/contract/fields'
import {
  detailsOf,
  vehicleEditSchema,
  vehicleInputSchema,
  vehicleSchema,
  type Vehicle,
} from '@roadside/core/contract/vehicles'
import * as z from 'zod/mini'

import {NO_CONTENT, type Feature} from '../http/api'
import {addVehicle, deleteVehicle, editVehicle, listVehicles} from './records'
import type {VehicleRow} from './tables'

const params = z.object({id: idField})

function present({id, userId, createdAt, ...row}: VehicleRow): Vehicle {
  return {id, userId, ...detailsOf(row), createdAt: createdAt.toISOString()}
}

export const vehicleRoutes: Feature = (api, {db, now}) => {
  api.get(
    '/vehicles',
    {schema: {summary: 'Own vehicles, oldest first', response: {200: z.array(vehicleSchema)}}},
    async ({userId}) => (await listVehicles(db, userId)).map(present)
  )

  api.post(
    '/vehicles',
    {
      schema: {
        summary: 'Add a vehicle; a repeated id answers the stored one',
        body: vehicleInputSchema,
        response: {200: vehicleSchema, 201: vehicleSchema},
      },
    },
    async ({userId, body}, reply) => {
      const {vehicle, isNew} = await db.transaction((tx) => addVehicle(tx, userId, body, now()))
      return reply.code(isNew ? 201 : 200).send(present(vehicle))
    }
  )

  api.put(
    '/vehicles/:id',
    {
      schema: {
        summary: 'Replace the details of a vehicle; a description that is not given stays',
        params,
        body: vehicleInputSchema,
        response: {200: vehicleSchema},
      },
    },
    async ({userId, params: {id}, body}) => {
      const edit = {nickname: null, foreign: false, ...body}
      return present(await db.transaction((tx) => editVehicle(tx, userId, id, edit)))
    }
  )

  api.patch(
    '/vehicles/:id',
    {
      schema: {
        summary: 'Change only the given details of a vehicle',
        params,
        body: vehicleEditSchema,
        response: {200: vehicleSchema},
      },
    },
    async ({userId, params: {id}, body}) =>
      present(await db.transaction((tx) => editVehicle(tx, userId, id, body)))
  )

  api.delete(
    '/vehicles/:id',
    {schema: {summary: 'Delete a vehicle; a repeat is harmless', params, response: NO_CONTENT}},
    async ({userId, params: {id}}, reply) => {
      await db.transaction((tx) => deleteVehicle(tx, userId, id, now()))
      return reply.code(204).send()
    }
  )
}
