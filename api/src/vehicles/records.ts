import {randomUUID} from 'node:crypto'

import {
  BLANK_DETAILS,
  detailsOf,
  DUPLICATE_PLATE,
  MAX_VEHICLES,
  TOO_MANY_VEHICLES,
  vehicleInputSchema,
  type VehicleDetails,
  type VehicleEdit,
  type VehicleInput,
} from '@roadside/core/contract/vehicles'
import {and, desc, eq, inArray, isNotNull, isNull} from 'drizzle-orm'

import {lockUser} from '../accounts/users'
import type {Db} from '../db/database'
import {notFound, problem} from '../http/problem'
import {InvalidInput} from '../http/validation'
import {vehicles, type VehicleRow} from './tables'

const MAX_DELETED_IDS = 1000

const duplicatePlate = problem(409, 'duplicate-plate', DUPLICATE_PLATE)
const tooManyVehicles = problem(409, 'too-many-vehicles', TOO_MANY_VEHICLES)

function refuseDuplicate(others: VehicleRow[], plate: string): void {
  const twin = others.find((vehicle) => vehicle.plate === plate)
  if (twin) throw duplicatePlate({field: 'plate', members: {vehicleId: twin.id}})
}

export function listVehicles(db: Db, userId: string): Promise<VehicleRow[]> {
  return db
    .select()
    .from(vehicles)
    .where(and(eq(vehicles.userId, userId), isNull(vehicles.deletedAt)))
    .orderBy(vehicles.createdAt, vehicles.id)
}

/** A repeated id answers the stored vehicle, whatever the rest of the input says. */
export async function addVehicle(
  tx: Db,
  userId: string,
  input: VehicleInput,
  createdAt: Date
): Promise<{vehicle: VehicleRow; isNew: boolean}> {
  await lockUser(tx, userId)
  const {id = randomUUID()} = input
  const [stored] = await tx.select().from(vehicles).where(eq(vehicles.id, id))
  if (stored) {
    if (stored.userId !== userId || stored.deletedAt) throw notFound()
    return {vehicle: stored, isNew: false}
  }

  const others = await listVehicles(tx, userId)
  refuseDuplicate(others, input.plate)
  if (others.length >= MAX_VEHICLES) throw tooManyVehicles()
  const [vehicle] = await tx
    .insert(vehicles)
    .values({id, userId, createdAt, ...detailsOf(input)})
    .onConflictDoNothing()
    .returning()
  if (!vehicle) throw notFound()
  return {vehicle, isNew: true}
}

/** A plate saved under older rules is checked again only when the edit touches it. */
function withEdit(stored: VehicleRow, edit: VehicleEdit): VehicleDetails {
  const edited = {...stored, ...edit}
  if (edit.plate === undefined && edit.foreign === undefined) return detailsOf(edited)
  const {data, error} = vehicleInputSchema.safeParse(edited)
  if (error) throw new InvalidInput(error.issues)
  return detailsOf(data)
}

export async function editVehicle(
  tx: Db,
  userId: string,
  id: string,
  edit: VehicleEdit
): Promise<VehicleRow> {
  await lockUser(tx, userId)
  const own = await listVehicles(tx, userId)
  const stored = own.find((vehicle) => vehicle.id === id.toLowerCase())
  if (!stored) throw notFound()
  const details = withEdit(stored, edit)
  refuseDuplicate(
    own.filter((vehicle) => vehicle !== stored),
    details.plate
  )
  await tx.update(vehicles).set(details).where(eq(vehicles.id, id))
  return {...stored, ...details}
}

export async function deleteVehicle(tx: Db, userId: string, id: string, now: Date): Promise<void> {
  await lockUser(tx, userId)
  const isOwn = eq(vehicles.userId, userId)
  const deleted = await tx
    .update(vehicles)
    .set({...BLANK_DETAILS, deletedAt: now})
    .where(and(eq(vehicles.id, id), isOwn))
    .returning({id: vehicles.id})
  if (deleted.length === 0) throw notFound()

  const longGone = tx
    .select({id: vehicles.id})
    .from(vehicles)
    .where(and(isOwn, isNotNull(vehicles.deletedAt)))
    .orderBy(desc(vehicles.deletedAt))
    .offset(MAX_DELETED_IDS)
  await tx.delete(vehicles).where(inArray(vehicles.id, longGone))
}
