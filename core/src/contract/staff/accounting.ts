import * as z from 'zod/mini'

import {refusal} from '../../refusal'
import {dayField} from '../fields'
import {PAYMENT_PURPOSES} from '../payments'

export const SALES_EXPORTS = ['payments', 'policies', 'members'] as const

/** Days in Belgrade, both included. */
export const dayRangeSchema = z.object({from: dayField, to: dayField}).check(
  z.refine(({from, to}) => from <= to, {
    path: ['to'],
    error: refusal('accounting.rangeBackwards', {
      sr: 'Последњи дан не може да буде пре првог.',
      en: 'The last day cannot come before the first.',
    }),
  })
)
export type DayRange = z.infer<typeof dayRangeSchema>

/** Money counts on the day that it moved, so a later refund never changes a closed day. */
export const dayTotalSchema = z.object({
  day: dayField,
  purpose: z.enum(PAYMENT_PURPOSES),
  charges: z.int(),
  chargedRsd: z.number(),
  refunds: z.int(),
  refundedRsd: z.number(),
})
export type DayTotal = z.infer<typeof dayTotalSchema>
