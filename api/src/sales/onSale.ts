import {bothLanguages} from '@roadside/core/content/fields/texts'
import type {StoredCompany} from '@roadside/core/content/kinds/companies'
import {coverOf, showCover, termsVersionOf, type SoldCover} from '@roadside/core/content/soldCover'
import type {MembershipTierId} from '@roadside/core/contract/membershipTiers'
import {inLanguage, LANGUAGES, type Bilingual, type Language} from '@roadside/core/language'
import {toDinars} from '@roadside/core/money'

import {
  findInsurer,
  findMembershipTier,
  findProduct,
  type MembershipOffer,
} from '../catalogues/offers'
import type {Db} from '../db/database'
import {insurerUnnamed, notOnSale, priceChanged, termsChanged} from './problems'

export function goesByName(text: Bilingual, name: string): boolean {
  return LANGUAGES.some((language) => inLanguage(text, language) === name.normalize('NFC'))
}

export async function coverOnSale(
  db: Db,
  productId: string,
  tierName: string
): Promise<{cover: SoldCover; pricePara: number; insurer: StoredCompany}> {
  const insurer = await findInsurer(db)
  if (!insurer) throw insurerUnnamed()
  const product = await findProduct(db, productId)
  if (!product) throw notOnSale({field: 'productId'})
  const tier = product.tiers.find(({name}) => goesByName(bothLanguages(name), tierName))
  if (!tier) throw notOnSale({field: 'tierName'})
  return {cover: coverOf(product, tier), pricePara: tier.priceRsd.para, insurer}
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

export function requireSeenTerms(cover: SoldCover, seenVersion: string, language: Language): void {
  if (termsVersionOf(cover) === seenVersion) return
  throw termsChanged({members: {cover: showCover(cover, language)}})
}
