import {standardSchemaResolver} from '@hookform/resolvers/standard-schema'
import {addDays, type Day} from '@roadside/core/calendar'
import type {InsuranceProduct} from '@roadside/core/contract/insuranceProducts'
import type {Policy} from '@roadside/core/contract/policies'
import {needsVehicle} from '@roadside/core/policy'
import {coversTrip, renewalStart} from '@roadside/core/policyPeriod'
import {useEffect} from 'react'
import {useForm, type UseFormReturn} from 'react-hook-form'

import {useUser} from '@/stores/account/session'
import {useUsualPlate} from '@/stores/vehicles/vehicles'

import {purchaseSchema, type PurchaseValues} from './schema'

const USUAL_TRIP_DAYS = 7

export interface Prefill {
  product: InsuranceProduct
  tierName: string | undefined
  renewed: Policy | undefined
}

export function usePurchaseForm(
  {product: {category, tiers}, tierName, renewed}: Prefill,
  today: Day
): UseFormReturn<PurchaseValues> {
  const displayName = useUser((user) => user?.displayName)
  const usualPlate = useUsualPlate()
  const insuredName = renewed?.insuredName ?? displayName ?? ''
  const plate = needsVehicle(category) ? (renewed?.plate ?? usualPlate) : null
  const startDate = renewed ? renewalStart(renewed, today) : today
  const form = useForm<PurchaseValues>({
    resolver: standardSchemaResolver(purchaseSchema(category, today)),
    defaultValues: {
      tier: Math.max(
        0,
        tiers.findIndex(({name}) => name === (renewed?.tierName ?? tierName))
      ),
      insuredName,
      plate,
      startDate,
      endDate: coversTrip(category) ? addDays(startDate, USUAL_TRIP_DAYS - 1) : null,
      termsAccepted: false,
    },
  })

  // Signing in midway brings a name and vehicles. They fill only what is still empty.
  const {getValues, resetField} = form
  useEffect(() => {
    if (insuredName && !getValues('insuredName'))
      resetField('insuredName', {defaultValue: insuredName})
    if (plate && !getValues('plate')) resetField('plate', {defaultValue: plate})
  }, [insuredName, plate, getValues, resetField])
  return form
}
