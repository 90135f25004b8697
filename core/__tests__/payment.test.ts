import {expect, test} from 'vitest'

import {isOpen, paymentStage, transactionTime} from '../src/payment'

test.each([
  ['created', false, 'awaitingCard', true],
  ['created', true, 'checking', true],
  ['approved', true, 'checking', true],
  ['captured', true, 'paid', false],
  ['failed', false, 'failed', false],
  ['refunded', true, 'refunded', false],
] as const)('%s with cardSubmitted %s is %s', (status, cardSubmitted, stage, open) => {
  expect(paymentStage({status, cardSubmitted})).toBe(stage)
  expect(isOpen({status})).toBe(open)
})

test('a receipt is dated by the charge or the failure, and a refund does not move it', () => {
  const open = {createdAt: 1, capturedAt: null, failedAt: null, refundedAt: null}
  const payments = [open, {...open, failedAt: 2}, {...open, capturedAt: 3, refundedAt: 4}]
  expect(payments.map(transactionTime)).toEqual([1, 2, 3])
})
