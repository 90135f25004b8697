import {expect, test} from 'vitest'

import {isOpen, paymentStage} from '../src/payment'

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
