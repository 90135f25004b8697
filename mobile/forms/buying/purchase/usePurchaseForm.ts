import {addDays, type Day} from '@roadside/core/calendar'
import type {InsuranceProduct} from '@roadside/core/contract/insuranceProducts'
import type {Policy} from '@roadside/core/contract/policies'
import {needsVehicle} from '@roadside/core/policy'
import {coversTrip, renewalStart} from '@roadside/core/policyPeriod'
import {useEffect} from 'react'
import {useForm, type UseFormReturn} from 'react-hook-form'

import {builtOnCheck} from '@/forms/builtOnCheck'
import {useUser} from '@/stores/account/session'
import {useUsualPlate} from '@/stores/vehicles/vehicles'

import {purchaseSchema, type PurchaseValues} from './schema'

const USUAL_TRIP_DAYS = 7

export interface Prefill {
  product: InsuranceProduct
  tierName: string | undefined
  renewed: Policy | undefined
  /** A policy to repeat for another person. */
  like: Policy | undefined
}

function usualDates(
  {product, renewed, like}: Prefill,
  today: Day
): Pick<PurchaseValues, 'startDate' | 'endDate'> {
  const isTrip = coversTrip(product.category)
  if (like && like.endDate >= today) {
    return {
      startDate: like.startDate < today ? today : like.startDate,
      endDate: isTrip ? like.endDate : null,
    }
  }
  const startDate = renewed ? renewalStart(renewed, today) : today
  return {startDate, endDate: isTrip ? addDays(startDate, USUAL_TRIP_DAYS - 1) : null}
}

export function usePurchaseForm(prefill: Prefill, today: Day): UseFormReturn<PurchaseValues> {
  const {product, tierName, renewed, like} = prefill
  const {category, tiers} = product
  const displayName = useUser((user) => user?.displayName)
  const usualPlate = useUsualPlate()
  const insuredName = like ? '' : (renewed?.insuredName ?? displayName ?? '')
  const plate = needsVehicle(category) ? (renewed?.plate ?? usualPlate) : null
  const {startDate, endDate} = usualDates(prefill, today)
  const form = useForm<PurchaseValues>({
    resolver: builtOnCheck(() => purchaseSchema(category, today)),
    defaultValues: {
      tier: Math.max(
        0,
        tiers.findIndex(({name}) => name === ((renewed ?? like)?.tierName ?? tierName))
      ),
      insuredName,
      plate,
      startDate,
      endDate,
      // The buyer has just accepted these very terms.
      termsAccepted: tiers.some(
        ({termsVersion}) => termsVersion && termsVersion === like?.termsVersion
      ),
    },
  })

  // Signing in midway brings a name and vehicles. They fill only what is still empty.
  const {getValues, getFieldState, resetField} = form
  useEffect(() => {
    if (insuredName && !getValues('insuredName'))
      resetField('insuredName', {defaultValue: insuredName})
    if (plate && !getValues('plate')) resetField('plate', {defaultValue: plate})
  }, [insuredName, plate, getValues, resetField])

  // The server's date may arrive after the form has opened, and midnight may pass.
  useEffect(() => {
    if (getFieldState('startDate').isDirty) return
    for (const [name, defaultValue] of [
      ['startDate', startDate],
      ['endDate', endDate],
    ] as const) {
      if (!getFieldState(name).isDirty && getValues(name) !== defaultValue)
        resetField(name, {defaultValue})
    }
  }, [startDate, endDate, getFieldState, getValues, resetField])
  return form
}
