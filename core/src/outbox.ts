import * as z from 'zod/mini'

import {MINUTE_MS} from './calendar'
import {helpRequestSchema, MAX_HELP_REQUESTS, type HelpRequest} from './contract/helpRequests'
import {problemSchema, type Problem} from './contract/problem'
import {
  DETAIL_FIELDS,
  optionalDetailsOf,
  pickDetails,
  vehicleSchema,
  type DetailField,
  type Vehicle,
} from './contract/vehicles'

const changeSchema = z.union([
  z.object({
    kind: z.literal('saveVehicle'),
    record: vehicleSchema,
    /** What it may change in a vehicle that exists: nothing for a new one, and all when absent. */
    fields: z.optional(z.array(z.enum(DETAIL_FIELDS))),
  }),
  z.object({kind: z.literal('deleteVehicle'), record: vehicleSchema}),
  z.object({kind: z.literal('addHelpRequest'), record: helpRequestSchema}),
])
/** It carries the whole record, so it needs no earlier change and a repeat is harmless. */
export type Change = z.infer<typeof changeSchema>

export const fieldsOf = (change: Change): DetailField[] =>
  change.kind === 'saveVehicle' ? (change.fields ?? DETAIL_FIELDS) : DETAIL_FIELDS

export const outboxEntrySchema = z.object({
  id: z.string(),
  /** The only user who sees it, and in whose name it is sent. */
  userId: z.string(),
  change: changeSchema,
  /** The server's answer if it refused the change, which then waits until the driver retries. */
  refusal: z.nullable(problemSchema),
  /** How often the server failed on it while answering other calls. */
  failures: z.optional(z.int()),
})
export type OutboxEntry = z.infer<typeof outboxEntrySchema>

export interface OwnRecords {
  vehicles: Vehicle[]
  /** Newest first. */
  history: HelpRequest[]
}

/** A plate is listed once: adding it again can only fill in optional details, such as a nickname. */
function withVehicle(vehicles: Vehicle[], record: Vehicle, fields: DetailField[]): Vehicle[] {
  const earlier = vehicles.find(({id}) => id === record.id)
  const saved = earlier ? {...earlier, ...pickDetails(record, fields)} : record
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

export function withChange({vehicles, history}: OwnRecords, change: Change): OwnRecords {
  const {kind, record} = change
  switch (kind) {
    case 'saveVehicle':
      return {vehicles: withVehicle(vehicles, record, fieldsOf(change)), history}
    case 'deleteVehicle':
      return {vehicles: vehicles.filter(({id}) => id !== record.id), history}
    case 'addHelpRequest':
      return {vehicles, history: withHelpRequests(history, [record])}
  }
}

/**
 * The server's records with the outbox on top. A help request happened, even if it was refused, and
 * a change on which the server failed was not refused at all.
 */
export function withOutbox(records: OwnRecords, outbox: OutboxEntry[]): OwnRecords {
  const requests: HelpRequest[] = []
  let shown = records
  for (const {change, refusal} of outbox) {
    if (change.kind === 'addHelpRequest') requests.push(change.record)
    else if (!refusal || refusal.status >= 500) shown = withChange(shown, change)
  }
  return {vehicles: shown.vehicles, history: withHelpRequests(shown.history, requests)}
}

function laterChanges(outbox: OutboxEntry[], {id, userId, change}: OutboxEntry): Change[] {
  return outbox
    .slice(outbox.findIndex((entry) => entry.id === id) + 1)
    .filter((later) => later.userId === userId && later.change.record.id === change.record.id)
    .map((later) => later.change)
}

/** Whether the outbox holds a later change to the same record. */
export const isSuperseded = (outbox: OutboxEntry[], entry: OutboxEntry): boolean =>
  laterChanges(outbox, entry).length > 0

/** Retrying a refused change must not undo a later one, so it keeps only what that left alone. */
export function withoutStaleRefusals(outbox: OutboxEntry[]): OutboxEntry[] {
  return outbox.flatMap((entry) => {
    if (!entry.refusal || !isSuperseded(outbox, entry)) return [entry]
    const {change} = entry
    if (change.kind !== 'saveVehicle') return []
    const changedLater = laterChanges(outbox, entry).flatMap(fieldsOf)
    const fields = fieldsOf(change).filter((field) => !changedLater.includes(field))
    return fields.length > 0 ? [{...entry, change: {...change, fields}}] : []
  })
}

/** False for answers about the session or the moment, after which the same change can succeed. */
export const refusesChange = ({status}: Problem): boolean => ![401, 408, 429].includes(status)

/** A change on which the server has failed this often is set aside, so that the others get through. */
export const MAX_FAILURES = 3

const FIRST_RETRY_MS = 5000
const LONGEST_RETRY_MS = 5 * MINUTE_MS

/** Doubles with each failed run. `chance`, from 0 to 1, spreads the phones out after an outage. */
export function retryDelayMs(failedRuns: number, chance: number): number {
  const longest = Math.min(FIRST_RETRY_MS * 2 ** failedRuns, LONGEST_RETRY_MS)
  return Math.round((longest * (1 + chance)) / 2)
}
