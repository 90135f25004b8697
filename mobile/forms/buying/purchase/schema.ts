import type {Day} from '@roadside/core/calendar'
import {dayField} from '@roadside/core/contract/fields'
import type {InsuranceCategory} from '@roadside/core/contract/insuranceProducts'
import {insuredNameField, TERMS_NOT_ACCEPTED} from '@roadside/core/contract/policies'
import {holderRefusal} from '@roadside/core/insuredName'
import {needsVehicle, VEHICLE_NEEDED} from '@roadside/core/policy'
import {periodRefusal} from '@roadside/core/policyPeriod'
import * as z from 'zod/mini'

export interface PurchaseValues {
  /** A position, because a tier's name changes with the language, and signing in may change that. */
  tier: number
  insuredName: string
  plate: string | null
  startDate: Day
  /** Only a trip has one to choose. */
  endDate: Day | null
  termsAccepted: boolean
}

export function purchaseSchema(
  category: InsuranceCategory,
  today: Day
): z.ZodMiniType<PurchaseValues, PurchaseValues> {
  const hasVehicle = z.refine<string | null>(
    (plate) => !!plate || !needsVehicle(category),
    VEHICLE_NEEDED
  )
  const fitsCategory = z.superRefine<string>((name, context) => {
    const message = context.issues.length === 0 && holderRefusal(category, name)
    if (message) context.addIssue({code: 'custom', message})
  })
  return z
    .object({
      tier: z.int(),
      insuredName: insuredNameField.check(fitsCategory),
      plate: z.nullable(z.string()).check(hasVehicle),
      startDate: dayField,
      endDate: z.nullable(dayField),
      termsAccepted: z.boolean().check(z.refine(Boolean, TERMS_NOT_ACCEPTED)),
    })
    .check(
      z.superRefine((dates, context) => {
        const found = periodRefusal(category, dates, today)
        if (found) context.addIssue({code: 'custom', path: [found.field], message: found.message})
      })
    )
}

/** A browser's date input passes through empty and absurd values while it is typed in. */
export const isDay = (typed: string | null): typed is Day => dayField.safeParse(typed).success
