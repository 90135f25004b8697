import * as z from 'zod/mini'

import {helpRequestSchema, MAX_HELP_REQUESTS, type HelpRequest} from './contract/helpRequests'
import {problemSchema, type Problem} from './contract/problem'
import {optionalDetailsOf, vehicleSchema, type Vehicle} from './contract/vehicles'

const changeSchema = z.union([
  z.object({kind: z.literal(['saveVehicle', 'deleteVehicle']), record: vehicleSchema}),
  z.object({kind: z.literal('addHelpRequest'), record: helpRequestSchema}),
])
/** It carries the whole record, so it needs no earlier change and a repeat is harmless. */
export type Change = z.infer<typeof changeSchema>

export const outboxEntrySchema = z.object({
  id: z.string(),
  /** The only user who sees it, and in whose name it is sent. */
  userId: z.string(),
  change: changeSchema,
  /** The server's answer if it refused the change, which then waits until the driver retries. */
  refusal: z.nullable(problemSchema),
})
export type OutboxEntry = z.infer<typeof outboxEntrySchema>

export interface OwnRecords {
  vehicles: Vehicle[]
  /** Newest first. */
  history: HelpRequest[]
}

/** A plate is listed once: adding it again can only fill in optional details, such as a nickname. */
function withVehicle(vehicles: Vehicle[], saved: Vehicle): Vehicle[] {
  const earlier = vehicles.find(({id}) => id === saved.id)
  const twin = vehicles.find(({id, plate}) => plate === saved.plate && id !== saved.id)
  if (earlier && twin) return vehicles
  if (!earlier && !twin) return [...vehicles, saved]
  return vehicles.map((vehicle) => {
    if (vehicle === twin) return {...twin, ...optionalDetailsOf(saved)}
    return vehicle === earlier ? saved : vehicle
  })
}

// Sorted by when each was sent, since the driver may confirm an SMS after making a later call.
function withHelpRequests(history: HelpRequest[], added: HelpRequest[]): HelpRequest[] {
  const byId = new Map([...added, ...history].map((request) => [request.id, request]))
  return [...byId.values()]
    .sort((a, b) => Date.parse(b.sentAt) - Date.parse(a.sentAt))
    .slice(0, MAX_HELP_REQUESTS)
}

export function withChange({vehicles, history}: OwnRecords, {kind, record}: Change): OwnRecords {
  switch (kind) {
    case 'saveVehicle':
      return {vehicles: withVehicle(vehicles, record), history}
    case 'deleteVehicle':
      return {vehicles: vehicles.filter(({id}) => id !== record.id), history}
    case 'addHelpRequest':
      return {vehicles, history: withHelpRequests(history, [record])}
  }
}

/** The server's records with the outbox on top. A help request happened, even if it was refused. */
export function withOutbox(records: OwnRecords, outbox: OutboxEntry[]): OwnRecords {
  const requests: HelpRequest[] = []
  let shown = records
  for (const {change, refusal} of outbox) {
    if (change.kind === 'addHelpRequest') requests.push(change.record)
    else if (!refusal) shown = withChange(shown, change)
  }
  return {vehicles: shown.vehicles, history: withHelpRequests(shown.history, requests)}
}

/** Whether the outbox holds a later change to the same record. */
export function isSuperseded(outbox: OutboxEntry[], {id, userId, change}: OutboxEntry): boolean {
  return outbox
    .slice(outbox.findIndex((entry) => entry.id === id) + 1)
    .some((later) => later.userId === userId && later.change.record.id === change.record.id)
}

/** Retrying a refused change would undo a later one, so the later one takes its place. */
export function withoutStaleRefusals(outbox: OutboxEntry[]): OutboxEntry[] {
  return outbox.filter((entry) => !entry.refusal || !isSuperseded(outbox, entry))
}

/** False for answers about the session or the moment, after which the same change can succeed. */
export const refusesChange = ({status}: Problem): boolean => ![401, 408, 429].includes(status)
