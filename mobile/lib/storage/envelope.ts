import * as z from 'zod/mini'

import {onDemand, parseJson} from '@/lib/parse'

/** A value as some version of the app wrote it. */
export interface Piece {
  version: number
  value: unknown
}

export interface Envelope extends Piece {
  owner?: string
  unread?: Piece[]
}

const envelopeSchema = onDemand<Envelope>(() => {
  const piece = z.object({version: z.number(), value: z.unknown()})
  return z.extend(piece, {owner: z.optional(z.string()), unread: z.optional(z.array(piece))})
})

/** Text that is no envelope at all counts as version 0, which nothing reads. */
export const openEnvelope = (text: string): Envelope =>
  parseJson(text, envelopeSchema) ?? {version: 0, value: text}

/** The later one's value stands, and all of the earlier one is kept beside it. */
export const joinEnvelopes = (
  {unread = [], version, value}: Envelope,
  later: Envelope
): Envelope => ({
  ...later,
  unread: [...(later.unread ?? []), {version, value}, ...unread],
})

/** The first takes a value from version 1 to 2, the second from 2 to 3. It may throw. */
export type Migration = (old: never) => unknown

export interface Format<Value> {
  schema: z.ZodMiniType<Value>
  migrations: Migration[]
}

export interface Reading<Value> {
  value: Value
  /** What is damaged, no longer fits or comes from a newer app. It is stored again as it was. */
  unread: Piece[]
}

function upgrade<Value>({version, value}: Piece, {schema, migrations}: Format<Value>): Value[] {
  if (version < 1 || version > migrations.length + 1) return []
  try {
    const pending = migrations.slice(version - 1)
    return [schema.parse(pending.reduce((old, migrate) => migrate(old as never), value))]
  } catch {
    return []
  }
}

export function readValue<Value>(
  {version, value, unread = []}: Envelope,
  format: Format<Value>,
  empty: Value
): Reading<Value> {
  const read = upgrade({version, value}, format)
  if (read.length > 0) return {value: read[0] as Value, unread}
  return {value: empty, unread: [...unread, {version, value}]}
}

/** Reads item by item, and tries again those that an earlier launch could not read. */
export function readList<Item>(
  {unread = [], ...latest}: Envelope,
  format: Format<Item>
): Reading<Item[]> {
  const reading: Reading<Item[]> = {value: [], unread: []}
  for (const {version, value} of [latest, ...unread]) {
    if (!Array.isArray(value)) {
      reading.unread.push({version, value})
      continue
    }
    for (const item of value as unknown[]) {
      const read = upgrade({version, value: item}, format)
      if (read.length > 0) reading.value.push(...read)
      else reading.unread.push({version, value: [item]})
    }
  }
  return reading
}
