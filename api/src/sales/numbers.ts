import {randomInt} from 'node:crypto'

// All are random, because a counter would give the same ones out again after a backup is restored.

// No 0, 1, I, L, O or U, which are misread or misheard over the phone.
const ORDER_ID_SIGNS = '23456789ABCDEFGHJKMNPQRSTVWXYZ'

export function newOrderId(): string {
  return 'xxxx-xxxx-xxxx'.replace(/x/g, () =>
    ORDER_ID_SIGNS.charAt(randomInt(ORDER_ID_SIGNS.length))
  )
}

/**
 * A policy or member number. If it is taken, its unique constraint fails the transaction, and the
 * payment's next check draws another.
 */
export function tenRandomDigits(): string {
  return String(randomInt(1e9, 1e10))
}
