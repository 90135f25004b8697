import * as z from 'zod/mini'

import {onDemand, parseJson} from '@/lib/parse'

import {disk, eraseDisk, keysUnder, writeDisk} from './disk'

// Android reads back at most 2 MB a value and holds 6 MB in all. Serbian takes up to two bytes a
// character, so a long answer is stored in parts, and one too long to leave room is not stored.
const PART_LENGTH = 600_000
const MAX_PARTS = 4

const storedLabelSchema = onDemand(() =>
  z.object({value: z.object({updatedAt: z.number(), etag: z.nullable(z.string())})})
)

/** The server's last answer to one GET, as it came. */
export interface Copy {
  body: string
  etag: string | null
  updatedAt: number
}

const keyOf = (name: string, part: number | 'label'): string => `copy/${name}/${part}`
const PARTS = Array.from({length: MAX_PARTS}, (_, part) => part)

export function readCopy(name: string): Copy | undefined {
  const label = parseJson(disk.get(keyOf(name, 'label')), storedLabelSchema)?.value
  return label && {...label, body: PARTS.map((part) => disk.get(keyOf(name, part))).join('')}
}

// A copy is a convenience: the app goes on without it.
const ignore = (): void => {}

export function keepCopy(name: string, {body, ...label}: Copy): void {
  if (body.length > PART_LENGTH * MAX_PARTS) return void forgetCopies(`${name}/`).catch(ignore)
  // A part never ends between the halves of an emoji, which the storage may mangle.
  const cutAt = (part: number): number =>
    part * PART_LENGTH - Number(/[\udc00-\udfff]/.test(body.charAt(part * PART_LENGTH)))
  const changedParts = PARTS.map((part): [string, string] => [
    keyOf(name, part),
    body.slice(cutAt(part), cutAt(part + 1)),
  ]).filter(([key, text]) => (disk.get(key) ?? '') !== text)
  const labelText = JSON.stringify({version: 1, value: label})
  writeDisk([...changedParts, [keyOf(name, 'label'), labelText]]).catch(() =>
    forgetCopies(`${name}/`).catch(ignore)
  )
}

export const forgetCopies = (namePrefix = ''): Promise<void> =>
  eraseDisk(keysUnder(`copy/${namePrefix}`))

/** Copies give way when the storage is too full for `write`. */
export const makingRoom = (write: () => Promise<void>): Promise<void> =>
  write().catch(() => forgetCopies().then(write))
