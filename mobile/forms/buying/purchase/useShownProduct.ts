import type {InsuranceProduct} from '@roadside/core/contract/insuranceProducts'
import {useState} from 'react'

const versionsOf = ({tiers}: InsuranceProduct): string =>
  tiers.map(({termsVersion}) => termsVersion).join()

/**
 * The product on the terms that the form showed when they were accepted. It follows a new language
 * or price, but new terms never slip in under a tick that is already there.
 */
export function useShownProduct(latest: InsuranceProduct, isAccepted: boolean): InsuranceProduct {
  const [shown, setShown] = useState(latest)
  if (shown === latest) return shown
  if (isAccepted && versionsOf(latest) !== versionsOf(shown)) return shown
  setShown(latest)
  return latest
}
