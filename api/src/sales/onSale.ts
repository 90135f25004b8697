import type {MembershipTierId} from '@roadside/core/contract/membershipTiers'
import {inLanguage, LANGUAGES, type Bilingual} from '@roadside/core/language'
import {toDinars} from '@roadside/core/money'

import {findMembershipTier, findProduct, type MembershipOffer} from '../catalogues/offers'
import type {Db} from '../db/database'
import {notOnSale, priceChanged} from './problems'
import type {SoldCover} from './tables'

export function goesByName(text: Bilingual, name: string): boolean {
  return LANGUAGES.some((language) => inLanguage(text, language) === name.normalize('NFC'))
}

export async function coverOnSale(
  db: Db,
  productId: string,
  tierName: string
): Promise<{cover: SoldCover; pricePara: number}> {
  const product = await findProduct(db, productId)
  if (!product) throw notOnSale({field: 'productId'})
  const {name: productName, category, coverage, exclusions, terms} = product
  const tier = product.tiers.find(({name}) => goesByName(name, tierName))
  if (!tier) throw notOnSale({field: 'tierName'})
  const ofTier = {tierName: tier.name, tierDescription: tier.description}
  return {
    cover: {productName, category, coverage, exclusions, terms, ...ofTier},
    pricePara: tier.pricePara,
  }
}

export async function membershipOnSale(db: Db, id: MembershipTierId): Promise<MembershipOffer> {
  const tier = await findMembershipTier(db, id)
  if (!tier) throw notOnSale({field: 'tier'})
  return tier
}

export function requireSeenPrice(pricePara: number, seenRsd: number): void {
  const priceRsd = toDinars(pricePara)
  if (priceRsd !== seenRsd) throw priceChanged({field: 'priceRsd', members: {priceRsd}})
}
