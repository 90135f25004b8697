import {hash} from 'node:crypto'
import {isDeepStrictEqual} from 'node:util'

import type {Fields} from '@roadside/core/content/changes'
import type {Catalogue, Item} from '@roadside/core/content/definition'
import * as z from 'zod/mini'

// An item's version is a short digest of each of its fields. So an edit made from an older copy
// shows by itself which fields its author changed and which others did, however old the copy is.

const DIGEST_LENGTH = 5

// PostgreSQL gives an object's keys back in its own order.
const withSortedKeys = (_key: string, value: unknown): unknown =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value

function digest(field: string, value: unknown): string {
  const text = field + JSON.stringify(value ?? null, withSortedKeys)
  return hash('sha1', text, 'base64url').slice(0, DIGEST_LENGTH)
}

export function versionOf({stored}: Catalogue, item: Item): string {
  return Object.keys(stored.shape)
    .map((field) => digest(field, Object(item)[field]))
    .join('')
}

/** Whether the field had that stored value in the version. */
export function heldIn(version: string, field: string, value: unknown): boolean {
  const wanted = digest(field, value)
  for (let start = 0; start < version.length; start += DIGEST_LENGTH) {
    if (version.startsWith(wanted, start)) return true
  }
  return false
}

function decode(
  {stored}: Catalogue,
  field: string,
  given: unknown
): {data?: unknown; success: boolean} {
  const schema = Object.hasOwn(stored.shape, field) ? stored.shape[field] : undefined
  return schema ? z.safeParse(schema, given) : {success: false}
}

/** The fields that differ from the version, however they are spelt. One that is not valid does. */
export function editedSince(version: string, catalogue: Catalogue, fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([field, given]) => {
      const {success, data} = decode(catalogue, field, given)
      return !success || !heldIn(version, field, data)
    })
  )
}

/** The edited fields to which someone else has given yet another value since the version. */
export function conflictsWith(
  current: Item,
  version: string,
  catalogue: Catalogue,
  edited: Fields
): string[] {
  return Object.keys(edited).filter((field) => {
    const stored: unknown = Object(current)[field]
    const {success, data} = decode(catalogue, field, edited[field])
    const agree = digest(field, data) === digest(field, stored)
    return success && !agree && !heldIn(version, field, stored)
  })
}

/** A row stored before an optional field existed lacks its key, which is the same as a blank. */
export const differingFields = (a: Item, b: Item): string[] =>
  Object.keys({...a, ...b}).filter(
    (field) => !isDeepStrictEqual(Object(a)[field] ?? null, Object(b)[field] ?? null)
  )

/** Field by field, so that an item which a rule between fields would now refuse can still be mended. */
export const fieldsOf = ({stored}: Catalogue, item: Item): Fields =>
  Object.fromEntries(
    Object.entries(stored.shape).map(([name, field]) => [
      name,
      z.encode(field, Object(item)[name] ?? null),
    ])
  )
