import {hash, verify} from '@node-rs/argon2'
import pLimit from 'p-limit'

import {unavailable} from '../http/problem'

/** OWASP's figures for Argon2id, which is the library's default algorithm: 19 MiB a hash. */
const COST = {memoryCost: 19_456, timeCost: 2, parallelism: 1}

/** Hashing only two at a time leaves cores, threads and memory for every other request. */
const hashing = pLimit(2)
/** With a longer queue, the app would time out before its turn came. */
const MAX_WAITING = 400

function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (hashing.pendingCount >= MAX_WAITING) throw unavailable({headers: {'retry-after': '5'}})
  return hashing(work)
}

/** Keyboards differ in whether č is one code point or two. */
const asTyped = (password: string): string => password.normalize('NFKC')

export async function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(asTyped(password), COST))
}

/** Takes as long with no stored hash as with one, so that timing reveals no account. */
export async function passwordMatches(stored: string | null, password: string): Promise<boolean> {
  if (stored !== null) return inTurn(() => verify(stored, asTyped(password)))
  await hashPassword(password)
  return false
}
